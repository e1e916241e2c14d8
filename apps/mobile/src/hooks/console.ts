import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@winery-guide/schemas';
import { PERSONAL, queryClient } from '@/lib/query-client';
import { useOnline } from '@/stores/connectivity';

// Drafts and hidden records are in these, so none of them is stored on the device.
export const CONSOLE = [PERSONAL, 'console'];

/** Waits for a write, then for the console to show it. Every other screen catches up behind. */
export async function written<T>(write: Promise<T>): Promise<T> {
  // A write that failed may have been carried out in part, or have lost only its answer.
  const result = await write.finally(() => void queryClient.invalidateQueries());
  await queryClient.refetchQueries({ queryKey: CONSOLE, type: 'active' }, { cancelRefetch: false });
  return result;
}

/** A list that comes whole. */
export function useConsoleList<T>(key: unknown[], load: () => Promise<Page<T>>): UseQueryResult<T[]> {
  return useQuery({ queryKey: [...CONSOLE, ...key], queryFn: async () => (await load()).items });
}

/** A list that comes a page at a time. */
export function useConsolePages<T>(
  key: unknown[],
  load: (cursor: string | undefined) => Promise<Page<T>>,
): UseInfiniteQueryResult<T[]> {
  return useInfiniteQuery({
    queryKey: [...CONSOLE, ...key],
    queryFn: ({ pageParam }) => load(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // The last search's rows stay until the next one's come, unless those will not.
    placeholderData: useOnline() ? keepPreviousData : undefined,
  });
}
