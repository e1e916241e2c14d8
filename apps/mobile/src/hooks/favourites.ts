import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { hapticTick } from '@/lib/device/haptics';
import { statusOf, type Loadable } from '@/lib/loadable';
import { PERSONAL, queryClient } from '@/lib/query-client';
import { api } from '@/stores/api';
import { markFavourite, useFavouriteStore } from '@/stores/favourites';
import { learn, nextStamp } from '@/stores/known-wineries';
import { useSession, useUser } from '@/stores/session';
import { askAfterDropped, useWineriesById } from './wineries';

const queryKey = [PERSONAL, 'favourites'];

async function loadIntoStore({ signal }: { signal: AbortSignal }): Promise<null> {
  const stamp = nextStamp();
  const { items } = await api().favorites.list();
  if (signal.aborted) return null;
  const { ids: before = [] } = useFavouriteStore.getState();
  const ids = items.map(({ wineryId }) => wineryId);
  learn(stamp, { wineries: items.map(({ winery }) => winery), personal: true });
  useFavouriteStore.setState({ ids, loadedAt: Date.now() });
  askAfterDropped(before, ids);
  return null;
}

/** The favourites on the device, kept in step with the server. A guest has none. */
export function useFavourites(): Loadable<WinerySummary[]> {
  const { ids, loadedAt } = useFavouriteStore();
  const query = useQuery({ queryKey, queryFn: loadIntoStore, enabled: useUser() !== null });
  const found = useWineriesById(ids ?? [], { ask: false }).data?.found;
  const data = useMemo(() => ids && found && [...found.values()], [ids, found]);
  return { ...statusOf(query), data, dataUpdatedAt: loadedAt };
}

export function useSetFavourite(wineryId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    async mutationFn(wanted) {
      const { token } = useSession.getState();
      const stamp = nextStamp();
      const added = await (wanted ? api().favorites.add(wineryId) : api().favorites.remove(wineryId));
      if (added) learn(stamp, { wineries: [added.winery], personal: true });
      // A list that was asked for earlier would undo this.
      await queryClient.cancelQueries({ queryKey });
      if (useSession.getState().token !== token) return;
      markFavourite(wineryId, wanted);
      hapticTick();
    },
    // A write that timed out may still have arrived.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
