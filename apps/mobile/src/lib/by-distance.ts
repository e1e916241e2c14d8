import { distanceKm } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';

/** The same objects, nearest first and then by name. With no place, by name alone. */
export function byDistance(
  wineries: readonly WinerySummary[],
  from: Point | null,
  withinKm = Infinity,
): WinerySummary[] {
  return wineries
    .map((winery) => ({ winery, km: from ? distanceKm(from, winery) : 0 }))
    .filter(({ km }) => km <= withinKm)
    .sort((a, b) => a.km - b.km || a.winery.name.localeCompare(b.winery.name))
    .map(({ winery }) => winery);
}
