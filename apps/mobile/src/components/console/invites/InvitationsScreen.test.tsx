import { fireEvent, screen, within } from '@testing-library/react-native';
import { draftWinery } from '@winery-guide/client/testing';
import { setStringAsync } from 'expo-clipboard';
import { launch, pass, press } from '@/testing/app';
import { signInAdmin } from '@/testing/stand-in';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('without mail, inviting all gives a link to copy for each address, until it is withdrawn', async () => {
  const admin = await signInAdmin();
  const { people } = admin.api;
  for (const [name, email] of Object.entries({
    Alder: 'both@example.org',
    Birch: 'both@example.org',
    Cedar: null,
  })) {
    await people.setContact((await draftWinery(admin.api, { name })).id, { email });
  }
  await launch('/admin/invitations', { as: admin });
  await press('Invite all');
  await press('Send invitations');
  await pass();
  expect(screen.getByText('Not yet invited (1)')).toBeOnTheScreen();

  await press('Copy link for both@example.org');
  const [, token] = setStringAsync.mock.calls[0][0].split('token=');
  expect((await people.inspectInvite(token)).wineries).toMatchObject([{ name: 'Alder' }, { name: 'Birch' }]);
  await press('Withdraw both@example.org');
  fireEvent.press(within(screen.getByLabelText(/^Withdraw the invitation/)).getByText('Withdraw'));
  await pass();
  expect((await people.inspectInvite(token)).state).toBe('lapsed');
});
