import { useQuery } from '@tanstack/react-query';
import type { WineryHours } from '@winery-guide/rules';
import type { PinSet } from '@winery-guide/schemas';
import { useMemo } from 'react';
import type { Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { storedQuery } from '@/lib/stored-query';
import { useStoredNearby } from './nearby';

export type WineryPin = Omit<PinSet['items'][number], 'schedule'> & WineryHours;

const pinsQuery = storedQuery(['pins'], () => api().wineries.pins());

/** Every published winery. Until those have been loaded once, the nearby list on the device stands in. */
export function usePins(): Loadable<readonly WineryPin[]> {
  const { data, error, dataUpdatedAt, errorUpdatedAt, refetch } = useQuery(pinsQuery);
  const nearby = useStoredNearby();
  const pins = useMemo(
    () => data?.items.map(({ schedule, ...pin }) => ({ ...pin, rooms: data.schedules[schedule] ?? [] })),
    [data],
  );
  const status = { error, errorUpdatedAt, refetch };
  // An empty nearby list says nothing about the rest of the guide.
  return pins || !nearby.data?.items.length
    ? { ...status, data: pins, dataUpdatedAt }
    : { ...status, data: nearby.data.items, dataUpdatedAt: nearby.dataUpdatedAt };
}
