import { TINY_JPEG } from '@winery-guide/client/testing';
import { EVERYONE, hiding, SIGNED_IN } from './who';

const IN_THREAD = { may: ['visitor', 'ownStaff', 'admin'], othersGet: 404 };

export const messages = () => ({
  'GET /threads': { may: SIGNED_IN },
  'POST /threads': { may: SIGNED_IN, body: ({ wineryId }) => ({ wineryId }) },
  'GET /threads/{threadId}/messages': IN_THREAD,
  'POST /threads/{threadId}/messages': { ...IN_THREAD, body: { body: 'Hello again' } },
  'POST /threads/{threadId}/block': IN_THREAD,
  'POST /threads/{threadId}/unblock': IN_THREAD,
  ...hiding('/threads/{threadId}/messages/{messageId}'),
  'POST /photos': { may: SIGNED_IN, body: { data: TINY_JPEG } },
  'GET /photos/{photoId}': { may: EVERYONE },
  ...hiding('/photos/{photoId}'),
});
