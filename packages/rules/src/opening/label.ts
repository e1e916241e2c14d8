import type { DayHours } from '@winery-guide/schemas';
import { DAY_MS, HOUR_MS, MINUTE_MS, dateOfDay } from '../time/calendar';
import { formatDate, formatTime, formatZonedTime, withZoneName, type Reader } from '../time/format';
import { localDate, localDay, localTime } from '../time/zone-clock';
import { openingAt, type WineryHours } from './opening';
import { hoursOn } from './seasons';

export type OpeningTone = 'open' | 'closing' | 'appointment' | 'closed' | 'unknown';

export interface OpeningLabel {
  tone: OpeningTone;
  headline: string;
  detail?: string;
}

/** A label about a chosen time must never say "now", "in 25 min" or "tomorrow". */
export type Tense = 'now' | 'then';

function daySuffix(day: number, today: number, reader: Reader, tense: Tense): string {
  if (day === today) return '';
  if (day === today + 1 && tense === 'now') return ' tomorrow';
  return ` on ${formatDate(dateOfDay(day), day - today < 7 ? 'weekday' : 'monthDay', reader)}`;
}

function closingDetail(timezone: string, closesAt: number, at: number, reader: Reader, tense: Tense): string {
  const time =
    localTime(timezone, closesAt) === '00:00'
      ? withZoneName('midnight', timezone, closesAt, reader)
      : formatZonedTime(timezone, closesAt, reader);
  if (closesAt - at < DAY_MS) return `Closes at ${time}`;
  // Midnight belongs to the day that it ends.
  return `Closes at ${time}${daySuffix(localDay(timezone, closesAt - 1), localDay(timezone, at), reader, tense)}`;
}

export function openingLabel(
  winery: WineryHours,
  at: number,
  reader: Reader,
  tense: Tense = 'now',
): OpeningLabel {
  const { timezone } = winery;
  const { state, changesAt } = openingAt(winery, at);
  if (state === 'unknown') return { tone: state, headline: 'Hours not listed' };
  if (state === 'appointment') return { tone: state, headline: 'By appointment' };
  if (state === 'closed') {
    if (changesAt === null) return { tone: state, headline: 'Closed' };
    const suffix = daySuffix(localDay(timezone, changesAt), localDay(timezone, at), reader, tense);
    return { tone: state, headline: `Opens at ${formatZonedTime(timezone, changesAt, reader)}${suffix}` };
  }

  const headline = `Open ${tense}`;
  if (changesAt === null) return { tone: state, headline, detail: 'Open 24 hours' };
  const lastHour = changesAt - at <= HOUR_MS;
  const detail =
    lastHour && tense === 'now'
      ? `Closes in ${Math.ceil((changesAt - at) / MINUTE_MS)} min`
      : closingDetail(timezone, changesAt, at, reader, tense);
  return { tone: lastHour ? 'closing' : state, headline, detail };
}

export function labelText({ headline, detail }: OpeningLabel): string {
  return detail ? `${headline} · ${detail}` : headline;
}

/** One day's hours: "10 AM – 5 PM", "Closed", "By appointment". */
export function describeHours(hours: DayHours, reader: Reader): string {
  const { open, close, breakStart, breakEnd, byAppointment } = hours;
  if (!open || !close) return byAppointment ? 'By appointment' : 'Closed';
  const span = (from: string, to: string): string =>
    from === to
      ? 'Open 24 hours'
      : `${formatTime(from, reader)} – ${to === '00:00' ? 'midnight' : formatTime(to, reader)}`;
  const times =
    breakStart && breakEnd ? `${span(open, breakStart)}, ${span(breakEnd, close)}` : span(open, close);
  return byAppointment ? `By appointment, ${times}` : times;
}

/** The hours of all rooms on the winery's day that holds an instant. */
export function describeDay(winery: WineryHours, at: number, reader: Reader): string {
  if (openingAt(winery, at).state === 'unknown') return 'Hours not listed';
  const date = localDate(winery.timezone, at);
  const days = winery.rooms.map((room) => hoursOn(room, date)).filter((day) => day.open ?? day.byAppointment);
  const described = [...new Set(days.map((day) => describeHours(day, reader)))].join('; ') || 'Closed';
  return days.some((day) => day.open) ? withZoneName(described, winery.timezone, at, reader) : described;
}
