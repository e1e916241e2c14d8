/** Stops, known by their numbers, taken one after another. A further stop never lowers the cost. */
export interface Walk<State extends { cost: number }> {
  stops: number;
  start: State;
  extend(from: State, stop: number): State;
  /** The least that a stop can add to the cost, however much later it is taken. */
  least(from: State, stop: number): number;
  /** The cost of the drive alone, for telling which stops are neighbours. */
  gap(from: number, to: number): number;
}

export interface Ordering {
  order: number[];
  cost: number;
}

/** Longer than any day's driving, so an order has as few unknown drives as it can. */
const UNKNOWN_DRIVE_MINUTES = 1000;

/** In tenths of a minute, as the tables are: whole numbers tie exactly, and a tie keeps the given order. */
export function driveCost(minutes: number | null | undefined): number {
  return Math.round((minutes ?? UNKNOWN_DRIVE_MINUTES) * 10);
}

export const numbersUpTo = (count: number): number[] => Array.from({ length: count }, (_, number) => number);
