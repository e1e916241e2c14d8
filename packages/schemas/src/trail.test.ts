import { expect, it } from 'vitest';
import { faults } from './testing/faults';
import { trailInputSchema } from './trail';

const faultsThrough = (ids) =>
  faults(trailInputSchema, { name: 'Loop', stops: ids.map((wineryId) => ({ wineryId })) });
const numbered = (length) => Array.from({ length }, (_, index) => String(index));

it('is a draft unless told otherwise', () => {
  expect(trailInputSchema.parse({ name: 'Loop' }).status).toBe('draft');
});

it('visits a winery once', () => {
  expect(faultsThrough(['a', 'b', 'a'])).toEqual({ stops: 'A winery can appear only once in a trail' });
});

it('has at most 100 stops', () => {
  expect(faultsThrough(numbered(100))).toEqual({});
  expect(faultsThrough(numbered(101))).toEqual({ stops: 'At most 100 stops' });
});
