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
 * least; the same day if it is in that order. Breaks, stops closed all day and the present stop stay put.
 */
export function bestOrder<D extends DayOut>(day: D, ground: Ground, now: number): D {
  const { ahead, outset } = restOfDay(day, ground, now);
  const stops: DayStep[] = [];
  const pauses = [0];
  for (const entry of ahead.slice(ahead.findIndex(({ current }) => current) + 1)) {
    if (!entry.winery) pauses[stops.length]! += (entry.step.minutes ?? day.stayMinutes) * MINUTE_MS;
    if (!hasPlaceToFind(entry)) continue;
    stops.push(entry.step);
    pauses.push(0);
  }

  const order = cheapestOrder(dayWalk(stops, day, ground, outset, pauses), MOST_STEPS);
  if (order.every((stop, place) => stop === place)) return day;
  const ordered = ahead.map(({ step }) => (stops.includes(step) ? stops[order.shift()!]! : step));
  return withStepsAhead(day, ordered, ground, now);
}
