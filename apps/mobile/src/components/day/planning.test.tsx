import { fireEvent, screen } from '@testing-library/react-native';
import { everyDay, publishWinery } from '@winery-guide/client/testing';
import { Share } from 'react-native';
import { useDays } from '@/stores/days';
import { launch, pass, press, setNetwork } from '@/testing/app';
import { calendar, resetCalendar } from '@/testing/calendar';
import { guide } from '@/testing/stand-in';
import { publishWestShore, stop } from '@/testing/trail';

jest.mock('expo-calendar', () => require('@/testing/calendar').calendarModule);

const DAYTIME = ['10:00', '17:00'];
const publish = () =>
  publishWestShore({
    Alder: DAYTIME,
    Birch: null,
    Cedar: DAYTIME,
    Dogwood: DAYTIME,
    Elm: DAYTIME,
    Fir: DAYTIME,
  });
const choice = (name) => screen.getByRole('checkbox', { name: `${name} Cellars` });
const chosen = () =>
  ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm', 'Fir'].filter(
    (name) => choice(name).props.accessibilityState.checked,
  );
const dayPath = () => `/days/${useDays.getState().days[0].id}`;

async function planTomorrow(path) {
  await launch(path);
  await press('Plan the day');
  await press('Tomorrow', 'radio');
  await press('Save my day');
}

function publishAcrossTheLake(api) {
  const rooms = [{ name: 'Barn', hours: everyDay(...DAYTIME) }];
  return publishWinery(api, { name: 'Yew Cellars', lat: 43, lng: -76.95, rooms });
}

test('the proposal follows the date until the visitor chooses, and closing the sheet saves nothing', async () => {
  const { api, wineries, path } = await publish();
  const { id, rooms } = wineries[5];
  await api.sections.update(id, 'rooms', rooms[0].id, { ...rooms[0], closedDates: ['2027-06-07'] });
  await launch(path);
  await press('Plan the day');
  await press('Tomorrow', 'radio');
  expect(chosen()).toEqual(['Cedar', 'Dogwood', 'Elm', 'Fir']);
  expect(choice('Cedar')).toHaveTextContent(
    /10 AM – 5 PM.*\$10 tasting.*Note for Cedar Cellars.*dog friendly/,
  );
  expect(choice('Birch')).toHaveTextContent(/Hours not listed/);

  await press('Mon, Jun 7', 'radio');
  expect(chosen()).toEqual(['Alder', 'Cedar', 'Dogwood', 'Elm']);
  await press('Birch Cellars', 'checkbox');
  await press('Tomorrow', 'radio');
  expect(chosen()).toEqual(['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elm']);
  expect(screen.getByText('4 open · 1 with no hours listed')).toBeOnTheScreen();

  await press('Close');
  expect(useDays.getState().days).toEqual([]);
});

test('any choice of an opened trail’s stops is planned offline, by road', async () => {
  const { wineries, path } = await publish();
  guide.setDrive(wineries[3].id, wineries[5].id, { kind: 'road', minutes: 42, km: 50 });
  await launch(path);
  await setNetwork(false);
  await launch(path);
  await press('Plan the day');
  await press('Tomorrow', 'radio');
  await press('Elm Cellars', 'checkbox');
  await press('Cedar Cellars', 'checkbox');
  await press('Save my day');
  expect(stop('Fir')).toHaveTextContent(/11:30 AM – 12:15 PM.*Open then.*Note for Fir Cellars/);
});

test('a winery from off the trail gets drives of its own when it is added, and they are kept', async () => {
  const { api, wineries, path } = await publish();
  const yew = await publishAcrossTheLake(api);
  guide.setDrive(wineries[5].id, yew.id, { kind: 'road', minutes: 51, km: 60 });
  await planTomorrow(path);
  await launch(`/wineries/${yew.id}`);
  await press('Add to my day');
  await press('Add');
  await setNetwork(false);
  await launch(`/wineries/${yew.id}`);
  await press('In your day');
  expect(stop('Yew')).toHaveTextContent(/^52:48 PM – 3:33 PM/);
});

