import type { MonthlyDay, Schedule, YearlyDay } from '@winery-guide/schemas';
import { dayOfDate } from '../time/calendar';
import { CLOSED, IN_DOUBT, planOf, weekOf, type DayPlan } from './day-plan';
import { allSeasons, daysOfSeason, type AnySeason, type SeasonDays } from './seasons';

export interface SeasonPlan {
  season: AnySeason;
  days: SeasonDays;
  week: DayPlan[];
}

/** The days on which a room's holidays and seasons fall, from `first` to `last`. */
export interface Almanac {
  first: number;
  last: number;
  holidays: { day: number; plan: DayPlan }[];
  seasons: { first: number; last: number; season: SeasonPlan }[];
}

/** Each list is in the order in which its members win, and is left out if empty. */
export interface RoomTimetable {
  closedDays: Set<number> | undefined;
  dates: Map<number, DayPlan> | undefined;
  holidays: { on: YearlyDay; plan: DayPlan }[] | undefined;
  monthly: { on: MonthlyDay; plan: DayPlan }[] | undefined;
  seasons: SeasonPlan[] | undefined;
  week: DayPlan[];
  /** For the days last asked about. */
  almanac: Almanac | undefined;
}

const unlessEmpty = <T>(list: T[] | undefined): T[] | undefined => (list?.length ? list : undefined);

/** Where two holidays share a day, closed beats hours, and hours beat doubt. */
const byCaution = (a: { plan: DayPlan }, b: { plan: DayPlan }): number =>
  Number(b.plan === CLOSED) - Number(a.plan === CLOSED) ||
  Number(a.plan === IN_DOUBT) - Number(b.plan === IN_DOUBT);

export function compileRoom(schedule: Schedule): RoomTimetable {
  const { hours, closedDates, dateHours, holidays, monthlyDays } = schedule;
  return {
    closedDays: closedDates.length > 0 ? new Set(closedDates.map(dayOfDate)) : undefined,
    dates: dateHours?.length
      ? new Map(dateHours.map((day) => [dayOfDate(day.date), planOf(day)]))
      : undefined,
    holidays: unlessEmpty(holidays?.map((day) => ({ on: day.on, plan: planOf(day) })).sort(byCaution)),
    monthly: unlessEmpty(monthlyDays?.map((day) => ({ on: day, plan: planOf(day) })).sort(byCaution)),
    seasons: unlessEmpty(
      allSeasons(schedule)
        .map((season) => ({ season, days: daysOfSeason(season), week: weekOf(season.hours) }))
        .sort((a, b) => a.days.length - b.days.length),
    ),
    week: weekOf(hours),
    almanac: undefined,
  };
}

export function anyPlan(
  { week, seasons, monthly, holidays, dates }: RoomTimetable,
  test: (plan: DayPlan) => boolean,
): boolean {
  return Boolean(
    week.some(test) ||
    seasons?.some((season) => season.week.some(test)) ||
    monthly?.some(({ plan }) => test(plan)) ||
    holidays?.some(({ plan }) => test(plan)) ||
    (dates && [...dates.values()].some(test)),
  );
}

export const roomHasHours = (room: RoomTimetable): boolean => anyPlan(room, (plan) => plan !== CLOSED);
