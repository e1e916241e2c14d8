import { manages, stopsAskedFor, type Caller } from '@winery-guide/rules';
import type { Drives, DrivesQuery } from '@winery-guide/schemas';
import type { Services } from '../services';

/** A winery that the caller may not see has no drives, like one that does not exist. */
export async function getDrives(
  { db, catalog, roads }: Services,
  caller: Caller,
  query: DrivesQuery,
): Promise<Drives> {
  const published = catalog.current();
  const ownIds = query.wineryIds.filter((id) => !published.get(id) && manages(caller, id));
  const own =
    ownIds.length > 0
      ? await db.selectFrom('wineries').select(['id', 'lat', 'lng']).where('id', 'in', ownIds).execute()
      : [];
  const stops = stopsAskedFor(query, (id) => published.get(id) ?? own.find((winery) => winery.id === id));
  return roads.table(stops, query.lines ?? false);
}
