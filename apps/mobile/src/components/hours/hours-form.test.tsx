import { fireEvent, screen, within } from '@testing-library/react-native';
import { everyDay } from '@winery-guide/client/testing';
import { addDays } from '@winery-guide/rules';
import { pass, press } from '@/testing/app';
import { fill, openConsole, openRecord } from '@/testing/console';
import { device } from '@/testing/device';

// It is 2 PM on Saturday, June 5, 2027, at the winery.
const BARN = { name: 'Barn', hours: everyDay('10:00', '17:00') };
const preview = () => screen.getByLabelText('Preview');

async function openDay(name, week = 'Usual hours') {
  fireEvent.press(within(screen.getByLabelText(week)).getByText(name));
  await pass();
}

test('one day is set and copied, and the preview follows', async () => {
  const { stored } = await openConsole({}, '/rooms/new');
  expect(preview()).toHaveTextContent(/Hours not listed/);
  await openDay('Mon');
  await fill({ Opens: '10am', Closes: '17:00' });
  await press('Weekdays', 'checkbox');
  await press('Done');
  expect(preview()).toHaveTextContent(/Opens at 10 AM on Mon/);

  await openDay('Fri');
  await press('Sat', 'checkbox');
  await press('Done');
  expect(preview()).toHaveTextContent(/Open now · Closes at 5 PM/);
  await press('Save');
  expect((await stored()).rooms).toMatchObject([
    { name: 'Tasting room', hours: [{ day: 0 }, ...BARN.hours.slice(1)] },
  ]);
});

test('a day can have a break, be by appointment, last all day or be closed', async () => {
  const { stored } = await openRecord('rooms', BARN);
  await openDay('Sat');
  await press('With a break', 'checkbox');
  await fill({ 'Break starts': '1:30pm', 'Break ends': '6pm' });
  await press('Done');
  expect(screen.getByText('The break must fall within the opening hours')).toBeOnTheScreen();
  await fill({ 'Break ends': '2.30 pm' });
  await press('Done');
  expect(preview()).toHaveTextContent(/Opens at 2:30 PM/);
  for (const [day, kind] of [
    ['Sun', 'By appointment'],
    ['Mon', 'All day'],
    ['Tue', 'Closed'],
  ]) {
    await openDay(day);
    await press(kind, 'radio');
    await press('Done');
  }
  await press('Save');
  const { hours } = await stored();
  expect([...hours.slice(0, 3), hours[6]]).toEqual([
    { ...BARN.hours[0], byAppointment: true },
    { day: 1, open: '00:00', close: '00:00' },
    { day: 2 },
    { ...BARN.hours[6], breakStart: '13:30', breakEnd: '14:30' },
  ]);
});

test('12 to 4 is the afternoon, with its break, and 8 to 10 is asked about', async () => {
  const { stored } = await openRecord('rooms', BARN);
  await openDay('Sun');
  await press('With a break', 'checkbox');
  await fill({ Opens: '12', Closes: '4', 'Break starts': '1', 'Break ends': '2' });
  expect(screen.getByText('Read as 4 PM')).toBeOnTheScreen();
  await press('Done');
  await openDay('Mon');
  await fill({ Opens: '8', Closes: '10' });
  await press('Done');
  await press('8 PM – 10 PM', 'radio');
  await press('Done');
  await press('Save');
  expect((await stored()).hours.slice(0, 2)).toEqual([
    { day: 0, open: '12:00', close: '16:00', breakStart: '13:00', breakEnd: '14:00' },
    { day: 1, open: '20:00', close: '22:00' },
  ]);
});

test('stored hours read back as themselves on a 24-hour clock', async () => {
  device.locale = 'en-GB';
  const hours = BARN.hours.with(0, { day: 0, open: '10:00', close: '11:00' });
  const { stored } = await openRecord('rooms', { ...BARN, hours });
  await openDay('Sun');
  await press('Every day', 'checkbox');
  await press('Done');
  await press('Save');
  expect((await stored()).hours).toEqual(everyDay('10:00', '11:00'));
});

test('closed dates and a season that roll far into next year are asked about', async () => {
  const { stored } = await openRecord('rooms', BARN);
  await press('Add closed dates');
  await fill({ 'First closed day': 'March 10', 'Last closed day': 'Feb 5' });
  await press('Done');
  expect(screen.getByText(/next year: 333 days, until February 5, 2029/)).toBeOnTheScreen();
  await press('Yes, close for that long');
  await press('Add a season');
  await fill({ 'First day': 'March 10', 'Last day': 'Feb 5' });
  await press('Save');
  expect(screen.getByText(/Mar 10 – Feb 5 runs into the next year, for about 11 months/)).toBeOnTheScreen();
  await press('Save anyway');
  expect((await stored()).closedDates).toHaveLength(333);
});

