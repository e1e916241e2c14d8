import { keepUnsentHours } from '@winery-guide/rules';
import {
  sectionLimit,
  type Schedule,
  type Section,
  type SectionRecord,
  type UserProfile,
} from '@winery-guide/schemas';
import { nextVersion, write, type Writing } from '../database/write';
import { found, Refusal } from '../refusal';
import { flag, type RecordRow } from '../database/tables';
import type { Services } from '../services';
import { markHoursConfirmed } from './confirmed-hours';
import { exists, idToCreate } from './retries';
import { recordOf, wineryRow } from '../database/winery-content';
import { newRecordRow, type SectionFields } from '../database/winery-rows';

export interface RecordAddress {
  wineryId: string;
  section: Section;
  id: string;
}

export async function createRecord(
  services: Services,
  caller: UserProfile,
  wineryId: string,
  section: Section,
  { clientId, ...fields }: SectionFields & { clientId?: string | null },
): Promise<SectionRecord> {
  const id = idToCreate(clientId, caller.id, wineryId, section);
  const created = await write(services, async ({ db, touch }) => {
    await wineryRow(db, wineryId);
    if (await exists(db, 'records', id)) return undefined;
    const { count, last } = await db
      .selectFrom('records')
      .select(({ fn }) => [fn.countAll().as('count'), fn.max<number | null>('position').as('last')])
      .where('wineryId', '=', wineryId)
      .where('section', '=', section)
      .executeTakeFirstOrThrow();
    const limit = sectionLimit(section);
    if (Number(count) >= limit) {
      throw new Refusal(422, {
        message: `A winery can list at most ${limit} under ${section}. Delete one first.`,
      });
    }
    const row = { ...newRecordRow(wineryId, section, fields, (last ?? -1) + 1), id };
    await db.insertInto('records').values(row).execute();
    if (section === 'rooms') await markHoursConfirmed(db, wineryId);
    touch(wineryId);
    return recordOf(row);
  });
  return created ?? updateRecord(services, { wineryId, section, id }, fields);
}

/** A record is found only under its own winery and section. */
async function recordToChange({ db, touch }: Writing, address: RecordAddress): Promise<RecordRow> {
  const row = await db
    .selectFrom('records')
    .selectAll()
    .where((record) => record.and(address))
    .executeTakeFirst();
  touch(address.wineryId);
  return found(row, 'Record');
}

export function updateRecord(
  services: Services,
  address: RecordAddress,
  { updatedAt, ...fields }: SectionFields & { updatedAt?: string | null },
): Promise<SectionRecord> {
  return write(services, async (writing) => {
    const stored = await recordToChange(writing, address);
    const isRoom = stored.section === 'rooms';
    const kept = isRoom ? keepUnsentHours(fields as Schedule, recordOf(stored) as Schedule) : fields;
    const columns = { fields: JSON.stringify(kept), updatedAt: nextVersion(stored, updatedAt) };
    await writing.db.updateTable('records').set(columns).where('id', '=', stored.id).execute();
    if (isRoom) await markHoursConfirmed(writing.db, stored.wineryId);
    return recordOf({ ...stored, ...columns });
  });
}

export function setRecordHidden(services: Services, address: RecordAddress, hidden: boolean): Promise<void> {
  return write(services, async (writing) => {
    const { id } = await recordToChange(writing, address);
    await writing.db.updateTable('records').set('hidden', flag(hidden)).where('id', '=', id).execute();
  });
}

export function deleteRecord(services: Services, address: RecordAddress): Promise<void> {
  return write(services, async (writing) => {
    const { id } = await recordToChange(writing, address);
    await writing.db.deleteFrom('records').where('id', '=', id).execute();
  });
}
