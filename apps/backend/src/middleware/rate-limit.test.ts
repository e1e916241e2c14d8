import { expect, it } from 'vitest';
import { CALLS_A_MINUTE } from '../routes/route';
import { guideForFile } from '../testing/fixture';
import { ADMIN } from '../testing/guide';

const direct = guideForFile();
const proxied = guideForFile({ TRUST_PROXY: 'true' });

const from = (address) => ({ 'x-forwarded-for': address });
const many = (count, call) =>
  Promise.all(Array.from({ length: count }, async (_, n) => (await call(n)).status));

it.for([
  '/auth/register',
  '/auth/login',
  '/auth/forgot',
  '/auth/reset',
  '/geocode',
  '/photos',
  '/invites/accept',
])('limits POST %s by address, whatever a client claims to forward', async (path) => {
  const token = await direct.adminToken();
  const call = (n) => direct.call(`POST ${path}`, { token, body: {}, headers: from(`192.0.2.${n}`) });
  expect(new Set(await many(CALLS_A_MINUTE, call))).toEqual(new Set([422]));

  const refusal = await call(200);
  expect(refusal.status).toBe(429);
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await direct.call('GET /wineries')).status).toBe(200);
});

it('believes only the address that the proxy added', async () => {
  const call = (address) => proxied.call('POST /geocode', { headers: from(address) });
  await many(CALLS_A_MINUTE, (n) => call(`198.51.100.${n}, 192.0.2.1`));
  expect((await call('192.0.2.1')).status).toBe(429);
  expect((await call('192.0.2.1, 192.0.2.2')).status).toBe(422);
});

it('stops guessing at an account from one address, without locking its owner out', async () => {
  const signIn = (address, password) =>
    proxied.call('POST /auth/login', { body: { ...ADMIN, password }, headers: from(address) });
  const guesses = await many(12, () => signIn('192.0.2.3', 'a wrong guess'));
  expect(guesses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
  expect((await signIn('192.0.2.3', ADMIN.password)).status).toBe(429);
  expect(await many(12, () => signIn('192.0.2.4', ADMIN.password))).toEqual(Array(12).fill(200));
});
