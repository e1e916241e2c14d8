import { SECTIONS } from '@winery-guide/schemas';
import { beforeAll, expect, it } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { guideForFile } from '../testing/fixture';
import { ADMIN } from '../testing/guide';
import { sampleWinery } from '../testing/samples';
import { setScene } from '../testing/scene';
import { accessTable } from './testing/access';
import { EVERYONE } from './testing/access/who';
import { profile } from './testing/access/wineries';

const guide = guideForFile();
const RULES = accessTable(guide);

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
  const { may, body, params, changesPeople, othersGet = 403 } = RULES[endpoint];
  const cast = changesPeople ? await newCast() : sharedCast;
  let scene = await setScene(guide, cast.ownStaff, cast.visitor);
  const send = (who, content) =>
    guide.call(addressOf(endpoint, scene), { token: cast[who]?.token, body: content });
  const validBody = async () => {
    Object.assign(scene, typeof params === 'function' ? await params(scene) : params);
    return typeof body === 'function' ? body(scene) : body;
  };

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
