import type { YearlyDay } from '@winery-guide/schemas';
import type { YearlyRange } from './dates';
import type { Group, Word } from './grouping';
import { overlap, type Span } from './span';
import { GAP, isA, isDay, isSeason, type HolidayGroup, type SeasonName } from './token';
import { refuse } from './unreadable';
import { EVERY_DAY, type NthWeekday } from './weekdays';

/** What holds on a day. */
export interface Verdict {
  status: 'open' | 'closed' | 'appointment' | 'doubt';
  spans: Span[];
}

export type On =
  | { kind: 'week'; days?: number[] }
  | { kind: 'monthly'; days: NthWeekday[] }
  | { kind: 'dates'; dates: YearlyDay[]; vague?: boolean }
  | { kind: 'holidays'; which: HolidayGroup };

export interface WrittenSeason {
  ranges: YearlyRange[];
  /** Those that came without dates. */
  names: SeasonName[];
}

/** One statement, such as "Apr-Oct Sat & Sun 11-5". */
export interface Clause extends Verdict {
  on: On;
  season?: WrittenSeason;
  /** A closing time for a day that opens as usual. */
  until?: string;
  /** The words that it was read from. */
  group: Group;
}

type ReadSpan = (from: string, to: string) => Span;

export const wordsIn = ({ before, head, after }: Group): Word[] => [...before, ...head, ...after];
export const gapBefore = ({ before, head }: Group): number => (before[0] ?? head[0]!).gap;
export const saysWhen = ({ before, after }: Group): boolean => before.length + after.length > 0;
export const namesDays = ({ on }: Clause): boolean => on.kind === 'week' && on.days !== undefined;
export const shutsSeason = (clause: Clause): boolean =>
  clause.season !== undefined && clause.status !== 'open' && clause.on.kind === 'week' && !namesDays(clause);
export const weekdaysOf = ({ on }: Clause): number[] => (on.kind === 'week' && on.days) || EVERY_DAY;

const spansOf = (head: Word[], read: ReadSpan): Span[] =>
  head.flatMap((word) => (word.kind === 'times' ? read(word.from, word.to) : []));

/** Whether times go on from a group: "Sat 10-12, 1-5", "10-12, 1-5 daily", "by appointment Mon-Fri 10-4". */
function continues(last: Group, next: Group, read: ReadSpan): boolean {
  if (next.before.length > 0 || next.head[0]?.kind !== 'times' || gapBefore(next) === GAP.stop) return false;
  if (last.head.every(isA('appointment'))) return !saysWhen(next);
  if (!last.head.some(isA('times')) || last.after.length > 0) return false;
  return !saysWhen(next) || (!saysWhen(last) && !overlap(spansOf(last.head, read), spansOf(next.head, read)));
}

function joinBreaks(groups: Group[], read: ReadSpan): Group[] {
  const joined: Group[] = [];
  for (const group of groups) {
    const last = joined.at(-1);
    if (last && continues(last, group, read)) {
      last.head.push(...group.head);
      last.after.push(...group.after);
    } else joined.push(group);
  }
  return joined;
}

function seasonOf(when: Word[]): WrittenSeason | undefined {
  if (!when.some(isSeason)) return undefined;
  const ranges = when.flatMap((word) => (word.kind === 'range' ? word.range : []));
  const names = when.flatMap((word) => (word.kind === 'season' && ranges.length === 0 ? word.name : []));
  return { ranges, names };
}

/** Refuses what only looks like a list: "Sat, Dec 25", "Labor Day weekend", "May 1, daily", "Mon; Tue". */
function checkIsList(days: Word[], status: Verdict['status']): void {
  for (const [index, word] of days.slice(1).entries()) {
    const last = days[index]!;
    if (word.gap >= GAP.line && (status !== 'closed' || word.kind === 'days'))
      refuse('some days have no times');
    if (word.kind === last.kind && word.gap !== GAP.colon && word.gap !== GAP.bracket) continue;
    const oneDate =
      word.kind === 'dates' && !word.dates[0]?.name && last.kind === 'days' && word.gap !== GAP.and;
    const firstDay = last.kind === 'dates' && status !== 'closed';
    if (word.gap < GAP.and || oneDate || firstDay) refuse('it is unclear which days are listed');
  }
}

function daysOf(when: Word[], status: Verdict['status']): On[] {
  const words = when.filter(isDay);
  // "Open daily: Mon-Fri 10-5" goes on to say which.
  const [first, second] = words;
  if (first?.kind === 'days' && first.days === EVERY_DAY && second?.kind === 'days') words.shift();
  else if (first?.kind === 'days' && second?.kind === 'days' && second.days === EVERY_DAY) words.splice(1, 1);
  checkIsList(words, status);
  const days = [...new Set(words.flatMap((word) => (word.kind === 'days' ? word.days : [])))];
  const others = words.filter(
    (word) => word.kind === 'monthly' || word.kind === 'dates' || word.kind === 'holidays',
  );
  if (days.length > 0) return [{ kind: 'week', days }, ...others];
  return others.length > 0 ? others : [{ kind: 'week' }];
}

function statementsOf(when: Word[], said: Omit<Clause, 'on'>): Clause[] {
  const season = seasonOf(when);
  const each = daysOf(when, said.status).map((on): Clause => ({ ...said, on }));
  // "Closed Mondays and January" lists two closures, and "closed Mondays in January" one.
  const listed = when.some(
    (word, index) => index > 0 && isSeason(word) !== isSeason(when[index - 1]) && word.gap >= GAP.and,
  );
  if (
    listed &&
    said.status === 'closed' &&
    !when.some((word) => isSeason(word) && said.group.before.includes(word))
  ) {
    return [...each, { ...said, on: { kind: 'week' }, season }];
  }
  return season ? each.map((clause) => ({ ...clause, season })) : each;
}

function exceptionsOf(group: Group, verdict: Verdict): Clause[] {
  const excepted = wordsIn(group).flatMap(({ except }) => except ?? []);
  if (excepted.length === 0) return [];
  if (verdict.spans.length > 0) return statementsOf(excepted, { status: 'closed', spans: [], group });
  if (!excepted.every(isA('holidays', 'dates'))) refuse('the days after "except" have no times');
  return statementsOf(excepted, { status: 'doubt', spans: [], group });
}

export function clausesOf(groups: Group[], read: ReadSpan): Clause[] {
  return joinBreaks(groups, read).flatMap((group) => {
    const { before, head, after } = group;
    const status =
      (['closed', 'appointment', 'doubt'] as const).find((kind) => head.some(isA(kind))) ?? 'open';
    const verdict: Verdict = { status, spans: spansOf(head, read) };
    const until = head.find((word) => word.kind === 'until')?.to;
    return [
      ...statementsOf([...before, ...after], { ...verdict, until, group }),
      ...exceptionsOf(group, verdict),
    ];
  });
}
