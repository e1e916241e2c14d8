import { DAY_MS, HOUR_MS, MINUTE_MS, dateOfDay } from '../time/calendar';
import { formatDate, formatZonedTime, withZoneName, type Reader } from '../time/format';
import { localDate, localDay, localTime } from '../time/zone-clock';
import { LOOKAHEAD_DAYS, hoursListed, openingAt, type Opening, type WineryHours } from './opening';
import { holidayCaveat } from './public-holidays';
import { firstDayInDoubt, hoursOn } from './timetable';

export type OpeningTone = 'open' | 'closing' | 'appointment' | 'closed' | 'unknown';

export interface OpeningLabel {
  tone: OpeningTone;
  headline: string;
  detail?: string;
  /** "Thanksgiving: hours may differ", or the room's own note on a day in doubt. */
  note?: string;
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

function openLabel(
  timezone: string,
  closesAt: number | null,
  at: number,
  reader: Reader,
  tense: Tense,
): OpeningLabel {
  const headline = `Open ${tense}`;
  if (closesAt === null) return { tone: 'open', headline, detail: 'Open 24 hours' };
  const lastHour = closesAt - at <= HOUR_MS;
  const detail =
    lastHour && tense === 'now'
      ? `Closes in ${Math.ceil((closesAt - at) / MINUTE_MS)} min`
      : closingDetail(timezone, closesAt, at, reader, tense);
  return { tone: lastHour ? 'closing' : 'open', headline, detail };
}

function closedLabel(
  { timezone, rooms }: WineryHours,
  opensAt: number | null,
  at: number,
  reader: Reader,
  tense: Tense,
): OpeningLabel {
  const today = localDay(timezone, at);
  const openingDay = opensAt === null ? Infinity : localDay(timezone, opensAt);
  const headline =
    opensAt === null
      ? 'Closed'
      : `Opens at ${formatZonedTime(timezone, opensAt, reader)}${daySuffix(openingDay, today, reader, tense)}`;
  // Days in doubt before the next sure opening must not be worded as closed.
  const doubt = firstDayInDoubt(rooms, today + 1, Math.min(openingDay, today + LOOKAHEAD_DAYS));
  if (doubt === undefined) return { tone: 'closed', headline };
  return {
    tone: 'closed',
    headline: openingDay - doubt < 7 ? headline : 'Closed',
    detail: `Call ahead${daySuffix(doubt, today, reader, tense)}`,
  };
}

function unknownLabel(winery: WineryHours, opensAt: number | null, at: number, reader: Reader): OpeningLabel {
  if (!hoursListed(winery)) return { tone: 'unknown', headline: 'Hours not listed' };
  const { timezone, rooms } = winery;
  const today = localDate(timezone, at);
  const note = rooms.find((room) => room.hoursNote && hoursOn(room, today).inDoubt)?.hoursNote ?? undefined;
  const anotherRoomOpens = opensAt !== null && localDate(timezone, opensAt) === today;
  const detail = anotherRoomOpens ? `Opens by ${formatZonedTime(timezone, opensAt, reader)}` : undefined;
  return { tone: 'unknown', headline: 'Call ahead', detail, note };
}

/** About today, or else about the day within a week on which the label says that the winery opens. */
function caveatOf(
  winery: WineryHours,
  { state, changesAt }: Opening,
  at: number,
  reader: Reader,
): string | undefined {
  const on = (instant: number): string | undefined =>
    holidayCaveat(winery, localDay(winery.timezone, instant), reader);
  const opensSoon = state === 'closed' && changesAt !== null && changesAt - at < 7 * DAY_MS;
  return on(at) ?? (opensSoon ? on(changesAt) : undefined);
}

export function openingLabel(
  winery: WineryHours,
  at: number,
  reader: Reader,
  tense: Tense = 'now',
): OpeningLabel {
  const opening = openingAt(winery, at);
  const { state, changesAt } = opening;
  if (state === 'unknown') return unknownLabel(winery, changesAt, at, reader);

  let label: OpeningLabel = { tone: 'appointment', headline: 'By appointment' };
  if (state === 'open') label = openLabel(winery.timezone, changesAt, at, reader, tense);
  if (state === 'closed') label = closedLabel(winery, changesAt, at, reader, tense);
  const note = caveatOf(winery, opening, at, reader);
  return note ? { ...label, note } : label;
}

export function labelText({ headline, detail, note }: OpeningLabel): string {
  return [headline, detail, note].filter(Boolean).join(' · ');
}
