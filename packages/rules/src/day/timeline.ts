import type { WinerySummary } from '@winery-guide/schemas';
import type { Drive } from '../drives';
import { MINUTE_MS } from '../time/calendar';
import { doorOf, meet, type Meeting, type Verdict } from './door';
import type { Ground } from './ground';
import { doorToDoorMinutes } from './legs';
import type { DayOut, DayStep } from './plan';

/** With no tick, a visit is taken to go on for this much longer than planned. */
const LINGERING_MS = 15 * MINUTE_MS;

export interface Times {
  arrivesAt: number;
  /** Later than the arrival after a wait for the door or a booking. */
  startsAt: number;
  endsAt: number;
}

interface Entry {
  step: DayStep;
  /** Never in the past. There are none for a closed stop, or after a drive that is not known. */
  times?: Times;
  /** By the clock, the visitor is here now. */
  current: boolean;
  /** The latest time to leave for the booking that follows. */
  leaveBy?: number;
}

export interface Pause extends Entry {
  winery?: undefined;
}

export interface Visit extends Entry {
  winery: WinerySummary;
  verdict: Verdict;
  bookedAt: number | undefined;
  closesAt: number | undefined;
  /** None to the first stop, or to a closed one: the route passes that by. */
  leg?: { fromId: string; drive: Drive | undefined };
  /** It should have been ticked off by now. */
  overdue: boolean;
}

/** Where the visitor sets out from, if anywhere, and when. */
export interface Outset {
  placeId: string | undefined;
  at: number;
}

/** Until when a visitor who has ticked nothing is taken to be at a stop. A booking next is reason to stay. */
function presumedUntil({ startsAt, endsAt, closesAt }: Meeting, nextBooking = 0): number {
  const closing = closesAt !== undefined && closesAt > startsAt ? closesAt : Infinity;
  return Math.min(Math.max(endsAt + LINGERING_MS, nextBooking), closing);
}

/** Takes steps in turn, and gives each its times and what the visitor will find. */
export function timeline(
  day: DayOut,
  steps: readonly DayStep[],
  ground: Ground,
  outset: Outset,
  now: number,
): (Visit | Pause)[] {
  let { placeId, at: clock } = outset;
  let timed = true;
  const fromNow = (arrivesAt: number, startsAt: number, endsAt: number): Times | undefined =>
    timed
      ? {
          arrivesAt: Math.max(arrivesAt, now),
          startsAt: Math.max(startsAt, now),
          endsAt: Math.max(endsAt, now),
        }
      : undefined;

  function bookingOf(step: DayStep | undefined): number | undefined {
    return step?.bookedAt ? doorOf(ground.wineries.get(step.id)!, step, day).bookedAt : undefined;
  }

  function pause(step: DayStep, following: DayStep | undefined): Pause[] {
    const startsAt = clock;
    clock += (step.minutes ?? day.stayMinutes) * MINUTE_MS;
    const booking = bookingOf(following);
    if (following && booking && startsAt <= now) {
      // A break that began late is cut short, so that the booking holds.
      const travel = placeId === undefined ? 0 : doorToDoorMinutes(ground.drive(placeId, following.id));
      clock = Math.max(startsAt, Math.min(clock, booking - travel * MINUTE_MS));
    }
    return clock <= now
      ? []
      : [{ step, current: startsAt <= now, times: fromNow(startsAt, startsAt, clock) }];
  }

  function visit(step: DayStep, winery: WinerySummary, following: DayStep | undefined): Visit {
    const door = doorOf(winery, step, day);
    const leg =
      placeId === undefined ? undefined : { fromId: placeId, drive: ground.drive(placeId, step.id) };
    const known = timed && (!leg || leg.drive?.minutes != null);
    const travel = doorToDoorMinutes(leg?.drive) * MINUTE_MS;

    let arrivesAt = Math.max(clock, known ? (day.setOffAt ?? clock) : now) + travel;
    let meeting = meet(door, arrivesAt, known);
    const due = arrivesAt < now && meeting.verdict !== 'closed';
    const overdue = due && now >= presumedUntil(meeting, bookingOf(following));
    const current = due && !overdue && meeting.startsAt <= now;
    if (overdue) {
      // Nothing says where the visitor is, so the safe times are those of setting off now.
      clock = now;
      arrivesAt = now + travel;
      meeting = meet(door, arrivesAt, known);
    }

    const verdict = current && meeting.verdict === 'lateForBooking' ? 'booked' : meeting.verdict;
    const found = {
      step,
      winery,
      verdict,
      current,
      overdue,
      bookedAt: door.bookedAt,
      closesAt: meeting.closesAt,
    };
    if (verdict === 'closed') return found;
    timed = known;
    placeId = step.id;
    clock = Math.max(meeting.endsAt, now);
    return { ...found, leg, times: fromNow(arrivesAt, meeting.startsAt, clock) };
  }

  const entries = steps.flatMap<Visit | Pause>((step, index) => {
    const winery = ground.wineries.get(step.id);
    return winery ? visit(step, winery, steps[index + 1]) : pause(step, steps[index + 1]);
  });
  // A break that is due only waits while the visitor lingers at the stop before it.
  const here = entries.find(({ current }) => current);
  return entries.map((entry) => ({ ...entry, current: entry === here }));
}
