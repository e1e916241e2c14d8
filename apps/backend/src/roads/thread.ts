import { MINUTE_MS } from '@winery-guide/rules';
import { createBirpc, type BirpcReturn } from 'birpc';
import { Worker } from 'node:worker_threads';
import PQueue from 'p-queue';
import type { Database } from '../database/tables';
import { unavailable } from '../refusal';
import { regionSource } from './region/stored';
import type { TileSource } from './tiles/tile';

const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 96 };
const IDLE_MS = 5 * MINUTE_MS;
/** For each unit of a job's size, smaller jobs that come this much later may pass it. */
const YIELDS_MS = 2;
/** A job is refused when the queue would be this large if all in it were of its size. */
const MOST_WAITING = 160_000;
const SMALLEST_SIZE = 100;

type Remote<Jobs> = BirpcReturn<Jobs, TileSource>;

/**
 * Runs work on the regions' tiles in a thread of its own, so that no reader waits, and one job at a time, to
 * bound its memory. A job's size is in units of about a tenth of a millisecond, which is one pair of a table.
 */
export class RegionThread<Jobs extends object> {
  private readonly db: Database;
  private readonly script: URL;
  private readonly queue = new PQueue({ concurrency: 1 });
  private running: { worker: Worker; jobs: Remote<Jobs> } | undefined;
  private idling: NodeJS.Timeout | undefined;

  constructor(db: Database, script: URL) {
    this.db = db;
    this.script = script;
    this.queue.on('active', () => clearTimeout(this.idling));
    this.queue.on('idle', () => {
      clearTimeout(this.idling);
      this.idling = setTimeout(() => void this.stop(), IDLE_MS).unref();
    });
  }

  refuseIfBusy(size: number): void {
    if (this.queue.size * Math.max(size, SMALLEST_SIZE) > MOST_WAITING) throw unavailable();
  }

  run<T>(size: number, job: (jobs: Remote<Jobs>) => Promise<T>): Promise<T> {
    const priority = -(performance.now() + size * YIELDS_MS);
    return this.queue.add(() => job(this.running?.jobs ?? this.start()), { priority, throwOnTimeout: true });
  }

  async close(): Promise<void> {
    await this.queue.onIdle();
    await this.stop();
  }

  private start(): Remote<Jobs> {
    const worker = new Worker(this.script, { execArgv: [], resourceLimits: HEAP });
    const jobs = createBirpc<Jobs, TileSource>(regionSource(this.db), {
      post: (message) => worker.postMessage(message),
      on: (listener) => worker.on('message', listener),
    });
    // Only the job under way fails. The next starts a new thread.
    worker.on('error', (fault: Error) => {
      this.running = undefined;
      jobs.$close(fault);
    });
    this.running = { worker, jobs };
    return jobs;
  }

  private async stop(): Promise<void> {
    const stopping = this.running?.worker.terminate();
    clearTimeout(this.idling);
    this.running = undefined;
    await stopping;
  }
}
