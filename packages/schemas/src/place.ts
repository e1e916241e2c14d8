import * as z from 'zod';
import { pointSchema } from './primitives';

export const placeSchema = pointSchema.extend({
  label: z.string(),
  precision: z.enum(['address', 'town', 'postalCode']),
});
export type Place = z.infer<typeof placeSchema>;

export const geocodeResultSchema = placeSchema.extend({ alternatives: z.array(placeSchema) });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

/** The closest published winery's town and pin, however far away. */
export const nearestTownSchema = pointSchema.extend({ town: z.string(), distanceKm: z.number() });
export type NearestTown = z.infer<typeof nearestTownSchema>;
