import type { WineryQuery, WinerySummary } from '@winery-guide/schemas';
import { isOpenAt } from './opening/opening';
import { DAY_MS, localDate } from './time';
import { isUpcoming } from './visibility';

export type WineryFilters = Pick<WineryQuery, 'openNow' | 'hasFood' | 'eventsThisMonth'>;
type Filterable = Pick<WinerySummary, 'timezone' | 'hasFood' | 'eventTimes'> & Parameters<typeof isOpenAt>[0];

function hasEventThisMonth({ eventTimes, timezone }: Filterable, now: number): boolean {
  const monthOf = (instant: number): string => localDate(timezone, instant).slice(0, 7);
  const starts = eventTimes
    .filter((event) => isUpcoming(event, now))
    .map(({ startsAt }) => Date.parse(startsAt));
  const first = Math.min(...starts);
  return first <= now || (first < now + 32 * DAY_MS && monthOf(first) === monthOf(now));
}

/** `openAt` moves only the open-now filter. */
export function passesFilters(
  winery: Filterable,
  filters: WineryFilters,
  now: number,
  openAt = now,
): boolean {
  if (filters.hasFood && !winery.hasFood) return false;
  if (filters.eventsThisMonth && !hasEventThisMonth(winery, now)) return false;
  return !filters.openNow || isOpenAt(winery, openAt);
}
