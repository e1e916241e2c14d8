import { screen } from '@testing-library/react-native';
import { everyDay, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { WinerySearch } from '@winery-guide/rules';
import { api } from '@/stores/api';
import { launch, pass, press, setNetwork, type } from '@/testing/app';
import { device } from '@/testing/device';
import { listedNames } from '@/testing/long-list';
import { connect, guide, signInAdmin } from '@/testing/stand-in';

const wine = (name) => ({ name, type: 'white', abv: 12 });
const open = { rooms: [{ name: 'Barn', hours: everyDay('10:00', '17:00') }] };
const food = [{ name: 'Cheese board' }];
const event = (day) => ({
  title: 'Music',
  startsAt: `${day}T22:00:00Z`,
  endsAt: `${day}T23:00:00Z`,
  timezone: 'America/New_York',
});
let admin, ids;

beforeEach(async () => {
  admin = await signInAdmin();
  const plans = [
    { name: 'Alder Cellars', ...open, food, wines: [wine('Dry Riesling')], events: [event('2027-07-01')] },
    {
      name: 'Birch Cellars',
      lat: 42.5,
      ...open,
      tags: ['local favourite'],
      wines: [wine('Rosé')],
      events: [event('2027-06-30')],
    },
    { name: 'Cedar Cellars', lat: 42.6, town: 'Dundee', food, tags: ['hidden gem'] },
    { name: 'Distant Cellars', lat: 38.5, lng: -122.4, food, wines: [wine('Late Riesling')] },
  ];
  ids = [];
  for (const plan of plans) ids.push((await publishWinery(admin.api, plan)).id);
});

/** The first letters of the wineries found. */
const found = () =>
  listedNames()
    .map(([initial]) => initial)
    .join('');

async function search(words) {
  type('Search wineries', words);
  await pass(300);
  await pass();
  return found();
}

async function filter(name) {
  await press(name, 'checkbox');
  return found();
}

async function openSearch(options = {}) {
  await launch('/', options);
  await launch('/search');
}

test('search forgives typos and accents, and names the wine that matched', async () => {
  await openSearch();
  await press('hidden gem');
  expect(found()).toBe('C');
  expect(await search('local favorite')).toBe('B');
  expect(screen.queryByText(/^Pours/)).toBeNull();
  expect(await search('dundee')).toBe('C');
  expect(await search('rose')).toBe('B');
  expect(screen.getByText('Pours Rosé')).toBeOnTheScreen();
  expect(await search('reisling')).toBe('AD');
  expect(screen.getByText('Pours Late Riesling')).toBeOnTheScreen();
  await search('zinfandel');
  await press('Clear the search');
  expect(screen.getByText('Find a new favourite')).toBeOnTheScreen();
});

test('only tags that the guide has are offered', async () => {
  await admin.api.wineries.remove(ids[2]);
  await openSearch();
  expect(screen.getByRole('button', { name: 'local favourite' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'hidden gem' })).toBeNull();
});

test('a keystroke is answered from the device without indexing it again, and the server is asked once', async () => {
  await openSearch();
  const list = jest.spyOn(api().wineries, 'list');
  const index = jest.spyOn(WinerySearch.prototype, 'add');
  for (const words of ['c', 'ce', 'cel']) type('Search wineries', words);
  expect(found()).toBe('ABC');
  // Only the rows on screen are looked at again, for the wine that matched.
  expect(index.mock.calls.filter(([{ id }]) => ids.includes(id))).toEqual([]);
  expect(await search('cell')).toBe('ABCD');
  expect(list.mock.calls).toEqual([[{ q: 'cell', lat: 42.38, lng: -76.87 }]]);
});

test('filters combine with each other and with words', async () => {
  const visitor = await registerVisitor(connect);
  for (const id of ids.slice(2)) await visitor.api.favorites.add(id);
  await openSearch({ as: visitor });
  expect(await filter('Events this month')).toBe('B');
  await filter('Events this month');
  expect(await filter('Open now')).toBe('AB');
  expect(await filter('Has food')).toBe('A');
  await filter('Open now');
  expect(await filter('Favourites')).toBe('CD');
  expect(await search('riesling')).toBe('D');
});

test('offline, what is on the device is searched, under the banner', async () => {
  await launch('/');
  await setNetwork(false);
  await launch('/search');
  expect(await search('riesling')).toBe('A');
  expect(screen.getByText(/^Offline, last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Only wineries saved on your device were searched.')).toBeOnTheScreen();
});

test('with no place, the whole guide is searched and filtered', async () => {
  device.position = 'denied';
  await openSearch();
  expect(await filter('Has food')).toBe('ACD');
  expect(await search('riesling')).toBe('AD');
  await filter('Favourites');
  expect(screen.getByText('Sign in to keep favourites')).toBeOnTheScreen();
});

test('when the server refuses, the results say what they lack', async () => {
  await openSearch();
  guide.switches.status = 429;
  expect(await search('riesling')).toBe('A');
  expect(screen.getByText(/farther away could not be searched/)).toBeOnTheScreen();
});
