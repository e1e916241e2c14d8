import { render, screen } from '@testing-library/react-native';
import { launch, press } from '@/testing/app';
import { GuideMap, mapAvailable } from './GuideMap';

// The other platform's key is no help.
jest.mock('expo-constants', () => {
  const { OS } = require('react-native').Platform;
  return require('@/testing/google-map').withMapsKeys({ ios: OS !== 'ios', android: OS !== 'android' });
});

test('with no key, nothing is drawn', () => {
  render(<GuideMap label="Trail map" markers={[]} />);
  expect(mapAvailable).toBe(false);
  expect(screen.toJSON()).toBeNull();
});

test('with no key, the Map tab says so and leads to Explore', async () => {
  const app = await launch('/map');
  expect(await screen.findByText('The map is not available')).toBeOnTheScreen();
  expect(screen.queryByTestId('google-map')).toBeNull();
  await press('Go to Explore');
  expect(app.getSegments()).toEqual(['(tabs)', '(explore)']);
});
