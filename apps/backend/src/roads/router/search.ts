import createGraph, { type Graph } from 'ngraph.graph';
import { aStar, type PathFinder } from 'ngraph.path';
import type { Exit } from './contraction';
import type { Ways } from './ways';

const GOAL = -1;

type BothWays = [onward: number, back: number];

/**
 * Finds the quickest ways from one junction to several. The library seeks a single goal, so each possible
 * target leads on to one more junction, which opens when the last of the targets has been reached.
 */
export class Search {
  private readonly ways: Ways;
  private readonly finder: PathFinder<unknown>;
  private readonly costs: Float64Array;
  private readonly lastWays: Int32Array;
  private readonly previous: Int32Array;
  private unreached = new Set<number>();

  /** Junctions below `doors` may be a source or a target. */
  constructor(exits: Map<number, Exit[]>, ways: Ways, junctions: number, doors: number) {
    this.ways = ways;
    this.costs = new Float64Array(junctions);
    this.lastWays = new Int32Array(junctions);
    this.previous = new Int32Array(junctions);

    const graph: Graph<unknown, BothWays> = createGraph();
    for (let door = 0; door < doors; door++) graph.addLink(door, GOAL);
    for (const [from, own] of exits)
      for (const { to, way } of own)
        if (from < to) graph.addLink(from, to, [way, exits.get(to)!.find((exit) => exit.to === from)!.way]);
    this.finder = aStar(graph, {
      distance: ({ id: to }, { id: from }, { fromId, data }) =>
        to === GOAL
          ? this.arrive(from as number)
          : this.take(from as number, to as number, data[fromId === from ? 0 : 1]),
    });
  }

  /** For each target, the ways that lead there, if any do. */
  tripsFrom(source: number, targets: readonly number[]): (number[] | undefined)[] {
    this.unreached = new Set(targets);
    this.costs.fill(Infinity)[source] = 0;
    this.finder.find(source, GOAL);
    return targets.map((target) => {
      if (this.costs[target] === Infinity) return undefined;
      const trip: number[] = [];
      for (let at = target; at !== source; at = this.previous[at]!) trip.push(this.lastWays[at]!);
      return trip;
    });
  }

  private take(from: number, to: number, way: number): number {
    const cost = this.ways.costs[way]!;
    if (this.costs[from]! + cost < this.costs[to]!) {
      this.costs[to] = this.costs[from]! + cost;
      this.lastWays[to] = way;
      this.previous[to] = from;
    }
    return cost;
  }

  private arrive(junction: number): number {
    this.unreached.delete(junction);
    return this.unreached.size === 0 ? 0 : Infinity;
  }
}
