import type { MovingSeason, Schedule, Season, YearlyDay } from '@winery-guide/schemas';
import { dayOfDate, partsOfDay } from '../time/calendar';
import { SAMPLE_YEARS, dayInYear } from '../time/yearly-days';

export type AnySeason = Season | MovingSeason;

const LEAP_YEAR = 2000;
const LEAP_YEAR_DAYS = 366;

export function isMoving(season: AnySeason): season is MovingSeason {
  return typeof season.from !== 'string';
}

export function covers({ from, to }: Pick<Season, 'from' | 'to'>, monthDay: string): boolean {
  return from <= to ? from <= monthDay && monthDay <= to : from <= monthDay || monthDay <= to;
}

/** The days of a season: how many they are in a leap year, and whether a given day is among them. */
export interface SeasonDays {
  length: number;
  crossesNewYear: boolean;
  includes: (day: number) => boolean;
}

function fixedDays(season: Season): SeasonDays {
  const apart = dayOfDate(`${LEAP_YEAR}-${season.to}`) - dayOfDate(`${LEAP_YEAR}-${season.from}`);
  return {
    length: ((apart + LEAP_YEAR_DAYS) % LEAP_YEAR_DAYS) + 1,
    crossesNewYear: apart < 0,
    includes: (day) => covers(season, partsOfDay(day).monthDay),
  };
}

function movingDays({ from, to }: MovingSeason): SeasonDays {
  const end: YearlyDay =
    to.kind === 'date' && to.date === '02-29'
      ? { kind: 'date', date: '03-01', offset: (to.offset ?? 0) - 1 }
      : to;
  // Easter to 15 April is empty when Easter is late, and must not then last a year.
  const usualYear = SAMPLE_YEARS.find((year) => dayInYear(from, year) <= dayInYear(end, year));
  const crossesNewYear = usualYear === undefined;
  const lastDay = (year: number): number => dayInYear(end, crossesNewYear ? year + 1 : year);
  return {
    length: lastDay(usualYear ?? LEAP_YEAR) - dayInYear(from, usualYear ?? LEAP_YEAR) + 1,
    crossesNewYear,
    includes(day) {
      let { year } = partsOfDay(day - (from.offset ?? 0));
      while (dayInYear(from, year) > day) year--;
      return day <= lastDay(year);
    },
  };
}

export function daysOfSeason(season: AnySeason): SeasonDays {
  return isMoving(season) ? movingDays(season) : fixedDays(season);
}

export function allSeasons({ seasons, movingSeasons }: Partial<Schedule>): AnySeason[] {
  return [...(seasons ?? []), ...(movingSeasons ?? [])];
}
