import { MINUTE_MS } from '../time/calendar';
import { dayWalk } from './day-walk';
import { withStepsAhead } from './edits';
import type { Ground } from './ground';
import { cheapestOrder } from './order';
import { isBreak, type DayOut } from './plan';
import { restOfDay } from './rest-of-day';

/** About the work of trying every order of eight stops. */
const MOST_STEPS = 100_000;

/**
 * The day with the stops ahead in the order that keeps the most bookings, then fits the most stops, then
 * drives least; the same day if it is in that order. Breaks, and the stop that the visitor is at, stay put.
 */
export function bestOrder<D extends DayOut>(day: D, ground: Ground, now: number): D {
  const { ahead, outset } = restOfDay(day, ground, now);
  const steps = ahead.map(({ step }) => step);
  const free = steps.splice(ahead.findIndex(({ current }) => current) + 1);
  const stops = free.filter((step) => !isBreak(step));

  const pauses = [0];
  for (const step of free) {
    if (isBreak(step)) pauses[pauses.length - 1]! += (step.minutes ?? day.stayMinutes) * MINUTE_MS;
    else pauses.push(0);
  }

  const order = cheapestOrder(dayWalk(stops, day, ground, outset, pauses), MOST_STEPS);
  if (order.every((stop, place) => stop === place)) return day;
  const ordered = free.map((step) => (isBreak(step) ? step : stops[order.shift()!]!));
  return withStepsAhead(day, [...steps, ...ordered], ground, now);
}
