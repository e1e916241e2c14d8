import {
  decodeLine,
  isTelling,
  kmFromNearest,
  meanPoint,
  nearestFirst,
  phraseOf,
  readStreet,
  wordsOf,
} from '@winery-guide/rules';
import type { Place, Point } from '@winery-guide/schemas';
import { boxAround } from '../../roads/tiles/box';
import type { NamedWinery } from '../../roads/tiles/features';
import type { Address } from '../locate';
import { amongNeighbours, houseNumbered, housesOf, onePlaceOf } from './houses';
import type { StreetMap } from './street-map';
import { FARTHEST_DOOR_KM, type Township } from './township';

const LONGEST_DRIVEWAY_KM = 1;

/** Under its whole name or else without the ending: Fox Run Winery is Fox Run Vineyards. */
function wineriesNamed(name: string, wineries: NamedWinery[]): NamedWinery[] {
  const matching = (keyOf: (name: string) => string): NamedWinery[] => {
    const key = keyOf(name);
    return key
      ? wineries.filter((winery) => [winery.name, ...(winery.otherNames ?? [])].map(keyOf).includes(key))
      : [];
  };
  const whole = matching((text) => phraseOf(wordsOf(text)));
  return whole.length > 0 ? whole : matching((text) => phraseOf(wordsOf(text).filter(isTelling)));
}

/** The middle of the part of a street that lies in the town. */
function middleOfStreet(lines: Point[][], township: Township): Point | undefined {
  const middleOf = (line: Point[]): Point => line[Math.floor(line.length / 2)]!;
  const inTown = lines.filter((line) => township.holds(middleOf(line)));
  const points = (
    inTown.length > 0 ? inTown : lines.filter((line) => township.mayHold(middleOf(line)))
  ).flat();
  return points.length > 0 ? nearestFirst(points, meanPoint(points))[0] : undefined;
}

/** The winery of that name, the house of that number, or else a point on the street. */
export async function findDoor(
  map: StreetMap,
  { name = '', address = '' }: Address,
  township: Township,
): Promise<Omit<Place, 'label'> | undefined> {
  if (await map.isEmpty()) return undefined;
  const box = boxAround(township.centre, FARTHEST_DOOR_KM);
  const { number, key } = readStreet(address);
  const street = await map.streetIn(box, key);
  const lines = street.stretches.map(({ line }) => decodeLine(line));
  const houses = housesOf(township, street.houses);
  const house = houseNumbered(number, houses);
  const onStreet = house ?? amongNeighbours(number, houses) ?? middleOfStreet(lines, township);

  // A winery may also pour in town, and its name may be common, so the address has to agree.
  const kmFromAddress = kmFromNearest(house ? [house] : [...lines.flat(), ...houses]);
  const named = wineriesNamed(name, await map.wineriesIn(box)).filter((winery) =>
    onStreet
      ? kmFromAddress(winery) < LONGEST_DRIVEWAY_KM && (house || township.mayHold(winery))
      : township.mayHold(winery),
  );
  const door = onePlaceOf(named) ?? house;
  const point = door ?? onStreet;
  return point && { lat: point.lat, lng: point.lng, precision: door ? 'address' : 'street' };
}
