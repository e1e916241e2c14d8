import { cheapestSequence } from './exact';
import { goodOrder } from './local';
import { numbersUpTo, type Walk } from './walk';

export * from './exact';
export * from './walk';

export const MOST_STOPS_ORDERED_EXACTLY = 8;

/** The cheapest order of a few stops, or a good one of many within `mostSteps`. A tie keeps the given order. */
export function cheapestOrder<State extends { cost: number }>(
  walk: Walk<State>,
  mostSteps: number,
): number[] {
  if (walk.stops > MOST_STOPS_ORDERED_EXACTLY) return goodOrder(walk, mostSteps).order;
  const given = numbersUpTo(walk.stops);
  return cheapestSequence(walk, walk.stops, given.reduce(walk.extend, walk.start).cost)?.order ?? given;
}
