import type { Ends } from './chains';
import type { Ways } from './ways';

/** Past this, bypassing a junction adds more ways than a search saves. */
const MOST_NEIGHBOURS = 5;

export interface Exit {
  to: number;
  way: number;
}

/**
 * Takes out each junction that has few neighbours, and joins those to one another by the ways through it.
 * Every quickest way between the remaining junctions, which include all below `kept`, stays as it was.
 * Gives the exits of those junctions. Each exit has a twin that leads back.
 */
export function contract(ends: Ends, ways: Ways, kept: number): Map<number, Exit[]> {
  const exits = new Map<number, Exit[]>();
  for (const junction of ends) exits.set(junction, []);
  const { costs } = ways;

  function offer(from: number, to: number, cost: number, makeWay: () => number): void {
    const own = exits.get(from)!;
    const known = own.find((exit) => exit.to === to);
    if (!known) own.push({ to, way: makeWay() });
    else if (cost < costs[known.way]!) known.way = makeWay();
  }

  function bypass(junction: number, onwards: Exit[]): void {
    exits.delete(junction);
    for (const { to: from } of onwards) {
      const own = exits.get(from)!;
      const inward = own.splice(
        own.findIndex(({ to }) => to === junction),
        1,
      )[0]!.way;
      for (const { to, way } of onwards)
        if (to !== from) offer(from, to, costs[inward]! + costs[way]!, () => ways.join(inward, way));
    }
  }

  ends.forEach((from, step) => offer(from, ends[step ^ 1]!, costs[step]!, () => step));
  for (let most = 2; most <= MOST_NEIGHBOURS; most++)
    for (const [junction, own] of exits) if (junction >= kept && own.length <= most) bypass(junction, own);
  return exits;
}
