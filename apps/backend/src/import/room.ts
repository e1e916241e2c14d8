import { sectionSchemas, type Schedule } from '@winery-guide/schemas';
import type * as z from 'zod';
import { currencyOf, readFee } from './fee';
import { readHours } from '../written-hours/read-hours';
import { EVERY_DAY } from '../written-hours/tokens';
import { quoted, shortened } from '../quoted';
import type { Cells } from './sheet';

export type Room = z.output<typeof sectionSchemas.rooms>;

const NO_HOURS: Schedule = { hours: EVERY_DAY.map((day) => ({ day })), closedDates: [] };
const { hoursNote, feeNote } = sectionSchemas.rooms.shape;

function noteOf(text: string, field: typeof hoursNote): string {
  return shortened(text, field.unwrap().unwrap().maxLength ?? Infinity);
}

/** A row's tasting room, if it gives hours or a fee. What cannot be read for sure becomes a note. */
export function roomsOf(
  { hours, fee }: Cells,
  country: string | undefined,
  warn: (cause: string) => void,
): Room[] {
  if (!hours && !fee) return [];
  const room: Room = { name: 'Tasting room', currency: currencyOf(country) ?? 'USD', ...NO_HOURS };
  if (hours) {
    const reading = readHours(hours);
    if ('unread' in reading) warn(`hours ${quoted(hours)} kept as a note: ${reading.unread}`);
    else Object.assign(room, reading.schedule);
    if ('unread' in reading || reading.needsNote) room.hoursNote = noteOf(hours, hoursNote);
  }
  if (fee) {
    const amount = readFee(fee, country);
    if (!amount) warn(`fee ${quoted(fee)} kept as a note: not one amount in a known currency`);
    Object.assign(room, amount ?? { feeNote: noteOf(fee, feeNote) });
  }
  return [room];
}

export function hasHours(room: Room): boolean {
  return room.hours !== NO_HOURS.hours;
}
