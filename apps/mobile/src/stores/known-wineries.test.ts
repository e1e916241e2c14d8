import { act, screen } from '@testing-library/react-native';
import {
  WATKINS_GLEN,
  everyDay,
  publishTrail,
  publishWinery,
  registerVisitor,
} from '@winery-guide/client/testing';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { launch, pass, press, setNetwork, type } from '@/testing/app';
import { device } from '@/testing/device';
import { listedNames } from '@/testing/long-list';
import { connect, signInAdmin } from '@/testing/stand-in';
import { storedText } from '@/testing/storage';
import { api } from './api';
import { choosePlace, locateDevice } from './place';

jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys());

const NAPA = { lat: 38.3, lng: -122.29 };
const rooms = [{ name: 'Barn', hours: everyDay('10:00', '17:00') }];
const row = (name) => screen.getByRole('link', { name: new RegExp(name) });
let admin, alder, birch, distant, trail;

beforeEach(async () => {
  admin = (await signInAdmin()).api;
  alder = await publishWinery(admin, { name: 'Alder', address: '1 Only Road', rooms });
  birch = await publishWinery(admin, { name: 'Birch', lat: 42.4, rooms });
  distant = await publishWinery(admin, { name: 'Distant', ...NAPA, phone: '707-555-0101', rooms });
  trail = await publishTrail(admin, [alder, birch]);
});

async function go(action) {
  await act(async () => action());
  for (let step = 0; step < 3; step++) await pass();
}

function closeToday({ id, rooms: [room] }) {
  return admin.sections.update(id, 'rooms', room.id, { ...room, closedDates: ['2027-06-05'] });
}

async function fanOf(winery) {
  const visitor = await registerVisitor(connect);
  await visitor.api.favorites.add(winery.id);
  return visitor;
}

test('a winery that every screen has shown is stored once', async () => {
  const as = await fanOf(alder);
  for (const path of ['/', '/map', '/trails', `/trails/${trail.id}`, `/wineries/${alder.id}`, '/account'])
    await launch(path, { as });
  expect((await storedText()).match(/1 Only Road/g)).toHaveLength(1);
});

test.each([
  ['the list', () => '/'],
  ['the map', () => '/map'],
  ['its own screen', () => `/wineries/${alder.id}`],
  ['the list of trails', () => '/trails'],
  ['its trail', () => `/trails/${trail.id}`],
  ['the favourites', () => '/account'],
])('a hidden winery that only %s misses leaves every screen, and can return', async (_, path) => {
  await launch('/account', { as: await fanOf(alder) });
  await launch(`/trails/${trail.id}`);
  await launch('/');
  await admin.wineries.changeStatus(alder.id, 'hide');
  // Explore is drawn behind every screen, so it is sent where it learns nothing of this.
  if (path() !== '/') await go(() => choosePlace({ ...NAPA, label: 'Napa' }));
  await launch(path());

  await setNetwork(false);
  await launch('/');
  await go(locateDevice);
  expect(listedNames()).toEqual(['Birch']);
  await launch(`/trails/${trail.id}`);
  expect(screen.getByText('Note for Birch')).toBeOnTheScreen();
  expect(screen.queryByText('Alder')).toBeNull();
  await launch('/account');
  expect(screen.getByText(/^No favourites yet/)).toBeOnTheScreen();
  await launch(`/wineries/${alder.id}`);
  expect(screen.getByText('Not found')).toBeOnTheScreen();

  await setNetwork(true);
  await admin.wineries.changeStatus(alder.id, 'unhide');
  await launch('/');
  expect(listedNames()).toEqual(['Alder', 'Birch']);
});

test('a winery whose pin was moved out of range leaves the list, but not its trail', async () => {
  await launch('/trails');
  await admin.wineries.update(alder.id, { name: 'Alder', ...NAPA });
  await launch('/');
  expect(listedNames()).toEqual(['Birch']);
  await setNetwork(false);
  await launch(`/trails/${trail.id}`);
  expect(screen.getByText('Note for Alder')).toBeOnTheScreen();
});

test('a slow answer does not undo one that was asked for after it', async () => {
  await launch('/');
  const oldPins = await admin.wineries.pins();
  let arrive;
  jest.spyOn(api().wineries, 'pins').mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  await go(() => router.navigate('/map'));
  await closeToday(alder);
  await go(() => router.push(`/wineries/${alder.id}`));
  await go(() => arrive(oldPins));
  expect(screen.getByText('Opens at 10 AM tomorrow')).toBeOnTheScreen();
});

test('new facts win after the phone’s clock is set back', async () => {
  const rightTime = Date.now();
  jest.setSystemTime(new Date('2031-01-01'));
  await launch('/');
  jest.setSystemTime(rightTime);
  await closeToday(alder);
  await launch('/');
  await setNetwork(false);
  await launch('/');
  expect(row('Alder')).toHaveTextContent(/Opens at 10 AM tomorrow/);
  expect(screen.getByText('Offline, last updated 2 PM')).toBeOnTheScreen();
});

test.each([
  ['a pin', '/map'],
  ['a favourite', '/account'],
])('offline, a winery seen only as %s can be found, opened, called and driven to', async (_, path) => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await launch(path, { as: path === '/account' ? await fanOf(distant) : undefined });
  await setNetwork(false);
  await launch('/search');
  type('Search wineries', 'distant');
  await press(/Distant/, 'link');
  await press('Call 707-555-0101');
  await press('Directions');
  expect(open.mock.calls).toEqual([['tel:+17075550101'], [expect.stringContaining('38.3,-122.29')]]);
});

test('looking up another place does not lose the list of this one', async () => {
  await launch('/');
  await go(() => choosePlace({ ...NAPA, label: 'Napa' }));
  expect(listedNames()).toEqual(['Distant']);
  await setNetwork(false);
  await launch('/');
  await go(locateDevice);
  expect(listedNames()).toEqual(['Alder', 'Birch']);
  expect(screen.getByText('2 open now')).toBeOnTheScreen();
});

test('with Search open too, a change of place asks for its list once', async () => {
  await launch('/');
  await go(() => router.navigate('/search'));
  const list = jest.spyOn(api().wineries, 'list');
  await go(() => choosePlace({ ...NAPA, label: 'Napa' }));
  expect(list.mock.calls).toEqual([[expect.objectContaining(NAPA)]]);
});

test('a search does not go on showing an old copy of a far winery as open', async () => {
  await launch('/map');
  await closeToday(distant);
  jest.setSystemTime(new Date('2027-06-05T15:00:00-04:00'));
  await launch('/search');
  await press('Open now', 'checkbox');
  type('Search wineries', 'distant');
  for (let step = 0; step < 3; step++) await pass(300);
  expect(listedNames()).toEqual([]);
});

test('a winery just inside 100 km is not lost to the rounding of the position', async () => {
  device.position = { ...WATKINS_GLEN, lat: 42.3849 };
  const north = (km) => ({ lat: device.position.lat + km / 111.195 });
  await publishWinery(admin, { name: 'Inside', ...north(99.9) });
  await publishWinery(admin, { name: 'Outside', ...north(100.1) });
  await launch('/');
  expect(listedNames()).toEqual(['Alder', 'Birch', 'Inside']);
});
