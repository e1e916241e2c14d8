import {
  conversationSchema,
  messageInputSchema,
  messageSchema,
  pageOf,
  threadInputSchema,
  threadSchema,
} from '@winery-guide/schemas';
import { readConversation, sendMessage, setMessageHidden } from '../controllers/messages';
import { getThread, listThreads, startThread } from '../controllers/threads';
import { HIDING, type Routes } from './route';

export const threadRoutes: Routes = (route, services) => {
  route(
    'GET /threads',
    {
      summary: "The caller's threads and their wineries' inboxes, or one winery's inbox",
      access: 'signedIn',
      query: threadInputSchema.partial(),
      returns: pageOf(threadSchema),
    },
    ({ caller, query }) => listThreads(services.db, caller, query.wineryId),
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
      summary: "Read a thread, marking it read for the caller's side",
      access: 'signedIn',
      returns: conversationSchema,
    },
    ({ caller, params }) => readConversation(services, caller, params.threadId),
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

  for (const { action, verb, hidden } of HIDING) {
    route(
      `POST /threads/{threadId}/messages/{messageId}/${action}`,
      { summary: `${verb} a message`, access: 'admin' },
      ({ params }) => setMessageHidden(services, params.threadId, params.messageId, hidden),
    );
  }
};
