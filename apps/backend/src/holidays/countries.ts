import { sameYearlyDay } from '@winery-guide/rules';
import type { Holiday } from '@winery-guide/schemas';
import { getCountryForTimezone } from 'countries-and-timezones';
import { LRUCache } from 'lru-cache';
import { readTable, type TableEntry } from './table';

const EASTER: Holiday = { name: 'Easter Sunday', kind: 'easter' };
const EVES: Holiday[] = [
  { name: 'Christmas Eve', kind: 'date', date: '12-24' },
  { name: 'New Year’s Eve', kind: 'date', date: '12-31' },
];

const tables = new LRUCache<string, TableEntry[]>({ max: 250, memoMethod: (country) => readTable(country) });

function holidaysOf(country: string | undefined, wanted: (entry: TableEntry) => boolean): Holiday[] {
  return (country ? tables.memo(country) : []).filter(wanted).map(({ holiday }) => holiday);
}

const isMajor = ({ holiday, isPublic }: TableEntry): boolean => isPublic || holiday.name === EASTER.name;

/** As an ISO code. A zone at sea has none. */
export function countryOf(timezone: string): string | undefined {
  return getCountryForTimezone(timezone)?.id;
}

export function publicHolidays(country: string | undefined): Holiday[] {
  return holidaysOf(country, ({ isPublic }) => isPublic);
}

/** What "major holidays" may mean. Easter is seldom a public holiday, since it is a Sunday anyway. */
export function majorHolidays(country: string | undefined): Holiday[] {
  const major = holidaysOf(country, isMajor);
  return major.some(({ kind }) => kind === 'easter') ? including(major, [EASTER]) : major;
}

/** Those that staff choose from: the major ones, and the days beside them on which many rooms close early. */
export function namedHolidays(country: string | undefined): Holiday[] {
  const afterThanksgiving = holidaysOf(country, ({ holiday }) => holiday.name === 'Day after Thanksgiving');
  return including(majorHolidays(country), [...afterThanksgiving, ...EVES]);
}

function including(holidays: Holiday[], more: Holiday[]): Holiday[] {
  return [...holidays, ...more.filter((added) => !holidays.some((holiday) => sameYearlyDay(holiday, added)))];
}
