import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { WinerySummary } from '@winery-guide/schemas';
import type { Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { hapticTick } from '@/lib/device/haptics';
import { PERSONAL, queryClient } from '@/lib/query-client';
import { markFavourite, useFavouriteStore } from '@/stores/favourites';
import { useSession, useUser } from '@/stores/session';

const queryKey = [PERSONAL, 'favourites'];

async function loadIntoStore({ signal }: { signal: AbortSignal }): Promise<null> {
  const { items } = await api().favorites.list();
  if (!signal.aborted)
    useFavouriteStore.setState({ wineries: items.map(({ winery }) => winery), loadedAt: Date.now() });
  return null;
}

/** The favourites on the device, kept in step with the server. A guest has none. */
export function useFavourites(): Loadable<WinerySummary[]> {
  const { wineries, loadedAt } = useFavouriteStore();
  const { error, errorUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: loadIntoStore,
    enabled: useUser() !== null,
  });
  return { data: wineries, dataUpdatedAt: loadedAt, error, errorUpdatedAt, refetch };
}

export function useSetFavourite(wineryId: string): UseMutationResult<void, Error, boolean> {
  return useMutation({
    async mutationFn(wanted) {
      const { token } = useSession.getState();
      const added = await (wanted ? api().favorites.add(wineryId) : api().favorites.remove(wineryId));
      // A list that was asked for earlier would undo this.
      await queryClient.cancelQueries({ queryKey });
      if (useSession.getState().token !== token) return;
      markFavourite(wineryId, added?.winery);
      hapticTick();
    },
    // A write that timed out may still have arrived.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
