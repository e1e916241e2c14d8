import { describeOpenCount, type ByOpening } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { toggleState, useChoices } from '@/stores/choices';

const STATES = ['appointment', 'unknown'] as const;

/** While a time is chosen, keeps one tap away the wineries that are not known to be closed then. */
export function WorthACall({ groups }: { groups: ByOpening<unknown> }): ReactElement | null {
  const { when, state: chosen } = useChoices();
  if (when === 'any') return null;
  return (
    <ChipRow>
      {STATES.filter((state) => groups[state].length > 0 || state === chosen).map((state) => (
        <Chip
          key={state}
          label={describeOpenCount(state, groups[state].length)}
          selected={state === chosen}
          onPress={() => toggleState(state)}
        />
      ))}
    </ChipRow>
  );
}
