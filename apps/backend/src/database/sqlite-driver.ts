import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDialectConfig,
} from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';

const LONGEST_WAIT_MS = 30_000;
export const RETRY_MS = 5;

/** SQLite's own wait for a lock would block the event loop, and with it every reader. */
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

const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = full',
  'foreign_keys = on',
  'secure_delete = on',
  'cache_size = -4000',
];

async function connect(driver: SqliteDriver): Promise<DatabaseConnection> {
  await driver.init();
  const connection = await driver.acquireConnection();
  for (const pragma of PRAGMAS)
    await onceUnlocked(() => connection.executeQuery(CompiledQuery.raw(`pragma ${pragma}`)));
  return connection;
}

/**
 * Two connections: transactions queue for one, and all other statements share the other. With Kysely's
 * single connection, a write that waits for an import to finish would hold up every read behind it.
 */
export class TwoLaneDriver implements Driver {
  private readonly drivers: [SqliteDriver, SqliteDriver];
  private shared!: DatabaseConnection;
  private transactions!: DatabaseConnection;
  private lastInQueue: Promise<void> = Promise.resolve();
  private turn: { holder: DatabaseConnection; end(): void } | undefined;

  constructor(config: SqliteDialectConfig) {
    this.drivers = [new SqliteDriver(config), new SqliteDriver(config)];
  }

  async init(): Promise<void> {
    this.shared = await connect(this.drivers[0]);
    this.transactions = await connect(this.drivers[1]);
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const lane = (): DatabaseConnection => (this.turn?.holder === holder ? this.transactions : this.shared);
    const holder: DatabaseConnection = {
      executeQuery: (query) => onceUnlocked(() => lane().executeQuery(query)),
      streamQuery: (query, chunkSize) => this.shared.streamQuery(query, chunkSize),
    };
    return holder;
  }

  async beginTransaction(holder: DatabaseConnection): Promise<void> {
    const before = this.lastInQueue;
    let end!: () => void;
    this.lastInQueue = new Promise((resolve) => (end = resolve));
    await before;
    this.turn = { holder, end };
    await holder.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(holder: DatabaseConnection): Promise<void> {
    await holder.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(holder: DatabaseConnection): Promise<void> {
    await holder.executeQuery(CompiledQuery.raw('rollback'));
  }

  async releaseConnection(holder: DatabaseConnection): Promise<void> {
    if (this.turn?.holder !== holder) return;
    this.turn.end();
    this.turn = undefined;
  }

  async destroy(): Promise<void> {
    for (const driver of this.drivers) await driver.destroy();
  }
}
