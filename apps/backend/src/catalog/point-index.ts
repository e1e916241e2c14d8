import { distanceKm } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { byDistance, type Measured } from './ordering';

const NODE_SIZE = 16;
/** geokdbush and `distanceKm` round differently, so distances this close count as a tie. */
const TIE_KM = 1e-3;

type Place = Point & { id: string };
export type Hit<T> = Measured & { place: T };

export function measure<T extends Place>(from: Point, place: T): Hit<T> {
  return { id: place.id, km: distanceKm(from, place), place };
}

export class PointIndex<T extends Place> {
  private readonly places: readonly T[];
  private readonly tree: KDBush;

  constructor(places: readonly T[]) {
    this.places = places;
    this.tree = new KDBush(places.length, NODE_SIZE);
    for (const { lat, lng } of places) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Up to `count` places within `withinKm` that `accepts` lets through, in `byDistance` order. */
  nearest(from: Point, count: number, withinKm: number, accepts?: (place: T) => boolean): Hit<T>[] {
    const { tree, places } = this;
    const filter = accepts && ((index: number) => accepts(places[index]!));
    // The whole of a tie at the cut is needed, since ids decide it.
    for (let asked = count + 1; ; asked *= 2) {
      const hits = around(tree, from.lng, from.lat, asked, withinKm + TIE_KM, filter)
        .map((index) => measure(from, places[index]!))
        .sort(byDistance);
      if (hits.length < asked || hits.at(-1)!.km > hits[count - 1]!.km + TIE_KM) {
        return hits.slice(0, count).filter(({ km }) => km <= withinKm);
      }
    }
  }
}
