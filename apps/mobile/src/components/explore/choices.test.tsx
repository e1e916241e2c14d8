import { act, fireEvent, screen } from '@testing-library/react-native';
import { everyDay, publishWinery } from '@winery-guide/client/testing';
import { router } from 'expo-router';
import { launch, pass, press } from '@/testing/app';
import { showMap } from '@/testing/google-map';
import { listedNames } from '@/testing/long-list';
import { signInAdmin } from '@/testing/stand-in';

jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys());

const open = (from, to, more = {}) => [{ name: 'Tasting room', hours: everyDay(from, to, more) }];
const DAY = { name: 'Day', rooms: open('10:00', '17:00'), tags: ['dog friendly'], phone: '607-555-0100' };
const NIGHT = { name: 'Night', rooms: open('18:00', '23:00'), tags: ['Dog-friendly', 'views'] };
const LATE = { name: 'Late', rooms: open('12:00', '23:00'), tags: ['picnic'] };
const BOOKED = {
  name: 'Booked',
  rooms: open('10:00', '17:00', { byAppointment: true }),
  phone: '607-555-0101',
};
const SILENT = { name: 'Silent', tags: ['dog friendly'], phone: '607-555-0102' };

async function explore(...plans) {
  const { api } = await signInAdmin();
  for (const [index, plan] of plans.entries()) await publishWinery(api, { ...plan, lat: 42.38 + index / 30 });
  await launch('/');
}

const calls = () =>
  screen
    .queryAllByText(/^Call \d/)
    .map(({ props }) => props.children)
    .sort();

async function openAtSix() {
  await press('Open at…');
  await press('6 PM', 'radio');
  await press('Show what is open then');
}

test('each state is counted apart, and those that need a call are one tap away with it', async () => {
  await explore(DAY, NIGHT, BOOKED, SILENT);
  expect(
    screen.getByText('1 open now · 1 closed · 1 by appointment · 1 with no hours listed'),
  ).toBeOnTheScreen();
  expect(calls()).toEqual(['Call 607-555-0101', 'Call 607-555-0102']);

  await press('Open now', 'checkbox');
  expect(listedNames()).toEqual(['Day']);
  await press('1 by appointment', 'checkbox');
  expect([listedNames(), calls()]).toEqual([['Booked'], ['Call 607-555-0101']]);
  await press('1 with no hours listed', 'checkbox');
  expect(listedNames()).toEqual(['Silent']);
  expect(screen.getByRole('checkbox', { name: 'Open now' })).not.toBeChecked();
  await press('1 with no hours listed', 'checkbox');
  expect(listedNames()).toEqual(['Day']);
});

test.each([
  [[NIGHT, SILENT], 'Worth a call'],
  [[NIGHT], 'Nothing is open now'],
])('"Nothing is open" is said only where all are known to be closed (%#)', async (plans, title) => {
  await explore(...plans);
  await press('Open now', 'checkbox');
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test('tags combine with each other and with a time', async () => {
  await explore(DAY, NIGHT, LATE, SILENT);
  await press('dog friendly', 'checkbox');
  expect(listedNames()).toEqual(['Day', 'Night', 'Silent']);
  await press('Open now', 'checkbox');
  expect(listedNames()).toEqual(['Day']);
  await openAtSix();
  expect(listedNames()).toEqual(['Night']);
  await press('picnic', 'checkbox');
  expect(screen.getByText('No wineries match')).toBeOnTheScreen();
  await press('Show all wineries');
  expect(listedNames()).toHaveLength(4);
});

test('the Map follows the chosen tag and time', async () => {
  await explore(DAY, NIGHT, LATE, SILENT);
  await press('dog friendly', 'checkbox');
  await openAtSix();
  await act(async () => router.navigate('/map'));
  await pass();
  await showMap();
  expect(screen.queryByLabelText(/^(Day|Late|Silent),/)).toBeNull();
  fireEvent.press(screen.getByLabelText(/^Night, Open then · Closes at 11\sPM$/));
  expect(await screen.findByText(/^Tomorrow: 6\sPM – 11\sPM$/)).toBeOnTheScreen();
  await press('Hours not listed', 'checkbox');
  expect(screen.getByLabelText('Silent, Hours not listed')).toBeOnTheScreen();
});
