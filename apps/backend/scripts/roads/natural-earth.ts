import type { Point } from '@winery-guide/schemas';
import { readFileSync } from 'node:fs';
import { read } from 'shapefile';
import { sideOf } from '../../src/roads/tiles/geometry';

type Collection = Awaited<ReturnType<typeof read>>;

export interface Shape {
  properties: Partial<Record<string, string>>;
  /** A line's parts, or a polygon's outline and then its holes. */
  lines: Point[][];
}

/** Reads a shapefile or a GeoJSON file. Each polygon of a feature is a shape of its own. */
export async function readShapes(file: string): Promise<Shape[]> {
  const { features }: Collection = file.endsWith('.shp')
    ? await read(file)
    : JSON.parse(readFileSync(file, 'utf8'));
  return features.flatMap(({ geometry, properties }) => {
    const shapeOf = (lines: number[][][]): Shape => ({
      // Some of the files pad their text with NULs.
      properties: Object.fromEntries(
        Object.entries(properties ?? {}).map(([name, value]) => [name, String(value).replaceAll('\0', '')]),
      ),
      lines: lines.map((line) => line.map(([lng, lat]) => ({ lat: lat!, lng: lng! }))),
    });
    if (geometry?.type === 'LineString') return shapeOf([geometry.coordinates]);
    if (geometry?.type === 'MultiPolygon') return geometry.coordinates.map(shapeOf);
    return geometry?.type === 'Polygon' || geometry?.type === 'MultiLineString'
      ? shapeOf(geometry.coordinates)
      : [];
  });
}

/** A polygon's rings, each turned so that the polygon lies to its right. */
export function ringsAround({ lines }: Shape): Point[][] {
  return lines.map((ring, index) => {
    const area = ring
      .slice(1)
      .reduce((total, point, before) => total + sideOf(ring[0]!, ring[before]!, point), 0);
    return area < 0 === (index === 0) ? ring : ring.toReversed();
  });
}
