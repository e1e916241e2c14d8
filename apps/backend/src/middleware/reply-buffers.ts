import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';

const BUFFER_BYTES = 128 * 1024;
const MOST_KEPT = 64;

const spare: Buffer[] = [];

/**
 * Room for a reply's body, taken back once the reply has left. A new buffer for every reply makes V8
 * collect the whole heap every thousand or so. It holds an earlier reply: send only what you write.
 */
export function borrowBuffer(context: Context, size: number): Buffer {
  const outgoing = (context.env as HttpBindings | undefined)?.outgoing;
  if (!outgoing || size > BUFFER_BYTES) return Buffer.allocUnsafe(size);
  const buffer = spare.pop() ?? Buffer.allocUnsafe(BUFFER_BYTES);
  outgoing.once('finish', () => spare.length < MOST_KEPT && spare.push(buffer));
  return buffer;
}
