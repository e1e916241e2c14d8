import type { OpeningState } from '@winery-guide/schemas';
import { hoursListed, openingAt, type Tense, type WineryHours } from './opening';

export type ByOpening<W> = Record<OpeningState, W[]>;

/** Wineries by their state at an instant, or at an instant of each one's own. Each group keeps their order. */
export function groupByOpening<W extends WineryHours>(
  wineries: readonly W[],
  at: number | ((winery: W) => number),
): ByOpening<W> {
  const groups: ByOpening<W> = { open: [], closed: [], appointment: [], unknown: [] };
  for (const winery of wineries) {
    groups[openingAt(winery, typeof at === 'number' ? at : at(winery)).state].push(winery);
  }
  return groups;
}

const WORDS: Record<OpeningState, string> = {
  open: 'open',
  closed: 'closed',
  appointment: 'by appointment',
  unknown: 'with no hours listed',
};

/** "3 by appointment". */
export function describeOpenCount(state: OpeningState, wineries: readonly WineryHours[]): string {
  // A day in doubt is unknown too, though its winery lists hours.
  return `${wineries.length} ${state === 'unknown' && wineries.some(hoursListed) ? 'to call ahead' : WORDS[state]}`;
}

/** "2 open now · 1 closed · 3 by appointment · 31 with no hours listed", without the states that none is in. */
export function describeOpenCounts(groups: Partial<ByOpening<WineryHours>>, tense: Tense = 'now'): string {
  const timed: OpeningState = groups.open?.length ? 'open' : 'closed';
  return (Object.keys(WORDS) as OpeningState[])
    .flatMap((state) => {
      const group = groups[state];
      return group?.length ? describeOpenCount(state, group) + (state === timed ? ` ${tense}` : '') : [];
    })
    .join(' · ');
}
