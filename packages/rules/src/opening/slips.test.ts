import { expect, it } from 'vitest';
import { looksLikeSlip } from './slips';

it.each([
  ['11:00', '05:00', true],
  ['00:00', '17:00', true],
  ['04:59', '18:00', true],
  ['10:00', '02:01', true],
  ['10:00', '02:00', false],
  ['05:00', '18:00', false],
  ['18:00', '02:00', false],
  ['07:00', '00:00', false],
  ['00:00', '00:00', false],
  [null, null, false],
])('%s to %s looks like a slip: %s', (open, close, slip) =>
  expect(looksLikeSlip({ day: 1, open, close })).toBe(slip),
);
