import { expect, it } from 'vitest';
import { scheduleSchema } from './hours';
import { faults, week } from './testing/faults';

const hours = week();
const easter = { kind: 'easter' };

it.each([
  [{ holidays: [{ on: { kind: 'date', date: '02-30' } }] }, 'holidays.0.on.date'],
  [{ holidays: [{ on: { kind: 'weekday', month: 5, weekday: 1, nth: 5 } }] }, 'holidays.0.on.nth'],
  [{ holidays: [{ on: { ...easter, offset: 400 } }] }, 'holidays.0.on.offset'],
  [{ holidays: [{ on: easter, inDoubt: true, open: '10:00', close: '14:00' }] }, 'holidays.0.inDoubt'],
  [{ holidays: Array(41).fill({ on: easter }) }, 'holidays'],
  [{ movingSeasons: [{ from: { kind: 'listed', dates: [] }, to: easter, hours }] }, 'movingSeasons.0.from'],
  [{ monthlyDays: [{ nth: 2, weekday: 6, months: [] }] }, 'monthlyDays.0.months'],
  [{ dateHours: [{ date: '2027-07-04', open: '10:00' }] }, 'dateHours.0.close'],
  [{ dateHours: Array(2).fill({ date: '2027-07-04' }) }, 'dateHours'],
])('refuses fault %# on its field', (part, field) => {
  expect(Object.keys(faults(scheduleSchema, { hours, ...part }))).toEqual([field]);
});
