import { nextDateOf } from '@winery-guide/rules';
import { holidaySchema, HOURS_LIMITS } from '@winery-guide/schemas';
import Holidays from 'date-holidays';
import { expect, it } from 'vitest';
import { countryOf, majorHolidays, namedHolidays, publicHolidays } from '.';

const names = (holidays) => holidays.map(({ name }) => name);

it.each([
  ['America/Los_Angeles', 'Thanksgiving', '2060-11-25'],
  ['America/New_York', 'Labor Day', '2060-09-06'],
  ['America/Toronto', 'Thanksgiving', '2060-10-11'],
  ['America/Vancouver', 'Victoria Day', '2060-05-24'],
  ['Europe/Paris', 'Ascension Day', '2060-05-27'],
  ['Europe/London', 'Summer bank holiday', '2060-08-30'],
  ['Asia/Tbilisi', 'Easter Sunday', '2060-04-25'],
  ['Australia/Adelaide', 'Australia Day', '2060-01-26'],
  ['Australia/Adelaide', 'New Year’s Day', '2060-01-01'],
])('%s has a rule for %s that holds for decades', (timezone, name, date) => {
  const holiday = publicHolidays(countryOf(timezone)).find((each) => each.name === name);
  expect(nextDateOf(holiday, '2060-01-01')).toBe(date);
});

it('lists the dates of a holiday that follows the moon, ten years ahead', () => {
  const year = new Date().getFullYear() + 10;
  const isMatariki = ({ name }) => name === 'Matariki';
  const { date } = new Holidays('NZ').getHolidays(year).find(isMatariki);
  expect(nextDateOf(publicHolidays('NZ').find(isMatariki), `${year}-01-01`)).toBe(date.slice(0, 10));
});

it('adds Easter to the major holidays, and the eves to those that staff choose from', () => {
  const added = (more, fewer) => names(more('US')).filter((name) => !names(fewer('US')).includes(name));
  expect(publicHolidays('US')).toHaveLength(11);
  expect(added(majorHolidays, publicHolidays)).toEqual(['Easter Sunday']);
  expect(added(namedHolidays, majorHolidays)).toEqual([
    'Day after Thanksgiving',
    'Christmas Eve',
    'New Year’s Eve',
  ]);
});

it('has none at sea', () => expect(publicHolidays(countryOf('Etc/GMT+5'))).toEqual([]));

it.each(['AR', 'AU', 'CH', 'CL', 'DE', 'ES', 'IL', 'IT', 'ZA'])(
  'a room in %s can store them all',
  (country) => {
    const holidays = namedHolidays(country);
    expect(holidaySchema.array().min(10).max(HOURS_LIMITS.holidays).parse(holidays)).toEqual(holidays);
  },
);
