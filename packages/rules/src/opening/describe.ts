import type { Hours } from '@winery-guide/schemas';
import { formatTime, withZoneName, type Reader } from '../time/format';
import { localDay, zoneClock } from '../time/zone-clock';
import { hoursListed, type WineryHours } from './opening';
import { planOn } from './plan-on';
import { timetableOf } from './timetable';
import { closingsOfLastNight } from './winery-day';

/** One day's hours: "10 AM – 5 PM", "Closed", "By appointment", "Call ahead". */
export function describeHours(hours: Hours, reader: Reader): string {
  const { open, close, breakStart, breakEnd, byAppointment, inDoubt } = hours;
  if (inDoubt) return 'Call ahead';
  if (!open || !close) return byAppointment ? 'By appointment' : 'Closed';
  const span = (from: string, to: string): string =>
    from === to
      ? 'Open 24 hours'
      : `${formatTime(from, reader)} – ${to === '00:00' ? 'midnight' : formatTime(to, reader)}`;
  const times =
    breakStart && breakEnd ? `${span(open, breakStart)}, ${span(breakEnd, close)}` : span(open, close);
  return byAppointment ? `By appointment, ${times}` : times;
}

/** The hours of all rooms on the winery's day that holds an instant, after last night's if they still run. */
export function describeDay(winery: WineryHours, at: number, reader: Reader): string {
  if (!hoursListed(winery)) return 'Hours not listed';
  const { timezone, rooms } = winery;
  if (!zoneClock(timezone).isKnown) return 'Call ahead';
  const today = localDay(timezone, at);
  const lastNight = closingsOfLastNight(winery, at).map((close) => `Until ${formatTime(close, reader)}`);
  const days = timetableOf(rooms)
    .rooms.map((room) => planOn(room, today).hours)
    .filter((day) => day.open ?? day.byAppointment ?? day.inDoubt);
  const described = [...new Set([...lastNight, ...days.map((day) => describeHours(day, reader))])].join('; ');
  const hasTimes = lastNight.length > 0 || days.some((day) => day.open);
  return hasTimes ? withZoneName(described, timezone, at, reader) : described || 'Closed';
}
