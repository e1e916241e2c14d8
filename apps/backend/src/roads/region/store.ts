import { decodeLine, encodeLine } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import { inBatches } from '../../database/batches';
import type { Database, RegionRow } from '../../database/tables';
import type { Region } from './read-extract';
import { Surroundings } from './surroundings';
import { CLOSE_KM } from './survey';

const TILES_AT_A_TIME = 100;
/** Not all, since a newer map of the same ground drops a road here and there. */
const SHARE_THAT_REPLACES = 0.95;

/**
 * Stores a region beside any others, in place of those whose ground around the wineries it covers.
 * Gives the names of those.
 */
export async function storeRegion(
  db: Database,
  name: string,
  { tiles, footprint }: Region,
  wineries: readonly Point[],
): Promise<string[]> {
  const inUse = new Surroundings(wineries, CLOSE_KM);
  const isCovered = ({ samples }: RegionRow): boolean => {
    const needed = decodeLine(samples).filter((point) => inUse.has(point));
    return needed.filter((point) => footprint.has(point)).length >= needed.length * SHARE_THAT_REPLACES;
  };
  const replaced = (await db.selectFrom('regions').selectAll().execute()).filter(isCovered);
  for (const { id } of replaced) await db.deleteFrom('regions').where('id', '=', id).execute();

  const regionId = randomUUID();
  await db
    .insertInto('regions')
    .values({ id: regionId, name, samples: encodeLine(footprint.samples()) })
    .execute();
  const rows = tiles.map((tile, index) => ({ ...tile, regionId, id: `${regionId}/${index}` }));
  for (const batch of inBatches(rows, TILES_AT_A_TIME))
    await db.insertInto('regionTiles').values(batch).execute();
  return replaced.map((region) => region.name);
}
