import { expect, it } from 'vitest';
import { instant, labels } from './primitives';

it.each([
  ['0000-01-01T00:00:00Z', 'Enter a year from 1970 to 2999'],
  ['9999-12-31T23:59:59-12:00', 'Enter a year from 1970 to 2999'],
  [`2027-06-05T10:00:00.${'0'.repeat(100)}Z`, 'At most 40 characters'],
  ['2027-06-05T10:00:00.123456789-04:00', undefined],
])('says of the instant %s: %s', (given, fault) => {
  expect(instant.safeParse(given).error?.issues[0].message).toBe(fault);
});

it('keeps a label that is typed twice once, as it was first written', () => {
  const typed = ['Dog friendly', 'views', ' dog-friendly', 'Views'];
  expect(labels(40, 'tags').parse(typed)).toEqual(['Dog friendly', 'views']);
  expect(labels(40, 'tags').safeParse(['views', 5]).success).toBe(false);
});
