import { fireEvent, screen } from '@testing-library/react-native';
import { everyDay, publishTrail, publishWinery } from '@winery-guide/client/testing';
import { Linking, Platform, Share } from 'react-native';
import { launch, pass, press, setNetwork } from '@/testing/app';
import { googleMap, showMap } from '@/testing/google-map';
import { signInAdmin } from '@/testing/stand-in';

jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys());

const HOURS = { Alder: ['10:00', '17:00'], Birch: ['10:00', '15:45'], Cedar: ['15:00', '20:00'] };
const stop = (name) => screen.getByRole('button', { name: `${name} Cellars` });
const pins = () => screen.getAllByTestId('google-marker').map(({ props }) => props.accessibilityLabel);

async function publish() {
  const { api } = await signInAdmin();
  const wineries = [];
  for (const [name, hours] of Object.entries(HOURS)) {
    const rooms = [{ name: 'Tasting room', hours: everyDay(...hours), feeCents: 1000 }];
    const place = { lat: 42.5 + wineries.length / 10, lng: -77 };
    wineries.push(
      await publishWinery(api, { name: `${name} Cellars`, ...place, rooms, description: `About ${name}` }),
    );
  }
  const trail = await publishTrail(api, wineries, { name: 'West Shore' });
  return { api, wineries, trail, path: `/trails/${trail.id}` };
}

test('the list is nearest first, with stops, length, distance and how many are open', async () => {
  const { api, wineries } = await publish();
  await publishTrail(api, [wineries[2]], { name: 'A Far Trail' });
  await publishTrail(api, wineries, { name: 'A Draft', status: 'draft' });
  await launch('/trails');
  const [first, second, ...others] = screen.getAllByRole('link');
  expect(first).toHaveTextContent(/West Shore.*2 of 3 open now.*3 stops · 14 mi.*11 mi away/);
  expect(second).toHaveTextContent(/A Far Trail.*1 stop/);
  expect(others).toEqual([]);
});

test('numbered pins are joined in order; a pin opens its row, and a row moves the map', async () => {
  await launch((await publish()).path);
  await showMap();
  expect(pins()).toEqual([
    'Stop 1, Alder Cellars, Open now · Closes at 5 PM',
    'Stop 2, Birch Cellars, Open now · Closes at 3:45 PM',
    'Stop 3, Cedar Cellars, Opens at 3 PM',
  ]);
  expect(screen.getAllByTestId('google-line')[0].props.coordinates.map(({ latitude }) => latitude)).toEqual([
    42.5, 42.6, 42.7,
  ]);
  expect(stop('Birch')).toHaveTextContent(/Watkins Glen.*\$10 tasting.*Note for Birch Cellars/);

  fireEvent.press(screen.getByLabelText(/^Stop 2/));
  await pass();
  expect(stop('Birch')).toBeExpanded();
  fireEvent.press(stop('Cedar'));
  await pass();
  expect(googleMap.camera.center).toEqual({ latitude: 42.7, longitude: -77 });
});

test('a plan says what each stop will be, and offers the direction that fits', async () => {
  const { api, wineries, trail, path } = await publish();
  await api.trails.update(trail.id, {
    ...trail,
    stops: [0, 1].map((index) => ({ wineryId: wineries[index].id })),
  });
  await launch(path);
  await press('Plan the day');
  await press('Done');
  expect(stop('Alder')).toHaveTextContent(/Arrive 2:30 PM · Open then/);
  expect(stop('Birch')).toHaveTextContent(/Arrive 3:33 PM · Closes at 3:45 PM, during your visit/);
  await press('Start from the other end to fit all 2');
  expect(stop('Birch')).toHaveTextContent(/Arrive 2:30 PM · Open then/);
  expect(screen.getByText('$20')).toBeOnTheScreen();
});

test('the plan and ticks survive a restart, an edit of the trail and the loss of the network', async () => {
  const { api, wineries, trail, path } = await publish();
  await launch(path);
  await press('Plan the day');
  await press('Done');
  await press('Visited Alder Cellars', 'checkbox');

  const added = await publishWinery(api, { name: 'Dogwood Cellars' });
  const stops = [added, wineries[0], wineries[2]].map(({ id }) => ({ wineryId: id }));
  await api.trails.update(trail.id, { ...trail, stops });
  await launch(path);
  await setNetwork(false);
  await launch(path);
  expect(screen.getByRole('checkbox', { name: 'Visited Alder Cellars' })).toBeChecked();
  expect(screen.getByText('Not in your plan')).toBeOnTheScreen();

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await press('Go to Cedar Cellars');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'https://maps.apple.com/?daddr=42.7,-77', android: 'geo:0,0?q=42.7,-77' }),
  );
  await launch(`/wineries/${wineries[2].id}`);
  expect(screen.getByText('About Cedar')).toBeOnTheScreen();
});

test('a late start is offered new times, which are judged again', async () => {
  const { path } = await publish();
  await launch(path);
  await press('Plan the day');
  jest.setSystemTime(new Date('2027-06-05T16:20:00-04:00'));
  await launch(path);
  await press('Not there yet? Start at 4:30 PM');
  expect(stop('Birch')).toHaveTextContent(/Closed then/);
});

test('a closure that Explore has seen holds on a trail stored before it', async () => {
  const { api, wineries, path } = await publish();
  const [{ id, rooms }] = wineries;
  await launch(path);
  await api.sections.update(id, 'rooms', rooms[0].id, { ...rooms[0], closedDates: ['2027-06-05'] });
  await launch('/');
  await setNetwork(false);
  await launch(path);
  expect(stop('Alder')).toHaveTextContent(/Opens at 10 AM tomorrow/);
});

test('yesterday’s plan gives way to today’s labels', async () => {
  const { path } = await publish();
  await launch(path);
  await press('Plan the day');
  jest.setSystemTime(new Date('2027-06-06T09:00:00-04:00'));
  await launch(path);
  expect(stop('Alder')).toHaveTextContent(/Opens at 10 AM/);
  expect(screen.queryByText(/Open then/)).toBeNull();
});

test('a trail that is withdrawn does not live on offline', async () => {
  const { api, trail, path } = await publish();
  await launch(path);
  await api.trails.remove(trail.id);
  await launch(path);
  expect(screen.getByText('Not found')).toBeOnTheScreen();
  await setNetwork(false);
  await launch(path);
  expect(screen.queryByText('Alder Cellars')).toBeNull();
});

test('Share gives the trail’s name and link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { path } = await publish();
  await launch(path);
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    title: 'West Shore',
    message: `West Shore\nhttps://guide.example.com${path}`,
  });
});
