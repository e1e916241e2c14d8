import { DAY_MS } from '@winery-guide/rules';
import { stamp, write } from '../database/write';
import type { Services } from '../services';

/** Deletes expired sessions and links, and uploads that a day later belong to no winery or message. */
export function clearExpired(services: Services): Promise<void> {
  return write(services, async ({ db }) => {
    for (const table of ['session', 'passwordResets', 'invites'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', stamp()).execute();
    }
    await db
      .deleteFrom('photos')
      .where((photo) => photo.and({ wineryId: null, threadId: null }))
      .where('createdAt', '<', new Date(Date.now() - DAY_MS).toISOString())
      .execute();
  });
}
