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