test('added with no signal, it is promised no arrival until the signal returns', async () => {
  const { api, path } = await publish();
  await publishAcrossTheLake(api);
  await launch('/');
  await planTomorrow(path);
  await setNetwork(false);
  await press('Add stops');
  await press('Yew Cellars', 'checkbox');
  await press('Add 1 stop');
  expect(screen.getByText('Drive not known until the signal returns')).toBeOnTheScreen();
  expect(stop('Yew')).toHaveTextContent(/Time not known.*Hours: 10 AM – 5 PM/);
  expect(stop('Fir')).toHaveTextContent(/Open then/);
  await setNetwork(true);
  await pass(1000);
  expect(stop('Yew')).toHaveTextContent(/Open then/);
});

test('a day from nothing may start from the visitor’s place, which its link leaves out', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { wineries } = await publish();
  await launch('/trails');
  await press('Plan your own day');
  await press('Tomorrow', 'radio');
  await press('Continue');
  await press('Add stops');
  await press('Alder Cellars', 'checkbox');
  await press('Add 1 stop');
  await press('When');
  await press('Where I am', 'radio');
  await press('Save');
  expect(screen.getByText('22 min · 14 mi · from your place at 10 AM')).toBeOnTheScreen();
  await press('Share');
  expect(share.mock.lastCall[0].message).toBe(
    `A day of wine tasting, Sun, Jun 6\nhttps://guide.example.com/day?date=2027-06-06&start=10:25&stay=45&stops=${wineries[0].id}`,
  );
});

test('stops are moved and removed, and the best order is found again', async () => {
  await planTomorrow((await publish()).path);
  fireEvent.press(stop('Dogwood'));
  await press('Move Dogwood Cellars later');
  expect(stop('Dogwood')).toHaveTextContent(/^3/);
  await press('Best order');
  expect(screen.getByText('Reordered to save 28 min of driving.')).toBeOnTheScreen();
  await press('Remove Dogwood Cellars');
  expect(stop('Elm')).toHaveTextContent(/^2/);
  await press('Undo');
  expect(stop('Dogwood')).toHaveTextContent(/^2/);
});

test('the day says once what changed when a stop is hidden or closes, and drops its fee', async () => {
  const { api, wineries, path } = await publish();
  await planTomorrow(path);
  const { id, rooms } = wineries[3];
  await api.sections.update(id, 'rooms', rooms[0].id, { ...rooms[0], closedDates: ['2027-06-06'] });
  await api.wineries.changeStatus(wineries[4].id, 'hide');
  await launch('/trails');
  await press(/2 stops have changed/, 'link');
  expect(
    screen.getByText('Dogwood Cellars changed its hours for this day: now closed, was 10 AM – 5 PM.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Elm Cellars is no longer in the guide, so it is left out.')).toBeOnTheScreen();
  expect(screen.getByText('$20')).toBeOnTheScreen();
  await press('Got it');
  await setNetwork(false);
  await launch(dayPath());
  expect(screen.queryByText(/changed its hours|Elm/)).toBeNull();
  expect(stop('Dogwood')).toHaveTextContent(/Closed all day/);
});

test('a day goes into the calendar, once', async () => {
  resetCalendar();
  await planTomorrow((await publish()).path);
  await press('Add to calendar');
  expect(screen.getByRole('button', { name: 'Added to calendar' })).toBeDisabled();
  expect(calendar.events).toMatchObject([
    {
      title: 'A day on West Shore',
      startDate: new Date('2027-06-06T10:00:00-04:00'),
      endDate: new Date('2027-06-06T13:54:00-04:00'),
      timeZone: 'America/New_York',
      notes: expect.stringMatching(
        /^10 AM · Cedar Cellars\n11:03 AM · Dogwood Cellars\n[^]*\/day\?date=2027-06-06/,
      ),
    },
  ]);
});
