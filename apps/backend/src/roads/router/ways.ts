import { edgeOf, isBackwards } from './chains';
import { kmhAlong, type Road } from './road';

/** How many times over a minute counts when a way is chosen. */
const RELUCTANCE = { through: 1, local: 3, overland: 1, lastResort: 4 };

export interface Totals {
  roadMinutes: number;
  roadKm: number;
  overlandKm: number;
}

/** Numbered ways from one junction to another: first the steps along chains of roads, then pairs of other ways. */
export class Ways {
  /** Infinity against a one-way street. */
  readonly costs: number[] = [];
  private readonly roadMinutes: number[] = [];
  private readonly roadKm: number[] = [];
  private readonly overlandKm: number[] = [];
  private readonly halves: number[] = [];
  private readonly steps: number;

  constructor(roads: readonly Road[], chains: readonly number[][]) {
    this.steps = chains.length * 2;
    for (let way = 0; way < this.steps; way++) {
      this.costs[way] = this.roadMinutes[way] = this.roadKm[way] = this.overlandKm[way] = 0;
      for (const step of chains[edgeOf(way)]!)
        this.extend(way, roads[edgeOf(step)]!, isBackwards(step) !== isBackwards(way));
    }
  }

  join(first: number, second: number): number {
    this.halves.push(first, second);
    for (const figures of [this.costs, this.roadMinutes, this.roadKm, this.overlandKm])
      figures.push(figures[first]! + figures[second]!);
    return this.costs.length - 1;
  }

  totalsOf(trip: readonly number[]): Totals {
    const sum = (figures: number[]): number => trip.reduce((total, way) => total + figures[way]!, 0);
    return { roadMinutes: sum(this.roadMinutes), roadKm: sum(this.roadKm), overlandKm: sum(this.overlandKm) };
  }

  /** In no order. */
  stepsOf(ways: Iterable<number>): number[] {
    const left = [...ways];
    const steps: number[] = [];
    for (const way of left) {
      const pair = (way - this.steps) * 2;
      if (pair < 0) steps.push(way);
      else left.push(this.halves[pair]!, this.halves[pair + 1]!);
    }
    return steps;
  }

  private extend(way: number, road: Road, backwards: boolean): void {
    const { km, use } = road;
    const kmh = kmhAlong(road, backwards);
    const minutes = kmh > 0 ? (km / kmh) * 60 : Infinity;
    this.costs[way]! += minutes * RELUCTANCE[use];
    if (use === 'overland' || use === 'lastResort') this.overlandKm[way]! += km;
    else {
      this.roadKm[way]! += km;
      this.roadMinutes[way]! += minutes;
    }
  }
}
