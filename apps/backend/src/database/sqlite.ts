import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const LONGEST_WAIT_MS = 30_000;
const RETRY_MS = 5;

export function databaseFile(dataDir: string): string {
  return join(dataDir, 'guide.db');
}

/** SQLite's own wait for another process would block the event loop, and with it every reader. */
async function onceUnlocked<T>(run: () => Promise<T>): Promise<T> {
  for (const giveUpAt = performance.now() + LONGEST_WAIT_MS; ; await sleep(RETRY_MS)) {
    try {
      return await run();
    } catch (error) {
      const locked = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!locked || performance.now() > giveUpAt) throw error;
    }
  }
}

class PatientDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => onceUnlocked(() => connection.executeQuery(query)),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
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
    const connection = new Sqlite(file, { timeout: 0 });
    const pragmas = ['journal_mode = wal', 'synchronous = full', 'foreign_keys = on', 'secure_delete = on'];
    await onceUnlocked(async () => pragmas.forEach((pragma) => connection.pragma(pragma)));
    return connection;
  };
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new PatientDriver({ database }),
    createAdapter: () => new TransactionalAdapter(),
  });
}
