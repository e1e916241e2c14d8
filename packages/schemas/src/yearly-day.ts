import * as z from 'zod';
import { LAST } from './minutes';
import { calendarDate, listOf, requiredText } from './primitives';

export const MOST_LISTED_DATES = 40;
const MOST_OFFSET_DAYS = 70;

export const weekdayNumber = z.int().min(0).max(6);
export const monthNumber = z.int().min(1).max(12);
// Checked in a leap year, so that 29 February may be named.
export const monthAndDay = z
  .string()
  .refine((value) => calendarDate.safeParse(`2000-${value}`).success, 'Enter a day as MM-DD');

const common = {
  name: requiredText(80).nullish(),
  /** Days after the day that the rule gives, or before it if negative. */
  offset: z.int().min(-MOST_OFFSET_DAYS).max(MOST_OFFSET_DAYS).nullish(),
};

/** A day that comes once a year. It holds its own rule, so that a phone needs no holiday table to find it. */
export const yearlyDaySchema = z.discriminatedUnion('kind', [
  z.object({ ...common, kind: z.literal('date'), date: monthAndDay }),
  z.object({
    ...common,
    kind: z.literal('weekday'),
    month: monthNumber,
    weekday: weekdayNumber,
    nth: z.literal([1, 2, 3, 4, LAST], 'From 1 to 4, or -1 for the last'),
  }),
  // The first such weekday on or after the date.
  z.object({ ...common, kind: z.literal('weekdayFrom'), date: monthAndDay, weekday: weekdayNumber }),
  z.object({ ...common, kind: z.literal(['easter', 'orthodoxEaster']) }),
  // For days that follow another calendar, such as the moon's.
  z.object({ ...common, kind: z.literal('listed'), dates: listOf(calendarDate, MOST_LISTED_DATES, 'dates') }),
]);
export type YearlyDay = z.infer<typeof yearlyDaySchema>;

export const holidaySchema = yearlyDaySchema.and(z.object({ name: z.string() }));
export type Holiday = z.infer<typeof holidaySchema>;

/** A country's public holidays, and those of its zones in which the guide has a winery. */
export const countryHolidaysSchema = z.object({
  country: z.string(),
  timezones: z.array(z.string()),
  holidays: z.array(holidaySchema),
});
export type CountryHolidays = z.infer<typeof countryHolidaysSchema>;
