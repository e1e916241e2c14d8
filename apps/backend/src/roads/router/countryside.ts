import { distanceKm } from '@winery-guide/rules/distance';
import type { Point } from '@winery-guide/schemas';
import { between, crossing } from '../tiles/geometry';
import { cornersNear, grazes } from './corners';
import { belongsAshore, footingOf } from './landing';
import { doorways, overland } from './overland';
import { lineOf } from './road';
import type { Entrance, RoadMap } from './road-map';
import type { Shores } from './shores';

const ROAD_WITHIN_KM = 8;
const REMOTE_ROAD_WITHIN_KM = 80;
const ROADSIDE_KM = 0.5;
const WATERSIDE_KM = 5;
const LONGEST_HOP_KM = 100;
const MOST_ENTRANCES = 8;

/** How a stop is joined to the map. */
export interface Setting {
  /** Where lines overland start. A stop in the map's water has none, unless its shore is clear. */
  landing: Point | undefined;
  /** To the nearest road that it can reach, or Infinity. */
  roadKm: number;
}

/** Beside water that may be misdrawn, a road is suspect if it lies behind the nearest one or much farther off. */
function mayBeAcrossWater(from: Point, { point, km }: Entrance, nearest: Entrance): boolean {
  const line = lineOf(nearest.road);
  const isBehind = line.slice(1).some((end, index) => (crossing(from, point, line[index]!, end) ?? 1) < 0.99);
  return isBehind || km > nearest.km * 1.5 + ROADSIDE_KM;
}

/** Guesses at the lanes between stops and main roads, knowing only that they keep off the water. */
export class Countryside {
  private readonly map: RoadMap;
  private readonly shores: Shores;

  constructor(map: RoadMap, shores: Shores) {
    this.map = map;
    this.shores = shores;
  }

  join(stop: number, pin: Point): Setting {
    const footing = footingOf(pin, this.shores);
    // The map's roads are truer than its shores, so a stop in the water is on the shore of the road beside it.
    const [roadside] = footing.wet ? this.map.entrancesNear(pin, ROADSIDE_KM) : [];
    const landing = roadside ? undefined : footing.landing;
    const close = roadside ? [roadside] : landing ? this.entrancesOf(landing) : [];
    const entrances = landing && close.length === 0 ? this.remoteEntranceOf(landing) : close;
    const use = entrances === close ? 'overland' : 'lastResort';
    for (const entrance of entrances)
      this.map.add(doorways(stop, [pin, landing ?? pin, entrance.point], use), entrance);
    return { landing, roadKm: entrances[0]?.km ?? Infinity };
  }

  /** Adds ways round the water near the stops that have no road close by. */
  goRoundWater(pins: readonly (Point | undefined)[], settings: Map<number, Setting>): void {
    const stranded = [...settings.values()].flatMap(({ landing, roadKm }) =>
      landing && roadKm > ROAD_WITHIN_KM ? landing : [],
    );
    const corners = cornersNear(stranded, this.shores);
    const isHop = (a: Point, b: Point): boolean =>
      distanceKm(a, b) <= LONGEST_HOP_KM && this.shores.isDry(a, b);
    corners.forEach((corner, index) => {
      const { point, tip } = corner;
      for (const other of corners.slice(index + 1))
        if (grazes(tip, other) && grazes(other.tip, corner) && isHop(point, other.point))
          this.map.add([overland([point, other.point], 'lastResort')]);
      for (const [stop, { landing }] of settings)
        if (landing && grazes(landing, corner) && isHop(landing, point))
          this.map.add(doorways(stop, [pins[stop]!, landing, point], 'lastResort'));
      const [entrance] = this.entrancesOf(point);
      if (entrance) this.map.add([overland([point, entrance.point], 'lastResort')], entrance);
    });
  }

  private entrancesOf(from: Point): Entrance[] {
    const reached = this.map
      .entrancesNear(from, ROAD_WITHIN_KM)
      .filter(
        ({ point }, rank) => this.shores.isDry(from, point) || (rank === 0 && this.isOnOwnShore(from, point)),
      );
    const [nearest, ...others] = reached.slice(0, MOST_ENTRANCES);
    if (!nearest) return [];
    const waterside = this.shores.anyWithin(from, WATERSIDE_KM);
    return [nearest, ...others.filter((other) => !waterside || !mayBeAcrossWater(from, other, nearest))];
  }

  private remoteEntranceOf(from: Point): Entrance[] {
    const entrance = this.map
      .entrancesNear(from, REMOTE_ROAD_WITHIN_KM)
      .find(({ point }) => this.shores.isDry(from, point));
    return entrance ? [entrance] : [];
  }

  /** For a shore road that the map has drawn in the water. */
  private isOnOwnShore(from: Point, road: Point): boolean {
    const [edge, another] = this.shores.edgesBetween(from, road);
    return (
      edge?.inwards === true && !another && belongsAshore(road, between(from, road, edge.share), this.shores)
    );
  }
}
