import { isAdmin, manages, type Caller } from '@winery-guide/rules';
import type { UserProfile } from '@winery-guide/schemas';
import { flag, type Database } from '../database/tables';
import { write } from '../database/write';
import { found, invalid, notFound } from '../refusal';
import type { Services } from '../services';
import { attachUpload } from './uploads';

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
