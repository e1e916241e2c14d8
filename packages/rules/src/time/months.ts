export const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');

/** From 1 to 12 for a month's English name, whole or cut to three letters or more; otherwise undefined. */
export function monthNumberOf(word: string): number | undefined {
  const start = word.toLowerCase();
  return (start.length >= 3 && MONTH_NAMES.findIndex((name) => name.startsWith(start)) + 1) || undefined;
}
