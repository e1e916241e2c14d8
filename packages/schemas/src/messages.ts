import * as z from 'zod';
import { identifier, pageOf, text } from './primitives';
import { paging } from './queries';

export const DELETED_USER = 'Deleted user';

const side = z.enum(['visitor', 'winery']);
export type ThreadSide = z.infer<typeof side>;

export const threadInputSchema = z.object({ wineryId: identifier });

export const threadQuerySchema = threadInputSchema.partial().extend(paging);
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const threadSchema = z.object({
  id: z.string(),
  /** Null once the visitor has deleted their account. */
  userId: z.string().nullable(),
  userName: z.string(),
  wineryId: z.string(),
  wineryName: z.string(),
  /** The side that the caller is on. */
  side,
  lastMessageAt: z.string(),
  /** The start of the last message, or empty. */
  preview: z.string(),
  unreadForStaff: z.boolean(),
  unreadForUser: z.boolean(),
  blockedByVisitor: z.boolean(),
  blockedByWinery: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

export const messageInputSchema = z
  .object({ body: text(2000).default(''), photoId: identifier.nullish(), clientId: identifier.nullish() })
  .refine(({ body, photoId }) => body !== '' || Boolean(photoId), {
    path: ['body'],
    message: 'Write a message or add a photo',
  });
export type MessageInput = z.input<typeof messageInputSchema>;

export const messageSchema = z.object({
  id: z.string(),
  threadId: z.string(),
  senderId: z.string().nullable(),
  senderName: z.string(),
  side,
  /** Empty, like the photo, in a hidden message unless an administrator asks. */
  body: z.string(),
  photoId: z.string().nullable(),
  hidden: z.boolean(),
  sentAt: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const conversationQuerySchema = z.object(paging);
export type ConversationQuery = z.infer<typeof conversationQuerySchema>;

/** The latest messages, oldest first. `nextCursor` leads to earlier ones. */
export const conversationSchema = pageOf(messageSchema).extend({
  thread: threadSchema,
  /** The winery has no staff who could answer. */
  unstaffed: z.boolean(),
});
export type Conversation = z.infer<typeof conversationSchema>;
