import * as z from 'zod';
import { courseSchema, drivesSchema } from './drives';
import { LIMITS } from './limits';
import { identifier, listOf, loadedVersion, requiredText, retryKey, text } from './primitives';
import { paging } from './queries';
import { wineryDetailSchema, winerySummarySchema } from './winery';

const offeringNote = text(500).default('');
const trailFields = {
  name: requiredText(80),
  description: text(2000).default(''),
  status: z.enum(['draft', 'published'], 'Choose draft or published').default('draft'),
};

export const trailInputSchema = z.object({
  ...trailFields,
  ...loadedVersion,
  ...retryKey,
  stops: listOf(z.object({ wineryId: identifier, offeringNote }), LIMITS.stopsPerTrail, 'stops')
    .refine(
      (stops) => new Set(stops.map((stop) => stop.wineryId)).size === stops.length,
      'A winery can appear only once in a trail',
    )
    .default([]),
  /** A stop that visitors cannot see is kept when `stops` leaves it out, unless it is named here. */
  removedWineryIds: listOf(identifier, LIMITS.stopsPerTrail, 'stops').nullish(),
});
export type TrailInput = z.input<typeof trailInputSchema>;

export const stopNoteSchema = z.object({ offeringNote });

export const trailQuerySchema = z.object({ wineryId: identifier.optional(), ...paging });
export type TrailQuery = z.infer<typeof trailQuerySchema>;

const storedTrail = z.object({ id: z.string(), ...trailFields, updatedAt: z.string() });
const storedStop = z.object({ wineryId: z.string(), order: z.int(), offeringNote });

export const trailListingSchema = storedTrail.extend({
  stops: z.array(storedStop.extend({ winery: winerySummarySchema })),
  /** Along the stops that visitors see. Left out if the roads could not be asked. */
  course: courseSchema.optional(),
});
export type TrailListing = z.infer<typeof trailListingSchema>;

/** Carries each stop's whole winery, so that one request readies a trail for a day offline. */
export const trailSchema = storedTrail.extend({
  stops: z.array(
    storedStop.extend({
      winery: wineryDetailSchema,
      /** The trail was too large to carry this winery's sections, other than its rooms. */
      abridged: z.literal(true).optional(),
    }),
  ),
  /** Between the stops that visitors see. Left out if the roads could not be asked. */
  drives: drivesSchema.optional(),
});
export type Trail = z.infer<typeof trailSchema>;
export type TrailStop = Trail['stops'][number];
