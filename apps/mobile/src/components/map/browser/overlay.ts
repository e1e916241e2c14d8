import type { Point, TileIndex } from '@winery-guide/schemas';
import type { GeoJSONSourceSpecification, StyleSpecification } from 'maplibre-gl';
import { typeface, type Colors } from '@/lib/theme';
import { LINE_WIDTH, type MapPalette } from '../palette';
import { unwrapped } from '../projection';
import type { MapLine, MapMarker } from '../types';
import { ROUND } from './basemap';
import { groundLayers, groundNames } from './ground';
import { styleSources } from './sources';

interface Content {
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  here?: Point;
}

const position = ({ lat, lng }: Point): number[] => [lng, lat];

function points(places: readonly (Point & { caption?: string })[]): GeoJSONSourceSpecification {
  const features = places.map((place) => ({
    type: 'Feature' as const,
    properties: { caption: place.caption ?? '' },
    geometry: { type: 'Point' as const, coordinates: position(place) },
  }));
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

/** The whole drawing but for the markers, which are buttons above it. */
export function mapStyle(
  index: TileIndex | undefined,
  { markers, lines, here }: Content,
  palette: MapPalette,
  colors: Colors,
): StyleSpecification {
  const coordinates = lines.map((line) => unwrapped(line).map(position));
  const stroke = (id: string, color: string, width: number) =>
    ({
      id,
      type: 'line',
      source: 'line',
      layout: ROUND,
      paint: { 'line-color': color, 'line-width': width },
    }) as const;
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...styleSources(index),
      line: { type: 'geojson', data: { type: 'MultiLineString', coordinates } },
      pins: points(markers),
      here: points(here ? [here] : []),
    },
    layers: [
      ...groundLayers(index, palette, typeface.body),
      stroke('line-casing', colors.surface, LINE_WIDTH.casing),
      stroke('line', colors.primary, LINE_WIDTH.core),
      ...groundNames(index, palette, typeface.body),
      {
        id: 'here',
        type: 'circle',
        source: 'here',
        paint: {
          'circle-radius': 6,
          'circle-color': palette.here,
          'circle-stroke-width': 3,
          'circle-stroke-color': colors.surface,
        },
      },
      {
        id: 'captions',
        type: 'symbol',
        source: 'pins',
        minzoom: 9,
        layout: {
          'text-field': ['get', 'caption'],
          'text-font': [typeface.strong],
          'text-size': 12,
          'text-line-height': 1.1,
          'text-max-width': 8,
          'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
          'text-radial-offset': 2,
          'text-justify': 'auto',
        },
        paint: { 'text-color': colors.primary, 'text-halo-color': palette.land, 'text-halo-width': 1.6 },
      },
      // An unseen letter under each pin keeps names out from under it.
      {
        id: 'room-for-pins',
        type: 'symbol',
        source: 'pins',
        layout: {
          'text-field': 'o',
          'text-font': [typeface.body],
          'text-size': 2,
          'text-padding': 14,
          'text-allow-overlap': true,
        },
        paint: { 'text-opacity': 0 },
      },
    ],
  };
}
