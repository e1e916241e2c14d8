import { httpClient } from '@winery-guide/client';
import { TEST_PASSWORD, signIn } from '@winery-guide/client/testing';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { freePort } from '../../apps/backend/scripts/free-port.js';

export const COMMAND = join(import.meta.dirname, '../../bin/winery-guide');

/** The built server on a new guide with one administrator, empty unless `fill` puts a database in its folder. */
export async function startGuide(
  command = COMMAND,
  fill?: (folder: string) => Promise<void>,
  settings: Record<string, string> = {},
) {
  const folder = await mkdtemp(join(tmpdir(), 'winery-guide-'));
  await fill?.(folder);
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = { PATH: process.env.PATH, DATA_DIR: folder, PORT: String(port), ...settings };

  /** Runs `winery-guide` on this guide, and gives what it printed. */
  async function run(args: string[], input = '') {
    const running = promisify(execFile)(command, args, { env, maxBuffer: 1e8 });
    running.child.stdin?.end(input);
    return (await running).stdout;
  }

  await run(['admin', 'admin@example.com'], `${TEST_PASSWORD}\n`);
  const server = spawn(command, ['serve'], { env, stdio: ['ignore', 'ignore', 'inherit'] });
  const exited = once(server, 'exit');
  while (!(await fetch(`${url}/api/health`).catch(() => undefined))?.ok) {
    if (server.exitCode !== null) throw new Error('The server did not start. Run `npm run build` first.');
    await sleep(100);
  }

  const connect = (token: string | null) => httpClient({ serverUrl: url, token: () => token });
  return {
    url,
    folder,
    pid: server.pid,
    run,
    connect,
    admin: await signIn(connect, { email: 'admin@example.com', password: TEST_PASSWORD }),
    async stop() {
      server.kill('SIGKILL');
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}

export type Guide = Awaited<ReturnType<typeof startGuide>>;
