import { useQuery } from '@tanstack/react-query';
import { hasStatus } from '@winery-guide/client';
import { asVisitorsSeeIt, summarize, type WineryContent } from '@winery-guide/rules';
import { bySection, type WineryDetail, type WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { GONE, statusOf, type Loadable } from '@/lib/loadable';
import { queryClient } from '@/lib/query-client';
import type { StoredKey } from '@/lib/stored-pages';
import { restore, storedQuery } from '@/lib/stored-query';
import { api } from '@/stores/api';
import { useNow } from '@/stores/clock';
import { learn, nextStamp, useKnowledge } from '@/stores/known-wineries';

/** What a winery's screen shows besides the device's one copy of it. */
type WineryPage = Omit<WineryContent, keyof WinerySummary>;

export const wineryPageKey = (id: string): StoredKey => ['winery', id];

/** Staff are also sent hidden records, which must not stay on the device after they sign out. */
export function splitDetail({ opening, ...winery }: WineryDetail): {
  summary: WinerySummary;
  page: WineryPage;
} {
  const summary = summarize(winery, Date.now());
  const rest = Object.entries(asVisitorsSeeIt(winery, Date.now())).filter(([field]) => !(field in summary));
  return { summary, page: Object.fromEntries(rest) as WineryPage };
}

async function loadPage(id: string): Promise<WineryPage> {
  const stamp = nextStamp();
  try {
    const winery = await api().wineries.get(id);
    if (winery.status !== 'published') throw GONE;
    const { summary, page } = splitDetail(winery);
    learn(stamp, { wineries: [summary] });
    return page;
  } catch (error) {
    if (hasStatus(error, 404)) learn(stamp, { wineries: [], asked: [id] });
    throw error;
  }
}

const pageQuery = (id: string): ReturnType<typeof storedQuery<WineryPage>> =>
  storedQuery(wineryPageKey(id), () => loadPage(id));

/** Readies wineries' screens for a day offline. One at a time, to leave a weak signal to what is on show. */
export async function storeMissingPages(ids: readonly string[]): Promise<void> {
  for (const id of ids) {
    const listed = useKnowledge.getState().sightings.get(id)?.winery;
    if (listed && !(await restore(wineryPageKey(id)))) await queryClient.prefetchQuery(pageQuery(id));
  }
}

export interface ShownWinery extends WineryContent {
  /** Only what a list knows: place, contacts, hours and fees. */
  partial: boolean;
}

const blankPage = (): WineryPage => ({
  ...bySection(() => []),
  description: '',
  updatedAt: '',
  photoIds: [],
});

/** A winery as visitors see it at this minute. */
export function useWinery(id: string): Loadable<ShownWinery> {
  const query = useQuery(pageQuery(id));
  const page = query.data;
  const sighting = useKnowledge(({ sightings }) => sightings.get(id));
  const summary = sighting?.winery;
  const now = useNow();
  const data = useMemo(
    () =>
      summary
        ? { ...asVisitorsSeeIt({ ...blankPage(), ...page, ...summary }, now), partial: !page }
        : undefined,
    [page, summary, now],
  );
  // Whether it is in the guide is for the one copy to say, which may know better than this screen's last try.
  const error = summary === null ? GONE : hasStatus(query.error, 404) ? null : query.error;
  return { ...statusOf(query), data, error, dataUpdatedAt: page ? query.dataUpdatedAt : (sighting?.at ?? 0) };
}
