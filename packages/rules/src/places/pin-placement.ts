import { LIMITS, type Place, type Point, type Winery } from '@winery-guide/schemas';
import { writePoint } from '../typed-point';
import { inSameArea } from './groups';
import { kmFromNearest, meantPoint } from './slipped-point';

const ADDRESS_FIELDS = ['address', 'town', 'postalCode'] as const;
const MOST_TOWNS_NAMED = 3;
/** A town this far from every winery is more likely the namesake of a hamlet that no gazetteer has. */
export const FAR_FROM_THE_REST_KM = 1000;

export type WineryPin = Pick<Winery, 'lat' | 'lng' | 'approximate'>;
type Address = Pick<Winery, (typeof ADDRESS_FIELDS)[number]>;
export type PinRequest = Address & { lat?: number | null; lng?: number | null };

export interface PinFault {
  field: keyof PinRequest;
  message: string;
}

export interface PossibleTown extends Place {
  /** No state, country or postal code bears it out. */
  byNameAlone?: boolean;
}

interface Surroundings<Town> {
  /** Where the address may be, likeliest first. */
  towns: Town[];
  nearestWineryKm(point: Point): number;
}

/** The pin itself, a refusal, or the town in which to look for the address, if any is known. */
export type PinDecision<Town> = { pin: WineryPin } | { fault: PinFault } | { town: Town | undefined };

function atCoordinates(point: Point, towns: Place[]): PinDecision<never> {
  const meant = meantPoint(point, kmFromNearest(towns));
  if (!meant) return { pin: { ...point, approximate: false } };
  const message = `That is far from the winery’s town. Did you mean ${writePoint(meant)}? If not, correct the town.`;
  return { fault: { field: 'lat', message } };
}

function inTown<Town extends PossibleTown>({
  towns,
  nearestWineryKm,
}: Surroundings<Town>): PinDecision<Town> {
  const ask = (message: string): PinDecision<never> => ({ fault: { field: 'town', message } });
  const inReach = towns.filter((town) => nearestWineryKm(town) <= LIMITS.nearbyKm);
  const [town, ...others] = inReach.length > 0 ? inReach : towns;
  if (!town) return { town };

  const rivals = others.filter((other) => !inSameArea(town, other));
  if (rivals.length > 0) {
    const labels = [town, ...rivals].slice(0, MOST_TOWNS_NAMED).map(({ label }) => label);
    return ask(`Which one: ${labels.join(' or ')}? Add the state or country, or place the pin.`);
  }
  const km = nearestWineryKm(town);
  if (town.byNameAlone && Number.isFinite(km) && km > FAR_FROM_THE_REST_KM) {
    return ask(
      `Is that ${town.label}? It is far from the other wineries. Add the state or country, or place the pin.`,
    );
  }
  return { town };
}

/** Where a saved profile's pin goes. One that someone placed moves only to new coordinates. */
export function decidePin<Town extends PossibleTown>(
  request: PinRequest,
  stored: (WineryPin & Address) | undefined,
  surroundings: Surroundings<Town>,
): PinDecision<Town> {
  const { lat, lng } = request;
  if (lat != null && lng != null && (lat !== stored?.lat || lng !== stored.lng)) {
    return atCoordinates({ lat, lng }, surroundings.towns);
  }
  if (!stored) return inTown(surroundings);
  if (!stored.approximate || ADDRESS_FIELDS.every((field) => request[field] === stored[field])) {
    return { pin: { lat: stored.lat, lng: stored.lng, approximate: stored.approximate } };
  }
  const town = surroundings.towns.find((possible) => inSameArea(possible, stored));
  return town ? { town } : inTown(surroundings);
}

export function pinAtPlace({ lat, lng, precision }: Place): WineryPin {
  return { lat, lng, approximate: precision !== 'address' };
}

export function placeNotFound({ town, postalCode }: Address): PinFault {
  return {
    field: town ? 'town' : postalCode ? 'postalCode' : 'address',
    message: 'Place not found. Check the town and postal code, or place the pin yourself.',
  };
}
