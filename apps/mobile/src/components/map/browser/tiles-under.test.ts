import { MOST_TILES, tilesUnder } from './tiles-under';

const PHONE = { width: 390, height: 844 };
const index = (region) => ({ version: 'v', minZoom: 7, maxZoom: 12, regions: [region] });
const FINGER_LAKES = index({ south: 42, west: -78, north: 43, east: -76 });
const TRAIL = [
  { lat: 42.4, lng: -76.9 },
  { lat: 42.8, lng: -76.95 },
];
const streetsOf = (tiles) => tiles.filter(({ version }) => version).map(({ place }) => place);

test('a trail keeps the basemap from its whole view inwards, and the closest streets at each stop', () => {
  const tiles = tilesUnder(TRAIL, FINGER_LAKES, PHONE);
  const basemapZooms = tiles.filter(({ version }) => !version).map(({ place }) => parseInt(place));
  expect([...new Set(basemapZooms)]).toEqual([5, 6, 7, 8]);
  expect(streetsOf(tiles)).toEqual(expect.arrayContaining(['7/36/47', '12/1173/1514', '12/1172/1508']));
  expect(tiles.length).toBeLessThan(60);
});

test('no streets are asked for away from the regions', () => {
  expect(streetsOf(tilesUnder([{ lat: 38.3, lng: -122.3 }], FINGER_LAKES, PHONE))).toEqual([]);
  expect(streetsOf(tilesUnder(TRAIL, undefined, PHONE))).toEqual([]);
});

test('a route across a continent gives up its closest tiles', () => {
  const route = Array.from({ length: 400 }, (_, step) => ({ lat: 40, lng: -120 + step / 10 }));
  const tiles = tilesUnder(route, index({ south: 30, west: -125, north: 50, east: -70 }), PHONE);
  expect(tiles).toHaveLength(MOST_TILES);
  expect(Math.max(...tiles.map(({ place }) => parseInt(place)))).toBeLessThan(11);
});
