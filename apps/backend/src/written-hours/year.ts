import { dayInYear, partsOfDay, SAMPLE_YEARS } from '@winery-guide/rules';
import { LIMITS, type YearlyDay } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import type { YearlyRange } from './dates';
import { refuse } from './unreadable';

const LEAP_YEAR = 2024;
const YEAR_DAYS = 366;
const MOST_CUTS = 4 * LIMITS.seasonsPerRoom;

const NEW_YEAR: YearlyDay = { kind: 'date', date: '01-01' };
const WHOLE_YEAR: YearlyRange = { from: NEW_YEAR, to: { kind: 'date', date: '12-31' } };

const placeOf = (day: YearlyDay): number => dayInYear(day, LEAP_YEAR);
const daysBetween = (from: YearlyDay, to: YearlyDay): number =>
  (placeOf(to) - placeOf(from) + YEAR_DAYS) % YEAR_DAYS;

export const lengthOf = ({ from, to }: YearlyRange): number => daysBetween(from, to) + 1;

export function isWithin(inner: YearlyRange, ranges: YearlyRange[]): boolean {
  return ranges.some(
    (outer) =>
      lengthOf(outer) === YEAR_DAYS ||
      daysBetween(outer.from, inner.from) + lengthOf(inner) <= lengthOf(outer),
  );
}

export function touches(range: YearlyRange, ranges: YearlyRange[]): boolean {
  const startsIn = (a: YearlyRange, b: YearlyRange): boolean => daysBetween(b.from, a.from) < lengthOf(b);
  return ranges.some((other) => startsIn(range, other) || startsIn(other, range));
}

function shifted(day: YearlyDay, by: 1 | -1): YearlyDay {
  if (day.kind === 'date') return { kind: 'date', date: partsOfDay(placeOf(day) + by).monthDay };
  const name = day.name && `Day ${by > 0 ? 'after' : 'before'} ${day.name}`;
  return { ...day, name, offset: (day.offset ?? 0) + by };
}

function cutAt(ranges: YearlyRange[]): YearlyRange[] {
  const everyCut = [WHOLE_YEAR, ...ranges].flatMap(({ from, to }) => [
    { last: shifted(from, -1), first: from },
    { last: to, first: shifted(to, 1) },
  ]);
  const keyOf = (day: YearlyDay): string =>
    day.kind === 'date' ? day.date : SAMPLE_YEARS.map((year) => dayInYear(day, year)).join();
  const cuts = [...new Map(everyCut.map((cut) => [keyOf(cut.first), cut])).values()].sort(
    (a, b) => placeOf(a.first) - placeOf(b.first),
  );
  if (cuts.length > MOST_CUTS) refuse('they have too many seasons');

  return cuts.map(({ first }, index) => {
    const next = cuts[index + 1];
    const moves = next && (first.kind !== 'date' || next.first.kind !== 'date');
    if (
      moves &&
      (placeOf(first) === placeOf(next.first) ||
        SAMPLE_YEARS.some((year) => dayInYear(first, year) > dayInYear(next.first, year)))
    ) {
      refuse('two seasons overlap in some years');
    }
    return { from: first, to: next?.last ?? WHOLE_YEAR.to };
  });
}

// Rooms that differ in their hours mostly share their seasons.
const years = new LRUCache<string, YearlyRange[], YearlyRange[]>({
  max: 1000,
  memoMethod: (_key, _stale, { context }) => cutAt(context),
});

/** The year, cut wherever one of the ranges starts or ends. */
export function cutYear(ranges: YearlyRange[]): YearlyRange[] {
  return years.memo(JSON.stringify(ranges), { context: ranges });
}
