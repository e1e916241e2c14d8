import { expect, it } from 'vitest';
import { faults } from './testing/faults';
import { wineryInputSchema } from './winery';

const faultsWith = (fields) => faults(wineryInputSchema, { name: 'Test Cellars', ...fields });

it.each([
  ['example.com', 'https://example.com'],
  [' www.example.com/visit?a=1 ', 'https://www.example.com/visit?a=1'],
  ['example.com:8080', 'https://example.com:8080'],
  ['http://example.com', 'http://example.com'],
  ['', ''],
])('reads the website %j as %j', (website, stored) => {
  expect(wineryInputSchema.parse({ name: 'Test Cellars', website }).website).toBe(stored);
});

it.each(['javascript:alert(1)', 'data:text/html,hi', 'ftp://example.com', 'call us', 'example'])(
  'refuses the website %j',
  (website) => {
    expect(faultsWith({ website })).toEqual({ website: 'Enter a web address' });
  },
);

it.each([
  [undefined, 'Required'],
  ['   ', 'Required'],
  [7, 'Must be text'],
  ['x'.repeat(81), 'At most 80 characters'],
  ['a\0b', 'Must not contain a NUL character'],
])('refuses the name %j', (name, message) => expect(faultsWith({ name })).toEqual({ name: message }));

it('takes both coordinates or neither, and only on the globe', () => {
  expect(faultsWith({ lat: 0, lng: 0 })).toEqual({});
  expect(Object.keys(faultsWith({ lng: 0 }))).toEqual(['lat']);
  expect(faultsWith({ lat: 91, lng: -181 })).toEqual({ lat: 'From -90 to 90', lng: 'From -180 to 180' });
});

it('cannot set its own status or zone', () => {
  const parsed = wineryInputSchema.parse({ name: 'Test Cellars', status: 'published', timezone: 'UTC' });
  expect(parsed).not.toHaveProperty('status');
  expect(parsed).not.toHaveProperty('timezone');
});
