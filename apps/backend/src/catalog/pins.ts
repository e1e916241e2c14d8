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

function* listed<T>(items: readonly T[], toJson: (item: T) => unknown): Generator<string> {
  let separator = '';
  for (const batch of inBatches(items)) {
    yield separator + JSON.stringify(batch.map(toJson)).slice(1, -1);
    separator = ',';
  }
}

/** A `PinSet` as JSON, a piece at a time, so that other readers are answered in between. */
function* pinSetJson(entries: readonly Entry[]): Generator<string> {
  const numbers = new Map<Entry['hours'], number>();
  yield '{"items":[';
  yield* listed(entries, ({ id, name, town, lat, lng, timezone, hours }): PinSet['items'][number] => {
    if (!numbers.has(hours)) numbers.set(hours, numbers.size);
    return { id, name, town, lat, lng, timezone, schedule: numbers.get(hours)! };
  });
  yield '],"schedules":[';
  yield* listed([...numbers.keys()], ({ rooms }) => rooms);
  yield ']}';
}

async function render(wineries: PublishedWineries): Promise<ReadyPins> {
  // A copy, since edits go on meanwhile.
  const gzipped = await pipeline(pinSetJson([...wineries.inNameOrder()]), createGzip(), buffer);
  return { gzipped, etag: `W/"${createHash('sha256').update(gzipped).digest('base64url')}"` };
}

const rendered = new WeakMap<PublishedWineries, { version: number; pins: Promise<ReadyPins> }>();

/** Every pin, written and compressed once for each change that the map would show. */
export function readyPins(wineries: PublishedWineries): Promise<ReadyPins> {
  let last = rendered.get(wineries);
  if (last?.version !== wineries.pinsVersion) {
    rendered.set(wineries, (last = { version: wineries.pinsVersion, pins: render(wineries) }));
  }
  return last.pins;
}
