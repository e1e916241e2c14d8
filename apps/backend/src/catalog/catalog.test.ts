import { publishWinery } from '@winery-guide/client/testing';
import { LIMITS } from '@winery-guide/schemas';
import { expect, it, onTestFinished } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { write } from '../database/write';
import { openServices } from '../services';
import { databaseForTest } from '../testing/command';
import { guideForFile } from '../testing/fixture';
import { startGuide } from '../testing/guide';
import { RECORDS, sampleWinery } from '../testing/samples';

const guide = guideForFile();
const named = async (api, q) => (await api.wineries.list({ q, limit: 500 })).items;

async function secondServer(env = guide.env) {
  const second = await startGuide(env);
  onTestFinished(second.stop);
  return second;
}

it('shows its own writes at once, and another server’s soon, under one sign-in', async () => {
  const other = (await secondServer()).client(await guide.adminToken());
  const { id } = await publishWinery(guide.admin, { name: 'Shared' });
  expect(await named(guide.guest, 'shared')).toHaveLength(1);
  await expect.poll(() => named(other, 'shared')).toHaveLength(1);

  await other.sections.create(id, 'food', RECORDS.food);
  expect(await named(other, 'shared')).toMatchObject([{ hasFood: true }]);
  await expect.poll(() => named(guide.guest, 'shared')).toMatchObject([{ hasFood: true }]);

  await other.wineries.remove(id);
  await expect.poll(() => named(guide.guest, 'shared')).toEqual([]);
});

it('ends a session on every server at once', async () => {
  const visitor = await guide.newVisitor();
  await visitor.api.account.get();
  await (await secondServer()).client(visitor.token).auth.logout();
  await expect(visitor.api.account.get()).rejects.toMatchObject({ status: 401 });
});

it('holds the message limit, and posts a retry once, across two servers', async () => {
  const { id: wineryId } = await publishWinery(guide.admin);
  const visitor = await guide.newVisitor();
  const apis = [visitor.api, (await secondServer()).client(visitor.token)];
  const { id } = await visitor.api.threads.start(wineryId);
  const send = (n, clientId) => apis[n % 2].threads.send(id, { body: 'Hello', clientId });

  const retries = await Promise.all([0, 1, 2, 3].map((n) => send(n, 'first')));
  expect(new Set(retries.map((message) => message.id)).size).toBe(1);
  const outcomes = await Promise.allSettled(Array.from({ length: 30 }, (_, n) => send(n)));
  expect(outcomes.filter(({ reason }) => reason?.status === 429)).toHaveLength(11);
  expect((await visitor.api.threads.messages(id)).items).toHaveLength(LIMITS.messagesPerHour);
  expect(await send(1, 'first')).toEqual(retries[0]);

  const overAnHourAgo = new Date(Date.now() - 61 * 60_000).toISOString();
  await guide.services.db
    .updateTable('messages')
    .set({ sentAt: overAnHourAgo })
    .where('id', '=', retries[0].id)
    .execute();
  await send(0);
  await expect(send(1)).rejects.toMatchObject({ status: 429 });
});

it('keeps answering readers while another process holds the database, then shows what it wrote', async () => {
  const importer = await openServices(guide.services.settings);
  onTestFinished(importer.close);
  let waitingEdit;
  await write(importer, async () => {
    waitingEdit = publishWinery(guide.admin, { name: 'Patient' });
    for (let read = 0; read < 20; read++) {
      expect(await named(guide.guest, 'patient')).toEqual([]);
      expect((await guide.admin.wineries.managed({ q: 'patient' })).items).toEqual([]);
    }
  });
  await waitingEdit;

  await addWineries(importer, Array(300).fill(sampleWinery({ name: 'Imported' })));
  await expect.poll(async () => (await named(guide.guest, 'imported')).length).toBe(300);
});

it('lets two servers start at once on an empty database', async () => {
  const env = await databaseForTest();
  const [first, second] = await Promise.all([secondServer(env), secondServer(env)]);
  expect((await second.client(await first.adminToken()).account.get()).role).toBe('admin');
});
