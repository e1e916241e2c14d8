import { START_ID, type WinerySummary } from '@winery-guide/schemas';
import { MINUTE_MS } from '../time/calendar';
import { instantAt } from '../time/zone-clock';
import { fits } from './door';
import type { Ground } from './ground';
import { doorToDoorMinutes } from './legs';
import { phaseOf, type DayOut, type DayPhase } from './plan';
import { standingOf, type Standing } from './progress';
import { timeline, type Outset, type Pause, type Visit } from './timeline';

export interface RestOfDay {
  phase: DayPhase;
  visited: Standing['visited'];
  ahead: (Visit | Pause)[];
  /** Skipped or, once the day is over, never ticked. */
  leftOut: WinerySummary[];
  /** The stop that the visitor is at or should drive to. It is never a closed one. */
  next: Visit | undefined;
  /** The latest time to set off for `next`, if it is booked and that time is still to come. */
  leaveBy: number | undefined;
  /** Where and when a new order could begin: after the step that the visitor is at. */
  outset: Outset;
}

const toMinute = (instant: number): number => Math.floor(instant / MINUTE_MS) * MINUTE_MS;

/**
 * The latest time to set out on these entries and keep the booking that they begin with, breaks aside.
 * There is none if they begin with another stop.
 */
function deadlineFor(entries: (Visit | Pause)[]): number | undefined {
  let breaks = 0;
  for (const entry of entries) {
    if (!entry.times) continue;
    if (entry.winery)
      return entry.bookedAt && entry.bookedAt - doorToDoorMinutes(entry.leg?.drive) * MINUTE_MS - breaks;
    breaks += entry.times.endsAt - entry.times.startsAt;
  }
  return undefined;
}

function withLeavingTimes(entries: (Visit | Pause)[]): (Visit | Pause)[] {
  return entries.map((entry, index) => {
    const { times, current } = entry;
    const deadline = deadlineFor(entries.slice(index + 1));
    if (!times || deadline === undefined || (deadline <= times.startsAt && !current)) return entry;
    const closing = (entry.winery && entry.verdict === 'open' && entry.closesAt) || Infinity;
    return { ...entry, leaveBy: Math.max(Math.min(deadline, closing), times.startsAt) };
  });
}

/** The day as it stands at an instant, from the clock and the latest tick. Every screen shows this. */
export function restOfDay(day: DayOut, ground: Ground, at: number): RestOfDay {
  const now = toMinute(at);
  const phase = phaseOf(day.date, ground.timezone, now);
  const { visited, ahead: steps, skipped, leftAt, leftId } = standingOf(day, ground);
  const placeId = leftId ?? (day.from && START_ID);
  const clock = toMinute(leftAt ?? instantAt(ground.timezone, day.date, day.start));

  const ahead =
    phase === 'over' ? [] : withLeavingTimes(timeline(day, steps, ground, { placeId, at: clock }, now));
  const here = ahead.find(({ current }) => current);
  const next = visitsOf({ ahead }).find(({ verdict }) => verdict !== 'closed');
  const leaveBy = (next?.leg && deadlineFor([next])) ?? -Infinity;
  return {
    phase,
    visited,
    ahead,
    leftOut: (phase === 'over' ? [...steps, ...skipped] : skipped).flatMap(
      ({ id }) => ground.wineries.get(id) ?? [],
    ),
    next,
    leaveBy: leaveBy >= now ? leaveBy : undefined,
    outset: { placeId: here?.winery?.id ?? placeId, at: here?.times?.endsAt ?? Math.max(clock, now) },
  };
}

export function visitsOf({ ahead }: Pick<RestOfDay, 'ahead'>): Visit[] {
  return ahead.filter((entry) => entry.winery !== undefined);
}

export function fittingOf(rest: RestOfDay): number {
  return visitsOf(rest).filter(({ verdict }) => fits(verdict)).length;
}

/** The drive to the next stop starts now, and not at the latest tick. */
export function setOff<D extends DayOut>(day: D, now: number): D {
  return { ...day, setOffAt: toMinute(now) };
}

/** A day with a change made. If that sends the visitor to another stop next, they set off for it now. */
export function replan<D extends DayOut>(day: D, change: Partial<DayOut>, ground: Ground, now: number): D {
  const changed = { ...day, ...change };
  const nextOf = (version: DayOut): string | undefined => restOfDay(version, ground, now).next?.step.id;
  return nextOf(changed) === nextOf(day) ? changed : setOff(changed, now);
}
