import * as z from 'zod';
import { LIMITS } from './limits';
import { needFilterSchema, needSchema } from './needs';
import { identifier, listOf, text } from './primitives';
import { paging } from './queries';
import { winerySchema, wineryStatusSchema } from './winery';

export const managedQuerySchema = z.object({
  q: text(100).optional(),
  status: wineryStatusSchema.optional(),
  needs: needFilterSchema.optional(),
  /** A winery's id: only those that come after it are listed, whether or not it still matches. */
  after: identifier.optional(),
  ...paging,
});
export type ManagedQuery = z.infer<typeof managedQuerySchema>;

export const managedWinerySchema = winerySchema
  .pick({ id: true, name: true, town: true, status: true, hoursConfirmedAt: true })
  .extend({ imported: z.boolean(), needs: z.array(needSchema) });
export type ManagedWinery = z.infer<typeof managedWinerySchema>;

export const managedCountsSchema = z.object({
  needs: z.record(needFilterSchema, z.int()),
  /** Those that `importedDrafts` would publish. */
  importedDrafts: z.int(),
});
export type ManagedCounts = z.infer<typeof managedCountsSchema>;

export const photoPlacingSchema = z.object({ first: z.boolean().default(false) });
export type PhotoPlacing = z.input<typeof photoPlacingSchema>;

export const TOO_MANY_PHOTOS = `A winery can have at most ${LIMITS.photosPerWinery} photos. Delete one first.`;

export const bulkPublishSchema = z.union([
  z.object({ ids: listOf(identifier, LIMITS.largestPage, 'wineries') }),
  z.object({ importedDrafts: z.literal(true) }),
]);
export type BulkPublish = z.infer<typeof bulkPublishSchema>;
