import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { MINUTE_MS, THREAD_MARKS } from '@winery-guide/rules';
import { LIMITS, type Conversation, type Message, type Page, type Thread } from '@winery-guide/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { PERSONAL, queryClient } from '@/lib/query-client';
import { storedQuery } from '@/lib/stored-query';
import { api } from '@/stores/api';
import { useUser } from '@/stores/session';
import { useWithOlder, type WithOlder } from './older';

const OPEN_THREAD_POLL_MS = 5000;
const LISTS_KEY = [PERSONAL, 'threads'];
const conversationKey = (id: string): string[] => [PERSONAL, 'conversation', id];

const reload = (queryKey: string[]): Promise<void> => queryClient.invalidateQueries({ queryKey });

/** Release 0.1.0 stored the bare list. */
type StoredThreads = Page<Thread> | Thread[];
const asPage = (stored: StoredThreads): Page<Thread> => (Array.isArray(stored) ? { items: stored } : stored);

export function isUnread(thread: Thread): boolean {
  return thread[THREAD_MARKS[thread.side].unread];
}

/** Who is at the other end. */
export function correspondent(thread: Thread): string {
  return thread.side === 'visitor' ? thread.wineryName : thread.userName;
}

/** The latest of the user's own threads and their wineries' inboxes, or of one winery's inbox. */
export function useLatestThreads(wineryId?: string): UseQueryResult<Page<Thread>> {
  return useQuery({
    ...storedQuery<StoredThreads>([...LISTS_KEY, wineryId ?? 'all'], () => api().threads.list({ wineryId })),
    select: asPage,
    enabled: useUser() !== null,
    staleTime: 0,
    refetchInterval: MINUTE_MS / 2,
  });
}

export function useThreadList(latest: Page<Thread>, wineryId?: string): WithOlder<Thread> {
  return useWithOlder(latest, (cursor) => api().threads.list({ wineryId, cursor }));
}

export function useUnreadCount(wineryId?: string): number {
  return useLatestThreads(wineryId).data?.items.filter(isUnread).length ?? 0;
}

function loadMessages(id: string, cursor?: string): Promise<Conversation> {
  return api().threads.messages(id, { limit: LIMITS.pageSize, cursor });
}

/** Loading a thread marks it read, so it is loaded only while it is in view. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const inView = useIsFocused();
  const signedIn = useUser() !== null;
  const query = useQuery({
    ...storedQuery(conversationKey(id), () => loadMessages(id)),
    enabled: inView && signedIn,
    staleTime: 0,
    refetchInterval: OPEN_THREAD_POLL_MS,
  });
  const { data } = query;
  useEffect(() => void reload(LISTS_KEY), [data]);
  return query;
}

const reversed = <List extends { items: Message[] }>(list: List): List => ({
  ...list,
  items: [...list.items].reverse(),
});

/** A conversation's messages, oldest first, as far back as the reader has asked. */
export function useTranscript(conversation: Conversation): WithOlder<Message> {
  const latest = useMemo(() => reversed(conversation), [conversation]);
  return reversed(
    useWithOlder(latest, (cursor) => loadMessages(conversation.thread.id, cursor).then(reversed)),
  );
}

/** Shows what a write is known to have changed, then asks for the rest. */
export function reloadConversation(
  id: string,
  known: (shown: Conversation) => Partial<Conversation> = () => ({}),
): Promise<void> {
  queryClient.setQueryData<Conversation>(
    conversationKey(id),
    (shown) => shown && { ...shown, ...known(shown) },
  );
  return reload(conversationKey(id));
}

export function useBlocking(id: string): UseMutationResult<Thread, Error, boolean> {
  return useMutation({
    mutationFn: (blocking) => api().threads.setBlocking(id, blocking),
    onSuccess: (thread) => void reloadConversation(id, () => ({ thread })),
  });
}

export function useStartThread(): UseMutationResult<Thread, Error, string> {
  return useMutation({ mutationFn: (wineryId) => api().threads.start(wineryId) });
}

export function useHideMessage({ id, threadId }: Message): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: (hidden) => api().threads.setMessageHidden(threadId, id, hidden),
    onSuccess: () => reloadConversation(threadId),
  });
}
