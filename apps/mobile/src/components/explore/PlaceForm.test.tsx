import { screen } from '@testing-library/react-native';
import { publishWinery } from '@winery-guide/client/testing';
import { launch, pass, press, setNetwork, type } from '@/testing/app';
import { device } from '@/testing/device';
import { guide, signInAdmin } from '@/testing/stand-in';

const BOX = 'Town or postal code';
const suggested = () =>
  screen.queryAllByRole('button', { name: /, \d+ winer/ }).map(({ props }) => props.accessibilityLabel);

beforeEach(async () => {
  const { api } = await signInAdmin();
  await publishWinery(api, { name: 'Glen Cellars' });
  for (const name of ['Bluff', 'Heron'])
    await publishWinery(api, { name, town: 'Hammondsport', lat: 42.41, lng: -77.22 });
});

test('the guide’s main towns are offered before anything is typed', async () => {
  device.position = 'denied';
  await launch();
  expect(suggested()).toEqual(['Hammondsport, 2 wineries', 'Watkins Glen, 1 winery']);
  await press('Hammondsport, 2 wineries');
  expect(screen.getByText('Near Hammondsport')).toBeOnTheScreen();
});

test('the device suggests at once, forgiving a slip, and the server adds the places that it lacks', async () => {
  await launch();
  await press(/Near you/);
  guide.addPlace('Ithaca', { lat: 42.44, lng: -76.5, label: 'Ithaca, NY', precision: 'town' });
  guide.switches.delayMs = 3000;
  type(BOX, 'hamonds');
  expect(suggested()).toEqual(['Hammondsport, 2 wineries']);
  type(BOX, 'ith');
  expect(suggested()).toEqual([]);
  await pass(400);
  await pass(3100);
  expect(suggested()).toEqual(['Ithaca, NY, 3 wineries within 62 mi']);
});

test('offline, the towns of the wineries on the device are suggested and found', async () => {
  await launch();
  await setNetwork(false);
  await launch();
  await press(/Near you/);
  expect(suggested()).toHaveLength(2);
  type(BOX, 'Hammondsport, NY');
  await press('Find wineries');
  expect(screen.getByText('Near Hammondsport')).toBeOnTheScreen();
});

test('a slow answer does not undo a suggestion that was chosen meanwhile', async () => {
  guide.addPlace('Ham', { lat: 49.75, lng: 3.07, label: 'Ham, France', precision: 'town' });
  await launch();
  await press(/Near you/);
  guide.switches.delayMs = 3000;
  type(BOX, 'Ham');
  await press('Find wineries');
  await press('Hammondsport, 2 wineries');
  await pass(4000);
  expect(screen.getByText('Near Hammondsport')).toBeOnTheScreen();
});
