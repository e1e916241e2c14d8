import { DAY_MS } from '@winery-guide/rules';
import { MOST_LOOSE_UPLOADS, TOO_MANY_UPLOADS, type Photo, type UserProfile } from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import { flag, type Database, type PhotoRow } from '../database/tables';
import { stamp, write } from '../database/write';
import { tooMany } from '../refusal';
import type { Services } from '../services';
import { cleanJpeg } from './upload-jpeg';

/** Anyone can make more accounts. Past this the oldest go, since a refusal would stop everyone's photos. */
export const LOOSE_UPLOADS_KEPT = 300;
const LOOSE = { wineryId: null, threadId: null };

/** Newest first. */
function looseUploads(
  db: Database,
  only: { ownerId?: string } = {},
): Promise<Pick<PhotoRow, 'id' | 'createdAt'>[]> {
  return db
    .selectFrom('photos')
    .select(['id', 'createdAt'])
    .where((photo) => photo.and({ ...LOOSE, ...only }))
    .orderBy('createdAt', 'desc')
    .execute();
}

async function checkRoom(db: Database, ownerId: string): Promise<void> {
  const oldestCounted = (await looseUploads(db, { ownerId }))[MOST_LOOSE_UPLOADS - 1];
  if (oldestCounted)
    throw tooMany(TOO_MANY_UPLOADS, Date.parse(oldestCounted.createdAt) + DAY_MS - Date.now());
}

export async function uploadPhoto(services: Services, owner: UserProfile, base64: string): Promise<Photo> {
  await checkRoom(services.db, owner.id);
  const { jpeg, width, height } = await cleanJpeg(base64);
  return write(services, async ({ db }) => {
    // Again, for uploads that came at the same moment.
    await checkRoom(db, owner.id);
    for (const { id } of (await looseUploads(db)).slice(LOOSE_UPLOADS_KEPT - 1)) {
      await db.deleteFrom('photos').where('id', '=', id).execute();
    }
    const photo = { id: randomUUID(), ownerId: owner.id, width, height };
    const row = { ...photo, jpeg, position: 0, hidden: flag(false), createdAt: stamp() };
    await db.insertInto('photos').values(row).execute();
    return photo;
  });
}

/** Gives one of the caller's own uploads its home. False if it is not theirs, or has one. */
export async function attachUpload(
  db: Database,
  caller: UserProfile,
  id: string,
  home: Partial<Pick<PhotoRow, 'wineryId' | 'threadId'>>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set(home)
    .where((photo) => photo.and({ id, ownerId: caller.id, ...LOOSE }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
