import { expect, it } from 'vitest';
import { describeFee, formatMoney } from './money';

it.each([
  [1500, 'USD', 'en-US', '$15'],
  [1250, 'USD', 'en-US', '$12.50'],
  [1500, 'CAD', 'en-US', 'CA$15'],
  [1250, 'EUR', 'de-DE', '12,50\u00a0€'],
  [150000, 'JPY', 'en-US', '¥1,500'],
])('writes %d cents of %s for %s', (cents, currency, locale, written) => {
  expect(formatMoney({ cents, currency }, locale)).toBe(written);
});

it.each([
  [[], undefined],
  [[null], undefined],
  [[0], 'Free tasting'],
  [[1500, null, 1500], '$15 tasting'],
  [[3500, 1000], 'Tasting from $10'],
  [[0, 2000], 'Tasting from $0'],
])('describes the fees %j as %j', (fees, described) => {
  expect(
    describeFee(
      fees.map((feeCents) => ({ feeCents, currency: 'USD' })),
      'en-US',
    ),
  ).toBe(described);
});
