import { expect, it } from 'vitest';
import { describeDay, isOpenAt, labelText, openingLabel, wineryDay } from '../opening';
import { AMERICAN, BRITISH, NEW_YORK, roomOpen } from '../testing/content';
import { formatZonedTime } from './format';
import { localTime } from './zone-clock';

const [WINTER, SUMMER] = ['2027-01-15T20:00Z', '2027-07-15T20:00Z'].map(Date.parse);

it.each([
  [NEW_YORK, SUMMER, { ...BRITISH, uses24HourClock: false }, '4 pm GMT-4'],
  [NEW_YORK, SUMMER, { locale: 'fr-FR', timezone: 'Europe/Paris' }, '16:00 GMT-4'],
  ['Australia/Adelaide', WINTER, AMERICAN, '6:30 AM GMT+10:30'],
  ['Europe/London', WINTER, AMERICAN, '8 PM GMT'],
  ['Europe/Paris', SUMMER, BRITISH, '22:00 CEST'],
  ['Europe/Kyiv', SUMMER, AMERICAN, '11 PM GMT+3'],
  ['Europe/London', WINTER, { ...AMERICAN, timezone: 'GMT+05:30' }, '8 PM GMT'],
])('names %s in full', (timezone, instant, reader, written) => {
  expect(formatZonedTime(timezone, instant, reader)).toBe(written);
});

it.each([
  ['Europe/Kyiv', '22:00', '23:00'],
  ['America/Ciudad_Juarez', '13:00', '14:00'],
  ['America/Coyhaique', '17:00', '17:00'],
  ['Pacific/Kanton', '09:00', '09:00'],
])('reads the clock of %s, which older phones lack', (timezone, ...times) => {
  expect([WINTER, SUMMER].map((instant) => localTime(timezone, instant))).toEqual(times);
});

it('calls nothing open or closed in a zone that the device has never heard of', () => {
  const winery = { timezone: 'Europe/Atlantis', rooms: [roomOpen('00:00', '00:00')] };
  expect(labelText(openingLabel(winery, WINTER, BRITISH))).toBe('Call ahead');
  expect(describeDay(winery, WINTER, BRITISH)).toBe('Call ahead');
  expect(isOpenAt(winery, WINTER)).toBe(false);
  expect(wineryDay(winery, '2027-01-15')).toEqual({ spans: [], otherwise: 'inDoubt' });
  expect(formatZonedTime(winery.timezone, WINTER, BRITISH)).toBe('20:00 GMT');
});

it.runIf(process.env.HERMES_PLATFORM === 'ios')('runs under an Intl that has the phone’s faults', () => {
  const format = new Intl.DateTimeFormat('en-GB', { timeZone: NEW_YORK, timeZoneName: 'short' });
  expect(format.formatToParts(SUMMER)).toContainEqual({ type: 'timeZoneName', value: 'GMT' });
  expect(() => new Intl.DateTimeFormat('en', { timeZone: 'Europe/Kyiv' })).toThrow(RangeError);
});
