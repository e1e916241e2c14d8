import fc from 'fast-check';
import { expect, it } from 'vitest';
import { coarsePoint, distanceKm, distanceUnitOf, formatDistance, nearestFirst, pathKm } from './distance';

const DEGREE_KM = 111.195;
const at = (lat, lng) => ({ lat, lng });
const within = (most) => fc.double({ min: -most, max: most, noNaN: true });
const point = fc.record({ lat: within(90), lng: within(180) });

it.each([
  ['along a meridian', at(42, -77), at(43, -77), 1],
  ['across the date line', at(0, 179.5), at(0, -179.5), 1],
  ['over the pole', at(60, 0), at(60, 180), 60],
  ['to the far side', at(42, -77), at(-42, 103), 180],
])('measures %s', (_, from, to, degrees) => expect(distanceKm(from, to) / DEGREE_KM).toBeCloseTo(degrees, 3));

it('is the same both ways, and never longer than a detour', () => {
  const property = fc.property(point, point, point, (a, b, via) => {
    expect(distanceKm(a, b)).toBeCloseTo(distanceKm(b, a), 3);
    expect(distanceKm(a, b)).toBeLessThanOrEqual(pathKm([a, via, b]) + 0.001);
  });
  fc.assert(property, { seed: 1 });
});

it('sums a path’s legs', () => {
  expect([pathKm([]), pathKm([at(1, 1)])]).toEqual([0, 0]);
  expect(pathKm([at(0, 0), at(2, 0), at(1, 0)])).toBeCloseTo(3 * DEGREE_KM);
});

it('orders places by distance', () => {
  expect(nearestFirst([at(3, 0), at(-1, 0), at(2, 0)], at(0, 0)).map(({ lat }) => lat)).toEqual([-1, 2, 3]);
});

it('keeps only two decimals of a position', () => {
  expect(coarsePoint({ lat: 42.38765, lng: -76.87123, altitude: 140 })).toEqual(at(42.39, -76.87));
});

it('uses miles in the US and the UK only', () => {
  expect(['US', 'GB', 'CA', null].map(distanceUnitOf)).toEqual(['mi', 'mi', 'km', 'km']);
});

it.each([
  [4.8, 'en-US', 'mi', false, '3.0 mi'],
  [9.94, 'en-US', 'km', false, '9.9 km'],
  [9.96, 'en-US', 'km', false, '10 km'],
  [4.8, 'de-DE', 'km', false, '4,8 km'],
  [4.8, 'en-US', 'km', true, 'about 5 km'],
  [0.1, 'en-US', 'mi', true, 'about 1 mi'],
])('writes %d km for %s in %s', (km, locale, unit, approximate, written) => {
  expect(formatDistance(km, { locale, unit }, approximate)).toBe(written);
});
