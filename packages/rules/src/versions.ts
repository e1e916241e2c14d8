export const STALE_EDIT = 'Someone else changed this after you opened it. Reload it to see their changes.';

/** Whether an editor loaded an older `updatedAt` than is stored. One who names none is never stale. */
export function isStale(loaded: string | null | undefined, stored: { updatedAt: string }): boolean {
  return loaded != null && Date.parse(loaded) < Date.parse(stored.updatedAt);
}

/** `now`, or just after `previous` if the clock has not passed it. */
export function versionAfter(previous: string | undefined, now: number): string {
  return new Date(Math.max(now, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}
