import { expect, it } from 'vitest';
import { addDays, dateRanges, dayOfDate, timeOfMinutes, weekdayOf } from './calendar';

it.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s and %d days is %s', (date, days, later) => expect(addDays(date, days)).toBe(later));

it('counts weekdays from Sunday, before 1970 too', () => {
  expect(['2027-01-03', '2027-01-09', '1969-07-20'].map((date) => weekdayOf(dayOfDate(date)))).toEqual([
    0, 6, 0,
  ]);
});

it('writes minutes as a clock time, wrapping at midnight', () => {
  expect([0, 605, 1500].map(timeOfMinutes)).toEqual(['00:00', '10:05', '01:00']);
});

it('joins dates into runs, whatever their order and repeats', () => {
  expect(dateRanges(['2027-01-03', '2027-01-01', '2026-12-31', '2027-01-01'])).toEqual([
    { from: '2026-12-31', to: '2027-01-01' },
    { from: '2027-01-03', to: '2027-01-03' },
  ]);
});
