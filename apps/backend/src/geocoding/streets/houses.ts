import { distanceKm, placeKey } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { House } from '../../roads/tiles/features';
import type { Township } from './township';

const ONE_PROPERTY_KM = 0.2;
/** Houses farther apart than this are on different streets of one name. */
const NEIGHBOURS_KM = 5;
const NEAR_NUMBERS = 40;
const NEAR_SHARE = 0.1;

/** "3;5" and "3-5" are two numbers, and "12 A" is 12a. */
function numbersOf({ number }: House): string[] {
  return number.toLowerCase().replaceAll(' ', '').split(/[;,-]/);
}

/** Every town has a 12 Main Street, so a house must say that it is in this one, or else lie in it. */
export function housesOf(township: Township, houses: House[]): House[] {
  return houses.filter((house) => {
    const sameCode =
      house.postalCode && township.postalCode
        ? township.postalCode.includes(placeKey(house.postalCode))
        : undefined;
    if (!house.town) return sameCode ?? township.holds(house);
    // The address may name a hamlet, and the map the town that it belongs to.
    return township.isCalled(house.town) || (sameCode === true && township.holds(house));
  });
}

/** The one place where all of these are, such as a winery's barn and its door. */
export function onePlaceOf(points: Point[]): Point | undefined {
  const [first] = points;
  return first && points.every((point) => distanceKm(first, point) < ONE_PROPERTY_KM) ? first : undefined;
}

export function houseNumbered(number: string, houses: House[]): Point | undefined {
  return onePlaceOf(houses.filter((house) => numbersOf(house).includes(number)));
}

/** Between the nearest numbers below and above, on the same side of the street if it has any. */
export function amongNeighbours(number: string, houses: House[]): Point | undefined {
  const wanted = parseInt(number);
  const numbered = houses
    .map((house) => ({ ...house, gap: parseInt(house.number) - wanted }))
    .filter(({ gap }) => Math.abs(gap) <= Math.max(NEAR_NUMBERS, wanted * NEAR_SHARE))
    .sort((a, b) => Math.abs(a.gap) - Math.abs(b.gap));
  const sameSide = numbered.filter(({ gap }) => gap % 2 === 0);
  const side = sameSide.length > 0 ? sameSide : numbered;
  const [next] = side;
  const beyond = side.find((house) => house.gap * next!.gap < 0 && distanceKm(house, next!) < NEIGHBOURS_KM);
  if (!next || !beyond) return next;
  const share = next.gap / (next.gap - beyond.gap);
  return { lat: next.lat + share * (beyond.lat - next.lat), lng: next.lng + share * (beyond.lng - next.lng) };
}
