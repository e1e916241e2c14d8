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

export interface PossibleTown extends Point {
  /** No state, country or postal code bears it out. */
  byNameAlone?: boolean;
}

interface Surroundings<Town> {
  /** Where the address may be, likeliest first. */
  towns: Town[];
  labelOf(town: Town): string;
  nearestWineryKm(point: Point): number;
}

/** The pin itself, a refusal, or the town in which to look for the address, if any is known. */
export type PinDecision<Town> = { pin: WineryPin } | { fault: PinFault } | { town: Town | undefined };

/** The coordinates that a request moves the pin to. Sending the stored ones back moves nothing. */
export function newCoordinates(
  { lat, lng }: Pick<PinRequest, 'lat' | 'lng'>,
  stored?: Point,
): Point | undefined {
  return lat == null || lng == null || (lat === stored?.lat && lng === stored.lng) ? undefined : { lat, lng };
}

function atCoordinates(point: Point, towns: Point[]): PinDecision<never> {
  const meant = meantPoint(point, kmFromNearest(towns));
  if (!meant) return { pin: { ...point, approximate: false } };
  const message = `That is far from the winery’s town. Did you mean ${writePoint(meant)}? If not, correct the town.`;
  return { fault: { field: 'lat', message } };
}

/** Those with wineries in reach, and those that the address speaks for more than for any of them. */
function likelyTowns<Town extends PossibleTown>({ towns, nearestWineryKm }: Surroundings<Town>): Town[] {
  const inReach = towns.filter((town) => nearestWineryKm(town) <= LIMITS.nearbyKm);
  const borneOutInReach = inReach.filter((town) => !town.byNameAlone);
  if (borneOutInReach.length > 0) return borneOutInReach;
  const likely = towns.filter((town) => !town.byNameAlone || inReach.includes(town));
  return likely.length > 0 ? likely : towns;
}

function inTown<Town extends PossibleTown>(surroundings: Surroundings<Town>): PinDecision<Town> {
  const { labelOf, nearestWineryKm } = surroundings;
  const ask = (question: string): PinDecision<never> => ({
    fault: {
      field: 'town',
      message: `${question} Add the state or country, check the postal code, or place the pin.`,
    },
  });
  const [town, ...others] = likelyTowns(surroundings);
  if (!town) return { town };

  const rivals = others.filter((other) => !inSameArea(town, other));
  if (rivals.length > 0) {
    return ask(`Is that ${[town, ...rivals].slice(0, MOST_TOWNS_NAMED).map(labelOf).join(' or ')}?`);
  }
  const km = nearestWineryKm(town);
  const stray = town.byNameAlone && Number.isFinite(km) && km > FAR_FROM_THE_REST_KM;
  return stray ? ask(`Is that ${labelOf(town)}, far from the other wineries?`) : { town };
}

/** Where a saved profile's pin goes. One that someone placed moves only to new coordinates. */
export function decidePin<Town extends PossibleTown>(
  request: PinRequest,
  stored: (WineryPin & Address) | undefined,
  surroundings: Surroundings<Town>,
): PinDecision<Town> {
  const placed = newCoordinates(request, stored);
  if (placed) return atCoordinates(placed, surroundings.towns);
  if (!stored) return inTown(surroundings);
  if (!stored.approximate || ADDRESS_FIELDS.every((field) => request[field] === stored[field])) {
    return { pin: { lat: stored.lat, lng: stored.lng, approximate: stored.approximate } };
  }
  // A town that was settled once is not asked about again.
  const settled = surroundings.towns.some((town) => inSameArea(town, stored));
  return inTown(settled ? { ...surroundings, nearestWineryKm: kmFromNearest([stored]) } : surroundings);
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
