import { httpClient } from '@winery-guide/client';
import { WATKINS_GLEN, signIn } from '@winery-guide/client/testing';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startGuide } from '../testing/guide';

const MAIN = join(import.meta.dirname, '../main.ts');

async function runDemo(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, 'demo'], {
    env: { ...env, LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = () => (child.kill(), exited);
  onTestFinished(stop);
  let printed = '';
  for await (const chunk of child.stdout) if ((printed += chunk).includes('start afresh')) break;
  const [serverUrl] = printed.match(/http:\S+/);
  const connect = (token) => httpClient({ serverUrl, token: () => token });
  const signIns = [...printed.matchAll(/(\S+@example\.com) +(\S+)/g)].map(([, email, password]) => ({
    email,
    password,
  }));
  return { printed, connect, signIns, stop };
}

it(
  'serves the sample beside a real guide, with sign-ins that work on every run',
  { timeout: 90_000 },
  async () => {
    const real = await startGuide();
    onTestFinished(real.stop);

    for (let run = 1; run <= 2; run++) {
      const { printed, connect, signIns, stop } = await runDemo(real.env);
      expect(printed).toContain('"Watkins Glen"');
      expect((await connect(null).wineries.list(WATKINS_GLEN)).items).toHaveLength(21);
      expect((await connect(null).trails.list()).items).toHaveLength(3);
      const people = await Promise.all(signIns.map((credentials) => signIn(connect, credentials)));
      expect(people.map(({ user }) => [user.role, user.wineryIds.length])).toEqual([
        ['admin', 0],
        ['staff', 1],
        ['visitor', 0],
      ]);
      expect(await stop()).toEqual([0, null]);
    }

    for (const table of ['wineries', 'user'])
      expect(await real.services.db.selectFrom(table).selectAll().execute()).toEqual([]);
  },
);
