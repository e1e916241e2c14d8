import { inSameArea } from '@winery-guide/rules';
import type { Place, PlaceKind } from '@winery-guide/schemas';
import { labelOf } from './areas';
import type { District } from './district';
import type { Gazetteer } from './gazetteer';
import type { Locality } from './geonames';

export function kindOf(place: Locality | District): PlaceKind {
  return 'kind' in place ? place.kind : place.zip ? 'postalCode' : 'town';
}

/** "Texas", "Napa Valley, CA" or, where it crosses a border, "Lake Erie". */
function districtLabel({ kind, name, areas }: District): string {
  const shared = (part: 'country' | 'region'): string =>
    areas.every((area) => area[part] === areas[0]![part]) ? areas[0]![part] : '';
  return labelOf({ name, country: shared('country'), region: kind === 'state' ? '' : shared('region') });
}

/** With its county or province where that tells it from a namesake: "Neustadt, Hessen, Germany". */
function townLabel(gazetteer: Gazetteer, town: Locality): string {
  const label = labelOf(town);
  const isTwin = (other: Locality): boolean =>
    other.country === town.country && !inSameArea(other, town) && labelOf(other) === label;
  const county = gazetteer.named(town.name).some(isTwin) && gazetteer.districts.countyAt(town);
  return county ? labelOf({ ...town, name: `${town.name}, ${county.name}` }) : label;
}

export function placeAt(gazetteer: Gazetteer, place: Locality | District): Place {
  const { lat, lng } = place;
  return 'kind' in place
    ? { lat, lng, label: districtLabel(place), precision: 'region' }
    : { lat, lng, label: townLabel(gazetteer, place), precision: place.zip ? 'postalCode' : 'town' };
}
