import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { allPages } from '@winery-guide/client';
import { coarsePoint, lacksDrives, type Pinned } from '@winery-guide/rules';
import type { Drives, Point, Trail, TrailInput, TrailListing, WineryListing } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { CONSOLE } from './console';

/** Every trail for an administrator, or those that stop at one winery. */
export function useManagedTrails(wineryId?: string): UseQueryResult<TrailListing[]> {
  return useQuery({
    queryKey: [...CONSOLE, 'trails', wineryId],
    queryFn: () => allPages((cursor) => api().trails.list({ wineryId, cursor })),
    // A form must not open on an earlier visit's notes.
    gcTime: 0,
  });
}

export const loadTrailToEdit = (id: string): Promise<Trail> => api().trails.get(id);
export const deleteTrail = (id: string): Promise<void> => api().trails.remove(id);

export function saveTrail(id: string | undefined, input: TrailInput): Promise<Trail> {
  return id ? api().trails.update(id, input) : api().trails.create(input);
}

export function saveStopNote(trailId: string, wineryId: string, note: string): Promise<Trail> {
  return api().trails.setStopNote(trailId, wineryId, note);
}

/** The drives between the stops being edited: the trail's own, until one is added that those lack. */
export function useDrivesToEdit(
  stops: readonly Pinned[],
  saved: Drives | undefined,
): { drives: Drives | undefined; finding: boolean } {
  const lacking = lacksDrives(saved, stops);
  const ids = stops.map(({ id }) => id).sort();
  const { data = saved, isFetching } = useQuery({
    queryKey: [...CONSOLE, 'drives', ids],
    queryFn: () => api().drives.between(ids),
    enabled: lacking,
    placeholderData: keepPreviousData,
  });
  return { drives: lacking ? data : saved, finding: isFetching };
}

/** Loaded once for each opening of the editor, so that it starts from the latest version. */
export function useTrailToEdit(id: string): UseQueryResult<Trail> {
  return useQuery({
    queryKey: [...CONSOLE, 'trail', id],
    queryFn: () => loadTrailToEdit(id),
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
