import { useQuery } from '@tanstack/react-query';
import { coarsePoint, passesFilters, type WineryFilters } from '@winery-guide/rules';
import type { WineryQuery, WinerySummary } from '@winery-guide/schemas';
import { useEffect, useMemo } from 'react';
import { byDistance } from '@/lib/by-distance';
import { hasWords, readyIndex, searchWineries } from '@/lib/search-matches';
import { api } from '@/stores/api';
import { useNow } from '@/stores/clock';
import { useOnline } from '@/stores/connectivity';
import { learn, nextStamp } from '@/stores/known-wineries';
import { useOrigin } from '@/stores/place';
import { useDebounced } from './debounced';
import { useFavourites } from './favourites';
import { useNearby } from './nearby';
import { summariesOf, useHeardAt, useKnownWineries, useRenewed } from './wineries';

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
  /** When the stalest of them, or else the nearby list, was loaded; 0 if neither was. */
  storedAt: number;
}

/** The server's matches join the wineries on the device, where they are then found like the rest. */
async function loadMatches(query: WineryQuery): Promise<{ cutShort: boolean }> {
  const stamp = nextStamp();
  const { items, nextCursor } = await api().wineries.list(query);
  learn(stamp, { wineries: summariesOf(items) });
  return { cutShort: nextCursor !== undefined };
}

export function isSearch(text: string, filters: SearchFilters): boolean {
  return hasWords(text) || Object.values(filters).some(Boolean);
}

/** Searches the wineries on the device at once, and adds the server's matches when typing pauses. */
export function useSearch(text: string, filters: SearchFilters): SearchOutcome {
  const now = useNow();
  const online = useOnline();
  const origin = useOrigin();
  const known = useKnownWineries();
  const nearby = useNearby(origin);
  const favourites = useFavourites();

  const q = hasWords(text) ? text.trim() : '';
  const paused = useDebounced(q);
  const { favourites: onlyFavourites, ...serverFilters } = filters;
  // The device has every favourite, and with a place it has all that filters alone would find.
  const asksServer =
    online && !onlyFavourites && isSearch(q, filters) && (q !== '' || !nearby.data?.complete);
  const query = { ...serverFilters, ...(origin && coarsePoint(origin)), q: paused || undefined };
  const server = useQuery({
    queryKey: ['search', query],
    queryFn: () => loadMatches(query),
    enabled: asksServer && q === paused,
  });

  const candidates = useMemo(() => byDistance(known, origin), [known, origin]);
  // Ahead of the first keystroke.
  useEffect(() => readyIndex(candidates), [candidates]);
  const wineries = useMemo(() => {
    const inRange = nearby.data?.wineries ?? [];
    if (!isSearch(q, filters)) return inRange.slice(0, NEAREST_SHOWN);
    const favouriteIds = new Set(favourites.data?.map(({ id }) => id));
    // As on the server, filters alone look no farther than the list does.
    return (q === '' && origin && !filters.favourites ? inRange : searchWineries(candidates, q)).filter(
      (winery) => (!filters.favourites || favouriteIds.has(winery.id)) && passesFilters(winery, filters, now),
    );
  }, [candidates, nearby.data, favourites.data, q, filters, now, origin]);

  const waiting = asksServer
    ? q !== paused || server.isPending
    : Boolean(onlyFavourites) && !favourites.data && !favourites.error;
  // A match that the server did not send may be one that has closed or gone since it was stored.
  useRenewed(wineries, asksServer && !waiting);
  return {
    wineries,
    waiting,
    cutShort: asksServer && !waiting && Boolean(server.data?.cutShort),
    error: asksServer ? server.error : null,
    storedAt: useHeardAt(wineries) || nearby.dataUpdatedAt,
  };
}
