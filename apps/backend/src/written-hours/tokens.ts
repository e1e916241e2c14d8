import type { DateRange } from '@winery-guide/rules';
import { MINUTES_A_DAY } from '@winery-guide/schemas';
import { DATES_PATTERN, readDates } from './dates';
import { readSpan, TIME_PATTERN, type Span } from './span';
import { quoted } from '../quoted';
import { UnreadableHours } from './unreadable';

// opening_hours makes sense of nearly anything, often wrongly: it reads "1-5pm" as 01:00-17:00. So it is
// handed only what is listed here, in one spelling.

export type Token =
  | { kind: 'days'; days: number[] }
  | { kind: 'dates'; dates: DateRange }
  | { kind: 'span'; span: Span }
  | { kind: 'closed' | 'appointment' | 'otherwise' | 'comma' | 'semicolon' };

export const WEEKDAYS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const DAY = String.raw`((?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun?|mon?|tu(?:es?)?|we(?:ds?)?|th(?:u(?:rs?)?)?|fri?|sat?|[mwf])(?![a-z])\.?`;
const APPOINTMENT = String.raw`(?:(?:by|on) (?:appointments?|appt\.?|reservations?)(?: only)?|(?:appointments?|appt\.?|reservations?) only)`;
const OTHERWISE = String.raw`\|\| ?"?(?:or )?|[,;]? ?"?(?:or|otherwise|(?:all )?other (?:times|days):?) `;
const FIXED_HOLIDAYS: [RegExp, string][] = [
  [/christmas eve/g, 'dec 24'],
  [/christmas(?: day)?/g, 'dec 25'],
  [/new year['’]?s eve/g, 'dec 31'],
  [/new year['’]?s day/g, 'jan 1'],
];

function daysBetween(first: string, last: string): number[] {
  const [from = 0, to = 0] = [first, last].map((name) =>
    WEEKDAYS.findIndex((day) => day.toLowerCase().startsWith(name.slice(0, 2))),
  );
  return EVERY_DAY.slice(0, ((to - from + 7) % 7) + 1).map((offset) => (from + offset) % 7);
}

function refuse(reason: string): () => never {
  return () => {
    throw new UnreadableHours(reason);
  };
}

const VOCABULARY: [string, (match: RegExpExecArray) => Token[]][] = [
  [`(?:${OTHERWISE})${APPOINTMENT}"?`, () => [{ kind: 'otherwise' }]],
  [String.raw`[ :]|(?:open|hours|from|year[- ]round)\b`, () => []],
  [String.raw`[,&/]|and\b`, () => [{ kind: 'comma' }]],
  [String.raw`[;|•·().]`, () => [{ kind: 'semicolon' }]],
  [String.raw`24/7|24 hours`, () => [{ kind: 'span', span: { start: 0, end: MINUTES_A_DAY } }]],
  [
    `(${TIME_PATTERN})-(${TIME_PATTERN})(?![\\d:])`,
    ([, from = '', to = '']) => [{ kind: 'span', span: readSpan(from, to) }],
  ],
  [
    `${DAY}(?:-${DAY})?`,
    ([, first = '', last = first]) => [{ kind: 'days', days: daysBetween(first, last) }],
  ],
  [
    String.raw`(?:daily|every ?day|(?:7|seven) days(?: a week)?)\b`,
    () => [{ kind: 'days', days: EVERY_DAY }],
  ],
  [String.raw`weekdays\b`, () => [{ kind: 'days', days: daysBetween('mo', 'fr') }]],
  [String.raw`weekends?\b`, () => [{ kind: 'days', days: daysBetween('sa', 'su') }]],
  [DATES_PATTERN, (match) => [{ kind: 'dates', dates: readDates(match) }]],
  [String.raw`(?:closed|off)\b`, () => [{ kind: 'closed' }]],
  [String.raw`except\b`, () => [{ kind: 'semicolon' }, { kind: 'closed' }]],
  [`"?${APPOINTMENT}"?`, () => [{ kind: 'appointment' }]],
  [String.raw`(?:on|in)\b`, () => []],
  [
    String.raw`(?:ph|sh|(?:\w+ )?holidays?|easter|thanksgiving)\b`,
    refuse('such holidays have no fixed date'),
  ],
  [String.raw`\S*(?:sunset|sunrise|dusk|dawn)`, refuse('they follow the sun')],
  [`(?:${TIME_PATTERN})(?:\\+|-(?:late|close))`, refuse('there is no closing time')],
  [
    String.raw`\[|\d(?:st|nd|rd|th)\b|(?:first|second|third|last) ${DAY}`,
    refuse('they name only some weeks of a month'),
  ],
];
const READERS = VOCABULARY.map(([pattern, read]) => ({ pattern: new RegExp(pattern, 'y'), read }));

export function plainSpelling(typed: string): string {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[“”]/g, '"')
    .replace(/\n/g, ';')
    .replace(/\s+/g, ' ')
    .replace(/ ?[\p{Pd}−] ?| (?:to|through|thru|until|till?) /gu, '-')
    .replace(/\b12(?::00)? ?(noon|midnight)/g, '$1');
  return FIXED_HOLIDAYS.reduce((dated, [name, date]) => dated.replace(name, date), text);
}

/** Takes text in its plain spelling. */
export function tokensOf(text: string): Token[] {
  const tokens: Token[] = [];
  for (let position = 0; position < text.length;) {
    const start = position;
    for (const { pattern, read } of READERS) {
      pattern.lastIndex = start;
      const match = pattern.exec(text);
      if (!match) continue;
      tokens.push(...read(match));
      position = pattern.lastIndex;
      break;
    }
    if (position === start) throw new UnreadableHours(`${quoted(text.slice(start))} is not a day or a time`);
  }
  return tokens;
}
