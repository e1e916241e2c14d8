import { MINUTES_A_DAY, type OpeningState, type Schedule, type WineryDetail } from '@winery-guide/schemas';
import { DAY_MS, MINUTE_MS } from '../time/calendar';
import { zoneClock } from '../time/zone-clock';
import { planOn } from './plan-on';
import { timetableOf, type Timetable } from './timetable';

// A "minute" below is a minute of the winery's wall clock, counted from 1970.

export const LOOKAHEAD_DAYS = 366;

export interface WineryHours {
  timezone: string;
  rooms: readonly (Schedule & { hoursNote?: string | null })[];
}

export interface Opening {
  state: OpeningState;
  /** When an open winery closes, or else when it next opens; null if not within a year. */
  changesAt: number | null;
}

/** The latest end of any span that covers a minute; the minute itself when none does. */
function coveredUntil({ rooms }: Timetable, minute: number): number {
  const today = Math.floor(minute / MINUTES_A_DAY);
  let until = minute;
  for (const room of rooms) {
    if (room.closedDays?.has(today)) continue;
    for (let day = today - 1; day <= today; day++) {
      const midnight = day * MINUTES_A_DAY;
      for (const { start, end } of planOn(room, day).spans) {
        if (midnight + start <= minute && midnight + end > until) until = midnight + end;
      }
    }
  }
  // Stop at midnight: tomorrow may be a closed date.
  return Math.min(until, (today + 1) * MINUTES_A_DAY);
}

function covered(timetable: Timetable, minute: number): boolean {
  return coveredUntil(timetable, minute) > minute;
}

function nextClosing(timetable: Timetable, from: number, lastDay: number): number | undefined {
  for (let minute = from; minute < (lastDay + 1) * MINUTES_A_DAY;) {
    const until = coveredUntil(timetable, minute);
    if (until === minute) return minute;
    minute = until;
  }
  return undefined;
}

function nextOpening({ rooms }: Timetable, from: number, lastDay: number): number | undefined {
  let first = Infinity;
  // From yesterday, whose hours may resume after a break that ends past midnight.
  for (let day = Math.floor(from / MINUTES_A_DAY) - 1; day <= lastDay && day * MINUTES_A_DAY < first; day++) {
    for (const room of rooms) {
      for (const { start } of planOn(room, day).spans) {
        const minute = day * MINUTES_A_DAY + start;
        const barred = start >= MINUTES_A_DAY && room.closedDays?.has(day + 1);
        if (minute > from && minute < first && !barred) first = minute;
      }
    }
  }
  return first === Infinity ? undefined : first;
}

function nextFlip(timetable: Timetable, minute: number, open: boolean): number | undefined {
  const today = Math.floor(minute / MINUTES_A_DAY);
  const lastDay = Math.min(today + LOOKAHEAD_DAYS, Math.max(today, timetable.lastIrregularDay) + 9);
  return open ? nextClosing(timetable, minute, lastDay) : nextOpening(timetable, minute, lastDay);
}

/** Whether a winery is open at an instant, by its own clock, and when that next changes. */
export function openingAt({ timezone, rooms }: WineryHours, at: number): Opening {
  const timetable = timetableOf(rooms);
  const clock = zoneClock(timezone);
  if (!timetable.hasHours || !clock.isKnown) return { state: 'unknown', changesAt: null };

  let offset = clock.offsetAt(at);
  let minute = Math.floor((at + offset) / MINUTE_MS);
  const today = Math.floor(minute / MINUTES_A_DAY);
  const open = covered(timetable, minute);

  // A clock change on the way may skip the flip or bring it about, so the search restarts from there.
  let changesAt: number | null = null;
  for (let from = at; from - at <= LOOKAHEAD_DAYS * DAY_MS;) {
    const flip = nextFlip(timetable, minute, open);
    if (flip === undefined) break;
    const flipAt = flip * MINUTE_MS - offset;
    const clockChange = clock.nextChange(from, flipAt);
    from = clockChange ?? flipAt;
    if (clockChange !== undefined) {
      offset = clock.offsetAt(from);
      minute = (from + offset) / MINUTE_MS;
      if (covered(timetable, minute) === open) continue;
    }
    changesAt = from;
    break;
  }

  if (open) return { state: 'open', changesAt };
  const opensToday = changesAt !== null && changesAt + offset < (today + 1) * DAY_MS;
  let state: OpeningState = 'closed';
  for (const room of timetable.rooms) {
    const { byAppointment, inDoubt } = planOn(room, today).hours;
    if (byAppointment && !opensToday) return { state: 'appointment', changesAt };
    if (inDoubt) state = 'unknown';
  }
  return { state, changesAt };
}

/** Tells the two kinds of `unknown` apart: "Call ahead" has hours, and "Hours not listed" has none. */
export function hoursListed({ rooms }: Pick<WineryHours, 'rooms'>): boolean {
  return timetableOf(rooms).hasHours;
}

/** Spares a filter the search for the next change. */
export function isOpenAt({ timezone, rooms }: WineryHours, at: number): boolean {
  const clock = zoneClock(timezone);
  return clock.isKnown && covered(timetableOf(rooms), Math.floor((at + clock.offsetAt(at)) / MINUTE_MS));
}

/** An opening as the API writes it. */
export function openingJson({ state, changesAt }: Opening): WineryDetail['opening'] {
  return { state, changesAt: changesAt === null ? null : new Date(changesAt).toISOString() };
}
