import { pinSetSchema } from '@winery-guide/schemas';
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

function* listed<T>(items: readonly T[], toJson: (item: T) => string): Generator<string> {
  let separator = '';
  for (const batch of inBatches(items)) {
    yield separator + batch.map(toJson).join();
    separator = ',';
  }
}

/** A `PinSet` as JSON, a piece at a time, so that other readers are answered in between. */
function* pinSetJson(entries: readonly Entry[]): Generator<string> {
  const { items, schedules } = pinSetSchema.shape;
  const numbers = new Map<string, number>();
  yield '{"items":[';
  yield* listed(entries, ({ winery }) => {
    const hours = JSON.stringify(schedules.element.parse(winery.rooms));
    if (!numbers.has(hours)) numbers.set(hours, numbers.size);
    return JSON.stringify(items.element.parse({ ...winery, schedule: numbers.get(hours) }));
  });
  yield '],"schedules":[';
  yield* listed([...numbers.keys()], String);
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
