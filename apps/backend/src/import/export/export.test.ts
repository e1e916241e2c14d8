import { draftWinery, everyDay, publishWinery } from '@winery-guide/client/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { addWineries } from '../../database/winery-rows';
import { loadGazetteer } from '../../geocoding/load';
import { guideForTest } from '../../testing/fixture';
import { sampleWinery } from '../../testing/samples';
import { hoursInWords } from '../hours/in-words';
import { importInto, storedIn } from '../testing/plans';
import { partOf, PROFILE_PARTS, ROOM_PARTS } from '../update/marks';
import { exportList } from './export-list';

await loadGazetteer();

const MEMORIAL_DAY = { name: 'Memorial Day', kind: 'weekday', month: 5, weekday: 1, nth: -1 };
const BARN = {
  name: 'Barn',
  hours: everyDay('11:00', '17:00'),
  hoursNote: 'Closed in bad weather',
  closedDates: ['2099-07-04'],
  dateHours: [{ date: '2099-07-03', open: '10:00', close: '14:00' }],
  seasons: [{ from: '01-01', to: '01-31', hours: everyDay('12:00', '16:00', { byAppointment: true }) }],
  movingSeasons: [
    { from: MEMORIAL_DAY, to: { kind: 'date', date: '08-31' }, hours: everyDay('10:00', '18:00') },
  ],
  holidays: [{ on: { name: 'Christmas Day', kind: 'date', date: '12-25' } }],
  monthlyDays: [{ nth: 2, weekday: 6, open: '13:00', close: '21:00' }],
  feeCents: 1250,
  feeNote: 'Waived with a purchase',
};

async function filledGuide() {
  const guide = await guideForTest();
  const rooms = [
    BARN,
    { name: 'Cellar', hours: everyDay('02:00', '09:00'), currency: 'CHF' },
    { name: 'Cellar', hours: everyDay('18:00', '02:00'), feeCents: 0 },
  ];
  await publishWinery(guide.admin, {
    name: 'HERON RISE',
    phone: '+1 607 555 0101',
    tags: ['Food, wine', 'dogs'],
    description: 'Two  lines,\n"quoted"',
    rooms,
  });
  await draftWinery(guide.admin, {
    name: 'HERON RISE',
    address: 'PO Box 4',
    description: 'N/A',
    postalCode: '01234',
  });
  const hidden = await publishWinery(guide.admin, { name: '=1+1', description: "'=kept" });
  await guide.admin.wineries.changeStatus(hidden.id, 'hide');
  await importInto(guide, 'name,town,state,email,hours\nSlate Hollow,Lodi,NY,slate@example.org,Ask us', {
    publish: true,
  });
  return guide;
}

const exported = async (guide, format = 'csv') => (await exportList(guide.services.db, format)).bytes;
const valuesOf = (record, parts) => Object.keys(parts).map((part) => partOf(record, part));
const contentsOf = async (guide) =>
  (await storedIn(guide)).map((winery) => [
    winery.id,
    valuesOf(winery, PROFILE_PARTS),
    winery.rooms.map((room) => valuesOf(room, ROOM_PARTS)),
  ]);

async function expectRoundTrip(guide, format) {
  const [before, file] = [await storedIn(guide), await exported(guide, format)];
  const rows = await importInto(guide, file, { update: true, publish: true });
  expect(rows.filter(({ outcome, remarks }) => outcome !== 'unchanged' || remarks.length > 0)).toEqual([]);
  expect(await storedIn(guide)).toEqual(before);

  const empty = await guideForTest();
  await importInto(empty, file, { publish: true });
  await importInto(empty, file, { update: true });
  expect(await contentsOf(empty)).toEqual(await contentsOf(guide));
}

it.for(['csv', 'xlsx'])(
  'writes %s that imports again with nothing changed, here and in an empty guide',
  async (format) => {
    await expectRoundTrip(await filledGuide(), format);
  },
);

it.for(['csv', 'xlsx'])('gives any text back from %s', async (format) => {
  const unit = fc.constantFrom(...'\'"=+-@,;|\t\n 01e/é<&a😀', '_x0041_');
  const text = fc.string({ unit, minLength: 1, maxLength: 5 }).map((typed) => typed.trim() || 'a');
  const line = text.map((typed) => typed.replaceAll('\n', ' '));
  const profiles = fc.record({
    name: line,
    description: text,
    address: line,
    phone: line,
    tags: fc.uniqueArray(text, { maxLength: 3 }),
  });
  const guide = await guideForTest();
  await addWineries(guide.services, fc.sample(profiles, { seed: 10, numRuns: 300 }).map(sampleWinery));
  await expectRoundTrip(guide, format);
});

const rowsOf = async (guide) =>
  Papa.parse((await exported(guide)).toString(), { header: true, skipEmptyLines: true }).data;

it('keeps cells as text in a spreadsheet', async () => {
  const cells = (await rowsOf(await filledGuide())).flatMap(Object.values);
  expect(cells).toEqual(expect.arrayContaining(["'=1+1", "'+1 607 555 0101", "'01234", '-76.87']));
});

it('applies what was edited in the sheet, but not over what staff edited since', async () => {
  const guide = await filledGuide();
  const rows = await rowsOf(guide);
  const [barn, slate] = [rows.find(({ room }) => room === 'Barn'), rows.at(-1)];
  const heron = async () => (await storedIn(guide)).find(({ rooms }) => rooms.length > 1);
  const send = () => importInto(guide, Papa.unparse(rows.toReversed()), { update: true });
  const before = await heron();
  await guide.admin.wineries.update(before.id, { ...before, phone: '555-0199', address: '1 Oak St' });

  Object.assign(barn, {
    name: 'Heron Hill',
    phone: '555-0102',
    hours: barn.hours.replace(/Second Saturday.*?; /, ''),
  });
  slate.town = 'Penn Yan';
  await send();
  barn.name = 'Heron Ridge';
  await send();

  const after = await heron();
  expect(after).toMatchObject({ id: before.id, name: 'Heron Ridge', phone: '555-0199', address: '1 Oak St' });
  expect(after.rooms[0]).toMatchObject({
    closedDates: BARN.closedDates,
    dateHours: BARN.dateHours,
    hoursNote: BARN.hoursNote,
  });
  expect(hoursInWords(after.rooms[0]).join('; ')).toBe(barn.hours);
  expect(after.rooms.slice(1)).toEqual(before.rooms.slice(1));
  expect((await storedIn(guide)).at(-1)).toMatchObject({ approximate: true, lng: expect.closeTo(-77.05, 1) });
});

it('keeps the hours when a column of someone’s own is added to the sheet', async () => {
  const guide = await filledGuide();
  const before = await storedIn(guide);
  const rows = (await rowsOf(guide)).map((row) => ({ ...row, 'Call status': 'done' }));
  await importInto(guide, Papa.unparse(rows), { update: true });
  expect(await storedIn(guide)).toEqual(before);
});

it('takes a copied row for a new winery or a new room', async () => {
  const guide = await guideForTest();
  const { id } = await publishWinery(guide.admin, { name: 'Heron Rise', rooms: [BARN] });
  const [row] = await rowsOf(guide);
  await importInto(guide, Papa.unparse([{ ...row, name: 'Egret Hill' }, { ...row, room: 'Loft' }, row]), {
    update: true,
  });
  expect(await storedIn(guide)).toMatchObject([
    { name: 'Egret Hill', rooms: [{ name: 'Barn' }] },
    { id, name: 'Heron Rise', rooms: [{ name: 'Barn' }, { name: 'Loft' }] },
  ]);
});
