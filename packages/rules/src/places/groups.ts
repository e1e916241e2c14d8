import type { Point, Winery } from '@winery-guide/schemas';
import { distanceKm } from '../distance';
import { placeKey } from './names';

/** A town and a ZIP code, or a town and a door, can be this far apart and still belong together. */
export const SAME_AREA_KM = 60;
/** As in "D-55411", "NY 14841" and "14841-9617". */
const AROUND_A_POSTAL_CODE = /^[A-Z]{1,2}[- ](?=\d{4})|(?<=\d{5})-\d{4}$/g;

export type Whereabouts = Pick<Winery, 'town' | 'postalCode' | 'lat' | 'lng'>;

/** A town or postal code, with the wineries that give it as theirs. */
export interface PlaceGroup {
  town: string;
  postalCode?: string;
  wineries: [Point, ...Point[]];
}

export function inSameArea(a: Point, b: Point): boolean {
  return distanceKm(a, b) < SAME_AREA_KM;
}

/** The mean of points that lie close together, to about a metre. */
export function meanPoint(points: readonly Point[]): Point {
  const mean = (half: keyof Point): number =>
    Number((points.reduce((sum, point) => sum + point[half], 0) / points.length).toFixed(5));
  return { lat: mean('lat'), lng: mean('lng') };
}

/** Gathers wineries by town and by postal code, keeping namesakes apart: Geneva, NY is not Geneva, OH. */
export class PlaceGroups {
  readonly all: PlaceGroup[] = [];
  private readonly byKey = new Map<string, PlaceGroup[]>();

  add(winery: Whereabouts): void {
    const town = winery.town.replace(/\s*,.*/, '');
    const postalCode = winery.postalCode.toUpperCase().replace(AROUND_A_POSTAL_CODE, '');
    this.join(placeKey(town), { town, wineries: [winery] });
    if (/\d/.test(postalCode)) this.join(placeKey(postalCode), { town, postalCode, wineries: [winery] });
  }

  private join(key: string, group: PlaceGroup): void {
    if (!key) return;
    const [winery] = group.wineries;
    const namesakes = this.byKey.get(key) ?? [];
    const known = namesakes.find(({ wineries }) => inSameArea(wineries[0], winery));
    if (known) return void known.wineries.push(winery);
    this.byKey.set(key, [...namesakes, group]);
    this.all.push(group);
  }
}
