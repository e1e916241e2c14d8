import { screen } from '@testing-library/react-native';
import { WATKINS_GLEN, publishWinery } from '@winery-guide/client/testing';
import { Platform } from 'react-native';
import { launch, pass, press, returnToApp } from '@/testing/app';
import { device } from '@/testing/device';
import { signInAdmin } from '@/testing/stand-in';

test.each([
  ['denied', 'permission'],
  ['off', 'turn on location'],
])('with location %s, only the first launch and a tap bring up a dialog', async (position, onAndroid) => {
  device.position = position;
  await launch('/');
  await pass(5 * 60_000);
  await returnToApp();
  await launch('/');
  expect(device.prompts).toEqual(['permission']);

  await press('Use my location');
  expect(device.prompts.slice(1)).toEqual(Platform.OS === 'android' ? [onAndroid] : []);
});

test('a permission granted in Settings is noticed on returning to the app', async () => {
  await publishWinery((await signInAdmin()).api);
  device.position = 'denied';
  await launch('/');
  expect(screen.getByText('Where shall we look?')).toBeOnTheScreen();
  device.position = WATKINS_GLEN;
  await returnToApp();
  expect(screen.getByText('Near you')).toBeOnTheScreen();
  expect(screen.getByText('Test Cellars')).toBeOnTheScreen();
});
