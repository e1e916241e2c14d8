import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { draftOf } from './drafts';
import { launch, setNetwork } from '@/testing/app';
import { device } from '@/testing/device';
import { storedText } from '@/testing/storage';

// What release 0.1.0 leaves on a device. Later releases must open it, so add to this and never edit it.
const WINERY = {
  id: 'w1',
  name: 'Stored Cellars',
  address: '',
  town: 'Hector',
  postalCode: '',
  lat: 42.5,
  lng: -76.87,
  approximate: false,
  timezone: 'America/New_York',
  tags: [],
  status: 'published',
  wineNames: [],
  hasFood: false,
  eventTimes: [],
  rooms: [
    {
      id: 'r1',
      wineryId: 'w1',
      name: 'Barn',
      currency: 'USD',
      closedDates: [],
      hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '10:00', close: '17:00' })),
    },
  ],
};
const stop = (winery, order) => ({ wineryId: winery.id, order, offeringNote: '', winery });
const TRAIL = {
  id: 't1',
  name: 'Stored Trail',
  description: '',
  status: 'published',
  stops: [stop(WINERY, 1), stop({ ...WINERY, id: 'w2', name: 'Next Cellars' }, 2)],
};
const CHOICES = {
  date: '2027-06-05',
  start: '14:00',
  reversed: false,
  chosen: ['w1', 'w2'],
  stayMinutes: 45,
  stays: { w1: 30 },
};
const SAVED_AT = Date.parse('2027-06-05T09:00:00-04:00');

const RELEASE_0_1_0 = {
  settings: { version: 1, state: { age: 'adult', appearance: 'dark' } },
  place: { version: 1, state: { origin: { lat: 42.38, lng: -76.87, label: 'Watkins Glen, NY' } } },
  plans: { version: 1, state: { byTrail: { t1: { choices: CHOICES, ticks: { w1: SAVED_AT } } } } },
  'cache:v1/nearby/': 1,
  'cache:v1/nearby/#0': {
    savedAt: SAVED_AT,
    data: { around: { lat: 42.38, lng: -76.87 }, items: [WINERY], complete: true },
  },
  'cache:v1/trail/t1/': 1,
  'cache:v1/trail/t1/#0': { savedAt: SAVED_AT, data: TRAIL },
};

const USER = { id: 'u1', email: 'kept@example.com', displayName: null, role: 'visitor', wineryIds: [] };
const DRAFT = { clientId: 'c1', body: 'Are dogs welcome?' };
const SIGNED_IN_0_1_0 = {
  session: { version: 1, state: { user: USER } },
  favourites: { version: 1, state: { wineries: [WINERY], loadedAt: SAVED_AT } },
  drafts: { version: 1, state: { byThread: { m1: DRAFT } } },
};

const cached = (name, minutesLater, data) => ({
  [`cache:v1/${name}/`]: 1,
  [`cache:v1/${name}/#0`]: { savedAt: SAVED_AT + minutesLater * 60_000, data },
});
const pin = (id, name, lat) => ({
  id,
  name,
  town: '',
  lat,
  lng: -76.87,
  timezone: WINERY.timezone,
  schedule: 0,
});
const { wineNames, hasFood, eventTimes, ...PROFILE } = WINERY;
const DISAGREEING_0_1_0 = {
  ...cached('winery/w1', -60, {
    ...PROFILE,
    description: 'Poured in a barn.',
    phone: '607-555-0101',
    website: null,
    photoIds: [],
    updatedAt: '2027-06-01T00:00:00.000Z',
    opening: { state: 'closed', changesAt: null },
    wines: [{ id: 'v1', wineryId: 'w1', name: 'Dry Riesling', type: 'white', abv: 12, characteristics: [] }],
    ...{ clubs: [], events: [], food: [], activities: [], offers: [] },
  }),
  ...cached('trails', -30, [TRAIL]),
  ...cached('pins', 60, {
    items: [pin('w1', 'Stored Cellars', 42.5), pin('w3', 'Pinned Cellars', 45)],
    schedules: [[{ hours: WINERY.rooms[0].hours, closedDates: ['2027-06-05'] }]],
  }),
};

async function openOffline(stored, path) {
  await AsyncStorage.multiSet(Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]));
  await setNetwork(false);
  await launch(path, { fresh: true });
}

test('the session, favourites and draft that 0.1.0 stored open with no network', async () => {
  device.keychain.set('session-token', 'kept');
  await openOffline({ ...RELEASE_0_1_0, ...SIGNED_IN_0_1_0 }, '/account');
  expect(screen.getByText(USER.email)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Stored Cellars' })).toBeOnTheScreen();
  expect(draftOf('m1')).toEqual(DRAFT);
});

test('the place, list and trail that 0.1.0 stored open with no network', async () => {
  await openOffline(RELEASE_0_1_0, '/');
  expect(screen.getByText('Near Watkins Glen, NY')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Stored Cellars' })).toHaveTextContent(/Open now/);

  await launch('/trails/t1', { fresh: true });
  expect(screen.getByText('Next Cellars')).toBeOnTheScreen();
});

test('the copies of a winery that 0.1.0 stored become one, with the newest hours and the only phone number', async () => {
  await openOffline({ ...RELEASE_0_1_0, ...DISAGREEING_0_1_0 }, '/trails');
  expect(screen.getByRole('link', { name: /Stored Trail/ })).toHaveTextContent(/1 stop/);
  expect(await storedText()).not.toContain('cache:v1/');

  await launch('/wineries/w1', { fresh: true });
  for (const words of [
    'Opens at 10 AM tomorrow',
    'Call 607-555-0101',
    'Poured in a barn.',
    'Barn',
    'Dry Riesling',
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  await launch('/wineries/w3', { fresh: true });
  expect(screen.getByText('Pinned Cellars')).toBeOnTheScreen();
});

test('a page that 0.1.0 left cut short loses none of the others', async () => {
  await AsyncStorage.multiSet([
    ['cache:v1/pins/', '1'],
    ['cache:v1/pins/#0', '{"savedAt":1,"data":{"ite'],
  ]);
  await openOffline(RELEASE_0_1_0, '/');
  expect(screen.getByText('Stored Cellars')).toBeOnTheScreen();
});
