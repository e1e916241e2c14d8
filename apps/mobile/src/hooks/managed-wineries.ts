import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import type { StatusChange } from '@winery-guide/client';
import type {
  ManagedCounts,
  ManagedQuery,
  ManagedWinery,
  Winery,
  WineryDetail,
  WineryInput,
} from '@winery-guide/schemas';
import { PERSONAL } from '@/lib/query-client';
import { api } from '@/stores/api';
import { useSession } from '@/stores/session';
import { CONSOLE, useConsolePages } from './console';

export function useManagedWineries(filter: ManagedQuery): UseInfiniteQueryResult<ManagedWinery[]> {
  return useConsolePages(['wineries', filter], (cursor) => api().wineries.managed({ ...filter, cursor }));
}

/** Outside the console's key, so that no save waits while a large guide is counted. */
export function useManagedCounts(): UseQueryResult<ManagedCounts> {
  return useQuery({ queryKey: [PERSONAL, 'managed-counts'], queryFn: () => api().wineries.managedCounts() });
}

export async function loadWineryAfter(id: string, filter: ManagedQuery): Promise<ManagedWinery | undefined> {
  return (await api().wineries.managed({ ...filter, after: id, limit: 1 })).items[0];
}

export const loadWinery = (id: string): Promise<WineryDetail> => api().wineries.get(id);

export function useManagedWinery(id: string, enabled: boolean): UseQueryResult<WineryDetail> {
  return useQuery({ queryKey: [...CONSOLE, 'winery', id], queryFn: () => loadWinery(id), enabled });
}

export async function createWinery(input: WineryInput): Promise<Winery> {
  const winery = await api().wineries.create(input);
  // Its console opens next, before the profile can be asked for again.
  useSession.setState(({ user }) =>
    user?.role === 'staff' ? { user: { ...user, wineryIds: [...user.wineryIds, winery.id] } } : {},
  );
  return winery;
}

export const updateWinery = (id: string, input: WineryInput): Promise<Winery> =>
  api().wineries.update(id, input);

export const deleteWinery = (id: string): Promise<void> => api().wineries.remove(id);

export const changeStatus = (id: string, change: StatusChange): Promise<Winery> =>
  api().wineries.changeStatus(id, change);

export const confirmHours = (id: string): Promise<Winery> => api().wineries.confirmHours(id);

/** Returns how many there were. */
export async function publishImportedDrafts(): Promise<number> {
  return (await api().wineries.publishMany({ importedDrafts: true })).published;
}
