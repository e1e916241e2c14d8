import type { Point } from '@winery-guide/schemas';
import { boxAround, overlap } from '../tiles/box';
import { approachesOf, cutAt, type Foot } from '../tiles/geometry';
import type { RoadTile } from './atlas';
import { RoadGraph } from './graph';
import { doorKeys, Network } from './network';
import { lineOf, roadAlong, type Road } from './road';

/** Where a road comes nearest to some place. */
export interface Entrance extends Foot {
  road: Road;
  km: number;
  regionId: string | undefined;
}

/** The roads around some stops, to which the stops are then joined. */
export class RoadMap {
  private readonly tiles: RoadTile[];
  private readonly network: Network;
  private readonly isConnected: (road: Road) => boolean;
  private readonly cuts = new Map<Road, Foot[]>();

  constructor(tiles: RoadTile[], stops: number, fewestJunctions: number) {
    this.tiles = tiles;
    this.network = new Network(doorKeys(stops));
    for (const { inReach } of tiles) this.network.add(inReach);
    this.isConnected = this.network.connectedPart(fewestJunctions);
  }

  /** Nearest first. */
  entrancesNear(point: Point, km: number): Entrance[] {
    const box = boxAround(point, km);
    return this.tiles
      .filter((tile) => overlap(tile, box))
      .flatMap(({ index, regionId }) =>
        index
          .within(box)
          .filter((road) => !road.sealed && this.isConnected(road))
          .flatMap((road) =>
            approachesOf(lineOf(road), point).map((foot) => Object.assign(foot, { road, regionId })),
          ),
      )
      .filter((entrance) => entrance.km <= km)
      .sort((a, b) => a.km - b.km);
  }

  /** Adds ways that the map lacks, with a junction where they end at an entrance. */
  add(ways: Road[], entrance?: Entrance): void {
    this.network.add(ways);
    if (entrance) this.cuts.set(entrance.road, [...(this.cuts.get(entrance.road) ?? []), entrance]);
  }

  toGraph(): RoadGraph {
    // The pieces of a cut road lie beside the whole, which does no harm.
    for (const [road, feet] of this.cuts)
      this.network.add(cutAt(lineOf(road), feet).map((line) => roadAlong(line, road)));
    return new RoadGraph(this.network);
  }
}
