import * as z from 'zod';
import { scheduleSchema, type Schedule } from './hours';
import { recordStampSchema, sectionSchemas } from './sections';
import { winerySummarySchema } from './winery';

const scheduleFields = Object.fromEntries(Object.keys(scheduleSchema.shape).map((field) => [field, true]));

const roomWithoutSchedule = z
  .object({ ...sectionSchemas.rooms.shape, ...recordStampSchema.shape })
  .omit({ ...(scheduleFields as Record<keyof Schedule, true>), wineryId: true });

/**
 * Every published winery's summary, for the map. Many share their hours, so a pin's `schedule` is an index into
 * `schedules`, which has one for each of its rooms, in order.
 */
export const pinSetSchema = z.object({
  items: z.array(winerySummarySchema.extend({ rooms: z.array(roomWithoutSchedule), schedule: z.int() })),
  schedules: z.array(z.array(scheduleSchema)),
});
export type PinSet = z.infer<typeof pinSetSchema>;
