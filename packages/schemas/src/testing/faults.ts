import type * as z from 'zod';
import { faultsByField } from '../primitives';

/** What a form would show for an input: nothing when it is valid. */
export function faults(schema: z.ZodType, input: unknown): Record<string, string> {
  const { error } = schema.safeParse(input);
  return error ? faultsByField(error) : {};
}

export const week = (hours = {}) => Array.from({ length: 7 }, (_, day) => ({ day, ...hours }));
