import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { MemoryStore } from 'hono-rate-limiter';
import { tooMany } from '../refusal';

/** Counts attempts by key within a window. Each server counts for itself. */
export class RateLimit {
  private readonly store = new MemoryStore();
  private readonly most: number;
  private readonly message: string;

  constructor(most: number, windowMs: number, message: string) {
    this.most = most;
    this.message = message;
    this.store.init({ windowMs } as Parameters<MemoryStore['init']>[0]);
  }

  /** Throws if the key has used up its attempts. */
  check(key: string): void {
    const { totalHits = 0, resetTime } = this.store.get(key) ?? {};
    const waitMs = Number(resetTime) - Date.now();
    if (totalHits >= this.most && waitMs > 0) throw tooMany(this.message, waitMs);
  }

  /** Takes one attempt, or throws if none is left. */
  count(key: string): void {
    this.check(key);
    this.store.increment(key);
  }
}

/**
 * Each trusted proxy appends the address that it heard from, so the client's is that many from the
 * end. Anything before it is the client's own claim.
 */
export function clientAddress(context: Context, trustedProxies: number): string {
  const forwarded = trustedProxies > 0 ? context.req.header('x-forwarded-for')?.split(',') : undefined;
  const socket = (context.env as HttpBindings | undefined)?.incoming.socket;
  return (forwarded?.at(-trustedProxies) ?? forwarded?.[0])?.trim() ?? socket?.remoteAddress ?? '';
}
