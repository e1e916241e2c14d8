import {
  distanceKm,
  foldText,
  nearestFirst,
  readStreet,
  SAME_AREA_KM,
  streetsDiffer,
  withoutPoBox,
  type Street,
} from '@winery-guide/rules';
import type { Point, Winery } from '@winery-guide/schemas';

/** What tells one winery from another. */
export interface Identity extends Pick<Winery, 'name' | 'address' | 'town' | 'lat' | 'lng' | 'approximate'> {
  /** The place that was geocoded, for a row without coordinates. Next time it may geocode elsewhere. */
  lookedUp?: string;
}

interface Filed<T> extends Identity {
  value: T;
  /** Worked out only for namesakes. */
  place?: { street: Street; town: string; byPost: boolean };
}

const SAME_SPOT_KM = 0.5;
// Wider than that up to 77° north and south.
const CELL_DEGREES = 0.02;
const NEIGHBOURS = [-1, 0, 1];
// More than any chain has. Past it, namesakes are known by their coordinates or their very address.
const MOST_NAMESAKES = 100;

/** The winery as its row described it. Staff may rename or move the winery; this stays. */
export function importKeyOf({ name, address, town, lat, lng, approximate, lookedUp }: Identity): string {
  return JSON.stringify({ name, address, town, lat, lng, approximate, lookedUp });
}

/** Nothing for a winery without a key, or with one that no import wrote. */
export function identityInKey(importKey: string | null): Identity | undefined {
  return importKey?.startsWith('{"name":') ? (JSON.parse(importKey) as Identity) : undefined;
}

export function nameKey(name: string): string {
  return foldText(name.replaceAll('&', ' and ')).replaceAll(' ', '') || name;
}

/** Such a row's town is only that of its post office. */
export function isPoBoxAlone(address: string): boolean {
  const rest = withoutPoBox(address);
  return rest !== address && !readStreet(rest).number && (rest === '' || !address.startsWith(rest));
}

function placeOf(filed: Filed<unknown>): NonNullable<Filed<unknown>['place']> {
  const { address, town } = filed;
  if (filed.place) return filed.place;
  const byPost = isPoBoxAlone(address);
  return (filed.place = { street: readStreet(byPost ? '' : address), town: foldText(town), byPost });
}

function atOnePlace(one: Filed<unknown>, other: Filed<unknown>): boolean {
  const km = distanceKm(one, other);
  const exact = !one.approximate && !other.approximate;
  if (exact && km <= SAME_SPOT_KM) return true;
  if (km > SAME_AREA_KM || (exact && !one.lookedUp && !other.lookedUp)) return false;
  const [a, b] = [placeOf(one), placeOf(other)];
  if (streetsDiffer(a.street, b.street)) return false;
  if (a.street.number && b.street.number) return true;
  return a.byPost || b.byPost || (!exact && a.town === b.town);
}

function cellOf({ lat, lng }: Point, up = 0, across = 0): string {
  return `${Math.floor(lat / CELL_DEGREES) + up} ${Math.floor(lng / CELL_DEGREES) + across}`;
}

/**
 * Finds a winery of the same name within 500 m. A pin from an address can be farther off than that, so there
 * the same door will do, or the same town unless the two give different streets.
 */
export class WineryRegister<T> {
  private readonly entries = new Map<string, Filed<T>[]>();

  add(identity: Identity, value: T): void {
    const [name, filed] = [nameKey(identity.name), { ...identity, value }];
    const file = (key: string, most: number): void => {
      const entries = this.entries.get(key);
      if (!entries) this.entries.set(key, [filed]);
      else if (entries.length < most) entries.push(filed);
    };
    file(name, MOST_NAMESAKES);
    if (identity.lookedUp) file(`${name}|at ${foldText(identity.lookedUp)}`, 1);
    if (!identity.approximate) file(`${name}|${cellOf(identity)}`, MOST_NAMESAKES);
  }

  /** Where a row of this name and address was put before, which spares the geocoder. */
  lookedUp(name: string, place: string): Identity | undefined {
    return this.entries.get(`${nameKey(name)}|at ${foldText(place)}`)?.[0];
  }

  /** The likeliest first. */
  findAll(identity: Identity): T[] {
    const name = nameKey(identity.name);
    const namesakes = this.entries.get(name);
    if (!namesakes) return [];
    const under = (key: string): Filed<T>[] => this.entries.get(`${name}|${key}`) ?? [];
    const nearby =
      namesakes.length < MOST_NAMESAKES
        ? []
        : NEIGHBOURS.flatMap((up) => NEIGHBOURS.flatMap((across) => under(cellOf(identity, up, across))));
    const sought = { ...identity, value: undefined };
    const alike = [...namesakes, ...nearby].filter((other) => atOnePlace(sought, other));
    const found = [...under(`at ${foldText(identity.lookedUp ?? '')}`), ...nearestFirst(alike, identity)];
    return [...new Set(found.map(({ value }) => value))];
  }
}
