import { RADIANS } from '@winery-guide/rules';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import type { Tags } from '../region/extract';
import { KM_A_DEGREE } from '../tiles/box';
import { extractOf, type Drawing, type DrawnNode, type DrawnWay } from './extract';

export const YATES_EXTRACT = fileURLToPath(new URL('./yates.osm.pbf', import.meta.url));

/** In the middle of France, where the bundle has neither roads nor lakes. */
const ORIGIN = { lat: 47, lng: 2 };

/** A place so many kilometres east and north of the origin. */
export function at(east: number, north: number, tags?: Tags): DrawnNode {
  const lat = ORIGIN.lat + north / KM_A_DEGREE;
  const lng = ORIGIN.lng + east / KM_A_DEGREE / Math.cos(ORIGIN.lat * RADIANS);
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)), tags };
}

export function road(nodes: DrawnNode[], tags?: Tags): DrawnWay {
  return { nodes, tags: { highway: 'tertiary', ...tags } };
}

/** A file that lasts as long as the test. */
export function extractFile(content: Drawing | Buffer, name = 'sketch.osm.pbf'): string {
  const folder = mkdtempSync(join(tmpdir(), 'extract-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, name), Buffer.isBuffer(content) ? content : extractOf([content]));
  return join(folder, name);
}
