import { LAST, type Holiday } from '@winery-guide/schemas';
import { anyOf } from './patterns';

const onDate = (name: string, date: string): Holiday => ({ name, kind: 'date', date });
const onMonday = (name: string, nth: 1 | 2 | 3 | typeof LAST, month: number): Holiday => ({
  name,
  kind: 'weekday',
  month,
  weekday: 1,
  nth,
});

const THANKSGIVING: Holiday = { name: 'Thanksgiving', kind: 'weekday', month: 11, weekday: 4, nth: 4 };

/** How a holiday is written and, where the name means other days elsewhere, the countries that it holds in. */
const HOLIDAYS: [written: string, holiday: Holiday, countries?: string[]][] = [
  ['(?:christmas|x-?mas) eve', onDate('Christmas Eve', '12-24')],
  ['(?:christmas|x-?mas)(?: day)?', onDate('Christmas Day', '12-25')],
  ['boxing day', onDate('Boxing Day', '12-26')],
  ["new year'?s? eve|nye", onDate('New Year’s Eve', '12-31')],
  ["new year'?s?(?: day)?", onDate('New Year’s Day', '01-01')],
  ['good friday', { name: 'Good Friday', kind: 'easter', offset: -2 }],
  ['easter monday', { name: 'Easter Monday', kind: 'easter', offset: 1 }],
  ['easter(?: sunday| day)?', { name: 'Easter Sunday', kind: 'easter' }],
  [
    'day after thanksgiving|black friday',
    { ...THANKSGIVING, name: 'Day after Thanksgiving', offset: 1 },
    ['US'],
  ],
  ['thanksgiving(?: day)?', THANKSGIVING, ['US']],
  ['thanksgiving(?: day)?', onMonday('Thanksgiving', 2, 10), ['CA']],
  ['(?:mlk|martin luther king)(?: jr\\.?)?(?: day)?', onMonday('Martin Luther King Jr. Day', 3, 1)],
  ["president'?s'? day", onMonday('Presidents’ Day', 3, 2), ['US']],
  ['memorial day', onMonday('Memorial Day', LAST, 5), ['US']],
  ['independence day|fourth of july', onDate('Independence Day', '07-04'), ['US']],
  ['juneteenth', onDate('Juneteenth', '06-19')],
  ['labou?r day', onMonday('Labor Day', 1, 9), ['US', 'CA']],
  ['columbus day', onMonday('Columbus Day', 2, 10), ['US']],
  ["veteran'?s'? day", onDate('Veterans Day', '11-11'), ['US']],
  [
    "mother'?s day",
    { name: 'Mother’s Day', kind: 'weekday', month: 5, weekday: 0, nth: 2 },
    ['US', 'CA', 'AU', 'NZ'],
  ],
  ['victoria day', { name: 'Victoria Day', kind: 'weekdayFrom', date: '05-18', weekday: 1 }, ['CA']],
  ['canada day', onDate('Canada Day', '07-01')],
  ['anzac day', onDate('Anzac Day', '04-25')],
];
const NAMES = HOLIDAYS.map(([written, holiday, countries]) => ({
  pattern: new RegExp(`^(?:${written})$`),
  holiday,
  countries,
}));

export const HOLIDAY_NAME = anyOf(HOLIDAYS.map(([written]) => written).join(', '));

export function holidayNamed(text: string, country: string): Holiday | undefined {
  return NAMES.find(({ pattern, countries }) => (countries?.includes(country) ?? true) && pattern.test(text))
    ?.holiday;
}
