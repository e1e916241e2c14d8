import { DAY_MS } from '@winery-guide/rules';
import { expect, it } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { guideForTest } from '../testing/fixture';
import { RECORDS, sampleWinery } from '../testing/samples';

const imported = (name, more) =>
  sampleWinery({ name, status: 'draft', importKey: name, rooms: [RECORDS.rooms], ...more });

it('publishes all imported drafts but one that its staff took down', async () => {
  const guide = await guideForTest();
  const { wineries } = guide.admin;
  const [takenDown] = await addWineries(guide.services, [
    imported('Taken Down', { status: 'published' }),
    imported('Waiting'),
  ]);
  await (await guide.newStaff(takenDown)).api.wineries.changeStatus(takenDown, 'unpublish');
  expect((await wineries.managedCounts()).importedDrafts).toBe(1);
  expect(await wineries.publishMany({ importedDrafts: true })).toEqual({ published: 1 });
  expect((await guide.guest.wineries.list()).items).toMatchObject([{ name: 'Waiting' }]);
});

it('finds imported hours unconfirmed, and old ones however far down the list', async () => {
  const { services, admin } = await guideForTest();
  const ids = await addWineries(
    services,
    Array.from({ length: 450 }, (_, index) => imported(`Estate ${1000 + index}`)),
  );
  for (const [index, days] of [
    [199, 90],
    [200, 89],
    [449, 400],
  ]) {
    const confirmedAt = new Date(Date.now() - days * DAY_MS).toISOString();
    await services.db
      .updateTable('wineries')
      .set('hoursConfirmedAt', confirmedAt)
      .where('id', '=', ids[index])
      .execute();
  }
  expect((await admin.wineries.managedCounts()).needs).toMatchObject({
    any: 450,
    unconfirmedHours: 447,
    oldHours: 2,
  });
  expect(await admin.wineries.managed({ needs: 'oldHours' })).toMatchObject({
    items: [{ name: 'Estate 1199' }, { name: 'Estate 1449' }],
  });
});
