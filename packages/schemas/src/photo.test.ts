import { expect, it } from 'vitest';
import { LIMITS } from './limits';
import { photoInputSchema } from './photo';
import { faults } from './testing/faults';

const faultsAt = (bytes) => faults(photoInputSchema, { data: Buffer.alloc(bytes).toString('base64') });

it('takes 700 KB, and names that limit past it', () => {
  expect(faultsAt(LIMITS.photoBytes)).toEqual({});
  expect(faultsAt(LIMITS.photoBytes + 3)).toEqual({ data: 'A photo can be at most 700 KB' });
});
