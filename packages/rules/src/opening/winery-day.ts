import { MINUTES_A_DAY } from '@winery-guide/schemas';
import { DAY_MS, MINUTE_MS, addDays, dayOfDate } from '../time/calendar';
import { localDate, localTime, zoneClock } from '../time/zone-clock';
import type { Span } from './day-plan';
import { isOpenAt, type WineryHours } from './opening';
import { planOn } from './plan-on';
import type { RoomTimetable } from './room-timetable';
import { hoursOn, timetableOf } from './timetable';

export interface WineryDay {
  /** When any room is open, as instants, in order and apart. The last may end on the next date. */
  spans: { opensAt: number; closesAt: number }[];
  /** What holds outside the spans. */
  otherwise: 'closed' | 'appointment' | 'inDoubt' | 'unlisted';
}

function roomSpans(room: RoomTimetable, day: number): Span[] {
  if (room.closedDays?.has(day)) return [];
  const latest = room.closedDays?.has(day + 1) ? MINUTES_A_DAY : Infinity;
  return [
    ...planOn(room, day - 1).spans.map(({ start, end }) => ({
      start: Math.max(0, start - MINUTES_A_DAY),
      end: end - MINUTES_A_DAY,
    })),
    ...planOn(room, day).spans.map(({ start, end }) => ({ start, end: Math.min(end, latest) })),
  ].filter(({ start, end }) => start < end);
}

function joined(spans: Span[]): Span[] {
  const apart: Span[] = [];
  for (const span of spans.sort((a, b) => a.start - b.start)) {
    const last = apart.at(-1);
    if (last && span.start <= last.end) last.end = Math.max(last.end, span.end);
    else apart.push(span);
  }
  return apart;
}

/** A winery's hours on one date of its own calendar, with what is left of the night before. */
export function wineryDay({ timezone, rooms: schedules }: WineryHours, date: string): WineryDay {
  const { rooms, hasHours } = timetableOf(schedules);
  if (!hasHours) return { spans: [], otherwise: 'unlisted' };
  const clock = zoneClock(timezone);
  if (!clock.isKnown) return { spans: [], otherwise: 'inDoubt' };
  const day = dayOfDate(date);
  const instant = (minute: number): number => clock.instantOf(day * DAY_MS + minute * MINUTE_MS);
  const spans = joined(rooms.flatMap((room) => roomSpans(room, day))).map(({ start, end }) => ({
    opensAt: instant(start),
    closesAt: instant(end),
  }));
  const days = rooms.map((room) => planOn(room, day).hours);
  if (days.some(({ byAppointment }) => byAppointment)) return { spans, otherwise: 'appointment' };
  return { spans, otherwise: days.some(({ inDoubt }) => inDoubt) ? 'inDoubt' : 'closed' };
}

/** The closing times of the rooms that are still open from the night before. */
export function closingsOfLastNight({ timezone, rooms }: WineryHours, at: number): string[] {
  const [yesterday, time] = [addDays(localDate(timezone, at), -1), localTime(timezone, at)];
  return rooms.flatMap((room) => {
    const { open, close, byAppointment } = hoursOn(room, yesterday);
    const running = open && close && close < open && time < close && !byAppointment;
    return running && isOpenAt({ timezone, rooms: [room] }, at) ? [close] : [];
  });
}
