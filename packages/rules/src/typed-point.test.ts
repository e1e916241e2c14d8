import { expect, it } from 'vitest';
import { readPoint } from './typed-point';

it.each([
  '42.38, -76.87',
  '42.38,-76.87',
  ' 42.38 -76.87\n',
  '(42.3800000, -76.8700000)',
  '42,38, -76,87',
  '42.38000° N, 76.87000° W',
  '\u200e42,38000°\u00a0N, 76,87000°\u00a0W',
  `42°22'48.0"N 76°52'12.0"W`,
])('reads %j', (typed) => {
  expect(readPoint(typed)).toEqual({ lat: expect.closeTo(42.38, 6), lng: expect.closeTo(-76.87, 6) });
});

it.each(['', '42.38', '142.38, -76.87', '76.87° W, 42.38° N', '1.5, 2.5, 3.5', 'https://maps.example/abc'])(
  'does not guess at %j',
  (typed) => expect(readPoint(typed)).toBeUndefined(),
);
