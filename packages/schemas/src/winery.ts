import * as z from 'zod';
import { openingSchema } from './hours';
import { LIMITS } from './limits';
import {
  identifier,
  labels,
  latitude,
  listOf,
  loadedVersion,
  longitude,
  requiredText,
  retryKey,
  text,
} from './primitives';
import { recordSchema, SECTIONS, WINE_KINDS, type Section, type SectionRecord } from './sections';

export const SUGGESTED_TAGS = ['hidden gem', 'local favourite'] as const;

const webAddress = z.url({ protocol: /^https?$/, hostname: /\./ });
const website = text(300)
  .overwrite((typed) => (typed === '' || /^[a-z][a-z\d+-]*:(?!\d)/i.test(typed) ? typed : `https://${typed}`))
  .refine((address) => address === '' || webAddress.safeParse(address).success, 'Enter a web address');

const profile = {
  name: requiredText(80),
  description: text(2000).default(''),
  address: text(200).default(''),
  town: text(120).default(''),
  postalCode: text(20).default(''),
  phone: text(40).nullish(),
  website: website.nullish(),
  tags: labels(40, 'tags'),
};

export const wineryInputSchema = z
  .object({
    ...profile,
    ...loadedVersion,
    ...retryKey,
    /** Without coordinates a placed pin stays where it is; otherwise the address is geocoded. */
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    /** Left out, the photos stay as they are. */
    photoIds: listOf(identifier, LIMITS.photosPerWinery, 'photos').nullish(),
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ['lat'],
    message: 'Give both latitude and longitude, or neither',
  });
export type WineryInput = z.input<typeof wineryInputSchema>;

export const wineryStatusSchema = z.enum(['draft', 'published', 'hidden']);
export type WineryStatus = z.infer<typeof wineryStatusSchema>;

export const winerySchema = z.object({
  id: z.string(),
  ...profile,
  lat: latitude,
  lng: longitude,
  /** The pin marks the street, town or postal code, not the door. */
  approximate: z.boolean(),
  timezone: z.string(),
  photoIds: z.array(z.string()),
  /** For staff only: those of `photoIds` that an administrator has hidden. */
  hiddenPhotoIds: z.array(z.string()).optional(),
  status: wineryStatusSchema,
  /** When its staff last saved its hours, or said that they are still right. */
  hoursConfirmedAt: z.string().nullish(),
  updatedAt: z.string(),
});
export type Winery = z.infer<typeof winerySchema>;

const sectionLists = Object.fromEntries(
  SECTIONS.map((section) => [section, z.array(recordSchema(section))]),
) as { [S in Section]: z.ZodArray<z.ZodType<SectionRecord<S>>> };

export const wineryDetailSchema = winerySchema.extend({
  opening: openingSchema,
  ...sectionLists,
});
export type WineryDetail = z.infer<typeof wineryDetailSchema>;

/** A list row, with all that the phone needs to label, search and filter it offline. */
export const winerySummarySchema = winerySchema
  .pick({
    id: true,
    name: true,
    address: true,
    town: true,
    postalCode: true,
    lat: true,
    lng: true,
    approximate: true,
    timezone: true,
    phone: true,
    website: true,
    tags: true,
    status: true,
    hoursConfirmedAt: true,
  })
  .extend({
    rooms: sectionLists.rooms,
    wineNames: z.array(z.string()),
    wineTypes: z.array(z.enum(WINE_KINDS)),
    hasFood: z.boolean(),
    eventTimes: z.array(z.object({ startsAt: z.string(), endsAt: z.string() })),
  });
export type WinerySummary = z.infer<typeof winerySummarySchema>;

export const wineryListingSchema = winerySummarySchema.extend({
  distanceKm: z.number().nullable(),
  opening: openingSchema,
});
export type WineryListing = z.infer<typeof wineryListingSchema>;
