import { TEST_PASSWORD, TINY_JPEG, WATKINS_GLEN } from '@winery-guide/client/testing';
import { SECTIONS } from '@winery-guide/schemas';
import { beforeAll, expect, it } from 'vitest';
import { addWineries } from '../controllers/winery-rows';
import { guideForFile } from '../testing/fixture';
import { ADMIN } from '../testing/guide';
import { RECORDS, sampleWinery } from '../testing/samples';
import { setScene } from '../testing/scene';

const guide = guideForFile();

const EVERYONE = ['guest', 'visitor', 'otherStaff', 'ownStaff', 'admin'];
const SIGNED_IN = EVERYONE.slice(1);
const ANY_STAFF = EVERYONE.slice(2);
const KEEPERS = EVERYONE.slice(3);
const ADMINS = EVERYONE.slice(4);
const IN_THREAD = { may: ['visitor', 'ownStaff', 'admin'], othersGet: 404 };

const profile = { name: 'Edited', town: 'Watkins Glen', ...WATKINS_GLEN };
const trail = ({ wineryId }) => ({ name: 'Edited', stops: [{ wineryId }] });
const someoneNew = async () => ({ email: (await guide.newVisitor()).email });
const hiding = (path) => ({
  [`POST ${path}/hide`]: { may: ADMINS },
  [`POST ${path}/unhide`]: { may: ADMINS },
});

/** Who may call each route, and a request that succeeds for them. */
const RULES = {
  'GET /health': { may: EVERYONE },
  'POST /auth/register': {
    may: EVERYONE,
    body: () => ({
      email: `${crypto.randomUUID()}@example.org`,
      password: TEST_PASSWORD,
      birthDate: '1980-01-01',
    }),
  },
  'POST /auth/login': { may: EVERYONE, body: ADMIN },
  'POST /auth/logout': { may: SIGNED_IN, changesPeople: true },
  'POST /auth/forgot': { may: EVERYONE, body: { email: ADMIN.email } },
  'POST /auth/reset': {
    may: EVERYONE,
    body: async () => ({
      ...(await guide.admin.people.issueReset((await someoneNew()).email)),
      password: TEST_PASSWORD,
    }),
  },
  'GET /account': { may: SIGNED_IN },
  'DELETE /account': { may: SIGNED_IN, changesPeople: true },

  'GET /wineries': { may: EVERYONE },
  'GET /pins': { may: EVERYONE },
  'GET /nearest-town': { may: EVERYONE, query: '?lat=40&lng=-70' },
  'POST /geocode': { may: EVERYONE, query: '?q=14891' },
  'GET /wineries/{wineryId}': { may: EVERYONE },
  'POST /wineries': { may: ANY_STAFF, body: profile },
  'PUT /wineries/{wineryId}': { may: KEEPERS, body: profile },
  'DELETE /wineries/{wineryId}': { may: KEEPERS },
  'POST /wineries/{wineryId}/publish': { may: KEEPERS },
  'POST /wineries/{wineryId}/unpublish': { may: KEEPERS },
  ...hiding('/wineries/{wineryId}'),
  'GET /managed-wineries': { may: ANY_STAFF },
  'POST /managed-wineries/publish': { may: ADMINS, body: ({ wineryId }) => ({ ids: [wineryId] }) },
  ...Object.assign(
    {},
    ...SECTIONS.map((section) => ({
      [`POST /wineries/{wineryId}/${section}`]: { may: KEEPERS, body: RECORDS[section] },
      [`PUT /wineries/{wineryId}/${section}/{recordId}`]: { may: KEEPERS, body: RECORDS[section] },
      [`DELETE /wineries/{wineryId}/${section}/{recordId}`]: { may: KEEPERS },
      ...hiding(`/wineries/{wineryId}/${section}/{recordId}`),
    })),
  ),

  'GET /trails': { may: EVERYONE },
  'GET /trails/{trailId}': { may: EVERYONE },
  'POST /trails': { may: ADMINS, body: trail },
  'PUT /trails/{trailId}': { may: ADMINS, body: trail },
  'DELETE /trails/{trailId}': { may: ADMINS },
  'PUT /trails/{trailId}/stops/{wineryId}': { may: KEEPERS, body: { offeringNote: 'Edited' } },

  'GET /favorites': { may: SIGNED_IN },
  'PUT /favorites/{wineryId}': { may: SIGNED_IN },
  'DELETE /favorites/{wineryId}': { may: SIGNED_IN },
  'GET /threads': { may: SIGNED_IN },
  'POST /threads': { may: SIGNED_IN, body: ({ wineryId }) => ({ wineryId }) },
  'GET /threads/{threadId}/messages': IN_THREAD,
  'POST /threads/{threadId}/messages': { ...IN_THREAD, body: { body: 'Hello again' } },
  ...hiding('/threads/{threadId}/messages/{messageId}'),
  'POST /photos': { may: SIGNED_IN, body: { data: TINY_JPEG } },
  'GET /photos/{photoId}': { may: EVERYONE },
  ...hiding('/photos/{photoId}'),

  'POST /invites': {
    may: ADMINS,
    body: ({ wineryId }) => ({ email: 'new@example.org', wineryIds: [wineryId] }),
  },
  'POST /invites/accept': {
    may: SIGNED_IN,
    changesPeople: true,
    body: ({ wineryId }) => guide.admin.people.invite({ email: 'new@example.org', wineryIds: [wineryId] }),
  },
  'GET /wineries/{wineryId}/staff': { may: ADMINS },
  'DELETE /wineries/{wineryId}/staff/{userId}': { may: ADMINS, changesPeople: true },
  'GET /admins': { may: ADMINS },
  'POST /admins': { may: ADMINS, body: someoneNew },
  'POST /password-resets': { may: ADMINS, body: someoneNew },
};

