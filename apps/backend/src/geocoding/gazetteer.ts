import { distanceKm, foldText } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import type { GeoNamesRecord, Locality } from './geonames';
import { IntegerList, TextIndex, TextList } from './packed';
import { timezoneAt } from './timezone';

/** A town and a ZIP code, or a town and a door, can be this far apart and still belong together. */
export const SAME_AREA_KM = 60;

const TOWNS_ALONG_A_BORDER = 20;
const RECENT_NAMES = 500;
const UNITS_A_DEGREE = 1e5;
const KNOWN_ABROAD_POPULATION = 100_000;
// A name in another language counts for less than a town's own.
const OTHER_NAME_DISCOUNT = 5;
const LATIN_NAME = /^\p{Lu}[\p{Script=Latin} .'-]*\p{Ll}$/u;
const SHORT_WORDS = /\b(?:st|ste|mt|ft)\b/g;
const LONG_WORDS: Record<string, string> = { st: 'saint', ste: 'sainte', mt: 'mount', ft: 'fort' };

/** Without spaces, since the sources and people disagree on "La Fayette" and "Mc Minnville". */
function keyOf(name: string): string {
  return foldText(name)
    .replace(SHORT_WORDS, (word) => LONG_WORDS[word] ?? word)
    .replaceAll(' ', '');
}

export class Gazetteer {
  private readonly names = new TextList();
  /** Country, region and ZIP code, as in "USNY,14841". */
  private readonly codes = new TextList();
  private readonly lats = new IntegerList();
  private readonly lngs = new IntegerList();
  private readonly populations = new IntegerList();
  private readonly minor = new Set<number>();
  private readonly byName = new TextIndex();
  private readonly byOtherName = new TextIndex();
  private readonly byZip = new TextIndex();
  private readonly recent = new LRUCache<string, Locality[]>({
    max: RECENT_NAMES,
    memoMethod: (name) => this.withKey(keyOf(name)),
  });
  private points: KDBush | undefined;

  add(record: GeoNamesRecord): void {
    const row = this.lats.length;
    this.names.push(record.name);
    this.codes.push(`${record.country}${record.region},${record.zip ?? ''}`);
    this.lats.push(Math.round(record.lat * UNITS_A_DEGREE));
    this.lngs.push(Math.round(record.lng * UNITS_A_DEGREE));
    this.populations.push(record.population);
    if (record.minor) this.minor.add(row);
    if (record.zip) this.byZip.add(record.zip, row);

    const key = keyOf(record.name);
    const asciiKey = record.asciiName === record.name ? key : keyOf(record.asciiName);
    this.byName.add(key, row);
    if (asciiKey !== key) this.byName.add(asciiKey, row);
    if (record.population < KNOWN_ABROAD_POPULATION) return;
    const otherNames = record.otherNames.split(',').filter((name) => LATIN_NAME.test(name));
    for (const other of new Set(otherNames.map(keyOf))) {
      if (other !== key && other !== asciiKey) this.byOtherName.add(other, row);
    }
  }

  /** Every town of a name. A ZIP code stands in for its town only where the town itself is missing. */
  named(name: string): readonly Locality[] {
    return this.recent.memo(name);
  }

  private withKey(key: string): Locality[] {
    if (!key) return [];
    const towns = this.byOtherName.get(key).map((row) => this.at(row));
    for (const town of towns) town.population /= OTHER_NAME_DISCOUNT;
    for (const row of this.byName.get(key)) {
      const town = this.at(row);
      const repeats = (other: Locality): boolean =>
        other.region === town.region && distanceKm(other, town) < SAME_AREA_KM;
      if (town.zip && towns.some(repeats)) continue;
      town.zip = undefined;
      towns.push(town);
    }
    return towns;
  }

  zip(code: string): Locality | undefined {
    const [row] = this.byZip.get(code);
    return row === undefined ? undefined : this.at(row);
  }

  /** The nearest town, on the point's own side of a border wherever the time zones show one. */
  nearest(point: Point, withinKm: number): Locality | undefined {
    const points = (this.points ??= this.indexPoints());
    const closest = (count: number): Locality[] =>
      around(points, point.lng, point.lat, count, withinKm, (row) => !this.minor.has(row)).map((row) =>
        this.at(row),
      );
    const zone = timezoneAt(point);
    const inZone = (town: Locality): boolean => timezoneAt(town) === zone;
    const [first] = closest(1);
    return !first || inZone(first) ? first : (closest(TOWNS_ALONG_A_BORDER).find(inZone) ?? first);
  }

  private indexPoints(): KDBush {
    const points = new KDBush(this.lats.length, 16, Float32Array);
    for (let row = 0; row < this.lats.length; row++) {
      points.add(this.lngs.get(row) / UNITS_A_DEGREE, this.lats.get(row) / UNITS_A_DEGREE);
    }
    return points.finish();
  }

  private at(row: number): Locality {
    const codes = this.codes.get(row);
    const comma = codes.indexOf(',');
    return {
      name: this.names.get(row),
      country: codes.slice(0, 2),
      region: codes.slice(2, comma),
      zip: codes.slice(comma + 1) || undefined,
      lat: this.lats.get(row) / UNITS_A_DEGREE,
      lng: this.lngs.get(row) / UNITS_A_DEGREE,
      population: this.populations.get(row),
      minor: this.minor.has(row),
    };
  }
}
