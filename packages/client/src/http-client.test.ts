import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { ApiError, NO_ANSWER, httpClient, isUnreachable } from '.';

const replying =
  (status, body, type = 'application/json') =>
  (response) =>
    response
      .writeHead(status, { 'Content-Type': type })
      .end(typeof body === 'object' ? JSON.stringify(body) : body);

async function mockServer(reply = replying(200, { items: [] }), connection = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, authorization: headers.authorization, body: await text(request) });
    reply(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  return { requests, api: httpClient({ serverUrl, token: () => null, ...connection }) };
}

const failureOf = (call) =>
  call.then(
    () => expect.unreachable(),
    (error) => error,
  );

describe('a request', () => {
  it('carries the token of the moment', async () => {
    let token = null;
    const { api, requests } = await mockServer(undefined, { token: () => token });
    await api.trails.list();
    token = 'abc';
    await api.trails.list();
    expect(requests.map(({ authorization }) => authorization)).toEqual([undefined, 'Bearer abc']);
  });

  it('rounds the position to two decimals', async () => {
    const { api, requests } = await mockServer();
    await api.wineries.list({ lat: 42.38765, lng: -76.87123, openNow: true });
    await api.places.nearestTown({ lat: 42.38765, lng: -76.87123, accuracy: 5 });
    expect(requests.map(({ url }) => url)).toEqual([
      '/api/wineries?lat=42.39&lng=-76.87&openNow=true',
      '/api/nearest-town?lat=42.39&lng=-76.87',
    ]);
  });

  it('keeps an id inside its segment, and typed text inside its parameter', async () => {
    const { api, requests } = await mockServer();
    await api.favorites.remove('../account?x#y');
    await api.places.geocode('A&B #1');
    expect(requests[0].url).toBe('/api/favorites/..%2Faccount%3Fx%23y');
    expect([...new URL(requests[1].url, 'http://localhost').searchParams]).toEqual([['q', 'A&B #1']]);
    expect(api.photos.source('a/b').uri).toMatch(/\/api\/photos\/a%2Fb$/);
  });

  it.each(['..', '.', ''])('is not sent for the id %j, which would name another path', async (id) => {
    const { api, requests } = await mockServer();
    expect(await failureOf(api.sections.remove('mine', 'wines', id))).toMatchObject({ status: 404 });
    expect(requests).toEqual([]);
  });
});

describe('a reply', () => {
  it('of 204 is nothing', async () => {
    const { api } = await mockServer(replying(204));
    expect(await api.auth.logout()).toBeUndefined();
  });

  it('with an error body gives its message and fields', async () => {
    const body = { message: 'Check the form', fields: { abv: 'Too strong' } };
    const { api } = await mockServer(replying(422, body));
    const error = await failureOf(api.sections.create('w', 'wines', {}));
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 422, ...body });
    expect(isUnreachable(error)).toBe(false);
  });

  it('with a proxy’s error page keeps its status', async () => {
    const { api } = await mockServer(replying(502, '<h1>Bad Gateway</h1>', 'text/html'));
    const error = await failureOf(api.trails.list());
    expect(error).toMatchObject({ status: 502, message: 'The server answered 502.' });
    expect(isUnreachable(error)).toBe(true);
  });

  it.each([
    ['a Wi-Fi sign-in page', replying(200, '<h1>Sign in to the Wi-Fi</h1>', 'text/html')],
    ['an empty page', replying(200, '', 'text/html')],
    ['JSON cut short', replying(200, '{"items": [')],
    ['a dropped connection', (response) => response.destroy()],
  ])('that is %s counts as no answer', async (_, reply) => {
    const { api } = await mockServer(reply);
    expect(await failureOf(api.trails.list())).toMatchObject({ status: NO_ANSWER });
  });

  it.each([
    ['never starts', () => {}],
    ['never ends', (response) => response.writeHead(200).write('{"items": [')],
  ])('that %s times out', async (_, reply) => {
    const { api } = await mockServer(reply, { timeoutMs: 50 });
    expect(await failureOf(api.trails.list())).toMatchObject({ status: NO_ANSWER });
  });

  it('is reported with the token that its request carried', async () => {
    let token = 'old';
    const onSettled = vi.fn();
    const statuses = [401, 200];
    const { api } = await mockServer(
      (response) => replying(statuses.shift(), { message: 'Hello' })(response),
      { token: () => token, onSettled },
    );
    const refusal = failureOf(api.account.get());
    token = 'new';
    await refusal;
    await api.account.get();
    expect(onSettled.mock.calls).toEqual([
      [await refusal, 'old'],
      [null, 'new'],
    ]);
  });
});

describe('the server’s address', () => {
  const photoAt = (serverUrl) => httpClient({ serverUrl, token: () => null }).photos.source('p').uri;

  it.each([
    'https://guide.example.com',
    'http://localhost:3000',
    'http://127.0.0.1:3000',
    'http://[::1]:3000',
  ])('may be %s', (address) => {
    for (const ending of ['', '/', '/api', '/api/'])
      expect(photoAt(address + ending)).toBe(`${address}/api/photos/p`);
  });

  it.each([
    'http://guide.example.com',
    'http://192.168.1.5:3000',
    'http://localhost.example.com',
    'http://127.0.0.1.example.com',
    'ftp://localhost',
  ])('may not be %s', (address) => expect(() => photoAt(address)).toThrow('must use https'));
});
