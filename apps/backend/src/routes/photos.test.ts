import { draftWinery, publishWinery, TINY_JPEG } from '@winery-guide/client/testing';
import { DAY_MS } from '@winery-guide/rules';
import { LIMITS } from '@winery-guide/schemas';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { clearExpired } from '../controllers/housekeeping';
import { guideForFile } from '../testing/fixture';

const guide = guideForFile();
let home, visitor, staff, tokens;

beforeAll(async () => {
  home = await publishWinery(guide.admin);
  const other = await draftWinery(guide.admin);
  [visitor, staff] = [await guide.newVisitor(), await guide.newStaff(home.id)];
  tokens = {
    guest: undefined,
    stranger: (await guide.newVisitor()).token,
    otherStaff: (await guide.newStaff(other.id)).token,
    visitor: visitor.token,
    staff: staff.token,
    admin: await guide.adminToken(),
  };
});

/** Who is served a photo, and how it may be cached. Everyone else must get 404. */
async function servedTo(id) {
  const served = {};
  for (const [who, token] of Object.entries(tokens)) {
    const { status, headers } = await guide.call(`GET /photos/${id}`, { token });
    if (status === 200) served[who] = headers.get('cache-control');
    else expect(status).toBe(404);
  }
  return served;
}
const privately = (...people) => Object.fromEntries(people.map((who) => [who, 'private, no-store']));
const upload = async (person) => (await person.api.photos.upload(TINY_JPEG)).id;
const setPhotos = (photoIds) =>
  staff.api.wineries.update(home.id, { name: home.name, town: home.town, photoIds });
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'purple' } });

it('serves a message’s photo only within its thread, and a hidden one only to administrators', async () => {
  const photoId = await upload(visitor);
  expect(await servedTo(photoId)).toEqual(privately('visitor'));

  const thread = await visitor.api.threads.start(home.id);
  const message = await visitor.api.threads.send(thread.id, { photoId });
  expect(await servedTo(photoId)).toEqual(privately('visitor', 'staff', 'admin'));
  await expect(setPhotos([photoId])).rejects.toMatchObject({ status: 422 });

  await guide.admin.threads.setMessageHidden(thread.id, message.id, true);
  expect(await servedTo(photoId)).toEqual(privately('admin'));
});

it('lets a winery’s photo be cached only while any visitor may see it', async () => {
  const id = await upload(staff);
  await setPhotos([id]);
  expect(Object.values(await servedTo(id))).toEqual(Array(6).fill('public, max-age=3600'));

  await guide.admin.photos.setHidden(id, true);
  await setPhotos([id]);
  expect(await servedTo(id)).toEqual(privately('staff', 'admin'));
  await guide.admin.photos.setHidden(id, false);

  for (const change of ['hide', 'unpublish']) {
    await guide.admin.wineries.changeStatus(home.id, change);
    expect(await servedTo(id)).toEqual(privately('staff', 'admin'));
  }
  await guide.admin.wineries.changeStatus(home.id, 'publish');
});

it('keeps photos in the order given, and deletes those that are dropped', async () => {
  const [first, second, third] = [await upload(staff), await upload(staff), await upload(staff)];
  await setPhotos([first, second, third]);
  expect((await setPhotos([third, first, third])).photoIds).toEqual([third, first]);
  expect(await guide.dump()).not.toContain(second);
});

it('deletes an upload that is still unattached after a day', async () => {
  const [stale, fresh, attached] = [await upload(staff), await upload(staff), await upload(staff)];
  await setPhotos([attached]);
  const createdAt = new Date(Date.now() - DAY_MS - 1000).toISOString();
  await guide.services.db
    .updateTable('photos')
    .set({ createdAt })
    .where('id', 'in', [stale, attached])
    .execute();

  await clearExpired(guide.services);
  const left = await guide.dump();
  expect([stale, fresh, attached].map((id) => left.includes(id))).toEqual([false, true, true]);
});

it('stores a photo upright, within 1280 px and without its EXIF', async () => {
  const original = await plain(2000, 1000)
    .withExif({ IFD0: { Artist: 'A Photographer' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(original.includes('A Photographer')).toBe(true);

  const photo = await visitor.api.photos.upload(original.toString('base64'));
  const stored = Buffer.from(
    await (await guide.call(`GET /photos/${photo.id}`, { token: visitor.token })).arrayBuffer(),
  );
  expect(photo).toMatchObject({ width: 640, height: 1280 });
  expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width: 640, height: 1280 });
  expect((await sharp(stored).metadata()).exif).toBeUndefined();
});

it('refuses what is not a whole JPEG of a sane size, naming the cause', async () => {
  const refusals = [
    [await plain(8, 8).png().toBuffer(), /must be a JPEG/],
    [(await plain(800, 800).jpeg().toBuffer()).subarray(0, 900), /damaged/],
    [await plain(6000, 6000).jpeg().toBuffer(), /megapixels/],
    [Buffer.alloc(LIMITS.photoBytes + 3), /at most 700 KB/],
  ];
  for (const [bytes, cause] of refusals) {
    await expect(visitor.api.photos.upload(bytes.toString('base64'))).rejects.toMatchObject({
      status: 422,
      fields: { data: expect.stringMatching(cause) },
    });
  }
});
