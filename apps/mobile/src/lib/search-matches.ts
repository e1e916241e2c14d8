import { WinerySearch, distanceKm, foldText } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';

/** A list of wineries with its index, which is built once for the list and never on a keystroke. */
export interface Source {
  wineries: readonly WinerySummary[];
  index: WinerySearch;
}

export interface Candidate {
  winery: WinerySummary;
  source: Source;
}

export function sourceOf(wineries: readonly WinerySummary[] = []): Source {
  return { wineries, index: new WinerySearch(wineries) };
}

export const hasWords = (text: string): boolean => foldText(text) !== '';

/** Each winery once, as the last source has it: nearest first, or by name where there is no place. */
export function candidatesOf(sources: Source[], origin: Point | null): Candidate[] {
  const byId = new Map<string, Candidate & { km: number }>();
  for (const source of sources) {
    for (const winery of source.wineries)
      byId.set(winery.id, { winery, source, km: origin ? distanceKm(origin, winery) : 0 });
  }
  return [...byId.values()].sort((a, b) => a.km - b.km || a.winery.name.localeCompare(b.winery.name));
}

/** Best match first; equal matches keep their order. With nothing typed, all match. */
export function matching(candidates: Candidate[], text: string): WinerySummary[] {
  if (!hasWords(text)) return candidates.map(({ winery }) => winery);
  const sources = new Set(candidates.map(({ source }) => source));
  const costs = new Map([...sources].map((source) => [source, source.index.find(text)]));
  return candidates
    .map(({ winery, source }) => ({ winery, cost: costs.get(source)?.get(winery.id) ?? Infinity }))
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)
    .map(({ winery }) => winery);
}

const wineSearches = new WeakMap<WinerySummary, WinerySearch>();

/** A search over one winery: once without any wine, under the id '', and once with each wine alone. */
function wineSearchOf(winery: WinerySummary): WinerySearch {
  let search = wineSearches.get(winery);
  if (!search) {
    const withOneWine = winery.wineNames.map((wine) => ({ ...winery, id: wine, wineNames: [wine] }));
    wineSearches.set(
      winery,
      (search = new WinerySearch([{ ...winery, id: '', wineNames: [] }, ...withOneWine])),
    );
  }
  return search;
}

/** The wine that makes a winery match, unless its name, town and tags match as well without one. */
export function matchedWine(winery: WinerySummary, text: string): string | undefined {
  const costs = wineSearchOf(winery).find(text);
  const least = Math.min(...costs.values());
  return costs.get('') === least ? undefined : winery.wineNames.find((wine) => costs.get(wine) === least);
}
