import { encodeLine } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { Shore } from './features';
import type { TileMaker } from './tile-maker';

const SEGMENTS_A_RUN = 48;

/** Cuts a shore into short runs, so that the part near a stop can be read without the whole lake. */
export function addShore(tiles: TileMaker, kind: Shore['kind'], points: readonly Point[]): void {
  for (let start = 0; start < points.length - 1; start += SEGMENTS_A_RUN) {
    const run = points.slice(start, start + SEGMENTS_A_RUN + 1);
    tiles.add('shores', { kind, line: encodeLine(run) }, run);
  }
}
