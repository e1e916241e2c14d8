import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/tables';
import { featuresIn, regionStamp, tileData, tilesIn } from '../../roads/region/stored';
import type { Box } from '../../roads/tiles/box';
import { STREET_LAYERS, type House, type NamedWinery, type Street } from '../../roads/tiles/features';
import { featuresOf } from '../../roads/tiles/tile';
import { onStreets, streetKeysOf, streetsMeant } from './street-names';

const LAYERS = [...STREET_LAYERS, 'houses'] as const;
const RECENT_TILES = 5000;

/** Looks up streets and wineries in the stored regions. Only each tile's street names stay in memory. */
export class StreetMap {
  private readonly db: Database;
  private readonly keysByTile = new LRUCache<string, string[]>({ max: RECENT_TILES });

  constructor(db: Database) {
    this.db = db;
  }

  async isEmpty(): Promise<boolean> {
    return (await regionStamp(this.db)) === '';
  }

  async wineriesIn(box: Box): Promise<NamedWinery[]> {
    const wineries: NamedWinery[] = [];
    for await (const some of featuresIn(this.db, 'wineries', box)) wineries.push(...some);
    return wineries;
  }

  /** The stretches and houses of every street in the box that goes by this key. */
  async streetIn(box: Box, written: string): Promise<{ stretches: Street[]; houses: House[] }> {
    const tiles = written ? await this.keysIn(box) : [];
    const meant = streetsMeant(written, [...new Set(tiles.flatMap(({ keys }) => keys))]);
    const ids = tiles.filter(({ keys }) => meant.some((key) => keys.includes(key))).map(({ id }) => id);
    const features: (Street | House)[] = [];
    for await (const { data } of tileData(this.db, ids)) features.push(...onStreets(meant, namedIn(data)));
    return {
      stretches: features.filter((feature) => 'line' in feature).filter(({ sealed }) => !sealed),
      houses: features.filter((feature) => 'number' in feature),
    };
  }

  private async keysIn(box: Box): Promise<{ id: string; keys: string[] }[]> {
    const ids = (await Promise.all(LAYERS.map((layer) => tilesIn(this.db, layer, box))))
      .flat()
      .map(({ id }) => id);
    const keys = new Map(ids.map((id) => [id, this.keysByTile.get(id)]));
    for await (const { id, data } of tileData(
      this.db,
      ids.filter((id) => !keys.get(id)),
    )) {
      keys.set(id, streetKeysOf(namedIn(data)));
      this.keysByTile.set(id, keys.get(id));
    }
    return ids.map((id) => ({ id, keys: keys.get(id) ?? [] }));
  }
}

const namedIn = featuresOf<(typeof LAYERS)[number]>;
