import { screen } from '@testing-library/react-native';
import { everyDay } from '@winery-guide/client/testing';
import { launch, press, setNetwork } from '@/testing/app';
import { fill, openConsole } from '@/testing/console';
import { guide } from '@/testing/stand-in';

const room = (name, closedDates = []) => ({ name, hours: everyDay('00:00', '00:00'), closedDates });
const datesOf = ({ rooms }) => rooms.map(({ closedDates }) => closedDates);

test('one tap closes every room by the winery’s clock, and undoing reopens only those', async () => {
  guide.timezone = 'Pacific/Auckland';
  const rooms = [room('Barn', ['2026-01-01']), room('Patio', ['2027-06-06']), room('Loft')];
  const { stored } = await openConsole({ rooms }, '');
  await press('Closed today');
  expect(datesOf(await stored())).toEqual([['2027-06-06'], ['2027-06-06'], ['2027-06-06']]);
  expect(screen.getByText(/^Opens at/)).toBeOnTheScreen();
  await press('Undo closed today');
  expect(datesOf(await stored())).toEqual([[], ['2027-06-06'], []]);
});

test('it keeps an edit made since the console was loaded', async () => {
  const { admin, winery, stored } = await openConsole({ rooms: [room('Barn')] }, '');
  await admin.sections.update(winery.id, 'rooms', winery.rooms[0].id, room('Old Barn'));
  await press('Closed today');
  expect((await stored()).rooms).toMatchObject([{ name: 'Old Barn', closedDates: ['2027-06-05'] }]);
});

test('closing early shortens only the rooms that are open later, and is undone after a restart', async () => {
  const rooms = [
    { name: 'Barn', hours: everyDay('10:00', '17:00') },
    { name: 'Café', hours: everyDay('09:00', '14:30') },
  ];
  const { stored, winery, staff } = await openConsole({ rooms }, '');
  const ownHours = async () => (await stored()).rooms.map(({ dateHours }) => dateHours);
  await press('Closing early today');
  await fill({ 'Closes at': '6' });
  await press('Save');
  expect(screen.getByText('No room is open after that time.')).toBeOnTheScreen();
  await fill({ 'Closes at': '3:30' });
  await press('Save');
  expect(screen.getByText(/Open now · Closes at 3:30 PM/)).toBeOnTheScreen();
  expect(await ownHours()).toEqual([[{ date: '2027-06-05', open: '10:00', close: '15:30' }], undefined]);

  await launch(`/manage/${winery.id}`, { as: staff });
  await press('Undo closing early');
  expect(await ownHours()).toEqual([undefined, undefined]);
});

test('after midnight, closing early ends last night’s hours', async () => {
  jest.setSystemTime(new Date('2027-06-06T00:30-04:00'));
  await openConsole({ rooms: [{ name: 'Bar', hours: everyDay('18:00', '02:00') }] }, '');
  await press('Closing early today');
  await fill({ 'Closes at': '1' });
  await press('Save');
  expect(screen.getByText(/Closes in 30 min/)).toBeOnTheScreen();
});

test('one date’s hours go to every room, after a question if they look like a slip', async () => {
  const { stored } = await openConsole({ rooms: [room('Barn'), room('Patio')] }, '');
  const ownHours = async () => (await stored()).rooms.flatMap(({ dateHours }) => dateHours ?? []);
  await press('Hours for one date');
  await fill({ Date: 'July 3', Opens: '11am', Closes: '5am' });
  await press('Save');
  expect(screen.getByText(/AM and PM may be mixed up/)).toBeOnTheScreen();
  await fill({ Closes: '5' });
  await press('Save');
  expect(await ownHours()).toEqual(Array(2).fill({ date: '2027-07-03', open: '11:00', close: '17:00' }));
  await press('Undo the hours for Sat, Jul 3');
  expect(await ownHours()).toEqual([]);
});

test('nothing on the console writes while offline', async () => {
  await openConsole({ rooms: [room('Barn')] }, '');
  await setNetwork(false);
  for (const name of ['Closed today', 'Closing early today', 'Publish', 'Delete winery']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
