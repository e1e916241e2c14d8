import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { gzipSync } from 'node:zlib';
import type { TileSource } from '../roads/tiles/tile';
import { boxOfTile, EXTENT, moved, type Spot, type TileId } from './frame';
import { areasOf, cellAt, centreOf, spread } from './grid';
import { besideCoast, SEA_LEVEL } from './sea';
import { BUFFER, cutArea, outlineOf, type Shape, type Tags } from './shapes';
import { batchesIn } from './stored';
import { streetShapes } from './streets';
import type { Survey } from './survey';

function areaShapes(areas: Spot[][][], from: TileId, tile: TileId, tags?: Tags): Shape[] {
  const read = (ring: Spot[]): Spot[] => ring.map((spot) => moved(spot, from, tile));
  return areas.flatMap((rings) => cutArea(rings, read, tile, tags));
}

async function seaShapes(source: TileSource, tile: TileId, { sea, tile: square }: Survey): Promise<Shape[]> {
  if (!sea) return [];
  if (tile.z < square.z) return areaShapes(areasOf(new Float32Array(sea), 0.5), square, tile);
  // The survey's cells are too coarse within two of them of the coast, and are right beyond.
  const near = spread(await besideCoast(source, tile), 2 * 2 ** (tile.z - square.z));
  const whole = near.map((depth, cell) => depth || sea[cellAt(moved(centreOf(cell), tile, square))]! - 0.5);
  return areaShapes(areasOf(whole, SEA_LEVEL), tile, tile);
}

async function waterShapes(source: TileSource, tile: TileId, surveys: Survey[]): Promise<Shape[]> {
  const shapes: Shape[][] = [];
  for (const survey of surveys) shapes.push(await seaShapes(source, tile, survey));
  for await (const lakes of batchesIn(source, 'water', boxOfTile(tile, BUFFER)))
    shapes.push(lakes.flatMap(({ rings }) => cutArea(rings, (ring) => outlineOf(ring, tile), tile)));
  return shapes.flat();
}

/** A gzipped vector tile, or no bytes where there is nothing to draw. */
export async function drawTile(source: TileSource, tile: TileId, surveys: Survey[]): Promise<Uint8Array> {
  const layers = Object.entries({
    cover: surveys.flatMap(({ cover, hasWater, tile: square }) =>
      areaShapes(cover, square, tile, { hasWater }),
    ),
    water: await waterShapes(source, tile, surveys),
    streets: await streetShapes(source, tile),
  }).flatMap(([name, features]) => (features.length > 0 ? [[name, { features }]] : []));
  if (layers.length === 0) return new Uint8Array();
  // A copy, because zlib's result keeps a larger buffer alive.
  return new Uint8Array(gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT })));
}
