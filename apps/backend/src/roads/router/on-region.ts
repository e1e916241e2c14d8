import type { Point } from '@winery-guide/schemas';
import type { Atlas, Scale } from './atlas';
import { driveOn, stopsOf, type Job, type Leg } from './job';
import { doorways } from './overland';
import { RoadMap, type Entrance } from './road-map';
import type { Shores } from './shores';

/** Nearly every stop has a road within the first. One with none within the last is outside the region. */
const SEARCHES_KM = [0.1, 0.3, 0.8];
const FARTHEST_ROAD_KM = SEARCHES_KM.at(-1)!;
const SCALE: Scale = {
  reaches: [
    { layer: 'highways', km: 75, worth: 150 },
    { layer: 'roads', km: 40, worth: 20 },
    { layer: 'streets', km: 5, worth: 3 },
    { layer: 'lanes', km: FARTHEST_ROAD_KM, worth: 1 },
  ],
  mostRoads: 60_000,
  fewestJunctions: 300,
};

function entranceOf(stop: Point, map: RoadMap, shores: Shores): Entrance | undefined {
  for (const km of SEARCHES_KM) {
    const entrance = map
      .entrancesNear(stop, km)
      .find(({ point }) => shores.crossings(stop, point).length === 0);
    if (entrance) return entrance;
  }
  return undefined;
}

/** Finds the drives whose stops are both on a region's streets. */
export async function driveOnRegion(job: Job, atlas: Atlas, legs: readonly Leg[]): Promise<void> {
  const stops = stopsOf(legs);
  const points = stops.map((stop) => job.stops[stop]!);
  const [tiles, shores] = await Promise.all([
    atlas.roadsAround(points, SCALE),
    atlas.shoresAround(points, FARTHEST_ROAD_KM),
  ]);
  const map = new RoadMap(tiles, SCALE.fewestJunctions);

  const regions = new Map<number, string | undefined>();
  for (const stop of stops) {
    const entrance = entranceOf(job.stops[stop]!, map, shores);
    if (!entrance) continue;
    map.add(doorways(stop, [job.stops[stop]!, entrance.point]), entrance);
    regions.set(stop, entrance.regionId);
  }

  const inside = legs.filter(({ from, to }) => regions.has(from) && regions.has(to));
  if (inside.length > 0) driveOn(job, map.toGraph(job.stops.length), inside);
  for (const leg of inside) leg.noLanes = regions.get(leg.from) === regions.get(leg.to);
}
