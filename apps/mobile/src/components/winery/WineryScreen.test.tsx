import { act, screen } from '@testing-library/react-native';
import { everyDay, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { Linking, Share } from 'react-native';
import { beginSession } from '@/stores/session';
import { launch, pass, press, setNetwork, type } from '@/testing/app';
import { connect, guide, signInAdmin } from '@/testing/stand-in';

const button = (name) => screen.getByRole('button', { name });
const publish = async (plan = {}) => (await publishWinery((await signInAdmin()).api, plan)).id;

test('acceptance 8, offer dates: an offer that ended yesterday is not shown, nor one that ends in the cache', async () => {
  const offers = [
    { title: 'Spring case deal', validFrom: '2027-05-01', validTo: '2027-06-04' },
    { title: 'Two for one', validFrom: '2027-05-01', validTo: '2027-06-05' },
  ];
  const path = `/wineries/${await publish({ offers })}`;
  await launch(path);
  expect(screen.getByText('Two for one')).toBeOnTheScreen();
  expect(screen.queryByText('Spring case deal')).toBeNull();

  await setNetwork(false);
  jest.setSystemTime(new Date('2027-06-06T00:00:00-04:00'));
  await launch(path);
  expect(screen.getByText('Test Cellars')).toBeOnTheScreen();
  expect(screen.queryByText('Two for one')).toBeNull();
  expect(screen.queryByText('Offers')).toBeNull();
});

test('acceptance 10, offline: the cached list and the banner appear, and Message is disabled', async () => {
  await publish({ rooms: [{ name: 'Barn', hours: everyDay('10:00', '17:00') }] });
  await launch('/', { as: await registerVisitor(connect) });
  await setNetwork(false);
  await launch('/');
  expect(screen.getByText('Offline, last updated 2 PM')).toBeOnTheScreen();
  await press(/Test Cellars/, 'link');
  expect(button('Message')).toBeDisabled();
  expect(button('Add to favourites')).toBeDisabled();

  await setNetwork(true);
  await pass(5000);
  expect(button('Message')).toBeEnabled();
});

test('acceptance 11, share: the share sheet opens with the name and a link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const id = await publish();
  await launch(`/wineries/${id}`);
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    title: 'Test Cellars',
    message: `Test Cellars\nhttps://guide.example.com/wineries/${id}`,
  });
});

test('Call prints the number and dials it without its extension, and Website opens the site', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch(`/wineries/${await publish({ phone: '(607) 555-0100 ext. 4', website: 'example.com' })}`);
  await press('Call (607) 555-0100 ext. 4');
  await press('Website');
  expect(open.mock.calls).toEqual([['tel:+16075550100'], ['https://example.com']]);
});

test('a guest sees no Message, and their heart is kept through signing in', async () => {
  const visitor = await registerVisitor(connect);
  await launch(`/wineries/${await publish()}`);
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
  await press('Add to favourites');
  type('E-mail', visitor.email);
  type('Password', visitor.password);
  await press('Sign in');
  expect(button('Message')).toBeOnTheScreen();
  expect((await visitor.api.favorites.list()).items).toHaveLength(1);

  await press('Remove from favourites');
  expect((await visitor.api.favorites.list()).items).toEqual([]);
});

test('a guest who backs out of signing in is given no favourite later', async () => {
  const visitor = await registerVisitor(connect);
  await launch(`/wineries/${await publish()}`);
  await press('Add to favourites');
  await press('Back');
  await act(() => beginSession(visitor));
  await pass();
  expect(button('Message')).toBeOnTheScreen();
  expect((await visitor.api.favorites.list()).items).toEqual([]);
});

test('when the server has ended the session, a winery shows as it does to a guest', async () => {
  const visitor = await registerVisitor(connect);
  const id = await publish({ description: 'Poured by the lake.' });
  await visitor.api.auth.logout();
  await launch(`/wineries/${id}`, { as: visitor });
  expect(screen.getByText('You have been signed out.')).toBeOnTheScreen();
  expect(screen.getByText('Poured by the lake.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a 403 shows "Not allowed", and the heart turns back', async () => {
  await launch(`/wineries/${await publish()}`, { as: await registerVisitor(connect) });
  guide.switches.status = 403;
  await press('Add to favourites');
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  expect(button('Add to favourites')).toBeEnabled();
});
