import { persistedStore } from './persisted';

interface Favourites {
  /** Newest first. Undefined until the server has been asked. */
  ids?: string[];
  loadedAt: number;
}

export const useFavouriteStore = persistedStore<Favourites>('favourites', { loadedAt: 0 }, undefined, {
  version: 2,
  // Version 1 held whole wineries, which have been carried over by now.
  migrate(stored) {
    const { wineries, loadedAt } = stored as { wineries?: { id: string }[]; loadedAt: number };
    return { ids: wineries?.map(({ id }) => id), loadedAt };
  },
});

export function markFavourite(id: string, wanted: boolean): void {
  useFavouriteStore.setState(({ ids = [], loadedAt }) => {
    const others = ids.filter((other) => other !== id);
    return { ids: wanted ? [id, ...others] : others, loadedAt: loadedAt || Date.now() };
  });
}
