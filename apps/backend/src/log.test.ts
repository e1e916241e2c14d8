import { publishWinery } from '@winery-guide/client/testing';
import { expect, it } from 'vitest';
import { databaseForTest, startServeCommand } from './testing/command';
import { callAt, guideForFile } from './testing/fixture';

const guide = guideForFile();

it('logs no token, password, address, position or message, also when a request fails', async () => {
  const { id: wineryId } = await publishWinery(guide.admin);
  const { api, email, password, token } = await guide.newVisitor();
  const reset = await guide.admin.people.issueReset(email);
  await api.auth.login({ email, password: 'a mistyped password' }).catch(() => {});
  await api.wineries.list({ lat: 12.34, lng: 56.78 });
  await api.places.geocode('Penn Yan');
  await fetch(`${guide.url}/reset-password?token=${reset.token}`);
  const thread = await api.threads.start(wineryId);
  await api.threads.send(thread.id, { body: 'A private word' });

  await guide.services.db.schema.alterTable('messages').renameTo('lost').execute();
  await expect(api.threads.send(thread.id, { body: 'A private word' })).rejects.toMatchObject({
    status: 500,
  });
  guide.services.log.error(
    { fault: Object.assign(new Error(`Bad value "${email}"`), { detail: password }) },
    'Failed',
  );

  const log = guide.logs.join('');
  expect(log).toContain('"route":"POST /api/auth/login","status":401');
  expect(log).toContain('A request failed');
  const secrets = [
    token.split('.')[0],
    reset.token,
    email,
    password,
    'mistyped',
    '=12.34',
    '"lat"',
    'Penn',
    'private word',
  ];
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

it('goes on serving after the reader of its log has gone', async () => {
  const { child, url } = await startServeCommand(await databaseForTest());
  child.stdout.destroy();
  for (let call = 0; call < 5; call++) expect((await callAt(url, 'POST /auth/logout')).status).toBe(401);
  expect(child.exitCode).toBeNull();
});
