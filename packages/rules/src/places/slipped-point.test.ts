import { expect, it } from 'vitest';
import { kmFromNearest, meantPoint } from './slipped-point';

const HECTOR = { lat: 42.5, lng: -76.87 };
const TANUNDA = { lat: -34.52, lng: 138.96 };
const MENDOZA = { lat: -32.89, lng: -68.85 };

it.each([
  [42.5, 76.87, HECTOR],
  [-76.87, 42.5, HECTOR],
  [76.87, 42.5, HECTOR],
  [34.52, 138.96, TANUNDA],
  [32.89, 68.85, MENDOZA],
])('mends %d, %d', (lat, lng, meant) => {
  expect(meantPoint({ lat, lng }, kmFromNearest([meant]))).toEqual(meant);
});

it('leaves a point that is near, or far for no such reason', () => {
  expect(meantPoint({ lat: 44.9, lng: 0.1 }, kmFromNearest([{ lat: 44.9, lng: -0.1 }]))).toBeUndefined();
  expect(meantPoint(TANUNDA, kmFromNearest([HECTOR]))).toBeUndefined();
  expect(meantPoint(HECTOR, kmFromNearest([]))).toBeUndefined();
});
