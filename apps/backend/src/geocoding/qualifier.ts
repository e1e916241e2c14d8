import { placeKey } from '@winery-guide/rules';
import { liesIn } from './areas';
import type { District } from './district';
import type { Districts } from './districts';
import type { Locality } from './geonames';
import type { Reading } from './readings';

/** Tells whether a place lies where a reading says. There is none if it says a district that is not known. */
export function qualifierOf(
  districts: Districts,
  { area, within }: Pick<Reading, 'area' | 'within'>,
): ((place: Locality | District) => boolean) | undefined {
  const around = within === undefined ? undefined : districts.withKey(placeKey(within));
  if (around?.length === 0) return undefined;
  return (place) =>
    (!area || ('areas' in place ? place.areas : [place]).some((own) => liesIn(own, area))) &&
    (!around || around.some(({ id }) => districts.contains(id, place)));
}
