import * as z from 'zod';
import { LIMITS } from './limits';
import { instant, latitude, longitude, text } from './primitives';

export const paging = {
  limit: z
    .int('Must be a whole number')
    .min(1, 'At least 1')
    .max(LIMITS.largestPage, `At most ${LIMITS.largestPage}`)
    .optional(),
  cursor: text(200).optional(),
};

export const wineryQuerySchema = z.object({
  lat: latitude.optional(),
  lng: longitude.optional(),
  /** A caller that rounds its position asks for a little more than it shows. */
  withinKm: z
    .number('Must be a number')
    .min(0, 'At least 0')
    .max(LIMITS.farthestNearbyKm, `At most ${LIMITS.farthestNearbyKm}`)
    .optional(),
  /** Only these wineries, separated by commas. */
  ids: text(65 * LIMITS.stopsPerTrail)
    .refine(
      (ids) => ids.split(',').length <= LIMITS.stopsPerTrail,
      `At most ${LIMITS.stopsPerTrail} wineries`,
    )
    .optional(),
  q: text(100).optional(),
  openNow: z.boolean().optional(),
  hasFood: z.boolean().optional(),
  eventsThisMonth: z.boolean().optional(),
  at: instant.optional(),
  ...paging,
});
export type WineryQuery = z.infer<typeof wineryQuerySchema>;
