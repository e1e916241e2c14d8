import { distanceKm } from '@winery-guide/rules';
import { expect, it } from 'vitest';
import { MOST_KM_BYTES, writeKm } from './write-km';

it.for([
  [0, '0.000000'],
  [4e-7, '0.000000'],
  [0.0123456, '0.012346'],
  [9.9999996, '10.000000'],
  [100, '100.000000'],
  [distanceKm({ lat: 90, lng: 0 }, { lat: -90, lng: 0 }), '20015.086796'],
])('writes %d km as %s', ([km, text]) => {
  const page = Buffer.alloc(1 + MOST_KM_BYTES, '[');
  expect(page.toString('latin1', 0, writeKm(page, 1, km))).toBe(`[${text}`);
});
