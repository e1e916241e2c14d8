import { screen } from '@testing-library/react-native';
import { everyDay, publishWinery } from '@winery-guide/client/testing';
import { launch, press } from '@/testing/app';
import { fill } from '@/testing/console';
import { guide, signInAdmin } from '@/testing/stand-in';

test('a guest’s report outlasts a refusal and a stray Close, and is then sent', async () => {
  const { api } = await signInAdmin();
  const { id } = await publishWinery(api, { rooms: [{ name: 'Barn', hours: everyDay('10:00', '17:00') }] });
  await launch(`/wineries/${id}`);
  expect(screen.getByText(/^Hours confirmed by the winery on \w+ \d+$/)).toBeOnTheScreen();
  await press('Hours wrong?');
  await press('Send report');
  expect(screen.getByText('Required')).toBeOnTheScreen();

  await fill({ 'What did you find?': 'Locked at 3' });
  guide.switches.status = 429;
  await press('Send report');
  await press('Close');
  guide.switches.status = null;
  await press('Send report');
  expect((await api.reports.list()).items).toMatchObject([{ wineryId: id, reason: 'Locked at 3' }]);
  expect(screen.queryByText('Send report')).toBeNull();
});
