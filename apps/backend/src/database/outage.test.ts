import { publishWinery } from '@winery-guide/client/testing';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { databaseForTest } from '../testing/command';
import { guideForTest } from '../testing/fixture';
import { ADMIN } from '../testing/guide';
import { RECORDS } from '../testing/samples';

/** PostgreSQL behind a relay that drops every connection while it is down. */
async function behindRelay(env) {
  const url = new URL(env.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let down = false;
  const relay = createServer((socket) => {
    if (down) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    guide: await guideForTest({ ...env, DATABASE_URL: url.href }),
    setDown(value) {
      down = value;
      for (const socket of sockets) socket.destroy();
    },
  };
}

/** SQLite has no server to stop, so its tables go missing instead. */
async function withVanishingTables(env) {
  const guide = await guideForTest(env);
  async function setDown(down) {
    for (const table of ['guide', 'user', 'wineries']) {
      const [from, to] = down ? [table, `${table}Away`] : [`${table}Away`, table];
      await guide.services.db.schema.alterTable(from).renameTo(to).execute();
    }
  }
  return { guide, setDown };
}

it('answers 503 while the database is lost, signs nobody out, and recovers', async () => {
  const env = await databaseForTest();
  const { guide, setDown } = await (env.DATABASE_URL ? behindRelay : withVanishingTables)(env);
  const { id } = await publishWinery(guide.admin);
  const token = await guide.adminToken();
  const calls = [
    ['GET /health'],
    ['GET /wineries'],
    [`GET /wineries/${id}`],
    ['GET /account', { token }],
    [`POST /wineries/${id}/wines`, { token, body: RECORDS.wines }],
    ['POST /auth/login', { body: ADMIN }],
    ['POST /auth/register', { body: { ...ADMIN, email: 'new@example.org', birthDate: '1980-01-01' } }],
  ];
  const statuses = () => Promise.all(calls.map(async (call) => (await guide.call(...call)).status));
  const listStatus = async () => (await guide.call('GET /wineries')).status;

  await setDown(true);
  await expect.poll(listStatus).toBe(503);
  expect(await statuses()).toEqual(calls.map(() => 503));

  await setDown(false);
  await expect.poll(listStatus).toBe(200);
  expect(await statuses()).toEqual([200, 200, 200, 200, 201, 200, 201]);
});
