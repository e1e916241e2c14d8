import type { Point } from '@winery-guide/schemas';
import { chainsOf, edgeOf, isBackwards } from './chains';
import { contract } from './contraction';
import type { Network } from './network';
import { lineOf, type Road } from './road';
import { Search } from './search';
import { Ways } from './ways';

const facing = (line: Point[], step: number): Point[] => (isBackwards(step) ? line.toReversed() : line);

/** Roads reduced once, so that the search from each of some stops has few junctions to visit. */
export class RoadGraph {
  readonly stops: number;
  readonly junctions: number;
  /** Of its chains. */
  readonly ends: number[] = [];
  readonly ways: Ways;
  private readonly roads: readonly Road[];
  private readonly chains: number[][];
  private readonly search: Search;

  constructor({ roads, ends, junctions, doors }: Network) {
    this.roads = roads;
    this.stops = doors / 2;
    this.junctions = junctions;
    this.chains = chainsOf(ends, junctions, doors);
    for (const chain of this.chains) this.ends.push(ends[chain[0]!]!, ends[chain.at(-1)! ^ 1]!);
    this.ways = new Ways(roads, this.chains);
    this.search = new Search(contract(this.ends, this.ways, doors), this.ways, junctions, doors);
  }

  tripsFrom(source: number, targets: readonly number[]): (number[] | undefined)[] {
    return this.search.tripsFrom(
      source,
      targets.map((target) => this.stops + target),
    );
  }

  lineOf(step: number): Point[] {
    const parts = this.chains[edgeOf(step)]!.flatMap((part) =>
      facing(lineOf(this.roads[edgeOf(part)]!), part),
    );
    return facing(parts, step);
  }
}
