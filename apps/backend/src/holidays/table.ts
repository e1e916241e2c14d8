import type { Holiday } from '@winery-guide/schemas';
import type { default as Holidays, HolidaysTypes } from 'date-holidays';
import { createRequire } from 'node:module';
import { ruleFor } from './rule';

/** Enough for a date to fall on every weekday, which tells one rule from another. */
const YEARS = 15;

export interface TableEntry {
  holiday: Holiday;
  isPublic: boolean;
}

/** As the library documents a rule. Its own type has no members. */
type Rule = HolidaysTypes.HolidayOptions & { rule: string; active?: { to?: Date }[] };
const rulesOf = (calendar: Holidays): Rule[] => calendar.getRules() as unknown as Rule[];

/** A country's calendar, with what most of its states keep: Canada's Thanksgiving is listed only by province. */
function calendarOf(country: string): Holidays {
  // Loaded at first use, which spares most commands its 25 MB.
  const Calendar = createRequire(import.meta.url)('date-holidays') as typeof Holidays;
  const calendar = new Calendar(country, { languages: [`en-${country.toLowerCase()}`, 'en'] });
  const national = new Set(rulesOf(calendar).map(({ name }) => JSON.stringify(name)));
  const states = Object.keys(calendar.getStates(country) ?? {});
  const regional = states
    .flatMap((state) => rulesOf(new Calendar(country, state)))
    .filter(({ type, active }) => type === 'public' && !active?.at(-1)?.to)
    .filter(({ name }) => !national.has(JSON.stringify(name)));
  for (const kept of regional) {
    const keepers = regional.filter(({ rule }) => rule === kept.rule).length;
    if (keepers * 2 > states.length) calendar.setHoliday(kept.rule, { name: kept.name, type: 'public' });
  }
  return calendar;
}

/** Offices take Monday off for a holiday on a weekend, but a tasting room goes by the day itself. */
function dateKept({ date, rule }: HolidaysTypes.Holiday): string {
  const [, itself = date.slice(5, 10)] = /^(\d\d-\d\d) (?:and )?if (?:saturday|sunday)/.exec(rule) ?? [];
  return `${date.slice(0, 4)}-${itself}`;
}

/** The holidays of date-holidays as rules of our own, in the year's order. Days off in lieu are left out. */
export function readTable(country: string): TableEntry[] {
  const calendar = calendarOf(country);
  const years = Array.from({ length: YEARS }, (_, ahead) => new Date().getUTCFullYear() - 1 + ahead);
  const days = years
    .flatMap((year) => calendar.getHolidays(year))
    .filter(({ substitute, rule }) => !substitute && !rule.startsWith('substitutes'));
  return [...new Set(days.map(({ name }) => name))].map((name) => {
    const own = days.filter((day) => day.name === name);
    const dates = [...new Set(own.map(dateKept))];
    return {
      holiday: {
        ...ruleFor(dates, years),
        name: name.replace(/(?<!Labor )Thanksgiving Day/, 'Thanksgiving'),
      },
      isPublic: own.some(({ type }) => type === 'public'),
    };
  });
}
