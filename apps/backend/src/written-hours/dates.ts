import { MONTH_NAMES, monthNumberOf, addDays, covers, dayOfDate, type DateRange } from '@winery-guide/rules';
import { calendarDate } from '@winery-guide/schemas';
import { quoted } from '../quoted';
import { UnreadableHours } from './unreadable';

// Ranges here come round every year, and run from MM-DD to MM-DD.

const SHORT_MONTHS = MONTH_NAMES.map((name) => name.slice(0, 3));
const OSM_MONTHS = SHORT_MONTHS.map((name) => name.charAt(0).toUpperCase() + name.slice(1));
const LAST_DAYS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const LEAP_YEAR = 2000;

const MONTH = String.raw`(${MONTH_NAMES.join('|')}|${SHORT_MONTHS.join('|')}|sept)(?![a-z])\.?`;
// Not the hour of "Oct 10:00" or "Oct 10am".
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?(?!\d|[:.h]\d| ?[ap](?:\.? ?m)?\b)`;
export const DATES_PATTERN = `${MONTH} ?${DAY}(?:-(?:${MONTH} ?)?${DAY})?|${MONTH}(?:-${MONTH})?`;

function monthOf(name: string): number {
  return monthNumberOf(name)! - 1;
}

function monthDay(month: number, day: number | string | undefined): string {
  return `${String(month + 1).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** From a match of DATES_PATTERN. */
export function readDates(match: RegExpExecArray): DateRange {
  const [typed, month, day, lastMonth = month, lastDay = day, whole = '', lastWhole = whole] = match;
  if (!month || !lastMonth) {
    const last = monthOf(lastWhole);
    return { from: monthDay(monthOf(whole), 1), to: monthDay(last, LAST_DAYS[last]) };
  }
  const [from, to] = [monthDay(monthOf(month), day), monthDay(monthOf(lastMonth), lastDay)];
  const real = [from, to].every((date) => calendarDate.safeParse(`${LEAP_YEAR}-${date}`).success);
  if (!real || (to < from && !match[3])) throw new UnreadableHours(`${quoted(typed)} is not a date`);
  return { from, to };
}

export function writeDates({ from, to }: DateRange): string {
  const write = (date: string): string => `${OSM_MONTHS[Number(date.slice(0, 2)) - 1]} ${date.slice(3)}`;
  return from === to ? write(from) : `${write(from)}-${write(to)}`;
}

export function rangesOverlap(a: DateRange, b: DateRange): boolean {
  return covers(a, b.from) || covers(b, a.from);
}

function shift(date: string, days: number): string {
  return addDays(`${LEAP_YEAR}-${date}`, days).slice(5);
}

/** The year, cut wherever one of the ranges starts or ends. */
export function cutYear(ranges: DateRange[]): DateRange[] {
  const starts = [...new Set(['01-01', ...ranges.flatMap(({ from, to }) => [from, shift(to, 1)])])].sort();
  return starts.map((from, index) => ({ from, to: shift(starts[index + 1] ?? '01-01', -1) }));
}

export function daysIn({ from, to }: DateRange): number {
  return dayOfDate(`${LEAP_YEAR}-${to}`) - dayOfDate(`${LEAP_YEAR}-${from}`) + 1;
}
