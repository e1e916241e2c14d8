import { NEED_FILTERS, NEEDS, type Need, type NeedFilter, type Winery } from '@winery-guide/schemas';
import { DAY_MS } from './time/calendar';

export const OLD_HOURS_DAYS = 90;

export function hoursAreOld(confirmedAt: string, now: number): boolean {
  return now - Date.parse(confirmedAt) >= OLD_HOURS_DAYS * DAY_MS;
}

export interface UpkeepFacts extends Pick<Winery, 'status' | 'approximate' | 'hoursConfirmedAt'> {
  /** A draft on purpose, such as one that its staff took down. */
  withheld: boolean;
  hasHours: boolean;
  hasStaff: boolean;
  reported: boolean;
  unanswered: boolean;
}

export function needsOf(facts: UpkeepFacts, now: number): Need[] {
  const { status, hasHours, hoursConfirmedAt } = facts;
  if (status === 'hidden') return [];
  // Of a withheld winery, only the people who are still waiting matter.
  const needs: Partial<Record<Need, boolean>> = {
    reports: facts.reported,
    unansweredMessages: facts.unanswered,
    ...(!facts.withheld && {
      noHours: !hasHours,
      unconfirmedHours: hasHours && !hoursConfirmedAt,
      oldHours: hasHours && hoursConfirmedAt != null && hoursAreOld(hoursConfirmedAt, now),
      approximatePin: facts.approximate,
      noStaff: !facts.hasStaff,
    }),
  };
  return NEEDS.filter((need) => needs[need]);
}

export function meetsNeedFilter(needs: Need[], filter: NeedFilter | undefined): boolean {
  return !filter || (filter === 'any' ? needs.length > 0 : needs.includes(filter));
}

/** How many wineries each filter finds. */
export function countNeeds(wineries: { needs: Need[] }[]): Record<NeedFilter, number> {
  const counts = NEED_FILTERS.map((filter) => [
    filter,
    wineries.filter(({ needs }) => meetsNeedFilter(needs, filter)).length,
  ]);
  return Object.fromEntries(counts);
}
