import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { coarsePoint, passesFilters, type WineryFilters } from '@winery-guide/rules';
import type { Page, Point, WineryListing, WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { candidatesOf, hasWords, matching, sourceOf } from '@/lib/search-matches';
import { api } from '@/stores/api';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';
import { useOrigin } from '@/stores/place';
import { useDebounced } from './debounced';
import { useFavourites } from './favourites';
import { useNearby, useStoredNearby } from './nearby';

const NEAREST_SHOWN = 10;

export type SearchFilters = WineryFilters & { favourites?: boolean };

export interface SearchOutcome {
  /** The matches or, before there is anything to match, the nearest few. */
  wineries: WinerySummary[];
  /** More may yet arrive. */
  waiting: boolean;
  /** The server has more matches than it sent. */
  cutShort: boolean;
  /** Why the server's matches are missing. */
  error: Error | null;
  /** When the wineries on the device were loaded; 0 if there are none. */
  storedAt: number;
}

function useServerMatches(
  q: string,
  filters: WineryFilters,
  origin: Point | null,
  enabled: boolean,
): UseQueryResult<Page<WineryListing>> {
  const query = { ...filters, ...(origin && coarsePoint(origin)), q: q || undefined };
  return useQuery({
    queryKey: ['search', query],
    queryFn: () => api().wineries.list(query),
    enabled,
    // The last answer is searched like the rest until the next arrives, so rows don't blink while typing.
    placeholderData: keepPreviousData,
  });
}

export function isSearch(text: string, filters: SearchFilters): boolean {
  return hasWords(text) || Object.values(filters).some(Boolean);
}

/** Searches the wineries on the device at once, and adds the server's matches when typing pauses. */
export function useSearch(text: string, filters: SearchFilters): SearchOutcome {
  const now = useNow();
  const online = useOnline();
  const origin = useOrigin();
  const inRange = useNearby(origin);
  const nearby = useStoredNearby();
  const favourites = useFavourites();

  const q = hasWords(text) ? text.trim() : '';
  const paused = useDebounced(q);
  const { favourites: onlyFavourites, ...serverFilters } = filters;
  // The device has every favourite, and with a place it has all that filters alone would find.
  const asksServer =
    online && !onlyFavourites && isSearch(q, filters) && (q !== '' || !inRange.data?.complete);
  const server = useServerMatches(paused, serverFilters, origin, asksServer && q === paused);

  const near = useMemo(() => sourceOf(nearby.data?.items), [nearby.data?.items]);
  const kept = useMemo(() => sourceOf(favourites.data), [favourites.data]);
  const farther = asksServer || !online ? server.data : undefined;
  const far = useMemo(() => sourceOf(farther?.items), [farther]);
  const candidates = useMemo(() => {
    const loaded = [
      { source: near, at: nearby.dataUpdatedAt },
      { source: kept, at: favourites.dataUpdatedAt },
      { source: far, at: server.dataUpdatedAt },
    ];
    // Where lists disagree about a winery's hours, the newest is right.
    return candidatesOf(
      loaded.sort((a, b) => a.at - b.at).map(({ source }) => source),
      origin,
    );
  }, [near, kept, far, origin, nearby.dataUpdatedAt, favourites.dataUpdatedAt, server.dataUpdatedAt]);

  const wineries = useMemo(() => {
    if (!isSearch(q, filters)) return origin ? matching(candidates.slice(0, NEAREST_SHOWN), '') : [];
    const favouriteIds = new Set(kept.wineries.map(({ id }) => id));
    return matching(candidates, q).filter(
      (winery) => (!filters.favourites || favouriteIds.has(winery.id)) && passesFilters(winery, filters, now),
    );
  }, [candidates, kept, q, filters, now, origin]);

  const waiting = asksServer
    ? q !== paused || server.isPending || server.isPlaceholderData
    : Boolean(onlyFavourites) && !favourites.data && !favourites.error;
  return {
    wineries,
    waiting,
    cutShort: !waiting && farther?.nextCursor !== undefined,
    error: asksServer ? server.error : null,
    storedAt: nearby.dataUpdatedAt || favourites.dataUpdatedAt,
  };
}
