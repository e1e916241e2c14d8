import { fireEvent, screen } from '@testing-library/react-native';
import { WATKINS_GLEN, everyDay, publishWinery } from '@winery-guide/client/testing';
import { RefreshControl } from 'react-native';
import { launch, pass, press, returnToApp, setNetwork, type } from '@/testing/app';
import { device } from '@/testing/device';
import { listedNames } from '@/testing/long-list';
import { guide, signInAdmin } from '@/testing/stand-in';

const NAPA = { lat: 38.3, lng: -122.29 };
const open = (from, to, more = {}) => [{ name: 'Tasting room', hours: everyDay(from, to), ...more }];
const north = (km) => ({ lat: WATKINS_GLEN.lat + km / 111.195, lng: WATKINS_GLEN.lng });
const row = (name) => screen.getByRole('link', { name: new RegExp(name) });

async function publish(...plans) {
  const { api } = await signInAdmin();
  const wineries = [];
  for (const plan of plans) wineries.push(await publishWinery(api, plan));
  return { api, wineries };
}

test('acceptance 2, empty start: "No wineries nearby yet"', async () => {
  await launch();
  expect(screen.getByText('No wineries nearby yet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Try /)).toBeNull();
});

test('acceptance 4, overnight hours: 18:00–02:00 is "Open now" at 01:00, and turns over on the minute', async () => {
  jest.setSystemTime(new Date('2027-06-06T01:00:00-04:00'));
  await publish({ name: 'Night Cellars', rooms: open('18:00', '02:00') });
  await launch();
  expect(row('Night')).toHaveTextContent(/Open now · Closes in 60 min/);
  await pass(Date.parse('2027-06-06T02:00:00-04:00') - Date.now() - 1);
  expect(row('Night')).toHaveTextContent(/Open now · Closes in 1 min/);
  await pass(1);
  expect(row('Night')).toHaveTextContent(/Opens at 6 PM/);
});

test('labels are worked out again on return to the app', async () => {
  await publish({ name: 'Day Cellars', rooms: open('10:00', '17:00') });
  await launch();
  jest.setSystemTime(new Date('2027-06-05T17:30:00-04:00'));
  await returnToApp();
  expect(row('Day')).toHaveTextContent(/Opens at 10 AM tomorrow/);
});

test('rows are nearest first from the exact position, in the region’s unit', async () => {
  await publish(
    {
      name: 'Near Cellars',
      ...north(0.7),
      tags: ['hidden gem'],
      rooms: open('10:00', '17:00', { feeCents: 1250 }),
    },
    { name: 'Rounded Cellars', ...north(0) },
    { name: 'Napa Cellars', ...NAPA },
  );
  Object.assign(device, { position: north(0.5), locale: 'en-CA' });
  await launch();
  expect(listedNames()).toEqual(['Near Cellars', 'Rounded Cellars']);
  expect(row('Near')).toHaveTextContent(/0\.2 km.*Watkins Glen.*12\.50 tasting.*hidden gem/);
  expect(row('Rounded')).toHaveTextContent(/Hours not listed/);
});

test('"Open now" and "Open at…" filter the list, and a chosen time is never called now', async () => {
  await publish(
    { name: 'Day Cellars', rooms: open('10:00', '17:00') },
    { name: 'Night Cellars', ...north(1), rooms: open('18:00', '23:00') },
  );
  await launch();
  await press('Open now', 'checkbox');
  expect(listedNames()).toEqual(['Day Cellars']);

  await press('Open at…');
  await press('6 PM', 'radio');
  await press('Show what is open then');
  expect(listedNames()).toEqual(['Night Cellars']);
  expect(row('Night')).toHaveTextContent(/Open then · Closes at 11 PM/);
});

test.each(['denied', 'silent'])(
  'with location %s it asks for a place, and remembers it',
  async (position) => {
    await publish({ name: 'Glen Cellars' });
    guide.addPlace('14891', { ...WATKINS_GLEN, label: 'Watkins Glen, NY', precision: 'town' });
    device.position = position;
    await launch();
    await pass(8000);
    type('Town or postal code', 'Nowhere');
    await press('Find wineries');
    expect(screen.getByText('Place not found')).toBeOnTheScreen();
    type('Town or postal code', '14891');
    await press('Find wineries');
    expect(listedNames()).toEqual(['Glen Cellars']);

    device.position = NAPA;
    await launch();
    expect(listedNames()).toEqual(['Glen Cellars']);
    await press(/Near Watkins Glen, NY/);
    await press('Use my location');
    await press(/^Try Watkins Glen/);
    expect(listedNames()).toEqual(['Glen Cellars']);
  },
);

test('a pull refreshes the list', async () => {
  const { api } = await publish({ name: 'Old Cellars' });
  await launch();
  await publishWinery(api, { name: 'New Cellars', ...north(1) });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await pass();
  await pass();
  expect(listedNames()).toEqual(['Old Cellars', 'New Cellars']);
});

describe('offline', () => {
  test('acceptance 10, offline list: the last list shows under the banner with right labels, and recovers', async () => {
    await publish({ name: 'Day Cellars', rooms: open('10:00', '17:00') });
    await launch();
    await setNetwork(false);
    jest.setSystemTime(new Date('2027-06-06T09:00:00-04:00'));
    await launch();
    expect(screen.getByText('Offline, last updated Jun 5, 2 PM')).toBeOnTheScreen();
    expect(row('Day')).toHaveTextContent(/Opens at 10 AM/);

    await setNetwork(true);
    await pass();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test.each([
    ['hangs', { delayMs: 60_000 }],
    ['answers 500', { status: 500 }],
  ])('when the server %s, the list shows at once, then the banner, until it mends', async (_, switches) => {
    await publish({ name: 'Day Cellars' });
    await launch();
    Object.assign(guide.switches, switches);
    await launch();
    expect(listedNames()).toEqual(['Day Cellars']);
    await pass(10_000);
    expect(screen.getByText(/^Offline, last updated/)).toBeOnTheScreen();

    Object.assign(guide.switches, { delayMs: 0, status: null });
    await pass(30_000);
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('a visitor who drives on keeps the list, and far away is not told that there are no wineries', async () => {
    await publish({ name: 'South Cellars' }, { name: 'North Cellars', ...north(30) });
    await launch();
    await setNetwork(false);
    device.position = north(25);
    await launch();
    expect(listedNames()).toEqual(['North Cellars', 'South Cellars']);

    device.position = NAPA;
    await launch();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
  });

  test('a stored winery takes its hours from a newer list', async () => {
    const { api, wineries } = await publish({ name: 'Day Cellars', rooms: open('10:00', '17:00') });
    const [{ id, rooms }] = wineries;
    await launch(`/wineries/${id}`);
    await api.sections.update(id, 'rooms', rooms[0].id, { ...rooms[0], closedDates: ['2027-06-05'] });
    await launch();
    await setNetwork(false);
    await launch(`/wineries/${id}`);
    expect(screen.getByText('Opens at 10 AM tomorrow')).toBeOnTheScreen();
    expect(screen.getByText('Closed Jun 5')).toBeOnTheScreen();
  });
});
