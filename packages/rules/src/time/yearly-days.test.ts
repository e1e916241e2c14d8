import { expect, it } from 'vitest';
import { MEMORIAL_DAY, THANKSGIVING } from '../testing/holidays';
import { dateOfDay, dayOfDate } from './calendar';
import { fallsOn, nextDateOf, sameYearlyDay } from './yearly-days';

it.each([
  [THANKSGIVING, ['2027-11-25', '2028-11-23', '2029-11-22', '2030-11-28']],
  [{ ...THANKSGIVING, offset: 1 }, ['2029-11-23', '2030-11-29']],
  [MEMORIAL_DAY, ['2026-05-25', '2027-05-31']],
  [{ kind: 'weekday', month: 2, weekday: 2, nth: -1 }, ['2027-02-23', '2028-02-29']],
  [{ kind: 'weekdayFrom', date: '05-18', weekday: 1 }, ['2026-05-18', '2027-05-24']],
  [{ kind: 'easter' }, ['2008-03-23', '2027-03-28', '2031-04-13', '2038-04-25', '2049-04-18', '2076-04-19']],
  [{ kind: 'easter', offset: -2 }, ['2029-03-30']],
  [{ kind: 'orthodoxEaster' }, ['2026-04-12', '2027-05-02', '2028-04-16']],
  [{ kind: 'date', date: '01-01', offset: -1 }, ['2027-12-31']],
  [{ kind: 'listed', dates: ['2027-06-25', '2028-07-14'] }, ['2027-06-25', '2028-07-14']],
])('%j falls on %j, and on no other day of those years', (rule, dates) => {
  for (const date of dates) {
    const newYear = `${date.slice(0, 4)}-01-01`;
    const year = Array.from({ length: 365 }, (_, day) => dayOfDate(newYear) + day);
    expect(year.filter((day) => fallsOn(rule, day)).map(dateOfDay)).toEqual([date]);
    expect(nextDateOf(rule, newYear)).toBe(date);
  }
});

it('waits for a leap year for 29 February, and finds nothing past a list’s end', () => {
  expect(nextDateOf({ kind: 'date', date: '02-29' }, '2029-01-01')).toBe('2032-02-29');
  const festival = { kind: 'listed', dates: ['2027-09-17', '2027-09-18'] };
  expect(['2027-09-18', '2027-09-19'].map((from) => nextDateOf(festival, from))).toEqual([
    '2027-09-18',
    undefined,
  ]);
});

it('knows one day by two rules', () => {
  expect(sameYearlyDay(MEMORIAL_DAY, { kind: 'weekdayFrom', date: '05-25', weekday: 1 })).toBe(true);
  expect(sameYearlyDay(THANKSGIVING, { ...THANKSGIVING, nth: -1 })).toBe(false);
});
