import { packPins } from '@winery-guide/rules';
import type { PinSet } from '@winery-guide/schemas';
import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { inBatches } from '../database/batches';
import type { Entry } from './entry';
import type { PublishedWineries } from './published';

export interface ReadyPins {
  gzipped: Buffer;
  /** Made from the content, so that two servers agree on it. */
  etag: string;
}

const AT_A_TIME = 200;

function* listed<T>(items: readonly T[], toJson: (batch: T[]) => unknown[]): Generator<string> {
  let separator = '';
  for (const batch of inBatches(items, AT_A_TIME)) {
    yield separator + JSON.stringify(toJson(batch)).slice(1, -1);
    separator = ',';
  }
}

/** A `PinSet` as JSON, a piece at a time, so that other readers are answered in between. */
function* pinSetJson(entries: readonly Entry[]): Generator<string> {
  const schedules: PinSet['schedules'] = [];
  yield '{"items":[';
  yield* listed(entries, (batch) => {
    const packed = packPins(batch.map(({ winery }) => winery));
    const before = schedules.length;
    schedules.push(...packed.schedules);
    return packed.items.map((pin) => ({ ...pin, schedule: before + pin.schedule }));
  });
  yield '],"schedules":[';
  yield* listed(schedules, (batch) => batch);
  yield ']}';
}

async function render(wineries: PublishedWineries): Promise<ReadyPins> {
  // A copy, since edits go on meanwhile.
  const gzipped = await pipeline(pinSetJson([...wineries.inNameOrder()]), createGzip(), buffer);
  return { gzipped, etag: `W/"${createHash('sha256').update(gzipped).digest('base64url')}"` };
}

const rendered = new WeakMap<PublishedWineries, { version: number; pins: Promise<ReadyPins> }>();

/** Every pin, written and compressed once for each change. */
export function readyPins(wineries: PublishedWineries): Promise<ReadyPins> {
  let last = rendered.get(wineries);
  if (last?.version !== wineries.version) {
    rendered.set(wineries, (last = { version: wineries.version, pins: render(wineries) }));
  }
  return last.pins;
}
