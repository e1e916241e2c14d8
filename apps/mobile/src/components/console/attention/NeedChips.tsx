import { NEED_FILTERS, type ManagedCounts, type NeedFilter } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { NEED_GUIDES } from './needs';

interface Props {
  counts: ManagedCounts['needs'];
  chosen: NeedFilter | undefined;
  onChange(needs: NeedFilter | undefined): void;
}

/** A filter, with its count, for each need that some winery has. */
export function NeedChips({ counts, chosen, onChange }: Props): ReactElement {
  return (
    <ChipRow>
      {NEED_FILTERS.filter((need) => counts[need] > 0 || need === chosen).map((need) => (
        <Chip
          key={need}
          label={`${need === 'any' ? 'Needs attention' : NEED_GUIDES[need].name} (${counts[need]})`}
          selected={need === chosen}
          onPress={() => onChange(need === chosen ? undefined : need)}
        />
      ))}
    </ChipRow>
  );
}
