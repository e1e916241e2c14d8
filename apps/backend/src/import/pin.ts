import {
  distanceKm,
  FAR_FROM_ADDRESS_KM,
  kmFromNearest,
  meantPoint,
  pinAtPlace,
  SAME_AREA_KM,
  withoutPoBox,
} from '@winery-guide/rules';
import { LIMITS, type Point, type Winery } from '@winery-guide/schemas';
import type { Geocoder, NearestWineryKm } from '../geocoding';
import { labelOf } from '../geocoding/areas';
import type { Locality } from '../geocoding/geonames';
import type { Gazetteer } from '../geocoding/gazetteer';
import { asZip, locateAddress, VILLAGE_POPULATION, type Address } from '../geocoding/locate';
import { readCoordinates } from './coordinates';
import { quoted } from '../quoted';
import { isYes } from './hours/access';
import { markOf } from './update/marks';
import type { Cells } from './cells';
import type { Row } from './sheet';

export interface Pin extends Pick<Winery, 'lat' | 'lng' | 'approximate' | 'town' | 'postalCode'> {
  country: string | undefined;
}

export interface Atlas {
  gazetteer: Gazetteer;
  geocoder: Geocoder;
}

export const ADDRESS_PARTS = ['address', 'town', 'postalCode'] as const;

// Bordeaux is the city, though a village shares its name.
const FAR_LARGER = 100;

/** A spreadsheet that takes a postal code for a number may write "14,841" or "14841.0". */
function postalCodeOf({ postalCode = '' }: Cells): string {
  return postalCode.replace(/^(\d{1,2})[,.]?(\d{3})(?:[.,]0{1,2})?$/, '$1$2');
}

function addressOf(cells: Cells): Address {
  const { town, state, country } = cells;
  const address = withoutPoBox(cells.address ?? '');
  const area = [state, country].filter(Boolean).join(', ');
  const postalCode = postalCodeOf(cells);
  if (town) return { address, town: [town, area].filter(Boolean).join(', '), postalCode };
  return { address, postalCode: [area, postalCode].filter(Boolean).join(', ') };
}

export function typedPlaceOf(cells: Cells): string {
  return [cells.address, cells.town, cells.state, postalCodeOf(cells), cells.country]
    .filter(Boolean)
    .join(', ');
}

/** A row's pin at a point that is settled. */
export function pinAt(
  point: Point & { approximate: boolean; town?: string },
  cells: Cells,
  { gazetteer }: Atlas,
): Pin {
  const nearest = gazetteer.nearest(point, SAME_AREA_KM);
  const typed = postalCodeOf(cells);
  // Only the place tells a ZIP code that lost its zero from another country's four digits.
  const lostZero = nearest?.country === 'US' && asZip(typed)?.lostZero;
  return {
    lat: point.lat,
    lng: point.lng,
    approximate: point.approximate,
    town: cells.town || point.town || nearest?.name || '',
    postalCode: lostZero ? `0${typed}` : typed,
    country: nearest?.country,
  };
}

/** Whether the point is far from the row's town, while a lost minus sign or a swap would put it there. */
function isMisplaced(point: Point, cells: Cells, atlas: Atlas): boolean {
  const zip = atlas.gazetteer.zip(postalCodeOf(cells));
  if (zip && distanceKm(zip, point) < SAME_AREA_KM) return false;
  return meantPoint(point, kmFromNearest(candidatesOf(cells, atlas))) !== undefined;
}

/** The pin at a row's own coordinates, what is wrong with them, or nothing when it has none. */
export function pinFromCoordinates(
  { cells, reference }: Row,
  atlas: Atlas,
): Pin | { fault: string } | undefined {
  const point = readCoordinates(cells);
  if (point === undefined) return undefined;
  const typed = cells.coordinates || `${cells.lat ?? ''}, ${cells.lng ?? ''}`;
  const fault = (cause: string): { fault: string } => ({ fault: `coordinates ${quoted(typed)} ${cause}` });
  if (point === null) return fault('are not a latitude and a longitude');
  const pin = pinAt({ ...point, approximate: isYes(cells.approximate ?? '') }, cells, atlas);
  if (reference && reference.profile.pin === markOf(pin, 'pin')) {
    // An exported pin stands as it is, unless it is approximate and its address was edited in the sheet.
    const moved = ADDRESS_PARTS.some((part) => reference.profile[part] !== markOf(cells, part));
    return pin.approximate && moved ? undefined : { ...pin, postalCode: cells.postalCode ?? '' };
  }
  if (isMisplaced(point, cells, atlas)) return fault('are swapped or lack a minus sign');
  if (!pin.country && !atlas.gazetteer.nearest(point, FAR_FROM_ADDRESS_KM))
    return fault('are far from any town');
  return pin;
}

function candidatesOf(cells: Cells, { gazetteer }: Atlas, nearestWineryKm?: NearestWineryKm): Locality[] {
  return locateAddress(gazetteer, addressOf(cells), nearestWineryKm);
}

/** Whether the row names one place, whatever the other wineries suggest. */
export function namesOnePlace(cells: Cells, atlas: Atlas): boolean {
  const [first, ...others] = candidatesOf(cells, atlas);
  return first !== undefined && others.every((other) => distanceKm(first, other) <= SAME_AREA_KM);
}

function isRival(town: Locality, other: Locality): boolean {
  const dwarfed = Math.max(other.population, VILLAGE_POPULATION) * FAR_LARGER < town.population;
  return !dwarfed && distanceKm(town, other) > SAME_AREA_KM;
}

/** The pin at a row's address, or why there is none. Other wineries settle which town of a name is meant. */
export async function pinFromAddress(
  cells: Cells,
  atlas: Atlas,
  nearestWineryKm: NearestWineryKm,
): Promise<Pin | { fault: string }> {
  const typed = typedPlaceOf(cells);
  if (!typed) return { fault: 'no coordinates, town or postal code' };
  const inReach = (point: Point): boolean => nearestWineryKm(point) <= LIMITS.nearbyKm;

  const [town, ...others] = candidatesOf(cells, atlas, nearestWineryKm);
  const rival = town && others.find((other) => isRival(town, other) && (inReach(other) || !inReach(town)));
  if (town && rival) {
    return {
      fault: `${quoted(typed)} could be ${labelOf(town)} or ${labelOf(rival)}; add the state or postal code`,
    };
  }

  const sought = { ...addressOf(cells), name: cells.name };
  const found = await atlas.geocoder.findAddress(sought, nearestWineryKm);
  if (found) return pinAt({ ...pinAtPlace(found), town: found.town }, cells, atlas);
  const zip = atlas.gazetteer.zip(asZip(postalCodeOf(cells))?.code ?? '');
  if (zip && !cells.town && !cells.state && !cells.country && inReach(zip)) {
    return pinAt({ ...zip, approximate: true, town: zip.name }, cells, atlas);
  }
  return { fault: `place ${quoted(typed)} not found` };
}
