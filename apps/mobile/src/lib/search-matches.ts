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

const index = new WinerySearch();
let indexed = { list: [] as readonly WinerySummary[], members: new Set<WinerySummary>() };

/** Brings the index up to date with a list. Only the wineries that are new objects cost anything. */
export function readyIndex(list: readonly WinerySummary[]): void {
  if (list === indexed.list) return;
  const members = new Set(list);
  for (const winery of indexed.members) if (!members.has(winery)) index.remove(winery);
  for (const winery of members) if (!indexed.members.has(winery)) index.add(winery);
  indexed = { list, members };
}

/** Best match first; equal matches keep their order. With nothing typed, all match. */
export function searchWineries(wineries: readonly WinerySummary[], text: string): readonly WinerySummary[] {
  if (!hasWords(text)) return wineries;
  readyIndex(wineries);
  const ranks = index.find(text);
  return wineries.filter(({ id }) => ranks.has(id)).sort((a, b) => ranks.get(a.id)! - ranks.get(b.id)!);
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
  const ranks = wineSearchOf(winery).find(text);
  const least = Math.min(...ranks.values());
  return ranks.get('') === least ? undefined : winery.wineNames.find((wine) => ranks.get(wine) === least);
}
