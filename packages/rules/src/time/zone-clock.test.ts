import fc from 'fast-check';
import { expect, it } from 'vitest';
import { NEW_YORK } from '../testing/content';
import { MINUTE_MS } from './calendar';
import { instantAt, localDate, localTime, zoneClock } from './zone-clock';

const ZONES = [
  NEW_YORK,
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'America/Santiago',
  'America/St_Johns',
  'UTC',
];

it.each(ZONES)('reads the clock of %s as Intl does, and back again', (timeZone) => {
  const intl = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const minutes = fc.integer({ min: Date.UTC(2026, 0) / MINUTE_MS, max: Date.UTC(2029, 0) / MINUTE_MS });
  const property = fc.property(minutes, (minute) => {
    const instant = minute * MINUTE_MS;
    const [date, time] = [localDate(timeZone, instant), localTime(timeZone, instant)];
    expect(`${date} ${time}`).toBe(intl.format(instant));
    expect(intl.format(instantAt(timeZone, date, time))).toBe(`${date} ${time}`);
  });
  fc.assert(property, { seed: 1 });
});

it.each([
  ['a skipped time moves forward', NEW_YORK, '2027-03-14', '02:30', '2027-03-14T03:30:00-04:00'],
  [
    'a skipped midnight stays on its day',
    'America/Santiago',
    '2027-09-05',
    '00:00',
    '2027-09-05T01:00:00-03:00',
  ],
  ['a repeated time is the first', NEW_YORK, '2027-11-07', '01:30', '2027-11-07T01:30:00-04:00'],
  ['a later time that day has the new offset', NEW_YORK, '2027-11-07', '10:00', '2027-11-07T10:00:00-05:00'],
])('%s', (_, timezone, date, time, instant) =>
  expect(instantAt(timezone, date, time)).toBe(Date.parse(instant)),
);

it('finds the next clock change to the minute', () => {
  const clock = zoneClock(NEW_YORK);
  const spring = Date.parse('2027-03-14T07:00:00Z');
  expect(clock.nextChange(Date.UTC(2027, 0), spring)).toBe(spring);
  expect(clock.nextChange(Date.UTC(2027, 0), spring - 1)).toBeUndefined();
  expect(clock.nextChange(spring, Date.UTC(2028, 0))).toBe(Date.parse('2027-11-07T06:00:00Z'));
});
