import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@winery-guide/client';
import { useEffect } from 'react';
import { queryClient } from './query-client';
import { readPage, removePages, writePages, type StoredKey } from './stored-pages';

/** Puts the device's copy into a query that has no data yet. However new, the server is still asked. */
export async function restore<T>(key: StoredKey): Promise<T | undefined> {
  const stored = queryClient.getQueryData(key) === undefined ? await readPage(key) : undefined;
  if (stored && queryClient.getQueryData(key) === undefined) {
    queryClient.setQueryData(key, stored.data, { updatedAt: stored.savedAt });
    void queryClient.invalidateQueries({ queryKey: key, exact: true, refetchType: 'none' });
  }
  return queryClient.getQueryData<T>(key);
}

type Entries = readonly (readonly [StoredKey, unknown])[];

function save(entries: Entries): void {
  void writePages(entries.map(([key, data]) => [key, { savedAt: Date.now(), data }]));
}

/** Puts data that arrived another way into its queries, and onto the device. */
export function keep(entries: Entries): void {
  for (const [key, data] of entries) queryClient.setQueryData(key, data);
  save(entries);
}

/** Corrects the device's copy, if it has one, without making it any fresher. */
export async function amend<T>(key: StoredKey, change: (data: T) => T): Promise<void> {
  await restore(key);
  const { data: before, dataUpdatedAt: savedAt = 0 } = queryClient.getQueryState<T>(key) ?? {};
  if (before === undefined) return;
  const data = replaceEqualDeep(before, change(before));
  if (data === before) return;
  queryClient.setQueryData(key, data, { updatedAt: savedAt });
  void writePages([[key, { savedAt, data }]]);
}

/** Drops every query whose key starts with this one, from memory and from the device. */
export function forget(key: StoredKey): Promise<void> {
  queryClient.removeQueries({ queryKey: key });
  return removePages(key);
}

/** Options for a query that shows the device's copy at once, then asks the server and keeps its answer. */
export function storedQuery<T>(
  queryKey: StoredKey,
  load: (signal: AbortSignal) => Promise<T>,
): { queryKey: StoredKey; queryFn(context: { signal: AbortSignal }): Promise<T> } {
  return {
    queryKey,
    async queryFn({ signal }) {
      await restore(queryKey);
      try {
        const data = await load(signal);
        // An answer that outlives its query, as after signing out, is not kept.
        if (!signal.aborted) save([[queryKey, data]]);
        return data;
      } catch (error) {
        if (hasStatus(error, 403, 404)) await removePages(queryKey);
        throw error;
      }
    },
  };
}

/** What the device holds for a stored query, without asking the server. */
export function useStoredCopy<T>(options: ReturnType<typeof storedQuery<T>>): UseQueryResult<T> {
  const { queryKey } = options;
  useEffect(() => void restore(queryKey), [queryKey]);
  return useQuery({ ...options, enabled: false });
}
