import { foldText } from '@winery-guide/rules';
import { LIMITS, type ListField } from '@winery-guide/schemas';
import type { Identity } from './identity';
import type { KnownWinery } from './known';
import type { Pin } from './pin';
import type { Row } from './sheet';

/** One winery of a file, which may take several rows. */
export interface Entry {
  row: Row;
  furtherRooms: Row[];
  pin: Pin;
  identity: Identity;
  /** What is wrong with its coordinates. */
  fault?: string;
  known?: KnownWinery;
  /** The guide has it more than once. */
  doubled?: boolean;
}

// What a repeated row may add to the first. Its place would not fit the first one's pin.
const PROFILE_FIELDS: ListField[] = ['phone', 'website', 'email', 'tags', 'description'];
const ROOM_FIELDS: ListField[] = ['fee', 'feeNote', 'hoursNote'];

function filledFrom(first: Row, repeat: Row, fields: ListField[]): Row {
  const cells = { ...first.cells };
  for (const field of fields) cells[field] ||= repeat.cells[field];
  return { ...first, cells };
}

/** Some lists take a row for each day, or for each season. */
function addsToHours(first: Row, repeat: Row): boolean {
  const differ = (field: ListField): boolean =>
    Boolean(first.cells[field] && repeat.cells[field]) && first.cells[field] !== repeat.cells[field];
  const [a, b] = [first.hours, repeat.hours];
  return (differ('days') || differ('season')) && a.access === b.access && !a.text.includes(b.text);
}

/** Takes another row of the same winery as a further room or further hours, or else says why it is skipped. */
export function joinRow(entry: Entry, row: Row): string | undefined {
  entry.row = filledFrom(entry.row, row, PROFILE_FIELDS);
  const rooms = [entry.row, ...entry.furtherRooms];
  const at = rooms.findIndex(({ cells }) => foldText(cells.room ?? '') === foldText(row.cells.room ?? ''));
  if (row.reference?.room || (row.cells.room && at < 0)) {
    if (rooms.length === LIMITS.roomsPerWinery)
      return `a winery can have at most ${LIMITS.roomsPerWinery} rooms`;
    entry.furtherRooms.push(row);
    return undefined;
  }

  const first = rooms[Math.max(at, 0)]!;
  const joined = filledFrom(first, row, ROOM_FIELDS);
  const continues = addsToHours(first, row);
  if (continues) {
    const text = `${first.hours.text}; ${row.hours.text}`;
    joined.hours = { ...first.hours, text, days: undefined, doubt: first.hours.doubt ?? row.hours.doubt };
  } else if (!first.hours.text && (row.hours.text || !first.hours.access)) {
    joined.hours = { ...row.hours, access: row.hours.access ?? first.hours.access };
  }
  if (at > 0) entry.furtherRooms[at - 1] = joined;
  else entry.row = joined;
  return continues ? undefined : `repeats line ${first.line}`;
}
