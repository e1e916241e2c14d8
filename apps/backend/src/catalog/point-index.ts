import { distanceKm } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { byDistance, type Measured } from './ordering';

const MOST_LOOSE = 64;
const NODE_SIZE = 16;
/** The tree's distances and ours round differently, so those this close count as a tie. */
const TIE_KM = 1e-6;

type Place = Point & { id: string };
export type Hit<T> = Measured & { place: T };

export function measure<T extends Place>(from: Point, place: T): Hit<T> {
  return { id: place.id, km: distanceKm(from, place), place };
}

/** Finds the nearest places. A tree cannot change, so new and moved places wait in a short list. */
export class PointIndex<T extends Place> {
  private tree: KDBush | undefined;
  private slots: (T | undefined)[] = [];
  private readonly slotById = new Map<string, number>();
  private readonly loose = new Map<string, T>();

  set(place: T): void {
    const slot = this.slotById.get(place.id) ?? -1;
    const before = this.slots[slot];
    if (before?.lat === place.lat && before.lng === place.lng) {
      this.slots[slot] = place;
    } else {
      this.delete(place.id);
      this.loose.set(place.id, place);
    }
  }

  delete(id: string): void {
    const slot = this.slotById.get(id);
    if (slot !== undefined) this.slots[slot] = undefined;
    this.slotById.delete(id);
    this.loose.delete(id);
  }

  /** Up to `count` places within `withinKm` that `accepts` lets through, in `byDistance` order. */
  nearest(from: Point, count: number, withinKm: number, accepts?: (hit: Hit<T>) => boolean): Hit<T>[] {
    if (this.loose.size > MOST_LOOSE) this.rebuild();
    const hits = this.nearestInTree(from, count, withinKm + TIE_KM, accepts);
    for (const place of this.loose.values()) {
      const hit = measure(from, place);
      if (hit.km <= withinKm && (!accepts || accepts(hit))) hits.push(hit);
    }
    return hits
      .sort(byDistance)
      .slice(0, count)
      .filter(({ km }) => km <= withinKm);
  }

  private nearestInTree(
    from: Point,
    count: number,
    withinKm: number,
    accepts?: (hit: Hit<T>) => boolean,
  ): Hit<T>[] {
    const { tree, slots } = this;
    if (!tree) return [];
    const wanted = (slot: number): boolean => {
      const place = slots[slot];
      if (!place || !accepts) return place !== undefined;
      const hit = measure(from, place);
      // The search ends at the first place that it is given beyond the radius.
      return hit.km > withinKm + TIE_KM || accepts(hit);
    };
    // The tree orders ties as it likes, so the whole of a tie at the cut must be fetched.
    for (let fetch = count + 1; ; fetch *= 2) {
      const hits = around(tree, from.lng, from.lat, fetch, withinKm, wanted).map((slot) =>
        measure(from, slots[slot]!),
      );
      if (hits.length < fetch || hits[fetch - 1]!.km - hits[count - 1]!.km > TIE_KM) return hits;
    }
  }

  private rebuild(): void {
    const places = [...this.slots.filter((place) => place !== undefined), ...this.loose.values()];
    const tree = new KDBush(places.length, NODE_SIZE);
    for (const { id, lng, lat } of places) this.slotById.set(id, tree.add(lng, lat));
    this.tree = tree.finish();
    this.slots = places;
    this.loose.clear();
  }
}
