import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import type { MapPalette } from '../palette';
import { byZoom, inked, ROUND, routeNumbers } from './basemap';

const region = (layer: string) => ({ source: 'region', 'source-layer': layer }) as const;

/** At each zoom, by rank: motorway, primary, secondary, tertiary, country road, street, driveway. */
const WIDTHS: [zoom: number, widths: number[]][] = [
  [7, [1.3, 1.2, 0.6, 0, 0, 0, 0]],
  [9, [2.4, 2.2, 1.5, 1.1, 0.5, 0, 0]],
  [11, [4, 3.6, 3, 2.4, 1.5, 0.8, 0]],
  [13, [6, 5.5, 5, 4.5, 3.5, 2.8, 1]],
  [17, [20, 19, 17, 16, 14, 13, 6]],
];

function streets(id: string, highway: string, road: string, edge: number): LayerSpecification {
  const ofRank = (widths: number[]): ExpressionSpecification => [
    'at',
    ['get', 'rank'],
    ['literal', widths.map((width) => width + Math.min(edge, width))],
  ];
  return {
    id,
    type: 'line',
    ...region('streets'),
    layout: { ...ROUND, 'line-sort-key': ['-', ['get', 'rank']] },
    paint: {
      'line-color': ['case', ['==', ['get', 'rank'], 0], highway, road],
      'line-width': byZoom(
        ...WIDTHS.map(([zoom, widths]): [number, ExpressionSpecification] => [zoom, ofRank(widths)]),
      ),
    },
  };
}

/** Bare land over the basemap, where a region's own drawing takes its place. */
export function coverLayer(palette: MapPalette, hasWater: boolean): LayerSpecification {
  return {
    id: hasWater ? 'cover' : 'cover-of-roads',
    type: 'fill',
    ...region('cover'),
    filter: ['==', ['get', 'hasWater'], hasWater],
    paint: { 'fill-color': palette.land, 'fill-antialias': false },
  };
}

export function regionLayers(palette: MapPalette): LayerSpecification[] {
  return [
    coverLayer(palette, true),
    { id: 'water', type: 'fill', ...region('water'), paint: { 'fill-color': palette.water } },
    streets('street-edges', palette.highwayEdge, palette.roadEdge, 1.3),
    streets('streets', palette.highway, palette.road, 0),
  ];
}

export function streetNameLayers(palette: MapPalette, font: string): LayerSpecification[] {
  return [
    { id: 'street-numbers', ...region('streets'), ...routeNumbers(palette, font) },
    {
      id: 'street-names',
      type: 'symbol',
      ...region('streets'),
      filter: ['<=', ['get', 'rank'], ['step', ['zoom'], 4, 13, 5, 14, 6]],
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [font],
        'text-size': byZoom([11, 10], [17, 13]),
        'text-max-angle': 30,
        // Beside the street, where a trail's line does not run through it.
        'text-offset': byZoom([12, ['literal', [0, -0.9]]], [17, ['literal', [0, -1.3]]]),
        'symbol-placement': 'line',
        'symbol-sort-key': ['get', 'rank'],
      },
      paint: inked(palette.minorName, palette.land),
    },
  ];
}
