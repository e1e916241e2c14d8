import { Mutex } from 'async-mutex';
import { setImmediate as letOthersArrive, setTimeout as sleep } from 'node:timers/promises';

const LONGEST_REST_MS = 200;

/**
 * Runs one caller's requests one at a time, and while more of them wait, rests after each for as long as it
 * took. However many connections they open, they then leave half of the server's time to the others.
 */
export class Turns {
  private readonly lines = new Map<string, { turn: Mutex; length: number }>();

  async take<T>(caller: string, work: () => Promise<T>): Promise<T> {
    const line = this.lines.get(caller) ?? { turn: new Mutex(), length: 0 };
    this.lines.set(caller, line);
    line.length++;
    const release = await line.turn.acquire();
    // Work that never waits would otherwise end before the caller's next request is even read.
    await letOthersArrive();
    const began = performance.now();
    try {
      return await work();
    } finally {
      if (--line.length === 0) this.lines.delete(caller);
      else void sleep(Math.min(performance.now() - began, LONGEST_REST_MS)).then(release);
    }
  }
}
