import { readStreet } from '@winery-guide/rules';
import type { House, Street } from '../../roads/tiles/features';

const COMPASS = /^(?:[ns][ew]?|[ew]) | (?:[ns][ew]?|[ew])$/;
const LAST_WORD = / [a-z]{2,4}$/;

/** Every name and number that a road goes by, or the street of a house. */
function streetNamesOf(feature: Street | House): string[] {
  const names =
    'line' in feature
      ? [feature.name, ...(feature.otherNames ?? []), ...(feature.ref?.split(';') ?? [])]
      : [feature.street];
  return names.filter((name) => name !== undefined);
}

export function streetKeysOf(features: (Street | House)[]): string[] {
  return [...new Set(features.flatMap(streetNamesOf))].map((name) => readStreet(name).key);
}

export function onStreets<T extends Street | House>(keys: string[], features: T[]): T[] {
  const names = [...new Set(features.flatMap(streetNamesOf))].filter((name) =>
    keys.includes(readStreet(name).key),
  );
  return features.filter((feature) => streetNamesOf(feature).some((name) => names.includes(name)));
}

/** The same for "Lake Shore" and "Lakeshore", and for "Schloß Mühle" and "Schloss Muehle". */
function spelt(key: string): string {
  return key.replace(/ |(?<=[aou])e/g, '').replaceAll('ß', 'ss');
}

/**
 * Those of a map's streets that an address may mean. People leave out "West" or "Road", but Lake Road is
 * neither shore's where there is both an East and a West Lake Road.
 */
export function streetsMeant(written: string, mapped: string[]): string[] {
  const [whole, withoutCompass] = [spelt(written), spelt(written.replace(COMPASS, ''))];
  const alike = mapped.filter((key) => spelt(key).includes(withoutCompass));
  const exact = alike.filter((key) => spelt(key) === whole);
  if (exact.length > 0) return exact;
  const loose = alike.filter(
    (key) =>
      spelt(key) === withoutCompass ||
      [COMPASS, LAST_WORD].some((word) => spelt(key.replace(word, '')) === whole),
  );
  return loose.length === 1 ? loose : [];
}
