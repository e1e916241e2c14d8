import type { Point } from '@winery-guide/schemas';
import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';

const MOST_TILES = 64;

// By default geo-tz keeps every border tile that it has ever decoded.
setCache({ store: new LRUCache({ max: MOST_TILES }) });

/** The IANA zone at a point. */
export function timezoneAt({ lat, lng }: Point): string {
  return find(lat, lng)[0] ?? 'UTC';
}
