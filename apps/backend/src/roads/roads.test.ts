import { decodeLine } from '@winery-guide/rules';
import { expect, test } from 'vitest';
import { SAMPLE_TRAILS } from '../sample/guide';
import { prepareSample } from '../sample';
import { guideForFile } from '../testing/fixture';

const guide = guideForFile();
const lodi = { id: 'lodi', lat: 42.61, lng: -76.82 };
const himrod = { id: 'himrod', lat: 42.59, lng: -76.95 };

test("keeps a trail's table until a pin moves", async () => {
  const { roads } = guide.services;
  const table = await roads.between([lodi, himrod]);
  expect(await roads.between([lodi, himrod])).toBe(table);
  expect(table.minutes[0][1]).toBeGreaterThan(35);
  expect((await roads.between([lodi, { ...himrod, lng: -76.85 }])).minutes[0][1]).toBeLessThan(10);
});

test("a course totals the table's legs, and draws none that has no drive", async () => {
  const { roads } = guide.services;
  const course = await roads.along([lodi, himrod, { id: 'afloat', lat: 42.75, lng: -76.945 }]);
  const { minutes, km } = await roads.between([lodi, himrod]);
  expect(course).toMatchObject({ minutes: minutes[0][1], km: km[0][1], kinds: ['road', 'shoreInDoubt'] });
  expect(decodeLine(course.lines[0]).some(({ lat }) => lat < 42.4)).toBe(true);
  expect(course.lines[1]).toBe('');
});

test('a trail with no stops has an empty table and course', async () => {
  const { roads } = guide.services;
  expect(await roads.between([])).toMatchObject({ wineryIds: [], minutes: [] });
  expect(await roads.along([])).toEqual({ minutes: 0, km: 0, kinds: [], lines: [] });
});

test('a small table passes large ones that wait, and a long queue of those is refused', async () => {
  const stops = Array.from({ length: 100 }, (_, index) => ({ id: `${index}`, point: { lat: 47, lng: 2 } }));
  const outcomes = [];
  const ask = (count) =>
    guide.services.roads.table(stops.slice(0, count), false).then(
      () => outcomes.push(count),
      ({ status }) => outcomes.push(status),
    );
  await Promise.all([...Array(40).fill(100), 2].map(ask));
  expect(outcomes).toContain(503);
  expect(outcomes).toContain(2);
  expect(outcomes.indexOf(2)).toBeLessThan(outcomes.lastIndexOf(100));
});

test('every pair of stops on a sample trail has a drive of under an hour', async () => {
  await prepareSample(guide.services);
  const { items } = await guide.guest.trails.list();
  expect(items).toHaveLength(SAMPLE_TRAILS.length);
  for (const { stops } of items) {
    const { minutes } = await guide.guest.drives.between(stops.map(({ wineryId }) => wineryId));
    expect(minutes.flat().filter((drive) => drive === null || drive > 60)).toEqual([]);
  }
});
