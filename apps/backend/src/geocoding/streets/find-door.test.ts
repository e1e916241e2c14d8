import { distanceKm, encodeLine } from '@winery-guide/rules';
import { beforeAll, expect, it } from 'vitest';
import { placeApproximatePins } from '../../controllers/pin-placement';
import { TileMaker } from '../../roads/tiles/tile-maker';
import { guideForFile } from '../../testing/fixture';

const guide = guideForFile();
const at = (lat, lng) => ({ lat, lng });
const create = (given) =>
  guide.admin.wineries.create({ name: 'New', town: 'Dundee', postalCode: '14837', ...given });

// A made-up map around two real towns that are 17 km apart.
const DUNDEE = at(42.5234, -76.97663);
const QUARRY_FERN = at(42.535, -76.961);
const STREETS = [
  [{ name: 'Main Street' }, at(42.52, -76.977), at(42.525, -76.977), at(42.53, -76.977)],
  [{ name: 'Main Street' }, at(42.66, -77.054), at(42.665, -77.054), at(42.67, -77.054)],
  [{ name: 'Elm Street' }, at(42.66, -77.05), at(42.66, -77.06)],
  [{ name: 'Ridge Road', ref: 'NY 14A;CR 9' }, at(42.53, -76.96), at(42.535, -76.96), at(42.54, -76.96)],
  [{ name: 'East Lake Road' }, at(42.51, -76.97), at(42.515, -76.97), at(42.52, -76.97)],
  [{ name: 'West Lake Road' }, at(42.51, -76.99), at(42.515, -76.99), at(42.52, -76.99)],
];
const HOUSES = [
  { number: '10', street: 'Main Street', ...at(42.521, -76.9772) },
  { number: '15', street: 'Main Street', ...at(42.529, -76.9768) },
  { number: '20;22 A', street: 'Main Street', ...at(42.526, -76.9772) },
  { number: '10', street: 'Main Street', ...at(42.661, -77.0542) },
  { number: '14', street: 'Main Street', ...at(42.662, -77.0542) },
  { number: '900', street: 'Far Road', town: 'Dundee', ...at(42.59, -76.95) },
];

async function storeMap() {
  const maker = new TileMaker(1);
  for (const [names, ...points] of STREETS)
    maker.add('streets', { ...names, line: encodeLine(points) }, points);
  for (const house of HOUSES) maker.add('houses', house, [house]);
  maker.add('wineries', { name: 'Quarry & Fern Vineyards', ...QUARRY_FERN }, [QUARRY_FERN]);
  const { db } = guide.services;
  await db.insertInto('regions').values({ id: 'r', name: 'made up', samples: '' }).execute();
  await db
    .insertInto('regionTiles')
    .values(maker.tiles().map((tile, id) => ({ ...tile, id: `${id}`, regionId: 'r' })))
    .execute();
}

let earlier;
beforeAll(async () => {
  const given = [
    { address: '10 Main St' },
    { address: '7 Ridge Rd' },
    { address: '1 Lost Ln' },
    { address: '10 Main St', ...at(42.5, -77) },
  ];
  earlier = await Promise.all(given.map(create));
  await storeMap();
});

it('places approximate pins again, once, and never moves a placed one', async () => {
  expect(await placeApproximatePins(guide.services)).toEqual({ exact: 1, onStreet: 1 });
  expect(await Promise.all(earlier.map(({ id }) => guide.admin.wineries.get(id)))).toMatchObject([
    { ...at(42.521, -76.9772), approximate: false },
    { ...at(42.535, -76.96), approximate: true },
    { ...DUNDEE, approximate: true },
    { ...at(42.5, -77), approximate: false },
  ]);
  expect(await placeApproximatePins(guide.services)).toEqual({ exact: 0, onStreet: 0 });
  // Sending the old record back must not place the pin in the middle of town.
  await expect(guide.admin.wineries.update(earlier[0].id, earlier[0])).rejects.toMatchObject({ status: 409 });
});

it.each([
  ['its house, in its own town', { address: '10 Main St.' }, at(42.521, -76.9772)],
  [
    'the other town’s house',
    { address: '10 Main St', town: 'Penn Yan', postalCode: '' },
    at(42.661, -77.0542),
  ],
  ['one of a building’s numbers', { address: '22a Main, Suite 4' }, at(42.526, -76.9772)],
  ['a far house that names the town', { address: '900 Far Rd' }, at(42.59, -76.95)],
  ['its name', { name: 'Quarry and Fern Winery', address: 'PO Box 10' }, QUARRY_FERN],
  ['its name, on its road', { name: 'Quarry & Fern', address: '5 State Rte 14A' }, QUARRY_FERN],
  ['its room in town', { name: 'Quarry & Fern', address: '10 Main St' }, at(42.521, -76.9772)],
])('is exact at %s', async (_, given, point) => {
  expect(await create(given)).toMatchObject({ ...point, approximate: false });
});

it.each([
  [
    'between neighbours, though the next town has that number',
    { address: '14 Main St' },
    at(42.523, -76.9772),
  ],
  ['on a road by its number', { address: '4000 Route 14A' }, at(42.535, -76.96)],
  ['on the shore that is named', { address: '3 W. Lake Rd' }, at(42.515, -76.99)],
  [
    'on its street when its name is elsewhere',
    { name: 'Quarry & Fern', address: '3 W Lake Rd' },
    at(42.515, -76.99),
  ],
  ['in town when either shore may be meant', { address: '3 Lake Rd' }, DUNDEE],
  ['in town when only the next town has the street', { address: '3 Elm St' }, DUNDEE],
])('is approximate %s', async (_, given, point) => {
  const winery = await create(given);
  expect(winery.approximate).toBe(true);
  expect(distanceKm(winery, point)).toBeLessThan(0.01);
});
