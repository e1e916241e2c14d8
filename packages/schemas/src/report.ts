import * as z from 'zod';
import { messageSchema } from './messages';
import { identifier, requiredText } from './primitives';
import { paging } from './queries';

/** Of one winery or message. */
export const MOST_OPEN_REPORTS = 100;
export const REPORTED_ENOUGH = `This already has ${MOST_OPEN_REPORTS} reports waiting to be read.`;
export const LONGEST_REASON = 500;

export const reportInputSchema = z
  .object({
    wineryId: identifier.nullish(),
    messageId: identifier.nullish(),
    reason: requiredText(LONGEST_REASON),
  })
  .refine(({ wineryId, messageId }) => !wineryId !== !messageId, {
    path: ['wineryId'],
    message: 'Give either a wineryId or a messageId',
  });
export type ReportInput = z.input<typeof reportInputSchema>;

/** All that whoever reports is told. */
export const reportReceiptSchema = z.object({
  id: z.string(),
  /** For a message, the winery whose thread it is in. */
  wineryId: z.string(),
  messageId: z.string().nullable(),
  reason: z.string(),
  createdAt: z.string(),
});
export type ReportReceipt = z.infer<typeof reportReceiptSchema>;

export const reportSchema = reportReceiptSchema.extend({
  wineryName: z.string(),
  message: messageSchema
    .pick({ id: true, threadId: true, senderId: true, side: true, body: true, photoId: true, hidden: true })
    .extend({ senderEmail: z.string().nullable() })
    .nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportQuerySchema = z.object(paging);
export type ReportQuery = z.infer<typeof reportQuerySchema>;
