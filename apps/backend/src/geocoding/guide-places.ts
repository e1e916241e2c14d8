import {
  inSameArea,
  meanPoint,
  nearestFirst,
  PlaceGroups,
  placeKey,
  PlaceNames,
  type PlaceGroup,
  type Whereabouts,
} from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { District } from './district';
import type { Gazetteer } from './gazetteer';
import type { Locality } from './geonames';
import { inTurns } from './in-turns';
import { viewpointOf, WineryDensity } from './winery-density';

/** A place, and the number of published wineries in it if it has any. */
export type KnownPlace = (Locality | District) & { wineries?: number };
type OwnLocality = Locality & { wineries: number };

const POSTAL_AREA_DIGITS = 3;

/** The towns, postal codes and districts that published wineries are in. */
export class GuidePlaces {
  readonly gazetteer: Gazetteer;
  readonly density: WineryDensity;
  readonly names = new PlaceNames<KnownPlace>();
  /** Those with the most wineries first. */
  readonly towns: OwnLocality[] = [];
  /** Those outside the US, of which the gazetteer knows none. */
  readonly codesAbroad: OwnLocality[] = [];
  readonly states: (District & KnownPlace)[] = [];
  private readonly localities = new Map<string, OwnLocality[]>();

  private constructor(gazetteer: Gazetteer, wineries: readonly Point[]) {
    this.gazetteer = gazetteer;
    this.density = new WineryDensity(wineries);
  }

  static async of(gazetteer: Gazetteer, wineries: readonly Whereabouts[]): Promise<GuidePlaces> {
    const groups = new PlaceGroups();
    const byDistrict = new Map<number, Point[]>();
    // From west to east, so that neighbours find their districts' outlines already unpacked.
    await inTurns(
      wineries.toSorted((a, b) => a.lng - b.lng),
      (winery) => {
        groups.add(winery);
        for (const id of gazetteer.districts.idsAround(winery)) {
          if (!byDistrict.get(id)?.push(winery)) byDistrict.set(id, [winery]);
        }
      },
    );
    const places = new GuidePlaces(gazetteer, wineries);
    await inTurns(groups.all, (group) => places.addLocality(group));
    await inTurns(byDistrict, ([id, inside]) => places.addDistrict(gazetteer.districts.at(id), inside));
    places.towns.sort((a, b) => b.wineries - a.wineries || (a.name < b.name ? -1 : 1));
    return places;
  }

  /** The towns or postal codes that wineries give in these words. */
  called(name: string): readonly OwnLocality[] {
    return this.localities.get(placeKey(name)) ?? [];
  }

  /** In a guide of German wineries, five digits alone are no ZIP code. */
  hasOwnFiveDigitCodes(): boolean {
    const inUs = this.states.some(({ areas }) => areas[0]!.country === 'US');
    return !inUs && this.codesAbroad.some(({ zip }) => zip?.length === 5);
  }

  /** For a whole postal code that no winery has: those that begin alike, and so lie near it. */
  codesBeside(typed: string): OwnLocality[] {
    const beginning = typed.slice(0, POSTAL_AREA_DIGITS);
    return this.codesAbroad.filter(({ zip }) => zip?.length === typed.length && zip.startsWith(beginning));
  }

  private addLocality(group: PlaceGroup): void {
    const written = group.postalCode ?? group.town;
    const locality = { ...this.localityOf(group), wineries: group.wineries.length };
    this.localities.set(placeKey(written), [...this.called(written), locality]);
    this.names.add(locality, group.postalCode ? [written] : [written, locality.name]);
    if (!group.postalCode) this.towns.push(locality);
    else if (locality.country !== 'US') this.codesAbroad.push(locality);
  }

  /** The gazetteer's, if it has this one. Otherwise it lies amid its wineries. */
  private localityOf({ town, postalCode, wineries }: PlaceGroup): Locality {
    const { gazetteer } = this;
    const middle = meanPoint(wineries);
    const listed = postalCode ? [gazetteer.zip(postalCode) ?? []].flat() : gazetteer.named(town);
    const [nearest] = nearestFirst(
      listed.filter((place) => inSameArea(place, middle)),
      middle,
    );
    if (nearest) return nearest;
    const { country = '', region = '' } = gazetteer.districts.countyAt(middle)?.areas[0] ?? {};
    return { ...middle, name: town, zip: postalCode, country, region, population: 0, minor: false };
  }

  private addDistrict(district: District, inside: Point[]): void {
    const { lat, lng } = viewpointOf(district, inside);
    const own = { ...district, lat, lng, wineries: inside.length };
    this.names.add(own, [district.name, ...district.otherNames]);
    if (district.kind === 'state') this.states.push(own);
  }
}
