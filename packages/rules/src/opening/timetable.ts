import type { DayHours, Schedule } from '@winery-guide/schemas';
import { dayOfDate, weekdayOf } from '../time/calendar';
import { IN_DOUBT } from './day-plan';
import { planOn, seasonPlanOn } from './plan-on';
import { anyPlan, compileRoom, roomHasHours, type RoomTimetable } from './room-timetable';
import type { AnySeason } from './seasons';

/** A winery's hours as numbers, ready to be asked about many times. */
export interface Timetable {
  rooms: RoomTimetable[];
  hasHours: boolean;
  hasDoubt: boolean;
  /** After this day, every week is the same. */
  lastIrregularDay: number;
}

/** Hours for single dates, or doubt about holidays, do not say that all other days are closed. */
function tellsOfWholeYear(room: RoomTimetable): boolean {
  return roomHasHours({
    ...room,
    dates: undefined,
    holidays: room.holidays?.filter(({ plan }) => plan !== IN_DOUBT),
  });
}

function compile(schedules: readonly Schedule[]): Timetable {
  const rooms = schedules.map(compileRoom);
  if (!rooms.some(tellsOfWholeYear)) for (const { week } of rooms.filter(roomHasHours)) week.fill(IN_DOUBT);
  return {
    rooms,
    hasHours: rooms.some(roomHasHours),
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
  return { day: weekdayOf(day), ...planOn(compile([schedule]).rooms[0]!, day).hours };
}

/** Seasons in the order in which they win: the shortest first. */
export function rankedSeasons(schedule: Schedule): AnySeason[] {
  return compileRoom(schedule).seasons?.map(({ season }) => season) ?? [];
}

export function seasonOn(schedule: Schedule, date: string): AnySeason | undefined {
  return seasonPlanOn(compileRoom(schedule), dayOfDate(date))?.season;
}
