import { minutesOf, minutesUntil, type DayHours, type Schedule } from '@winery-guide/schemas';
import { dateOfDay, dayOfDate, weekdayOf } from '../time/calendar';
import { covers, rankedSeasons } from './seasons';

/** Minutes from the start of the day on which the hours begin; overnight, they pass 1440. */
interface Span {
  start: number;
  end: number;
}

export interface DayPlan {
  spans: Span[];
  byAppointment: boolean;
}

export interface RoomTimetable {
  week: DayPlan[];
  seasons: { from: string; to: string; week: DayPlan[] }[];
  closedDays: Set<number> | undefined;
}

/** A winery's hours as numbers, ready to be asked about many times. */
export interface Timetable {
  rooms: RoomTimetable[];
  hasHours: boolean;
  /** After this day, every week is the same. */
  lastIrregularDay: number;
}

const CLOSED: DayPlan = { spans: [], byAppointment: false };
const BY_APPOINTMENT: DayPlan = { spans: [], byAppointment: true };

// Most rooms keep the same few hours, and sharing their plans keeps a large guide small.
const sharedPlans = new Map<string, DayPlan>();
const MOST_SHARED_PLANS = 5000;

function planOf({ open, close, breakStart, breakEnd, byAppointment }: DayHours): DayPlan {
  if (byAppointment) return BY_APPOINTMENT;
  if (!open || !close) return CLOSED;
  const key = `${open}${close}${breakStart}${breakEnd}`;
  const shared = sharedPlans.get(key);
  if (shared) return shared;

  const start = minutesOf(open);
  const at = (time: string): number => start + minutesUntil(open, time);
  const spans =
    breakStart && breakEnd
      ? [
          { start, end: at(breakStart) },
          { start: at(breakEnd), end: at(close) },
        ]
      : [{ start, end: at(close) }];
  const plan = { spans, byAppointment: false };
  if (sharedPlans.size < MOST_SHARED_PLANS) sharedPlans.set(key, plan);
  return plan;
}

function weekOf(hours: DayHours[]): DayPlan[] {
  const week = new Array<DayPlan>(7).fill(CLOSED);
  for (const day of hours) week[day.day] = planOf(day);
  return week;
}

function compile(schedules: readonly Schedule[]): Timetable {
  const rooms = schedules.map((schedule) => ({
    week: weekOf(schedule.hours),
    seasons: rankedSeasons(schedule).map(({ from, to, hours }) => ({ from, to, week: weekOf(hours) })),
    closedDays: schedule.closedDates.length > 0 ? new Set(schedule.closedDates.map(dayOfDate)) : undefined,
  }));
  const weeks = rooms.flatMap((room) => [room.week, ...room.seasons.map(({ week }) => week)]);
  return {
    rooms,
    hasHours: weeks.some((week) => week.some((plan) => plan !== CLOSED)),
    lastIrregularDay: rooms.some(({ seasons }) => seasons.length > 0)
      ? Infinity
      : Math.max(...rooms.flatMap(({ closedDays }) => [...(closedDays ?? [])])),
  };
}

const timetables = new WeakMap<readonly Schedule[], Timetable>();

/** Kept for as long as the array lives, so the array must not be changed in place. */
export function timetableOf(schedules: readonly Schedule[]): Timetable {
  let timetable = timetables.get(schedules);
  if (!timetable) timetables.set(schedules, (timetable = compile(schedules)));
  return timetable;
}

// The calendar repeats every 400 years, which bounds this memo.
const GREGORIAN_CYCLE_DAYS = 146_097;
const monthDays = new Map<number, string>();

function monthDayOf(day: number): string {
  const key = day % GREGORIAN_CYCLE_DAYS;
  let monthDay = monthDays.get(key);
  if (!monthDay) monthDays.set(key, (monthDay = dateOfDay(key).slice(5)));
  return monthDay;
}

export function planOn(room: RoomTimetable, day: number): DayPlan {
  if (room.closedDays?.has(day)) return CLOSED;
  let { week } = room;
  if (room.seasons.length > 0) {
    const monthDay = monthDayOf(day);
    week = room.seasons.find((season) => covers(season, monthDay))?.week ?? week;
  }
  return week[weekdayOf(day)] ?? CLOSED;
}
