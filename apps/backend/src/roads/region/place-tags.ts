import type { Point } from '@winery-guide/schemas';
import type { TileMaker } from '../tiles/tile-maker';
import type { Tags } from './extract';
import { toTheMetre } from './node-table';

const OTHER_NAMES = ['alt_name', 'official_name', 'short_name', 'old_name', 'name_1', 'name:en'];
// Not `landuse=vineyard`: the middle of a field is no door.
const WINERY_TAGS = Object.entries({
  craft: 'winery',
  amenity: 'winery',
  industrial: 'winery',
  building: 'winery',
  tourism: 'wine_cellar',
  shop: 'wine',
});

export function otherNamesOf(tags: Tags): string[] | undefined {
  const names = OTHER_NAMES.flatMap((key) => tags[key]?.split(';') ?? []);
  return names.length > 0 ? names : undefined;
}

function wineryName(tags: Tags): string | undefined {
  return WINERY_TAGS.some(([key, value]) => tags[key] === value) ? tags.name : undefined;
}

export function isPlace(tags: Tags): boolean {
  return Boolean(tags['addr:housenumber'] ?? wineryName(tags));
}

/** Adds a node or a building as a house, a winery or both. */
export function addPlace(tiles: TileMaker, tags: Tags, centre: Point): void {
  const point = toTheMetre(centre);
  const { 'addr:housenumber': number, 'addr:city': town, 'addr:postcode': postalCode } = tags;
  const street = tags['addr:street'] ?? tags['addr:place'];
  const name = wineryName(tags);
  if (number) tiles.add('houses', { number, street, town, postalCode, ...point }, [point]);
  if (name) tiles.add('wineries', { name, otherNames: otherNamesOf(tags), ...point }, [point]);
}
