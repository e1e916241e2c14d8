/** The first items, for as long as their sizes add up to no more than the room. */
export function withinRoom<T>(items: readonly T[], room: number, sizeOf: (item: T) => number): T[] {
  let left = room;
  const firstOut = items.findIndex((item) => (left -= sizeOf(item)) < 0);
  return items.slice(0, firstOut < 0 ? undefined : firstOut);
}
