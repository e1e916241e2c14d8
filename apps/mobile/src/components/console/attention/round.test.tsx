import { screen } from '@testing-library/react-native';
import { draftWinery, everyDay, publishWinery } from '@winery-guide/client/testing';
import { launch, pass, press } from '@/testing/app';
import { openConsole } from '@/testing/console';
import { signInAdmin } from '@/testing/stand-in';

const ROOM = { name: 'Barn', hours: everyDay('10:00', '17:00') };

test('a list of reports leads from each winery to the next, and keeps one that was passed over', async () => {
  const admin = await signInAdmin();
  for (const name of ['Alder', 'Birch', 'Cedar']) {
    await admin.api.reports.create({
      wineryId: (await publishWinery(admin.api, { name })).id,
      reason: `${name} was shut`,
    });
  }
  await draftWinery(admin.api, { name: 'Bare' });
  await launch('/manage', { as: admin });
  await press('Reported (3)', 'checkbox');
  await press(/^Alder/, 'link');
  await press('Dismiss: Alder was shut');
  await pass();
  await press('Next winery');
  await pass();
  await press('Dismiss: Cedar was shut');
  await pass();
  expect(screen.getByRole('checkbox', { name: 'Reported (1)' })).toBeChecked();
  expect(screen.getByRole('link', { name: /^Birch/ })).toBeOnTheScreen();
});

test('a reminder’s link opens the form, where saving confirms the hours and leads to the console', async () => {
  const { winery, stored } = await openConsole({ rooms: [ROOM] }, '/hours');
  await pass(1000);
  await press('Save');
  expect((await stored()).hoursConfirmedAt > winery.hoursConfirmedAt).toBe(true);
  expect(screen.getByRole('button', { name: 'Still right' })).toBeOnTheScreen();
});

test('staff turn one kind of reminder off', async () => {
  const { staff } = await openConsole({}, '');
  await press(/^Reminders/, 'link');
  await press('Turn off: Holidays');
  expect(await staff.api.people.reminders()).toMatchObject({ holidays: false, oldHours: true });
  expect(screen.getByRole('button', { name: 'Turn on: Holidays' })).toBeOnTheScreen();
});
