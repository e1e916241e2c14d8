import type { MovingSeason, Schedule, Season, YearlyDay } from '@winery-guide/schemas';
import { LEAP_DAY, SAMPLE_YEARS, dayInYear } from '../time/yearly-days';

export type AnySeason = Season | MovingSeason;

const LEAP_YEAR = 2000;
const LEAP_YEAR_DAYS = 366;

export function isMoving(season: AnySeason): season is MovingSeason {
  return typeof season.from !== 'string';
}

export function covers({ from, to }: Pick<Season, 'from' | 'to'>, monthDay: string): boolean {
  return from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to;
}

export interface SeasonDays {
  /** In a leap year. */
  length: number;
  crossesNewYear: boolean;
  /** Its first and last day when it starts in a year, counted from 1970. */
  startingIn(year: number): [first: number, last: number];
}

export const asYearlyDay = (end: string | YearlyDay): YearlyDay =>
  typeof end === 'string' ? { kind: 'date', date: end } : end;

export function daysOfSeason(season: Pick<AnySeason, 'from' | 'to'>): SeasonDays {
  const from = asYearlyDay(season.from);
  let to = asYearlyDay(season.to);
  if (to.kind === 'date' && to.date === LEAP_DAY)
    to = { kind: 'date', date: '03-01', offset: (to.offset ?? 0) - 1 };
  const apartIn = (year: number): number => dayInYear(to, year) - dayInYear(from, year);
  // Easter to 15 April is empty when Easter is late, and must not then last a year.
  const years = from.kind === 'date' && to.kind === 'date' ? [LEAP_YEAR] : SAMPLE_YEARS;
  const apart = apartIn(years.find((year) => apartIn(year) >= 0) ?? LEAP_YEAR);
  const crossesNewYear = apart < 0;
  return {
    length: apart + 1 + (crossesNewYear ? LEAP_YEAR_DAYS : 0),
    crossesNewYear,
    startingIn: (year) => [dayInYear(from, year), dayInYear(to, crossesNewYear ? year + 1 : year)],
  };
}

export function allSeasons({ seasons, movingSeasons }: Partial<Schedule>): AnySeason[] {
  return [...(seasons ?? []), ...(movingSeasons ?? [])];
}
