import { contours } from 'd3-contour';
import { EXTENT, type Spot } from './frame';

// A raster over a tile and a margin around it, in rows from the north. Zero is an empty cell.

/** In a tile's units, as is the margin. A cell is one pixel at the tile's own zoom. */
export const CELL = 16;
export const MARGIN = 64 * CELL;
const SIDE = (EXTENT + 2 * MARGIN) / CELL;

export type Grid = Float32Array;

export const emptyGrid = (): Grid => new Float32Array(SIDE * SIDE);

const placeOf = (units: number): number => Math.floor((units + MARGIN) / CELL);
const isPlace = (place: number): boolean => place >= 0 && place < SIDE;

export const cellAt = ([x, y]: Spot): number => placeOf(y) * SIDE + placeOf(x);

export function centreOf(cell: number): Spot {
  return [((cell % SIDE) + 0.5) * CELL - MARGIN, (Math.floor(cell / SIDE) + 0.5) * CELL - MARGIN];
}

export function isOnRim(cell: number): boolean {
  return cell < SIDE || cell >= SIDE * (SIDE - 1) || (cell + 1) % SIDE < 2;
}

/** Visits the cells that a segment crosses and `reach` more on each side, some more than once. */
export function visitAlong(from: Spot, to: Spot, reach: number, visit: (cell: number) => void): void {
  const [east, south] = [to[0] - from[0], to[1] - from[1]];
  const steps = Math.ceil(Math.max(Math.abs(east), Math.abs(south), 1) / CELL);
  for (let step = 0; step <= steps; step++) {
    const column = placeOf(from[0] + (east * step) / steps);
    const row = placeOf(from[1] + (south * step) / steps);
    visitAround(column, row, reach, visit);
  }
}

function visitAround(column: number, row: number, reach: number, visit: (cell: number) => void): void {
  for (let y = row - reach; y <= row + reach; y++)
    for (let x = column - reach; x <= column + reach; x++) if (isPlace(x) && isPlace(y)) visit(y * SIDE + x);
}

export function trace(grid: Grid, line: Spot[]): void {
  const fill = (cell: number): void => void (grid[cell] = 1);
  for (let index = 1; index < line.length; index++) visitAlong(line[index - 1]!, line[index]!, 0, fill);
}

/** Gives each empty cell within some steps of a filled one the nearest one's value, but for those of `walls`. */
export function spread(grid: Grid, steps: number, walls?: Grid): Grid {
  const queue = new Int32Array(grid.length);
  let length = 0;
  grid.forEach((value, cell) => value !== 0 && (queue[length++] = cell));

  let head = 0;
  const reach = (cell: number): void => {
    if (grid[cell] !== 0 || walls?.[cell]) return;
    grid[cell] = grid[queue[head]!]!;
    queue[length++] = cell;
  };
  for (let step = 0; step < steps && head < length; step++)
    for (const end = length; head < end; head++)
      visitAround(queue[head]! % SIDE, Math.floor(queue[head]! / SIDE), 1, reach);
  return grid;
}

/** The areas whose cells reach a level, each as an outline and its holes. */
export function areasOf(grid: Grid, level: number): Spot[][][] {
  const { coordinates } = contours()
    .size([SIDE, SIDE])
    .contour(grid as unknown as number[], level);
  return coordinates.map((rings) =>
    rings.map((ring) => ring.map(([x, y]): Spot => [x! * CELL - MARGIN, y! * CELL - MARGIN])),
  );
}
