import { distanceKm, foldText } from '@winery-guide/rules';
import type { Winery } from '@winery-guide/schemas';
import { SAME_AREA_KM } from '../geocoding/gazetteer';

/** What tells one winery from another. */
export interface Identity extends Pick<Winery, 'name' | 'address' | 'town' | 'lat' | 'lng' | 'approximate'> {
  /** The place that was geocoded, for a row without coordinates. Next time it may geocode elsewhere. */
  lookedUp?: string;
}

const SAME_SPOT_KM = 0.5;
// Wider than that up to 77° north and south.
const CELL_DEGREES = 0.02;
const NEIGHBOURS = [-1, 0, 1];
// Namesakes on one street of one town are one winery, so a few are enough to compare with.
const MOST_A_STREET = 8;
const ANY_STREET = '*';

/** The winery as its row described it. Staff may rename or move the winery; this stays. */
export function importKeyOf({ name, address, town, lat, lng, approximate, lookedUp }: Identity): string {
  return JSON.stringify({ name, address, town, lat, lng, approximate, lookedUp });
}

export function identityInKey(importKey: string): Identity {
  return JSON.parse(importKey) as Identity;
}

function nameKey(name: string): string {
  return foldText(name.replaceAll('&', ' and ')).replaceAll(' ', '') || name;
}

/** The house number and the next word, so that "12 Lake Rd." is "12 Lake Road". */
function streetKey({ address }: Identity): string {
  const street = foldText(address);
  return /^\d+ \S+/.exec(street)?.[0] ?? street;
}

function cellOf(degrees: number): number {
  return Math.floor(degrees / CELL_DEGREES);
}

/**
 * Finds a winery of the same name within 500 m. An approximate pin can be farther off than that, so
 * there the same town will do, unless the two give different streets.
 */
export class WineryRegister<T> {
  private readonly names = new Set<string>();
  private readonly entries = new Map<string, { identity: Identity; value: T }[]>();

  add(identity: Identity, value: T): void {
    const { lat, lng, town, approximate } = identity;
    const name = nameKey(identity.name);
    const file = (key: string, most: number): void => {
      const entries = this.entries.get(key);
      if (!entries) this.entries.set(key, [{ identity, value }]);
      else if (entries.length < most) entries.push({ identity, value });
    };
    this.names.add(name);
    if (identity.lookedUp) file(`${name}|${foldText(identity.lookedUp)}`, 1);
    if (!approximate) file(`${name}|${cellOf(lat)}|${cellOf(lng)}`, Infinity);
    for (const street of [streetKey(identity), ANY_STREET]) {
      file(`${name}|${foldText(town)}|${street}|${approximate}`, MOST_A_STREET);
    }
  }

  findLookedUp(name: string, lookedUp: string): T | undefined {
    return this.entries.get(`${nameKey(name)}|${foldText(lookedUp)}`)?.[0]?.value;
  }

  find(identity: Identity): T | undefined {
    const { lat, lng, town, approximate } = identity;
    const name = nameKey(identity.name);
    if (!this.names.has(name)) return undefined;
    const within = (km: number, keys: string[]): T | undefined =>
      keys
        .flatMap((key) => this.entries.get(`${name}|${key}`) ?? [])
        .find((other) => distanceKm(other.identity, identity) <= km)?.value;

    const cells = NEIGHBOURS.flatMap((up) =>
      NEIGHBOURS.map((across) => `${cellOf(lat) + up}|${cellOf(lng) + across}`),
    );
    const street = streetKey(identity);
    const streets = (street ? [street, ''] : [ANY_STREET]).map((key) => `${foldText(town)}|${key}`);
    const inTown = streets.flatMap((key) => (approximate ? [`${key}|true`, `${key}|false`] : `${key}|true`));
    return within(SAME_SPOT_KM, approximate ? [] : cells) ?? within(SAME_AREA_KM, inTown);
  }
}
