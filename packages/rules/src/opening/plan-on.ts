import type { MonthlyDay } from '@winery-guide/schemas';
import { partsOfDay, weekdayOf } from '../time/calendar';
import { daysOfRule, isNthWeekday, yearsFrom } from '../time/yearly-days';
import { CLOSED, type DayPlan } from './day-plan';
import type { Almanac, RoomTimetable, SeasonPlan } from './room-timetable';

/** From last week, to past the year in which the next opening is sought. */
const [DAYS_BACK, DAYS_AHEAD] = [7, 400];
/** From each weekday to the nearest. */
const DAYS_TO_SATURDAY = [-1, -2, -3, 3, 2, 1, 0];
const SHORTEST_MONTH_DAYS = 28;

function drawUp({ holidays = [], seasons = [] }: RoomTimetable, first: number, last: number): Almanac {
  const almanac: Almanac = { first, last, holidays: [], seasons: [] };
  const years = yearsFrom(first, 4);
  for (const { on, plan } of holidays) {
    for (const day of daysOfRule(on, years))
      if (day >= first && day <= last) almanac.holidays.push({ day, plan });
  }
  for (const season of seasons) {
    for (const [from, to] of years.map(season.days.startingIn)) {
      if (from <= last && to >= first) almanac.seasons.push({ first: from, last: to, season });
    }
  }
  return almanac;
}

function almanacFor(room: RoomTimetable, day: number): Almanac {
  const { almanac } = room;
  if (almanac && day >= almanac.first && day <= almanac.last) return almanac;
  return (room.almanac = drawUp(room, day - DAYS_BACK, day + DAYS_AHEAD));
}

export function holidayPlanOn(room: RoomTimetable, day: number): DayPlan | undefined {
  return room.holidays && almanacFor(room, day).holidays.find((holiday) => holiday.day === day)?.plan;
}

export function seasonPlanOn(room: RoomTimetable, day: number): SeasonPlan | undefined {
  return (
    room.seasons &&
    almanacFor(room, day).seasons.find(({ first, last }) => first <= day && day <= last)?.season
  );
}

/** "Closed in January" beats "every second Saturday", but not "the second Saturday of January". */
function beatsMonthly({ days, week }: SeasonPlan, { months }: MonthlyDay): boolean {
  const narrower = days.length < SHORTEST_MONTH_DAYS * (months?.length ?? 12);
  return days.length === 1 || (narrower && week.every((plan) => plan === CLOSED));
}

function isMonthlyDay({ nth, weekday, ofWeekend, months }: MonthlyDay, day: number): boolean {
  if (weekdayOf(day) !== weekday) return false;
  const counted = ofWeekend ? day + DAYS_TO_SATURDAY[weekday]! : day;
  return (
    isNthWeekday({ nth, weekday: weekdayOf(counted) }, counted) &&
    (months?.includes(partsOfDay(counted).month) ?? true)
  );
}

/** A closed date beats a date's hours, which beat a holiday, a day of the month, a season and the week. */
export function planOn(room: RoomTimetable, day: number): DayPlan {
  if (room.closedDays?.has(day)) return CLOSED;
  const special = room.dates?.get(day) ?? holidayPlanOn(room, day);
  if (special) return special;
  const season = seasonPlanOn(room, day);
  const monthly = room.monthly?.find(
    ({ on }) => isMonthlyDay(on, day) && !(season && beatsMonthly(season, on)),
  );
  return monthly?.plan ?? (season ?? room).week[weekdayOf(day)] ?? CLOSED;
}
