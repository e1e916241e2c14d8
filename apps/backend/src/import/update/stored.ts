import type { TastingRoom, Winery } from '@winery-guide/schemas';
import { inBatches } from '../../database/batches';
import type { Database } from '../../database/tables';
import { loadWineries } from '../../database/winery-content';
import type { Baselines } from './marks';

/** All of a winery that a list can hold, and what lists have said of it. */
export interface StoredWinery extends Winery {
  rooms: TastingRoom[];
  email: string | null;
  hasStaff: boolean;
  baselines: Baselines;
  staysDraft: boolean;
}

export async function loadStored(db: Database, ids: string[]): Promise<Map<string, StoredWinery>> {
  const stored = new Map<string, StoredWinery>();
  for (const batch of inBatches(ids)) {
    const wineries = await loadWineries(db, batch, ['rooms']);
    const rows = await db
      .selectFrom('wineries')
      .leftJoin('contacts', 'contacts.wineryId', 'id')
      .leftJoin('imports', 'imports.wineryId', 'id')
      .leftJoin('staff', 'staff.wineryId', 'id')
      .select(['id', 'contacts.email', 'baselines', 'staysDraft', 'staff.userId'])
      .where('id', 'in', batch)
      .execute();
    for (const { id, email, baselines, staysDraft, userId } of rows) {
      const winery = wineries.get(id);
      const more = { email, hasStaff: userId !== null, staysDraft: staysDraft === 1 };
      if (winery) stored.set(id, Object.assign(winery, more, { baselines: JSON.parse(baselines ?? '{}') }));
    }
  }
  return stored;
}
