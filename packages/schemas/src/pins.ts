import * as z from 'zod';
import { scheduleSchema } from './hours';
import { winerySchema } from './winery';

/** Every published winery, for the map. Many share their hours, so a pin holds an index into `schedules`. */
export const pinSetSchema = z.object({
  items: z.array(
    winerySchema
      .pick({ id: true, name: true, town: true, lat: true, lng: true, timezone: true })
      .extend({ schedule: z.int() }),
  ),
  schedules: z.array(z.array(scheduleSchema)),
});
export type PinSet = z.infer<typeof pinSetSchema>;
