import * as z from 'zod';
import { LIMITS } from './limits';

/** One account's uploads that are in no message and on no winery. */
export const MOST_LOOSE_UPLOADS = 30;
export const TOO_MANY_UPLOADS = `You have ${MOST_LOOSE_UPLOADS} uploaded photos that are not in use. Use one, or try again tomorrow.`;

export const photoInputSchema = z.object({
  data: z
    .string('Required')
    .min(1, 'Required')
    .max(Math.ceil(LIMITS.photoBytes / 3) * 4, `A photo can be at most ${LIMITS.photoBytes / 1024} KB`),
});

export const photoSchema = z.object({ id: z.string(), ownerId: z.string(), width: z.int(), height: z.int() });
export type Photo = z.infer<typeof photoSchema>;
