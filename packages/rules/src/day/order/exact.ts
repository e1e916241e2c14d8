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

  function branch(state: State): void {
    if (order.length === length) {
      best = { order: [...order], cost: state.cost };
      return;
    }
    for (let stop = 0; stop < walk.stops && steps < MOST_STEPS; stop++) {
      if (taken[stop]) continue;
      steps++;
      const further = walk.extend(state, stop);
      if (further.cost >= (best?.cost ?? bound)) continue;
      taken[stop] = true;
      order.push(stop);
      branch(further);
      order.pop();
      taken[stop] = false;
    }
  }

  branch(walk.start);
  return best;
}
