import * as z from 'zod';
import { LIMITS } from './limits';
import { identifier, latitude, listOf, longitude, pointSchema } from './primitives';

/** Stands in `wineryIds` for the place from which the visitor sets out. */
export const START_ID = 'start';

export const drivesQuerySchema = z.object({
  wineryIds: z
    .string('Required')
    .min(1, 'Required')
    .transform((ids) => ids.split(','))
    .pipe(listOf(identifier, LIMITS.stopsPerTrail, 'wineries')),
  /** With `lng`, adds a last row and column for `START_ID`. */
  lat: latitude.optional(),
  lng: longitude.optional(),
  lines: z.boolean().optional(),
});
export type DrivesQuery = z.output<typeof drivesQuerySchema>;

/** An estimate follows no known road, but keeps off lakes. The last two kinds have no time or distance. */
const driveKindSchema = z.enum(['road', 'estimate', 'noDrive', 'shoreInDoubt']);
export type DriveKind = z.infer<typeof driveKindSchema>;

/** The line of every drive in a table, with each stretch written once. One that is in no tree is straight. */
const driveLinesSchema = z.object({
  /**
   * Two junctions, and the encoded polyline from the first to the second. Of n stops, the one at index i
   * is left from junction i and reached at junction n + i.
   */
  stretches: z.array(z.tuple([z.int(), z.int(), z.string()])),
  /** The stretches of all drives from each stop. Index i is written -1 - i where it is driven backwards. */
  trees: z.array(z.array(z.int())),
});
export type DriveLines = z.infer<typeof driveLinesSchema>;

const figures = z.array(z.array(z.number().nullable()));

/** Square tables, from row to column, in the order of `wineryIds`. Parking is left out. */
export const drivesSchema = z.object({
  wineryIds: z.array(z.string()),
  /** The pins that the drives were found for. A winery that the caller may not see has none. */
  points: z.array(pointSchema.nullable()),
  minutes: figures,
  km: figures,
  kinds: z.array(z.array(driveKindSchema)),
  lines: driveLinesSchema.optional(),
});
export type Drives = z.infer<typeof drivesSchema>;

/** The drive along a trail's own order. */
export const courseSchema = z.object({
  /** Totals of the legs that have a drive. */
  minutes: z.number(),
  km: z.number(),
  /** One for each leg. */
  kinds: z.array(driveKindSchema),
  /** An encoded polyline for each leg, fit for a small drawing. It is empty where there is no drive. */
  lines: z.array(z.string()),
});
export type Course = z.infer<typeof courseSchema>;
