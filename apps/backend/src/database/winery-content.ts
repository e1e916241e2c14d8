import type { WineryContent } from '@winery-guide/rules';
import {
  bySection,
  defaultsOf,
  distinctTexts,
  fieldsIn,
  SECTIONS,
  winerySchema,
  type Section,
  type SectionLists,
  type SectionRecord,
  type Winery,
  type WineryStatus,
} from '@winery-guide/schemas';
import { inBatches } from './batches';
import { found } from '../refusal';
import type { Database, RecordRow, WineryRow } from './tables';

export function statusOf({ status, hidden }: Pick<WineryRow, 'status' | 'hidden'>): WineryStatus {
  return hidden ? 'hidden' : status;
}

/** A row stored before a field was added gets the schema's default. It is not checked again: rules tighten. */
export function recordOf({ id, wineryId, section, fields, hidden, updatedAt }: RecordRow): SectionRecord {
  const record = { id, wineryId, ...defaultsOf(section), ...JSON.parse(fields), updatedAt };
  return hidden ? { ...record, hidden: true } : record;
}

function withoutContent(row: WineryRow): WineryContent {
  return {
    ...fieldsIn(winerySchema, row),
    tags: distinctTexts(JSON.parse(row.tags) as string[]),
    approximate: row.approximate === 1,
    status: statusOf(row),
    updatedAt:
      row.photosUpdatedAt && row.photosUpdatedAt > row.updatedAt ? row.photosUpdatedAt : row.updatedAt,
    photoIds: [],
    hiddenPhotoIds: [],
    ...bySection(() => []),
  };
}

/** Wineries as their staff see them, by id. Sections that are not asked for are left empty. */
export async function loadWineries(
  db: Database,
  ids: readonly string[],
  sections: Section[] = SECTIONS,
): Promise<Map<string, WineryContent>> {
  const wineries = new Map<string, WineryContent>();
  for (const batch of inBatches(ids)) {
    const [rows, photos, records] = await Promise.all([
      db.selectFrom('wineries').selectAll().where('id', 'in', batch).execute(),
      db
        .selectFrom('photos')
        .select(['id', 'wineryId', 'hidden'])
        .where('wineryId', 'in', batch)
        .orderBy('position')
        .execute(),
      sections.length === 0
        ? []
        : db
            .selectFrom('records')
            .selectAll()
            .where('wineryId', 'in', batch)
            .where('section', 'in', sections)
            .orderBy('wineryId')
            .orderBy('position')
            .execute(),
    ]);
    for (const row of rows) wineries.set(row.id, withoutContent(row));
    for (const { id, wineryId, hidden } of photos) {
      const winery = wineries.get(wineryId!);
      winery?.photoIds.push(id);
      if (hidden) winery?.hiddenPhotoIds?.push(id);
    }
    for (const row of records) {
      const list: SectionRecord[] | undefined = wineries.get(row.wineryId)?.[row.section];
      list?.push(recordOf(row));
    }
  }
  return wineries;
}

/** What a record's id, winery and version add to its fields. */
const STAMP_BYTES = 130;

/** As many of the wineries as have records of at most this size together. */
export async function wineriesThatFit(db: Database, ids: string[], mostBytes: number): Promise<string[]> {
  if (ids.length === 0) return ids;
  const records = await db
    .selectFrom('records')
    .select(({ fn }) => ['wineryId', fn<number>('octet_length', ['fields']).as('bytes')])
    .where('wineryId', 'in', ids)
    .orderBy('wineryId')
    .limit(Math.ceil(mostBytes / STAMP_BYTES) + 1)
    .execute();
  let spent = 0;
  const over = records.find(({ bytes }) => (spent += bytes + STAMP_BYTES) > mostBytes);
  if (!over) return ids;
  const inTurn = [...new Set(records.map(({ wineryId }) => wineryId))];
  return inTurn.slice(0, inTurn.indexOf(over.wineryId));
}

export async function wineryRow(db: Database, id: string): Promise<WineryRow> {
  return found(await db.selectFrom('wineries').selectAll().where('id', '=', id).executeTakeFirst(), 'Winery');
}

/** A winery without its sections, as a write returns it. */
export async function loadProfile(db: Database, id: string): Promise<Winery> {
  const content = found((await loadWineries(db, [id], [])).get(id), 'Winery');
  const profile: Winery & Partial<SectionLists> = content;
  for (const section of SECTIONS) delete profile[section];
  return profile;
}
