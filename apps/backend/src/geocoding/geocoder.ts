import { inSameArea, SAME_AREA_KM } from '@winery-guide/rules';
import {
  MOST_SUGGESTIONS,
  type GeocodeResult,
  type Place,
  type PlaceSuggestion,
  type Point,
} from '@winery-guide/schemas';
import { PublishedWineries } from '../catalog/published';
import type { Database } from '../database/tables';
import { placesMeant, suggestionsFor } from './answers';
import { followGuide } from './follow-guide';
import type { Locality } from './geonames';
import type { GuidePlaces } from './guide-places';
import { placeAt } from './labels';
import { loadGazetteer } from './load';
import { locateAddress, type Address, type NearestWineryKm } from './locate';
import { nominatimSearch, type FoundAddress } from './nominatim';
import { findDoor } from './streets/find-door';
import { StreetMap } from './streets/street-map';
import { Township } from './streets/township';

// Shorter than the app waits for us, so that the gazetteer's answer still reaches it.
const NOMINATIM_TIMEOUT_MS = 3000;
/** A house number beside a word, before a comma or among several words. */
const STREET_IN_QUERY = /^(?=[^,]*\d)(?=[^,]*\p{L})[^,]*,|^\d\S*(\s+\S+){3}/u;

export interface GeocoderOptions {
  /** The wineries whose places it learns and prefers. */
  published?: PublishedWineries;
  /** Where regions are stored, with their streets. */
  db?: Database;
  nominatimUrl?: string;
  nominatimTimeoutMs?: number;
  /** Told when Nominatim fails and the gazetteer answers alone. */
  onNominatimFailure?: (error: unknown) => void;
}

/** The same street in a town of the same name must not win over the town that was meant. */
function bestHit(hits: FoundAddress[], town: Point | undefined): FoundAddress | undefined {
  const inTown = hits.filter((hit) => !town || inSameArea(hit, town));
  return inTown.find(({ precision }) => precision === 'address') ?? inTown[0];
}

export class Geocoder {
  readonly guidePlaces: () => Promise<GuidePlaces>;
  private readonly streets: StreetMap | undefined;
  private readonly askNominatim: (query: string) => Promise<FoundAddress[]>;

  constructor(options: GeocoderOptions) {
    const { db, nominatimUrl, nominatimTimeoutMs = NOMINATIM_TIMEOUT_MS, onNominatimFailure } = options;
    this.guidePlaces = followGuide(options.published ?? new PublishedWineries());
    this.streets = db && new StreetMap(db);
    this.askNominatim = nominatimUrl
      ? nominatimSearch(nominatimUrl, nominatimTimeoutMs, onNominatimFailure)
      : async () => [];
  }

  async suggest(typed: string): Promise<PlaceSuggestion[]> {
    return suggestionsFor(await this.guidePlaces(), typed);
  }

  /** A place as a visitor types it. Nominatim is asked for streets, and for names that the gazetteer lacks. */
  async findPlace(query: string): Promise<GeocodeResult | undefined> {
    const typed = query.trim();
    const { places, guessed } = placesMeant(await this.guidePlaces(), typed);
    const hits = typed && (guessed || STREET_IN_QUERY.test(typed)) ? await this.askNominatim(typed) : [];
    const hit = bestHit(hits, guessed ? undefined : places[0]);
    const otherDoors = hits.filter((other) => other !== hit && other.precision === 'address');
    const found: FoundAddress[] = hit ? [hit, ...otherDoors, ...places] : [...places, ...otherDoors];
    const [best, ...alternatives] = found
      .slice(0, MOST_SUGGESTIONS)
      .map(({ town, ...place }): Place => place);
    return best && { ...best, alternatives };
  }

  /** A winery's pin, in the likeliest town of its address. Any precision but `address` is approximate. */
  async findAddress(address: Address, nearestWineryKm?: NearestWineryKm): Promise<FoundAddress | undefined> {
    return this.findAddressIn(locateAddress(await loadGazetteer(), address, nearestWineryKm)[0], address);
  }

  /** The door if a region or Nominatim has it, else the street, else the town itself. */
  async findAddressIn(town: Locality | undefined, address: Address): Promise<FoundAddress | undefined> {
    const inRegion = town && (await this.findInRegion(town, address));
    if (inRegion?.precision === 'address') return inRegion;

    const whole = [address.address, address.town, address.postalCode].filter(Boolean).join(', ');
    const hit =
      whole && (address.address || !town) ? bestHit(await this.askNominatim(whole), town) : undefined;
    if (hit?.precision === 'address') return hit;
    return inRegion ?? hit ?? (town && { ...placeAt(await loadGazetteer(), town), town: town.name });
  }

  async findInRegion(town: Locality, address: Address): Promise<FoundAddress | undefined> {
    const gazetteer = await loadGazetteer();
    const found =
      this.streets && (await findDoor(this.streets, address, new Township(gazetteer, town, address)));
    return found && { ...placeAt(gazetteer, town), ...found, town: town.name };
  }

  async townAt(point: Point): Promise<string | undefined> {
    return (await loadGazetteer()).nearest(point, SAME_AREA_KM)?.name;
  }
}

export function openGeocoder(options: GeocoderOptions = {}): Geocoder {
  return new Geocoder(options);
}
