import { LIMITS, type DayHours, type Schedule } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { aboutAppointments } from './appointments-only';
import { clausesOf } from './clauses';
import { partsOfMonthsIn } from './dates';
import { everyday } from './everyday';
import { groupsOf } from './grouping';
import { plainSpelling, tokensOf } from './lexicon';
import { spellOutWeekends } from './nth-weekends';
import { doubtOpenHolidays } from './open-holidays';
import { isOsmSyntax, osm } from './osm';
import { setRemarksAside } from './remarks';
import { scheduleOf } from './schedule';
import { isA, wordingOf, type Token } from './token';
import { refuse, UnreadableHours } from './unreadable';
import { EVERY_DAY } from './weekdays';

// text    = (clause | remark | "or by appointment")*                 remarks.ts
// clause  = when* what when* ("except" when+)?                       grouping.ts, clauses.ts
// when    = weekdays | nth weekday or weekend | date | holidays | season        lexicon.ts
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

function daysOf({ hours, seasons, movingSeasons, monthlyDays, holidays }: Schedule): Omit<DayHours, 'day'>[] {
  const weeks = [...(seasons ?? []), ...(movingSeasons ?? [])].map((season) => season.hours);
  return [hours, ...weeks, monthlyDays ?? [], holidays ?? []].flat();
}

const onOneLine = (text: string): string => text.replace(/([:;,.])?\n/g, (_, mark = ';') => `${mark} `);

function readTokens(tokens: Token[], text: string, country: string): Read {
  const { hours, note: remarks } = setRemarksAside(spellOutWeekends(tokens), text);
  const groups = groupsOf(doubtOpenHolidays(hours));
  const dialect = isOsmSyntax(text, groups) ? osm : everyday;
  const clauses = dialect.settle(clausesOf(groups, dialect.readSpan), text);
  const orByAppointment = hours.some(isA('otherwise'));
  const schedule = scheduleOf(
    clauses,
    dialect,
    { status: orByAppointment ? 'appointment' : 'closed', spans: [] },
    country,
  );
  const loose = hours.filter(isA('range')).flatMap((range) => partsOfMonthsIn(wordingOf([range], text)));
  for (const days of loose)
    (schedule.seasons ??= []).push({ ...days, hours: EVERY_DAY.map((day) => ({ day, inDoubt: true })) });
  if ((schedule.seasons?.length ?? 0) > LIMITS.seasonsPerRoom) refuse('they have too many seasons');
  const needsEveryWord =
    orByAppointment || hours.some(isA('doubt')) || daysOf(schedule).some(({ inDoubt }) => inDoubt);
  const note = onOneLine(needsEveryWord ? text : remarks);
  return { schedule, ...(note && { note }) };
}

function attempt(tokens: Token[], text: string, country: string): Read | { unread: string } {
  try {
    return readTokens(tokens, text, country);
  } catch (error) {
    if (error instanceof UnreadableHours) return { unread: error.message };
    throw error;
  }
}

function read(typed: string, country: string): HoursReading {
  const text = plainSpelling(typed);
  const tokens = tokensOf(text, country);
  const namesDays = tokens.some(isA('days', 'monthly', 'weekends')) || text.includes('24/7');
  const exact = attempt(tokens, text, country);
  const gist = 'unread' in exact && aboutAppointments(tokens, text);
  const rough = gist && attempt(gist, text, country);
  const neverOpen =
    rough && 'schedule' in rough && daysOf(rough.schedule).every((day) => !day.open || day.byAppointment);
  return neverOpen ? { namesDays, schedule: rough.schedule, note: onOneLine(text) } : { namesDays, ...exact };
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
