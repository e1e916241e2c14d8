import { indexPins } from './clusters';

const view = (west, south, east, north, zoom) => ({ bounds: { west, south, east, north }, zoom });
const grid = Array.from({ length: 2500 }, (_, id) => ({
  id,
  lat: 38 + (id % 50) * 0.01,
  lng: -122.5 + Math.floor(id / 50) * 0.01,
}));

test('at any zoom each pin in view is shown or counted exactly once', () => {
  const index = indexPins(grid);
  for (let zoom = -1; zoom <= 18; zoom += 0.7) {
    const { pins, clusters } = index.inView(view(-123, 37, -121, 39, zoom));
    expect(clusters.reduce((sum, { count }) => sum + count, pins.length)).toBe(grid.length);
  }
});

test('pins far outside the view are left out', () => {
  expect(indexPins(grid).inView(view(-77, 42, -76, 43, 9))).toEqual({ pins: [], clusters: [] });
});

test('a cluster opens at a zoom where it has come apart', () => {
  const pair = [
    { lat: 42.5, lng: -76.87 },
    { lat: 42.51, lng: -76.87 },
  ];
  const index = indexPins(pair);
  const [cluster] = index.inView(view(-77, 42, -76, 43, 6)).clusters;
  const { zoom } = index.open(cluster.clusterId);
  expect(index.inView(view(-77, 42, -76, 43, zoom)).pins).toHaveLength(2);
  expect(index.inView(view(-77, 42, -76, 43, zoom - 1)).pins).toHaveLength(0);
});

test('a cluster at one spot opens as all of its pins', () => {
  const together = Array.from({ length: 15 }, (_, id) => ({ id, lat: 42.5, lng: -76.87 + id * 0.000001 }));
  const index = indexPins(together);
  const [cluster] = index.inView(view(-77, 42, -76, 43, 17)).clusters;
  expect(index.open(cluster.clusterId).pins).toHaveLength(15);
});

test.each([
  [178, 182],
  [-182, -178],
  [538, 542],
])('a view from %d to %d holds both sides of the antimeridian', (west, east) => {
  const pins = [
    { lat: -17, lng: 179 },
    { lat: -17, lng: -179 },
    { lat: -17, lng: 0 },
  ];
  const shown = indexPins(pins).inView(view(west, -18, east, -16, 7)).pins;
  expect(shown.map(({ lng }) => lng).sort()).toEqual([-179, 179]);
});
