import { pointSchema, type Place } from '@winery-guide/schemas';
import * as z from 'zod';

export type FoundAddress = Place & { town?: string };

const HOUSE_RANK = 30;
const STREET_RANK = 26;
// Below this come counties, states and countries, whose middle is no place to put a pin.
const CITY_RANK = 13;
const REST_AFTER_FAILURE_MS = 30_000;

const replySchema = z.array(
  z.object({
    lat: z.string().transform(Number).pipe(pointSchema.shape.lat),
    lon: z.string().transform(Number).pipe(pointSchema.shape.lng),
    display_name: z.string(),
    place_rank: z.number(),
    address: z.record(z.string(), z.string()).optional(),
  }),
);

function placeOf({
  lat,
  lon,
  display_name,
  place_rank,
  address,
}: z.infer<typeof replySchema>[number]): FoundAddress {
  return {
    lat,
    lng: lon,
    label: display_name,
    precision: place_rank === HOUSE_RANK ? 'address' : place_rank >= STREET_RANK ? 'street' : 'town',
    town: address?.village ?? address?.town ?? address?.city ?? address?.hamlet,
  };
}

/** Searches the operator's Nominatim. One that is slow or broken finds nothing, and is left alone for a while. */
export function nominatimSearch(
  baseUrl: string,
  timeoutMs: number,
  onFailure?: (error: unknown) => void,
): (query: string) => Promise<FoundAddress[]> {
  let restingUntil = 0;
  return async (query) => {
    if (Date.now() < restingUntil) return [];
    const url = new URL(baseUrl);
    url.pathname = url.pathname.replace(/(\/search)?\/?$/, '/search');
    for (const [name, value] of Object.entries({
      q: query,
      format: 'jsonv2',
      addressdetails: '1',
      limit: '5',
    })) {
      url.searchParams.set(name, value);
    }
    try {
      const headers = { 'User-Agent': 'winery-guide' };
      const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
      const body = await response.text();
      // The query's fault and not the server's, so the next one is still sent.
      if (response.status === 400) return [];
      if (!response.ok) throw new Error(`Nominatim answered ${response.status}`);
      const places = replySchema.parse(JSON.parse(body));
      return places.filter(({ place_rank }) => place_rank >= CITY_RANK).map(placeOf);
    } catch (error) {
      restingUntil = Date.now() + REST_AFTER_FAILURE_MS;
      onFailure?.(error);
      return [];
    }
  };
}
