import { foldText } from '@winery-guide/rules';
import { SECTIONS, type Section, type sectionSchemas, type Winery } from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { sortNameOf } from './sort-name';
import { inBatches } from './batches';
import { stamp, write, type Writing } from './write';
import { flag, type RecordRow, type WineryRow } from './tables';
import type { Services } from '../services';

export type SectionFields<S extends Section = Section> = z.output<(typeof sectionSchemas)[S]>;
export type PlacedProfile = Omit<
  Winery,
  'id' | 'photoIds' | 'hiddenPhotoIds' | 'status' | 'updatedAt' | 'hoursConfirmedAt'
>;

/** A winery that has passed its schemas and has a pin, with any of its sections. */
export type NewWinery = PlacedProfile & { [S in Section]?: SectionFields<S>[] } & {
  id?: string;
  status: WineryRow['status'];
  importKey?: string | null;
  hoursConfirmedAt?: string | null;
};

export function profileColumns(
  profile: PlacedProfile,
): Omit<WineryRow, 'id' | 'status' | 'hidden' | 'importKey' | 'updatedAt' | 'hoursConfirmedAt'> {
  const { name, description, address, town, postalCode, lat, lng, timezone } = profile;
  return {
    name,
    description,
    address,
    town,
    postalCode,
    lat,
    lng,
    timezone,
    phone: profile.phone || null,
    website: profile.website || null,
    tags: JSON.stringify(profile.tags),
    approximate: flag(profile.approximate),
    sortName: sortNameOf(name),
    searchText: foldText(`${name} ${town}`),
  };
}

export function newRecordRow(
  wineryId: string,
  section: Section,
  fields: SectionFields,
  position: number,
): RecordRow {
  return {
    id: randomUUID(),
    wineryId,
    section,
    position,
    fields: JSON.stringify(fields),
    hidden: 0,
    updatedAt: stamp(),
  };
}

/** Returns the new ids, in the order given. */
export async function insertWineries(
  { db, touch }: Writing,
  wineries: readonly NewWinery[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const batch of inBatches(wineries)) {
    const records: RecordRow[] = [];
    const rows = batch.map((winery): WineryRow => {
      const { id = randomUUID() } = winery;
      ids.push(id);
      touch(id);
      for (const section of SECTIONS) {
        winery[section]?.forEach((fields, position) =>
          records.push(newRecordRow(id, section, fields, position)),
        );
      }
      const { status, importKey = null, hoursConfirmedAt = null } = winery;
      return {
        ...profileColumns(winery),
        id,
        status,
        hidden: 0,
        importKey,
        updatedAt: stamp(),
        hoursConfirmedAt,
      };
    });
    await db.insertInto('wineries').values(rows).execute();
    for (const some of inBatches(records)) await db.insertInto('records').values(some).execute();
  }
  return ids;
}

/** Adds all of the wineries or none. */
export function addWineries(services: Services, wineries: readonly NewWinery[]): Promise<string[]> {
  return write(services, (writing) => insertWineries(writing, wineries));
}
