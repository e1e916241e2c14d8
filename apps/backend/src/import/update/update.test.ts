import { everyDay } from '@winery-guide/client/testing';
import { beforeEach, expect, it } from 'vitest';
import { loadGazetteer } from '../../geocoding/load';
import { guideForFile } from '../../testing/fixture';
import { importList } from '../import-list';
import { readSheet } from '../sheet';
import { importInto, storedIn, weekInBrief } from '../testing/plans';

await loadGazetteer();

const guide = guideForFile();
beforeEach(async () => {
  for (const table of ['wineries', 'deletedWineries'] as const)
    await guide.services.db.deleteFrom(table).execute();
});

const HERON = {
  name: 'Heron Rise',
  address: '5055 Route 414',
  town: 'Hector',
  state: 'NY',
  phone: '555-0101',
  fee: '$10',
  hours: 'Sat 11-5',
};
const csvOf = (row) => `${Object.keys(row)}\n${Object.values(row)}`;
const add = (cells = {}) => importInto(guide, csvOf({ ...HERON, ...cells }), { publish: true });
const update = async (cells = {}) =>
  (await importInto(guide, csvOf({ ...HERON, ...cells }), { update: true }))[0];

async function only() {
  const wineries = await storedIn(guide);
  expect(wineries).toHaveLength(1);
  return wineries[0];
}

async function edit(profile, room?) {
  const winery = await only();
  await guide.admin.wineries.update(winery.id, { ...winery, ...profile });
  if (room)
    await guide.admin.sections.update(winery.id, 'rooms', winery.rooms[0].id, {
      ...winery.rooms[0],
      ...room,
    });
}

it('applies changed cells only when asked to', async () => {
  await add();
  const before = await only();
  expect(await add({ phone: '555-0102' })).toMatchObject([{ outcome: 'differs' }]);
  expect(await update()).toMatchObject({ outcome: 'unchanged', remarks: [] });
  expect(await only()).toEqual(before);

  await guide.admin.wineries.confirmHours(before.id);
  expect((await update({ phone: '555-0102', hours: 'Sun 12-4' })).remarks).toEqual([
    { topic: 'changed', text: 'hours: from "Sat 11 AM – 5 PM" to "Sun 12 PM – 4 PM"' },
    { topic: 'changed', text: 'phone: from "555-0101" to "555-0102"' },
  ]);
  const after = await only();
  expect(after).toMatchObject({
    phone: '555-0102',
    hoursConfirmedAt: null,
    rooms: [{ id: before.rooms[0].id }],
  });
  expect(weekInBrief(after.rooms[0].hours)).toBe('Su 12:00-16:00');
});

it("lets staff's edits stand, cell by cell, and lists those that the file changed too", async () => {
  await add();
  await edit(
    { name: 'Heron Rise Estate', phone: '555-0199', lat: 42.53, lng: -76.87 },
    { feeCents: 2000, closedDates: ['2099-07-04'] },
  );
  const { remarks } = await update({ phone: '555-0102', hours: 'Sun 12-4', address: '5055 NY-414' });
  expect(remarks.filter(({ topic }) => topic === 'kept')).toEqual([
    { topic: 'kept', text: 'phone: staff’s "555-0199" stands; the file has "555-0102"' },
  ]);
  const winery = await only();
  expect(winery).toMatchObject({
    name: 'Heron Rise Estate',
    phone: '555-0199',
    address: '5055 NY-414',
    lat: 42.53,
  });
  expect(winery.rooms).toMatchObject([{ feeCents: 2000, closedDates: ['2099-07-04'] }]);
  expect(weekInBrief(winery.rooms[0].hours)).toBe('Su 12:00-16:00');

  await edit({}, { hours: everyDay('10:00', '18:00') });
  await update({ hours: 'Mon 12-4' });
  expect((await only()).rooms[0].hours).toEqual(everyDay('10:00', '18:00'));
});

