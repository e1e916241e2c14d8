import { dayOfDate, MINUTE_MS, weekdayOf, type DateRange } from '@winery-guide/rules';
import { MINUTES_A_DAY } from '@winery-guide/schemas';
import OpeningHours from 'opening_hours';
import { LRUCache } from 'lru-cache';
import type { Clause } from './clauses';
import { cutYear, writeDates } from './dates';
import { clockTime, type Span } from './span';
import { WEEKDAYS } from './tokens';
import { UnreadableHours } from './unreadable';

/** What opening_hours finds on one day. The numbers count the spans of all clauses, in order. */
export interface DayFindings {
  open: number[];
  byAppointment: number[];
  /** By appointment at no particular time. */
  anyTimeByAppointment: boolean;
}

export type YearFindings = (DateRange & { week: DayFindings[] })[];

// Between them these start on every day of the week.
const LEAP_YEARS = [2004, 2008, 2012, 2016, 2020, 2024, 2028];
// The library works in the process's zone. The calendar repeats after 400 years, and back then no zone
// changed its clocks.
const YEARS_BACK = 400;
const FIRST_SLOT_MINUTE = 60;
const MOST_REMEMBERED = 20_000;

export function localTime(date: string, minutes: number): Date {
  const [year = 0, month = 0, day = 0] = date.split('-').map(Number);
  return new Date(year - YEARS_BACK, month - 1, day, 0, minutes);
}

/** Seven dates, YYYY-MM-DD, on which a day of the year is a Sunday, a Monday and so on. */
export function onEachWeekday(monthDay: string): string[] {
  const dates = LEAP_YEARS.map((year) => `${year}-${monthDay}`);
  return dates.sort((a, b) => weekdayOf(dayOfDate(a)) - weekdayOf(dayOfDate(b)));
}

export function writeOsm(clauses: Clause[], timesOf: (span: Span) => Span = (span) => span): string {
  const writeSpan = ({ start, end }: Span): string => `${clockTime(start)}-${clockTime(end)}`;
  return clauses
    .flatMap(({ joint, dates, days, spans, status }, index) => [
      index > 0 ? joint : '',
      dates.map(writeDates).join(),
      days.map((day) => WEEKDAYS[day]).join(),
      spans.map((span) => writeSpan(timesOf(span))).join(),
      status === 'appointment' ? '"by appointment"' : status,
    ])
    .filter(Boolean)
    .join(' ');
}

export function parseOsm(osm: string): OpeningHours {
  try {
    return new OpeningHours(osm);
  } catch {
    throw new UnreadableHours('they are not valid in OpenStreetMap syntax');
  }
}

function findOn(hours: OpeningHours, date: string): DayFindings {
  const found: DayFindings = { open: [], byAppointment: [], anyTimeByAppointment: false };
  for (const [from, to, unknown] of hours.getOpenIntervals(
    localTime(date, 0),
    localTime(date, MINUTES_A_DAY),
  )) {
    const slot = (from.getHours() * 60 + from.getMinutes() - FIRST_SLOT_MINUTE) / 2;
    const isSlot = Number.isInteger(slot) && to.getTime() - from.getTime() === MINUTE_MS;
    if (isSlot) found[unknown ? 'byAppointment' : 'open'].push(slot);
    else found.anyTimeByAppointment = true;
  }
  return found;
}

const remembered = new LRUCache<string, YearFindings, () => YearFindings>({
  max: MOST_REMEMBERED,
  memoMethod: (_osm, _stale, { context }) => context(),
});

/**
 * Asks opening_hours which spans apply on each weekday of each part of the year. It is shown a minute of
 * its own for each span in place of the real times. Overnight hours then stay with the day they start on,
 * and rows that differ only in their times share one reading, which takes the library half a millisecond.
 */
export function findInYear(clauses: Clause[]): YearFindings {
  let minute = FIRST_SLOT_MINUTE;
  const osm = writeOsm(clauses, () => ({ start: minute++, end: minute++ }));
  return remembered.memo(osm, {
    context: () => {
      const hours = parseOsm(osm);
      return cutYear(clauses.flatMap(({ dates }) => dates)).map((part) => ({
        ...part,
        week: onEachWeekday(part.from).map((date) => findOn(hours, date)),
      }));
    },
  });
}
