/**
 * Edges as one list: edge e joins the junctions at 2e and 2e + 1. A step is a place in that list, and
 * leads from the junction there to the one at `step ^ 1`.
 */
export type Ends = readonly number[];

export const edgeOf = (step: number): number => step >> 1;
export const isBackwards = (step: number): boolean => (step & 1) === 1;

/**
 * Drops dead ends, and joins the other edges into chains of steps that pass no fork. Junctions below `kept`
 * stay, whatever meets there. On country roads this leaves a search a fifth of the junctions.
 */
export function chainsOf(ends: Ends, junctions: number, kept: number): number[][] {
  const exits = new Int32Array(junctions);
  // The XOR of the steps that leave a junction gives the last of them once the others are known.
  const mixed = new Int32Array(junctions);
  ends.forEach((junction, step) => {
    exits[junction]!++;
    mixed[junction]! ^= step;
  });

  const dropped = new Uint8Array(ends.length / 2);
  for (let start = kept; start < junctions; start++)
    for (let junction = start; junction >= kept && exits[junction] === 1;) {
      const step = mixed[junction]!;
      dropped[edgeOf(step)] = 1;
      exits[junction] = 0;
      junction = ends[step ^ 1]!;
      exits[junction]!--;
      mixed[junction]! ^= step ^ 1;
    }

  const isFork = (junction: number): boolean => junction < kept || exits[junction] !== 2;
  const chains: number[][] = [];
  ends.forEach((junction, first) => {
    if (dropped[edgeOf(first)] || !isFork(junction)) return;
    const chain = [first];
    let step = first;
    while (!isFork(ends[step ^ 1]!)) chain.push((step = mixed[ends[step ^ 1]!]! ^ step ^ 1));
    // So that it is not walked again from its other end.
    dropped[edgeOf(step)] = 1;
    if (ends[step ^ 1] !== junction) chains.push(chain);
  });
  return chains;
}
