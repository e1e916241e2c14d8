import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { hasStatus } from '@winery-guide/client';
import { MINUTE_MS } from '@winery-guide/rules';
import type { Message } from '@winery-guide/schemas';
import { hapticTick } from '@/lib/device/haptics';
import { notify } from '@/lib/notices';
import { api } from '@/stores/api';
import { draftOf, editDraft, settleDraft, useDrafts, type Draft } from '@/stores/drafts';
import { reloadConversation } from './threads';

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
    if (hasStatus(error, 429) && error.waitMs) {
      useDrafts.setState({ sendAgainAt: Math.ceil((Date.now() + error.waitMs) / MINUTE_MS) * MINUTE_MS });
    }
    throw error;
  }
}

export function useSendDraft(threadId: string): UseMutationResult<Message, Error, Draft> {
  return useMutation({
    mutationFn: (draft) => post(threadId, draft),
    meta: { explainsNoAnswer: true },
    onMutate: () => void useDrafts.setState({ sendAgainAt: undefined }),
    onSuccess(posted, sent) {
      settleDraft(threadId, sent, posted);
      hapticTick();
      void reloadConversation(threadId, ({ items }) => ({
        items: items.some(({ id }) => id === posted.id) ? items : [...items, posted],
      }));
    },
    onError(error) {
      if (hasStatus(error, 403)) void reloadConversation(threadId);
    },
  });
}