it('erases for an emptied cell, but not for a blank in another list', async () => {
  await add();
  const sparser = 'name,town,state,phone,hours\nHeron Rise,Hector,NY,,';
  for (let time = 0; time < 2; time++) await importInto(guide, sparser, { update: true });
  expect(await only()).toMatchObject({ phone: '555-0101', address: '5055 Route 414' });
  await update({ phone: '' });
  expect((await only()).phone).toBeNull();
});

it('only fills the blanks of a winery that staff made', async () => {
  await guide.admin.wineries.create({
    name: 'Heron Rise',
    town: 'Hector',
    phone: '555-0199',
    lat: 42.53,
    lng: -76.87,
  });
  await update();
  expect(await only()).toMatchObject({
    phone: '555-0199',
    address: '5055 Route 414',
    lat: 42.53,
    rooms: [{ feeCents: 1000 }],
  });
});

it('follows a row that moves or is renamed, but not to a PO box', async () => {
  await add();
  const { id, lat } = await only();
  await update({ address: 'PO Box 12', town: 'Burdett' });
  expect(await only()).toMatchObject({ address: '5055 Route 414', town: 'Hector', lat });
  await update({ name: 'Egret Hill' });
  await update({ name: 'Egret Hill', address: '9 Mill Road', town: 'Lodi' });
  const moved = await only();
  expect(moved).toMatchObject({ id, name: 'Egret Hill', town: 'Lodi' });
  expect(moved.lat).toBeGreaterThan(lat);
});

it('knows a row again after it is rounded, or gains or loses its coordinates', async () => {
  const header = 'name,town,zip,lat,lng\n';
  await importInto(guide, `${header}A,,,42.50012,-76.87044\nB,Hector,14841,,\nC,Hector,14841,42.53,-76.86`);
  const again = await importInto(
    guide,
    `${header}a,,,42.5,-76.87\nB,Hector,14841,42.55,-76.87\nC,Hector,14841,,`,
  );
  expect(again.map(({ outcome }) => outcome)).toEqual(['differs', 'differs', 'unchanged']);
});

it('brings back neither a deleted room nor a deleted winery, unless it is made anew', async () => {
  await add();
  const { id, rooms } = await only();
  await guide.admin.sections.remove(id, 'rooms', rooms[0].id);
  expect(await update({ hours: 'Sun 12-4' })).toMatchObject({ remarks: [{ topic: 'kept' }] });
  expect((await only()).rooms).toEqual([]);

  await edit({ name: 'Renamed' });
  await guide.admin.wineries.remove(id);
  expect(await add({ address: '5055 State Rte 414' })).toMatchObject([{ outcome: 'deleted' }]);
  expect(await storedIn(guide)).toEqual([]);

  await guide.admin.wineries.create({ name: 'Heron Rise', town: 'Hector', lat: 42.5, lng: -76.87 });
  expect(await update()).toMatchObject({ outcome: 'updated' });
});

it('leaves a winery without tastings out of publishing all imported drafts', async () => {
  await add({ visits: 'No tastings' });
  expect(await guide.admin.wineries.publishMany({ importedDrafts: true })).toEqual({ published: 0 });
  await guide.admin.wineries.changeStatus((await only()).id, 'publish');
  await update({ visits: 'No tastings' });
  expect((await only()).status).toBe('published');
});

it('loses no edit that is saved while the import is planned', async () => {
  await add();
  const sheet = await readSheet(Buffer.from(csvOf({ ...HERON, phone: '555-0102' })));
  const { db } = guide.services;
  let edited;
  // The edit gets in just before the import's first transaction.
  const transaction = () => ({
    execute: async (work) => (await (edited ??= edit({ phone: '555-0199' })), db.transaction().execute(work)),
  });
  const late = { selectFrom: db.selectFrom.bind(db), transaction };
  await importList({ ...guide.services, db: late }, sheet, { update: true });
  expect((await only()).phone).toBe('555-0199');
});
