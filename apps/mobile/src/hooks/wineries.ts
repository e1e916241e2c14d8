import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@winery-guide/rules';
import { LIMITS, type WineryListing, type WineryQuery, type WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import type { Answer } from '@/lib/knowledge';
import { statusOf, type Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { useNow } from '@/stores/clock';
import { learn, nextStamp, useKnowledge } from '@/stores/known-wineries';
import { storeMissingPages } from './winery-page';

const IDS_A_REQUEST = LIMITS.stopsPerTrail;
const LATELY_MS = 5 * MINUTE_MS;

/** The phone works out distance and opening itself, so the server's are never shown stale. */
export function summariesOf(listings: readonly WineryListing[]): WinerySummary[] {
  return listings.map(({ distanceKm, opening, ...summary }) => summary);
}

/** Takes in each page of a list as it comes. Only the last can tell which wineries the list lacks. */
export async function loadList(
  query: WineryQuery,
  whole: Omit<Answer, 'wineries'>,
  signal?: AbortSignal,
): Promise<void> {
  const stamp = nextStamp();
  let cursor: string | undefined;
  do {
    const page = await api().wineries.list({ ...query, limit: LIMITS.largestPage, cursor });
    cursor = page.nextCursor;
    learn(stamp, { wineries: summariesOf(page.items), ...(!cursor && whole) });
  } while (cursor && !signal?.aborted);
}

export async function loadWineries(ids: readonly string[]): Promise<null> {
  for (let start = 0; start < ids.length; start += IDS_A_REQUEST) {
    const asked = ids.slice(start, start + IDS_A_REQUEST);
    await loadList({ ids: asked.join() }, { asked });
  }
  return null;
}

/** Settles in the background whether these are in the guide. If that fails, the next list of their area does. */
export function askAfter(ids: readonly string[]): void {
  loadWineries(ids).catch(() => undefined);
}

/** A winery that has left a trail or the favourites may have left the guide too. */
export function askAfterDropped(before: readonly string[], now: readonly string[]): void {
  const { sightings } = useKnowledge.getState();
  const still = new Set(now);
  askAfter([...new Set(before)].filter((id) => !still.has(id) && sightings.get(id)?.winery));
}

/** Every winery on the device, without asking the server. */
export function useKnownWineries(): readonly WinerySummary[] {
  return useKnowledge(({ wineries }) => wineries);
}

/** When the stalest of these was last heard of; 0 for none. */
export function useHeardAt(wineries: readonly { id: string }[]): number {
  const sightings = useKnowledge((knowledge) => knowledge.sightings);
  return useMemo(() => {
    const oldest = wineries.reduce((at, { id }) => Math.min(at, sightings.get(id)?.at ?? at), Infinity);
    return oldest < Infinity ? oldest : 0;
  }, [wineries, sightings]);
}

/** Asks the server about those at the top of a list that it has not spoken of lately. */
export function useRenewed(wineries: readonly WinerySummary[], enabled: boolean): void {
  const now = useNow();
  const sightings = useKnowledge((knowledge) => knowledge.sightings);
  const stale = wineries
    .slice(0, enabled ? IDS_A_REQUEST : 0)
    .filter(({ id }) => Math.abs(now - (sightings.get(id)?.at ?? 0)) > LATELY_MS)
    .map(({ id }) => id);
  useQuery({ queryKey: ['renewed', stale], queryFn: () => loadWineries(stale), enabled: stale.length > 0 });
}

export interface WineriesById {
  /** In the order asked. */
  found: ReadonlyMap<string, WinerySummary>;
  /** Hidden, deleted, or never in the guide. */
  gone: string[];
  /** The device has yet to hear of these. */
  unloaded: string[];
}

/** The device's copy of some wineries. With `ask` they are kept fresh, and their screens are stored too. */
export function useWineriesById(ids: readonly string[], { ask = true } = {}): Loadable<WineriesById> {
  const idsKey = JSON.stringify(ids);
  const copies = useKnowledge(useShallow(({ sightings }) => ids.map((id) => sightings.get(id)?.winery)));
  const { wineries, byId } = useMemo(() => {
    const asked: string[] = JSON.parse(idsKey);
    const wineries = copies.flatMap((winery) => winery ?? []);
    const found = new Map(wineries.map((winery) => [winery.id, winery]));
    const gone = asked.filter((_, index) => copies[index] === null);
    const unloaded = asked.filter((_, index) => copies[index] === undefined);
    return { wineries, byId: { found, gone, unloaded } };
  }, [idsKey, copies]);

  const query = useQuery({
    queryKey: ['wineries', [...ids].sort()],
    async queryFn() {
      await loadWineries(ids);
      void storeMissingPages(ids);
      return null;
    },
    enabled: ask && ids.length > 0,
  });
  const awaited = ask && byId.unloaded.length > 0 && !query.isFetched;
  return { ...statusOf(query), data: awaited ? undefined : byId, dataUpdatedAt: useHeardAt(wineries) };
}
