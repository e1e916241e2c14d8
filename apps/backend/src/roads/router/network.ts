// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- an ambient declaration cannot be imported
/// <reference path="./strongly-connected-components.d.ts" />
import stronglyConnected from 'strongly-connected-components';
import { edgeOf, isBackwards } from './chains';
import { kmhAlong, type Road } from './road';

/** A stop is left from one junction and reached at another, so that no drive passes through it. */
export const departureKey = (stop: number): number => stop + 0.25;
export const arrivalKey = (stop: number): number => stop + 0.75;

const isDriven = ({ forwardKmh, backwardKmh }: Road): boolean => forwardKmh + backwardKmh > 0;

export function doorKeys(stops: number): number[] {
  const indexes = [...Array(stops).keys()];
  return [...indexes.map(departureKey), ...indexes.map(arrivalKey)];
}

/** Roads whose junctions are numbered, starting with the doors at which a drive may begin or end. */
export class Network {
  readonly doors: number;
  readonly roads: Road[] = [];
  readonly ends: number[] = [];
  private readonly numbers: Map<number, number>;

  constructor(doors: readonly number[]) {
    this.doors = doors.length;
    this.numbers = new Map(doors.map((key, number) => [key, number]));
  }

  get junctions(): number {
    return this.numbers.size;
  }

  add(roads: readonly Road[]): this {
    for (const road of roads.filter(isDriven)) {
      this.roads.push(road);
      this.ends.push(this.numberOf(road.from), this.numberOf(road.to));
    }
    return this;
  }

  /**
   * Tells the roads that a car could both reach and leave, in parts of at least `fewestJunctions` or half
   * the largest. A car park behind a gate is not one.
   */
  connectedPart(fewestJunctions: number): (road: Road) => boolean {
    const { roads, ends, numbers } = this;
    const next = Array.from({ length: numbers.size }, (): number[] => []);
    ends.forEach((junction, step) => {
      if (kmhAlong(roads[edgeOf(step)]!, isBackwards(step)) > 0) next[junction]!.push(ends[step ^ 1]!);
    });

    const { components } = stronglyConnected(next);
    const largest = components.reduce((most, { length }) => Math.max(most, length), 0);
    const connected = new Uint8Array(numbers.size);
    for (const component of components)
      if (component.length >= Math.min(fewestJunctions, largest / 2))
        for (const junction of component) connected[junction] = 1;
    return (road) =>
      isDriven(road) && connected[numbers.get(road.from)!] === 1 && connected[numbers.get(road.to)!] === 1;
  }

  private numberOf(key: number): number {
    return this.numbers.get(key) ?? this.numbers.set(key, this.numbers.size).size - 1;
  }
}
