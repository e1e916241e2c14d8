import * as z from 'zod';
import { LIMITS } from './limits';
import { identifier, listOf, text } from './primitives';
import { paging } from './queries';
import { winerySchema, wineryStatusSchema } from './winery';

export const managedQuerySchema = z.object({
  q: text(100).optional(),
  status: wineryStatusSchema.optional(),
  ...paging,
});
export type ManagedQuery = z.infer<typeof managedQuerySchema>;

export const managedWinerySchema = winerySchema
  .pick({ id: true, name: true, town: true, status: true })
  .extend({ imported: z.boolean() });
export type ManagedWinery = z.infer<typeof managedWinerySchema>;

export const bulkPublishSchema = z.union([
  z.object({ ids: listOf(identifier, LIMITS.largestPage, 'wineries') }),
  z.object({ importedDrafts: z.literal(true) }),
]);
export type BulkPublish = z.infer<typeof bulkPublishSchema>;
