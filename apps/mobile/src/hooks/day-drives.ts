import { useQuery } from '@tanstack/react-query';
import { lacksDrives, type Pinned } from '@winery-guide/rules';
import { START_ID, type Drives } from '@winery-guide/schemas';
import { useEffect } from 'react';
import { forget, storedQuery } from '@/lib/stored-query';
import { api } from '@/stores/api';
import type { Day } from '@/stores/days';

const RETRY_MS = 15_000;

const keyOf = (dayId: string): string[] => ['day-drives', dayId];

export function forgetDayDrives(dayId: string): Promise<void> {
  return forget(keyOf(dayId));
}

/** A day's own table, kept on the device. It is asked for when its trail's does not cover the day. */
export function useDayDrives(
  { id, from }: Day,
  stops: readonly Pinned[],
  trailDrives: Drives | undefined,
  enabled: boolean,
): { drives: Drives | undefined; finding: boolean } {
  const pins = from ? [...stops, { ...from, id: START_ID }] : stops;
  const lacks = (table: Drives | undefined): boolean => lacksDrives(table, pins);
  const wanted = enabled && lacks(trailDrives);
  const ids = stops.map((stop) => stop.id);
  const { data, isFetching, refetch } = useQuery({
    ...storedQuery(keyOf(id), () => api().drives.between(ids, from)),
    enabled: wanted,
    // Roads seldom change, so a table that serves is asked for once each time the app starts.
    staleTime: ({ state }) => (lacks(state.data) ? 0 : Infinity),
    refetchInterval: ({ state }) => lacks(state.data) && RETRY_MS,
  });

  // The last table goes on serving the pairs that it has, until one for the day as it now is arrives.
  const outgrownBy =
    wanted && data && lacks(data) ? JSON.stringify(pins.map(({ lat, lng }) => [lat, lng])) : '';
  useEffect(() => {
    if (outgrownBy) void refetch();
  }, [outgrownBy, refetch]);

  return { drives: data, finding: wanted && isFetching && lacks(data) };
}
