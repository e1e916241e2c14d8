import * as z from 'zod';
import { identifier, latitude, longitude } from './primitives';

/** Says where there are tiles of streets. */
export const tileIndexSchema = z.object({
  /** New whenever a region is stored. */
  version: z.string(),
  minZoom: z.int(),
  /** These tiles hold everything, and closer views enlarge them. */
  maxZoom: z.int(),
  regions: z.array(
    z.object({
      south: latitude,
      west: longitude,
      north: latitude,
      east: longitude,
      /** False for an extract of roads alone. */
      hasWater: z.boolean(),
    }),
  ),
});
export type TileIndex = z.output<typeof tileIndexSchema>;

export const tileQuerySchema = z.object({
  /** With the index's, the answer may be cached for good. */
  version: identifier.optional(),
});
