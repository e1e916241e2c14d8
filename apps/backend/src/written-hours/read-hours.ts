import type { Schedule } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { clausesOf } from './clauses';
import { isOsmSyntax, joinAsMeant } from './everyday';
import { findInYear } from './library';
import { checkSmallHours } from './overnight';
import { scheduleOf } from './schedule';
import { plainSpelling, tokensOf } from './tokens';
import { UnreadableHours } from './unreadable';

const LONGEST_HOURS = 1000;
const MOST_REMEMBERED = 20_000;

export type HoursReading =
  | {
      schedule: Schedule;
      /** An open day also takes appointments at other times, which only the note can tell. */
      needsNote: boolean;
    }
  | { unread: string };

function readPlain(text: string, osm: boolean): HoursReading {
  try {
    const written = clausesOf(tokensOf(text));
    const clauses = osm ? written : joinAsMeant(written);
    const year = findInYear(clauses);
    const schedule = scheduleOf(
      year,
      clauses.flatMap(({ spans }) => spans),
    );
    if (osm) checkSmallHours(clauses, year, schedule);
    const needsNote = year
      .flatMap(({ week }) => week)
      .some((day) => day.open.length > 0 && (day.anyTimeByAppointment || day.byAppointment.length > 0));
    return { schedule, needsNote };
  } catch (error) {
    if (error instanceof UnreadableHours) return { unread: error.message };
    throw error;
  }
}

const remembered = new LRUCache<string, HoursReading>({
  max: MOST_REMEMBERED,
  memoMethod: (typed) => readPlain(plainSpelling(typed), isOsmSyntax(typed)),
});

/** Hours in OpenStreetMap's syntax or everyday English: exactly, or not at all. */
export function readHours(typed: string): HoursReading {
  if (typed.length > LONGEST_HOURS) return { unread: `they are longer than ${LONGEST_HOURS} characters` };
  return remembered.memo(typed);
}
