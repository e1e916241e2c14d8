import { inSameArea, oneSlipFrom, type PossibleTown } from '@winery-guide/rules';
import { LIMITS, type Point } from '@winery-guide/schemas';
import type { Gazetteer } from './gazetteer';
import type { Locality } from './geonames';
import type { Reading } from './readings';

export type NearestWineryKm = (point: Point) => number;
export type LocatedTown = Locality & PossibleTown;

/** Assumed where GeoNames gives none. */
export const VILLAGE_POPULATION = 300;
/** "Bordeaux, France" is the city, though a village shares its name. */
const FAR_LARGER = 100;
const ON_THE_DOORSTEP_KM = 10;
const FAR_AWAY_KM = 500;

/** Marks the towns that nothing but their name speaks for, when no postal code has settled which is meant. */
export function withDoubts(
  gazetteer: Gazetteer,
  towns: Locality[],
  { area, within, postalCode = '' }: Reading,
  americanCode: boolean,
): LocatedTown[] {
  // A postal code that fits none of the American towns speaks for the others, unless it is mistyped.
  const slips = postalCode.length === 5 ? oneSlipFrom(postalCode, '0123456789') : [];
  const meantZips = slips.flatMap((code) => gazetteer.zip(code) ?? []);
  const fitsCode = (town: Locality): boolean =>
    town.country === 'US'
      ? meantZips.some((zip) => zip.name === town.name && inSameArea(zip, town))
      : postalCode !== '' && !americanCode;

  const fitting = towns.filter((town) => area || within || fitsCode(town));
  const largest = Math.max(0, ...fitting.map(({ population }) => population));
  const isDwarfed = (town: Locality): boolean =>
    town.country !== 'US' && Math.max(town.population, VILLAGE_POPULATION) * FAR_LARGER < largest;
  return towns.map((town) => ({ ...town, byNameAlone: !fitting.includes(town) || isDwarfed(town) }));
}

/** Those that the address bears out first; then those with wineries in reach, the larger, and the closer to one. */
export function rank(towns: LocatedTown[], nearestWineryKm: NearestWineryKm): LocatedTown[] {
  if (towns.length < 2) return towns;
  return towns
    .map((town) => {
      const km = Math.min(nearestWineryKm(town), FAR_AWAY_KM);
      const pull = Math.max(town.population, VILLAGE_POPULATION) / (km + ON_THE_DOORSTEP_KM) ** 2;
      return { town, borneOut: Number(!town.byNameAlone), inReach: Number(km <= LIMITS.nearbyKm), pull };
    })
    .sort((a, b) => b.borneOut - a.borneOut || b.inReach - a.inReach || b.pull - a.pull)
    .map(({ town }) => town);
}
