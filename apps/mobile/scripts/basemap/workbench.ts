import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DETAIL_ZOOM } from '../../src/components/map/browser/basemap';
import type { Feature } from './shapes';

const folder = mkdtempSync(join(tmpdir(), 'basemap-'));
process.on('exit', () => rmSync(folder, { recursive: true }));
const scratch = join(folder, 'features.geojson');
const tables = join(folder, 'tables.gpkg');
const layers = join(folder, 'layers.gpkg');
const zooms: Record<string, { target_name: string; minzoom: number; maxzoom: number }> = {};

function ogr2ogr(...args: string[]): void {
  execFileSync('ogr2ogr', args, { stdio: 'inherit' });
}

/** Runs SpatiaLite's SQL on a shapefile, or else on the tables that `keep` has made. */
export function select(sql: string, source = tables, ...options: string[]): Feature[] {
  rmSync(scratch, { force: true });
  ogr2ogr(scratch, source, '-dialect', 'sqlite', '-sql', sql, '-lco', 'COORDINATE_PRECISION=5', ...options);
  const { features } = JSON.parse(readFileSync(scratch, 'utf8')) as { features: Feature[] };
  return features.filter(({ geometry }) => geometry);
}

export function keep(table: string, features: Feature[], file = tables): void {
  writeFileSync(scratch, JSON.stringify({ type: 'FeatureCollection', features }));
  ogr2ogr('-append', '-nln', table, '-explodecollections', file, scratch);
}

export function addLayer(layer: string, features: Feature[], minzoom: number, maxzoom = DETAIL_ZOOM): void {
  const table = `${layer}_${Object.keys(zooms).length}`;
  zooms[table] = { target_name: layer, minzoom, maxzoom };
  keep(table, features, layers);
}

/** Each feature enters the tiles at the zoom that is its `rank`. */
export function addRankedLayer(layer: string, features: Feature[]): void {
  for (let zoom = 0; zoom <= DETAIL_ZOOM; zoom++) {
    const ranked = features.filter(({ properties }) => properties.rank === zoom);
    if (ranked.length > 0) addLayer(layer, ranked, zoom);
  }
}

export function writeTiles(output: string): void {
  const settings = {
    NAME: 'Winery Guide basemap',
    DESCRIPTION: 'Natural Earth (public domain); towns from GeoNames (CC BY 4.0)',
    MINZOOM: 0,
    MAXZOOM: DETAIL_ZOOM,
    EXTENT: 8192,
    SIMPLIFICATION: 3,
    SIMPLIFICATION_MAX_ZOOM: 1,
    CONF: JSON.stringify(zooms),
  };
  rmSync(output, { force: true });
  ogr2ogr(
    ...['-f', 'PMTiles', '-clipsrc', '-180', '-85.05', '180', '85.05', output, layers],
    ...Object.entries(settings).flatMap(([name, value]) => ['-dsco', `${name}=${value}`]),
  );
}
