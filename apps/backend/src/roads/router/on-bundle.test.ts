import { lineAt, pathKm } from '@winery-guide/rules';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BUNDLED_DATA_DIR } from '../../paths';
import yates from '../testing/yates.pairs.json';
import { openBundle } from '../tiles/bundle';
import { Atlas } from './atlas';
import { findDrives } from './router';

const bundle = new Atlas(openBundle());

async function drive(...places) {
  const stops = places.map(([lat, lng]) => ({ lat, lng }));
  const pairs = stops.slice(1).map((_, index) => [index, index + 1]);
  const { drives, lines } = await findDrives({ stops, pairs, withLines: true }, bundle);
  return { ...drives[0], line: lineAt(lines, stops, 0, 1) };
}

const LODI = [42.61, -76.82];
const HIMROD = [42.59, -76.95];
const NAPA = [38.3, -122.29];

test('the bundle takes at most 6 MB', () => {
  const folder = join(BUNDLED_DATA_DIR, 'roads');
  expect(
    readdirSync(folder).reduce((bytes, name) => bytes + statSync(join(folder, name)).size, 0),
  ).toBeLessThan(6e6);
});

test.each([
  ['round Seneca Lake', LODI, HIMROD, 'road', 35, 65],
  ['round Keuka Lake', [42.5, -77.17], [42.48, -77.14], 'road', 18, 35],
  ['round Lake Chelan', [47.885, -120.157], [47.855, -120.16], 'road', 18, 35],
  ['round Okanagan Lake, and not over the mountain', [49.79, -119.54], [49.594, -119.585], 'road', 70, 110],
  ['round Peconic Bay', [41.03, -72.47], [40.91, -72.36], 'road', 30, 60],
  ['over the Columbia by a bridge', [45.7, -121.29], [45.68, -121.39], 'road', 15, 35],
  ['over the Hudson by a bridge', [41.6, -73.97], [41.6, -73.92], 'road', 18, 35],
  ['round Canandaigua Lake', [42.763, -77.336], [42.75, -77.28], 'road', 25, 45],
  ['round Lake Michigan', [44.1, -87.75], [43.96, -86.35], 'road', 360, 560],
  ['across a state', LODI, [42.65, -73.76], 'road', 160, 240],
  ['across the continent', LODI, NAPA, 'road', 38 * 60, 48 * 60],
  ['down a peninsula that has no main road', [44.93, -85.5], [44.93, -85.64], 'estimate', 35, 60],
  ['round Lake Garda', [45.55, 10.73], [45.53, 10.53], 'estimate', 35, 60],
  ['straight where there are no roads or lakes', [47, 2], [47.09, 2], 'estimate', 15, 17],
  ['straight over a long way', [44.9, -0.15], [47, 2], 'estimate', 240, 360],
])('drives %s', async (_, from, to, kind, least, most) => {
  const found = await drive(from, to);
  expect(found.kind).toBe(kind);
  expect(found.minutes).toBeGreaterThan(least);
  expect(found.minutes).toBeLessThan(most);
  expect(pathKm(found.line) / found.km).toBeGreaterThan(0.75);
  expect(pathKm(found.line) / found.km).toBeLessThan(1.001);
});

test.each([
  ['to the middle of a lake', LODI, [42.75, -76.945], 'shoreInDoubt'],
  ['to an island with only a ferry', [47.36, -122.12], [47.447, -122.46], 'noDrive'],
  ['over an ocean', NAPA, [20.65, -156.4], 'noDrive'],
  ['between the ends of the map', [90, 180], [-90, -180], 'noDrive'],
])('promises nothing %s', async (_, from, to, kind) => {
  expect(await drive(from, to)).toMatchObject({ kind, minutes: null, km: null });
});

test('a drive is the same whatever far stops are asked for with it', async () => {
  expect((await drive(LODI, HIMROD, NAPA, [45.55, 10.73])).minutes).toBeCloseTo(
    (await drive(LODI, HIMROD)).minutes,
  );
});

test("Yates County's drives are near to Valhalla's, and never much shorter", async () => {
  const pairs = yates.pairs.map(({ from, to }) => [from, to]);
  const { drives } = await findDrives({ stops: yates.points, pairs, withLines: false }, bundle);
  const errors = drives.map(({ minutes }, index) => (minutes ?? -Infinity) - yates.pairs[index].minutes);
  expect(errors.filter((error) => Math.abs(error) <= 5).length / errors.length).toBeGreaterThan(0.9);
  expect(Math.min(...errors)).toBeGreaterThan(-3);
});
