import type { DayHours, Schedule, Season } from '@winery-guide/schemas';
import { dayOfDate, weekdayOf } from '../time/calendar';

const LEAP_YEAR_DAYS = 366;

function lengthOf({ from, to }: Season): number {
  return (dayOfDate(`2000-${to}`) - dayOfDate(`2000-${from}`) + LEAP_YEAR_DAYS) % LEAP_YEAR_DAYS;
}

/** Seasons in the order in which they win: the shortest first. */
export function rankedSeasons({ seasons }: Schedule): Season[] {
  return [...(seasons ?? [])].sort((a, b) => lengthOf(a) - lengthOf(b));
}

export function covers({ from, to }: Pick<Season, 'from' | 'to'>, monthDay: string): boolean {
  return from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to;
}

export function seasonOn(schedule: Schedule, date: string): Season | undefined {
  return rankedSeasons(schedule).find((season) => covers(season, date.slice(5)));
}

/** The hours that start on a date, after seasons and closed dates. */
export function hoursOn(schedule: Schedule, date: string): DayHours {
  const day = weekdayOf(dayOfDate(date));
  if (schedule.closedDates.includes(date)) return { day };
  return (seasonOn(schedule, date) ?? schedule).hours.find((hours) => hours.day === day) ?? { day };
}
