import { sectionSchemas, type ListRemark } from '@winery-guide/schemas';
import type { SectionFields } from '../database/winery-rows';
import { quoted, shortened } from '../quoted';
import { hoursCellOf, readExactHours } from './export/exact-hours';
import { currencyOf, readFee } from './fee';
import { oneLine } from './files/cell-text';
import { NO_HOURS, readRowHours, type RowHours } from './hours/reading';
import type { Row } from './sheet';

export type Room = SectionFields<'rooms'>;
export type Remark = (topic: ListRemark['topic'], text: string) => void;

export const USUAL_ROOM_NAME = 'Tasting room';

const FIELDS = sectionSchemas.rooms.shape;

function noteOf(texts: (string | undefined)[], field: typeof FIELDS.hoursNote): string | undefined {
  const note = [...new Set(texts)].filter(Boolean).join('\n');
  return shortened(note, field.unwrap().unwrap().maxLength ?? Infinity) || undefined;
}

/** An export's exact hours stand until the words beside them are edited, and its dates even then. */
function hoursOf({ cells, hours }: Row, country: string | undefined, remark: Remark): RowHours {
  const exact = cells.exactHours ? readExactHours(cells.exactHours) : undefined;
  if (cells.exactHours && !exact) remark('cell', 'exactHours left out: it is not as the export wrote it');
  if (!exact) return readRowHours(hours, country);
  if (hoursCellOf(exact) === hours.text && !hours.doubt && (hours.access ?? 'public') === 'public')
    return { schedule: exact };
  const read = readRowHours(hours, country);
  const closedDates = [...new Set([...exact.closedDates, ...read.schedule.closedDates])];
  return {
    ...read,
    schedule: { ...read.schedule, closedDates, dateHours: exact.dateHours ?? read.schedule.dateHours },
  };
}

/** A row's tasting room, blank where the row says nothing. What cannot be read for sure becomes a note. */
export function roomOf(row: Row, country: string | undefined, remark: Remark): Room {
  const { cells } = row;
  const { schedule, note, unread } = hoursOf(row, country, remark);
  if (unread) remark('hours', `hours kept as a note, because ${unread}`);

  const currency = cells.currency ? FIELDS.currency.safeParse(cells.currency).data : undefined;
  const fee = cells.fee ? readFee(cells.fee, country, currency) : undefined;
  if (cells.fee && !fee)
    remark('cell', `fee ${quoted(cells.fee)} kept as a note: not one amount in a known currency`);
  return {
    ...schedule,
    name: shortened(oneLine(cells.room || USUAL_ROOM_NAME, ' '), FIELDS.name.maxLength ?? Infinity),
    hoursNote: noteOf([note?.includes(cells.hoursNote ?? '') ? '' : cells.hoursNote, note], FIELDS.hoursNote),
    currency: currency ?? currencyOf(country) ?? 'USD',
    ...fee,
    feeNote: noteOf([fee ? '' : cells.fee, cells.feeNote], FIELDS.feeNote),
  };
}

/** Whether the row gives a room at all. */
export function isWorthAdding(room: Room, { cells }: Row): boolean {
  const said = cells.room || room.hoursNote || room.feeNote;
  return Boolean(said) || room.feeCents !== undefined || room.hours !== NO_HOURS.hours;
}
