import type { Schedule } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { clausesOf } from './clauses';
import { everyday } from './everyday';
import { groupsOf } from './grouping';
import { plainSpelling, tokensOf } from './lexicon';
import { isOsmSyntax, osm } from './osm';
import { setRemarksAside } from './remarks';
import { scheduleOf } from './schedule';
import { isA, type Token } from './token';
import { UnreadableHours } from './unreadable';

// text    = (clause | remark | "or by appointment")*                 remarks.ts
// clause  = when* what when* ("except" when+)?                       grouping.ts, clauses.ts
// when    = weekdays | nth weekday | date | holidays | season        lexicon.ts
// what    = times+ | "until" time | "closed" | "by appointment" | "call ahead"
//
// everyday.ts and osm.ts say how clauses combine, and schedule.ts makes a room's hours of them.

const LONGEST_HOURS = 1000;
const MOST_REMEMBERED = 20_000;

interface Read {
  schedule: Schedule;
  /** What the schedule cannot say, in the writer's words. */
  note?: string;
}

export type HoursReading = (Read | { unread: string }) & {
  /** If not, the times were taken to hold every day. */
  namesDays: boolean;
};

function hasDoubt({ hours, seasons, movingSeasons, monthlyDays, holidays }: Schedule): boolean {
  const weeks = [...(seasons ?? []), ...(movingSeasons ?? [])].map((season) => season.hours);
  return [hours, ...weeks, monthlyDays, holidays].some((days) => days?.some(({ inDoubt }) => inDoubt));
}

function readTokens(tokens: Token[], text: string, country: string): Read {
  const { hours, note: remarks } = setRemarksAside(tokens, text);
  const groups = groupsOf(hours);
  const dialect = isOsmSyntax(text, groups) ? osm : everyday;
  const clauses = dialect.settle(clausesOf(groups, dialect.readSpan), text);
  const orByAppointment = hours.some(isA('otherwise'));
  const schedule = scheduleOf(
    clauses,
    dialect,
    { status: orByAppointment ? 'appointment' : 'closed', spans: [] },
    country,
  );
  const needsEveryWord = orByAppointment || hours.some(isA('doubt')) || hasDoubt(schedule);
  const note = (needsEveryWord ? text : remarks).replace(/([:;,.])?\n/g, (_, mark = ';') => `${mark} `);
  return { schedule, ...(note && { note }) };
}

function read(typed: string, country: string): HoursReading {
  const text = plainSpelling(typed);
  const tokens = tokensOf(text, country);
  const namesDays = tokens.some(isA('days', 'monthly')) || text.includes('24/7');
  try {
    return { namesDays, ...readTokens(tokens, text, country) };
  } catch (error) {
    if (error instanceof UnreadableHours) return { namesDays, unread: error.message };
    throw error;
  }
}

const remembered = new LRUCache<string, HoursReading, () => HoursReading>({
  max: MOST_REMEMBERED,
  memoMethod: (_key, _stale, { context }) => context(),
});

/**
 * Hours in everyday English or OpenStreetMap's syntax: exactly, or not at all. The country, an ISO code, says
 * which holidays are meant.
 */
export function readHours(typed: string, country = 'US'): HoursReading {
  if (typed.length > LONGEST_HOURS)
    return { namesDays: false, unread: `they are longer than ${LONGEST_HOURS} characters` };
  return remembered.memo(`${country} ${typed}`, { context: () => read(typed, country) });
}
