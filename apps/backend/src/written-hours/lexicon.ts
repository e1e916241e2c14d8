import type { YearlyDay } from '@winery-guide/schemas';
import {
  dateIn,
  DAY_NUMBER,
  HOLIDAY_WEEKENDS,
  LONE_DAY_NUMBER,
  MONTH,
  monthIn,
  ONE_DAY,
  RANGE_END,
  readDay,
  readHolidayWeekends,
  readRange,
  wholeMonths,
  type YearlyRange,
} from './dates';
import { AND, anyOf, TO } from './patterns';
import { TIME } from './span';
import { GAP, type Meaning, type Token } from './token';
import * as words from './vocabulary';
import {
  EVERY_DAY,
  NTH_WEEKDAYS,
  NTH_WEEKENDS,
  OSM_NTH_WEEKDAYS,
  readNthWeekdays,
  readWeekdays,
  WEEKDAY_RANGE,
} from './weekdays';

/** Gives undefined to pass the words on to the rest of the lexicon. */
type Read = (match: string[], country: string) => Meaning | undefined;

const gap = (strength: number): Meaning => ({ kind: 'gap', strength });
const days = (numbers?: number[]): Meaning =>
  numbers ? { kind: 'days', days: numbers } : { kind: 'unknown' };
const times = (from = '', to = ''): Meaning => ({ kind: 'times', from, to });
const range = (dates: YearlyRange | undefined): Meaning | undefined =>
  dates && { kind: 'range', range: dates };
const dates = (each: (YearlyDay | undefined)[], vague = false): Meaning | undefined =>
  each.every((day) => day !== undefined) ? { kind: 'dates', dates: each, vague } : undefined;
const daysOfMonth = (text: string): (YearlyDay | undefined)[] =>
  (text.match(/\d+/g) ?? []).map((day) => dateIn(monthIn(text), Number(day)));

const rangeBetween: Read = ([, from = '', to = ''], country) => range(readRange(from, to, country));

function rangeInMonth([text = '', first = '', last = '']: string[]): Meaning | undefined {
  const [from, to] = daysOfMonth(text);
  return parseInt(first) < parseInt(last) ? range(from && to && { from, to }) : undefined;
}

const FALL = anyOf('fall, autumn');

