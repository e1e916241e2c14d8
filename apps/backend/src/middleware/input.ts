import { LIMITS } from '@winery-guide/schemas';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import * as z from 'zod';
import { notFound, Refusal, validated } from '../refusal';

const BOOLEANS: Record<string, boolean> = { true: true, 1: true, false: false, 0: false };
const READERS: Record<string, (text: string) => unknown> = {
  number: Number,
  boolean: (text) => BOOLEANS[text.toLowerCase()] ?? text,
};

/** A query string holds only text, so numbers and booleans are read first. An empty value is no value. */
export function queryReader<T extends z.ZodObject>(schema: T): (context: Context) => z.output<T> {
  const readers = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => {
    const { type } = field instanceof z.ZodOptional ? (field.unwrap() as z.ZodType) : field;
    return { name, read: READERS[type] ?? String };
  });
  return (context) => {
    const given = context.req.query();
    const values: Record<string, unknown> = {};
    for (const { name, read } of readers) if (given[name]?.trim()) values[name] = read(given[name]);
    return validated(schema, values);
  };
}

export async function readBody<T extends z.ZodType>(
  context: Context,
  schema: T,
  maxSize: number = LIMITS.requestBytes,
): Promise<z.output<T>> {
  const refuseSize = (headers?: Record<string, string>): never => {
    throw new Refusal(413, { message: `A request can be at most ${maxSize / 1024 ** 2} MB.` }, headers);
  };
  const declaredBytes = context.req.header('content-length');
  if (declaredBytes === undefined) {
    // A body that was begun and not read to its end leaves the connection unusable.
    await bodyLimit({ maxSize, onError: () => refuseSize({ connection: 'close' }) })(context, async () => {});
  } else if (Number(declaredBytes) > maxSize) refuseSize();
  const json: unknown = await context.req.json().catch(() => {
    throw new Refusal(400, { message: 'The request body must be JSON.' });
  });
  return validated(schema, json);
}

/** No id holds a NUL, and PostgreSQL fails on being asked for one. */
export function readParams(context: Context): Record<string, string> {
  const params = context.req.param() as Record<string, string>;
  for (const name in params) if (params[name]?.includes('\0')) throw notFound('Record');
  return params;
}
