import type { Clause, Verdict } from './clauses';
import type { YearlyRange } from './dates';
import type { Span } from './span';

/** Sunday first; undefined for a day of which nothing is said. */
export type Week = (Verdict | undefined)[];

/** Everyday English and OpenStreetMap's syntax share their words, and differ in how clauses combine. */
export interface Dialect {
  readSpan: (from: string, to: string) => Span;
  /** Gives each clause what it takes from its neighbours, or refuses. */
  settle: (clauses: Clause[], text: string) => Clause[];
  /** What holds on a monthly day, given the weekday's usual hours. */
  amend: (usual: Verdict | undefined, exception: Clause) => Verdict;
  /** What the clauses about weekdays come to in one part of the year. */
  weekIn: (part: YearlyRange, clauses: Clause[]) => Week;
}
