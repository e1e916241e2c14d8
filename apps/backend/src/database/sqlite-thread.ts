import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { Worker } from 'node:worker_threads';

interface Answer {
  result?: QueryResult<unknown>;
  message: string;
  code?: string;
}

/** A connection on a thread of its own. A commit waits for the disk, and readers must not wait with it. */
export class ThreadConnection {
  private readonly worker: Worker;
  private readonly ended: Promise<unknown>;
  /** Answers come in the order of the queries. */
  private readonly waiting: ((answer: Answer) => void)[] = [];

  // A thread that fails is left to end the process, which could save nothing more.
  constructor(file: string) {
    this.worker = new Worker(new URL('./sqlite-worker.js', import.meta.url), {
      workerData: file,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 2 },
    });
    this.ended = new Promise((resolve) => this.worker.once('exit', resolve));
    this.worker.on('message', (answer: Answer) => this.waiting.shift()?.(answer));
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.worker.postMessage({ sql, parameters });
    const { result, message, code } = await new Promise<Answer>((resolve) => this.waiting.push(resolve));
    if (result) return result as QueryResult<Row>;
    throw code ? new Sqlite.SqliteError(message, code) : new Error(message);
  }

  async close(): Promise<void> {
    this.worker.postMessage(null);
    await this.ended;
  }
}
