import type { TileIndex } from '@winery-guide/schemas';
import type { StyleSpecification } from 'maplibre-gl';
import { DETAIL_ZOOM, WORLD_ZOOM } from './basemap';

export interface GroundTile {
  /** `z/x/y` */
  place: string;
  /** The regions'. A tile of the basemap has none. */
  version?: string;
}

export interface GroundSource {
  minzoom: number;
  maxzoom: number;
  bounds?: [west: number, south: number, east: number, north: number];
  version?: string;
}

export function hasRegion(index: TileIndex | undefined): index is TileIndex {
  return Boolean(index?.regions.length);
}

function regionSource({ regions, version, minZoom, maxZoom }: TileIndex): GroundSource {
  const all = (side: 'west' | 'south' | 'east' | 'north'): number[] => regions.map((region) => region[side]);
  return {
    version,
    minzoom: minZoom,
    maxzoom: maxZoom,
    bounds: [
      Math.min(...all('west')),
      Math.min(...all('south')),
      Math.max(...all('east')),
      Math.max(...all('north')),
    ],
  };
}

export function groundSources(index: TileIndex | undefined): Record<string, GroundSource> {
  return {
    world: { minzoom: 0, maxzoom: WORLD_ZOOM },
    detail: { minzoom: 0, maxzoom: DETAIL_ZOOM },
    ...(hasRegion(index) && { region: regionSource(index) }),
  };
}

/** MapLibre hands each of these addresses back, to be read with `tileAt`. */
export function styleSources(index: TileIndex | undefined): StyleSpecification['sources'] {
  return Object.fromEntries(
    Object.entries(groundSources(index)).map(([id, { version = '', ...extent }]) => [
      id,
      { type: 'vector', tiles: [`ground://{z}/{x}/{y}#${version}`], ...extent },
    ]),
  );
}

export function tileAt(address: string): GroundTile {
  const [place, version] = address.replace('ground://', '').split('#');
  return { place: place!, version: version || undefined };
}
