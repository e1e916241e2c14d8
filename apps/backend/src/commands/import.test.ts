import { LIMITS } from '@winery-guide/schemas';
import { truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadGazetteer } from '../geocoding/load';
import { importList } from '../import/import-list';
import { readSheet } from '../import/sheet';
import { startGuide } from '../testing/guide';
import { exportCommand } from './export';
import { importCommand } from './import';

const MEMBERS = `Winery,City,Zip,Lat,Long,Hours,Contact
Heron Rise,,,42.5,-76.87,Mon–Fri 10am–5pm,
,Lodi,,,,,
Slate Hollow,Lodi,14860,,,8-10,
`;

await loadGazetteer();

let guide;
let file;
let printed;

beforeEach(async () => {
  guide = await startGuide();
  for (const [name, value] of Object.entries(guide.env)) vi.stubEnv(name, value);
  file = join(dirname(guide.env.DATA_DIR), 'members.csv');
  writeFileSync(file, MEMBERS);
  printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  vi.spyOn(process.stderr, 'write').mockImplementation(() => true);
});

afterEach(async () => {
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
  await guide.stop();
});

const stored = () => guide.services.db.selectFrom('wineries').selectAll().orderBy('name').execute();

it('reports by line, and a running server shows what it published', async () => {
  await importCommand(file, { publish: true });
  expect(printed.mock.lastCall[0].split('\n')).toEqual([
    'Line 3: skipped, no name',
    expect.stringMatching(/^Line 4: hours kept as a note, because .*"8-10".* \(Slate Hollow\)$/),
    'Columns: "Winery" as name, "City" as town, "Zip" as postalCode, "Lat" as lat, "Long" as lng, "Hours" as hours',
    'Columns not used: "Contact"',
    'Imported 2 wineries as published.',
    'Hours: 1 read, 1 kept as a note.',
    'Approximate pins, for staff to place: 1.',
    'Skipped 1 row.',
  ]);
  expect(process.stderr.write).toHaveBeenCalledWith('Saving 2 of 2\n');
  const nearby = async () =>
    (await guide.client().wineries.list({ lat: 42.5, lng: -76.87, at: '2027-06-07T15:00:00Z' })).items;
  await expect.poll(nearby, { timeout: 4000 }).toMatchObject([
    { name: 'Heron Rise', town: 'Hector', opening: { state: 'open', changesAt: '2027-06-07T21:00:00.000Z' } },
    {
      name: 'Slate Hollow',
      approximate: true,
      opening: { state: 'unknown' },
      rooms: [{ hoursNote: '8-10' }],
    },
  ]);
});

it('adds nothing on a dry run, and drafts by default', async () => {
  await importCommand(file, { dryRun: true, publish: true });
  expect(printed.mock.lastCall[0]).toContain('Would import 2 wineries');
  expect(await stored()).toEqual([]);
  await importCommand(file, {});
  expect(await stored()).toMatchObject([{ status: 'draft' }, { status: 'draft' }]);
});

it('leaves wineries alone that staff made, renamed or moved', async () => {
  const staff = guide.client(await guide.adminToken());
  await staff.wineries.create({ name: 'Made by Staff', lat: 42.6, lng: -76.9 });
  writeFileSync(file, `${MEMBERS}made by staff,,,42.601,-76.9,,`);
  await importCommand(file, {});
  for (const { id, name, importKey } of await stored()) {
    if (importKey)
      await staff.wineries.update(id, { name: `New ${name}`, town: 'Geneva', lat: 42.87, lng: -76.98 });
  }
  const edited = await stored();
  await importCommand(file, { publish: true });
  expect(edited).toHaveLength(3);
  expect(await stored()).toEqual(edited);
});

it('adds a file once when it is imported twice at the same moment', async () => {
  await Promise.all([importCommand(file, {}), importCommand(file, {})]);
  expect(await stored()).toHaveLength(2);
});

it('keeps nothing of an import that fails partway through saving', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => `Winery ${index},42.5,-76.87`);
  const failing = (stage) => {
    if (stage === 'Saving') throw new Error('Interrupted');
  };
  const sheet = await readSheet(Buffer.from(['name,lat,lng', ...rows].join('\n')));
  await expect(importList(guide.services, sheet, {}, failing)).rejects.toThrow('Interrupted');
  expect(await stored()).toEqual([]);
});

it('groups like remarks, and lists them all when asked', async () => {
  const rows = Array.from({ length: 40 }, (_, index) => `,Lodi\nWinery ${index},Nowhere ${index}x`);
  writeFileSync(file, ['name,town', 'Heron Rise,Penn Yan', ...rows].join('\n'));
  await importCommand(file, { dryRun: true });
  const lines = printed.mock.lastCall[0].split('\n');
  expect(lines[0]).toBe('Lines 3, 5, 7, 9, 11, 13, 15, 17, 19, 21 and 30 more: skipped, no name');
  expect(lines[15]).toBe('More skipped rows, which --all lists: 26.');
  await importCommand(file, { dryRun: true, all: true });
  expect(printed.mock.lastCall[0]).toContain('(Winery 39)');
});

it('lists the headings when none is the name, and takes --column', async () => {
  writeFileSync(file, 'Estate,Where,Reach us\nHeron Rise,Penn Yan,heron@example.org');
  await expect(importCommand(file, {})).rejects.toThrow(/"Estate", "Where", "Reach us".*\n.*--column/);
  await expect(importCommand(file, { column: ['Estate=nom'] })).rejects.toThrow('The fields are: name,');
  await importCommand(file, { column: ['Estate=name', 'where=city'], publish: true });
  const [{ id, town }] = await stored();
  expect(town).toBe('Penn Yan');
  expect(await guide.services.db.selectFrom('contacts').selectAll().execute()).toEqual([
    { wineryId: id, email: 'heron@example.org' },
  ]);
  expect(JSON.stringify(await guide.client().wineries.get(id))).not.toContain('heron@');
});

it('exports over an earlier export, but not over another file', async () => {
  await importCommand(file, {});
  await expect(exportCommand(file)).rejects.toThrow('is not an export');
  await expect(exportCommand(`${file}.txt`)).rejects.toThrow('.csv or .xlsx');
  for (let time = 0; time < 2; time++) await exportCommand(`${file}.xlsx`);
  await importCommand(`${file}.xlsx`, { update: true });
  expect(printed.mock.lastCall[0]).toContain('Already in the guide and left unchanged: 2.');
});

it('fails on a file that is missing, useless or too large', async () => {
  await expect(importCommand(`${file}.gone`, {})).rejects.toThrow('no such file');
  writeFileSync(file, 'name,town\n,Napa');
  await expect(importCommand(file, {})).rejects.toThrow('No row could be used');
  truncateSync(file, LIMITS.importBytes + 1);
  await expect(importCommand(file, {})).rejects.toThrow('limit of 50 MB');
});
