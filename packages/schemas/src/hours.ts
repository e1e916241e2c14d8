import * as z from 'zod';
import { LIMITS } from './limits';
import { minutesUntil } from './minutes';
import { calendarDate, listOf } from './primitives';

const CLOCK_TIME = /^([01]\d|2[0-3]):[0-5]\d$/;
const clockTime = z.string().regex(CLOCK_TIME, 'Enter a time as HH:mm');
// Checked in a leap year, so that a season may name 29 February.
const monthAndDay = z
  .string()
  .refine((value) => calendarDate.safeParse(`2000-${value}`).success, 'Enter a day as MM-DD');

const dayFields = z.object({
  day: z.int().min(0).max(6),
  open: clockTime.nullish(),
  close: clockTime.nullish(),
  breakStart: clockTime.nullish(),
  breakEnd: clockTime.nullish(),
  byAppointment: z.boolean().nullish(),
});
export type DayHours = z.infer<typeof dayFields>;

function dayFault({ open, close, breakStart, breakEnd }: DayHours): [keyof DayHours, string] | undefined {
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

export const dayHoursSchema = dayFields.superRefine((day, context) => {
  const fault = dayFault(day);
  if (fault) context.addIssue({ code: 'custom', path: [fault[0]], message: fault[1] });
});

export const weekSchema = z
  .array(dayHoursSchema)
  .refine(
    (week) => week.length === 7 && new Set(week.map(({ day }) => day)).size === 7,
    'Give each of the 7 days once; day 0 is Sunday',
  );

export const seasonSchema = z.object({ from: monthAndDay, to: monthAndDay, hours: weekSchema });
export type Season = z.infer<typeof seasonSchema>;

/** The part of a tasting room that decides when it is open. */
export const scheduleSchema = z.object({
  hours: weekSchema,
  closedDates: listOf(calendarDate, LIMITS.closedDatesPerRoom, 'closed dates').default([]),
  seasons: listOf(seasonSchema, LIMITS.seasonsPerRoom, 'seasons').nullish(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const openingSchema = z.object({
  state: z.enum(['open', 'closed', 'appointment', 'unknown']),
  changesAt: z.string().nullable(),
});
export type OpeningState = z.infer<typeof openingSchema>['state'];
