import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { hasStatus } from '@winery-guide/client';
import { MINUTE_MS } from '@winery-guide/rules';
import type { Conversation, Message, Thread } from '@winery-guide/schemas';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { api } from '@/stores/api';
import { hapticTick } from '@/lib/device/haptics';
import { notify } from '@/lib/notices';
import { PERSONAL, queryClient } from '@/lib/query-client';
import { storedQuery } from '@/lib/stored-query';
import { draftOf, editDraft, settleDraft, type Draft } from '@/stores/drafts';
import { useUser } from '@/stores/session';

const OPEN_THREAD_POLL_MS = 5000;
const LISTS_KEY = [PERSONAL, 'threads'];
const conversationKey = (id: string): string[] => [PERSONAL, 'conversation', id];

const reload = (queryKey: string[]): Promise<void> => queryClient.invalidateQueries({ queryKey });

export function isUnread(thread: Thread): boolean {
  return thread.side === 'visitor' ? thread.unreadForUser : thread.unreadForStaff;
}

/** Who is at the other end. */
export function correspondent(thread: Thread): string {
  return thread.side === 'visitor' ? thread.wineryName : thread.userName;
}

/** The user's own threads with their wineries' inboxes, or one winery's inbox. */
export function useThreads(wineryId?: string): UseQueryResult<Thread[]> {
  return useQuery({
    ...storedQuery(
      [...LISTS_KEY, wineryId ?? 'all'],
      async () => (await api().threads.list({ wineryId })).items,
    ),
    enabled: useUser() !== null,
    staleTime: 0,
    refetchInterval: MINUTE_MS / 2,
  });
}

export function useUnreadCount(): number {
  return useThreads().data?.filter(isUnread).length ?? 0;
}

/** Loading a thread marks it read, so it is loaded only while it is in view. */
export function useConversation(id: string): UseQueryResult<Conversation> {
  const inView = useIsFocused();
  const signedIn = useUser() !== null;
  const query = useQuery({
    ...storedQuery(conversationKey(id), () => api().threads.messages(id)),
    enabled: inView && signedIn,
    staleTime: 0,
    refetchInterval: OPEN_THREAD_POLL_MS,
  });
  const { data } = query;
  useEffect(() => void reload(LISTS_KEY), [data]);
  return query;
}

export function useStartThread(): UseMutationResult<Thread, Error, string> {
  return useMutation({ mutationFn: (wineryId) => api().threads.start(wineryId) });
}

async function post(threadId: string, { clientId, body, photo }: Draft): Promise<Message> {
  const rememberUpload = (id: string | undefined): void => {
    if (photo && draftOf(threadId)?.photo?.uri === photo.uri)
      editDraft(threadId, { photo: { ...photo, id } });
  };
  const photoId = photo && (photo.id ?? (await api().photos.upload(photo.base64)).id);
  rememberUpload(photoId);
  try {
    const posted = await api().threads.send(threadId, { body, photoId, clientId });
    if (posted.body !== body.trim() || posted.photoId !== (photoId ?? null)) {
      notify('Your first try did arrive. What you changed since is still here to send.');
    }
    return posted;
  } catch (error) {
    // The server drops an upload that stays unused for a day.
    if (hasStatus(error, 422) && error.fields.photoId) rememberUpload(undefined);
    throw error;
  }
}

export function useSendDraft(threadId: string): UseMutationResult<Message, Error, Draft> {
  const queryKey = conversationKey(threadId);
  return useMutation({
    mutationFn: (draft) => post(threadId, draft),
    meta: { explainsNoAnswer: true },
    onSuccess(posted, sent) {
      settleDraft(threadId, sent, posted);
      hapticTick();
      queryClient.setQueryData<Conversation>(queryKey, (shown) =>
        !shown || shown.items.some(({ id }) => id === posted.id)
          ? undefined
          : { ...shown, items: [...shown.items, posted] },
      );
      void reload(queryKey);
    },
  });
}

export function useHideMessage({ id, threadId }: Message): UseMutationResult<void, Error, boolean> {
  return useMutation({
    mutationFn: (hidden) => api().threads.setMessageHidden(threadId, id, hidden),
    onSuccess: () => reload(conversationKey(threadId)),
  });
}
