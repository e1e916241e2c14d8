import type { YearlyDay } from '@winery-guide/schemas';
import type { YearlyRange } from './dates';
import type { NthWeekday } from './weekdays';

/** How firmly a mark parts the words on its two sides. A colon binds them. */
export const GAP = { colon: -1, none: 0, bracket: 1, and: 2, dash: 3, comma: 4, line: 5, stop: 6 };

export type SeasonName = 'summer' | 'winter' | 'spring or fall' | 'rest of the year' | 'all year';
export type HolidayGroup = 'public' | 'unnamed' | 'mondays';

type When =
  | { kind: 'days'; days: number[] }
  | { kind: 'monthly'; days: NthWeekday[] }
  | { kind: 'dates'; dates: YearlyDay[]; vague?: boolean }
  | { kind: 'holidays'; which: HolidayGroup }
  | { kind: 'range'; range: YearlyRange }
  | { kind: 'season'; name: SeasonName };

type What =
  | { kind: 'times'; from: string; to: string }
  | { kind: 'until'; to: string }
  | { kind: 'appointment'; always: boolean }
  | { kind: 'closed' | 'doubt' };

export type Meaning =
  | When
  | What
  | { kind: 'weekends'; counts: NthWeekday['nth'][] }
  | { kind: 'gap'; strength: number }
  | { kind: 'except' | 'only' | 'otherwise' | 'room' | 'open' | 'filler' }
  | { kind: 'subject' | 'amenity' | 'advice' | 'unknown' };

export type Token = Meaning & { start: number; end: number };

export const isA =
  (...kinds: Token['kind'][]) =>
  (token: Token | undefined): boolean =>
    token !== undefined && kinds.includes(token.kind);

export const isSeason = isA('range', 'season');
export const isDay = isA('days', 'monthly', 'dates', 'holidays');
export const isWhen = (token: Token | undefined): boolean => isDay(token) || isSeason(token);
export const isWhat = isA('times', 'until', 'appointment', 'closed', 'doubt');

export function wordingOf(tokens: Token[], text: string): string {
  return text.slice(tokens[0]?.start ?? 0, tokens.at(-1)?.end ?? 0);
}
