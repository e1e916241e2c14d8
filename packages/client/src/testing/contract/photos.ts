import { MOST_LOOSE_UPLOADS, photoSchema } from '@winery-guide/schemas';
import { expect } from 'vitest';
import { TINY_JPEG } from '../photo';
import { refused, shaped, type It } from './harness';

export function photos(it: It): void {
  it('takes a JPEG from someone signed in, and nothing else', async ({ guest, visitor }) => {
    const photo = await shaped(photoSchema, visitor.api.photos.upload(TINY_JPEG));
    expect(photo).toMatchObject({ ownerId: visitor.user.id, width: 8, height: 6 });
    await refused(guest.photos.upload(TINY_JPEG), 401);
    await refused(visitor.api.photos.upload(btoa('not a picture')), 422, 'data');
    await refused(visitor.api.photos.upload(TINY_JPEG.padEnd(960_000, 'A')), 422, 'data');
  });

  it('limits an account’s unused uploads, also when sent at once', async ({ staff, visitor, home }) => {
    const upload = () => visitor.api.photos.upload(TINY_JPEG);
    const first = await upload();
    const outcomes = await Promise.allSettled(Array.from({ length: MOST_LOOSE_UPLOADS }, upload));
    expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 429, message: expect.stringContaining('30 uploaded photos') } },
    ]);
    await staff.api.photos.upload(TINY_JPEG);
    await visitor.api.threads.send((await visitor.api.threads.start(home)).id, { photoId: first.id });
    await shaped(photoSchema, upload());
  });

  it('refuses in a message a photo that is already in use', async ({ staff, home }) => {
    const { id: photoId } = await staff.api.photos.upload(TINY_JPEG);
    await staff.api.wineries.placePhoto(home, photoId);
    const thread = await staff.api.threads.start(home);
    await refused(staff.api.threads.send(thread.id, { photoId }), 422, 'photoId');
  });

  it('gives a photo’s address with the caller’s sign-in', ({ guest, visitor }) => {
    const uri = expect.stringMatching(/\/api\/photos\/abc$/);
    expect(guest.photos.source('abc')).toEqual({ uri });
    expect(visitor.api.photos.source('abc')).toEqual({
      uri,
      headers: { Authorization: `Bearer ${visitor.token}` },
    });
  });

  it('keeps a winery’s photos through an edit that leaves them out', async ({ guest, staff, home }) => {
    const { id } = await staff.api.photos.upload(TINY_JPEG);
    await staff.api.wineries.update(home, { name: 'Pictured', photoIds: [id] });
    await staff.api.wineries.update(home, { name: 'Renamed' });
    expect((await guest.wineries.get(home)).photoIds).toEqual([id]);
  });

  it('refuses someone else’s photo on a winery or in a message', async ({ staff, visitor, home }) => {
    const visitors = await visitor.api.photos.upload(TINY_JPEG);
    await refused(
      staff.api.wineries.update(home, { name: 'Home', photoIds: [visitors.id] }),
      422,
      'photoIds',
    );
    const staffs = await staff.api.photos.upload(TINY_JPEG);
    const thread = await visitor.api.threads.start(home);
    await refused(visitor.api.threads.send(thread.id, { photoId: staffs.id }), 422, 'photoId');
  });

  it('hides a photo from visitors, and shows staff that it is hidden', async ({
    guest,
    admin,
    staff,
    home,
  }) => {
    const { id } = await staff.api.photos.upload(TINY_JPEG);
    await staff.api.wineries.update(home, { name: 'Pictured', photoIds: [id] });
    await admin.photos.setHidden(id, true);
    await refused(staff.api.photos.setHidden(id, false), 403);
    expect(JSON.stringify(await guest.wineries.get(home))).not.toContain(id);
    expect(await staff.api.wineries.get(home)).toMatchObject({ photoIds: [id], hiddenPhotoIds: [id] });
    await admin.photos.setHidden(id, false);
    expect((await guest.wineries.get(home)).photoIds).toEqual([id]);
  });
}
