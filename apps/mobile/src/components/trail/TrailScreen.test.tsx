import { fireEvent, screen } from '@testing-library/react-native';
import { publishTrail } from '@winery-guide/client/testing';
import { SHORE_IN_DOUBT } from '@winery-guide/rules';
import { Share } from 'react-native';
import { launch, pass, press, setNetwork } from '@/testing/app';
import { googleMap, showMap } from '@/testing/google-map';
import { guide } from '@/testing/stand-in';
import { pins, publishWestShore, stop } from '@/testing/trail';

jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys());

const HOURS = { Alder: ['10:00', '17:00'], Birch: ['10:00', '15:45'], Cedar: ['15:00', '20:00'] };
const publish = () => publishWestShore(HOURS);
const drawnLatitudes = () =>
  new Set(
    screen
      .getAllByTestId('google-line')
      .flatMap(({ props }) => props.coordinates.map(({ latitude }) => latitude)),
  );

test('the list is nearest first, with the length by road and each opening state counted apart', async () => {
  const { api, wineries } = await publishWestShore({ ...HOURS, Dogwood: null });
  await publishTrail(api, [wineries[3]], { name: 'A Far Trail' });
  await publishTrail(api, wineries, { name: 'A Draft', status: 'draft' });
  await launch('/trails');
  const [first, second, ...others] = screen.getAllByRole('link');
  expect(first).toHaveTextContent(
    /4 stops · 27 mi.*11 mi away.*2 open now · 1 closed · 1 with no hours listed/,
  );
  expect(second).toHaveTextContent(/^A Far Trail\W*1 stop.* away\W*1 with no hours listed$/);
  expect(others).toEqual([]);
});

test('numbered pins are joined in order; a pin opens its row, and a row moves the map', async () => {
  await launch((await publish()).path);
  await showMap();
  expect(pins()).toEqual([
    'Stop 1, Alder Cellars, Open now · Closes at 5 PM',
    'Stop 2, Birch Cellars, Open now · Closes at 3:45 PM',
    'Stop 3, Cedar Cellars, Opens at 3 PM',
  ]);
  expect([...drawnLatitudes()]).toEqual([42.5, 42.6, 42.7]);
  expect(screen.getAllByText('15 min · 9.0 mi')).toHaveLength(2);
  expect(stop('Birch')).toHaveTextContent(/Watkins Glen.*\$10 tasting.*Note for Birch Cellars/);

  fireEvent.press(screen.getByLabelText(/^Stop 2/));
  await pass();
  expect(stop('Birch')).toBeExpanded();
  fireEvent.press(stop('Cedar'));
  await pass();
  expect(googleMap.camera.center).toEqual({ latitude: 42.7, longitude: -77 });
});

test('a leg says when it is an estimate or not known, and the unknown one is not drawn', async () => {
  const { wineries, path } = await publish();
  const [alder, birch, cedar] = wineries.map(({ id }) => id);
  guide.setDrive(alder, birch, { kind: 'estimate', minutes: 45, km: 48 });
  guide.setDrive(birch, cedar, SHORE_IN_DOUBT);
  await launch(path);
  await showMap();
  expect(screen.getByText('Estimated 45 min · about 30 mi')).toBeOnTheScreen();
  expect(screen.getByText(/^No drive is known/)).toBeOnTheScreen();
  expect(screen.getByText('3 stops · over 30 mi')).toBeOnTheScreen();
  expect([...drawnLatitudes()]).toEqual([42.5, 42.6]);
});

test('a trail that is withdrawn does not live on offline', async () => {
  const { api, trail, path } = await publish();
  await launch(path);
  await api.trails.remove(trail.id);
  await launch(path);
  expect(screen.getByText('Not found')).toBeOnTheScreen();
  await setNetwork(false);
  await launch(path);
  expect(screen.queryByText('Alder Cellars')).toBeNull();
});

test('Share gives the trail’s name and link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { path } = await publish();
  await launch(path);
  await press('Share');
  expect(share).toHaveBeenCalledWith({
    title: 'West Shore',
    message: `West Shore\nhttps://guide.example.com${path}`,
  });
});
