// Makes data/roads from Natural Earth. See docs/roads.md.
import { encodeLine } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { join } from 'node:path';
import { toTheMetre } from '../../src/roads/region/node-table';
import { boxOf, overlap } from '../../src/roads/tiles/box';
import { writeBundle } from '../../src/roads/tiles/bundle';
import type { Shore, StreetLayer } from '../../src/roads/tiles/features';
import { simplified } from '../../src/roads/tiles/geometry';
import { addShore } from '../../src/roads/tiles/shore-runs';
import type { Tile } from '../../src/roads/tiles/tile';
import { TileMaker } from '../../src/roads/tiles/tile-maker';
import { joinRoads } from './join';
import { readShapes, ringsAround, type Shape } from './natural-earth';
import { overviewOf } from './overview';

const [shapefiles, geojson] = process.argv.slice(2);
if (!shapefiles || !geojson) {
  console.error('Usage: build.ts SHAPEFILES_DIR GEOJSON_DIR');
  process.exit(2);
}
const shapefile = (name: string): Promise<Shape[]> => readShapes(join(shapefiles, `${name}.shp`));
const moreLakes = (place: string): Promise<Shape[]> =>
  readShapes(join(geojson, `ne_10m_lakes_${place}.json`));

const JOINING_TOLERANCE_KM = 0.02;
const ROAD_TOLERANCE_KM = 0.09;
const SHORE_TOLERANCE_KM = { lake: 0.1, coast: 0.5, river: 0.4 };
const NORTH_AMERICA = { south: 14, west: -170, north: 56, east: -52 };
const WHERE_VINES_GROW = { south: -56, west: -180, north: 60, east: 180 };

/** Degrees by which a lake is moved to lie between its shore roads, as it does on the ground. */
const MISPLACED_LAKES: Partial<Record<string, Point>> = {
  'Lake Chelan': { lat: -0.022, lng: 0 },
  'Canandaigua Lake': { lat: -0.022, lng: 0.004 },
};

interface RoadClass {
  layer: StreetLayer | 'overview';
  kind: string;
  kmh: number;
}

/** Undefined for ferries, winter roads, trails and closed roads. */
function classOf({ type, class: grade, country }: Shape['properties']): RoadClass | undefined {
  if (['Ferry', 'Winter', 'Trail'].includes(type!) || grade === 'Closed') return undefined;
  if (type === 'Freeway' || type === 'Tollway' || grade === 'Interstate')
    return { layer: 'highways', kind: 'motorway', kmh: 100 };
  if (type === 'Unpaved') return { layer: 'streets', kind: 'unclassified', kmh: 40 };
  // Outside the United States, motorways alone do not span the country.
  if (type === 'Primary' && country !== 'United States') return { layer: 'highways', kind: 'trunk', kmh: 80 };
  if (type === 'Primary') return { layer: 'roads', kind: 'primary', kmh: 84 };
  return { layer: grade === 'Federal' ? 'roads' : 'streets', kind: 'secondary', kmh: 74 };
}

function tilesOf(roads: (RoadClass & { line: Point[] })[], cellDegrees: number): Tile[] {
  const tiles = new TileMaker(cellDegrees);
  for (const { layer, kind, kmh, line } of roads) {
    const points = simplified(line, ROAD_TOLERANCE_KM).map(toTheMetre);
    tiles.add(layer, { kind, kmh: [kmh, kmh], line: encodeLine(points) }, points);
  }
  return tiles.tiles();
}

async function roadTiles(): Promise<Tile[]> {
  const drawn = (await shapefile('cultural/ne_10m_roads_north_america')).flatMap(({ properties, lines }) => {
    const roadClass = classOf(properties);
    return roadClass
      ? lines.map((line) => ({ ...roadClass, line: simplified(line, JOINING_TOLERANCE_KM) }))
      : [];
  });
  const roads = joinRoads(drawn);
  const overview = overviewOf(roads.filter(({ layer }) => layer !== 'streets'));
  return [
    ...tilesOf(roads, 1),
    ...tilesOf(
      overview.map((road) => ({ ...road, layer: 'overview', kind: 'primary' })),
      8,
    ),
  ];
}

async function shoreTiles(): Promise<Tile[]> {
  const tiles = new TileMaker(4);
  const add = (kind: Shore['kind'], line: Point[]): void => {
    if (kind !== 'river' || overlap(boxOf(line), NORTH_AMERICA))
      addShore(tiles, kind, simplified(line, SHORE_TOLERANCE_KM[kind]).map(toTheMetre));
  };

  const lakes = await Promise.all([
    shapefile('physical/ne_10m_lakes'),
    moreLakes('north_america'),
    moreLakes('europe'),
  ]);
  for (const lake of lakes.flat()) {
    const shift = MISPLACED_LAKES[lake.properties.name!] ?? { lat: 0, lng: 0 };
    const moved = ({ lat, lng }: Point): Point => ({ lat: lat + shift.lat, lng: lng + shift.lng });
    for (const ring of ringsAround(lake)) add('lake', ring.map(moved));
  }
  for (const ring of (await shapefile('physical/ne_10m_land')).flatMap(ringsAround))
    add('coast', ring.toReversed());
  for (const { properties, lines } of await shapefile('physical/ne_10m_rivers_lake_centerlines'))
    if (properties.featurecla === 'River') for (const line of lines) add('river', line);
  return tiles.tiles().filter((tile) => overlap(tile, WHERE_VINES_GROW));
}

writeBundle([...(await roadTiles()), ...(await shoreTiles())]);
