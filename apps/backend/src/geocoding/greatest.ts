/** The few greatest of many, greatest first, without sorting them all. */
export function greatest<T>(items: readonly T[], count: number, sizeOf: (item: T) => number): T[] {
  const kept: T[] = [];
  let least = -Infinity;
  for (const item of items) {
    if (sizeOf(item) <= least) continue;
    kept[Math.min(kept.length, count - 1)] = item;
    kept.sort((a, b) => sizeOf(b) - sizeOf(a));
    if (kept.length === count) least = sizeOf(kept[count - 1]!);
  }
  return kept;
}
