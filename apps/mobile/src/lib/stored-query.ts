import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@winery-guide/client';
import { useEffect } from 'react';
import { cacheShelf } from './device/cache-shelf';
import { queryClient } from './query-client';

export type StoredKey = readonly string[];

interface Stored<T> {
  savedAt: number;
  data: T;
}

// The last slash keeps one key from being the start of another.
const shelfKey = (key: StoredKey): string => `v1/${key.map(encodeURIComponent).join('/')}/`;

// The cache is a convenience: a full or unreadable one must not fail a read that the server can answer.
const ignore = (): undefined => undefined;

const reading = new Map<string, Promise<Stored<unknown> | undefined>>();

function readOnce(name: string): Promise<Stored<unknown> | undefined> {
  const read = reading.get(name) ?? cacheShelf.read<Stored<unknown>>(name).catch(ignore);
  reading.set(name, read);
  return read.finally(() => reading.delete(name));
}

/** Puts the device's copy into a query that has no data yet. However new, the server is still asked. */
export async function restore(key: StoredKey): Promise<void> {
  if (queryClient.getQueryData(key) !== undefined) return;
  const stored = await readOnce(shelfKey(key));
  if (stored && queryClient.getQueryData(key) === undefined) {
    queryClient.setQueryData(key, stored.data, { updatedAt: stored.savedAt });
    void queryClient.invalidateQueries({ queryKey: key, exact: true, refetchType: 'none' });
  }
}

function save(key: StoredKey, data: unknown): Promise<void> {
  return cacheShelf.write(shelfKey(key), { savedAt: Date.now(), data }).catch(ignore);
}

/** Puts data that arrived another way into a query, and onto the device. */
export function keep(key: StoredKey, data: unknown): Promise<void> {
  queryClient.setQueryData(key, data);
  return save(key, data);
}

/** Drops every query whose key starts with this one, from memory and from the device. */
export async function forget(key: StoredKey): Promise<void> {
  queryClient.removeQueries({ queryKey: key });
  await cacheShelf.removeAll(shelfKey(key)).catch(ignore);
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
        if (!signal.aborted) void save(queryKey, data);
        return data;
      } catch (error) {
        if (hasStatus(error, 403, 404)) await cacheShelf.removeAll(shelfKey(queryKey)).catch(ignore);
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
