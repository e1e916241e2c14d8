import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';
import type { Environment } from '../settings';
import { freshDatabase } from './database';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));

/** `winery-guide` in a process of its own, with no settings but those given. It ends with the test. */
export function startCommand(args: string[], env: Environment, input = '') {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env: { PORT: '0', ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  child.stdin.end(input);
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await ended;
  });
  return { child, ended, output: () => output };
}

export const runCommand = (args: string[], env: Environment, input?: string) =>
  startCommand(args, env, input).ended;

export async function startServeCommand(env: Environment) {
  const command = startCommand(['serve'], env);
  await expect.poll(command.output, { timeout: 45_000 }).toContain('Winery Guide is at');
  return { ...command, url: /is at (\S+)/.exec(command.output())![1]! };
}

/** The settings of a fresh database that is dropped when the test ends. */
export async function databaseForTest(postgresUrl?: string) {
  const { env, drop } = await freshDatabase(postgresUrl);
  onTestFinished(drop);
  return env;
}