async function newCast() {
  const [otherWineryId] = await addWineries(guide.services, [sampleWinery()]);
  const [visitor, otherStaff, ownStaff, admin] = await Promise.all([
    guide.newVisitor(),
    guide.newStaff(otherWineryId),
    guide.newStaff(otherWineryId),
    guide.newVisitor(),
  ]);
  await guide.admin.people.addAdmin(admin.email);
  return { visitor, otherStaff, ownStaff, admin, otherWineryId };
}

let sharedCast;
beforeAll(async () => {
  sharedCast = await newCast();
});

function addressOf(endpoint, scene) {
  const section = SECTIONS.find((name) => endpoint.includes(`/${name}/`));
  const params = { ...scene, recordId: section && scene.winery[section][0].id };
  return endpoint.replace(/{(\w+)}/g, (_, name) => params[name]) + (RULES[endpoint].query ?? '');
}

const revision = () => guide.services.db.selectFrom('guide').select('revision').executeTakeFirst();

it('has a rule for every route in the OpenAPI document, and no other', async () => {
  const { paths } = await (await guide.call('GET /openapi.json')).json();
  const endpoints = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api', '')}`),
  );
  expect(endpoints.sort()).toEqual(Object.keys(RULES).sort());
});

it.for(Object.keys(RULES))('%s', async (endpoint) => {
  const { may, body, changesPeople, othersGet = 403 } = RULES[endpoint];
  const cast = changesPeople ? await newCast() : sharedCast;
  let scene = await setScene(guide, cast.ownStaff, cast.visitor);
  const send = (who, content) =>
    guide.call(addressOf(endpoint, scene), { token: cast[who]?.token, body: content });
  const validBody = async () => (typeof body === 'function' ? body(scene) : body);

  for (const who of EVERYONE.filter((kind) => !may.includes(kind))) {
    const content = await validBody();
    const before = await revision();
    const status = who === 'guest' ? 401 : othersGet;
    expect((await send(who, content)).status, who).toBe(status);
    if (body) expect((await send(who, { name: 5 })).status, `${who}, with a bad body`).toBe(status);
    expect(await revision(), `${who} wrote`).toEqual(before);
  }

  for (const who of may) {
    const response = await send(who, await validBody());
    expect(response.status, `${who}: ${await response.text()}`).toBeLessThan(300);
    const spent = endpoint.startsWith('DELETE') && !changesPeople && who !== 'admin';
    if (spent) scene = await setScene(guide, cast.ownStaff, cast.visitor);
  }
});

it.for(SECTIONS)("keeps staff from another winery's %s, named in the path or the body", async (section) => {
  const { ownStaff, otherStaff, visitor, otherWineryId } = sharedCast;
  const { winery } = await setScene(guide, ownStaff, visitor);
  const theirs = winery[section][0];
  const { token } = otherStaff;
  const own = `/wineries/${otherWineryId}/${section}`;
  const body = { ...theirs, name: 'Taken', title: 'Taken', hidden: true };

  expect((await guide.call(`PUT ${own}/${theirs.id}`, { token, body })).status).toBe(404);
  expect((await guide.call(`DELETE ${own}/${theirs.id}`, { token })).status).toBe(404);
  const created = await (await guide.call(`POST ${own}`, { token, body })).json();
  const edited = await (
    await guide.call(`PUT ${own}/${created.id}`, { token, body: { ...body, updatedAt: null } })
  ).json();

  expect(created.id).not.toBe(theirs.id);
  expect(edited).toMatchObject({ id: created.id, wineryId: otherWineryId });
  expect(edited).not.toHaveProperty('hidden');
  expect((await guide.admin.wineries.get(winery.id))[section]).toEqual([theirs]);
});

it("ignores another winery's id and a status in a profile, and refuses its photo", async () => {
  const { ownStaff, otherStaff, visitor, otherWineryId } = sharedCast;
  const { winery, photoId } = await setScene(guide, ownStaff, visitor);
  const edit = (more) => otherStaff.api.wineries.update(otherWineryId, { ...profile, ...more });

  expect(await edit({ id: winery.id, status: 'draft' })).toMatchObject({
    id: otherWineryId,
    status: 'published',
  });
  await expect(edit({ photoIds: [photoId] })).rejects.toMatchObject({ status: 422 });
  await expect(otherStaff.api.threads.list({ wineryId: winery.id })).rejects.toMatchObject({ status: 403 });
  expect(await guide.admin.wineries.get(winery.id)).toEqual({ ...winery, opening: expect.anything() });
});

it('gives a registration no role or winery that it asks for', async () => {
  const { user } = await guide.newVisitor({ role: 'admin', wineryIds: [sharedCast.otherWineryId] });
  expect(user).toMatchObject({ role: 'visitor', wineryIds: [] });
});

it('refuses a bad token even on a public read, and a token read from the database', async () => {
  const [stored] = sharedCast.admin.token.split('.');
  expect(await guide.dump()).toContain(stored);
  for (const token of ['nonsense', stored, `${stored}.forged`]) {
    expect((await guide.call('GET /wineries', { token })).status).toBe(401);
  }
  expect((await guide.call('POST /auth/login', { token: 'nonsense', body: ADMIN })).status).toBe(200);
});
