import { SHORE_IN_DOUBT } from '@winery-guide/rules/drives/drive';
import type { Atlas, Scale } from './atlas';
import { CORNERS_WITHIN_KM } from './corners';
import { Countryside, type Setting } from './countryside';
import type { RoadGraph } from './graph';
import { driveOn, stopsOf, type Job, type Leg } from './job';
import { RoadMap } from './road-map';
import type { Shores } from './shores';
import { beatsShortCut, shortCut } from './short-cut';

const NEAR: Scale = {
  reaches: [
    { layer: 'highways', km: 120, worth: 10 },
    { layer: 'roads', km: 75, worth: 3 },
    { layer: 'streets', km: 60, worth: 1 },
  ],
  mostRoads: 40_000,
  fewestJunctions: 4,
};
const FAR: Scale = {
  reaches: [
    { layer: 'highways', km: 500, worth: 100 },
    { layer: 'roads', km: 500, worth: 30 },
    { layer: 'streets', km: 60, worth: 1 },
  ],
  mostRoads: 35_000,
  fewestJunctions: 100,
};
const CONTINENT: Scale = { ...FAR, reaches: [{ layer: 'overview', km: Infinity, worth: 1 }] };
const CONTINENTAL_KM = 1000;

interface Ground {
  graph: RoadGraph;
  shores: Shores;
  settings: Map<number, Setting>;
  /** The legs whose shores are not in doubt. */
  open: Leg[];
}

async function layOut(job: Job, atlas: Atlas, legs: readonly Leg[], scale: Scale): Promise<Ground> {
  const stops = stopsOf(legs);
  const points = stops.map((stop) => job.stops[stop]!);
  const map = new RoadMap(await atlas.roadsAround(points, scale), job.stops.length, scale.fewestJunctions);
  const shores = await atlas.shoresAround(points, 2 * CORNERS_WITHIN_KM);
  const countryside = new Countryside(map, shores);
  const settings = new Map(stops.map((stop) => [stop, countryside.join(stop, job.stops[stop]!)]));
  countryside.goRoundWater(job.stops, settings);

  const isAfloat = (stop: number): boolean =>
    !settings.get(stop)!.landing && settings.get(stop)!.roadKm === Infinity;
  for (const leg of legs) if (isAfloat(leg.from) || isAfloat(leg.to)) leg.drive = SHORE_IN_DOUBT;
  return { graph: map.toGraph(), shores, settings, open: legs.filter(({ drive }) => !drive) };
}

/** By the bundle's roads, or by a short cut where they go far round. */
export async function driveNear(job: Job, atlas: Atlas, legs: readonly Leg[]): Promise<void> {
  const { graph, shores, settings, open } = await layOut(job, atlas, legs, NEAR);
  for (const leg of open)
    if (!leg.noLanes)
      leg.drive = shortCut(settings.get(leg.from)!, settings.get(leg.to)!, leg.straightKm, shores);
  driveOn(job, graph, open, (leg, drive) =>
    leg.noLanes ? drive.kind === 'road' : beatsShortCut(drive, leg.drive?.minutes ?? Infinity),
  );
}

/** By the bundle's highways, or else by a straight estimate. */
export async function driveFar(job: Job, atlas: Atlas, legs: readonly Leg[]): Promise<void> {
  const scale = legs.some(({ straightKm }) => straightKm > CONTINENTAL_KM) ? CONTINENT : FAR;
  const { graph, settings, open } = await layOut(job, atlas, legs, scale);
  driveOn(job, graph, open);

  const left = open.filter(({ drive, straightKm }) => !drive && straightKm <= CONTINENTAL_KM);
  const shores = await atlas.shoresBetween(stopsOf(left).map((stop) => job.stops[stop]!));
  for (const leg of left)
    leg.drive = shortCut(settings.get(leg.from)!, settings.get(leg.to)!, leg.straightKm, shores);
}
