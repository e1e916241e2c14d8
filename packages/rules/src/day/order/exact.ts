import type { Ordering, Walk } from './walk';

/** More than any search of 8 stops, or for 4 of 35, can take. Past it, the best so far stands. */
const MOST_STEPS = 1_500_000;

/** The cheapest sequence of `length` stops that costs less than `bound`, by branch and bound. */
export function cheapestSequence<State extends { cost: number }>(
  walk: Walk<State>,
  length: number,
  bound: number,
): Ordering | undefined {
  const taken = new Array<boolean>(walk.stops).fill(false);
  const order: number[] = [];
  let best: Ordering | undefined;
  let steps = 0;

  function leastTotal(state: State): number {
    let { cost } = state;
    // Where there is a choice of stops, none has to be paid for.
    if (length < walk.stops) return cost;
    for (let stop = 0; stop < walk.stops; stop++) if (!taken[stop]) cost += walk.least(state, stop);
    return cost;
  }

  function branch(state: State): void {
    if (leastTotal(state) >= (best?.cost ?? bound)) return;
    if (order.length === length) {
      best = { order: [...order], cost: state.cost };
      return;
    }
    for (let stop = 0; stop < walk.stops && steps < MOST_STEPS; stop++) {
      if (taken[stop]) continue;
      steps++;
      taken[stop] = true;
      order.push(stop);
      branch(walk.extend(state, stop));
      order.pop();
      taken[stop] = false;
    }
  }

  branch(walk.start);
  return best;
}
