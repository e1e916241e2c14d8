import Sqlite from 'better-sqlite3';
import { sql, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from './tables';
import { RETRY_MS, TwoLaneDriver } from './sqlite-driver';

const CHECKPOINT_TRIES = 200;

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'guide.db');
}

/** Deleted rows linger in the journal file until this. If it stays busy, later writes overwrite them. */
export async function emptyJournal(db: Database): Promise<void> {
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries++) {
    const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
    if (!rows[0]?.busy) return;
    await sleep(RETRY_MS);
  }
}

/** Migrations then run in one transaction, so an interrupted or a simultaneous start does no harm. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = async (): Promise<Sqlite.Database> => {
    // SQLite gives its journal files the mode of this one.
    if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
    return new Sqlite(file, { timeout: 0 });
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new TwoLaneDriver(file, { database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}
