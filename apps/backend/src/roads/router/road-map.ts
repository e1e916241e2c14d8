import type { Point } from '@winery-guide/schemas';
import { boxAround, overlap } from '../tiles/box';
import { cutAt, nearestOn, type Foot } from '../tiles/geometry';
import type { Loaded } from './atlas';
import { RoadGraph } from './graph';
import { connectedRoads } from './network';
import { lineOf, roadAlong, type Road } from './road';

/** The point of a road that is nearest to some place. */
export interface Entrance extends Foot {
  road: Road;
  km: number;
  regionId: string | undefined;
}

/** The roads around some stops, to which the stops are then joined. */
export class RoadMap {
  private readonly tiles: Loaded<Road>[];
  private readonly connected: Set<Road>;
  private readonly cuts = new Map<Road, Foot[]>();
  private readonly added: Road[] = [];

  constructor(tiles: Loaded<Road>[], fewestJunctions: number) {
    this.tiles = tiles;
    this.connected = connectedRoads(
      ([] as Road[]).concat(...tiles.map(({ index }) => index.items)),
      fewestJunctions,
    );
  }

  /** Nearest first. */
  entrancesNear(point: Point, km: number): Entrance[] {
    const box = boxAround(point, km);
    return this.tiles
      .filter((tile) => overlap(tile, box))
      .flatMap(({ index, regionId }) =>
        index
          .within(box)
          .filter((road) => !road.sealed && this.connected.has(road))
          .map((road) => Object.assign(nearestOn(lineOf(road), point), { road, regionId })),
      )
      .filter((entrance) => entrance.km <= km)
      .sort((a, b) => a.km - b.km);
  }

  /** Adds ways that the map lacks, with a junction where they end at an entrance. */
  add(ways: Road[], entrance?: Entrance): void {
    this.added.push(...ways);
    if (entrance) this.cuts.set(entrance.road, [...(this.cuts.get(entrance.road) ?? []), entrance]);
  }

  toGraph(stops: number): RoadGraph {
    const whole = [...this.connected].filter((road) => !this.cuts.has(road));
    const pieces = [...this.cuts].flatMap(([road, feet]) =>
      cutAt(lineOf(road), feet).map((line) => roadAlong(line, road)),
    );
    return new RoadGraph(whole.concat(pieces, this.added), stops);
  }
}
