import { distanceKm } from '@winery-guide/rules';
import type { GeocodeResult, Place, Point } from '@winery-guide/schemas';
import type { PublishedWineries } from '../catalog/published';
import type { Database } from '../database/tables';
import { labelOf } from './areas';
import { SAME_AREA_KM } from './gazetteer';
import type { Locality } from './geonames';
import { loadGazetteer, loadGazetteerNow } from './load';
import { locate, locateAddress, type Address, type NearestWineryKm } from './locate';
import { nominatimSearch, type FoundAddress } from './nominatim';

const MOST_ALTERNATIVES = 5;
// Shorter than the app waits for us, so that the gazetteer's answer still reaches it.
const NOMINATIM_TIMEOUT_MS = 3000;
/** A house number beside a word, before a comma or among several words. */
const STREET_IN_QUERY = /^[^,]*(\d.*\p{L}|\p{L}.*\d)[^,]*,|^\s*\d+\S*(\s+\S+){3}/u;

export interface Geocoder {
  /** A town, postal code or whole address as a person types it. */
  findPlace(query: string, nearestWineryKm?: NearestWineryKm): Promise<GeocodeResult | undefined>;
  /** A winery's pin. Any precision but `address` is approximate. */
  findAddress(address: Address, nearestWineryKm?: NearestWineryKm): Promise<FoundAddress | undefined>;
  /** The nearest town. Await `ready` first, or the first call blocks while the gazetteer loads. */
  townAt(point: Point): string | undefined;
  ready(): Promise<void>;
}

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

function foundAt(locality: Locality): FoundAddress {
  const { lat, lng, zip, name } = locality;
  return { lat, lng, label: labelOf(locality), precision: zip ? 'postalCode' : 'town', town: name };
}

function withoutTown({ town, ...place }: FoundAddress): Place {
  return place;
}

export function openGeocoder(options: GeocoderOptions = {}): Geocoder {
  const { nominatimUrl, nominatimTimeoutMs = NOMINATIM_TIMEOUT_MS, onNominatimFailure } = options;
  const search = nominatimUrl
    ? nominatimSearch(nominatimUrl, nominatimTimeoutMs, onNominatimFailure)
    : undefined;

  /** Nominatim is asked for streets, and for places that the gazetteer lacks. */
  async function refine(towns: Locality[], query: string, hasStreet: boolean): Promise<FoundAddress[]> {
    const [best] = towns;
    const hits = search && query && (hasStreet || !best) ? await search(query) : [];
    if (!best) return hits;
    // The same street in a town of the same name must not win over the town that was meant.
    const inTown = hits.filter((hit) => distanceKm(hit, best) < SAME_AREA_KM);
    const door = inTown.find(({ precision }) => precision === 'address') ?? inTown[0];
    const otherDoors = hits.filter((hit) => hit !== door && hit.precision === 'address');
    if (door) return [door, ...otherDoors];
    const inNamesake = otherDoors.filter((hit) => towns.some((town) => distanceKm(hit, town) < SAME_AREA_KM));
    return [...inNamesake, ...towns.map(foundAt)];
  }

  return {
    async findPlace(query, nearestWineryKm) {
      const towns = locate(await loadGazetteer(), query, { nearestWineryKm });
      const [best, ...others] = (await refine(towns, query.trim(), STREET_IN_QUERY.test(query))).map(
        withoutTown,
      );
      if (!best) return undefined;
      // Two places under one label would be no choice at all.
      const labels = new Set([best.label]);
      const alternatives = others.filter(({ label }) => !labels.has(label) && labels.add(label));
      return { ...best, alternatives: alternatives.slice(0, MOST_ALTERNATIVES) };
    },

    async findAddress({ address = '', town = '', postalCode = '' }, nearestWineryKm) {
      const whole = [address, town, postalCode].filter(Boolean).join(', ');
      const towns = locateAddress(await loadGazetteer(), { address, town, postalCode }, nearestWineryKm);
      return (await refine(towns, whole, address !== ''))[0];
    },

    townAt: (point) => loadGazetteerNow().nearest(point, SAME_AREA_KM)?.name,

    async ready() {
      await loadGazetteer();
    },
  };
}
