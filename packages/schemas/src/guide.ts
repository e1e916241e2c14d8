import * as z from 'zod';
import { emailAddress, requiredText } from './primitives';

/** What an association calls its guide, and where people can write to it. */
export const guideSchema = z.object({
  name: requiredText(60).overwrite((name) => name.replace(/\s+/g, ' ')),
  contactEmail: emailAddress.nullable().default(null),
});
export type Guide = z.output<typeof guideSchema>;
export type GuideInput = z.input<typeof guideSchema>;
