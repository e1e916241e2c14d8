import stronglyConnected from 'strongly-connected-components';
import type { Road } from './road';

/** A stop is left from one junction and reached at another, so that no drive passes through it. */
export const departureKey = (stop: number): number => stop + 0.25;
export const arrivalKey = (stop: number): number => stop + 0.75;

/** Numbers the roads' junctions, after those whose keys are given. */
export function numberJunctions(
  roads: readonly Pick<Road, 'from' | 'to'>[],
  firstKeys: number[] = [],
): { ends: number[]; junctions: number } {
  const numbers = new Map(firstKeys.map((key, number) => [key, number]));
  const numberOf = (key: number): number => numbers.get(key) ?? numbers.set(key, numbers.size).size - 1;
  const ends: number[] = [];
  for (const { from, to } of roads) ends.push(numberOf(from), numberOf(to));
  return { ends, junctions: numbers.size };
}

/**
 * The roads that a car could both reach and leave, in networks of at least `fewestJunctions` or half the
 * largest. A stop is joined to no other, such as a car park behind a gate.
 */
export function connectedRoads(roads: readonly Road[], fewestJunctions: number): Set<Road> {
  const { ends, junctions } = numberJunctions(roads);
  const next = Array.from({ length: junctions }, (): number[] => []);
  roads.forEach(({ forwardKmh, backwardKmh }, edge) => {
    if (forwardKmh > 0) next[ends[edge * 2]!]!.push(ends[edge * 2 + 1]!);
    if (backwardKmh > 0) next[ends[edge * 2 + 1]!]!.push(ends[edge * 2]!);
  });

  const { components } = stronglyConnected(next);
  const largest = components.reduce((most, { length }) => Math.max(most, length), 0);
  const connected = new Uint8Array(junctions);
  for (const component of components)
    if (component.length >= Math.min(fewestJunctions, largest / 2))
      for (const junction of component) connected[junction] = 1;
  return new Set(
    roads.filter(
      (road, edge) =>
        road.forwardKmh + road.backwardKmh > 0 &&
        connected[ends[edge * 2]!] &&
        connected[ends[edge * 2 + 1]!],
    ),
  );
}
