import * as z from 'zod';
import { pointSchema, requiredText, text } from './primitives';

const LONGEST_ADDRESS = 350;
export const LONGEST_PLACE_NAME = 100;
export const MOST_SUGGESTIONS = 6;

export const placeSchema = pointSchema.extend({
  label: z.string(),
  /** Only `address` is a door. A `region` is a wine region, county, state or lake. */
  precision: z.enum(['address', 'street', 'town', 'postalCode', 'region']),
});
export type Place = z.infer<typeof placeSchema>;

export const geocodeQuerySchema = z.object({ q: requiredText(LONGEST_ADDRESS) });
export const geocodeResultSchema = placeSchema.extend({ alternatives: z.array(placeSchema) });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;

export const suggestionQuerySchema = z.object({ q: text(LONGEST_PLACE_NAME).default('') });
export const placeSuggestionSchema = pointSchema.extend({
  label: z.string(),
  kind: z.enum(['town', 'postalCode', 'wineRegion', 'county', 'state', 'lake']),
  /** Published wineries in the place, or by the lake. */
  wineries: z.int(),
  /** Those within 100 km. Given only for a place that has none of its own. */
  nearby: z.int().optional(),
});
export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;
export type PlaceKind = PlaceSuggestion['kind'];

/** The closest published winery's town and pin, however far away. */
export const nearestTownSchema = pointSchema.extend({ town: z.string(), distanceKm: z.number() });
export type NearestTown = z.infer<typeof nearestTownSchema>;
