import { expect, it } from 'vitest';
import { guideForFile } from '../testing/fixture';

const guide = guideForFile();
const headers = { origin: 'https://association.example' };
const grantsOf = async (endpoint, options) => {
  const response = await guide.call(endpoint, { headers, ...options });
  return Object.fromEntries(
    [...response.headers].filter(([name]) => name.startsWith('access-control-allow')),
  );
};

it.for([
  'GET /wineries',
  'GET /wineries?lat=200',
  'GET /wineries/gone',
  'GET /trails',
  'GET /pins',
  'GET /guide',
  'POST /geocode?q=14891',
])('lets another website read %s', async (endpoint) =>
  expect(await grantsOf(endpoint)).toEqual({ 'access-control-allow-origin': '*' }),
);

it.for([
  'GET /account',
  'GET /reports',
  'GET /managed-wineries',
  'POST /auth/login',
  'POST /reports',
  'POST /invites/inspect',
])('lets no other website read %s', async (endpoint) =>
  expect(await grantsOf(endpoint, { token: await guide.adminToken() })).toEqual({}),
);

it('lets no other website send a token', async () => {
  const preflight = {
    ...headers,
    'access-control-request-method': 'GET',
    'access-control-request-headers': 'authorization',
  };
  expect(await grantsOf('OPTIONS /wineries', { headers: preflight })).toEqual({});
});
