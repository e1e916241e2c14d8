import type { WinerySummary } from '@winery-guide/schemas';
import { persistedStore } from './persisted';

interface Favourites {
  /** Newest first. Undefined until the server has been asked. */
  wineries?: WinerySummary[];
  loadedAt: number;
}

export const useFavouriteStore = persistedStore<Favourites>('favourites', { loadedAt: 0 });

export function markFavourite(id: string, winery: WinerySummary | undefined): void {
  useFavouriteStore.setState(({ wineries = [], loadedAt }) => {
    const others = wineries.filter((other) => other.id !== id);
    return { wineries: winery ? [winery, ...others] : others, loadedAt: loadedAt || Date.now() };
  });
}
