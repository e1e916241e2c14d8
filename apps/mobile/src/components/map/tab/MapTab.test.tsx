import { act, fireEvent, screen } from '@testing-library/react-native';
import { WATKINS_GLEN, everyDay, publishWinery } from '@winery-guide/client/testing';
import { choosePlace, usePlace } from '@/stores/place';
import { launch, pass, press, setNetwork } from '@/testing/app';
import { device } from '@/testing/device';
import { googleMap, showMap } from '@/testing/google-map';
import { signInAdmin } from '@/testing/stand-in';

jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys());

const NAPA = { lat: 38.3, lng: -122.29 };
const until = (close) => [{ name: 'Tasting room', hours: everyDay('10:00', close) }];

async function publish(...plans) {
  const { api } = await signInAdmin();
  return Promise.all(plans.map((plan) => publishWinery(api, plan)));
}

async function openMap() {
  const app = await launch('/map');
  await showMap();
  return app;
}

async function pressPin(label) {
  fireEvent.press(screen.getByLabelText(label));
  await pass();
}

test('a pin opens a card with today’s hours, which leads to the winery', async () => {
  const [winery] = await publish({ name: 'Heron Bend', rooms: until('17:00') });
  const app = await openMap();
  await pressPin(/^Heron Bend, Open now · Closes at 5\sPM$/);
  expect(screen.getByText(/^Today: 10\sAM – 5\sPM$/)).toBeOnTheScreen();
  await press(/Heron Bend/, 'link');
  expect(app.getPathname()).toBe(`/wineries/${winery.id}`);
  expect(app.getSegments()).toContain('(map)');
});

test('after midnight, the card of a winery that is still open does not say closed', async () => {
  jest.setSystemTime(new Date('2027-06-06T00:30:00-04:00'));
  const hours = everyDay('18:00', '02:00').map((hours) => (hours.day === 6 ? hours : { day: hours.day }));
  await publish({ name: 'Night Owl', rooms: [{ name: 'Bar', hours }] });
  await openMap();
  await pressPin(/^Night Owl, Open now/);
  expect(screen.getByText(/^Today: Until 2\sAM$/)).toBeOnTheScreen();
});

test('a card goes when the place changes', async () => {
  await publish({ name: 'Heron Bend' }, { name: 'Far West', ...NAPA });
  await openMap();
  await pressPin(/^Heron Bend/);
  expect(screen.getByRole('link', { name: /Heron Bend/ })).toBeOnTheScreen();
  await act(async () => choosePlace({ ...NAPA, label: 'Napa' }));
  expect(screen.queryByRole('link', { name: /Heron Bend/ })).toBeNull();
});

test('a pin turns from open to closed on the minute', async () => {
  await publish({ name: 'Heron Bend', rooms: until('14:01') });
  await openMap();
  expect(screen.getByLabelText('Heron Bend, Open now · Closes in 1 min')).toBeOnTheScreen();
  await pass(60_000);
  expect(screen.getByLabelText(/^Heron Bend, Opens at 10\sAM tomorrow$/)).toBeOnTheScreen();
});

test('a cluster zooms in until it comes apart, and wineries at one spot open as a list', async () => {
  device.position = 'denied';
  await publish(
    { name: 'Upstairs' },
    { name: 'Downstairs' },
    { name: 'Up the Road', lat: 42.39 },
    { name: 'Far West', ...NAPA },
  );
  await openMap();
  expect(screen.getByLabelText(/^Far West/)).toBeOnTheScreen();
  await pressPin('3 wineries');
  expect(screen.getByLabelText(/^Up the Road/)).toBeOnTheScreen();
  await pressPin('2 wineries');
  expect(screen.getByText('2 wineries here')).toBeOnTheScreen();
  expect(screen.getAllByRole('link', { name: /stairs/ })).toHaveLength(2);
});

test('it opens on the visitor and follows a newly chosen place, but not every fix of the device', async () => {
  await publish({ name: 'Heron Bend' }, { name: 'Far West', ...NAPA });
  await openMap();
  const { camera } = googleMap;
  expect(camera.center.latitude).toBeCloseTo(WATKINS_GLEN.lat);
  await act(async () => usePlace.setState({ origin: { lat: 42.4, lng: -76.9 } }));
  expect(googleMap.camera).toBe(camera);
  await act(async () => choosePlace({ ...NAPA, label: 'Napa' }));
  expect(googleMap.camera.center.longitude).toBeCloseTo(NAPA.lng);
});

test.each([
  ['its own last pins', '/map'],
  ['the nearby list', '/'],
])('offline, it shows %s', async (_, visited) => {
  await publish({ name: 'Heron Bend', rooms: until('17:00') });
  await launch(visited);
  await pass(1000);
  await setNetwork(false);
  await openMap();
  expect(screen.getByLabelText(/^Heron Bend, Open now/)).toBeOnTheScreen();
  expect(screen.getByText(/^Offline, last updated/)).toBeOnTheScreen();
});

test('an empty guide says so', async () => {
  await launch('/map');
  expect(await screen.findByText('No wineries on the map yet')).toBeOnTheScreen();
});
