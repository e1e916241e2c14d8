import * as z from 'zod';

/** Trimmed text that may be empty. PostgreSQL cannot store NUL, so no database is given one. */
export function text(longest: number): z.ZodString {
  return z
    .string({ error: (issue) => (issue.input == null ? 'Required' : 'Must be text') })
    .trim()
    .max(longest, `At most ${longest} characters`)
    .refine((value) => !value.includes('\0'), 'Must not contain a NUL character');
}

export function requiredText(longest: number): z.ZodString {
  return text(longest).min(1, 'Required');
}

export function listOf<T extends z.ZodType>(item: T, most: number, noun: string): z.ZodArray<T> {
  return z.array(item).max(most, `At most ${most} ${noun}`);
}

/** The first of each text, whatever its letter case and spacing. */
export function distinctTexts(texts: string[]): string[] {
  const keys = texts.map((typed) => typed.toLowerCase().replace(/[\s-]+/g, ' '));
  return texts.filter((_, index) => keys.indexOf(keys[index]!) === index);
}

/** Short labels, such as tags. One that is typed twice is kept once. */
export function labels(longest: number, noun: string): z.ZodDefault<z.ZodArray<z.ZodString>> {
  return z
    .array(requiredText(longest))
    .max(20, { error: `At most 20 ${noun}`, abort: true })
    .overwrite(distinctTexts)
    .default([]);
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodOptional<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
export type Page<T> = z.infer<ReturnType<typeof pageOf<z.ZodType<T>>>>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export const identifier = requiredText(64);
export const calendarDate = z.iso.date('Enter a real date');
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and time' })
  .max(40, 'At most 40 characters')
  .refine((value) => value >= '1970' && value < '3000', 'Enter a year from 1970 to 2999');
export const timeZoneName = requiredText(64).refine(isTimeZone, 'Not a time zone, such as America/New_York');
export const emailAddress = text(254).toLowerCase().check(z.email('Enter an e-mail address'));
export const latitude = z.number('Must be a number').min(-90, 'From -90 to 90').max(90, 'From -90 to 90');
export const longitude = z
  .number('Must be a number')
  .min(-180, 'From -180 to 180')
  .max(180, 'From -180 to 180');
export const cents = z.int('Enter an amount').min(0, 'Cannot be negative').max(100_000_000, 'Too large');

export const pointSchema = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof pointSchema>;

/** The `updatedAt` an editor loaded. A write that carries an older one than is stored gets 409. */
export const loadedVersion = { updatedAt: instant.nullish() };

/** A create that repeats an earlier one's `clientId` saves over that record, and makes no second. */
export const retryKey = { clientId: identifier.nullish() };

export const errorSchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorSchema>;

/** The first fault of each field, keyed by its dotted path, such as `hours.2.close`. */
export function faultsByField(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}

/** The fields of a value that a schema names, unchecked. */
export function fieldsIn<Shape extends z.ZodRawShape, T extends object>(
  { shape }: { shape: Shape },
  value: T,
): Pick<T, keyof Shape & keyof T> {
  const kept = Object.entries(value).filter(([name]) => name in shape);
  return Object.fromEntries(kept) as Pick<T, keyof Shape & keyof T>;
}
