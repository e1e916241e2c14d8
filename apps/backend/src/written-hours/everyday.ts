import { covers } from '@winery-guide/rules';
import type { Clause } from './clauses';
import { rangesOverlap, writeDates } from './dates';
import { spansOverlap } from './span';
import { EVERY_DAY } from './tokens';
import { UnreadableHours } from './unreadable';

// In OpenStreetMap's syntax the punctuation and order of clauses decide everything. People who write
// "Daily 10am-5pm, Sun noon-4pm" know nothing of that, so their clauses are joined by what they say.

const OSM_WORDS =
  /\b(?:Mo|Tu|We|Th|Fr|Sa|Su|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|off|closed|open)(?![a-z])|"[^"]*"/g;

export function isOsmSyntax(typed: string): boolean {
  return /^[-\d:,;|/ ]*$/.test(typed.replace(OSM_WORDS, ''));
}

function daysOf({ days }: Clause): number[] {
  return days.length > 0 ? days : EVERY_DAY;
}

function seasonOf({ dates }: Clause): string {
  return dates.map(writeDates).join();
}

function shareADay(a: Clause, b: Clause): boolean {
  if (!daysOf(a).some((day) => daysOf(b).includes(day))) return false;
  if (a.dates.length === 0 || b.dates.length === 0) return true;
  return a.dates.some((range) => b.dates.some((other) => rangesOverlap(range, other)));
}

function isExceptionTo(general: Clause, clause: Clause): boolean {
  if (seasonOf(general) === seasonOf(clause)) {
    return (
      daysOf(clause).length < daysOf(general).length &&
      daysOf(clause).every((day) => daysOf(general).includes(day))
    );
  }
  if (general.dates.length === 0 || clause.dates.length === 0) return general.dates.length === 0;
  return clause.dates.every(({ from, to }) =>
    general.dates.some((range) => covers(range, from) && covers(range, to)),
  );
}

/** "May-Oct: Mon-Sat 10am-5pm, Sun noon-5pm" keeps its Sundays within the season. */
function carrySeasons(clauses: Clause[]): Clause[] {
  let season: Clause | undefined;
  return clauses.map((clause) => {
    if (clause.dates.length > 0 && clause.status !== 'closed') season = clause;
    if (!season || clause.dates.length > 0 || clause.joint === '||') return clause;
    if (clause.joint === ',' && season.days.length > 0) return { ...clause, dates: season.dates };
    if (clause.status === 'closed') return clause;
    throw new UnreadableHours('it is unclear which days belong to the season');
  });
}

/** "Daily 10am-5pm; Jan-Mar Sat 11am-4pm" leaves open whether the other days close in winter. */
function checkSeasonsAreWhole(clauses: Clause[]): void {
  const usualDays = clauses
    .filter(({ dates, spans }) => dates.length === 0 && spans.length > 0)
    .flatMap(daysOf);
  for (const clause of clauses.filter(({ dates, spans }) => dates.length > 0 && spans.length > 0)) {
    const named = clauses.filter((other) => seasonOf(other) === seasonOf(clause)).flatMap(daysOf);
    if (!usualDays.every((day) => named.includes(day))) {
      throw new UnreadableHours('a season does not say what happens on its other days');
    }
  }
}

function jointOf(clause: Clause, earlier: Clause[]): Clause['joint'] {
  const rivals = earlier.filter((other) => other.joint !== '||' && shareADay(other, clause));
  if (clause.status === 'closed' || rivals.length === 0) return ';';
  const clashes = (other: Clause): boolean =>
    [other, clause].some(({ spans }) => spans.length === 0) ||
    other.spans.some((span) => clause.spans.some((own) => spansOverlap(span, own)));
  if (clause.joint === ',' && !rivals.some(clashes)) return ',';
  if (rivals.every((other) => isExceptionTo(other, clause) && clashes(other))) return ';';
  throw new UnreadableHours('a day is given twice');
}

/** Clauses in everyday words, joined so that OpenStreetMap's syntax gives them their everyday meaning. */
export function joinAsMeant(typed: Clause[]): Clause[] {
  const clauses = carrySeasons(typed);
  checkSeasonsAreWhole(clauses);
  const joined = clauses.map((clause, index) =>
    clause.joint === '||' ? clause : { ...clause, joint: jointOf(clause, clauses.slice(0, index)) },
  );
  // "Or by appointment" does not reopen a day that is called closed.
  const otherwise = joined.some(({ joint }) => joint === '||');
  return otherwise
    ? [...joined, ...joined.filter(({ status, dates }) => status === 'closed' && dates.length === 0)]
    : joined;
}
