import polyline from '@mapbox/polyline';
import { execFileSync } from 'node:child_process';
import { OUTLINE_DECIMALS } from '../../src/geocoding/district';

type Ring = [lng: number, lat: number][];

export interface Outline {
  /** The columns that were asked for. */
  facts: Record<string, string | null>;
  lat: number;
  lng: number;
  km2: number;
  rings: Ring[];
}

interface Feature {
  properties: Outline['facts'];
  geometry: { coordinates: Ring[][] } | null;
}

interface Selection {
  columns: string;
  from: string;
  /** In degrees: how far the outline may stray from the true one, and how far outside it is drawn. */
  tolerance: number;
  margin?: number;
}

const KM_A_DEGREE = 111.2;

/** Reads and simplifies shapes with GDAL's SpatiaLite SQL. */
export function outlinesIn(file: string, { columns, from, tolerance, margin = 0 }: Selection): Outline[] {
  const sql = `
    SELECT ${columns}, Y(middle) AS lat, X(middle) AS lng, ST_Area(shape) AS area,
      CastToMultiPolygon(ST_SimplifyPreserveTopology(ST_Buffer(shape, ${margin}, 2), ${tolerance})) AS geometry
    FROM (
      SELECT *, IIF(ST_Within(ST_Centroid(shape), shape), ST_Centroid(shape), ST_PointOnSurface(shape)) AS middle
      FROM (SELECT ${columns}, CollectionExtract(MakeValid(CastToXY(geometry)), 3) AS shape FROM ${from}))`;
  const json = execFileSync(
    'ogr2ogr',
    ['-f', 'GeoJSON', '/vsistdout/', file, '-dialect', 'sqlite', '-sql', sql],
    {
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  return (JSON.parse(json).features as Feature[]).map(({ properties: facts, geometry }) => {
    if (!geometry) throw new Error(`${facts.name} in ${file} has no outline`);
    const [lat, lng] = [Number(facts.lat), Number(facts.lng)];
    const km2 = Number(facts.area) * KM_A_DEGREE ** 2 * Math.cos((lat * Math.PI) / 180);
    return { facts, lat, lng, km2, rings: geometry.coordinates.flat() };
  });
}

/** A line of districts.tsv. */
export function rowOf(kind: string, names: unknown[], areas: string[], outline: Outline): string {
  const { lat, lng, km2, rings } = outline;
  const halves = [0, 1].map((half) => rings.flat().map((point) => point[half]!));
  const bounds = [Math.min, Math.max].flatMap((extreme) => halves.map((degrees) => extreme(...degrees)));
  return [
    kind,
    [...new Set(names.filter(Boolean).map((name) => String(name).replace(/\s+/g, ' ').trim()))].join('|'),
    areas.join('|'),
    lat.toFixed(OUTLINE_DECIMALS),
    lng.toFixed(OUTLINE_DECIMALS),
    Math.round(km2),
    bounds.map((degrees) => degrees.toFixed(OUTLINE_DECIMALS)).join(' '),
    rings.map((ring) => polyline.encode(ring, OUTLINE_DECIMALS)).join(' '),
  ].join('\t');
}
