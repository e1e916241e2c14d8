import type { Point } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { boxAround, boxOf, cornersOf, kmToBox, type Box } from '../tiles/box';
import type { BoxIndex } from '../tiles/box-index';
import type { Layer, StreetLayer } from '../tiles/features';
import { featuresOf, type StoredTile, type TileSource } from '../tiles/tile';
import { indexRoads, type Road } from './road';
import { indexShores, Shores } from './shores';

/** A little more than one search loads. */
const FEATURES_HELD = 42_000;
/** No drive strays farther than this beyond its outermost stop. */
const WIDEST_MARGIN_KM = 300;

export interface Scale {
  /** How far from the nearest stop each layer is loaded. */
  reaches: { layer: StreetLayer | 'overview'; km: number; worth: number }[];
  /** Bounds a search's time and memory. Tiles are left out in order of their distance over their `worth`. */
  mostRoads: number;
  /** A smaller network that is cut off from the rest is ignored. */
  fewestJunctions: number;
}

export type Loaded<T> = StoredTile & { index: BoxIndex<T> };
export type RoadTile = Loaded<Road> & { inReach: Road[] };

const held = new LRUCache<string, Loaded<unknown>>({
  maxSize: FEATURES_HELD,
  sizeCalculation: ({ count }) => count,
});

function boxAroundAll(stops: readonly Point[], km: number): Box {
  return boxOf(stops.flatMap((stop) => cornersOf(boxAround(stop, Math.min(km, WIDEST_MARGIN_KM)))));
}

/** Loads the part of a map that lies around some stops. */
export class Atlas {
  private readonly source: TileSource;

  constructor(source: TileSource) {
    this.source = source;
  }

  async roadsAround(stops: readonly Point[], { reaches, mostRoads }: Scale): Promise<RoadTile[]> {
    const layers = reaches.map(async ({ layer, km, worth }) =>
      (await this.tilesAround(stops, layer, km)).map(({ tile, awayKm }) => ({ tile, rank: awayKm / worth })),
    );
    const ranked = (await Promise.all(layers)).flat().sort((a, b) => a.rank - b.rank);
    let roads = 0;
    const chosen = ranked.map(({ tile }) => tile).filter(({ count }) => (roads += count) <= mostRoads);
    const boxes = new Map<Layer, Box>(reaches.map(({ layer, km }) => [layer, boxAroundAll(stops, km)]));
    const tiles = await this.load(chosen, indexRoads);
    return tiles.map((tile) => ({ ...tile, inReach: tile.index.within(boxes.get(tile.layer)!) }));
  }

  async shoresAround(stops: readonly Point[], km: number): Promise<Shores> {
    const tiles = (await this.tilesAround(stops, 'shores', km)).map(({ tile }) => tile);
    return this.loadShores(tiles);
  }

  /** Every shore that a straight line between two of the stops could cross. */
  async shoresBetween(stops: readonly Point[]): Promise<Shores> {
    return this.loadShores(await this.source.tilesIn('shores', boxOf(stops)));
  }

  private async loadShores(tiles: StoredTile[]): Promise<Shores> {
    return new Shores(await this.load(tiles, indexShores));
  }

  private async tilesAround(
    stops: readonly Point[],
    layer: Layer,
    km: number,
  ): Promise<{ tile: StoredTile; awayKm: number }[]> {
    return (await this.source.tilesIn(layer, boxAroundAll(stops, km)))
      .map((tile) => ({
        tile,
        awayKm: stops.reduce((least, stop) => Math.min(least, kmToBox(stop, tile)), Infinity),
      }))
      .filter(({ awayKm }) => awayKm <= km);
  }

  private async load<F, T>(
    tiles: StoredTile[],
    indexOf: (features: F[]) => BoxIndex<T>,
  ): Promise<Loaded<T>[]> {
    const found = new Map(tiles.map(({ id }) => [id, held.get(id) as Loaded<T> | undefined]));
    const missing = new Map(tiles.filter(({ id }) => !found.get(id)).map((tile) => [tile.id, tile]));
    for (const { id, data } of missing.size > 0 ? await this.source.read([...missing.keys()]) : []) {
      const tile = { ...missing.get(id)!, index: indexOf(featuresOf(data) as F[]) };
      found.set(id, tile);
      held.set(id, tile);
    }
    return [...found.values()].filter((tile) => tile !== undefined);
  }
}
