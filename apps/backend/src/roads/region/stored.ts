import { Readable } from 'node:stream';
import { setImmediate as letReadersIn } from 'node:timers/promises';
import { inBatches } from '../../database/batches';
import type { Database } from '../../database/tables';
import type { Box } from '../tiles/box';
import type { Layer, Layers } from '../tiles/features';
import { featuresOf, type StoredTile, type TileData, type TileSource } from '../tiles/tile';

const TILES_AT_A_TIME = 8;

/** Changes whenever a region is stored, and is empty while there is none. */
export async function regionStamp(db: Database): Promise<string> {
  const regions = await db.selectFrom('regions').select('id').orderBy('id').execute();
  return regions.map(({ id }) => id).join();
}

export function tilesIn(db: Database, layer: Layer, box: Box): Promise<StoredTile[]> {
  return db
    .selectFrom('regionTiles')
    .select(['id', 'regionId', 'layer', 'south', 'west', 'north', 'east', 'count'])
    .where('layer', '=', layer)
    .where('south', '<=', box.north)
    .where('north', '>=', box.south)
    .where('west', '<=', box.east)
    .where('east', '>=', box.west)
    .$narrowType<{ layer: Layer }>()
    .execute();
}

/** Lets other requests in between tiles. One whose region has been replaced meanwhile is left out. */
export async function* tileData(db: Database, ids: readonly string[]): AsyncGenerator<TileData> {
  for (const batch of inBatches(ids, TILES_AT_A_TIME)) {
    yield* await db.selectFrom('regionTiles').select(['id', 'data']).where('id', 'in', batch).execute();
    await letReadersIn();
  }
}

/** The features of a layer that touch a box, and some beside it, a tile at a time. */
export async function* featuresIn<L extends Layer>(
  db: Database,
  layer: L,
  box: Box,
): AsyncGenerator<Layers[L][]> {
  const ids = (await tilesIn(db, layer, box)).map(({ id }) => id);
  for await (const { data } of tileData(db, ids)) yield featuresOf<L>(data);
}

export function regionSource(db: Database): TileSource {
  return {
    tilesIn: (layer, box) => tilesIn(db, layer, box),
    read: (ids) => Readable.from(tileData(db, ids)).toArray(),
  };
}
