import { distanceKm } from '@winery-guide/rules';
import { beforeAll, describe, expect, it } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { guideForFile, guideForTest } from '../testing/fixture';
import { sampleWinery } from '../testing/samples';

const guide = guideForFile();

const TOWNS = [
  [3, 'Rutherford', '94573', 38.46, -122.42],
  [2, 'St. Helena', '94574-1234', 38.51, -122.47],
  [2, 'Saint Helena, CA', '94574', 38.5, -122.46],
  [5, 'Healdsburg', '95448', 38.61, -122.87],
  [2, 'Paso Robles', '93446', 35.63, -120.69],
  [3, 'Watkins Glen', '14891', 42.39, -76.88],
  [2, 'Valois', '14841', 42.54, -76.87],
  [1, 'Geneva', '14456', 42.85, -76.98],
  [2, 'Geneva', '44041', 41.78, -80.95],
  [3, 'Stonewall', '78671', 30.23, -98.66],
  [1, 'Lubbock', '79404', 33.5, -101.8],
  // One winery beside a namesake must not win over several.
  [1, 'Passaic', '07055', 40.85, -74.12],
  [1, 'Kimball', '55353', 45.31, -94.3],
  [2, 'Bingen am Rhein', 'D-55411', 49.96, 7.91],
];

beforeAll(() =>
  addWineries(
    guide.services,
    TOWNS.flatMap(([count, town, postalCode, lat, lng]) =>
      Array(count).fill(sampleWinery({ town, postalCode, lat, lng })),
    ),
  ),
);

const labels = (places) => places.map(({ label }) => label);
const suggested = async (typed) => (await guide.guest.places.suggest(typed)).items;

describe('a typed place', () => {
  it.each([
    ['Rutherford', 'Rutherford, CA', 'Rutherford, NJ'],
    ['watkins', 'Watkins Glen, NY', 'Watkins, MN'],
    ['Geneva', 'Geneva, Ashtabula County, OH', 'Geneva, NY'],
    ['Sonoma', 'Sonoma, CA', 'Sonoma County, CA'],
    ['55411', '55411 Bingen am Rhein, Germany', 'Minneapolis, MN 55411'],
    ['Bingen', 'Bingen am Rhein, Germany', 'Bingen, WA'],
  ])(
    '%j is the one with the most wineries close by, and the others are offered',
    async (typed, best, other) => {
      const { label, alternatives } = await guide.guest.places.geocode(typed);
      expect(label).toBe(best);
      expect(labels(alternatives)).toContain(other);
    },
  );

  it.each([
    ['Rutherford, NJ', 'Rutherford, NJ'],
    ['Watkins MN', 'Watkins, MN'],
    ['Geneva 14456', 'Geneva, NY'],
    ['Geneva, Switzerland', 'Genève, Switzerland'],
    ['Minneapolis 55411', 'Minneapolis, MN'],
    ['Valois', 'Valois, NY'],
    ['Vallois', 'Valois, NY'],
    ['healds', 'Healdsburg, CA'],
    ['Deutschland', 'Rheinland-Pfalz, Germany'],
  ])('%j is %j', async (typed, label) => {
    expect((await guide.guest.places.geocode(typed)).label).toBe(label);
  });

  it('is seen from amid its wineries when it is too large to see whole', async () => {
    const texas = await guide.guest.places.geocode('Texas');
    expect(texas).toMatchObject({ label: 'Texas', precision: 'region' });
    expect(distanceKm(texas, { lat: 30.23, lng: -98.66 })).toBeLessThan(1);
  });

  it('is never half a postal code', async () => {
    await expect(guide.guest.places.geocode('9457')).rejects.toMatchObject({ status: 404 });
  });
});

it('takes no postal code for an American one in a guide of German wineries', async () => {
  const { services, guest, admin } = await guideForTest();
  await addWineries(services, [sampleWinery({ town: 'Mainz', postalCode: '55129', lat: 49.95, lng: 8.27 })]);
  expect((await guest.places.geocode('55116')).label).toBe('55129 Mainz, Germany');
  await expect(guest.places.geocode('10115')).rejects.toMatchObject({ status: 404 });
  await expect(admin.wineries.create({ name: 'Neu', postalCode: '55116' })).rejects.toMatchObject({
    status: 422,
  });
  expect((await guest.places.geocode('NY 10115')).label).toBe('New York, NY 10115');
});

describe('suggestions', () => {
  it('start with the main towns, however each is spelt', async () => {
    expect((await suggested('')).slice(0, 2)).toMatchObject([
      { label: 'Healdsburg, CA', wineries: 5 },
      { label: 'Saint Helena, CA', wineries: 4 },
    ]);
  });

  it.each([
    ['napa v', { label: 'Napa Valley, CA', kind: 'wineRegion', wineries: 7 }],
    ['sonoma cou', { label: 'Sonoma County, CA', kind: 'county', wineries: 5 }],
    ['calif', { label: 'California', kind: 'state', wineries: 14 }],
    ['fingre l', { label: 'Finger Lakes, NY', wineries: 6 }],
    ['seneca l', { label: 'Seneca Lake, NY', wineries: 6 }],
    ['robles', { label: 'Paso Robles, CA', wineries: 2 }],
    ['945', { label: 'Saint Helena, CA 94574', kind: 'postalCode', wineries: 4 }],
    ['Valois, New Y', { label: 'Valois, NY', wineries: 2 }],
    ['ithac', { label: 'Ithaca, NY', wineries: 0, nearby: 6 }],
  ])('for %j start with %j', async (typed, first) => {
    expect((await suggested(typed))[0]).toMatchObject(first);
  });

  it('follow what is published, and give no draft away', async () => {
    const { wineries } = guide.admin;
    const hamlet = { name: 'New', town: 'Quillby', lat: 42.6, lng: -77 };
    const counts = async (town) =>
      (await suggested(town)).filter(({ label }) => label === `${town}, NY`).map((place) => place.wineries);
    const { id } = await wineries.create(hamlet);
    expect(await counts('Quillby')).toEqual([]);
    await wineries.changeStatus(id, 'publish');
    expect(await counts('Quillby')).toEqual([1]);
    await wineries.update(id, { ...hamlet, town: 'Zarnock' });
    expect([await counts('Quillby'), await counts('Zarnock')]).toEqual([[], [1]]);
    await wineries.changeStatus(id, 'hide');
    expect(await counts('Zarnock')).toEqual([]);
  });
});
