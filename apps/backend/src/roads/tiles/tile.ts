import { gunzipSync } from 'node:zlib';
import type { Box } from './box';
import type { Layer, Layers } from './features';

/** Describes a few neighbouring features of one layer. None is clipped, so the boxes of tiles overlap. */
export interface TileLabel extends Box {
  layer: Layer;
  count: number;
}

export interface Tile extends TileLabel {
  /** Gzipped JSON. */
  data: Uint8Array;
}

/** What an id names never changes. */
export type StoredTile = TileLabel & { id: string; regionId?: string };

export interface TileData {
  id: string;
  data: Uint8Array;
}

/** The bundle, or the regions in a database. */
export interface TileSource {
  tilesIn(layer: Layer, box: Box): Promise<StoredTile[]>;
  read(ids: string[]): Promise<TileData[]>;
}

export function featuresOf<L extends Layer>(data: Uint8Array): Layers[L][] {
  return JSON.parse(gunzipSync(data).toString());
}
