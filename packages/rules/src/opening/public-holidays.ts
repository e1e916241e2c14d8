import type { Holiday, Schedule } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { dateOfDay, dayOfDate } from '../time/calendar';
import type { Reader } from '../time/format';
import { fallsOn } from '../time/yearly-days';
import { CLOSED } from './day-plan';
import type { WineryHours } from './opening';
import { holidayPlanOn, seasonPlanOn } from './plan-on';
import { roomHasHours, type RoomTimetable } from './room-timetable';
import { timetableOf } from './timetable';

/** A season this short was entered with its days in mind, as one from 24 to 26 December is. */
const HOLIDAY_SEASON_DAYS = 4;

function speaksOf(room: RoomTimetable, day: number): boolean {
  if (room.closedDays?.has(day) || room.dates?.has(day) || holidayPlanOn(room, day)) return true;
  const season = seasonPlanOn(room, day);
  if (!season) return false;
  return season.days.length <= HOLIDAY_SEASON_DAYS || season.week.every((plan) => plan === CLOSED);
}

// Every row of a list asks about the same few days.
const holidaysByDay = new WeakMap<readonly Holiday[], LRUCache<number, Holiday | false>>();

function holidayOn(holidays: readonly Holiday[], day: number): Holiday | false {
  let byDay = holidaysByDay.get(holidays);
  if (!byDay) {
    byDay = new LRUCache({
      max: 32,
      memoMethod: (asked) => holidays.find((rule) => fallsOn(rule, asked)) ?? false,
    });
    holidaysByDay.set(holidays, byDay);
  }
  return byDay.memo(day);
}

function unspokenOn(
  rooms: readonly Schedule[],
  holidays: readonly Holiday[],
  day: number,
): Holiday | undefined {
  const holiday = holidayOn(holidays, day);
  const silent =
    holiday && timetableOf(rooms).rooms.some((room) => roomHasHours(room) && !speaksOf(room, day));
  return silent ? holiday : undefined;
}

/** The public holidays in the `days` from a date on, of which some room with hours says nothing. */
export function unspokenHolidays(
  rooms: readonly Schedule[],
  holidays: readonly Holiday[],
  from: string,
  days: number,
): { date: string; holiday: Holiday }[] {
  const first = dayOfDate(from);
  return Array.from({ length: days }, (_, ahead) => first + ahead).flatMap((day) => {
    const holiday = unspokenOn(rooms, holidays, day);
    return holiday ? [{ date: dateOfDay(day), holiday }] : [];
  });
}

/** "Thanksgiving: hours may differ", if a day is a public holiday of which a room says nothing. */
export function holidayCaveat(
  { timezone, rooms }: WineryHours,
  day: number,
  reader: Reader,
): string | undefined {
  const holidays = reader.publicHolidays?.[timezone];
  const holiday = holidays && unspokenOn(rooms, holidays, day);
  return holiday && `${holiday.name}: hours may differ`;
}
