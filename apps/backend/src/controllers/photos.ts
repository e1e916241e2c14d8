import type { Photo, UserProfile } from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import { stamp, write } from '../database/write';
import { found, invalid, notFound } from '../refusal';
import { flag, type Database, type PhotoRow } from '../database/tables';
import type { Services } from '../services';
import { cleanJpeg } from '../jpeg';
import { isAdmin, manages, type Caller } from '@winery-guide/rules';

export async function uploadPhoto(services: Services, owner: UserProfile, base64: string): Promise<Photo> {
  const { jpeg, width, height } = await cleanJpeg(base64);
  const photo = { id: randomUUID(), ownerId: owner.id, width, height };
  const row = { ...photo, jpeg, position: 0, hidden: flag(false), createdAt: stamp() };
  await services.db.insertInto('photos').values(row).execute();
  return photo;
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
    .where((photo) => photo.and({ id, ownerId: caller.id, wineryId: null, threadId: null }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function setWineryPhotos(
  db: Database,
  caller: UserProfile,
  wineryId: string,
  photoIds: string[],
): Promise<void> {
  const present = await db
    .selectFrom('photos')
    .select(['id', 'position'])
    .where('wineryId', '=', wineryId)
    .execute();
  for (const [position, id] of [...new Set(photoIds)].entries()) {
    const stored = present.find((photo) => photo.id === id);
    if (!stored && !(await attachUpload(db, caller, id, { wineryId }))) {
      throw invalid('photoIds', 'A photo is no longer available. Add it again.');
    }
    if (stored?.position !== position)
      await db.updateTable('photos').set({ position }).where('id', '=', id).execute();
  }
  const dropped = present.map(({ id }) => id).filter((id) => !photoIds.includes(id));
  if (dropped.length > 0) await db.deleteFrom('photos').where('id', 'in', dropped).execute();
}

/** To anyone who may not see it, a photo does not exist. */
export async function readPhoto(
  db: Database,
  caller: Caller,
  id: string,
): Promise<{ jpeg: Buffer; isPublic: boolean }> {
  const row = await db
    .selectFrom('photos')
    .leftJoin('wineries', 'wineries.id', 'photos.wineryId')
    .leftJoin('threads', 'threads.id', 'photos.threadId')
    .leftJoin('messages', 'messages.photoId', 'photos.id')
    .select(['jpeg', 'ownerId', 'photos.hidden', 'photos.wineryId'])
    .select(['wineries.status', 'wineries.hidden as wineryHidden', 'messages.hidden as messageHidden'])
    .select(['threads.userId as visitorId', 'threads.wineryId as inboxId'])
    .where('photos.id', '=', id)
    .executeTakeFirst();
  const photo = found(row, 'Photo');

  const isPublic = photo.status === 'published' && !photo.wineryHidden && !photo.hidden;
  const maySee = (user: UserProfile): boolean => {
    if (photo.wineryId) return manages(user, photo.wineryId);
    if (!photo.inboxId) return user.id === photo.ownerId;
    if (photo.hidden || photo.messageHidden) return isAdmin(user);
    return user.id === photo.visitorId || manages(user, photo.inboxId);
  };
  if (!isPublic && !(caller && maySee(caller))) throw notFound('Photo');
  return { jpeg: photo.jpeg, isPublic };
}

export function setPhotoHidden(services: Services, id: string, hidden: boolean): Promise<void> {
  return write(services, async ({ db }) => {
    const change = db
      .updateTable('photos')
      .set({ hidden: flag(hidden) })
      .where('id', '=', id);
    found(await change.returning('id').executeTakeFirst(), 'Photo');
  });
}
