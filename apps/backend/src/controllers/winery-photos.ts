import { LIMITS, TOO_MANY_PHOTOS, type UserProfile, type Winery } from '@winery-guide/schemas';
import { loadProfile } from '../database/winery-content';
import { stamp, write } from '../database/write';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { setWineryPhotos } from './photos';

/** The change is made to the photos as they are by then, so it undoes nobody else's. */
export function changePhotos(
  services: Services,
  caller: UserProfile,
  wineryId: string,
  change: (photoIds: string[]) => string[],
): Promise<Winery> {
  return write(services, async ({ db, touch }) => {
    const stored = await loadProfile(db, wineryId);
    const photoIds = change(stored.photoIds);
    if (photoIds.length > LIMITS.photosPerWinery) throw new Refusal(422, { message: TOO_MANY_PHOTOS });
    await setWineryPhotos(db, caller, wineryId, photoIds);
    await db
      .updateTable('wineries')
      .set('photosUpdatedAt', stamp(stored.updatedAt))
      .where('id', '=', wineryId)
      .execute();
    touch(wineryId);
    return loadProfile(db, wineryId);
  });
}
