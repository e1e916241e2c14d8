import { WinerySearch, foldText } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';

export const hasWords = (text: string): boolean => foldText(text) !== '';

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
