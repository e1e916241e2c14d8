/** Few enough rows that one statement stays within both databases' limits on parameters. */
const BATCH_SIZE = 500;

export function* inBatches<T>(items: readonly T[], size = BATCH_SIZE): Generator<T[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}
