import type { Point } from '@winery-guide/schemas';
import type { Atlas, Scale } from './atlas';
import { driveOn, stopsOf, type Job, type Leg } from './job';
import { doorways } from './overland';
import { RoadMap, type Entrance } from './road-map';
import type { Shores } from './shores';

/** Nearly every stop has a road within the first, which is the quickest to search. */
const SEARCHES_KM = [0.1, 0.3, 0.8];
/** For a stop at the end of a long private drive. */
const FARTHEST_ROAD_KM = 2.5;
const SCALE: Scale = {
  reaches: [
    { layer: 'highways', km: 75, worth: 50 },
    { layer: 'roads', km: 40, worth: 25 },
    { layer: 'streets', km: 5, worth: 3 },
    { layer: 'lanes', km: 1, worth: 1 },
  ],
  mostRoads: 40_000,
  fewestJunctions: 300,
};

function surround(stop: Point, entrances: Entrance[]): boolean {
  const bearings = entrances
    .map(({ point }) => Math.atan2(point.lat - stop.lat, point.lng - stop.lng))
    .sort((a, b) => a - b);
  return bearings.every(
    (bearing, index) => (bearings[index + 1] ?? bearings[0]! + 2 * Math.PI) - bearing < Math.PI,
  );
}

/** A stop with no road close by is in the region only if the region's roads lie all round it. */
function entranceOf(stop: Point, map: RoadMap, shores: Shores): Entrance | undefined {
  const isOnThisBank = ({ point }: Entrance): boolean => shores.crossings(stop, point).length === 0;
  for (const km of SEARCHES_KM) {
    const entrance = map.entrancesNear(stop, km).find(isOnThisBank);
    if (entrance) return entrance;
  }
  const farther = map.entrancesNear(stop, FARTHEST_ROAD_KM).filter(isOnThisBank);
  return surround(stop, farther) ? farther[0] : undefined;
}

/** Finds the drives whose stops are both on a region's streets. */
export async function driveOnRegion(job: Job, atlas: Atlas, legs: readonly Leg[]): Promise<void> {
  const stops = stopsOf(legs);
  const points = stops.map((stop) => job.stops[stop]!);
  const [tiles, shores] = await Promise.all([
    atlas.roadsAround(points, SCALE),
    atlas.shoresAround(points, FARTHEST_ROAD_KM),
  ]);
  const map = new RoadMap(tiles, job.stops.length, SCALE.fewestJunctions);

  const regions = new Map<number, string | undefined>();
  for (const stop of stops) {
    const entrance = entranceOf(job.stops[stop]!, map, shores);
    if (!entrance) continue;
    map.add(doorways(stop, [job.stops[stop]!, entrance.point]), entrance);
    regions.set(stop, entrance.regionId);
  }

  const inside = legs.filter(({ from, to }) => regions.has(from) && regions.has(to));
  if (inside.length > 0) driveOn(job, map.toGraph(), inside);
  for (const leg of inside) leg.noLanes = regions.get(leg.from) === regions.get(leg.to);
}
