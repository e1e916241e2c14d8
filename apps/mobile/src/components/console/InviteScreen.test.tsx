import { screen } from '@testing-library/react-native';
import { draftWinery, registerVisitor } from '@winery-guide/client/testing';
import { useSession } from '@/stores/session';
import { launch, press } from '@/testing/app';
import { fill } from '@/testing/console';
import { connect, signInAdmin } from '@/testing/stand-in';

test('a guest signs in and accepts, and the link then says that it was used', async () => {
  const { api } = await signInAdmin();
  const { id } = await draftWinery(api, { name: 'Heron Bend' });
  const { email, password } = await registerVisitor(connect);
  const { token } = await api.people.invite({ email, wineryIds: [id] });

  await launch(`/invite?token=${token}`);
  expect(screen.getByText('You are invited to the staff of Heron Bend')).toBeOnTheScreen();
  await press('Sign in');
  await fill({ 'E-mail': email, Password: password });
  await press('Sign in');
  await press('Accept invitation');
  expect(useSession.getState().user).toMatchObject({ role: 'staff', wineryIds: [id] });
  expect(await screen.findByText('Heron Bend')).toBeOnTheScreen();

  await launch(`/invite?token=${token}`, { as: await registerVisitor(connect) });
  expect(screen.getByText('This invitation has already been used')).toBeOnTheScreen();
  expect(screen.queryByText('Accept invitation')).toBeNull();
});

test('a console offers a guest sign-in, and refuses a visitor', async () => {
  await launch('/manage');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  await launch('/manage', { as: await registerVisitor(connect) });
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
});
