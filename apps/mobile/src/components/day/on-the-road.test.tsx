import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useDays } from '@/stores/days';
import { launch, pass, press, setNetwork } from '@/testing/app';
import { publishWestShore, stop } from '@/testing/trail';

const HOURS = {
  Alder: ['10:00', '18:00'],
  Birch: ['10:00', '15:00'],
  Cedar: ['10:00', '18:00'],
  Dogwood: null,
};

/** A link to a day, written with each winery's initial in braces. */
async function linkTo(query) {
  const { wineries } = await publishWestShore(HOURS);
  return `/day?${query.replace(/\{(\w)\}/g, (_, initial) => wineries.find(({ name }) => name[0] === initial).id)}`;
}

async function openAt(time, link) {
  jest.setSystemTime(new Date(`2027-06-05T${time}:00-04:00`));
  await launch(link);
}

test('the foot bar passes a closed winery by, and can skip the next', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openAt('14:50', await linkTo('date=2027-06-05&start=14:00&stops={A},{B},{C},{D}'));
  await press('Done at Alder Cellars');
  expect(stop('Birch')).toHaveTextContent(/Closed from 3 PM/);
  await press('Go to Cedar Cellars');
  expect(openURL).toHaveBeenCalledWith(expect.stringContaining('42.7,-77'));
  await press('Skip this stop');
  expect(screen.getByRole('button', { name: 'Next: Dogwood Cellars' })).toHaveTextContent(/Hours not listed/);
});

test('a mistaken untick keeps its time, and the link finds the same day again', async () => {
  const link = await linkTo('date=2027-06-05&start=14:00&stops={A},{C}');
  await openAt('14:40', link);
  await press('Visited Alder Cellars', 'checkbox');
  await openAt('15:30', link);
  await press('Visited Alder Cellars', 'checkbox');
  await press('Visited Alder Cellars', 'checkbox');
  expect(stop('Alder')).toHaveTextContent(/Left at 2:40 PM/);
  expect(useDays.getState().days).toHaveLength(1);
});

test('a link with slips opens as much as it can, and names them', async () => {
  await launch(await linkTo('date=2027-13-45&stops={A}@teatime,nobody,{C}'));
  for (const words of [
    /“2027-13-45” is not a date/,
    /“teatime” is not a booking’s time/,
    /is not in the guide/,
  ])
    expect(screen.getByText(words)).toBeOnTheScreen();
  expect(stop('Alder')).toHaveTextContent(/2:30 PM – 3:15 PM/);
});

test.each([
  ['date=2027-06-05', /names no winery/],
  ['stops=nobody,none', /None of this day’s wineries/],
])('the link %s explains itself and keeps no day', async (query, words) => {
  await launch(await linkTo(query));
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(useDays.getState().days).toEqual([]);
});

test('a link opened with no signal is kept, and loads when the signal returns', async () => {
  const link = await linkTo('date=2027-06-06&stops={A}');
  await setNetwork(false);
  await launch(link);
  await pass(1000);
  expect(
    screen.getByText(/This day is not saved on your device|will load when the signal returns/),
  ).toBeOnTheScreen();
  await setNetwork(true);
  await pass(1000);
  expect(stop('Alder')).toHaveTextContent(/Open then/);
});

test('a day in the past promises nothing, and can be planned again', async () => {
  await launch(await linkTo('date=2027-05-01&start=11:00&stops={A},{C}'));
  expect(screen.getByText('This day has passed.')).toBeOnTheScreen();
  expect(screen.queryByText(/Open|AM/)).toBeNull();
  await press('Plan it again');
  await press('Tomorrow', 'radio');
  await press('Save');
  expect(stop('Alder')).toHaveTextContent(/11 AM – 11:45 AM.*Open then/);
});

test('a day is deleted after a question', async () => {
  await launch(await linkTo('stops={A}'));
  await press('Delete this day');
  await press('Delete');
  expect(useDays.getState().days).toEqual([]);
  expect(screen.getByRole('button', { name: 'Plan your own day' })).toBeOnTheScreen();
});