test('hours that look like a slip are asked about, in a season too', async () => {
  const seasons = [{ from: '11-01', to: '03-31', hours: everyDay('01:00', '05:00') }];
  const { stored } = await openRecord('rooms', { ...BARN, seasons });
  await openDay('Sun');
  await fill({ Closes: '05:00' });
  await press('Done');
  await press('Save');
  expect(screen.getByText(/Sun: 10 AM – 5 AM\sNov 1 – Mar 31, Every day: 1 AM – 5 AM/)).toBeOnTheScreen();
  await press('Change them');
  expect((await stored()).hours[0].close).toBe('17:00');
  await press('Save');
  await press('Save anyway');
  expect((await stored()).hours[0].close).toBe('05:00');
});

test('closing a day’s sheet keeps what can be read, and never drops what cannot', async () => {
  await openRecord('rooms', BARN);
  await openDay('Sat');
  await fill({ Closes: '6pm' });
  await press('Close');
  expect(preview()).toHaveTextContent(/Closes at 6 PM/);
  await openDay('Sat');
  await fill({ Closes: 'dusk' });
  await press('Close');
  expect(screen.getByText('Enter a time, such as 5pm or 17:00')).toBeOnTheScreen();
  await press('Discard these changes');
  expect(preview()).toHaveTextContent(/Closes at 6 PM/);
});

test('a season starts from the usual hours, and its days are typed in any clear way', async () => {
  const { stored } = await openRecord('rooms', BARN);
  await press('Add a season');
  await fill({ 'First day': '1/6', 'Last day': '31st August' });
  await openDay('Sat', 'Hours in this season');
  await fill({ Closes: '9pm' });
  await press('Done');
  await press('Save');
  expect(screen.getByText(/could be either way round/)).toBeOnTheScreen();
  await fill({ 'First day': 'jun 1' });
  expect(preview()).toHaveTextContent(/Closes at 9 PM/);
  await press('Save');
  const hours = BARN.hours.with(6, { day: 6, open: '10:00', close: '21:00' });
  expect(await stored()).toMatchObject({
    hours: BARN.hours,
    seasons: [{ from: '06-01', to: '08-31', hours }],
  });
});

test('closed dates go in and out by range, and history makes room but for yesterday', async () => {
  const history = Array.from({ length: 398 }, (_, ago) => addDays('2027-06-04', -ago));
  const { stored } = await openRecord('rooms', {
    ...BARN,
    closedDates: [...history, '2027-07-04', '2027-07-05'],
  });
  await press('Remove Sun, Jul 4 – Mon, Jul 5');
  await press('Add closed dates');
  for (const [first, last, problem] of [
    ['Jun 3', '', /has passed/],
    ['Jun 10', 'Jun 8', /cannot come before/],
    ['Jun 5', '2999-01-01', /at most 400/],
  ]) {
    await fill({ 'First closed day': first, 'Last closed day': last });
    await press('Done');
    expect(screen.getByText(problem)).toBeOnTheScreen();
  }
  await fill({ 'Last closed day': '7 June' });
  await press('Done');
  expect(preview()).toHaveTextContent(/Opens at 10 AM on Tue/);
  await press('Save');
  expect((await stored()).closedDates).toEqual(['2027-06-04', '2027-06-05', '2027-06-06', '2027-06-07']);
});

test('a room with no hours is not listed as closed', async () => {
  await openConsole({ rooms: [{ name: 'Barn', hours: BARN.hours.map(({ day }) => ({ day })) }] }, '/rooms');
  expect(screen.getByText('No usual hours')).toBeOnTheScreen();
});

test('the preview counts the other rooms, as visitors’ label does', async () => {
  await openConsole({ rooms: [BARN] }, '/rooms/new');
  expect(preview()).toHaveTextContent(/This room:.*Hours not listed.*Visitors see:.*Open now/);
});

test.each(['de-DE', 'ko-KR', 'ar-EG'])(
  'a device set to %s can read back what it is shown',
  async (locale) => {
    device.locale = locale;
    const seasons = [{ from: '10-01', to: '03-02', hours: everyDay('12:00', '16:00') }];
    const { stored } = await openRecord('rooms', { ...BARN, seasons });
    fireEvent.press(within(screen.getByLabelText('Usual hours')).getAllByRole('button')[0]);
    await pass();
    await fill({ Opens: '9:00' });
    await press('Done');
    await press('Save');
    expect(await stored()).toMatchObject({
      seasons,
      hours: BARN.hours.with(1, { day: 1, open: '09:00', close: '17:00' }),
    });
  },
);
