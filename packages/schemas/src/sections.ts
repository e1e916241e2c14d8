import * as z from 'zod';
import { scheduleSchema } from './hours';
import { LIMITS } from './limits';
import {
  calendarDate,
  cents,
  instant,
  labels,
  listOf,
  loadedVersion,
  retryKey,
  requiredText,
  text,
  timeZoneName,
} from './primitives';

export const WINE_KINDS = ['red', 'white', 'rosé', 'sparkling', 'dessert', 'other'] as const;
const ABV_RANGE = 'ABV must be between 0.5 and 25';

const name = requiredText(120);
const description = text(2000).default('');

const room = scheduleSchema.extend({
  name,
  hoursNote: text(500).nullish(),
  feeCents: cents.nullish(),
  feeNote: text(300).nullish(),
  currency: text(3)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Enter a currency code, such as USD')
    .default('USD'),
});

const wine = z.object({
  name,
  vintage: z.int('Enter a year').min(1800, 'Enter a year').max(2200, 'Enter a year').nullish(),
  type: z.enum(WINE_KINDS, `Choose one of: ${WINE_KINDS.join(', ')}`),
  characteristics: labels(60, 'characteristics'),
  abv: z
    .number('Enter the alcohol content')
    .min(0.5, ABV_RANGE)
    .max(25, ABV_RANGE)
    .refine((abv) => Math.round(abv * 10) / 10 === abv, 'Use one decimal, such as 13.5'),
  description,
});

const club = z.object({
  name,
  benefits: listOf(requiredText(200), 30, 'benefits').default([]),
  shipmentsPerYear: z.int('Enter a whole number').min(0, 'From 0 to 52').max(52, 'From 0 to 52').nullish(),
  priceNote: text(300).default(''),
});

const event = z
  .object({
    title: name,
    startsAt: instant,
    endsAt: instant,
    timezone: timeZoneName,
    priceNote: text(300).nullish(),
    description,
  })
  .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
    path: ['endsAt'],
    message: 'The end must come after the start',
  });

const foodItem = z.object({
  name,
  description: text(2000).nullish(),
  priceCents: cents.nullish(),
  category: text(60).default(''),
});

const activity = z.object({ name, description });

const offer = z
  .object({ title: name, terms: description, validFrom: calendarDate, validTo: calendarDate })
  .refine(({ validFrom, validTo }) => validTo >= validFrom, {
    path: ['validTo'],
    message: 'The last day cannot come before the first',
  });

/** What staff enter for a record of each section. */
export const sectionSchemas = {
  rooms: room,
  wines: wine,
  clubs: club,
  events: event,
  food: foodItem,
  activities: activity,
  offers: offer,
};
export type Section = keyof typeof sectionSchemas;
export const SECTIONS = Object.keys(sectionSchemas) as Section[];

export function sectionLimit(section: Section): number {
  return section === 'rooms' ? LIMITS.roomsPerWinery : LIMITS.recordsPerSection;
}

export const versionSchema = z.object(loadedVersion);
export const retrySchema = z.object(retryKey);

export const recordStampSchema = z.object({
  id: z.string(),
  wineryId: z.string(),
  updatedAt: z.string(),
  /** Present, for staff only, on a record that an administrator has hidden. */
  hidden: z.boolean().optional(),
});

export type SectionInput<S extends Section = Section> = z.input<(typeof sectionSchemas)[S]> &
  z.input<typeof versionSchema> &
  z.input<typeof retrySchema>;
export type SectionRecord<S extends Section = Section> = z.output<(typeof sectionSchemas)[S]> &
  z.infer<typeof recordStampSchema>;
export type SectionLists = { [S in Section]: SectionRecord<S>[] };

export type TastingRoom = SectionRecord<'rooms'>;
export type Wine = SectionRecord<'wines'>;
export type WineClub = SectionRecord<'clubs'>;
export type WineryEvent = SectionRecord<'events'>;
export type FoodItem = SectionRecord<'food'>;
export type Activity = SectionRecord<'activities'>;
export type Offer = SectionRecord<'offers'>;

export function recordSchema<S extends Section>(section: S): z.ZodType<SectionRecord<S>> {
  const fields = { ...sectionSchemas[section].shape, ...recordStampSchema.shape };
  return z.object(fields) as unknown as z.ZodType<SectionRecord<S>>;
}

export function bySection(recordsOf: (section: Section) => SectionRecord[]): SectionLists {
  return Object.fromEntries(SECTIONS.map((section) => [section, recordsOf(section)])) as SectionLists;
}

/** What a section's schema gives the fields that a record leaves out. */
export function defaultsOf(section: Section): Record<string, unknown> {
  const defaults: Record<string, unknown> = {};
  for (const [name, field] of Object.entries<z.ZodType>(sectionSchemas[section].shape)) {
    if (field.type === 'default') defaults[name] = (field as z.ZodDefault).def.defaultValue;
  }
  return defaults;
}
