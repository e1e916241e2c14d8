import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { everyDay } from '@winery-guide/client/testing';
import { pass, press, setNetwork } from '@/testing/app';
import { fill, openConsole, openRecord } from '@/testing/console';
import { device } from '@/testing/device';
import { guide } from '@/testing/stand-in';

const RIESLING = { name: 'Dry Riesling', type: 'white', abv: 12 };
const REFETCH_MS = 5 * 60_000;
const typed = (label) => screen.getByLabelText(label).props.value;

test('acceptance 7, ABV validation: 40 blocks saving with an error', async () => {
  const { stored } = await openConsole({}, '/wines');
  expect(screen.getByText('Add your first wine')).toBeOnTheScreen();
  await press('Add wine');
  await fill({ Name: 'Dry Riesling', 'ABV (%)': '40' });
  await press('White', 'radio');
  await press('Save');
  expect(screen.getByText('ABV must be between 0.5 and 25')).toBeOnTheScreen();
  expect((await stored()).wines).toEqual([]);

  await fill({ 'ABV (%)': '13,5' });
  await press('Save');
  expect(screen.getByText('White · 13.5% ABV')).toBeOnTheScreen();
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'Riesling',
  );
});

test('acceptance 9, staff access: a write to a winery that is not theirs is refused', async () => {
  const { admin, staff, winery, stored } = await openRecord('wines', RIESLING);
  const own = await staff.api.wineries.create({ name: 'Their own', lat: 42, lng: -76 });
  await admin.people.removeStaff(winery.id, staff.user.id);
  await fill({ Name: 'Taken over' });
  await press('Save');
  expect((await staff.api.account.get()).wineryIds).toEqual([own.id]);
  expect(screen.getByText('Not allowed')).toBeOnTheScreen();
  expect(typed('Name')).toBe('Taken over');
  expect((await stored()).name).toBe('Dry Riesling');
});

test.each([
  [
    'wines',
    {
      ...RIESLING,
      vintage: 2024,
      characteristics: ['ripe, dark fruit', 'oak; light'],
      description: 'Two\nlines',
    },
  ],
  ['clubs', { name: 'Club', benefits: ['Two\nlines'], shipmentsPerYear: 0, priceNote: '$90' }],
  // The second 1:30 of the night when the clocks go back, with seconds.
  [
    'events',
    {
      title: 'Late',
      startsAt: '2027-11-07T01:30:15-06:00',
      endsAt: '2027-11-08T08:00:00Z',
      timezone: 'America/Chicago',
    },
  ],
  ['food', { name: 'Olives', priceCents: 123_405, category: 'Snacks' }],
  ['offers', { title: 'Old', terms: 'None', validFrom: '2020-02-01', validTo: '2020-03-04' }],
  [
    'rooms',
    {
      name: 'Barn',
      hours: everyDay('00:00', '00:00', { breakStart: '03:00', breakEnd: '04:00' }).reverse(),
      seasons: [],
      movingSeasons: [],
      dateHours: [],
      holidays: [],
      monthlyDays: [],
      feeCents: 0,
      currency: 'EUR',
    },
  ],
])('an edit of its name changes nothing else in %s', async (section, given) => {
  const { record, stored } = await openRecord(section, given);
  const [label, key] = 'title' in given ? ['Title', 'title'] : ['Name', 'name'];
  await fill({ [label]: 'Renamed' });
  await press('Save');
  expect(await stored()).toEqual({ ...record, [key]: 'Renamed', updatedAt: expect.any(String) });
});

test('event times are on the event’s clock, whatever the device’s', async () => {
  device.timeZone = 'Asia/Tokyo';
  const { stored } = await openConsole({}, '/events/new');
  await fill({ Title: 'Supper', Date: '01/02/2028', Starts: '2:30am', Ends: '1am' });
  await press('Save');
  expect(screen.getByText(/could be either way round/)).toBeOnTheScreen();
  await fill({ Date: 'March 12, 2028' });
  await press('Save');
  expect(screen.getByText('The clocks skip this time on that day')).toBeOnTheScreen();
  await fill({ Starts: '8pm' });
  await press('Save');
  expect(screen.getByText('The end must come after the start')).toBeOnTheScreen();
  await fill({ 'End date': 'Mar 13' });
  await press('Save');
  expect((await stored()).events).toMatchObject([
    {
      startsAt: '2028-03-13T00:00:00.000Z',
      endsAt: '2028-03-13T05:00:00.000Z',
      timezone: 'America/New_York',
    },
  ]);
});

test('another zone keeps an event’s times as they read', async () => {
  const event = {
    title: 'Fair',
    startsAt: '2027-07-01T22:00:00Z',
    endsAt: '2027-07-01T23:00:00Z',
    timezone: 'America/New_York',
  };
  const { stored } = await openRecord('events', event);
  await fill({ 'Time zone': 'Eastern' });
  await press('Save');
  expect(screen.getByText(/Not a time zone/)).toBeOnTheScreen();
  expect(screen.queryByText('Enter a date and time')).toBeNull();
  await fill({ 'Time zone': 'America/Chicago' });
  await press('Save');
  expect((await stored()).startsAt).toBe('2027-07-01T23:00:00.000Z');
});

describe('when someone else saves first', () => {
  async function collide() {
    const opened = await openRecord('wines', RIESLING);
    await fill({ Name: 'Mine' });
    await opened.admin.sections.update(opened.winery.id, 'wines', opened.record.id, {
      ...RIESLING,
      name: 'Theirs',
    });
    await pass(REFETCH_MS);
    await press('Save');
    expect(screen.getByText(/Someone else changed this/)).toBeOnTheScreen();
    expect([typed('Name'), (await opened.stored()).name]).toEqual(['Mine', 'Theirs']);
    return opened;
  }

  test('mine can be saved over theirs', async () => {
    const { stored } = await collide();
    await press('Save mine over theirs');
    expect((await stored()).name).toBe('Mine');
  });

  test('theirs can be loaded and edited', async () => {
    const { stored } = await collide();
    await press('Discard mine and load theirs');
    await fill({ Vintage: '2024' });
    await press('Save');
    expect(await stored()).toMatchObject({ name: 'Theirs', vintage: 2024 });
  });
});

test('typing outlives a failed save, a lost network and the record’s deletion', async () => {
  const { admin, winery, record, stored } = await openRecord('wines', RIESLING);
  await fill({ Name: 'Mine' });
  guide.switches.status = 500;
  await press('Save');
  expect(screen.getByText('The server answered 500.')).toBeOnTheScreen();
  guide.switches.status = null;
  await admin.sections.remove(winery.id, 'wines', record.id);
  await setNetwork(false);
  await pass(REFETCH_MS);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await setNetwork(true);
  await pass(20_000);
  expect(screen.getByText(/has been deleted. Saving adds it again/)).toBeOnTheScreen();
  await press('Save');
  expect((await stored()).name).toBe('Mine');
});

test('deleting asks first, and only once with unsaved typing', async () => {
  const { stored } = await openRecord('wines', RIESLING);
  await fill({ Name: 'Half typed' });
  await press('Delete wine');
  await press('Cancel');
  expect(await stored()).toBeDefined();
  await press('Delete wine');
  await press('Delete');
  expect(await stored()).toBeUndefined();
  expect(screen.getByText('Add your first wine')).toBeOnTheScreen();
});
