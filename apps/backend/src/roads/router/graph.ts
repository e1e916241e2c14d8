import type { Point } from '@winery-guide/schemas';
import createGraph, { type Graph } from 'ngraph.graph';
import { aStar, type PathFinder } from 'ngraph.path';
import { chainsOf, edgeOf, isBackwards } from './chains';
import { arrivalKey, departureKey, numberJunctions } from './network';
import { lineOf, type Road } from './road';

/** How many times over a minute counts when a way is chosen. */
const RELUCTANCE = { through: 1, local: 3, overland: 1, roundWater: 4 };

export interface Trip {
  steps: number[];
  roadMinutes: number;
  roadKm: number;
  overlandKm: number;
}
type Totals = Omit<Trip, 'steps'>;

/** Roads reduced to the links between their forks, for finding the quickest ways between some stops. */
export class RoadGraph {
  readonly stops: number;
  readonly junctions: number;
  /** Of its links. */
  readonly ends: number[] = [];
  private readonly roads: readonly Road[];
  private readonly chains: number[][];
  /** For each step along a link. */
  private readonly measures: Record<keyof Totals | 'cost', Float64Array>;
  private readonly finder: PathFinder<unknown>;
  private readonly costs: Float64Array;
  private readonly lastSteps: Int32Array;
  private unreached = new Set<number>();

  constructor(roads: readonly Road[], stops: number) {
    const indexes = [...Array(stops).keys()];
    const { ends, junctions } = numberJunctions(roads, [
      ...indexes.map(departureKey),
      ...indexes.map(arrivalKey),
    ]);
    this.roads = roads;
    this.stops = stops;
    this.junctions = junctions;
    this.chains = chainsOf(ends, junctions, stops * 2);
    this.costs = new Float64Array(junctions);
    this.lastSteps = new Int32Array(junctions);
    const figures = (): Float64Array => new Float64Array(this.chains.length * 2);
    this.measures = { cost: figures(), roadMinutes: figures(), roadKm: figures(), overlandKm: figures() };

    const graph: Graph<unknown, number> = createGraph({ multigraph: true });
    this.chains.forEach((chain, link) => {
      this.ends.push(ends[chain[0]!]!, ends[chain.at(-1)! ^ 1]!);
      graph.addLink(this.ends[link * 2]!, this.ends[link * 2 + 1]!, link);
      for (const step of chain) {
        this.measure(link * 2, step);
        this.measure(link * 2 + 1, step ^ 1);
      }
    });
    for (const stop of indexes) {
      graph.addNode(stop);
      graph.addLink(stops + stop, junctions, -1);
    }
    this.finder = aStar(graph, {
      distance: (to, from, link) =>
        to.id === junctions
          ? this.arrive(from.id as number)
          : this.take(link.data * 2 + Number(link.fromId !== from.id)),
    });
  }

  /**
   * The library seeks one goal. So every stop leads on to a last junction, which opens when all the targets
   * have been reached, and one search serves them all.
   */
  tripsFrom(source: number, targets: readonly number[]): (Trip | undefined)[] {
    this.unreached = new Set(targets.map((target) => this.stops + target));
    this.costs.fill(Infinity)[source] = 0;
    this.finder.find(source, this.junctions);
    return targets.map((target) => this.tripTo(this.stops + target, source));
  }

  kmOf(link: number): number {
    return this.measures.roadKm[link * 2]! + this.measures.overlandKm[link * 2]!;
  }

  lineOf(step: number): Point[] {
    const turned = (line: Point[], by: number): Point[] => (isBackwards(by) ? line.toReversed() : line);
    return turned(
      this.chains[edgeOf(step)]!.flatMap((part) => turned(lineOf(this.roads[edgeOf(part)]!), part)),
      step,
    );
  }

  private measure(linkStep: number, roadStep: number): void {
    const { km, use, forwardKmh, backwardKmh } = this.roads[edgeOf(roadStep)]!;
    const { cost, roadMinutes, roadKm, overlandKm } = this.measures;
    const kmh = isBackwards(roadStep) ? backwardKmh : forwardKmh;
    const minutes = kmh > 0 ? (km / kmh) * 60 : Infinity;
    cost[linkStep]! += minutes * RELUCTANCE[use];
    if (use === 'overland' || use === 'roundWater') overlandKm[linkStep]! += km;
    else {
      roadKm[linkStep]! += km;
      roadMinutes[linkStep]! += minutes;
    }
  }

  private take(step: number): number {
    const cost = this.measures.cost[step]!;
    const total = this.costs[this.ends[step]!]! + cost;
    const junction = this.ends[step ^ 1]!;
    if (total < this.costs[junction]!) {
      this.costs[junction] = total;
      this.lastSteps[junction] = step;
    }
    return cost;
  }

  private arrive(junction: number): number {
    this.unreached.delete(junction);
    return this.unreached.size === 0 ? 0 : Infinity;
  }

  private tripTo(arrival: number, source: number): Trip | undefined {
    if (this.costs[arrival] === Infinity) return undefined;
    const trip: Trip = { steps: [], roadMinutes: 0, roadKm: 0, overlandKm: 0 };
    for (let junction = arrival; junction !== source;) {
      const step = this.lastSteps[junction]!;
      trip.steps.push(step);
      trip.roadMinutes += this.measures.roadMinutes[step]!;
      trip.roadKm += this.measures.roadKm[step]!;
      trip.overlandKm += this.measures.overlandKm[step]!;
      junction = this.ends[step]!;
    }
    return trip;
  }
}
