import type { Trail, TrailListing, WinerySummary } from '@winery-guide/schemas';

export type ListedStop = TrailListing['stops'][number];
/** `course` comes with the list of trails, and `drives` once the trail itself has been opened. */
export type ShownTrail = TrailListing & Omit<Trail, keyof TrailListing>;
/** As stored: a stop names its winery by id alone. */
export type BareTrail = Omit<ShownTrail, 'stops'> & { stops: Omit<ListedStop, 'winery'>[] };

/** One reply's trails: all of them for the list, and one for a trail's own request. */
export interface StoredTrails {
  turn: number;
  trails: BareTrail[];
}

export function bare(trail: TrailListing | Trail): BareTrail {
  return { ...trail, stops: trail.stops.map(({ winery, ...stop }) => stop) };
}

export function stopIds(trails: readonly BareTrail[] = []): string[] {
  return trails.flatMap(({ stops }) => stops.map(({ wineryId }) => wineryId));
}

/** Keeps what the newer reply lacks. Drives name their wineries, but a course fits only the same stops. */
export function overlaid<T extends BareTrail>(older: BareTrail | undefined, newer: T): T {
  if (!older) return newer;
  const { course, ...rest } = older;
  return { ...(stopIds([older]).join() === stopIds([newer]).join() ? older : rest), ...newer };
}

/** A trail from its own request and the list, the newer winning. Null if a newer list lacks it. */
export function newestTrail(
  id: string,
  own?: StoredTrails,
  list?: StoredTrails,
): BareTrail | null | undefined {
  const [opened] = own?.trails ?? [];
  const listed = list?.trails.find((trail) => trail.id === id);
  if (!own || !opened) return listed;
  if (!list || own.turn >= list.turn) return overlaid(listed, opened);
  return listed ? overlaid(opened, listed) : null;
}

/** An older list, made to agree with a trail's own request, which gave that trail or none. */
export function relisted(list: StoredTrails, id: string, own: StoredTrails): StoredTrails {
  if (list.turn > own.turn) return list;
  const renewed = (listed: BareTrail): BareTrail[] =>
    own.trails.map(({ drives, ...trail }) => overlaid(listed, trail));
  return { ...list, trails: list.trails.flatMap((trail) => (trail.id === id ? renewed(trail) : trail)) };
}

/** With those of its stops whose wineries are given, numbered without gaps. */
export function withWineries(trail: BareTrail, wineries: ReadonlyMap<string, WinerySummary>): ShownTrail {
  const stops = trail.stops
    .filter(({ wineryId }) => wineries.has(wineryId))
    .map((stop, index) => ({ ...stop, order: index + 1, winery: wineries.get(stop.wineryId)! }));
  return { ...trail, stops, course: stops.length === trail.stops.length ? trail.course : undefined };
}
