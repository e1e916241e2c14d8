import { expect, it } from 'vitest';
import { registrationSchema } from './account';
import { faults } from './testing/faults';

it('tidies an address, leaves a password as typed and takes no role', () => {
  const typed = { email: ' Me@Example.COM ', password: ' Spaces count ', birthDate: '1990-01-31' };
  expect(registrationSchema.parse({ ...typed, role: 'admin' })).toEqual({
    ...typed,
    email: 'me@example.com',
  });
});

it('names each fault of a registration', () => {
  expect(faults(registrationSchema, { email: 'me@', password: '1234567', birthDate: '1990-02-29' })).toEqual({
    email: 'Enter an e-mail address',
    password: 'At least 8 characters',
    birthDate: 'Enter a real date',
  });
});
