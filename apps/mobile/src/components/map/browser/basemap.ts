import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import type { MapPalette } from '../palette';

/** The deepest tiles that hold the whole world's coasts and borders. Closer views enlarge them. */
export const WORLD_ZOOM = 5;
/** The deepest tiles that hold US lakes, roads and towns. */
export const DETAIL_ZOOM = 8;

type Stop = [zoom: number, value: number | ExpressionSpecification];

export function byZoom(...stops: Stop[]): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], ...stops.flat()];
}

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** For lines that are too coarse to show among streets. */
const FROM_AFAR = { 'line-opacity': byZoom([10, 1], [12, 0]) };
const world = (layer: string) => ({ source: 'world', 'source-layer': layer }) as const;
const detail = (layer: string) => ({ source: 'detail', 'source-layer': layer }) as const;

/** A road's or town's `rank` is the zoom at which it enters the tiles. */
function byRank<T extends string | number>(upTo: number, major: T, minor: T): ExpressionSpecification {
  return ['case', ['<=', ['get', 'rank'], upTo], major, minor];
}

function roads(id: string, highway: string, road: string, edge: number): LayerSpecification {
  return {
    id,
    type: 'line',
    ...detail('roads'),
    layout: { ...ROUND, 'line-sort-key': ['-', ['get', 'rank']] },
    paint: {
      'line-color': byRank(4, highway, road),
      'line-width': byZoom(
        [4, 0.4 + edge / 4],
        [8, byRank(6, 1.6 + edge, 0.7 + edge)],
        [12, byRank(7, 4.5 + edge, 3 + edge)],
      ),
    },
  };
}

export function landLayers(palette: MapPalette): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    { id: 'urban', type: 'fill', ...detail('urban'), paint: { 'fill-color': palette.urban } },
  ];
}

export function waterLayers(palette: MapPalette): LayerSpecification[] {
  const water = (id: string, from: ReturnType<typeof world | typeof detail>): LayerSpecification[] => [
    {
      id: `${id}-shore`,
      type: 'line',
      ...from,
      minzoom: 5,
      layout: ROUND,
      paint: { 'line-color': palette.shore, 'line-width': byZoom([5, 0.5], [10, 2.5]) },
    },
    { id, type: 'fill', ...from, paint: { 'fill-color': palette.water } },
  ];
  return [
    {
      id: 'rivers',
      type: 'line',
      ...detail('rivers'),
      layout: ROUND,
      paint: { 'line-color': palette.water, 'line-width': byZoom([5, 0.6], [11, 3]), ...FROM_AFAR },
    },
    ...water('ocean', world('ocean')),
    ...water('lakes', detail('lakes')),
  ];
}

export function roadLayers(palette: MapPalette, font: string): LayerSpecification[] {
  return [
    roads('road-edges', palette.highwayEdge, palette.roadEdge, 1.2),
    roads('roads', palette.highway, palette.road, 0),
    { id: 'road-numbers', ...detail('roads'), ...routeNumbers(palette, font) },
  ];
}

export function borderLayers(palette: MapPalette): LayerSpecification[] {
  const paint = { 'line-color': palette.border, ...FROM_AFAR };
  return [
    {
      id: 'states',
      type: 'line',
      ...world('states'),
      paint: { ...paint, 'line-width': byZoom([2, 0.4], [8, 1]), 'line-dasharray': [4, 2] },
    },
    { id: 'countries', type: 'line', ...world('countries'), paint },
  ];
}

export function inked(
  color: string | ExpressionSpecification,
  halo: string,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': halo, 'text-halo-width': 1.4 };
}

export function routeNumbers(
  palette: MapPalette,
  font: string,
): Omit<SymbolLayerSpecification, 'id' | 'source'> {
  return {
    type: 'symbol',
    minzoom: 9.5,
    layout: {
      'text-field': ['get', 'number'],
      'text-font': [font],
      'text-size': 10,
      'text-padding': 24,
      'text-rotation-alignment': 'viewport',
      'symbol-placement': 'line',
      'symbol-spacing': 320,
    },
    paint: inked(palette.minorName, palette.land),
  };
}

/** Where names collide, a later layer's wins. */
export function nameLayers(palette: MapPalette, font: string): LayerSpecification[] {
  const named = { 'text-field': ['get', 'name'] as ExpressionSpecification, 'text-font': [font] };
  return [
    {
      id: 'state-names',
      type: 'symbol',
      ...world('state_names'),
      maxzoom: 6,
      layout: {
        ...named,
        'text-size': byZoom([3, 9], [6, 12]),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-max-width': 7,
      },
      paint: inked(palette.minorName, palette.land),
    },
    {
      id: 'towns',
      type: 'symbol',
      ...detail('towns'),
      layout: {
        ...named,
        'text-size': byZoom([4, 11], [8, byRank(6, 13, 10.5)], [12, byRank(7, 15, 13)]),
        'text-padding': byZoom([7, 16], [8, 12], [9, 5]),
        'text-max-width': 7,
        'text-variable-anchor': ['center', 'top', 'bottom'],
        'text-radial-offset': 1.2,
        'symbol-sort-key': ['get', 'order'],
      },
      paint: inked(byRank(7, palette.townName, palette.minorName), palette.land),
    },
    {
      id: 'lake-names',
      type: 'symbol',
      ...detail('lake_names'),
      layout: {
        ...named,
        'text-size': byZoom([7, 9.5], [11, 14]),
        'text-letter-spacing': 0.1,
        'text-rotate': ['get', 'angle'],
        'text-max-width': 20,
      },
      paint: inked(palette.waterName, palette.water),
    },
  ];
}
