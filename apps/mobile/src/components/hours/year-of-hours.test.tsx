import { screen } from '@testing-library/react-native';
import { everyDay, publishWinery } from '@winery-guide/client/testing';
import { launch, press, setNetwork } from '@/testing/app';
import { fill, openRecord } from '@/testing/console';
import { guide, signInAdmin } from '@/testing/stand-in';

// It is 2 PM on Saturday, June 5, 2027, at the winery.
const BARN = { name: 'Barn', hours: everyDay('10:00', '17:00') };
const THANKSGIVING = { name: 'Thanksgiving', kind: 'weekday', month: 11, weekday: 4, nth: 4 };
const preview = () => screen.getByLabelText('Preview');
const publish = async (room) => publishWinery((await signInAdmin()).api, { rooms: [room] });

test('holidays are ticked as closed, and one is then given hours', async () => {
  const easter = { on: { name: 'Easter', kind: 'easter' } };
  const { stored } = await openRecord('rooms', { ...BARN, holidays: [easter] });
  await press('Choose holidays');
  for (const name of ['Easter Sunday', 'Thanksgiving', 'Christmas Eve']) await press(name, 'checkbox');
  await press('Done');
  await press(/^Christmas Eve/);
  await press('Open', 'radio');
  await fill({ Opens: '10', Closes: '2' });
  await press('Done');
  await press('Save');
  expect((await stored()).holidays).toEqual([
    { on: THANKSGIVING },
    { on: { name: 'Christmas Eve', kind: 'date', date: '12-24' }, open: '10:00', close: '14:00' },
  ]);
});

test('a season starts on a holiday that is typed, and ends on a day that is chosen', async () => {
  const { stored } = await openRecord('rooms', BARN);
  await press('Add a season');
  await fill({ 'First day': 'memorial day' });
  expect(screen.getByText('Every year; next on May 29, 2028')).toBeOnTheScreen();
  await press('Last day: choose a day that moves');
  await press('Thanksgiving', 'radio');
  await press('The day before', 'radio');
  await press('Use this day');
  await press('Save');
  const { movingSeasons } = await stored();
  expect(movingSeasons).toMatchObject([
    { from: { month: 5, nth: -1 }, to: { ...THANKSGIVING, offset: -1, name: 'Day before Thanksgiving' } },
  ]);

  await press(/^Barn/, 'link');
  await fill({ Name: 'Old Barn' });
  await press('Save');
  expect(await stored()).toMatchObject({ name: 'Old Barn', movingSeasons });
});

test('a day of the month beats the week, and one date’s hours beat that', async () => {
  const { stored } = await openRecord('rooms', BARN);
  await press('Add a day of the month');
  await press('Call ahead', 'radio');
  await press('Jun', 'checkbox');
  await press('Done');
  expect(preview()).toHaveTextContent(/Call ahead/);
  await press('Add hours for one date');
  await fill({ Date: 'June 1', Opens: '12', Closes: '9' });
  await press('Done');
  expect(screen.getByText('That date has passed')).toBeOnTheScreen();
  await fill({ Date: 'June 5' });
  await press('Done');
  expect(preview()).toHaveTextContent(/Closes at 9 PM/);
  await press('Save');
  expect(await stored()).toMatchObject({
    monthlyDays: [{ nth: 1, weekday: 6, months: [6], inDoubt: true }],
    dateHours: [{ date: '2027-06-05', open: '12:00', close: '21:00' }],
  });
});

test('pasted hours are shown as read, and replace the week but no closure', async () => {
  const before = { holidays: [{ on: THANKSGIVING }], closedDates: ['2027-07-04'], hoursNote: 'No buses.' };
  const { stored } = await openRecord('rooms', { ...BARN, ...before });
  await press('Paste your hours');
  await fill({ 'Your hours, as you write them': 'Daily 8-10' });
  await press('Read them');
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  await fill({ 'Your hours, as you write them': 'Daily 12-6. Dogs welcome' });
  await press('Read them');
  expect(screen.getByLabelText('Read as')).toHaveTextContent(/12 PM – 6 PM.*Dogs welcome/);
  await press('Use these hours');
  await press('Save');
  expect(await stored()).toMatchObject({
    ...before,
    hours: everyDay('12:00', '18:00'),
    hoursNote: 'No buses. Dogs welcome',
  });
});

test('a phone that has been offline for years still knows Thanksgiving', async () => {
  const christmas = { on: { name: 'Christmas Day', kind: 'date', date: '12-25' } };
  const { id } = await publish({ ...BARN, holidays: [christmas] });
  await launch(`/wineries/${id}`);
  expect(screen.getByText(/Closed on Christmas Day/)).toBeOnTheScreen();
  await setNetwork(false);
  jest.setSystemTime(new Date('2030-11-28T12:00-05:00'));
  await launch(`/wineries/${id}`);
  // In the label, and on today's line of the week.
  expect(screen.getAllByText('Thanksgiving: hours may differ')).toHaveLength(2);
});

test('a winery in a zone that the phone lacks shows its week, and is not called open', async () => {
  guide.timezone = 'Europe/Atlantis';
  await launch(`/wineries/${(await publish(BARN)).id}`);
  expect(screen.getByText('Call ahead')).toBeOnTheScreen();
  expect(screen.getByText(/Usual hours\s10 AM – 5 PM/)).toBeOnTheScreen();
});
