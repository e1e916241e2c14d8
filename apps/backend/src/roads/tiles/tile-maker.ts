import type { Point } from '@winery-guide/schemas';
import { gunzipSync, gzipSync } from 'node:zlib';
import { boxOf, cornersOf, type Box } from './box';
import type { Layer, Layers } from './features';
import type { Tile } from './tile';

const FEATURES_A_TILE = 256;
const BYTES_A_TILE = 100_000;
const MOST_UNPACKED = 100_000;

type Entry = Box & { feature: unknown };

interface Cell {
  layer: Layer;
  unpacked: string[];
  packed: Uint8Array[];
}

// A copy, because zlib's result keeps a larger buffer alive.
const pack = (json: string, level: number): Uint8Array => new Uint8Array(gzipSync(json, { level }));

/** Halves the entries across their longer side until each part is small enough. */
function* halve(layer: Layer, entries: Entry[]): Generator<Tile> {
  const box = boxOf(entries.flatMap(cornersOf));
  const count = entries.length;
  if (count <= FEATURES_A_TILE) {
    const json = JSON.stringify(entries.map(({ feature }) => feature));
    if (json.length <= BYTES_A_TILE || count === 1)
      return yield { layer, ...box, count, data: pack(json, 9) };
  }
  const side = box.east - box.west > box.north - box.south ? 'west' : 'south';
  entries.sort((a, b) => a[side] - b[side]);
  yield* halve(layer, entries.slice(0, count >> 1));
  yield* halve(layer, entries.slice(count >> 1));
}

/** Sorts features, which come in any order, into tiles. It holds them compressed, so that a state's fit. */
export class TileMaker {
  private readonly cellDegrees: number;
  private readonly cells = new Map<string, Cell>();
  private added = 0;

  /** The features of one tile all start within a square of `cellDegrees`. */
  constructor(cellDegrees: number) {
    this.cellDegrees = cellDegrees;
  }

  add<L extends Layer>(layer: L, feature: Layers[L], points: readonly Point[]): void {
    const box = boxOf(points);
    const key = `${layer} ${Math.floor(box.south / this.cellDegrees)} ${Math.floor(box.west / this.cellDegrees)}`;
    let cell = this.cells.get(key);
    if (!cell) this.cells.set(key, (cell = { layer, unpacked: [], packed: [] }));
    cell.unpacked.push(JSON.stringify({ ...box, feature }));
    if (++this.added % MOST_UNPACKED === 0) this.packAll();
  }

  /** Uses up what was added. */
  tiles(progress?: (done: number, total: number) => void): Tile[] {
    this.packAll();
    return [...this.cells.values()].flatMap(({ layer, packed }, index) => {
      const entries = packed.splice(0).flatMap((batch): Entry[] => JSON.parse(gunzipSync(batch).toString()));
      progress?.(index + 1, this.cells.size);
      return [...halve(layer, entries)];
    });
  }

  private packAll(): void {
    for (const { unpacked, packed } of this.cells.values())
      if (unpacked.length > 0) packed.push(pack(`[${unpacked.splice(0).join()}]`, 1));
  }
}
