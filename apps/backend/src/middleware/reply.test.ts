import { beforeAll, expect, it } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { guideForFile } from '../testing/fixture';
import { sampleWinery } from '../testing/samples';

const guide = guideForFile();
beforeAll(() => addWineries(guide.services, Array(20).fill(sampleWinery({ name: 'Château 葡萄' }))));

it.for(['/wineries', '/pins'])('compresses %s only for a client that accepts it', async (path) => {
  for (const [accepted, used] of [
    ['br, gzip', 'gzip'],
    ['gzip;q=0.5', 'gzip'],
    ['gzip;q=0', null],
    ['identity', null],
  ]) {
    const response = await guide.call(`GET ${path}`, { headers: { 'accept-encoding': accepted } });
    expect(response.headers.get('content-encoding')).toBe(used);
    expect(response.headers.get('vary')).toBe('accept-encoding');
    expect((await response.json()).items[19].name).toBe('Château 葡萄');
  }
});

it('gives each of many lists sent at once its own bytes', async () => {
  const ask = async (n) => {
    const headers = { 'accept-encoding': n % 3 ? 'gzip' : 'identity' };
    return (
      await guide.call(`GET /wineries?lat=42.${n % 20}&lng=-77&limit=${(n % 20) + 1}`, { headers })
    ).text();
  };
  const alone = [];
  for (let n = 0; n < 20; n++) alone.push(await ask(n));
  const together = await Promise.all(Array.from({ length: 200 }, (_, n) => ask(n)));
  expect(together).toEqual(together.map((_, n) => alone[n % 20]));
});

it('answers 304 for pins until they change', async () => {
  const headers = { 'if-none-match': (await guide.call('GET /pins')).headers.get('etag') };
  expect((await guide.call('GET /pins', { headers })).status).toBe(304);
  await addWineries(guide.services, [sampleWinery()]);
  expect((await guide.call('GET /pins', { headers })).status).toBe(200);
});

it.for(['/wineries', '/account', '/nothing'])(
  'keeps the answer to %s out of caches and frames',
  async (path) => {
    expect(Object.fromEntries((await guide.call(`GET ${path}`)).headers)).toMatchObject({
      'cache-control': 'private, no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'strict-transport-security': expect.stringContaining('max-age'),
    });
  },
);
