import { distanceKm, EARTH_RADIUS_KM, RADIANS } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import FlatQueue from 'flatqueue';
import KDBush from 'kdbush';
import { byDistance, type Measured } from './ordering';

const MOST_LOOSE = 64;
const NODE_SIZE = 32;
const FIRST_RING_KM = 2;
/** Chords and the haversine formula round differently, so distances this close count as a tie. */
const TIE_KM = 1e-6;

type Place = Point & { id: string };
export type Hit<T> = Measured & { place: T };

export function measure<T extends Place>(from: Point, place: T): Hit<T> {
  return { id: place.id, km: distanceKm(from, place), place };
}

/** Kilometres from the earth's centre along three axes. */
function inSpace({ lat, lng }: Point): [x: number, y: number, z: number] {
  const fromAxis = EARTH_RADIUS_KM * Math.cos(lat * RADIANS);
  return [
    fromAxis * Math.cos(lng * RADIANS),
    fromAxis * Math.sin(lng * RADIANS),
    EARTH_RADIUS_KM * Math.sin(lat * RADIANS),
  ];
}

/**
 * Finds the nearest places by the chord through the earth, which ranks them as the surface does but needs no
 * trigonometry, and has no date line. The tree holds x and y alone: that never makes a place seem farther.
 */
export class PointIndex<T extends Place> {
  /** A tree cannot change, so new and moved places take the slots after its last, until it is rebuilt. */
  private tree = new KDBush(0).finish();
  private slots: (T | undefined)[] = [];
  /** Three numbers a slot. Reading them from the places would miss the processor's cache. */
  private axes: number[] = [];
  private readonly slotById = new Map<string, number>();
  private readonly inRing: number[] = [];
  private readonly queue = new FlatQueue<number>();

  set(place: T): void {
    const slot = this.slotById.get(place.id) ?? -1;
    const before = this.slots[slot];
    if (before?.lat === place.lat && before.lng === place.lng) {
      this.slots[slot] = place;
    } else {
      this.delete(place.id);
      this.append(place);
    }
  }

  delete(id: string): void {
    const slot = this.slotById.get(id);
    if (slot !== undefined) this.slots[slot] = undefined;
    this.slotById.delete(id);
  }

  /** Up to `count` places within `withinKm` that `accepts` lets through, in `byDistance` order. */
  nearest(from: Point, count: number, withinKm: number, accepts?: (hit: Hit<T>) => boolean): Hit<T>[] {
    if (this.slots.length - this.tree.numItems > MOST_LOOSE) this.rebuild();
    const { tree, slots, axes, inRing, queue } = this;
    const [x, y, z] = inSpace(from);
    const chordTo = (slot: number): number =>
      Math.sqrt((axes[3 * slot]! - x) ** 2 + (axes[3 * slot + 1]! - y) ** 2 + (axes[3 * slot + 2]! - z) ** 2);

    queue.clear();
    for (let slot = tree.numItems; slot < slots.length; slot++) queue.push(slot, chordTo(slot));
    const hits: Hit<T>[] = [];
    let farthest = Math.min(withinKm, 2 * EARTH_RADIUS_KM) + TIE_KM;
    for (let inner = -1, outer = FIRST_RING_KM; inner < farthest; inner = outer, outer *= 2) {
      outer = Math.min(outer, farthest);
      const found = tree.withinInto(x, y, outer + TIE_KM, inRing);
      for (let index = 0; index < found; index++) {
        const chord = chordTo(inRing[index]!);
        if (chord > inner && chord <= outer) queue.push(inRing[index]!, chord);
      }
      for (let chord; (chord = queue.peekValue() ?? Infinity) <= Math.min(outer, farthest);) {
        const place = slots[queue.pop()!];
        const hit = place && measure(from, place);
        if (!hit || hit.km > withinKm || (accepts && !accepts(hit))) continue;
        // The whole of a tie at the cut is needed, since ids decide it.
        if (hits.push(hit) === count) farthest = chord + TIE_KM;
      }
    }
    return hits.sort(byDistance).slice(0, count);
  }

  private append(place: T): void {
    this.slotById.set(place.id, this.slots.push(place) - 1);
    this.axes.push(...inSpace(place));
  }

  private rebuild(): void {
    const places = this.slots.filter((place) => place !== undefined);
    this.slots = [];
    this.axes = [];
    this.tree = new KDBush(places.length, NODE_SIZE);
    for (const place of places) {
      this.append(place);
      this.tree.add(this.axes.at(-3)!, this.axes.at(-2)!);
    }
    this.tree.finish();
  }
}
