import { faultsByField, type ErrorBody } from '@winery-guide/schemas';
import type * as z from 'zod';

/** A request that the server understood and will not carry out. Its message is shown to people. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly headers: Record<string, string>;

  constructor(status: number, body: ErrorBody, headers: Record<string, string> = {}) {
    super(body.message);
    this.status = status;
    this.body = body;
    this.headers = headers;
  }
}

export const signInNeeded = (message = 'Sign in to continue.'): Refusal => new Refusal(401, { message });
export const notAllowed = (message = 'Not allowed'): Refusal => new Refusal(403, { message });
export const notFound = (what: string): Refusal => new Refusal(404, { message: `${what} not found` });
export const conflict = (message: string): Refusal => new Refusal(409, { message });
export const unavailable = (): Refusal =>
  new Refusal(503, { message: 'The guide is unavailable. Try again shortly.' }, { 'retry-after': '5' });

export function invalid(field: string, message: string): Refusal {
  return new Refusal(422, { message, fields: { [field]: message } });
}

export function tooMany(message: string, waitMs: number): Refusal {
  return new Refusal(429, { message }, { 'retry-after': String(Math.max(1, Math.ceil(waitMs / 1000))) });
}

export function found<T>(value: T | undefined, what: string): T {
  if (value === undefined) throw notFound(what);
  return value;
}

export function validated<T extends z.ZodType>(schema: T, input: unknown): z.output<T> {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const { '': whole, ...fields } = faultsByField(error);
  const [first] = Object.entries(fields);
  throw new Refusal(422, { message: whole ?? first?.join(': ') ?? 'Not valid', fields });
}
