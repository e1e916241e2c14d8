import { describeOpenCount, type ByOpening, type WineryHours } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { toggleState, useChoices } from '@/stores/choices';

const STATES = ['appointment', 'unknown'] as const;
const NAMES = { appointment: 'By appointment', unknown: 'Hours not listed' };

interface Props {
  groups: ByOpening<WineryHours>;
  /** For the Map, where a count would be of the whole guide and not of what is in view. */
  uncounted?: boolean;
}

/** While a time is chosen, keeps one tap away the wineries that are not known to be closed then. */
export function WorthACall({ groups, uncounted }: Props): ReactElement | null {
  const { when, state: chosen } = useChoices();
  if (when === 'any') return null;
  return (
    <ChipRow>
      {STATES.filter((state) => groups[state].length > 0 || state === chosen).map((state) => (
        <Chip
          key={state}
          label={uncounted ? NAMES[state] : describeOpenCount(state, groups[state])}
          selected={state === chosen}
          onPress={() => toggleState(state)}
        />
      ))}
    </ChipRow>
  );
}
