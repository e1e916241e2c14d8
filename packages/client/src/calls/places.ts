import { coarsePoint } from '@winery-guide/rules';
import type { GeocodeResult, NearestTown, Page, PlaceSuggestion, Point } from '@winery-guide/schemas';
import type { Send } from '../transport';

export interface PlaceCalls {
  geocode(query: string): Promise<GeocodeResult>;
  /** With nothing typed, the guide's main towns. */
  suggest(typed: string): Promise<Page<PlaceSuggestion>>;
  /** 404 when the guide has no published winery. */
  nearestTown(from: Point): Promise<NearestTown>;
}

export const placeCalls = (send: Send): PlaceCalls => ({
  geocode: (q) => send('POST', '/geocode', { params: { q } }),
  suggest: (q) => send('GET', '/places', { params: { q } }),
  nearestTown: (from) => send('GET', '/nearest-town', { params: coarsePoint(from) }),
});
