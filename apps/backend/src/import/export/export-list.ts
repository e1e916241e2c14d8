import type { ListField, ListFormat, TastingRoom } from '@winery-guide/schemas';
import { inBatches } from '../../database/batches';
import type { Database } from '../../database/tables';
import { tagsCellOf } from '../profile';
import { loadStored, type StoredWinery } from '../update/stored';
import { exactHoursOf, hoursCellOf } from './exact-hours';
import { writeReference } from './reference';
import { writeSheet, type Value } from './write-sheet';

/** Each with its width in a workbook. */
const COLUMNS = {
  ...{ name: 30, address: 28, town: 18, postalCode: 11, lat: 11, lng: 11, approximate: 12 },
  ...{ phone: 16, website: 30, email: 26, tags: 20, description: 40, status: 10 },
  ...{
    room: 16,
    hours: 50,
    hoursNote: 30,
    fee: 8,
    currency: 9,
    feeNote: 24,
    exactHours: 12,
    guideReference: 16,
  },
} satisfies Partial<Record<ListField, number>>;

type Cells = Partial<Record<keyof typeof COLUMNS, Value>>;

function roomCells(room: TastingRoom): Cells {
  const { name, hoursNote, feeCents, currency, feeNote } = room;
  const hours = hoursCellOf(room);
  const fee = feeCents == null ? undefined : feeCents / 100;
  return {
    room: name,
    hours,
    exactHours: exactHoursOf(room, hours),
    hoursNote,
    fee,
    currency,
    feeNote,
  };
}

/** A row for each room. Only the first holds the profile, so that there is one cell to edit for each fact. */
function rowsOf(winery: StoredWinery): Cells[] {
  const profile = { ...winery, approximate: winery.approximate ? 'yes' : '', tags: tagsCellOf(winery.tags) };
  // In another guide, a hidden room would come back to view.
  const rooms = winery.rooms.filter(({ hidden }) => !hidden);
  if (rooms.length === 0) return [{ ...profile, guideReference: writeReference(winery) }];
  return rooms.map((room, index) => ({
    ...(index === 0 ? profile : { name: winery.name }),
    ...roomCells(room),
    guideReference: writeReference(winery, room),
  }));
}

/** Every winery, by name, as a file that imports again with nothing changed. */
export async function exportList(
  db: Database,
  format: ListFormat,
): Promise<{ wineries: number; bytes: Buffer }> {
  const listed = await db.selectFrom('wineries').select('id').orderBy('sortName').orderBy('id').execute();
  const headings = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];
  const rows: Value[][] = [];
  for (const ids of inBatches(listed.map(({ id }) => id))) {
    const stored = await loadStored(db, ids);
    for (const cells of ids.flatMap((id) => stored.get(id) ?? []).flatMap(rowsOf))
      rows.push(headings.map((heading) => cells[heading]));
  }
  return { wineries: listed.length, bytes: await writeSheet(format, COLUMNS, rows) };
}
