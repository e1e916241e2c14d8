import { isStale, STALE_EDIT, versionAfter } from '@winery-guide/rules';
import { Mutex, withTimeout, type MutexInterface } from 'async-mutex';
import { conflict, unavailable } from '../refusal';
import type { Database } from './tables';
import type { Services } from '../services';
import { inBatches } from './batches';

const LONGEST_WAIT_MS = 30_000;

export interface Writing {
  /** The transaction. Any other handle would not see its changes, and could not write until it ends. */
  db: Database;
  /** Names a winery whose profile, status or records changed, so that every server reloads it. */
  touch(wineryId: string): void;
}

const turns = new WeakMap<Database, MutexInterface>();

/** A server's writers wait here, where they hold none of the connections that its readers need. */
function inTurn<T>(database: Database, work: (db: Database) => Promise<T>): Promise<T> {
  if (!turns.has(database)) turns.set(database, withTimeout(new Mutex(), LONGEST_WAIT_MS, unavailable()));
  return turns.get(database)!.runExclusive(() => database.transaction().execute(work));
}

/**
 * Runs a transaction. Each begins by taking the next revision, which locks that row, so writers on
 * every server take turns: what one reads stays true until it commits, and revisions commit in order.
 */
export async function write<T>(
  { db: database, catalog }: Pick<Services, 'db' | 'catalog'>,
  work: (writing: Writing) => Promise<T>,
): Promise<T> {
  const touched = new Set<string>();
  const result = await inTurn(database, async (db) => {
    const { revision } = await db
      .updateTable('guide')
      .set((row) => ({ revision: row('revision', '+', 1) }))
      .returning('revision')
      .executeTakeFirstOrThrow();
    const outcome = await work({ db, touch: (wineryId) => touched.add(wineryId) });
    for (const batch of inBatches([...touched])) {
      await db
        .insertInto('wineryChanges')
        .values(batch.map((wineryId) => ({ wineryId, revision })))
        .onConflict((existing) => existing.column('wineryId').doUpdateSet({ revision }))
        .execute();
    }
    return outcome;
  });
  if (touched.size > 0) await catalog.catchUp();
  return result;
}

export function stamp(previous?: string): string {
  return versionAfter(previous, Date.now());
}

/** The `updatedAt` for an edit, which is refused if the editor loaded an older one than is stored. */
export function nextVersion(stored: { updatedAt: string }, loaded: string | null | undefined): string {
  if (isStale(loaded, stored)) throw conflict(STALE_EDIT);
  return stamp(stored.updatedAt);
}
