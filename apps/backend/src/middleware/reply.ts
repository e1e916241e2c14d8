import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const SMALLEST_COMPRESSED = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const compress = promisify(gzip);

// Set here, not by middleware: one plain object is the cheapest way to hand headers to Node.
const API_HEADERS = {
  'cache-control': 'private, no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
};
export const JSON_HEADERS = { 'content-type': 'application/json', vary: 'accept-encoding' };

type HeaderMap = Record<string, string>;

export function acceptsGzip(context: Context): boolean {
  return ACCEPTS_GZIP.test(context.req.header('accept-encoding') ?? '');
}

/** Holds for a refusal too. No preflight is answered, so another site can send no token. */
export function shareWithOtherSites(context: Context): void {
  (context.env as HttpBindings | undefined)?.outgoing.setHeader('access-control-allow-origin', '*');
}

export function reply(body: Buffer | ReadableStream | null, status: number, headers?: HeaderMap): Response {
  return new Response(body as Uint8Array<ArrayBuffer> | ReadableStream | null, {
    status,
    headers: { ...API_HEADERS, ...headers },
  });
}

/** Takes a value, or JSON that is already bytes. */
export async function jsonReply(
  context: Context,
  value: unknown,
  status = 200,
  headers?: HeaderMap,
): Promise<Response> {
  const json = Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value));
  if (json.length < SMALLEST_COMPRESSED || !acceptsGzip(context))
    return reply(json, status, { ...JSON_HEADERS, ...headers });
  return reply(await compress(json, { level: 3 }), status, {
    ...JSON_HEADERS,
    ...headers,
    'content-encoding': 'gzip',
  });
}
