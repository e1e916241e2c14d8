import { expect, it } from 'vitest';
import { isOfAge } from './age';

it.each([
  ['2006-01-06', '2027-01-05', false],
  ['2006-01-06', '2027-01-06', true],
  ['2005-12-31', '2027-01-01', true],
  ['2004-02-29', '2025-02-28', false],
  ['2004-02-29', '2025-03-01', true],
  ['2030-01-01', '2027-01-06', false],
  ['9990-01-01', '2027-01-06', false],
])('born on %s, of age on %s: %s', (birthDate, today, ofAge) =>
  expect(isOfAge(birthDate, today)).toBe(ofAge),
);
