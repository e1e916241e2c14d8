import { describe, expect, it } from 'vitest';
import { dayHoursSchema, scheduleSchema, weekSchema } from './hours';
import { minutesUntil } from './minutes';
import { faults, week } from './testing/faults';

const faultyFields = (open, close, breakStart, breakEnd) =>
  Object.keys(faults(dayHoursSchema, { day: 1, open, close, breakStart, breakEnd }));

describe('a day', () => {
  it.each([
    [null, null],
    ['10:00', '17:00'],
    ['18:00', '02:00'],
    ['00:00', '00:00'],
    ['10:00', '17:00', '12:00', '13:00'],
    ['18:00', '03:00', '23:30', '00:30'],
    ['00:00', '00:00', '04:00', '06:00'],
  ])('may run from %s to %s', (...times) => expect(faultyFields(...times)).toEqual([]));

  it.each([
    ['close', '10:00', null],
    ['open', null, '17:00'],
    ['close', '10:00', '10:00'],
    ['open', '9:00', '17:00'],
    ['close', '10:00', '24:00'],
    ['breakEnd', '10:00', '17:00', '12:00', null],
    ['breakStart', '10:00', '17:00', null, '13:00'],
    ['breakStart', null, null, '12:00', '13:00'],
    ['breakEnd', '10:00', '17:00', '13:00', '12:00'],
    ['breakEnd', '10:00', '17:00', '10:00', '11:00'],
    ['breakEnd', '10:00', '17:00', '16:00', '17:00'],
    ['breakEnd', '10:00', '17:00', '18:00', '19:00'],
  ])('has a fault on %s from %s to %s', (field, ...times) => expect(faultyFields(...times)).toEqual([field]));
});

it('a week holds each day once, in any order', () => {
  expect(weekSchema.safeParse(week().reverse()).success).toBe(true);
  expect(weekSchema.safeParse(week().slice(1)).success).toBe(false);
  expect(weekSchema.safeParse(week({ day: 1 })).success).toBe(false);
});

it('a season may name 29 February, but no day that never comes', () => {
  const seasons = [{ from: '02-29', to: '04-31', hours: week() }];
  expect(faults(scheduleSchema, { hours: week(), seasons })).toEqual({
    'seasons.0.to': 'Enter a day as MM-DD',
  });
});

it('a schedule past a limit is told the limit', () => {
  const seasons = Array(13).fill({ from: '01-01', to: '01-02', hours: week() });
  expect(
    faults(scheduleSchema, { hours: week(), seasons, closedDates: Array(401).fill('2027-01-01') }),
  ).toEqual({
    seasons: 'At most 12 seasons',
    closedDates: 'At most 400 closed dates',
  });
});

it('counts minutes forward, across midnight', () => {
  expect([
    minutesUntil('10:00', '10:30'),
    minutesUntil('23:00', '01:00'),
    minutesUntil('00:00', '00:00'),
  ]).toEqual([30, 120, 1440]);
});
