import type { Message } from '@winery-guide/schemas';
import { randomUUID } from 'expo-crypto';
import type { PickedPhoto } from '@/lib/device/photo';
import { persistedStore } from './persisted';

export interface Draft {
  /** Stays the same through edits and retries, so that the server posts a draft once at most. */
  clientId: string;
  body: string;
  /** `id` is there once the photo has been uploaded. */
  photo?: PickedPhoto & { id?: string };
}

interface Drafts {
  /** Who wrote them. */
  userId?: string;
  byThread: Record<string, Draft>;
  /** When the limit of messages an hour lets them send again. */
  sendAgainAt?: number;
}

// A photo is too large to store at every keystroke, so only the words survive a restart.
export const useDrafts = persistedStore<Drafts>('drafts', { byThread: {} }, ({ byThread, ...rest }) => ({
  ...rest,
  byThread: Object.fromEntries(Object.entries(byThread).map(([id, { photo, ...words }]) => [id, words])),
}));

export function discardDrafts(): void {
  useDrafts.setState(useDrafts.getInitialState(), true);
}

/** Makes the drafts this person's, after discarding any that someone else left. */
export function claimDrafts(userId: string): void {
  if ((useDrafts.getState().userId ?? userId) !== userId) discardDrafts();
  useDrafts.setState({ userId });
}

export function draftOf(threadId: string): Draft | undefined {
  return useDrafts.getState().byThread[threadId];
}

/** An emptied draft is gone, and what is typed next is a new one. */
export function editDraft(threadId: string, change: Partial<Draft>): void {
  const { [threadId]: before = { clientId: randomUUID(), body: '' }, ...others } =
    useDrafts.getState().byThread;
  const draft = { ...before, ...change };
  useDrafts.setState({ byThread: draft.body || draft.photo ? { ...others, [threadId]: draft } : others });
}

/** Takes out of a draft what the server has posted of it. Anything else stays, as a new draft. */
export function settleDraft(threadId: string, sent: Draft, posted: Message): void {
  const draft = draftOf(threadId);
  if (draft?.clientId !== sent.clientId) return;
  const wordsPosted = posted.body === sent.body.trim() && draft.body.startsWith(sent.body);
  editDraft(threadId, {
    clientId: randomUUID(),
    body: wordsPosted ? draft.body.slice(sent.body.length).trimStart() : draft.body,
    photo: draft.photo?.id === posted.photoId ? undefined : draft.photo,
  });
}
