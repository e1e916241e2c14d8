import { draftWinery } from '@winery-guide/client/testing';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { databaseForTest, runCommand, startServeCommand } from '../testing/command';
import { callAt, guideForTest } from '../testing/fixture';
import { ADMIN } from '../testing/guide';
import { RECORDS } from '../testing/samples';

/** A guide with an administrator and a winery, whose server has stopped. */
async function stoppedGuide() {
  const env = await databaseForTest();
  const guide = await guideForTest(env);
  const [{ id }, token] = [await draftWinery(guide.admin), await guide.adminToken()];
  await guide.stop();
  return { env, id, token };
}

it('refuses plain HTTP off loopback, and leaves nothing behind', async () => {
  const env = await databaseForTest();
  const { code, output } = await runCommand(['serve'], { ...env, HOST: '0.0.0.0' });
  expect([code, existsSync(env.DATA_DIR)]).toEqual([1, false]);
  expect(output).toMatch(/^Plain HTTP is served on loopback only.*\n$/);
});

it('loses no acknowledged write to kill -9', async () => {
  const { env, id, token } = await stoppedGuide();
  const { url, child, ended } = await startServeCommand(env);
  const acknowledged = [];
  const keepWriting = async () => {
    for (;;) {
      const response = await callAt(url, `POST /wineries/${id}/wines`, { token, body: RECORDS.wines });
      if (acknowledged.push((await response.json()).id) === 40) child.kill('SIGKILL');
    }
  };
  await Promise.allSettled([ended, ...Array.from({ length: 4 }, keepWriting)]);

  const { wines } = await (await guideForTest(env)).admin.wineries.get(id);
  expect(acknowledged.length).toBeGreaterThanOrEqual(40);
  expect(wines.map((wine) => wine.id)).toEqual(expect.arrayContaining(acknowledged));
});

it('answers the request under way when told to stop, and takes no other', async () => {
  const { url, child, ended } = await startServeCommand((await stoppedGuide()).env);
  const signIn = request(`${url}/api/auth/login`, { method: 'POST', headers: { expect: '100-continue' } });
  signIn.flushHeaders();
  await once(signIn, 'continue');

  child.kill('SIGTERM');
  await expect.poll(() => callAt(url, 'GET /health').catch(() => 'refused')).toBe('refused');
  const [response] = await once(signIn.end(JSON.stringify(ADMIN)), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect((await ended).code).toBe(0);
});
