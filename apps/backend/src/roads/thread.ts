import { createBirpc, type BirpcReturn } from 'birpc';
import { Worker } from 'node:worker_threads';
import PQueue from 'p-queue';
import type { Database } from '../database/tables';
import { unavailable } from '../refusal';
import { regionSource } from './region/stored';
import type { TileSource } from './tiles/tile';
import type { Router } from './worker';

const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 96 };
/** For each pair that a job has, smaller jobs that come this much later may pass it. */
const YIELDS_MS_A_PAIR = 2;
/** A job is refused when the queue would be this long if all in it were as large. */
const MOST_PAIRS_WAITING = 160_000;
const SMALLEST_JOB_PAIRS = 100;

/** Runs the router on a thread of its own, so that no reader waits, and one job at a time, to bound its memory. */
export class RouterThread {
  private readonly db: Database;
  private readonly queue = new PQueue({ concurrency: 1 });
  private running: { worker: Worker; router: BirpcReturn<Router, TileSource> } | undefined;

  constructor(db: Database) {
    this.db = db;
  }

  refuseIfBusy(pairs: number): void {
    if (this.queue.size * Math.max(pairs, SMALLEST_JOB_PAIRS) > MOST_PAIRS_WAITING) throw unavailable();
  }

  run<T>(pairs: number, job: (router: Router) => Promise<T>): Promise<T> {
    const priority = -(performance.now() + pairs * YIELDS_MS_A_PAIR);
    return this.queue.add(() => job((this.running ??= this.start()).router), {
      priority,
      throwOnTimeout: true,
    });
  }

  async close(): Promise<void> {
    await this.queue.onIdle();
    await this.running?.worker.terminate();
  }

  private start(): NonNullable<RouterThread['running']> {
    const worker = new Worker(new URL('./roads-worker.js', import.meta.url), {
      execArgv: [],
      resourceLimits: HEAP,
    });
    const router = createBirpc<Router, TileSource>(regionSource(this.db), {
      post: (message) => worker.postMessage(message),
      on: (listener) => worker.on('message', listener),
    });
    // Only the job under way fails. The next starts a new thread.
    worker.on('error', (fault: Error) => {
      this.running = undefined;
      router.$close(fault);
    });
    return { worker, router };
  }
}
