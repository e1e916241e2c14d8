import { MINUTE_MS } from '../time/calendar';
import { doorOf, fits, meet, type Door } from './door';
import type { Ground } from './ground';
import { doorToDoorMinutes } from './legs';
import { driveCost, type Walk } from './order';
import type { DayStep, DayTiming } from './plan';
import type { Outset } from './timeline';

export const SHORT_WAIT_MINUTES = 60;

/** Each outweighs a day's worth of those after it. A minute of waiting costs 1. */
export const COST = { minuteLate: 2e12, missedStop: 1e10, lostStop: 1e8, driving: 2e3 };

export interface Walked {
  cost: number;
  /** The last stop driven to; the outset has the number after the last stop's. */
  at: number;
  clock: number;
  timed: boolean;
  taken: number;
  paused: number;
}

export interface DayWalk extends Walk<Walked> {
  doors: Door[];
}

function missCost({ bookedAt, spans }: Door, startsAt: number): number {
  if (bookedAt !== undefined) return (1 + (startsAt - bookedAt) / MINUTE_MS) * COST.minuteLate;
  // A stop without hours fits in no order. Charging for it would only hide how good a part of an order is.
  return spans.length > 0 ? COST.missedStop : 0;
}

/** Beyond a short wait for a door, a minute counts as half one of driving, so no detour is made to pass time. */
function waitCost({ bookedAt }: Door, minutes: number): number {
  const long = bookedAt === undefined && minutes > SHORT_WAIT_MINUTES;
  return minutes + (long ? driveCost((minutes - SHORT_WAIT_MINUTES) / 2) * COST.driving : 0);
}

/**
 * A day's stops for the search, which takes them by the rules of `timeline`. `pauses[n]` is all the time
 * spent in breaks before place n, whichever stop takes it, and also before stop n wherever it goes, if booked.
 */
export function dayWalk(
  stops: readonly DayStep[],
  timing: DayTiming,
  ground: Ground,
  outset: Outset,
  pauses: readonly number[] = stops.map(() => 0),
): DayWalk {
  const doors = stops.map((step) => doorOf(ground.wineries.get(step.id)!, step, timing));
  const legs = [...stops.map(({ id }) => id), outset.placeId].map((fromId) =>
    stops.map(({ id }) => {
      if (fromId === undefined) return { known: true, time: 0, cost: 0 };
      const drive = ground.drive(fromId, id);
      const cost = driveCost(drive?.minutes) * COST.driving;
      return { known: drive?.minutes != null, time: doorToDoorMinutes(drive) * MINUTE_MS, cost };
    }),
  );

  function extend(from: Walked, stop: number): Walked {
    const door = doors[stop]!;
    const leg = legs[from.at]![stop]!;
    const paused = Math.max(
      from.paused,
      pauses[from.taken]!,
      door.bookedAt === undefined ? 0 : pauses[stop]!,
    );
    const clock = from.clock + paused - from.paused;
    const timed = from.timed && leg.known;
    const { verdict, startsAt, endsAt } = meet(door, clock + leg.time, timed);
    const cost = from.cost + (fits(verdict) ? 0 : missCost(door, startsAt));
    const taken = from.taken + 1;
    if (verdict === 'closed') {
      // Passing a stop by saves its drive, which must be no reason to arrive after it has closed.
      const lost = door.spans.length > 0 ? COST.lostStop : 0;
      return { cost: cost + lost, at: from.at, clock, timed: from.timed, taken, paused };
    }
    const waiting = timed ? waitCost(door, (startsAt - clock - leg.time) / MINUTE_MS) : 0;
    return { cost: cost + leg.cost + waiting, at: stop, clock: endsAt, timed, taken, paused };
  }

  const shortestLegs = stops.map((_, stop) => {
    const ways = stops.flatMap((_, from) => (from === stop ? [] : legs[from]![stop]!));
    return {
      time: Math.min(...ways.map(({ time }) => time)),
      cost: Math.min(...ways.map(({ cost }) => cost)),
    };
  });
  const closings = doors.map(({ spans }) => spans.at(-1)?.closesAt ?? 0);

  function least({ at, clock, timed }: Walked, stop: number): number {
    if (at === stops.length) return 0;
    const door = doors[stop]!;
    const leg = shortestLegs[stop]!;
    const earliest = clock + leg.time;
    const lastChance = door.bookedAt ?? closings[stop]! - door.stay;
    const miss = timed && earliest <= lastChance ? 0 : missCost(door, Math.max(earliest, lastChance));
    if (door.otherwise !== 'closed') return miss + leg.cost;
    if (door.spans.length === 0) return miss;
    return miss + (earliest > Math.max(lastChance, closings[stop]!) ? COST.lostStop : leg.cost);
  }

  return {
    stops: stops.length,
    start: { cost: 0, at: stops.length, clock: outset.at, timed: true, taken: 0, paused: 0 },
    extend,
    least,
    gap: (from, to) => legs[from]![to]!.cost,
    doors,
  };
}
