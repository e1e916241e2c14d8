import { STREET_LAYERS, type Street, type StreetLayer } from '../roads/tiles/features';
import type { TileSource } from '../roads/tiles/tile';
import { boxOfTile, keyOf, spotsOf, type Spot, type TileId } from './frame';
import { BUFFER, cutLine, type Shape, type Tags } from './shapes';
import { batchesIn } from './stored';

/** From motorways to driveways: the zooms at which a street, its route number and its name enter the tiles. */
const RANKS = [
  { line: 7, ref: 9, name: 12 },
  { line: 7, ref: 9, name: 11 },
  { line: 7, ref: 10, name: 11 },
  { line: 8, ref: 11, name: 11 },
  { line: 9, ref: 12, name: 11 },
  { line: 11, ref: 12, name: 12 },
  { line: 12, ref: 12, name: 12 },
];
const RANKS_OF: Record<StreetLayer, { first: number; last: number }> = {
  highways: { first: 0, last: 1 },
  roads: { first: 2, last: 4 },
  streets: { first: 5, last: 5 },
  lanes: { first: 6, last: 6 },
};
const MAIN_KINDS = [/^(motorway|trunk)/, /^primary/, /^secondary/, /^tertiary/];
/** Bounds a tile of a great city. The least streets are the ones left out. */
const MOST_POINTS = 200_000;

function rankOf(layer: StreetLayer, { kind }: Street): number {
  const { first, last } = RANKS_OF[layer];
  const main = MAIN_KINDS.findIndex((pattern) => pattern.test(kind));
  return main < first ? last : main;
}

/** Joins pieces that follow one another, so that a name has room along its street. */
function joined(pieces: Spot[][]): Spot[][] {
  const byStart = new Map(pieces.map((piece) => [keyOf(piece[0]!), piece]));
  const ends = new Set(pieces.map((piece) => keyOf(piece.at(-1)!)));
  // A ring has no first piece, so the others follow.
  const unused = new Set([...pieces.filter((piece) => !ends.has(keyOf(piece[0]!))), ...pieces]);
  const lines: Spot[][] = [];
  for (const first of unused) {
    const chain: Spot[][] = [];
    for (
      let next = first as Spot[] | undefined;
      next && unused.delete(next);
      next = byStart.get(keyOf(next.at(-1)!))
    )
      chain.push(next);
    lines.push(chain.flat());
  }
  return lines;
}

function shapesOf(streets: Street[], layer: StreetLayer, tile: TileId): Shape[] {
  const alike = new Map<string, { tags: Tags; pieces: Spot[][] }>();
  for (const street of streets) {
    const rank = rankOf(layer, street);
    const enters = RANKS[rank]!;
    if (tile.z < enters.line) continue;
    const tags: Tags = { rank };
    if (street.ref && tile.z >= enters.ref) tags.number = street.ref.replaceAll(';', ' · ');
    if (street.name && tile.z >= enters.name) tags.name = street.name;
    const key = JSON.stringify(tags);
    if (!alike.has(key)) alike.set(key, { tags, pieces: [] });
    alike.get(key)!.pieces.push(spotsOf(street.line, tile));
  }
  return [...alike.values()].flatMap(({ tags, pieces }) =>
    joined(pieces)
      .flatMap((line) => cutLine(line, tile))
      .map((line): Shape => ({ type: 2, geometry: [line], tags })),
  );
}

export async function streetShapes(source: TileSource, tile: TileId): Promise<Shape[]> {
  const shapes: Shape[] = [];
  let points = 0;
  for (const layer of STREET_LAYERS.filter((name) => RANKS[RANKS_OF[name].first]!.line <= tile.z))
    for await (const streets of batchesIn(source, layer, boxOfTile(tile, BUFFER)))
      for (const shape of shapesOf(streets, layer, tile)) {
        points += shape.geometry[0]!.length;
        if (points > MOST_POINTS) return shapes;
        shapes.push(shape);
      }
  return shapes;
}
