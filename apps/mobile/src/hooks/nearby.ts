import { skipToken, useQuery } from '@tanstack/react-query';
import { coarsePoint, distanceKm } from '@winery-guide/rules';
import { LIMITS, type NearestTown, type Point, type WinerySummary } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { byDistance } from '@/lib/by-distance';
import type { Survey } from '@/lib/knowledge';
import { statusOf, type Loadable } from '@/lib/loadable';
import { api } from '@/stores/api';
import { useKnowledge } from '@/stores/known-wineries';
import { askAfter, loadList, useHeardAt, useKnownWineries } from './wineries';

/** A list serves a visitor this far from its middle, whether they have moved or their position was rounded. */
const SLACK_KM = 2;

async function loadNearby(around: Point, signal: AbortSignal): Promise<null> {
  const km = LIMITS.nearbyKm + SLACK_KM;
  const before = useKnowledge.getState().wineries;
  // A little more is asked for, so that no rounding at the rim makes a winery seem gone.
  await loadList({ ...around, withinKm: km + 0.1 }, { covers: { around, km } }, signal);
  // One that the list lacks may only have had its pin moved out of range.
  const { sightings } = useKnowledge.getState();
  askAfter(before.map(({ id }) => id).filter((id) => sightings.get(id)?.winery === null));
  return null;
}

const serves = ({ area }: Survey, origin: Point): boolean =>
  !area || distanceKm(area.around, origin) <= SLACK_KM;

/** The wineries on the device that are in range of a place, nearest first, without asking the server. */
export function useInRange(origin: Point | null): WinerySummary[] {
  const known = useKnownWineries();
  return useMemo(() => (origin ? byDistance(known, origin, LIMITS.nearbyKm) : []), [origin, known]);
}

export interface Nearby {
  /** In range of the origin, nearest first. */
  wineries: WinerySummary[];
  /** Whether these are known to be all the wineries in range. */
  complete: boolean;
}

/** Every winery on the device that is in range of a place, whichever screen brought it. */
export function useNearby(origin: Point | null): Loadable<Nearby> {
  const surveys = useKnowledge((knowledge) => knowledge.surveys).filter(
    (one) => origin && serves(one, origin),
  );
  const around = origin && (surveys.find(({ area }) => area)?.area?.around ?? coarsePoint(origin));
  const query = useQuery({
    queryKey: ['nearby', around],
    queryFn: around ? ({ signal }) => loadNearby(around, signal) : skipToken,
  });

  const wineries = useInRange(origin);
  const complete = surveys.length > 0;
  // Another place's list says nothing about an empty one here.
  const data = useMemo(
    () => (complete || wineries.length > 0 ? { wineries, complete } : undefined),
    [wineries, complete],
  );
  const heardAt = useHeardAt(wineries);
  return { ...statusOf(query), data, dataUpdatedAt: surveys[0]?.at ?? heardAt };
}

export function useNearestTown(origin: Point): NearestTown | undefined {
  const from = coarsePoint(origin);
  return useQuery({ queryKey: ['nearest-town', from], queryFn: () => api().places.nearestTown(from) }).data;
}
