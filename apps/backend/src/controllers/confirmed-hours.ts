import type { Winery } from '@winery-guide/schemas';
import type { Database } from '../database/tables';
import { loadProfile } from '../database/winery-content';
import { stamp, write } from '../database/write';
import type { Services } from '../services';

/** Leaves `updatedAt` alone: an open profile form holds nothing that this changes. */
export async function markHoursConfirmed(db: Database, wineryId: string): Promise<void> {
  await db.updateTable('wineries').set('hoursConfirmedAt', stamp()).where('id', '=', wineryId).execute();
}

export function confirmHours(services: Services, wineryId: string): Promise<Winery> {
  return write(services, async ({ db, touch }) => {
    await markHoursConfirmed(db, wineryId);
    touch(wineryId);
    return loadProfile(db, wineryId);
  });
}
