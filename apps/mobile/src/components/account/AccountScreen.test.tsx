import { screen } from '@testing-library/react-native';
import { publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { launch, pass, press, setNetwork, type } from '@/testing/app';
import { connect, signInAdmin } from '@/testing/stand-in';
import { storedText } from '@/testing/storage';

/** Someone whose favourite, thread and draft are all on the phone, with Account open. */
async function settledVisitor() {
  const { api } = await signInAdmin();
  // Out of range, so that only the favourite puts its name on the phone.
  const { id } = await publishWinery(api, { name: 'Faraway Vines', lat: 38.5, lng: -122.4 });
  const visitor = await registerVisitor(connect);
  await visitor.api.favorites.add(id);
  const thread = await visitor.api.threads.start(id);
  await visitor.api.threads.send(thread.id, { body: 'Sent words' });
  await launch(`/threads/${thread.id}`, { as: visitor });
  type('Message', 'Unsent words');
  await pass();
  await launch('/account');
  expect(screen.getByRole('link', { name: /Faraway Vines/ })).toBeOnTheScreen();

  const traces = [visitor.email, visitor.token, 'Faraway Vines', 'Sent words', 'Unsent words'];
  const tracesLeft = async () => {
    const stored = await storedText();
    return traces.filter((trace) => stored.includes(trace));
  };
  expect(await tracesLeft()).toEqual(traces);
  return { ...visitor, tracesLeft };
}

test('acceptance 12, delete account: the user is signed out, and signing in again fails', async () => {
  const visitor = await settledVisitor();
  await press('Delete account');
  await press('Cancel');
  await expect(visitor.api.account.get()).resolves.toBeDefined();

  await press('Delete account');
  await press('Delete');
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(await visitor.tracesLeft()).toEqual([]);
  await press('Sign in');
  type('E-mail', visitor.email);
  type('Password', visitor.password);
  await press('Sign in');
  expect(screen.getByText(/Wrong e-mail or password/)).toBeOnTheScreen();
});

test('signing out ends the session on the server and leaves nothing of the person', async () => {
  const visitor = await settledVisitor();
  await press('Sign out');
  expect(await visitor.tracesLeft()).toEqual([]);
  await expect(visitor.api.account.get()).rejects.toMatchObject({ status: 401 });
});

test('offline, favourites are listed and signing out works, but deleting waits', async () => {
  const visitor = await settledVisitor();
  await setNetwork(false);
  await launch('/account');
  expect(screen.getByRole('link', { name: /Faraway Vines/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await press('Sign out');
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await visitor.tracesLeft()).toEqual([]);
});

test('a 401 signs the user out and leaves nothing of the person but their draft', async () => {
  const visitor = await settledVisitor();
  await visitor.api.auth.logout();
  await launch('/');
  expect(screen.getByText('You have been signed out.')).toBeOnTheScreen();
  expect(screen.queryByText('Messages')).toBeNull();
  expect(await visitor.tracesLeft()).toEqual(['Unsent words']);
});

test('a changed role shows on opening Account', async () => {
  const admin = await signInAdmin();
  const visitor = await registerVisitor(connect);
  await launch('/', { as: visitor });
  await press('Account');
  expect(screen.queryByText(/console/)).toBeNull();
  await press('Back');
  await admin.api.people.addAdmin(visitor.email);
  await press('Account');
  expect(screen.getByText('Staff console')).toBeOnTheScreen();
  expect(screen.getByText('Admin console')).toBeOnTheScreen();
});

test('the last administrator is told why the account stays', async () => {
  await launch('/account', { as: await signInAdmin() });
  await press('Delete account');
  await press('Delete');
  expect(screen.getByText(/Name another administrator/)).toBeOnTheScreen();
  expect(screen.getByText('admin@example.com')).toBeOnTheScreen();
});

test('a name can be changed, and taken away', async () => {
  const visitor = await registerVisitor(connect, { displayName: 'Robn' });
  await launch('/account', { as: visitor });
  for (const name of ['Robin', '']) {
    await press('Change your name');
    type('Name (optional)', name);
    await press('Save');
    expect(screen.queryAllByText('Robin')).toHaveLength(name ? 1 : 0);
    expect((await visitor.api.account.get()).displayName).toBe(name || null);
  }
});

test('the theme is remembered', async () => {
  await launch('/account');
  await press('Dark', 'radio');
  await launch('/account');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});
