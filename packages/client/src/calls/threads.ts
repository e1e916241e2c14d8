import type {
  Conversation,
  ConversationQuery,
  Message,
  MessageInput,
  Page,
  Thread,
  ThreadQuery,
} from '@winery-guide/schemas';
import type { Send } from '../transport';
import { hiding, path } from './path';

export interface ThreadCalls {
  /** The caller's threads and their wineries' inboxes, newest first; or one winery's inbox. */
  list(query?: ThreadQuery): Promise<Page<Thread>>;
  start(wineryId: string): Promise<Thread>;
  /** The latest, oldest first. Marks the thread read for the caller's side. */
  messages(id: string, query?: ConversationQuery): Promise<Conversation>;
  send(id: string, message: MessageInput): Promise<Message>;
  setBlocking(id: string, blocking: boolean): Promise<Thread>;
  setMessageHidden(id: string, messageId: string, hidden: boolean): Promise<void>;
}

export const threadCalls = (send: Send): ThreadCalls => ({
  list: (params) => send('GET', '/threads', { params }),
  start: (wineryId) => send('POST', '/threads', { data: { wineryId } }),
  messages: (id, params) => send('GET', path`/threads/${id}/messages`, { params }),
  send: (id, data) => send('POST', path`/threads/${id}/messages`, { data }),
  setBlocking: (id, blocking) => send('POST', path`/threads/${id}/${blocking ? 'block' : 'unblock'}`),
  setMessageHidden: (id, messageId, hidden) =>
    send('POST', path`/threads/${id}/messages/${messageId}/${hiding(hidden)}`),
});
