import type { Conversation, Message, MessageInput, Page, Thread } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { hiding, path } from './path';

export interface ThreadCalls {
  /** The caller's threads and their wineries' inboxes, newest first; or one winery's inbox. */
  list(query?: { wineryId?: string }): Promise<Page<Thread>>;
  start(wineryId: string): Promise<Thread>;
  /** Oldest first. Marks the thread read for the caller's side. */
  messages(id: string): Promise<Conversation>;
  send(id: string, message: MessageInput): Promise<Message>;
  setMessageHidden(id: string, messageId: string, hidden: boolean): Promise<void>;
}

export const threadCalls = (send: Send): ThreadCalls => ({
  list: (params) => send('GET', '/threads', { params }),
  start: (wineryId) => send('POST', '/threads', { data: { wineryId } }),
  messages: (id) => send('GET', path`/threads/${id}/messages`),
  send: (id, data) => send('POST', path`/threads/${id}/messages`, { data }),
  setMessageHidden: (id, messageId, hidden) =>
    send('POST', path`/threads/${id}/messages/${messageId}/${hiding(hidden)}`),
});
