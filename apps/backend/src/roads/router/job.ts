import type { Drive, KnownDrive } from '@winery-guide/rules';
import type { DriveLines, Point } from '@winery-guide/schemas';
import type { RoadGraph } from './graph';
import { writeLines } from './line-writer';
import { driveOf } from './overland';

/** A drive that is wanted, between two of a job's stops. */
export interface Leg {
  from: number;
  to: number;
  straightKm: number;
  drive: Drive | undefined;
  /** Whether one region holds both stops. If it shows no way between them, there are no lanes to guess at. */
  noLanes: boolean;
}

export interface Job {
  stops: readonly (Point | undefined)[];
  /** Filled in as drives are found, if lines are wanted. */
  lines: DriveLines | undefined;
}

export function stopsOf(legs: readonly Leg[]): number[] {
  const stops = new Set<number>();
  for (const { from, to } of legs) stops.add(from).add(to);
  return [...stops];
}

export function groupBy<K>(legs: readonly Leg[], keyOf: (leg: Leg) => K): Map<K, Leg[]> {
  const groups = new Map<K, Leg[]>();
  for (const leg of legs) {
    if (!groups.has(keyOf(leg))) groups.set(keyOf(leg), []);
    groups.get(keyOf(leg))!.push(leg);
  }
  return groups;
}

/** Gives each leg its drive on a graph, if there is one and `prefer` takes it over the one that the leg has. */
export function driveOn(
  job: Job,
  graph: RoadGraph,
  legs: readonly Leg[],
  prefer: (leg: Leg, drive: KnownDrive) => boolean = () => true,
): void {
  const stepsByStop = new Map<number, number[]>();
  for (const [source, own] of groupBy(legs, ({ from }) => from)) {
    const ways = new Set<number>();
    graph
      .tripsFrom(
        source,
        own.map(({ to }) => to),
      )
      .forEach((trip, index) => {
        const drive = trip && driveOf(graph.ways.totalsOf(trip));
        if (!drive || !prefer(own[index]!, drive)) return;
        own[index]!.drive = drive;
        if (job.lines) for (const way of trip) ways.add(way);
      });
    stepsByStop.set(source, graph.ways.stepsOf(ways));
  }
  if (job.lines) writeLines(job.lines, graph, stepsByStop);
}
