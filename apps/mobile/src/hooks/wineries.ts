import { useQuery } from '@tanstack/react-query';
import { asVisitorsSeeIt, type WineryContent } from '@winery-guide/rules';
import type { WineryDetail, WinerySummary } from '@winery-guide/schemas';
import { ApiError } from '@winery-guide/client';
import { useMemo } from 'react';
import type { Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { keep, storedQuery } from '@/lib/stored-query';
import { useNow } from '@/stores/clock';
import { useStoredNearby } from './nearby';

const wineryKey = (id: string): string[] => ['winery', id];

// Staff are also sent drafts and hidden records, which must not stay on the device after they sign out.
async function loadAsVisitor(id: string): Promise<WineryDetail> {
  const winery = await api().wineries.get(id);
  if (winery.status !== 'published') throw new ApiError(404, { message: 'Not published' });
  return asVisitorsSeeIt(winery, Date.now());
}

export function keepWinery(winery: WineryDetail): Promise<void> {
  return keep(wineryKey(winery.id), winery);
}

const NOTHING_MORE = {
  description: '',
  updatedAt: '',
  photoIds: [],
  wines: [],
  clubs: [],
  events: [],
  food: [],
  activities: [],
  offers: [],
};

function overlay(detail: WineryDetail | undefined, row: WinerySummary): WineryContent {
  return { ...NOTHING_MORE, ...detail, ...row };
}

export interface ShownWinery extends WineryContent {
  /** Only what the nearby list knows: place, hours and fees. */
  partial: boolean;
}

/**
 * A winery as visitors see it at this minute. Where the nearby list is all there is, or is newer than
 * the stored winery, its hours are used, so that the two screens never disagree.
 */
export function useWinery(id: string): Loadable<ShownWinery> {
  const {
    data: detail,
    error,
    dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  } = useQuery(storedQuery(wineryKey(id), () => loadAsVisitor(id)));
  const nearby = useStoredNearby();
  const now = useNow();
  const row =
    nearby.dataUpdatedAt > dataUpdatedAt ? nearby.data?.items.find((item) => item.id === id) : undefined;
  const data = useMemo(() => {
    const winery = row ? overlay(detail, row) : detail;
    return winery && { ...asVisitorsSeeIt(winery, now), partial: !detail };
  }, [detail, row, now]);
  return {
    data,
    error,
    dataUpdatedAt: detail ? dataUpdatedAt : nearby.dataUpdatedAt,
    errorUpdatedAt,
    refetch,
  };
}
