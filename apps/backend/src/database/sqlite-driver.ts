import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDriver,
  type DatabaseConnection,
  type Driver,
  type SqliteDialectConfig,
} from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { ThreadConnection } from './sqlite-thread';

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

const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = full',
  'foreign_keys = on',
  'secure_delete = on',
  'cache_size = -4000',
];

type Lane = Pick<DatabaseConnection, 'executeQuery'>;

async function configure(lane: Lane): Promise<void> {
  for (const pragma of PRAGMAS)
    await onceUnlocked(() => lane.executeQuery(CompiledQuery.raw(`pragma ${pragma}`)));
}

/**
 * Two connections: transactions queue for one, and all other statements share the other. With Kysely's
 * single connection, a write that waits for an import to finish would hold up every read behind it.
 */
export class TwoLaneDriver implements Driver {
  private readonly file: string;
  private readonly statements: SqliteDriver;
  private shared!: DatabaseConnection;
  /** Opened for the first transaction. */
  private transactions: ThreadConnection | undefined;
  private lastInQueue: Promise<void> = Promise.resolve();
  private turn: { holder: DatabaseConnection; end(): void } | undefined;

  constructor(file: string, config: SqliteDialectConfig) {
    this.file = file;
    this.statements = new SqliteDriver(config);
  }

  async init(): Promise<void> {
    await this.statements.init();
    this.shared = await this.statements.acquireConnection();
    await configure(this.shared);
  }

  async acquireConnection(): Promise<DatabaseConnection> {
    const lane = (): Lane => (this.turn?.holder === holder ? this.transactions! : this.shared);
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
    this.transactions ??= await this.openThread();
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
    await this.transactions?.close();
    await this.statements.destroy();
  }

  private async openThread(): Promise<ThreadConnection> {
    const thread = new ThreadConnection(this.file);
    try {
      await configure(thread);
      return thread;
    } catch (error) {
      await thread.close();
      throw error;
    }
  }
}
