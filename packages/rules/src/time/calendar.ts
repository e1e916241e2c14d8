import { LRUCache } from 'lru-cache';

// Dates here belong to no zone: a date is YYYY-MM-DD, and a day is the same counted from 1970.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function dayOfDate(date: string): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function dateOfDay(day: number): string {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, days: number): string {
  return dateOfDay(dayOfDate(date) + days);
}

/** 0 is Sunday. 1 January 1970 was a Thursday. */
export function weekdayOf(day: number): number {
  return ((day % 7) + 11) % 7;
}

export interface DayParts {
  year: number;
  /** From 1 to 12. */
  month: number;
  /** As MM-DD. */
  monthDay: string;
  /** 2 for a month's second Saturday. */
  nth: number;
  lastOfItsWeekday: boolean;
}

// Every room in a list asks about the same few days.
const partsByDay = new LRUCache<number, DayParts>({ max: 2000 });

export function partsOfDay(day: number): DayParts {
  let parts = partsByDay.get(day);
  if (!parts) {
    const date = new Date(day * DAY_MS);
    parts = {
      year: date.getUTCFullYear(),
      month: date.getUTCMonth() + 1,
      monthDay: dateOfDay(day).slice(5),
      nth: Math.ceil(date.getUTCDate() / 7),
      lastOfItsWeekday: new Date((day + 7) * DAY_MS).getUTCMonth() !== date.getUTCMonth(),
    };
    partsByDay.set(day, parts);
  }
  return parts;
}

/** Minutes after midnight as HH:mm. */
export function timeOfMinutes(minutes: number): string {
  return new Date(minutes * MINUTE_MS).toISOString().slice(11, 16);
}

export interface DateRange {
  from: string;
  to: string;
}

/** Runs of consecutive dates, in order. */
export function dateRanges(dates: readonly string[]): DateRange[] {
  const ranges: DateRange[] = [];
  for (const date of [...new Set(dates)].sort()) {
    const last = ranges.at(-1);
    if (last && addDays(last.to, 1) === date) last.to = date;
    else ranges.push({ from: date, to: date });
  }
  return ranges;
}
