import { LIMITS, winerySchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import type { ApiClient } from '../../api-client';
import { TINY_JPEG } from '../photo';
import { draftWinery } from '../wineries';
import { refused, shaped, type It } from './harness';

async function addPhoto(api: ApiClient, wineryId: string): Promise<string> {
  const { id } = await api.photos.upload(TINY_JPEG);
  await shaped(winerySchema, api.wineries.placePhoto(wineryId, id));
  return id;
}

export function wineryPhotos(it: It): void {
  it('adds, reorders and deletes photos under a colleague’s open profile form', async ({
    admin,
    staff,
    home,
  }) => {
    const { photoIds, ...opened } = await admin.wineries.get(home);
    const [a, b, c] = [
      await addPhoto(staff.api, home),
      await addPhoto(admin, home),
      await addPhoto(admin, home),
    ];
    await staff.api.wineries.placePhoto(home, c, { first: true });
    await staff.api.wineries.placePhoto(home, c);
    await staff.api.wineries.removePhoto(home, b);
    expect(await admin.wineries.update(home, { ...opened, name: 'Renamed' })).toMatchObject({
      name: 'Renamed',
      photoIds: [c, a],
    });
  });

  it('refuses a list of photos from an editor who has not seen the latest', async ({
    admin,
    staff,
    home,
  }) => {
    const opened = await admin.wineries.get(home);
    const added = await addPhoto(staff.api, home);
    await refused(admin.wineries.update(home, opened), 409);
    expect((await admin.wineries.update(home, await admin.wineries.get(home))).photoIds).toEqual([added]);
  });

  it('gives a photo to one winery only, even after it is deleted there', async ({ admin, home }) => {
    const photoId = await addPhoto(admin, home);
    const other = await draftWinery(admin);
    await refused(admin.wineries.update(other.id, { ...other, photoIds: [photoId] }), 422, 'photoIds');
    await refused(admin.wineries.placePhoto(other.id, photoId), 422);
    await admin.wineries.removePhoto(other.id, photoId);
    expect((await admin.wineries.get(home)).photoIds).toEqual([photoId]);
    await admin.wineries.removePhoto(home, photoId);
    await refused(admin.wineries.placePhoto(other.id, photoId), 422);
  });

  it('names the limit on a winery’s photos', async ({ admin, home }) => {
    for (let count = 0; count < LIMITS.photosPerWinery; count++) await addPhoto(admin, home);
    expect((await refused(addPhoto(admin, home), 422)).message).toContain('at most 20 photos');
  });
}
