import { useQuery } from '@tanstack/react-query';
import { allPages, hasStatus } from '@winery-guide/client';
import { visibleTrails } from '@winery-guide/rules';
import { useMemo } from 'react';
import {
  bare,
  newestTrail,
  overlaid,
  relisted,
  stopIds,
  withWineries,
  type BareTrail,
  type ShownTrail,
  type StoredTrails,
} from '@/lib/bare-trails';
import { GONE, statusOf, type Loadable } from '@/lib/loadable';
import type { StoredKey } from '@/lib/stored-pages';
import { amend, keep, restore, storedQuery, useStoredCopy } from '@/lib/stored-query';
import { api } from '@/stores/api';
import { learn, nextStamp } from '@/stores/known-wineries';
import { askAfterDropped, loadWineries, useWineriesById } from './wineries';
import { splitDetail, wineryPageKey } from './winery-page';

export type { ListedStop, ShownTrail } from '@/lib/bare-trails';

const TRAILS_KEY: StoredKey = ['trails'];
const trailKey = (id: string): StoredKey => ['trail', id];

// An administrator is also sent drafts and hidden stops; these screens show what visitors see.
async function loadTrails(): Promise<StoredTrails> {
  const stamp = nextStamp();
  const listed = visibleTrails(await allPages((cursor) => api().trails.list({ cursor })));
  learn(stamp, { wineries: listed.flatMap(({ stops }) => stops.map(({ winery }) => winery)) });
  const before = (await restore<StoredTrails>(TRAILS_KEY))?.trails;
  askAfterDropped(stopIds(before), stopIds(listed));
  return { turn: stamp.turn, trails: listed.map(bare) };
}

const trailsQuery = storedQuery(TRAILS_KEY, loadTrails);

async function storedTrail(id: string): Promise<BareTrail | undefined> {
  const [own, list] = await Promise.all([trailKey(id), TRAILS_KEY].map(restore<StoredTrails>));
  return newestTrail(id, own, list) ?? undefined;
}

async function loadTrail(id: string): Promise<StoredTrails> {
  const before = await storedTrail(id);
  const stamp = nextStamp();
  const [trail] = await api()
    .trails.get(id)
    .then(
      (whole) => visibleTrails([whole]),
      (error) => (hasStatus(error, 404) ? [] : Promise.reject(error)),
    );
  const stops = trail?.stops ?? [];
  const details = stops.filter(({ abridged }) => !abridged).map(({ winery }) => splitDetail(winery));
  learn(stamp, { wineries: details.map(({ summary }) => summary) });
  // Each stop's winery screen is stored now, while there is signal.
  keep(details.map(({ summary, page }) => [wineryPageKey(summary.id), page]));
  await loadWineries(stops.filter(({ abridged }) => abridged).map(({ wineryId }) => wineryId));

  const own = { turn: stamp.turn, trails: trail ? [overlaid(before, bare(trail))] : [] };
  askAfterDropped(stopIds(before && [before]), stopIds(own.trails));
  await amend<StoredTrails>(TRAILS_KEY, (list) => relisted(list, id, own));
  if (!trail) throw GONE;
  return own;
}

/** The winery ids of a trail as the device has it, without asking the server. */
export async function storedTrailOrder(id: string): Promise<string[] | undefined> {
  const trail = await storedTrail(id);
  return trail && stopIds([trail]);
}

/** Trails with the device's copy of each stop that is still in the guide. One that it has only in part is left out. */
function useJoined(trails: readonly BareTrail[] | undefined): ShownTrail[] | undefined {
  const wineries = useWineriesById(stopIds(trails), { ask: false }).data;
  return useMemo(() => {
    if (!trails || !wineries) return undefined;
    const unloaded = new Set(wineries.unloaded);
    const whole = trails.filter(({ stops }) => !stops.some(({ wineryId }) => unloaded.has(wineryId)));
    if (whole.length === 0 && trails.length > 0) return undefined;
    return whole.map((trail) => withWineries(trail, wineries.found)).filter(({ stops }) => stops.length > 0);
  }, [trails, wineries]);
}

export function useTrails(): Loadable<ShownTrail[]> {
  const query = useQuery(trailsQuery);
  return { ...statusOf(query), data: useJoined(query.data?.trails), dataUpdatedAt: query.dataUpdatedAt };
}

/** With no id, nothing is asked and there is no data. */
export function useTrail(id = ''): Loadable<ShownTrail> {
  const own = useQuery({ ...storedQuery(trailKey(id), () => loadTrail(id)), enabled: id !== '' });
  const list = useStoredCopy(trailsQuery);
  const trails = useMemo(() => {
    const trail = newestTrail(id, own.data, list.data);
    return trail === null ? [] : trail && [trail];
  }, [id, own.data, list.data]);
  const joined = useJoined(trails);
  return {
    ...statusOf(own),
    data: joined?.[0],
    error: joined?.length === 0 ? GONE : own.error,
    dataUpdatedAt: Math.max(own.dataUpdatedAt, list.dataUpdatedAt),
  };
}
