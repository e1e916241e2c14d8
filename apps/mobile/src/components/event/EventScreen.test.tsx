import { screen } from '@testing-library/react-native';
import { publishWinery } from '@winery-guide/client/testing';
import { Linking, Platform } from 'react-native';
import { launch, press, setNetwork } from '@/testing/app';
import { calendar } from '@/testing/calendar';
import { signInAdmin } from '@/testing/stand-in';

const SUPPER = {
  title: 'Harvest supper',
  startsAt: '2027-06-12T18:00:00-07:00',
  endsAt: '2027-06-12T21:30:00-07:00',
  timezone: 'America/Los_Angeles',
  priceNote: '$45 a seat',
  description: 'Five courses.',
};

async function openEvent() {
  const winery = await publishWinery((await signInAdmin()).api, { address: '1 Lake Road', events: [SUPPER] });
  await launch(`/wineries/${winery.id}`);
  await press(/Harvest supper/, 'link');
  return `/wineries/${winery.id}/events/${winery.events[0].id}`;
}

test('acceptance 5, calendar permission refused: a notice leads to Settings and nothing is written', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  calendar.allows = false;
  await openEvent();
  await press('Add to calendar');
  expect(screen.getByText(/Calendar access is off/)).toBeOnTheScreen();
  expect(calendar.events).toEqual([]);
  expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeEnabled();
  await press('Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('acceptance 6, calendar permission granted: the calendar holds the event in its own zone', async () => {
  await openEvent();
  expect(screen.getByText('Sat, Jun 12, 6 PM – 9:30 PM PDT')).toBeOnTheScreen();
  await press('Add to calendar');
  expect(calendar.events).toEqual([
    {
      calendarId: 'own',
      title: 'Harvest supper',
      startDate: new Date('2027-06-13T01:00:00Z'),
      endDate: new Date('2027-06-13T04:30:00Z'),
      timeZone: 'America/Los_Angeles',
      location: 'Test Cellars, 1 Lake Road, Watkins Glen',
      notes: '$45 a seat\n\nFive courses.',
    },
  ]);
  expect(calendar.access).toBe(Platform.OS === 'ios' ? 'writeOnly' : 'full');
  expect(screen.getByRole('button', { name: 'Added to calendar' })).toBeDisabled();
});

test('a phone with no calendar to write to says so', async () => {
  calendar.calendars = calendar.calendars.filter(({ allowsModifications }) => !allowsModifications);
  await openEvent();
  await press('Add to calendar');
  expect(screen.getByText(/no calendar to add to|Could not find the default calendar/)).toBeOnTheScreen();
  expect(calendar.events).toEqual([]);
});

test('an event can be added offline, and is gone from the cache once it has ended', async () => {
  const path = await openEvent();
  await setNetwork(false);
  await launch(path);
  await press('Add to calendar');
  expect(calendar.events).toHaveLength(1);

  jest.setSystemTime(new Date(SUPPER.endsAt));
  await launch(path);
  expect(screen.getByText('This event is not in the guide, or no longer is.')).toBeOnTheScreen();
});
