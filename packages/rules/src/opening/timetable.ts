import type { DayHours, MonthlyDay, Schedule, YearlyDay } from '@winery-guide/schemas';
import { dayOfDate, partsOfDay, weekdayOf } from '../time/calendar';
import { fallsOn, isNthWeekday } from '../time/yearly-days';
import { CLOSED, IN_DOUBT, planOf, weekOf, type DayPlan } from './day-plan';
import { allSeasons, daysOfSeason, type AnySeason, type SeasonDays } from './seasons';

interface SeasonPlan {
  season: AnySeason;
  days: SeasonDays;
  week: DayPlan[];
}

/** Each list is in the order in which its members win, and is left out if empty. */
export interface RoomTimetable {
  closedDays: Set<number> | undefined;
  dates: Map<number, DayPlan> | undefined;
  holidays: { on: YearlyDay; plan: DayPlan }[] | undefined;
  monthly: { on: MonthlyDay; plan: DayPlan }[] | undefined;
  seasons: SeasonPlan[] | undefined;
  week: DayPlan[];
}

/** A winery's hours as numbers, ready to be asked about many times. */
export interface Timetable {
  rooms: RoomTimetable[];
  hasHours: boolean;
  /** Other than for single dates. */
  hasLastingHours: boolean;
  hasDoubt: boolean;
  /** After this day, every week is the same. */
  lastIrregularDay: number;
}

const unlessEmpty = <T>(list: T[] | undefined): T[] | undefined => (list?.length ? list : undefined);

/** Where two holidays share a day, closed beats hours, and hours beat doubt. */
const byCaution = (a: { plan: DayPlan }, b: { plan: DayPlan }): number =>
  Number(b.plan === CLOSED) - Number(a.plan === CLOSED) ||
  Number(a.plan === IN_DOUBT) - Number(b.plan === IN_DOUBT);

function compileRoom(schedule: Schedule): RoomTimetable {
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
  };
}

function anyPlan(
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

function compile(schedules: readonly Schedule[]): Timetable {
  const rooms = schedules.map(compileRoom);
  return {
    rooms,
    hasHours: rooms.some(roomHasHours),
    hasLastingHours: rooms.some((room) => roomHasHours({ ...room, dates: undefined })),
    hasDoubt: rooms.some((room) => anyPlan(room, (plan) => plan === IN_DOUBT)),
    lastIrregularDay: rooms.some(({ seasons, monthly, holidays }) => seasons ?? monthly ?? holidays)
      ? Infinity
      : Math.max(
          ...rooms.flatMap(({ closedDays, dates }) => [...(closedDays ?? []), ...(dates?.keys() ?? [])]),
        ),
  };
}

const timetables = new WeakMap<readonly Schedule[], Timetable>();

/** Kept for as long as the array lives, so the array must not be changed in place. */
export function timetableOf(schedules: readonly Schedule[]): Timetable {
  let timetable = timetables.get(schedules);
  if (!timetable) timetables.set(schedules, (timetable = compile(schedules)));
  return timetable;
}

const SHORTEST_MONTH_DAYS = 28;

/** "Closed in January" beats "every second Saturday", but not "the second Saturday of January". */
function beatsMonthly({ days, week }: SeasonPlan, { months }: MonthlyDay): boolean {
  const narrower = days.length < SHORTEST_MONTH_DAYS * (months?.length ?? 12);
  return days.length === 1 || (narrower && week.every((plan) => plan === CLOSED));
}

export function planOn(room: RoomTimetable, day: number): DayPlan {
  if (room.closedDays?.has(day)) return CLOSED;
  const special = room.dates?.get(day) ?? room.holidays?.find(({ on }) => fallsOn(on, day))?.plan;
  if (special) return special;
  const season = room.seasons?.find(({ days }) => days.includes(day));
  const monthly = room.monthly?.find(
    ({ on }) =>
      isNthWeekday(on, day) &&
      (on.months?.includes(partsOfDay(day).month) ?? true) &&
      !(season && beatsMonthly(season, on)),
  );
  return monthly?.plan ?? (season ?? room).week[weekdayOf(day)] ?? CLOSED;
}

/** The first day from `from`, and before `until`, on which a room is in doubt. */
export function firstDayInDoubt(
  schedules: readonly Schedule[],
  from: number,
  until: number,
): number | undefined {
  const { rooms, hasDoubt } = timetableOf(schedules);
  for (let day = from; hasDoubt && day < until; day++) {
    if (rooms.some((room) => planOn(room, day) === IN_DOUBT)) return day;
  }
  return undefined;
}

/** The hours that start on a date, after every rule. */
export function hoursOn(schedule: Schedule, date: string): DayHours {
  const day = dayOfDate(date);
  return { day: weekdayOf(day), ...planOn(compileRoom(schedule), day).hours };
}

/** Seasons in the order in which they win: the shortest first. */
export function rankedSeasons(schedule: Schedule): AnySeason[] {
  return compileRoom(schedule).seasons?.map(({ season }) => season) ?? [];
}

export function seasonOn(schedule: Schedule, date: string): AnySeason | undefined {
  return compileRoom(schedule).seasons?.find(({ days }) => days.includes(dayOfDate(date)))?.season;
}
