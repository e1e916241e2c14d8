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
export async function onceUnlocked<T>(run: () => Promise<T>): Promise<T> {
  for (const giveUpAt = performance.now() + LONGEST_WAIT_MS; ; await sleep(RETRY_MS)) {
    try {
      return await run();
    } catch (error) {
      const locked = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!locked || performance.now() > giveUpAt) throw error;
    }
  }
}

/**
 * Two connections: transactions queue for one, and all other statements share the other. With Kysely's
 * single connection, a write that waits for an import to finish would hold up every read behind it.
 */
export class TwoLaneDriver implements Driver {
  private readonly statements: SqliteDriver;
  private readonly transactions: SqliteDriver;
  private shared!: DatabaseConnection;
  private transaction: { holder: DatabaseConnection; lane: DatabaseConnection } | undefined;

  constructor(config: SqliteDialectConfig) {
    this.statements = new SqliteDriver(config);
    this.transactions = new SqliteDriver(config);
  }

  async init(): Promise<void> {
    await this.statements.init();
    await this.transactions.init();
    this.shared = await this.statements.acquireConnection();
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const lane = (): DatabaseConnection =>
      this.transaction?.holder === holder ? this.transaction.lane : this.shared;
    const holder: DatabaseConnection = {
      executeQuery: (query) => onceUnlocked(() => lane().executeQuery(query)),
      streamQuery: (query, chunkSize) => lane().streamQuery(query, chunkSize),
    };
    return holder;
  }

  async beginTransaction(holder: DatabaseConnection): Promise<void> {
    this.transaction = { holder, lane: await this.transactions.acquireConnection() };
    await holder.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  commitTransaction(holder: DatabaseConnection): Promise<void> {
    return this.transactions.commitTransaction(holder);
  }

  rollbackTransaction(holder: DatabaseConnection): Promise<void> {
    return this.transactions.rollbackTransaction(holder);
  }

  async releaseConnection(holder: DatabaseConnection): Promise<void> {
    if (this.transaction?.holder !== holder) return;
    this.transaction = undefined;
    await this.transactions.releaseConnection();
  }

  async destroy(): Promise<void> {
    await this.statements.destroy();
    await this.transactions.destroy();
  }
}
