import { foldText } from './fold';

interface Tagged {
  tags: readonly string[];
}

const foldedLists = new WeakMap<Tagged['tags'], string[]>();

function foldedTags({ tags }: Tagged): string[] {
  if (!foldedLists.has(tags)) foldedLists.set(tags, tags.map(foldText));
  return foldedLists.get(tags)!;
}

/** "Dog-friendly" and "dog friendly" are one tag. */
export function hasTag(winery: Tagged, tag: string): boolean {
  return hasTags(winery, [tag]);
}

export function hasTags(winery: Tagged, tags: readonly string[]): boolean {
  return foldedTags({ tags }).every((tag) => foldedTags(winery).includes(tag));
}

/** The tags of these wineries, commonest first, each in its commonest spelling. */
export function commonestTags(wineries: readonly Tagged[]): string[] {
  const spellings = new Map<string, number>();
  for (const { tags } of wineries) for (const tag of tags) spellings.set(tag, (spellings.get(tag) ?? 0) + 1);

  const counted = new Map<string, { tag: string; count: number }>();
  for (const [spelling, uses] of [...spellings].sort(([, a], [, b]) => b - a)) {
    const key = foldText(spelling);
    const { tag = spelling, count = 0 } = counted.get(key) ?? {};
    if (key !== '') counted.set(key, { tag, count: count + uses });
  }
  return [...counted]
    .sort(([aKey, a], [bKey, b]) => b.count - a.count || (aKey < bKey ? -1 : 1))
    .map(([, { tag }]) => tag);
}
