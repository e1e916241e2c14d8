import { distanceKm, foldText, nearestFirst } from '@winery-guide/rules';
import { LIMITS, type Point, type Winery } from '@winery-guide/schemas';
import { liesIn } from './areas';
import { SAME_AREA_KM, type Gazetteer } from './gazetteer';
import type { Locality } from './geonames';
import { readingsOf, type Reading } from './readings';

export type NearestWineryKm = (point: Point) => number;
export type Address = Partial<Pick<Winery, 'address' | 'town' | 'postalCode'>>;

/** Assumed where GeoNames gives none. */
export const VILLAGE_POPULATION = 300;
const ON_THE_DOORSTEP_KM = 10;
const FAR_AWAY_KM = 500;
// Other countries with five-digit postal codes do not write their streets like this.
const AMERICAN_STREET =
  /^\d+\w* (?:.+ )?(?:(?:st|street|rd|road|ave|avenue|dr|drive|ln|lane|way|blvd|ct|court|trail|pike|hwy|highway)\b(?! d)|(?:route|rte|rt) \d)/;

/** Those with wineries in reach first; then the larger, and the closer to a winery. */
function rank(towns: Locality[], nearestWineryKm: NearestWineryKm | undefined): Locality[] {
  if (towns.length < 2) return towns;
  return towns
    .map((town) => {
      const km = Math.min(nearestWineryKm?.(town) ?? Infinity, FAR_AWAY_KM);
      const pull = Math.max(town.population, VILLAGE_POPULATION) / (km + ON_THE_DOORSTEP_KM) ** 2;
      return { town, inReach: Number(km <= LIMITS.nearbyKm), pull };
    })
    .sort((a, b) => b.inReach - a.inReach || b.pull - a.pull)
    .map(({ town }) => town);
}

/** The ZIP code that a postal code would be in the US, and whether it lacks its leading zero. */
export function asZip(postalCode: string): { code: string; lostZero: boolean } | undefined {
  const digits = /^(\d{4,5})(?:[ -]?\d{4})?$/.exec(postalCode)?.[1];
  return digits ? { code: digits.padStart(5, '0'), lostZero: digits.length < 5 } : undefined;
}

function townsOf(gazetteer: Gazetteer, { towns: names, area }: Reading): Locality[] {
  for (const name of names) {
    const towns = gazetteer.named(name).filter((town) => !area || liesIn(town, area));
    if (towns.length > 0) return towns;
  }
  return [];
}

function zipOf(
  gazetteer: Gazetteer,
  { postalCode, area }: Reading,
): (Locality & { lostZero: boolean }) | undefined {
  const typed = asZip(postalCode ?? '');
  const zip = typed && gazetteer.zip(typed.code);
  return zip && (!area || liesIn(zip, area)) ? { ...zip, lostZero: typed.lostZero } : undefined;
}

/** What a typed place may be, best first. A street is never found, but shows which country is meant. */
export function locate(
  gazetteer: Gazetteer,
  query: string,
  { street = query, nearestWineryKm }: { street?: string; nearestWineryKm?: NearestWineryKm } = {},
): Locality[] {
  const americanStreet = AMERICAN_STREET.test(foldText(street));
  let zipAlone: Locality | undefined;
  for (const reading of readingsOf(query)) {
    const towns = townsOf(gazetteer, reading);
    const zip = zipOf(gazetteer, reading);
    if (zip) {
      const agreeing = towns.filter((town) => distanceKm(town, zip) < SAME_AREA_KM);
      if (agreeing.length > 0) return nearestFirst(agreeing, zip).slice(0, 1);
      // Five digits are also a postal code in France, Italy or Spain, and four in Australia.
      const american =
        reading.area !== undefined || (!zip.lostZero && (americanStreet || reading.towns.length === 0));
      if (american && !(reading.area?.region && towns.length > 0)) {
        if (reading.towns.length === 0) return [zip];
        zipAlone ??= zip;
        continue;
      }
    }
    if (towns.length === 0) continue;
    const ranked = rank(towns, nearestWineryKm);
    // A postal code that fits none of the American towns speaks for the others.
    if (!reading.postalCode || americanStreet) return ranked;
    return ranked.sort((a, b) => Number(a.country === 'US') - Number(b.country === 'US'));
  }
  return zipAlone ? [zipAlone] : [];
}

export function locateAddress(
  gazetteer: Gazetteer,
  { address: street = '', town = '', postalCode = '' }: Address,
  nearestWineryKm?: NearestWineryKm,
): Locality[] {
  const find = (query: string): Locality[] => locate(gazetteer, query, { street, nearestWineryKm });
  if (!town) {
    // The address may hold the town too, but a street alone, such as "Seneca", names none.
    const whole = /,|\d{5}$/.test(street) ? find(`${street}, ${postalCode}`) : [];
    return whole.length > 0 ? whole : find(postalCode);
  }
  const found = find(`${town}, ${postalCode}`);
  return found.length > 0 || !postalCode ? found : find(town);
}
