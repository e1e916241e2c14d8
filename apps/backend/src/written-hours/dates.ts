import { MONTH_NAMES, monthNumberOf } from '@winery-guide/rules';
import { yearlyDaySchema, type YearlyDay } from '@winery-guide/schemas';
import { HOLIDAY_NAME, holidayNamed } from './holiday-names';
import { AND, anyOf, TO } from './patterns';
import { OSM_NTH_WEEKDAYS, readNthWeekdays } from './weekdays';

/** Part of every year, both ends included. */
export interface YearlyRange {
  from: YearlyDay;
  to: YearlyDay;
}

const SHORT_MONTHS = ['sept', ...MONTH_NAMES.map((name) => name.slice(0, 3))];
const LAST_DAYS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

export const MONTH = String.raw`(?:${anyOf(MONTH_NAMES.join(', '))}|${anyOf(SHORT_MONTHS.join(', '))}\.?)`;
// Not the hour of "Oct 10:00" or "Oct 10am".
export const DAY_NUMBER = String.raw`\d{1,2}(?:st|nd|rd|th)?(?![\da-z]|[:.]\d| ?(?:[ap](?:\.? ?m)?|noon)\b)`;
// Nor that of "Oct 10-5".
export const LONE_DAY_NUMBER = String.raw`${DAY_NUMBER}(?!${TO}(?:\d|noon|midnight))`;

export const ONE_DAY = `(?:${HOLIDAY_NAME}|${MONTH} ${OSM_NTH_WEEKDAYS}|${MONTH} ?${LONE_DAY_NUMBER}|${DAY_NUMBER} (?:of )?${MONTH})`;
const PARTS_OF_A_MONTH = { early: [1, 10], mid: [10, 20], late: [20, 31] } as const;
const PART_OF_MONTH = `(?:early|mid|late)[- ]${MONTH}`;
export const RANGE_END = `(?:${PART_OF_MONTH}|${HOLIDAY_NAME} weekend(?!s)|${ONE_DAY}|${MONTH})`;

const HOLIDAY_OR_SHORT = `(?:${HOLIDAY_NAME}|${anyOf('memorial, labou?r')})`;
export const HOLIDAY_WEEKENDS = `(?:${HOLIDAY_OR_SHORT}${AND}){0,8}${HOLIDAY_OR_SHORT} ${anyOf('weekends?')}`;

const twoDigits = (number: number): string => String(number).padStart(2, '0');

export function dateIn(month: number, day: number): YearlyDay | undefined {
  const exists = day >= 1 && day <= (LAST_DAYS[month - 1] ?? 0);
  return exists ? { kind: 'date', date: `${twoDigits(month)}-${twoDigits(day)}` } : undefined;
}

export function wholeMonths(first: number, last: number): YearlyRange {
  return { from: dateIn(first, 1)!, to: dateIn(last, LAST_DAYS[last - 1]!)! };
}

/** The months that are surely meant by a season with no dates. */
export const UNDATED = { summer: wholeMonths(6, 8), winter: wholeMonths(12, 2) };

export function monthIn(text: string): number {
  return (
    text
      .split(/[^a-z]+/)
      .map(monthNumberOf)
      .find(Boolean) ?? 0
  );
}

/** From a match of ONE_DAY. */
export function readDay(text: string, country: string): YearlyDay | undefined {
  if (!/\d/.test(text)) return holidayNamed(text, country);
  if (!text.includes('[')) return dateIn(monthIn(text), Number(/\d+/.exec(text)));
  const [only, another] = readNthWeekdays(text);
  return another
    ? undefined
    : yearlyDaySchema.safeParse({ kind: 'weekday', month: monthIn(text), ...only }).data;
}

/** A holiday's weekend runs from it to the nearest Saturday and Sunday. A fixed date has no certain one. */
function weekendOf(holiday: YearlyDay): YearlyDay[] | undefined {
  if (holiday.kind === 'date' || holiday.kind === 'listed') return undefined;
  const offset = holiday.offset ?? 0;
  const weekday = (('weekday' in holiday ? holiday.weekday : 0) + offset + 7) % 7;
  const toSunday = weekday < 4 ? -weekday : 7 - weekday;
  const moved = (days: number): YearlyDay =>
    days === 0 ? holiday : { ...holiday, name: `${holiday.name} weekend`, offset: offset + days };
  const [first, last] = [Math.min(0, toSunday - 1), Math.max(0, toSunday)];
  return Array.from({ length: last - first + 1 }, (_, index) => moved(first + index));
}

/** Every day of a match of HOLIDAY_WEEKENDS. */
export function readHolidayWeekends(text: string, country: string): (YearlyDay | undefined)[] {
  return text.match(new RegExp(HOLIDAY_OR_SHORT, 'g'))!.flatMap((name) => {
    const holiday = holidayNamed(name, country) ?? holidayNamed(`${name} day`, country);
    return holiday && weekendOf(holiday);
  });
}

/** The days that each "mid-March" or "late October" in a text may mean. */
export function partsOfMonthsIn(text: string): { from: string; to: string }[] {
  return (text.toLowerCase().match(new RegExp(PART_OF_MONTH, 'g')) ?? []).map((part) => {
    const month = monthIn(part);
    const days = PARTS_OF_A_MONTH[part.split(/[- ]/)[0] as keyof typeof PARTS_OF_A_MONTH];
    const [from, to] = days.map(
      (day) => `${twoDigits(month)}-${twoDigits(Math.min(day, LAST_DAYS[month - 1]!))}`,
    );
    return { from: from!, to: to! };
  });
}

function readEnd(text: string, end: keyof YearlyRange, country: string): YearlyDay | undefined {
  const [part] = partsOfMonthsIn(text);
  if (part) return { kind: 'date', date: part[end] };
  const month = monthNumberOf(text.replace('.', ''));
  if (month) return wholeMonths(month, month)[end];
  const day = readDay(text.replace(/ weekend$/, ''), country);
  return day && text.endsWith(' weekend') ? weekendOf(day)?.at(end === 'from' ? 0 : -1) : day;
}

/** From two matches of RANGE_END. */
export function readRange(first: string, last: string, country: string): YearlyRange | undefined {
  const [from, to] = [readEnd(first, 'from', country), readEnd(last, 'to', country)];
  return from && to && { from, to };
}
