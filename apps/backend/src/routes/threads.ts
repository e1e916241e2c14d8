import {
  conversationQuerySchema,
  conversationSchema,
  messageInputSchema,
  messageSchema,
  pageOf,
  threadInputSchema,
  threadQuerySchema,
  threadSchema,
} from '@winery-guide/schemas';
import { readConversation, sendMessage, setMessageHidden } from '../controllers/messages';
import { getThread, listThreads, setBlocking, startThread } from '../controllers/threads';
import { HIDING, type Routes } from './route';

const BLOCKING = [
  { action: 'block', summary: 'Stop the other side from writing', blocking: true },
  { action: 'unblock', summary: 'Let the other side write again', blocking: false },
] as const;

export const threadRoutes: Routes = (route, services) => {
  route(
    'GET /threads',
    {
      summary: "The caller's threads and their wineries' inboxes, or one winery's inbox",
      access: 'signedIn',
      query: threadQuerySchema,
      returns: pageOf(threadSchema),
    },
    ({ caller, query }) => listThreads(services.db, caller, query),
  );

  route(
    'POST /threads',
    {
      summary: "Find or start the caller's thread with a winery",
      access: 'signedIn',
      body: threadInputSchema,
      returns: threadSchema,
      creates: true,
    },
    ({ caller, body }) => startThread(services, caller, body.wineryId),
  );

  route(
    'GET /threads/{threadId}/messages',
    {
      summary: "Read a thread's latest messages, marking it read for the caller's side",
      access: 'signedIn',
      query: conversationQuerySchema,
      returns: conversationSchema,
    },
    ({ caller, params, query }) => readConversation(services, caller, params.threadId, query),
  );

  route(
    'POST /threads/{threadId}/messages',
    {
      summary: 'Send a message',
      access: 'signedIn',
      guard: ({ caller, params }) => getThread(services.db, caller, params.threadId!),
      body: messageInputSchema,
      returns: messageSchema,
      creates: true,
    },
    ({ caller, params, body }) => sendMessage(services, caller, params.threadId, body),
  );

  for (const { action, summary, blocking } of BLOCKING) {
    route(
      `POST /threads/{threadId}/${action}`,
      { summary, access: 'signedIn', returns: threadSchema },
      ({ caller, params }) => setBlocking(services, caller, params.threadId, blocking),
    );
  }

  for (const { action, verb, hidden } of HIDING) {
    route(
      `POST /threads/{threadId}/messages/{messageId}/${action}`,
      { summary: `${verb} a message`, access: 'admin' },
      ({ params }) => setMessageHidden(services, params.threadId, params.messageId, hidden),
    );
  }
};
