import { LIMITS } from '@winery-guide/schemas';
import { truncateSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { loadGazetteer } from '../geocoding/load';
import { importRows } from '../import/import-rows';
import { readSheet } from '../import/sheet';
import { startGuide } from '../testing/guide';
import { importCommand } from './import';

const MEMBERS = `Winery,City,Zip,Lat,Long,Hours,Contact
Heron Rise,,,42.5,-76.87,Mon–Fri 10am–5pm,
,Lodi,,,,,
Slate Hollow,Lodi,14860,,,11-5,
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
    'Line 4: hours "11-5" kept as a note: "11-5" needs am and pm',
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
      rooms: [{ hoursNote: '11-5' }],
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
  const sheet = readSheet(['name,lat,lng', ...rows].join('\n'));
  await expect(importRows(guide.services, sheet.rows, {}, failing)).rejects.toThrow('Interrupted');
  expect(await stored()).toEqual([]);
});

it('fails on a file that is missing, useless or too large', async () => {
  await expect(importCommand(`${file}.gone`, {})).rejects.toThrow('no such file');
  writeFileSync(file, 'name,town\n,Napa');
  await expect(importCommand(file, {})).rejects.toThrow('No row could be used');
  truncateSync(file, LIMITS.importBytes + 1);
  await expect(importCommand(file, {})).rejects.toThrow('limit of 50 MB');
});
