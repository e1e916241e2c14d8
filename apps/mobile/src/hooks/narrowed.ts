import { groupByOpening, hasTags, instantAt, type ByOpening, type Tense } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { useChoices, type OpenChoice } from '@/stores/choices';
import { useNow } from '@/stores/clock';

/** The instant that a winery's label speaks of, when it is not now. */
export function chosenInstant({ timezone }: WinerySummary, when: OpenChoice): number | undefined {
  return typeof when === 'object' ? instantAt(timezone, when.date, when.time) : undefined;
}

export const tenseOf = (when: OpenChoice): Tense => (typeof when === 'object' ? 'then' : 'now');

export interface Narrowed {
  shown: readonly WinerySummary[];
  /** Those with the chosen tags, by their state at the chosen time. */
  groups: ByOpening<WinerySummary>;
}

/**
 * Wineries as the visitor's choices leave them. Grouping reads every winery's hours, so with no time chosen the
 * groups are empty unless they are to be `counted`.
 */
export function useNarrowed(wineries: readonly WinerySummary[], counted = false): Narrowed {
  const { when, state, tags } = useChoices();
  const now = useNow();
  const tagged = useMemo(
    () => (tags.length > 0 ? wineries.filter((winery) => hasTags(winery, tags)) : wineries),
    [wineries, tags],
  );
  const groups = useMemo(
    () =>
      groupByOpening(counted || when !== 'any' ? tagged : [], (winery) => chosenInstant(winery, when) ?? now),
    [tagged, counted, when, now],
  );
  return { groups, shown: when === 'any' ? tagged : groups[state] };
}
