import { addDays, dayOfDate, DAY_MS, isOpenAt, MINUTE_MS } from '@winery-guide/rules';
import { MINUTES_A_DAY, type Schedule } from '@winery-guide/schemas';
import type { Clause } from './clauses';
import { localTime, onEachWeekday, parseOsm, writeOsm, type YearFindings } from './library';
import { UnreadableHours } from './unreadable';

/**
 * In OpenStreetMap's syntax a clause for Saturday can cut Friday's night short at midnight. Whether the
 * writer meant that is anyone's guess, so both readings of the small hours must agree.
 */
export function checkSmallHours(clauses: Clause[], year: YearFindings, schedule: Schedule): void {
  const nights = clauses.flatMap(({ spans }) => spans).filter(({ end }) => end > MINUTES_A_DAY);
  if (nights.length === 0 || (clauses.length === 1 && year.length === 1)) return;
  const minutes = new Set([0, ...nights.map(({ end }) => end - MINUTES_A_DAY - 1)]);
  const hours = parseOsm(writeOsm(clauses));
  const winery = { timezone: 'UTC', rooms: [schedule] };
  const dates = year.flatMap(({ from }) => onEachWeekday(from)).flatMap((date) => [date, addDays(date, 1)]);
  for (const date of dates) {
    for (const minute of minutes) {
      const ours = isOpenAt(winery, dayOfDate(date) * DAY_MS + minute * MINUTE_MS);
      if (ours !== hours.getState(localTime(date, minute))) {
        throw new UnreadableHours("hours past midnight clash with the next day's");
      }
    }
  }
}
