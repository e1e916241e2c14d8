import { DAY_MS, HOUR_MS, MINUTE_MS } from '@winery-guide/rules';
import { stamp, write } from '../database/write';
import type { Services } from '../services';
import { sendReminders } from './reminders';

/** Deletes expired sessions and links, and uploads that a day later belong to no winery or message. */
export function clearExpired(services: Services): Promise<void> {
  return write(services, async ({ db }) => {
    for (const table of ['session', 'passwordResets'] as const) {
      await db.deleteFrom(table).where('expiresAt', '<', stamp()).execute();
    }
    await db.deleteFrom('invites').where('expiresAt', '<', stamp()).where('acceptedBy', 'is', null).execute();
    await db
      .deleteFrom('photos')
      .where((photo) => photo.and({ wineryId: null, threadId: null }))
      .where('createdAt', '<', new Date(Date.now() - DAY_MS).toISOString())
      .execute();
  });
}

/** Starts what a server does unasked, at once and then now and again. Returns the way to stop. */
export function startChores(services: Services): () => void {
  const stopping = new AbortController();
  const repeat = (everyMs: number, chore: () => Promise<void>): void => {
    const timer = setInterval(() => services.inBackground(chore), everyMs);
    stopping.signal.addEventListener('abort', () => clearInterval(timer));
    services.inBackground(chore);
  };
  repeat(HOUR_MS, () => clearExpired(services));
  repeat(10 * MINUTE_MS, () => sendReminders(services, stopping.signal));
  return () => stopping.abort();
}
