import { MINUTE_MS } from '../time/calendar';
import { dayWalk } from './day-walk';
import { withStepsAhead } from './edits';
import type { Ground } from './ground';
import { cheapestOrder } from './order';
import type { DayOut, DayStep } from './plan';
import { restOfDay } from './rest-of-day';
import type { Pause, Visit } from './timeline';

/** About the work of trying every order of eight stops. */
const MOST_STEPS = 100_000;

const hasPlaceToFind = (entry: Visit | Pause): boolean =>
  entry.winery !== undefined &&
  (entry.verdict !== 'closed' || entry.closesAt !== undefined || entry.bookedAt !== undefined);

/**
 * The day with the stops ahead in the order that keeps its bookings, then fits the most stops, then drives
 * least; the same day if it is in that order. The present stop stays first. Breaks and stops closed all day
 * keep their places, and stay before any booking that followed them, so lunch does not slip past a 2 PM.
 */
export function bestOrder<D extends DayOut>(day: D, ground: Ground, now: number): D {
  const { ahead, outset } = restOfDay(day, ground, now);
  const free = ahead.slice(ahead.findIndex(({ current }) => current) + 1);
  const stops = free.filter(hasPlaceToFind);
  const pauses = stops.map((stop) =>
    free
      .slice(0, free.indexOf(stop))
      .reduce(
        (total, { winery, step }) => total + (winery ? 0 : (step.minutes ?? day.stayMinutes) * MINUTE_MS),
        0,
      ),
  );

  const stepsOf = (entries: (Visit | Pause)[]): DayStep[] => entries.map(({ step }) => step);
  const order = cheapestOrder(dayWalk(stepsOf(stops), day, ground, outset, pauses), MOST_STEPS);
  if (order.every((stop, place) => stop === place)) return day;

  const fixed = ahead.filter((entry) => !stops.includes(entry));
  const ordered = order.flatMap((stop, place) => {
    const reached = ahead.indexOf(stops[stops[stop]!.step.bookedAt ? Math.max(stop, place) : place]!);
    return [...fixed.filter((entry) => ahead.indexOf(entry) < reached), stops[stop]!];
  });
  return withStepsAhead(day, stepsOf([...new Set([...ordered, ...fixed])]), ground, now);
}
