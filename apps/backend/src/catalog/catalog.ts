import { summarize } from '@winery-guide/rules';
import { setImmediate as letReadersIn } from 'node:timers/promises';
import { loadWineries } from '../database/winery-content';
import { inBatches } from '../database/batches';
import { currentRevision } from '../database/outage';
import type { Log } from '../log';
import { unavailable } from '../refusal';
import type { Database } from '../database/tables';
import { PublishedWineries } from './published';

const POLL_MS = 200;
/** A database that has said nothing for this long counts as lost. */
const LONGEST_SILENCE_MS = 5000;
const WINERIES_AT_A_TIME = 100;

/** Keeps the published wineries in memory, in step with what any process writes to the database. */
export class Catalog {
  /** Possibly behind. What visitors are shown comes from `current()`. */
  readonly published = new PublishedWineries();
  private readonly db: Database;
  private readonly log: Log;
  private revision = 0;
  private timer: NodeJS.Timeout | undefined;
  private failed = false;
  private silentPolls = 0;
  private last: Promise<void> = Promise.resolve();
  private waiting: Promise<void> | undefined;

  constructor(db: Database, log: Log) {
    this.db = db;
    this.log = log;
  }

  /** Loads every published winery, then looks for changes until stopped. */
  async follow(): Promise<void> {
    await this.applyChanges();
    this.timer ??= setInterval(() => {
      this.silentPolls++;
      void this.catchUp();
    }, POLL_MS).unref();
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.timer = undefined;
    await this.last;
  }

  /** Refuses while changes may be going unseen: a room shown as open may have been closed meanwhile. */
  current(): PublishedWineries {
    if (this.failed || this.silentPolls * POLL_MS > LONGEST_SILENCE_MS) throw unavailable();
    return this.published;
  }

  /** Resolves once all that was committed before the call is applied, or has failed to be. */
  async catchUp(): Promise<void> {
    if (!this.timer) return;
    this.last = this.waiting ??= this.last.then(async () => {
      this.waiting = undefined;
      try {
        await this.applyChanges();
        if (this.failed) this.log.info('The database is back');
        this.failed = false;
      } catch (fault) {
        if (!this.failed) this.log.error({ fault }, 'The database cannot be read');
        this.failed = true;
      }
    });
    await this.last;
  }

  private async applyChanges(): Promise<void> {
    const revision = await currentRevision(this.db);
    this.silentPolls = 0;
    if (revision === this.revision) return;

    const restoredFromBackup = revision < this.revision;
    const changes = await this.db
      .selectFrom('wineryChanges')
      .select('wineryId as id')
      .where('revision', '>', restoredFromBackup ? 0 : this.revision)
      .execute();
    const ids = changes.concat(restoredFromBackup ? this.published.all() : []).map(({ id }) => id);
    for (const batch of inBatches(ids, WINERIES_AT_A_TIME)) {
      await this.reload(batch);
      this.silentPolls = 0;
      await letReadersIn();
    }
    this.revision = revision;
  }

  private async reload(ids: string[]): Promise<void> {
    const wineries = await loadWineries(this.db, ids, ['rooms', 'wines', 'food', 'events']);
    for (const id of ids) {
      const winery = wineries.get(id);
      if (winery?.status === 'published') this.published.set(summarize(winery, Date.now()));
      else this.published.delete(id);
    }
  }
}
