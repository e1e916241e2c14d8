import { encodeLine } from '@winery-guide/rules/drives/line';
import type { DriveLines } from '@winery-guide/schemas';
import { simplified } from '../tiles/geometry';
import { chainsOf, edgeOf } from './chains';
import type { RoadGraph } from './graph';

// The more road a table covers, the more coarsely it is drawn, which bounds the size of a reply.
const FINEST_KM = 0.01;
const TOLERANCE_A_KM = 2e-5;

/** Adds to `lines` the steps that the drives from each stop take on a graph. */
export function writeLines(lines: DriveLines, graph: RoadGraph, stepsByStop: Map<number, number[]>): void {
  const used = new Set<number>();
  for (const steps of stepsByStop.values()) for (const step of steps) used.add(edgeOf(step));
  const links = [...used];
  const { roadKm } = graph.ways.totalsOf(links.map((link) => link * 2));
  const stepsOfLinks = links.flatMap((link) => [link * 2, link * 2 + 1]);
  const doors = graph.stops * 2;

  const firstFree = lines.stretches.reduce((most, [start, end]) => Math.max(most, start + 1, end + 1), doors);
  const numbers = new Map<number, number>();
  const renumbered = (junction: number): number => {
    if (junction >= doors && !numbers.has(junction)) numbers.set(junction, firstFree + numbers.size);
    return numbers.get(junction) ?? junction;
  };

  const stretchStartedBy = new Map<number, number>();
  for (const chain of chainsOf(
    stepsOfLinks.map((step) => graph.ends[step]!),
    graph.junctions,
    doors,
  )) {
    const steps = chain.map((index) => stepsOfLinks[index]!);
    const [first, back] = [steps[0]!, steps.at(-1)! ^ 1];
    const line = simplified(
      steps.flatMap((step) => graph.lineOf(step)),
      Math.max(FINEST_KM, roadKm * TOLERANCE_A_KM),
    );
    stretchStartedBy.set(first, lines.stretches.length).set(back, -1 - lines.stretches.length);
    lines.stretches.push([renumbered(graph.ends[first]!), renumbered(graph.ends[back]!), encodeLine(line)]);
  }

  for (const [stop, steps] of stepsByStop) {
    const tree = lines.trees[stop]!;
    for (const step of steps) if (stretchStartedBy.has(step)) tree.push(stretchStartedBy.get(step)!);
    // Neighbours' trees then read alike, and compress well.
    tree.sort((a, b) => a - b);
  }
}
