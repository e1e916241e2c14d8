import { DAY_MS, addDays, dayOfDate } from '../time/calendar';
import { instantAt, localDate, localTime, zoneClock } from '../time/zone-clock';
import { isOpenAt, openingAt, type WineryHours } from './opening';
import { planOn } from './plan-on';
import { hoursOn, timetableOf } from './timetable';

export interface WineryDay {
  /** When any room is open, as instants, in order and apart. The last may end on the next date. */
  spans: { opensAt: number; closesAt: number }[];
  /** What holds outside the spans. */
  otherwise: 'closed' | 'appointment' | 'inDoubt' | 'unlisted';
}

/** Stepped through with `openingAt`, so that the two agree also on a night when the clocks change. */
function spansOn(winery: WineryHours, date: string): WineryDay['spans'] {
  const midnight = (days: number): number => instantAt(winery.timezone, addDays(date, days), '00:00');
  const spans: WineryDay['spans'] = [];
  for (let at = midnight(0), end = midnight(1); at < end;) {
    const { state, changesAt } = openingAt(winery, at);
    const until = Math.min(changesAt ?? Infinity, end + DAY_MS);
    if (state === 'open') spans.push({ opensAt: at, closesAt: until });
    at = until;
  }
  return spans;
}

/** A winery's hours on one date of its own calendar, with what is left of the night before. */
export function wineryDay({ timezone, rooms: schedules }: WineryHours, date: string): WineryDay {
  const { rooms, hasHours } = timetableOf(schedules);
  if (!hasHours) return { spans: [], otherwise: 'unlisted' };
  if (!zoneClock(timezone).isKnown) return { spans: [], otherwise: 'inDoubt' };
  const spans = spansOn({ timezone, rooms: schedules }, date);
  const days = rooms.map((room) => planOn(room, dayOfDate(date)).hours);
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
