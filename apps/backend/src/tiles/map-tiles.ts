import type { TileIndex } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { hash } from 'node:crypto';
import type { Database } from '../database/tables';
import { regionStamp } from '../roads/region/stored';
import { RegionThread } from '../roads/thread';
import { overlap } from '../roads/tiles/box';
import { boxOfTile, MAX_ZOOM, MIN_ZOOM, type TileId } from './frame';
import type { Tiler } from './worker';

/** Raise this when tiles are drawn differently, since browsers keep them for good. */
const DRAWING = 1;
const BYTES_KEPT = 12 * 1024 * 1024;
const BYTES_AN_ENTRY = 500;
/** As the thread weighs its jobs. About 160 of them may wait. */
const JOB_SIZE = 1000;
/** The sea is drawn about this far beyond the last of a region's features. */
const FRINGE_DEGREES = 0.08;

/** Vector tiles of the stored regions, drawn when first asked for, on a thread of their own. */
export class MapTiles {
  private readonly db: Database;
  private readonly thread: RegionThread<Tiler>;
  private readonly indexes = new LRUCache<string, TileIndex>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: (stamp) => this.readIndex(stamp),
  });
  private readonly drawn = new LRUCache<string, Uint8Array, { tile: TileId; version: string }>({
    maxSize: BYTES_KEPT,
    sizeCalculation: ({ length }) => length + BYTES_AN_ENTRY,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { tile, version } }) => {
      this.thread.refuseIfBusy(JOB_SIZE);
      return this.thread.run(JOB_SIZE, (tiler) => tiler.draw(tile, version));
    },
  });

  constructor(db: Database) {
    this.db = db;
    this.thread = new RegionThread(db, new URL('./tiles-worker.js', import.meta.url));
  }

  async index(): Promise<TileIndex> {
    return this.indexes.forceFetch(await regionStamp(this.db));
  }

  /** Gzipped, or no bytes where there is nothing to draw. */
  async tile(tile: TileId, { version, regions }: TileIndex): Promise<Uint8Array> {
    if (!regions.some((region) => overlap(region, boxOfTile(tile, 0)))) return new Uint8Array();
    return this.drawn.forceFetch(`${version}/${tile.z}/${tile.x}/${tile.y}`, { context: { tile, version } });
  }

  close(): Promise<void> {
    return this.thread.close();
  }

  private async readIndex(stamp: string): Promise<TileIndex> {
    const rows = await this.db
      .selectFrom('regionTiles')
      .select(({ fn }) => [
        fn.min('south').as('south'),
        fn.min('west').as('west'),
        fn.max('north').as('north'),
        fn.max('east').as('east'),
        fn.countAll().filterWhere('layer', '=', 'water').as('waters'),
      ])
      .groupBy('regionId')
      .execute();
    const regions = rows.map(({ south, west, north, east, waters }) => ({
      south: south - FRINGE_DEGREES,
      west: Math.max(-180, west - FRINGE_DEGREES),
      north: north + FRINGE_DEGREES,
      east: Math.min(180, east + FRINGE_DEGREES),
      hasWater: Number(waters) > 0,
    }));
    return {
      version: hash('sha256', DRAWING + stamp).slice(0, 16),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      regions,
    };
  }
}
