import { TINY_JPEG } from '@winery-guide/client/testing';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { guideForFile } from '../testing/fixture';
import { LOOSE_UPLOADS_KEPT } from './uploads';

const guide = guideForFile();

async function greyJpeg(edge, progressive) {
  const picture = sharp({ create: { width: edge, height: edge, channels: 3, background: 'grey' } });
  return (await picture.jpeg({ progressive }).toBuffer()).toString('base64');
}

it('takes a huge photo only if it can be read a little at a time', async () => {
  expect(await guide.admin.photos.upload(await greyJpeg(4990, false))).toMatchObject({ width: 1280 });
  await expect(guide.admin.photos.upload(await greyJpeg(4990, true))).rejects.toThrow(
    'A progressive JPEG can have at most 4 megapixels',
  );
});

it('reads one photo at a time, and lets another person’s pass a queue of many', async () => {
  const large = await greyJpeg(2000, true);
  const [first, second, other] = await Promise.all([1, 2, 3].map(() => guide.newVisitor()));
  let mostAtOnce = 0;
  const watch = setInterval(() => (mostAtOnce = Math.max(mostAtOnce, sharp.counters().process)), 1);
  onTestFinished(() => clearInterval(watch));

  const finished = [];
  const upload = (person, data) => person.api.photos.upload(data).then(() => finished.push(person));
  const flood = Array.from({ length: 12 }, (_, n) => upload(n % 2 ? first : second, large));
  await Promise.race(flood);
  await Promise.all([upload(other, TINY_JPEG), ...flood]);
  expect(mostAtOnce).toBe(1);
  expect(finished.at(-1)).not.toBe(other);
});

it('drops the oldest unused upload when the guide holds too many', async () => {
  const { db } = guide.services;
  await db.deleteFrom('photos').execute();
  const older = Array.from({ length: LOOSE_UPLOADS_KEPT }, (_, n) => ({
    ...{ id: `older-${n}`, position: 0, hidden: 0, width: 8, height: 6, jpeg: Buffer.alloc(1) },
    createdAt: new Date(Date.now() - 60_000 + n * 100).toISOString(),
  }));
  await db.insertInto('photos').values(older).execute();
  const added = await guide.admin.photos.upload(TINY_JPEG);
  const kept = await db.selectFrom('photos').select('id').orderBy('createdAt').execute();
  expect(kept).toEqual([...older.slice(1), added].map(({ id }) => ({ id })));
});
