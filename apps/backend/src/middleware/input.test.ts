import { draftWinery } from '@winery-guide/client/testing';
import { LIMITS } from '@winery-guide/schemas';
import { expect, it } from 'vitest';
import { guideForFile } from '../testing/fixture';
import { RECORDS } from '../testing/samples';

const guide = guideForFile();
const outcome = async (response) => ({ status: (await response).status, ...(await (await response).json()) });
const post = (body) =>
  outcome(fetch(`${guide.url}/api/auth/login`, { method: 'POST', body, duplex: 'half' }));

it.for([
  ['lat=91&lng=0', 'lat'],
  ['lat=north&lng=0', 'lat'],
  ['lat=42', 'lng'],
  ['lat=42&lng=', 'lng'],
  ['limit=501', 'limit'],
  ['limit=1.5', 'limit'],
  ['openNow=perhaps', 'openNow'],
  ['at=tomorrow', 'at'],
  ['cursor=nonsense', 'cursor'],
  ['q=%00', 'q'],
])('refuses the query %s on its field', async ([query, field]) => {
  expect(await outcome(guide.call(`GET /wineries?${query}`))).toEqual({
    status: 422,
    message: expect.any(String),
    fields: { [field]: expect.any(String) },
  });
});

it('takes empty values as absent, and booleans however they are written', async () => {
  expect(await outcome(guide.call('GET /wineries?lat=&lng=&q=&openNow=1&hasFood=False'))).toEqual({
    status: 200,
    items: [],
  });
});

it('keys a nested fault by its dotted path', async () => {
  const { id } = await draftWinery(guide.admin);
  const hours = RECORDS.rooms.hours.with(2, { day: 2, open: '10:00' });
  await expect(guide.admin.sections.create(id, 'rooms', { name: 'Barn', hours })).rejects.toMatchObject({
    fields: { 'hours.2.close': 'Enter a closing time' },
  });
});

it('refuses a body that is not a JSON object', async () => {
  expect(await post('{"email":')).toEqual({ status: 400, message: 'The request body must be JSON.' });
  expect(await post('null')).toMatchObject({ status: 422 });
});

it('refuses a body over the limit, whether or not its length is declared', async () => {
  const body = JSON.stringify({ email: 'x'.repeat(LIMITS.requestBytes) });
  for (const sent of [body, new Blob([body]).stream()]) {
    expect(await post(sent)).toEqual({ status: 413, message: 'A request can be at most 1 MB.' });
  }
});

it.for(['/nothing', '/wineries/%00', '/wineries/%E0%A4%A', '/trails/none', '/photos/none'])(
  'answers %s with 404',
  async (path) => {
    expect(await outcome(guide.call(`GET ${path}`))).toEqual({ status: 404, message: expect.any(String) });
  },
);
