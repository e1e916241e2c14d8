import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Settings } from './settings';

const LONGEST_DRAIN_MS = 20_000;
/** Longer than a proxy usually keeps an idle connection, so that it never reuses one that we are closing. */
const KEEP_ALIVE_MS = 75_000;

export interface Listener {
  url: string;
  /** Takes no new request, and resolves when those under way are answered. */
  drain(): Promise<void>;
}

function createServer({ TLS_CERT, TLS_KEY }: Settings): http.Server {
  if (!TLS_CERT || !TLS_KEY) return http.createServer();
  try {
    return https.createServer({ cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) });
  } catch (cause) {
    throw new Error(`Cannot use TLS_CERT and TLS_KEY: ${(cause as Error).message}`, { cause });
  }
}

export async function listen(
  settings: Settings,
  fetch: Parameters<typeof getRequestListener>[0],
): Promise<Listener> {
  const { HOST, PORT, TLS_CERT } = settings;
  const server = createServer(settings).on('request', getRequestListener(fetch));
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(PORT, HOST), 'listening').catch((cause: NodeJS.ErrnoException) => {
    const why =
      cause.code === 'EADDRINUSE' ? 'another program is using it. Set PORT to a free one.' : cause.message;
    throw new Error(`Cannot listen on ${HOST} port ${PORT}: ${why}`, { cause });
  });

  const { port } = server.address() as AddressInfo;
  return {
    url: `${TLS_CERT ? 'https' : 'http'}://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    async drain() {
      // A busy client's connection is never idle, so its next reply tells it to leave.
      server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'));
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), LONGEST_DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
