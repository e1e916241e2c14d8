import type { PlaceKind, Point } from '@winery-guide/schemas';
import { join } from 'node:path';
import { BUNDLED_DATA_DIR } from '../paths';
import type { Area } from './areas';

/** A row has the columns that `districtOf` reads, then its bounds, then its rings as encoded polylines. */
export const DISTRICTS_FILE = join(BUNDLED_DATA_DIR, 'places/districts.tsv');
export const OUTLINE_DECIMALS = 3;

const WINE_REGION_POPULATION = 250_000;
const PEOPLE_A_KM2 = 10;

/** A wine region, county, state or lakeside, at its middle. */
export interface District extends Point {
  id: number;
  kind: Exclude<PlaceKind, 'town' | 'postalCode'>;
  name: string;
  otherNames: string[];
  /** The states that it lies in. */
  areas: Required<Area>[];
  /** No count of people: how large a town of the same name must be to be the likelier one. */
  population: number;
}

export function districtOf(id: number, [kind, names = '', areas = '', lat, lng, km2]: string[]): District {
  const [name = '', ...otherNames] = names.split('|');
  return {
    id,
    kind: kind as District['kind'],
    name,
    otherNames,
    areas: areas.split('|').map((code) => ({ country: code.slice(0, 2), region: code.slice(3) })),
    lat: Number(lat),
    lng: Number(lng),
    population: kind === 'wineRegion' ? WINE_REGION_POPULATION : Number(km2) * PEOPLE_A_KM2,
  };
}
