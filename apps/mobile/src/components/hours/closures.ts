import { addDays } from '@winery-guide/rules';

/** Drops history, which would fill the limit. Yesterday stays: it stops that night's hours running into today. */
export function stillInForce(closedDates: string[], today: string): string[] {
  const yesterday = addDays(today, -1);
  return closedDates.filter((date) => date >= yesterday);
}
