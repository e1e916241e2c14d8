import type { TileIndex } from '@winery-guide/schemas';
import type { LayerSpecification } from 'maplibre-gl';
import type { MapPalette } from '../palette';
import { borderLayers, landLayers, nameLayers, roadLayers, waterLayers } from './basemap';
import { coverLayer, regionLayers, streetNameLayers } from './region';
import { hasRegion } from './sources';

/** The basemap, with any regions laid over it. */
export function groundLayers(
  index: TileIndex | undefined,
  palette: MapPalette,
  font: string,
): LayerSpecification[] {
  const [water, roads] = [waterLayers(palette), roadLayers(palette, font)];
  // A region of roads alone hides the basemap's roads, but needs its lakes.
  const needsLakes = index?.regions.some(({ hasWater }) => !hasWater);
  return [
    ...landLayers(palette),
    ...(needsLakes ? [...roads, coverLayer(palette, false), ...water] : [...water, ...roads]),
    ...(hasRegion(index) ? regionLayers(palette) : []),
    ...borderLayers(palette),
  ];
}

export function groundNames(
  index: TileIndex | undefined,
  palette: MapPalette,
  font: string,
): LayerSpecification[] {
  return [...(hasRegion(index) ? streetNameLayers(palette, font) : []), ...nameLayers(palette, font)];
}
