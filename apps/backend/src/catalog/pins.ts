import type { PinSet } from '@winery-guide/schemas';
import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { PublishedWineries } from './published';
import type { SharedHours } from './shared-hours';

export interface ReadyPins {
  json: Buffer;
  gzipped: Buffer;
  /** Made from the content, so that two servers agree on it. */
  etag: string;
}

async function render(wineries: PublishedWineries): Promise<ReadyPins> {
  const numbers = new Map<SharedHours, number>();
  const items = wineries.inNameOrder().map(({ id, name, town, lat, lng, timezone, hours }) => {
    if (!numbers.has(hours)) numbers.set(hours, numbers.size);
    return { id, name, town, lat, lng, timezone, schedule: numbers.get(hours)! };
  });
  const pins: PinSet = { items, schedules: Array.from(numbers.keys(), ({ rooms }) => [...rooms]) };
  const json = Buffer.from(JSON.stringify(pins));
  const gzipped = await promisify(gzip)(json);
  return { json, gzipped, etag: `W/"${createHash('sha256').update(gzipped).digest('base64url')}"` };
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
