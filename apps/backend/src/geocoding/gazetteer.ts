import { inSameArea, placeKey } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { Districts } from './districts';
import type { GeoNamesRecord, Locality } from './geonames';
import { greatest } from './greatest';
import { IntegerList, TextIndex, TextList } from './packed';
import { timezoneAt } from './timezone';

const TOWNS_ALONG_A_BORDER = 20;
const RECENT_NAMES = 500;
const UNITS_A_DEGREE = 1e5;
const KNOWN_ABROAD_POPULATION = 100_000;
// A name in another language counts for less than a town's own.
const OTHER_NAME_DISCOUNT = 5;
const LATIN_NAME = /^\p{Lu}[\p{Script=Latin} .'-]*\p{Ll}$/u;
const LARGEST_OF_A_BEGINNING = 8;

export class Gazetteer {
  readonly districts = new Districts();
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
    memoMethod: (name) => this.withKey(placeKey(name)),
  });
  private pointData = new ArrayBuffer(0);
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

    const key = placeKey(record.name);
    const asciiKey = record.asciiName === record.name ? key : placeKey(record.asciiName);
    this.byName.add(key, row);
    if (asciiKey !== key) this.byName.add(asciiKey, row);
    if (record.population < KNOWN_ABROAD_POPULATION) return;
    const otherNames = record.otherNames.split(',').filter((name) => LATIN_NAME.test(name));
    for (const other of new Set(otherNames.map(placeKey))) {
      if (other !== key && other !== asciiKey) this.byOtherName.add(other, row);
    }
  }

  /** All that `refill` needs to make it again. */
  stored(): object {
    const { recent, points, ...lists } = this;
    return { ...lists, districts: this.districts.stored(), pointData: this.indexPoints().data };
  }

  /** Every town of a name. A ZIP code stands in for its town only where the town itself is missing. */
  named(name: string): readonly Locality[] {
    return this.recent.memo(name);
  }

  withKey(key: string): Locality[] {
    if (!key) return [];
    const towns = this.byOtherName.get(key).map((row) => this.at(row));
    for (const town of towns) town.population /= OTHER_NAME_DISCOUNT;
    for (const row of this.byName.get(key)) {
      const town = this.at(row);
      if (town.zip && towns.some((other) => other.region === town.region && inSameArea(other, town)))
        continue;
      town.zip = undefined;
      towns.push(town);
    }
    return towns;
  }

  /** The largest few towns whose keys begin like this, and the largest few of those that are `favoured`. */
  beginningWith(beginning: string, favoured: (point: Point) => boolean): Locality[] {
    const rows = this.byName.beginningWith(beginning);
    const largest = (some: number[]): number[] =>
      greatest(some, LARGEST_OF_A_BEGINNING, (row) => this.populations.get(row));
    const chosen = new Set([...largest(rows.filter((row) => favoured(this.pointAt(row)))), ...largest(rows)]);
    return [...chosen].map((row) => ({ ...this.at(row), zip: undefined }));
  }

  zip(code: string): Locality | undefined {
    const [row] = this.byZip.get(code);
    return row === undefined ? undefined : this.at(row);
  }

  /** The nearest town, on the point's own side of a border wherever the time zones show one. */
  nearest(point: Point, withinKm: number): Locality | undefined {
    const points = (this.points ??= KDBush.from(this.pointData));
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
      const { lat, lng } = this.pointAt(row);
      points.add(lng, lat);
    }
    return points.finish();
  }

  private pointAt(row: number): Point {
    return { lat: this.lats.get(row) / UNITS_A_DEGREE, lng: this.lngs.get(row) / UNITS_A_DEGREE };
  }

  private at(row: number): Locality {
    const codes = this.codes.get(row);
    const { lat, lng } = this.pointAt(row);
    const comma = codes.indexOf(',');
    return {
      name: this.names.get(row),
      country: codes.slice(0, 2),
      region: codes.slice(2, comma),
      zip: codes.slice(comma + 1) || undefined,
      lat,
      lng,
      population: this.populations.get(row),
      minor: this.minor.has(row),
    };
  }
}
