import { fits } from './door';
import type { Ground } from './ground';
import type { DayOut } from './plan';
import { fittingOf, replan, restOfDay, visitsOf, type RestOfDay } from './rest-of-day';
import type { Visit } from './timeline';
import { totalsOf } from './totals';

/** The stops that an earlier arrival would help: bookings first, then those that close too soon. */
export function threatsOf(rest: RestOfDay): Visit[] {
  const threatened = visitsOf(rest).filter(({ current, verdict, closesAt = 0 }) => {
    if (current || fits(verdict) || verdict === 'untimed') return false;
    return verdict === 'lateForBooking' || closesAt > rest.outset.at;
  });
  return threatened.sort((a, b) => Number(a.bookedAt === undefined) - Number(b.bookedAt === undefined));
}

export function withSkipped<D extends DayOut>(day: D, id: string, ground: Ground, now: number): D {
  return replan(day, { skipped: [...day.skipped, id] }, ground, now);
}

/** What is wrong with a day, the gravest first: bookings lost, lateness for them, and stops under threat. */
function troubleOf(rest: RestOfDay): number[] {
  const threats = threatsOf(rest);
  const bookings = threats.filter(({ bookedAt }) => bookedAt !== undefined);
  const lateness = bookings.map(
    ({ times, closesAt = 0, bookedAt = 0 }) => (times?.arrivesAt ?? closesAt) - bookedAt,
  );
  return [bookings.length, lateness.reduce((total, late) => total + late, 0), threats.length];
}

function compare(a: number[], b: number[]): number {
  return a.map((figure, index) => figure - b[index]!).find((difference) => difference !== 0) ?? 0;
}

export function isLessTroubled(rest: RestOfDay, than: RestOfDay): boolean {
  return compare(troubleOf(rest), troubleOf(than)) < 0;
}

/**
 * The one stop to skip when a booking or a closing time is under threat, if that helps: the one that leaves
 * the least trouble, then the most stops that fit, then the least driving. It is never a booked one.
 */
export function stopToSkip(day: DayOut, ground: Ground, now: number): Visit | undefined {
  const rest = restOfDay(day, ground, now);
  const [threat] = threatsOf(rest);
  if (!threat) return undefined;
  const visits = visitsOf(rest);
  const options = visits
    .slice(0, visits.indexOf(threat) + 1)
    .filter(({ bookedAt, verdict }) => bookedAt === undefined && verdict !== 'closed')
    .flatMap((visit) => {
      const without = restOfDay(withSkipped(day, visit.step.id, ground, now), ground, now);
      // Giving up the threatened stop itself is no help, unless that saves another.
      if (!isLessTroubled(without, rest) || (visit === threat && fittingOf(without) <= fittingOf(rest)))
        return [];
      return [{ visit, rank: [...troubleOf(without), -fittingOf(without), totalsOf(without).driveMinutes] }];
    });
  return options.sort((a, b) => compare(a.rank, b.rank))[0]?.visit;
}
