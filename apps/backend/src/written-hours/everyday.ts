import { namesDays, weekdaysOf, wordsIn, type Clause, type Verdict } from './clauses';
import { UNDATED, type YearlyRange } from './dates';
import type { Dialect, Week } from './dialect';
import { settleScope } from './scope';
import { clockTime, contain, overlap, readSpan } from './span';
import { refuse } from './unreadable';
import { EVERY_DAY } from './weekdays';
import { isWithin, lengthOf } from './year';

// In everyday English the narrower statement is the exception, wherever it stands: "Sun 12-4, daily 10-5".

const CLOSED: Verdict = { status: 'closed', spans: [] };
const IN_DOUBT: Verdict = { status: 'doubt', spans: [] };

const isRest = ({ season }: Clause): boolean => season?.names.includes('rest of the year') ?? false;
const rangesOf = ([first]: Clause[]): YearlyRange[] => first?.season?.ranges ?? [];
const daysIn = (layer: Clause[]): number =>
  rangesOf(layer).reduce((days, range) => days + lengthOf(range), 0);

function agree(a: Verdict = CLOSED, b: Verdict = CLOSED): boolean {
  return a.status === b.status && contain(a.spans, b.spans) && contain(b.spans, a.spans);
}

/** An exception replaces the usual hours, unless it only moves the closing time or adds an evening. */
function amend(usual: Verdict | undefined, exception: Clause): Verdict {
  const { status, spans, until } = exception;
  if (until) {
    const last = usual?.spans.at(-1) ?? refuse('there is no opening time');
    const start = `${Math.floor(last.start / 60) % 12 || 12}${clockTime(last.start).slice(2)}${last.start < 720 ? 'am' : 'pm'}`;
    return { status: usual!.status, spans: usual!.spans.with(-1, readSpan(start, until)) };
  }
  const adds = usual?.status === status && spans.length > 0 && !overlap(usual.spans, spans);
  return adds ? { status, spans: [...usual.spans, ...spans] } : exception;
}

/** What the clauses of one season say of a weekday. */
function verdictOn(day: number, layer: Clause[], usual?: Verdict): Verdict | undefined {
  const widestFirst = layer
    .filter((clause) => weekdaysOf(clause).includes(day))
    .sort((a, b) => weekdaysOf(b).length - weekdaysOf(a).length);
  return widestFirst.reduce<Verdict | undefined>((verdict, clause, index) => {
    const wider = widestFirst[index - 1];
    if (!wider) return clause.until ? amend(usual, clause) : clause;
    const [days, widerDays] = [weekdaysOf(clause), weekdaysOf(wider)];
    const isException = days.length < widerDays.length && days.every((each) => widerDays.includes(each));
    const amended = amend(verdict, clause);
    return isException || amended !== clause || agree(verdict, clause)
      ? amended
      : refuse('a day is given twice');
  }, undefined);
}

/** A season's week, over that of the longer season or the year around it. */
function layOver(usual: Week, layer: Clause[]): Week {
  const own = EVERY_DAY.map((day) => verdictOn(day, layer, usual[day]));
  const timed = layer.filter(({ spans, until }) => spans.length > 0 || until);
  if (!usual.some((verdict) => verdict?.spans.length))
    return own.map((verdict, day) => verdict ?? usual[day]);
  // "Thu-Mon 11-5, summer 11-6" opens on no more days in summer.
  if (timed.length > 0 && !timed.some(namesDays))
    return own.map((verdict, day) => (usual[day]?.spans.length ? verdict : usual[day]));
  if (timed.some(({ group }) => wordsIn(group).some((word) => word.only && word.kind === 'days'))) return own;

  const shortens = own.some(
    (verdict, day) =>
      verdict?.spans.length &&
      usual[day]?.spans.length &&
      (agree(verdict, usual[day]) || !contain(verdict.spans, usual[day].spans)),
  );
  if (shortens && own.some((verdict, day) => !verdict && usual[day]?.spans.length)) {
    refuse('a season does not say what happens on its other days');
  }
  return own.map((verdict, day) => verdict ?? usual[day]);
}

/** The clauses of each season that holds in a part of the year, the longest season first. */
function layersIn(part: YearlyRange, clauses: Clause[]): Clause[][] {
  const layers = new Map<string, Clause[]>();
  for (const clause of clauses.filter(({ season }) => season && isWithin(part, season.ranges))) {
    const key = JSON.stringify(clause.season?.ranges);
    layers.set(key, [...(layers.get(key) ?? []), clause]);
  }
  return [...layers.values()].sort((a, b) => daysIn(b) - daysIn(a));
}

/** Nobody knows when an undated winter ends, nor what holds outside the only season named. */
function isBetweenSeasons(part: YearlyRange, clauses: Clause[], usual: Clause[]): boolean {
  const undated = clauses.flatMap((clause) => (isRest(clause) ? [] : (clause.season?.names ?? [])));
  if (undated.length === 0) return false;
  if (usual.every(({ status }) => status === 'closed')) return true;
  return undated.some((name) => name !== 'summer') && !isWithin(part, [UNDATED.summer]);
}

function weekIn(part: YearlyRange, clauses: Clause[]): Week {
  const layers = layersIn(part, clauses);
  const [allYear, rest] = [clauses.filter(({ season }) => !season), clauses.filter(isRest)];
  const usual = EVERY_DAY.map((day) => verdictOn(day, allYear));
  let week = layers.length === 0 && rest.length > 0 ? layOver(usual, rest) : usual;
  if (layers.length === 0 && isBetweenSeasons(part, clauses, [...allYear, ...rest]))
    week = week.map(() => IN_DOUBT);

  for (const [index, layer] of layers.entries()) {
    const nested =
      index === 0 || rangesOf(layer).every((range) => isWithin(range, rangesOf(layers[index - 1]!)));
    // "Apr-Oct" and "Oct-Mar" both claim October.
    if (nested || layer.every(({ status }) => status === 'closed')) week = layOver(week, layer);
    else week = layOver(usual, layer).map((verdict, day) => (agree(verdict, week[day]) ? verdict : IN_DOUBT));
  }
  // A last word such as "Closed Tuesdays" holds in every season.
  const closing = clauses
    .slice(clauses.findLastIndex(({ season, status }) => season && status !== 'closed') + 1)
    .filter(({ status, season }) => status === 'closed' && !season);
  return week.map((verdict, day) =>
    closing.some((clause) => weekdaysOf(clause).includes(day)) && week !== usual ? CLOSED : verdict,
  );
}

export const everyday: Dialect = { readSpan, settle: settleScope, amend, weekIn };
