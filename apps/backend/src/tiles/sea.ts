import type { TileSource } from '../roads/tiles/tile';
import { boxOfTile, keyOf, spotsOf, type Spot, type TileId } from './frame';
import { centreOf, emptyGrid, MARGIN, visitAlong, type Grid } from './grid';
import { batchesIn } from './stored';

/** Any cell above zero is at sea. */
export const SEA_LEVEL = 1e-9;
/** Cells on each side of the coast. */
const REACH = 2;
/** Segments are taken as this much shorter, so that at a corner the one that faces a cell is nearer. */
const SHORT_OF_END = 0.001;

/**
 * The distance to the coast of each cell beside it: positive at sea, and negative on land. An extract has only
 * pieces of coastline, which close no outline, so the sea is drawn as the contour of this.
 */
export async function besideCoast(source: TileSource, tile: TileId): Promise<Grid> {
  const sea = emptyGrid();
  const nearest = new Float64Array(sea.length).fill(Infinity);

  function measure(from: Spot, to: Spot): void {
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    if (length === 0) return;
    const [east, south] = [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
    visitAlong(from, to, REACH, (cell) => {
      const centre = centreOf(cell);
      const x = centre[0] - from[0];
      const y = centre[1] - from[1];
      const along = x * east + y * south;
      const toRight = y * east - x * south;
      const beyond = Math.max(0, SHORT_OF_END - along, along - length + SHORT_OF_END);
      const squared = beyond * beyond + toRight * toRight;
      if (squared >= nearest[cell]!) return;
      nearest[cell] = squared;
      sea[cell] = Math.sign(toRight) * Math.sqrt(squared);
    });
  }

  const [starts, ends] = [new Map<number, Spot>(), new Map<number, Spot>()];
  for await (const shores of batchesIn(source, 'shores', boxOfTile(tile, MARGIN)))
    for (const { line } of shores.filter(({ kind }) => kind === 'coast')) {
      const spots = spotsOf(line, tile);
      spots.slice(1).forEach((spot, index) => measure(spots[index]!, spot));
      starts.set(keyOf(spots[0]!), spots[0]!);
      ends.set(keyOf(spots.at(-1)!), spots.at(-1)!);
    }
  // Past a loose end the coast may turn either way, so the sea is stopped there.
  for (const [key, spot] of [...starts, ...ends])
    if (starts.has(key) !== ends.has(key)) visitAlong(spot, spot, REACH, (cell) => (sea[cell] = -1));
  return sea;
}
