import { setImmediate as letReadersIn } from 'node:timers/promises';

const TURN_MS = 3;

/** Works through a long list without holding up other requests. */
export async function inTurns<T>(items: Iterable<T>, work: (item: T) => void): Promise<void> {
  let turnEnds = Date.now() + TURN_MS;
  for (const item of items) {
    work(item);
    if (Date.now() < turnEnds) continue;
    await letReadersIn();
    turnEnds = Date.now() + TURN_MS;
  }
}
