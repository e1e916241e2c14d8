import type { Drives } from '@winery-guide/schemas';
import { driveBetween } from '../drives';
import { cheapestOrder, driveCost } from './order';

const MOST_STEPS = 4_000_000;

/** Wineries in the order that drives least from end to end, whatever their hours. */
export function shortestOrder(wineryIds: readonly string[], drives: Drives): string[] {
  const gaps = wineryIds.map((from) =>
    wineryIds.map((to) => driveCost(driveBetween(drives, from, to)?.minutes)),
  );
  const gap = (from: number, to: number): number => gaps[from]![to]!;
  const order = cheapestOrder<{ cost: number; at?: number }>(
    {
      stops: wineryIds.length,
      start: { cost: 0 },
      extend: ({ cost, at }, stop) => ({ cost: at === undefined ? 0 : cost + gap(at, stop), at: stop }),
      least: () => 0,
      gap,
    },
    MOST_STEPS,
  );
  return order.map((stop) => wineryIds[stop]!);
}