/** At each place in the text, the first entry that fits is taken. */
const LEXICON: [pattern: string, meaning: Meaning | Read][] = [
  [words.CONTACT, { kind: 'advice' }],
  [words.OR_BY_APPOINTMENT, { kind: 'otherwise' }],
  [words.EXCEPT, { kind: 'except' }],
  [words.THE_ROOM, { kind: 'room' }],
  [words.ADVICE, { kind: 'advice' }],
  [':', gap(GAP.colon)],
  [String.raw`[([]`, gap(GAP.bracket)],
  [`[&/+]|${anyOf('and, or')}`, gap(GAP.and)],
  ['-+', gap(GAP.dash)],
  [`,|${anyOf('but')}`, gap(GAP.comma)],
  [String.raw`[\n)\]]`, gap(GAP.line)],
  ['[;|•·.!*]', gap(GAP.stop)],
  // "From May" gives no end, and "may" is also a verb.
  [`from (?!${RANGE_END}${TO})${RANGE_END}|may (?:be|close|change|differ)`, { kind: 'unknown' }],
  [words.FILLER, { kind: 'filler' }],
  [anyOf('open(?: house)?'), { kind: 'open' }],
  [words.CLOSED, { kind: 'closed' }],
  [words.ONLY_BY_APPOINTMENT, { kind: 'appointment', always: true }],
  [words.BY_APPOINTMENT, { kind: 'appointment', always: false }],
  [words.IN_DOUBT, { kind: 'doubt' }],
  [anyOf('only'), { kind: 'only' }],

  [anyOf('24/7, 24 hours'), times('00:00', '24:00')],
  [`(${TIME})${TO}(${TIME})`, ([, from, to]) => times(from, to)],
  [`between (?:the hours of )?(${TIME}) ?(?:and|&|-) ?(${TIME})`, ([, from, to]) => times(from, to)],
  [`(?:late )?${anyOf("until, '?till?")} (${TIME})(?! ${MONTH})`, ([, to = '']) => ({ kind: 'until', to })],

  [
    `${NTH_WEEKDAYS}|${OSM_NTH_WEEKDAYS}`,
    ([text = '']) => ({ kind: 'monthly', days: readNthWeekdays(text) }),
  ],
  [
    NTH_WEEKENDS,
    ([text = '']) => ({ kind: 'weekends', counts: readNthWeekdays(text).map(({ nth }) => nth) }),
  ],
  [anyOf('holiday mondays?, monday holidays'), { kind: 'holidays', which: 'mondays' }],
  [WEEKDAY_RANGE, ([text = '']) => days(readWeekdays(text))],
  [words.DAILY, days(EVERY_DAY)],
  [anyOf('week ?days?, wkdays?'), days([1, 2, 3, 4, 5])],
  [anyOf('week-?ends?, wke?nds?, s ?[-&/] ?s'), days([6, 0])],

  [`(${MONTH})${TO}(${MONTH})(?= ${OSM_NTH_WEEKDAYS})`, rangeBetween],
  [`(${RANGE_END})${TO}(?:(?:the )?end of )?(${RANGE_END})`, rangeBetween],
  [`${MONTH} ?(${DAY_NUMBER})${TO}(${DAY_NUMBER})`, rangeInMonth],
  [`${MONTH} ?${DAY_NUMBER}(?:${AND}${LONE_DAY_NUMBER})+`, ([text = '']) => dates(daysOfMonth(text))],
  [
    `(christmas|new year'?s) eve${AND}day(?! after)`,
    ([, feast], country) => dates([readDay(`${feast} eve`, country), readDay(`${feast} day`, country)]),
  ],
  // Nobody agrees on which days those are.
  [HOLIDAY_WEEKENDS, ([text = ''], country) => dates(readHolidayWeekends(text, country), true)],
  [ONE_DAY, ([text = ''], country) => dates([readDay(text, country)]) ?? { kind: 'unknown' }],
  [MONTH, ([text = '']) => range(wholeMonths(monthIn(text), monthIn(text)))],
  [anyOf(`spring${TO}${FALL}, summers?(?: ?time| months| season)?`), { kind: 'season', name: 'summer' }],
  [anyOf(`${FALL}${TO}spring, winters?(?: ?time| months| season)?`), { kind: 'season', name: 'winter' }],
  [anyOf(`spring, ${FALL}`), { kind: 'season', name: 'spring or fall' }],
  [words.REST_OF_YEAR, { kind: 'season', name: 'rest of the year' }],
  [words.ALL_YEAR, { kind: 'season', name: 'all year' }],
  [words.PUBLIC_HOLIDAYS, { kind: 'holidays', which: 'public' }],
  [words.SOME_HOLIDAYS, { kind: 'holidays', which: 'unnamed' }],

  [words.AMENITY, { kind: 'amenity' }],
  [words.ANOTHER_SUBJECT, { kind: 'subject' }],
  [String.raw`${TIME}(?![a-z])|[\p{L}\p{N}']+`, { kind: 'unknown' }],
];
const ENTRIES = LEXICON.map(([pattern, meaning]) => ({ pattern: new RegExp(pattern, 'uy'), meaning }));

/** With single spaces, and plain dashes, quotes and line ends. */
export function plainSpelling(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/\s+/g, (space) => (/[\r\n]/.test(space) ? '\n' : ' '))
    .trim();
}

function tokenAt(text: string, start: number, country: string): Token {
  for (const { pattern, meaning } of ENTRIES) {
    pattern.lastIndex = start;
    const match = pattern.exec(text);
    const found = match && (typeof meaning === 'function' ? meaning(match, country) : meaning);
    if (found) return { start, end: pattern.lastIndex, ...found };
  }
  return { kind: 'unknown', start, end: start + 1 };
}

/** Takes text in its plain spelling. */
export function tokensOf(text: string, country: string): Token[] {
  // Other capitals can change their length, and tokens point into the text.
  const lowerCase = text.replace(/[A-ZÉ]+/g, (capitals) => capitals.toLowerCase());
  const tokens: Token[] = [];
  for (let position = 0; position < text.length; position = tokens.at(-1)!.end) {
    tokens.push(tokenAt(lowerCase, text[position] === ' ' ? position + 1 : position, country));
  }
  return tokens;
}
