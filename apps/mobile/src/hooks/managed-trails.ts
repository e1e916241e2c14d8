import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { coarsePoint } from '@winery-guide/rules';
import type { Point, Trail, TrailListing, WineryListing } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { CONSOLE } from './console';

/** Every trail for an administrator, or those that stop at one winery. */
export function useManagedTrails(wineryId?: string): UseQueryResult<TrailListing[]> {
  return useQuery({
    queryKey: [...CONSOLE, 'trails', wineryId],
    queryFn: async () => (await api().trails.list({ wineryId })).items,
    // A form must not open on an earlier visit's notes.
    gcTime: 0,
  });
}

/** Loaded once for each opening of the editor, so that it starts from the latest version. */
export function useTrailToEdit(id: string): UseQueryResult<Trail> {
  return useQuery({
    queryKey: [...CONSOLE, 'trail', id],
    queryFn: () => api().trails.get(id),
    staleTime: 'static',
    refetchInterval: false,
    gcTime: 0,
  });
}

/** Published wineries that match what was typed, nearest to the trail's last stop first. */
export function useStopCandidates(typed: string, near: Point | undefined): UseQueryResult<WineryListing[]> {
  const query = { q: typed.trim() || undefined, ...(near && coarsePoint(near)) };
  return useQuery({
    queryKey: [...CONSOLE, 'stop-candidates', query],
    queryFn: async () => (await api().wineries.list(query)).items,
    placeholderData: keepPreviousData,
  });
}
