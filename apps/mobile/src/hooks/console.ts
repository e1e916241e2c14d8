import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  ManagedQuery,
  ManagedWinery,
  Member,
  Winery,
  WineryDetail,
  WineryInput,
} from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { PERSONAL, queryClient } from '@/lib/query-client';
import { useOnline } from '@/stores/connectivity';
import { useSession } from '@/stores/session';

// Drafts and hidden records are in these, so none of them is stored on the device.
export const CONSOLE = [PERSONAL, 'console'];

/** Waits for a write, then for the console to show it. Every other screen catches up behind. */
export async function written<T>(write: Promise<T>): Promise<T> {
  // A write that failed may have been carried out in part, or have lost only its answer.
  const result = await write.finally(() => void queryClient.invalidateQueries());
  await queryClient.refetchQueries({ queryKey: CONSOLE, type: 'active' }, { cancelRefetch: false });
  return result;
}

export function useManagedWineries(filter: ManagedQuery): UseInfiniteQueryResult<ManagedWinery[]> {
  return useInfiniteQuery({
    queryKey: [...CONSOLE, 'wineries', filter],
    queryFn: ({ pageParam }) => api().wineries.managed({ ...filter, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // The last search's rows stay until the next one's come, unless those will not.
    placeholderData: useOnline() ? keepPreviousData : undefined,
  });
}

export function useManagedWinery(id: string, enabled: boolean): UseQueryResult<WineryDetail> {
  return useQuery({ queryKey: [...CONSOLE, 'winery', id], queryFn: () => api().wineries.get(id), enabled });
}

export function useStaff(wineryId: string): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: [...CONSOLE, 'staff', wineryId],
    queryFn: async () => (await api().people.staff(wineryId)).items,
  });
}

export function useAdministrators(): UseQueryResult<Member[]> {
  return useQuery({
    queryKey: [...CONSOLE, 'admins'],
    queryFn: async () => (await api().people.admins()).items,
  });
}

export async function createWinery(input: WineryInput): Promise<Winery> {
  const winery = await api().wineries.create(input);
  // Its console opens next, before the profile can be asked for again.
  useSession.setState(({ user }) =>
    user?.role === 'staff' ? { user: { ...user, wineryIds: [...user.wineryIds, winery.id] } } : {},
  );
  return winery;
}

/** Photos are saved with the profile, which is loaded afresh so that nobody's edit of it is undone. */
export async function changePhotos(
  wineryId: string,
  change: (photoIds: string[]) => string[],
): Promise<void> {
  const { name, description, address, town, postalCode, phone, website, tags, photoIds, updatedAt } =
    await api().wineries.get(wineryId);
  const profile = { name, description, address, town, postalCode, phone, website, tags };
  await api().wineries.update(wineryId, { ...profile, updatedAt, photoIds: change(photoIds) });
}

export async function acceptInvite(token: string): Promise<void> {
  const user = await api().people.acceptInvite(token);
  useSession.setState((session) => (session.user?.id === user.id ? { user } : {}));
}
