import type { TileSource } from '../roads/tiles/tile';
import { boxOfTile, runsOf, type Spot, type TileId } from './frame';
import { areasOf, emptyGrid, isOnRim, MARGIN, spread, trace, type Grid } from './grid';
import { besideCoast } from './sea';
import { batchesIn } from './stored';

/** Its cells are about 200 m across. The distances below are in those. */
export const SURVEY_ZOOM = 8;
/** Streets and shores twice this far apart leave no gap. */
const CLOSING = 4;
/** The cover ends just inside the last street, so that the coarse map's roads and lakes meet the true ones. */
const OVERLAP = 1;
/** Far enough out to reach the coarse map's ocean. */
const SEA_WIDTH = 20;

/** What the stored regions know of a square. */
export interface Survey {
  tile: TileId;
  /** Where the coarse map gives way. */
  cover: Spot[][][];
  /** Without, the coarse map's lakes must stay. */
  hasWater: boolean;
  /** For each cell, whether it is at sea. Undefined inland. */
  sea: Uint8Array | undefined;
}

async function traced<T>(
  batches: AsyncIterable<T[]>,
  lineOf: (feature: T) => string[],
  tile: TileId,
  grid = emptyGrid(),
): Promise<Grid> {
  for await (const batch of batches)
    for (const line of batch.flatMap(lineOf)) for (const run of runsOf(line, tile)) trace(grid, run);
  return grid;
}

/** An extract does not say where it ends, so it is taken to cover what its streets and shores enclose. */
export async function survey(source: TileSource, tile: TileId): Promise<Survey> {
  const box = boxOfTile(tile, MARGIN);
  const streets = emptyGrid();
  for (const layer of ['highways', 'roads', 'streets'] as const)
    await traced(batchesIn(source, layer, box), ({ line }) => [line], tile, streets);
  const lakes = await traced(batchesIn(source, 'water', box), ({ rings }) => rings, tile);
  const shores = await traced(
    batchesIn(source, 'shores', box),
    ({ kind, line }) => (kind === 'lake' ? [line] : []),
    tile,
  );
  const coast = await besideCoast(source, tile);
  const sea = spread(coast.slice(), SEA_WIDTH, streets).map((depth) => Number(depth > 0));

  const known = spread(
    streets.map((street, cell) => street || shores[cell]! || sea[cell]!),
    CLOSING,
  );
  // The coarse map still has to draw a lake whose outline the extract cuts, and the middle of a wide bay.
  const offshore = spread(sea.slice(), CLOSING + 1, coast);
  const isOutside = (cell: number): boolean =>
    known[cell] ? shores[cell]! > lakes[cell]! : isOnRim(cell) || offshore[cell]! > 0;
  const outside = spread(
    known.map((_, cell) => Number(isOutside(cell))),
    Infinity,
    known,
  );
  const cover = spread(outside, CLOSING + OVERLAP).map((out) => 1 - out);

  const hasSea = sea.includes(1);
  return {
    tile,
    cover: areasOf(cover, 0.5),
    hasWater: hasSea || lakes.includes(1),
    sea: hasSea ? new Uint8Array(sea) : undefined,
  };
}
