import { LIMITS, type Winery, type WineryStatus } from '@winery-guide/schemas';
import { withLeftOut } from '../merge-edits';
import { isAdmin, manages, type Caller } from '../roles';

interface Stop {
  wineryId: string;
  order: number;
  winery: { status: WineryStatus };
}
type WithStops = { status: string; stops: Stop[] };

/** A trail with only its published stops, and any at `alsoAt`, numbered from 1 without gaps. */
export function withVisibleStops<T extends { stops: Stop[] }>(trail: T, alsoAt?: string): T {
  const stops = trail.stops
    .filter(({ wineryId, winery }) => winery.status === 'published' || (alsoAt && wineryId === alsoAt))
    .map((stop, index) => ({ ...stop, order: index + 1 }));
  return { ...trail, stops };
}

/** The trails that a visitor is shown: published, with at least one visible stop. */
export function visibleTrails<T extends WithStops>(trails: T[], alsoAt?: string): T[] {
  return trails
    .filter(({ status }) => status === 'published')
    .map((trail) => withVisibleStops(trail, alsoAt))
    .filter(({ stops }) => stops.length > 0);
}

/** An administrator sees everything. Staff who ask about their own winery see its stop, published or not. */
export function trailsShownTo<T extends WithStops>(caller: Caller, trails: T[], askedAbout?: string): T[] {
  if (isAdmin(caller)) return trails;
  return visibleTrails(trails, askedAbout && manages(caller, askedAbout) ? askedAbout : undefined);
}

/**
 * An edit's stops, plus the stored stops that it left out but must not lose. Each of those returns
 * after the nearest stop that came before it and is still there.
 */
export function keepUnseenStops<T extends { wineryId: string }>(
  stored: readonly T[],
  edited: readonly T[],
  mustKeep: (stop: T) => boolean,
): T[] {
  const idsOf = (stops: readonly T[]): string[] => stops.map(({ wineryId }) => wineryId);
  const editedIds = idsOf(edited);
  const staying = stored.filter((stop) => editedIds.includes(stop.wineryId) || mustKeep(stop));
  const byId = new Map([...stored, ...edited].map((stop) => [stop.wineryId, stop]));
  return withLeftOut(idsOf(staying), editedIds).map((id) => byId.get(id)!);
}

/** The stops to store after an edit, or why it is refused. */
export function stopsAfterEdit<T extends { wineryId: string }>(
  stored: readonly T[],
  edit: { stops: readonly T[]; removedWineryIds?: readonly string[] | null },
  wineries: ReadonlyMap<string, Pick<Winery, 'name' | 'status'>>,
): { stops: T[]; fault?: undefined } | { fault: string } {
  const isPublished = ({ wineryId }: T): boolean => wineries.get(wineryId)?.status === 'published';
  const isNew = ({ wineryId }: T): boolean => !stored.some((stop) => stop.wineryId === wineryId);
  // The editor gives no number to a stop that visitors could not see before.
  const numbered = edit.stops.filter((stop) => isPublished(stop) || isNew(stop));
  const stranger = numbered.find((stop) => !isPublished(stop));
  if (stranger) {
    const name = wineries.get(stranger.wineryId)?.name;
    return {
      fault: `Stop ${numbered.indexOf(stranger) + 1}${name ? `, ${name},` : ''} is not a published winery`,
    };
  }
  const stops = keepUnseenStops(
    stored,
    edit.stops,
    (stop) => !isPublished(stop) && !edit.removedWineryIds?.includes(stop.wineryId),
  );
  return stops.length > LIMITS.stopsPerTrail
    ? { fault: `At most ${LIMITS.stopsPerTrail} stops, counting those that visitors cannot see` }
    : { stops };
}
