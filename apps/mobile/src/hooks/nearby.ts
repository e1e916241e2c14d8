import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { coarsePoint, distanceKm } from '@winery-guide/rules';
import { LIMITS, type NearestTown, type Point, type WinerySummary } from '@winery-guide/schemas';
import { useEffect, useMemo } from 'react';
import { api } from '@/stores/api';
import { queryClient } from '@/lib/query-client';
import { restore, storedQuery, useStoredCopy } from '@/lib/stored-query';
import { usePlace, type Origin } from '@/stores/place';

// One list is kept, wherever it was loaded, so that it goes on serving a visitor who drives out of signal.
const NEARBY_KEY = ['nearby'];
const RELOAD_AFTER_KM = 2;

interface NearbyList {
  around: Point;
  items: WinerySummary[];
  /** False while later pages are still on their way. */
  complete: boolean;
}

const isAround = (list: NearbyList, origin: Point): boolean =>
  distanceKm(list.around, origin) <= RELOAD_AFTER_KM;

async function loadNearby(signal: AbortSignal): Promise<NearbyList> {
  const { origin } = usePlace.getState();
  if (!origin) throw new Error('Choose a place first.');
  const around = coarsePoint(origin);
  const items: WinerySummary[] = [];
  for (let cursor: string | undefined; ;) {
    const page = await api().wineries.list({ ...around, limit: LIMITS.largestPage, cursor });
    // The phone works out distance and opening itself, so the server's are never shown stale.
    items.push(...page.items.map(({ distanceKm, opening, ...summary }) => summary));
    cursor = page.nextCursor;
    if (!cursor || signal.aborted) return { around, items, complete: true };
    const shown = queryClient.getQueryData<NearbyList>(NEARBY_KEY);
    if (!shown?.complete || !isAround(shown, around)) {
      queryClient.setQueryData(NEARBY_KEY, { around, items: [...items], complete: false });
    }
  }
}

const nearbyQuery = { ...storedQuery(NEARBY_KEY, loadNearby), gcTime: Infinity };

/** Starts reading the stored list, so that it is there by the time that Explore is drawn. */
export function readNearbyAhead(): Promise<void> {
  return restore(NEARBY_KEY);
}

export function hasNearbyAround(origin: Point): boolean {
  const list = queryClient.getQueryData<NearbyList>(NEARBY_KEY);
  return list !== undefined && list.items.length > 0 && isAround(list, origin);
}

export interface Nearby {
  /** In range of the origin, nearest first. */
  wineries: WinerySummary[];
  /** Whether these are known to be all the wineries in range. */
  complete: boolean;
}

function seenFrom(origin: Point, list: NearbyList): Nearby | undefined {
  const wineries = list.items
    .map((winery) => ({ winery, km: distanceKm(origin, winery) }))
    .filter(({ km }) => km <= LIMITS.nearbyKm)
    .sort((a, b) => a.km - b.km)
    .map(({ winery }) => winery);
  const here = isAround(list, origin);
  // Another place's list says nothing about an empty one here.
  return here || wineries.length > 0 ? { wineries, complete: here && list.complete } : undefined;
}

export type NearbyQuery = Pick<UseQueryResult, 'error' | 'dataUpdatedAt' | 'errorUpdatedAt' | 'refetch'> & {
  data: Nearby | undefined;
};

/** Every winery in range of the visitor's place, which must be the place store's origin. */
export function useNearby(origin: Origin | null): NearbyQuery {
  const {
    data: list,
    error,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  } = useQuery({ ...nearbyQuery, enabled: origin !== null });
  const moved = origin !== null && list !== undefined && !isAround(list, origin);
  useEffect(() => {
    if (moved) void refetch();
  }, [moved, origin, refetch]);
  const data = useMemo(() => (origin && list ? seenFrom(origin, list) : undefined), [origin, list]);
  return { data, error, dataUpdatedAt, errorUpdatedAt, refetch };
}

/** The last list on the device, without asking the server. */
export function useStoredNearby(): UseQueryResult<NearbyList> {
  return useStoredCopy(nearbyQuery);
}

export function useNearestTown(origin: Point): NearestTown | undefined {
  const from = coarsePoint(origin);
  return useQuery({ queryKey: ['nearest-town', from], queryFn: () => api().places.nearestTown(from) }).data;
}
