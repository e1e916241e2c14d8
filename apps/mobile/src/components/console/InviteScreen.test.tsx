import { screen } from '@testing-library/react-native';
import { draftWinery, registerVisitor } from '@winery-guide/client/testing';
import { useSession } from '@/stores/session';
import { launch, press } from '@/testing/app';
import { fill } from '@/testing/console';
import { connect, signInAdmin } from '@/testing/stand-in';

test('a guest signs in and accepts, and the link does not work twice', async () => {
  const { api } = await signInAdmin();
  const { id } = await draftWinery(api, { name: 'Heron Bend' });
  const { email, password } = await registerVisitor(connect);
  const { token } = await api.people.invite({ email, wineryIds: [id] });

  await launch(`/invite?token=${token}`);
  await press('Sign in');
  await fill({ 'E-mail': email, Password: password });
  await press('Sign in');
  await press('Accept invitation');
  expect(useSession.getState().user).toMatchObject({ role: 'staff', wineryIds: [id] });
  expect(await screen.findByText('Heron Bend')).toBeOnTheScreen();

  await launch(`/invite?token=${token}`, { as: await registerVisitor(connect) });
  await press('Accept invitation');
  expect(screen.getByText(/expired/)).toBeOnTheScreen();
  expect(useSession.getState().user.role).toBe('visitor');
});

test('a console offers a guest sign-in, and refuses a visitor', async () => {
  await launch('/manage');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await launch('/manage', { as: await registerVisitor(connect) });
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});
