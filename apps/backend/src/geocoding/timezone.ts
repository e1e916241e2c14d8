import type { Point } from '@winery-guide/schemas';
import { find, setCache } from 'geo-tz';

const MOST_TILES = 64;

// By default geo-tz keeps every border tile that it has ever decoded.
const tiles = new Map<string, unknown>();
setCache({
  store: {
    get: (key: string) => tiles.get(key),
    set(key: string, tile: unknown): void {
      if (tiles.size >= MOST_TILES) tiles.clear();
      tiles.set(key, tile);
    },
  },
});

/** The IANA zone at a point. */
export function timezoneAt({ lat, lng }: Point): string {
  return find(lat, lng)[0] ?? 'UTC';
}
