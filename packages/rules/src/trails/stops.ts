import type { WineryStatus } from '@winery-guide/schemas';

interface Stop {
  order: number;
  winery: { status: WineryStatus };
}

/** A trail with only its published stops, numbered from 1 without gaps. */
export function withVisibleStops<T extends { stops: Stop[] }>(trail: T): T {
  const stops = trail.stops
    .filter(({ winery }) => winery.status === 'published')
    .map((stop, index) => ({ ...stop, order: index + 1 }));
  return { ...trail, stops };
}

/** The trails that a visitor is shown: published, with at least one visible stop. */
export function visibleTrails<T extends { status: string; stops: Stop[] }>(trails: T[]): T[] {
  return trails
    .filter(({ status }) => status === 'published')
    .map(withVisibleStops)
    .filter(({ stops }) => stops.length > 0);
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
  const merged = [...edited];
  let previous = -1;
  for (const stop of stored) {
    const position = merged.findIndex(({ wineryId }) => wineryId === stop.wineryId);
    if (position >= 0) previous = position;
    else if (mustKeep(stop)) merged.splice(++previous, 0, stop);
  }
  return merged;
}
