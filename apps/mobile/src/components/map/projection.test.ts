import { CLOSEST_FIT, cameraFitting, toPixel, toPoint, unwrapped } from './projection';

const PHONE = { width: 390, height: 300 };

test('a fitted view holds every point, clear of its edges, and is no wider than it must be', () => {
  const points = [
    { lat: 42.38, lng: -76.87 },
    { lat: 42.87, lng: -76.98 },
    { lat: 42.6, lng: -77.1 },
  ];
  const { center, zoom } = cameraFitting(points, PHONE);
  const middle = toPixel(center, zoom);
  const pixels = points.map((point) => toPixel(point, zoom));
  expect(Math.max(...pixels.map(({ x }) => Math.abs(x - middle.x)))).toBeLessThan(390 / 2 - 44);
  expect(Math.max(...pixels.map(({ y }) => Math.abs(y - middle.y)))).toBeCloseTo(300 / 2 - 42);
});

test('one point, or several at one spot, is shown with its surroundings', () => {
  const spot = { lat: 42.5, lng: -76.87 };
  for (const points of [[spot], [spot, spot]]) {
    const { center, zoom } = cameraFitting(points, PHONE);
    expect(zoom).toBe(CLOSEST_FIT);
    expect(center).toEqual({ lat: expect.closeTo(42.5), lng: expect.closeTo(-76.87) });
  }
});

test('points on both sides of the antimeridian are fitted and joined the short way', () => {
  const points = [
    { lat: -17, lng: 179.5 },
    { lat: -17, lng: -179 },
  ];
  const { center, zoom } = cameraFitting(points, PHONE);
  expect(center.lng).toBeCloseTo(-179.75);
  expect(zoom).toBeGreaterThan(6);
  expect(unwrapped(points).map(({ lng }) => lng)).toEqual([179.5, 181]);
});

test('a pole is drawn at the edge of the map', () => {
  expect(toPoint(toPixel({ lat: 90, lng: 10 }, 3), 3).lat).toBeCloseTo(85);
});
