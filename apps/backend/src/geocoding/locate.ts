import { foldText, inSameArea, nearestFirst } from '@winery-guide/rules';
import { LIMITS, type Winery } from '@winery-guide/schemas';
import { liesIn } from './areas';
import type { Gazetteer } from './gazetteer';
import type { Locality } from './geonames';
import type { GuidePlaces } from './guide-places';
import { rank, withDoubts, type LocatedTown, type NearestWineryKm } from './namesakes';
import { qualifierOf } from './qualifier';
import { readingsOf, type Reading } from './readings';

export { VILLAGE_POPULATION, type NearestWineryKm } from './namesakes';
export type Address = Partial<Pick<Winery, 'name' | 'address' | 'town' | 'postalCode'>>;

interface Clues {
  street?: string;
  nearestWineryKm?: NearestWineryKm;
  /** Knows hamlets and postal codes that the gazetteer lacks. */
  guide?: GuidePlaces;
}

// Other countries with five-digit postal codes do not write their streets like this.
const AMERICAN_STREET =
  /^\d+\w* (?:.+ )?(?:(?:st|street|rd|road|ave|avenue|dr|drive|ln|lane|way|blvd|ct|court|trail|pike|hwy|highway)\b(?! d)|(?:route|rte|rt) \d)/;

/** The ZIP code that a postal code would be in the US, and whether it lacks its leading zero. */
export function asZip(postalCode: string): { code: string; lostZero: boolean } | undefined {
  const digits = /^(\d{4,5})(?:[ -]?\d{4})?$/.exec(postalCode)?.[1];
  return digits ? { code: digits.padStart(5, '0'), lostZero: digits.length < 5 } : undefined;
}

function townsOf(gazetteer: Gazetteer, reading: Reading, guide: GuidePlaces | undefined): Locality[] {
  const qualifies = qualifierOf(gazetteer.districts, reading);
  if (!qualifies) return [];
  for (const name of reading.towns) {
    const own = guide?.called(name).filter(({ zip }) => !zip) ?? [];
    const others = gazetteer
      .named(name)
      .filter(({ lat, lng }) => !own.some((town) => town.lat === lat && town.lng === lng));
    const towns = [...own, ...others].filter(qualifies);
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

/** What a typed town or postal code may be, best first. A street is not found, but shows which country is meant. */
export function locate(
  gazetteer: Gazetteer,
  query: string,
  { street = query, nearestWineryKm = () => Infinity, guide }: Clues = {},
): LocatedTown[] {
  const americanStreet = AMERICAN_STREET.test(foldText(street));
  let codesAlone: Locality[] | undefined;
  for (const reading of readingsOf(query)) {
    const { area, postalCode = '' } = reading;
    const towns = townsOf(gazetteer, reading, guide);
    const zip = zipOf(gazetteer, reading);
    const ownCodes = guide?.called(postalCode).filter((code) => !area || liesIn(code, area)) ?? [];
    for (const code of zip ? [...ownCodes, zip] : ownCodes) {
      const agreeing = towns.filter((town) => inSameArea(town, code));
      if (agreeing.length > 0) return nearestFirst(agreeing, code).slice(0, 1);
    }

    // Five digits are also a postal code in France, Italy or Spain, and four in Australia.
    const alone = reading.towns.length === 0 && (ownCodes.length > 0 || !guide?.hasOwnFiveDigitCodes());
    const american = zip && (area !== undefined || (!zip.lostZero && (americanStreet || alone)));
    const codes = american
      ? [...ownCodes, zip]
      : ownCodes.filter(({ country }) => country !== 'US' || towns.length === 0);
    if (codes.length > 0 && !(area?.region && towns.length > 0)) {
      if (reading.towns.length === 0) return codes;
      // The town is probably a hamlet by that code. But if the guide has one of the name, the code may be wrong.
      codesAlone ??= [...codes, ...towns.filter((town) => 'wineries' in town)];
      continue;
    }
    if (towns.length === 0) continue;

    const americanCode =
      americanStreet || (zip?.lostZero === false && nearestWineryKm(zip) <= LIMITS.nearbyKm);
    return rank(withDoubts(gazetteer, towns, reading, americanCode), nearestWineryKm);
  }
  return codesAlone ?? [];
}

export function locateAddress(
  gazetteer: Gazetteer,
  { address: street = '', town = '', postalCode = '' }: Address,
  nearestWineryKm?: NearestWineryKm,
  guide?: GuidePlaces,
): LocatedTown[] {
  const find = (query: string): LocatedTown[] => locate(gazetteer, query, { street, nearestWineryKm, guide });
  if (!town) {
    // The address may hold the town too, but a street alone, such as "Seneca", names none.
    const whole = /,|\d{5}$/.test(street) ? find(`${street}, ${postalCode}`) : [];
    return whole.length > 0 ? whole : find(postalCode);
  }
  const found = find(`${town}, ${postalCode}`);
  return found.length > 0 || !postalCode ? found : find(town);
}
