import * as z from 'zod';
import { LIMITS } from './limits';
import { LAST, minutesUntil } from './minutes';
import { calendarDate, listOf, requiredText } from './primitives';
import { monthAndDay, monthNumber, weekdayNumber, yearlyDaySchema } from './yearly-day';

const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
export const clockTime = z.string().regex(CLOCK_TIME, 'Enter a time as HH:mm');

export const HOURS_LIMITS = { dateHours: 400, holidays: 40, monthlyDays: 20, writtenLength: 1000 } as const;

const hoursFields = z.object({
  open: clockTime.nullish(),
  close: clockTime.nullish(),
  breakStart: clockTime.nullish(),
  breakEnd: clockTime.nullish(),
  byAppointment: z.boolean().nullish(),
  /** The room may or may not open, and visitors are told to call ahead. */
  inDoubt: z.boolean().nullish(),
});
/** One day's hours. With nothing set, the day is closed. */
export type Hours = z.infer<typeof hoursFields>;

function dayFault(hours: Hours): [keyof Hours, string] | undefined {
  const { open, close, breakStart, breakEnd, byAppointment, inDoubt } = hours;
  if (inDoubt && (open || byAppointment)) return ['inDoubt', 'A day in doubt has no hours or appointments'];
  if (open && !close) return ['close', 'Enter a closing time'];
  if (close && !open) return ['open', 'Enter an opening time'];
  if (open && open === close && open !== '00:00') {
    return ['close', 'Must differ from the opening time. For all day, use midnight to midnight'];
  }
  if (!breakStart && !breakEnd) return undefined;
  if (!breakStart) return ['breakStart', 'Enter when the break starts'];
  if (!breakEnd) return ['breakEnd', 'Enter when the break ends'];
  if (!open || !close) return ['breakStart', 'A break needs opening hours'];
  const inside = minutesUntil(open, breakStart) < minutesUntil(open, breakEnd);
  if (!inside || minutesUntil(open, breakEnd) >= minutesUntil(open, close)) {
    return ['breakEnd', 'The break must fall within the opening hours'];
  }
  return undefined;
}

function checkDay(hours: Hours, context: z.RefinementCtx): void {
  const fault = dayFault(hours);
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
}

export const hoursSchema = hoursFields.superRefine(checkDay);

export const dayHoursSchema = z.object({ day: weekdayNumber, ...hoursFields.shape }).superRefine(checkDay);
export type DayHours = z.infer<typeof dayHoursSchema>;

export const weekSchema = z
  .array(dayHoursSchema)
  .refine(
    (week) => week.length === 7 && new Set(week.map(({ day }) => day)).size === 7,
    'Give each of the 7 days once; day 0 is Sunday',
  );

export const seasonSchema = z.object({ from: monthAndDay, to: monthAndDay, hours: weekSchema });
export type Season = z.infer<typeof seasonSchema>;

const seasonEnd = yearlyDaySchema.refine(
  ({ kind }) => kind !== 'listed',
  'A season cannot start or end on this holiday',
);
export const movingSeasonSchema = z.object({ from: seasonEnd, to: seasonEnd, hours: weekSchema });
export type MovingSeason = z.infer<typeof movingSeasonSchema>;

export const dateHoursSchema = z.object({ date: calendarDate, ...hoursFields.shape }).superRefine(checkDay);
export type DateHours = z.infer<typeof dateHoursSchema>;

export const holidayHoursSchema = z
  .object({ on: yearlyDaySchema, ...hoursFields.shape })
  .superRefine(checkDay);
export type HolidayHours = z.infer<typeof holidayHoursSchema>;

/** Such as the second Saturday, of every month or only of those in `months`. */
export const monthlyDaySchema = z
  .object({
    nth: z.literal([1, 2, 3, 4, 5, LAST], 'From 1 to 5, or -1 for the last'),
    weekday: weekdayNumber,
    /** `nth` then counts Saturdays, and this is the weekday nearest to that one. */
    ofWeekend: z.boolean().nullish(),
    months: listOf(monthNumber, 12, 'months').min(1, 'Choose a month').nullish(),
    ...hoursFields.shape,
  })
  .superRefine(checkDay);
export type MonthlyDay = z.infer<typeof monthlyDaySchema>;

/** What was changed for the whole winery on one date, which the server keeps so that each part can be undone. */
const dateChangeSchema = z.object({
  date: calendarDate,
  closed: z.boolean().optional(),
  closesAt: clockTime.optional(),
  hours: hoursSchema.optional(),
  /** The room's own hours for that date, from before. */
  replaced: hoursSchema.optional(),
});
export type DateChange = z.infer<typeof dateChangeSchema>;

/** The part of a tasting room that decides when it is open. */
export const scheduleSchema = z.object({
  hours: weekSchema,
  closedDates: listOf(calendarDate, LIMITS.closedDatesPerRoom, 'closed dates').default([]),
  seasons: listOf(seasonSchema, LIMITS.seasonsPerRoom, 'seasons').nullish(),
  movingSeasons: listOf(movingSeasonSchema, LIMITS.seasonsPerRoom, 'seasons').nullish(),
  monthlyDays: listOf(monthlyDaySchema, HOURS_LIMITS.monthlyDays, 'monthly days').nullish(),
  holidays: listOf(holidayHoursSchema, HOURS_LIMITS.holidays, 'holidays').nullish(),
  dateHours: listOf(dateHoursSchema, HOURS_LIMITS.dateHours, 'dates with their own hours')
    .refine((days) => new Set(days.map(({ date }) => date)).size === days.length, 'Give each date once')
    .nullish(),
  dateChanges: listOf(dateChangeSchema, HOURS_LIMITS.dateHours, 'changed dates').nullish(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const openingSchema = z.object({
  state: z.enum(['open', 'closed', 'appointment', 'unknown']),
  changesAt: z.string().nullable(),
});
export type OpeningState = z.infer<typeof openingSchema>['state'];

export const earlyClosingSchema = z.object({ close: clockTime });

export const writtenHoursSchema = z.object({ text: requiredText(HOURS_LIMITS.writtenLength) });
export const hoursAsReadSchema = scheduleSchema.extend({ hoursNote: z.string().nullish() });
export type HoursAsRead = z.infer<typeof hoursAsReadSchema>;
