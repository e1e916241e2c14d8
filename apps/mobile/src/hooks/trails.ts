import { useQuery } from '@tanstack/react-query';
import { ApiError } from '@winery-guide/client';
import { summarize, visibleTrails } from '@winery-guide/rules';
import type { TrailListing, WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import type { Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { storedQuery, useStoredCopy } from '@/lib/stored-query';
import { useStoredNearby } from './nearby';
import { keepWinery } from './wineries';

export type ListedStop = TrailListing['stops'][number];

// An administrator is also sent drafts and hidden stops; these screens show what visitors see.
const trailsQuery = storedQuery(['trails'], async () => visibleTrails((await api().trails.list()).items));

async function loadTrail(id: string): Promise<TrailListing> {
  const [trail] = visibleTrails([await api().trails.get(id)]);
  if (!trail) throw new ApiError(404, { message: 'Not published' });
  // Each stop's winery screen is stored now, while there is signal.
  for (const { winery } of trail.stops) void keepWinery(winery);
  return {
    ...trail,
    stops: trail.stops.map((stop) => ({ ...stop, winery: summarize(stop.winery, Date.now()) })),
  };
}

/** The nearby list, where it is newer: a closure seen at breakfast must hold on last night's trail. */
function useNewerWineries(updatedAt: number): WinerySummary[] | undefined {
  const nearby = useStoredNearby();
  return nearby.dataUpdatedAt > updatedAt ? nearby.data?.items : undefined;
}

function refreshed(trails: TrailListing[], newer: WinerySummary[] = []): TrailListing[] {
  const byId = new Map(newer.map((winery) => [winery.id, winery]));
  return trails.map((trail) => ({
    ...trail,
    stops: trail.stops.map((stop) => ({ ...stop, winery: byId.get(stop.wineryId) ?? stop.winery })),
  }));
}

export function useTrails(): Loadable<TrailListing[]> {
  const { data: stored, error, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery(trailsQuery);
  const newer = useNewerWineries(dataUpdatedAt);
  const data = useMemo(() => stored && refreshed(stored, newer), [stored, newer]);
  return { data, error, dataUpdatedAt, errorUpdatedAt, refetch };
}

/** A trail from its own request or, where that is newer or all there is, from the stored list. */
export function useTrail(id: string): Loadable<TrailListing> {
  const {
    data: own,
    error,
    dataUpdatedAt: ownAt,
    errorUpdatedAt,
    refetch,
  } = useQuery(storedQuery(['trail', id], () => loadTrail(id)));
  const list = useStoredCopy(trailsQuery);
  const listed = list.dataUpdatedAt > ownAt ? list.data?.find((trail) => trail.id === id) : undefined;
  const trail = listed ?? own;
  const dataUpdatedAt = listed ? list.dataUpdatedAt : ownAt;
  const newer = useNewerWineries(dataUpdatedAt);
  const data = useMemo(() => trail && refreshed([trail], newer)[0], [trail, newer]);
  return { data, error, dataUpdatedAt, errorUpdatedAt, refetch };
}
