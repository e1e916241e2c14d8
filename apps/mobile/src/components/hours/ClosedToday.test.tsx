import { screen } from '@testing-library/react-native';
import { everyDay } from '@winery-guide/client/testing';
import { press, setNetwork } from '@/testing/app';
import { openConsole } from '@/testing/console';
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

test('reopening several rooms that were closed earlier asks first', async () => {
  const { stored } = await openConsole(
    { rooms: [room('Barn', ['2027-06-05']), room('Patio', ['2027-06-05'])] },
    '',
  );
  await press('Undo closed today');
  await press('Reopen all');
  expect(datesOf(await stored())).toEqual([[], []]);
});

test('nothing on the console writes while offline', async () => {
  await openConsole({ rooms: [room('Barn')] }, '');
  await setNetwork(false);
  for (const name of ['Closed today', 'Publish', 'Delete winery']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
