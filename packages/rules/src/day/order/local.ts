import { numbersUpTo, type Ordering, type Walk } from './walk';

const NEIGHBOURS = 10;
const RUN_LENGTHS = [1, 2, 3];

function reversed(order: number[], from: number, to: number): number[] {
  return order.slice(0, from).concat(order.slice(from, to).reverse(), order.slice(to));
}

/** Orders that bring two stops together: by turning a stretch round, or by moving a short run of stops. */
function joinings(order: number[], stop: number, neighbour: number): number[][] {
  const [here, there] = [order.indexOf(stop), order.indexOf(neighbour)];
  const [first, last] = [Math.min(here, there), Math.max(here, there)];
  const moves = RUN_LENGTHS.flatMap((length) => {
    const others = order.slice();
    const run = others.splice(here, length);
    const at = others.indexOf(neighbour);
    if (at < 0) return [];
    return [
      others.slice(0, at + 1).concat(run, others.slice(at + 1)),
      others.slice(0, at).concat(run.reverse(), others.slice(at)),
    ];
  });
  return [reversed(order, first + 1, last + 1), reversed(order, first, last), ...moves];
}

/** A good order of all the stops, in about `mostSteps` steps. It is the given one unless another is cheaper. */
export function goodOrder<State extends { cost: number }>(walk: Walk<State>, mostSteps: number): Ordering {
  const stops = numbersUpTo(walk.stops);
  let steps = 0;

  function costed(order: number[]): Ordering {
    steps += order.length;
    return { order, cost: order.reduce(walk.extend, walk.start).cost };
  }

  function greedyFrom(first: number): Ordering {
    const order = [first];
    const left = new Set(stops.filter((stop) => stop !== first));
    for (let state = walk.extend(walk.start, first); left.size > 0;) {
      steps += left.size;
      const cheapest = [...left]
        .map((stop) => ({ stop, state: walk.extend(state, stop) }))
        .reduce((a, b) => (b.state.cost < a.state.cost ? b : a));
      state = cheapest.state;
      order.push(cheapest.stop);
      left.delete(cheapest.stop);
    }
    return costed(order);
  }

  const pairs = stops.flatMap((stop) =>
    stops
      .filter((other) => other !== stop)
      .sort((a, b) => walk.gap(stop, a) - walk.gap(stop, b))
      .slice(0, NEIGHBOURS)
      .map((neighbour) => [stop, neighbour] as const),
  );
  const cheaper = (a: Ordering, b: Ordering): Ordering => (b.cost < a.cost ? b : a);

  function improved(seed: Ordering): Ordering {
    let best = seed;
    for (const [stop, neighbour] of pairs) {
      if (steps >= mostSteps) return best;
      best = joinings(best.order, stop, neighbour).map(costed).reduce(cheaper, best);
    }
    return best === seed ? best : improved(best);
  }

  const given = costed(stops);
  const seeds = [given];
  for (const first of stops) if (steps < mostSteps / 4) seeds.push(greedyFrom(first));
  return seeds
    .sort((a, b) => a.cost - b.cost)
    .map(improved)
    .reduce(cheaper, given);
}
