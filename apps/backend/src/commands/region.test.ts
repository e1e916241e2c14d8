import { publishWinery } from '@winery-guide/client/testing';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { databaseFile } from '../database/sqlite';
import { regionStamp } from '../roads/region/stored';
import { at, extractFile, road, YATES_EXTRACT } from '../roads/testing/sketch';
import { runCommand } from '../testing/command';
import { guideForTest } from '../testing/fixture';
import { backUp } from './backup';
import { addRegion } from './region';

const [west, border, east] = [at(0, 0), at(4, 3), at(8, 0)];
const BENT_ROAD = { ways: [road([west, border, east])] };

async function guideWithWineries() {
  const guide = await guideForTest();
  const wineries = await Promise.all(
    [west, east].map((place, index) => publishWinery(guide.admin, { name: `Cave ${index}`, ...place })),
  );
  const drive = async ({ services } = guide) => {
    const { kinds, km } = await services.roads.between(wineries);
    return `${kinds[0][1]} ${km[0][1]?.toFixed(1)}`;
  };
  return { guide, drive, add: (...file) => addRegion(guide.services, extractFile(...file)) };
}

test('a running server takes up a region that the command stores', async () => {
  const { guide, drive } = await guideWithWineries();
  expect(await drive()).toBe('estimate 10.4');
  const { code, output } = await runCommand(['region', extractFile(BENT_ROAD)], guide.env);
  expect(output).toContain('Drawing streets, MB 1 of 1');
  expect(output).toContain('Wineries in this region: 2 of 2');
  expect(code).toBe(0);
  expect(await drive()).toBe('road 10.0');
});

test('a backup holds the region', async ({ skip }) => {
  const { guide, drive, add } = await guideWithWineries();
  skip(Boolean(guide.env.DATABASE_URL), 'PostgreSQL has its own tools');
  await add(BENT_ROAD);
  const DATA_DIR = join(guide.env.DATA_DIR, 'restored');
  backUp(guide.services.settings, databaseFile(DATA_DIR));
  expect(await drive(await guideForTest({ DATA_DIR }))).toBe('road 10.0');
});

test('a newer extract of the same ground replaces the older, whatever its name', async () => {
  const { drive, add } = await guideWithWineries();
  await add({ ways: [...BENT_ROAD.ways, road([west, east])] }, 'spring.osm.pbf');
  expect(await drive()).toBe('road 8.0');
  expect(await add(BENT_ROAD, 'autumn.osm.pbf')).toContain('It replaces the earlier spring.osm.pbf.');
  expect(await drive()).toBe('road 10.0');
});

test("two states' extracts join at their border", async () => {
  const { drive, add } = await guideWithWineries();
  expect(await add({ ways: [road([west, border])] })).toContain('Wineries in this region: 1 of 2');
  expect(await drive()).toBe('estimate 10.4');
  await add({ ways: [road([border, east])] });
  expect(await drive()).toBe('road 10.0');
});

test('a cut or wrong file is named as such, and changes nothing', async () => {
  const { guide, add } = await guideWithWineries();
  await add(BENT_ROAD);
  const before = await regionStamp(guide.services.db);
  const yates = readFileSync(YATES_EXTRACT);
  for (const [bytes, fault] of [
    [yates.subarray(0, 20), 'is cut short'],
    [yates.subarray(0, -1), 'is cut short'],
    [Buffer.from(yates).fill(0, 90_000, 90_100), 'is damaged'],
    [Buffer.from('<?xml version="1.0"?><osm/>'), 'is not an OpenStreetMap extract'],
    [Buffer.alloc(0), 'is empty'],
    [yates, "has no roads within 20 km of the guide's wineries"],
  ])
    await expect(add(bytes)).rejects.toThrow(fault);
  await expect(addRegion(guide.services, 'absent.osm.pbf')).rejects.toThrow(
    'There is no file at absent.osm.pbf',
  );
  expect(await regionStamp(guide.services.db)).toBe(before);
});

test('an empty guide is told to add its wineries first', async () => {
  await expect(addRegion((await guideForTest()).services, YATES_EXTRACT)).rejects.toThrow('Add them first');
});
