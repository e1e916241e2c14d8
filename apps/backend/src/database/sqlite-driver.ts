import { Mutex } from 'async-mutex';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDialectConfig,
} from 'kysely';
import { statSync } from 'node:fs';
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

/** Tells the files apart from any that later take their names. */
function filesAt(file: string): string {
  return [file, `${file}-wal`].map((name) => statSync(name, { throwIfNoEntry: false })?.ino).join();
}

/** SQLite would go on writing to a deleted file, and lose all of it on closing. */
const fileGone = (): Error =>
  Object.assign(new Error('The database file was deleted or replaced while it was open.'), {
    code: 'DATABASE_FILE_GONE',
  });

/**
 * Two connections: transactions queue for one, and all other statements share the other. With Kysely's
 * single connection, a write that waits for an import to finish would hold up every read behind it.
 */
export class TwoLaneDriver implements Driver {
  private readonly file: string;
  private openedFiles = '';
  private readonly drivers: [SqliteDriver, SqliteDriver];
  private shared!: DatabaseConnection;
  private transactions!: DatabaseConnection;
  private readonly queue = new Mutex();
  private turn: { holder: DatabaseConnection; end(): void } | undefined;

  constructor(file: string, config: SqliteDialectConfig) {
    this.file = file;
    this.drivers = [new SqliteDriver(config), new SqliteDriver(config)];
  }

  async init(): Promise<void> {
    this.shared = await connect(this.drivers[0]);
    this.transactions = await connect(this.drivers[1]);
    this.openedFiles = filesAt(this.file);
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const lane = (): DatabaseConnection => (this.turn?.holder === holder ? this.transactions : this.shared);
    const holder: DatabaseConnection = {
      executeQuery: async (query) => {
        if (filesAt(this.file) !== this.openedFiles) throw fileGone();
        return onceUnlocked(() => lane().executeQuery(query));
      },
      streamQuery: (query, chunkSize) => this.shared.streamQuery(query, chunkSize),
    };
    return holder;
  }

  async beginTransaction(holder: DatabaseConnection): Promise<void> {
    this.turn = { holder, end: await this.queue.acquire() };
    await holder.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  async commitTransaction(holder: DatabaseConnection): Promise<void> {
    await holder.executeQuery(CompiledQuery.raw('commit'));
  }

  async rollbackTransaction(): Promise<void> {
    // A full disk rolls back by itself, and a complaint about this second rollback would hide that cause.
    await this.transactions.executeQuery(CompiledQuery.raw('rollback')).catch(() => {});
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
