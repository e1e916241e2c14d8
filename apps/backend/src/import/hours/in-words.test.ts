import { addDays, describeHours, hoursOn } from '@winery-guide/rules';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { namedHolidays } from '../../holidays';
import { readHours } from '../../written-hours/read-hours';
import { hoursInWords } from './in-words';

const hours = fc.constantFrom(
  {},
  { open: '10:00', close: '17:00' },
  { open: '11:30', close: '00:00' },
  { open: '09:00', close: '18:00', breakStart: '12:00', breakEnd: '13:30' },
  { open: '10:00', close: '16:00', byAppointment: true },
  { byAppointment: true },
  { inDoubt: true },
);
const week = fc
  .tuple(fc.array(hours, { minLength: 3, maxLength: 3 }), fc.nat(7), fc.nat(7))
  .map(([kinds, ...cuts]) =>
    Array.from({ length: 7 }, (_, day) => ({ day, ...kinds[cuts.filter((cut) => cut <= day).length] })),
  );
const holiday = (name) => namedHolidays('US').find((day) => day.name === name);
const some = (arbitrary) => fc.oneof(fc.constant([]), fc.array(arbitrary, { maxLength: 1 }));
const withHours = (arbitrary) => fc.tuple(arbitrary, hours).map(([day, own]) => ({ ...day, ...own }));
const schedules = fc.record({
  hours: week,
  closedDates: fc.constant([]),
  seasons: some(week.map((own) => ({ from: '11-15', to: '03-31', hours: own }))),
  movingSeasons: some(
    week.map((own) => ({ from: holiday('Memorial Day'), to: holiday('Labor Day'), hours: own })),
  ),
  monthlyDays: some(withHours(fc.record({ nth: fc.constantFrom(2, -1), weekday: fc.nat(6) }))),
  holidays: some(withHours(fc.record({ on: fc.constantFrom(...namedHolidays('US')) }))),
});

const YEAR = Array.from({ length: 365 }, (_, day) => addDays('2027-01-01', day));
const READER = { locale: 'en-US', timezone: 'UTC' };
const daysOf = (schedule) => YEAR.map((date) => `${date} ${describeHours(hoursOn(schedule, date), READER)}`);

// People edit these words in an export, and then only the words count.
it('writes hours that are read back as they were, or not at all', () => {
  let read = 0;
  for (const schedule of fc.sample(schedules, { seed: 10, numRuns: 100 })) {
    const words = hoursInWords(schedule).join('; ');
    const reading = readHours(words);
    if ('unread' in reading) continue;
    expect(daysOf(reading.schedule), words).toEqual(daysOf(schedule));
    read++;
  }
  expect(read).toBeGreaterThan(80);
});
