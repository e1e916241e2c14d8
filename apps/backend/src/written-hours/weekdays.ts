import { LAST, type MonthlyDay } from '@winery-guide/schemas';
import { AND, anyOf, TO } from './patterns';

export const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export type NthWeekday = Pick<MonthlyDay, 'nth' | 'weekday' | 'ofWeekend'>;

// "T" alone is Tuesday only where Wednesday or Thursday follows.
export const WEEKDAY = String.raw`(?:${anyOf("(?:sun|mon|tues|wednes|thurs|fri|satur)day(?:'?s)?")}|${anyOf(`
  sun?, mon?, tu(?:es?)?, we(?:ds?)?, th(?:u(?:rs?|s)?|rs?)?,
  fri?, sat?, [mwf], t(?= ?[-,/&] ?(?:w|th))`)}\.?)`;

const ORDINALS = ['first|1st', 'second|2nd', 'third|3rd', 'fourth|4th', 'fifth|5th'];
const ORDINAL = anyOf([...ORDINALS, 'last'].join(', '));

export const WEEKDAY_RANGE = `${WEEKDAY}(?:${TO}${WEEKDAY})*`;
const nthOf = (what: string): string =>
  `${ORDINAL}(?:${AND}${ORDINAL}){0,4} ${what}(?: (?:of |in )?(?:the|each|every) month| monthly)?`;
export const NTH_WEEKDAYS = nthOf(WEEKDAY);
export const NTH_WEEKENDS = nthOf(`(?:(?<!last )full )?${anyOf('weekends?')}`);
export const OSM_NTH_WEEKDAYS = String.raw`${WEEKDAY}\[(?:-1|[1-5])(?:,(?:-1|[1-5]))*\]`;

const EACH_WEEKDAY = new RegExp(`(?<![a-z\\d'])${WEEKDAY}`, 'g');

function weekdaysIn(text: string): number[] {
  return (text.match(EACH_WEEKDAY) ?? []).map((name) =>
    WEEKDAYS.findIndex((day) => day.toLowerCase().startsWith(name.replace('.', '').slice(0, 2))),
  );
}

/** "Fri-Mon" is a range, but "Mon-Wed-Fri" is a list. */
export function readWeekdays(text: string): number[] | undefined {
  const named = weekdaysIn(text);
  if (named.length !== 2) return named;
  const [from = 0, to = 0] = named;
  if (from === to) return undefined;
  return EVERY_DAY.slice(0, ((to - from + 7) % 7) + 1).map((offset) => (from + offset) % 7);
}

export function readNthWeekdays(text: string): NthWeekday[] {
  const [weekday = 0] = weekdaysIn(text);
  const numbers = text.includes('[')
    ? (text.match(/-?\d/g) ?? []).map(Number)
    : ORDINALS.flatMap((ordinal, index) => (new RegExp(ordinal).test(text) ? index + 1 : []));
  return [...numbers, ...(text.includes('last') ? [LAST] : [])].map(
    (nth) => ({ nth, weekday }) as NthWeekday,
  );
}
