import { publishWinery } from '@winery-guide/client/testing';
import { expect, it } from 'vitest';
import { guideForFile } from '../testing/fixture';
import { messageReminders } from './reminders/about-messages';

const guide = guideForFile();

it('has no reminder for staff while they are suspended', async () => {
  const { id } = await publishWinery(guide.admin);
  const [{ api }, staff] = [await guide.newVisitor(), await guide.newStaff(id)];
  await api.threads.send((await api.threads.start(id)).id, { body: 'Hello' });
  await guide.admin.auth.suspend(staff.email);
  expect(await messageReminders(guide.services)).toEqual([]);
  await guide.admin.auth.reinstate(staff.user.id);
  expect(await messageReminders(guide.services)).toMatchObject([{ email: staff.email }]);
});
