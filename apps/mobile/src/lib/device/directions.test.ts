import * as Linking from 'expo-linking';
import { openDirections } from './directions';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const winery = {
  name: 'Owl & Ladder',
  lat: 42.5,
  lng: -76.9,
  address: '1 Mill Rd #2',
  town: 'Hector',
  postalCode: '14841',
};
const destination = () =>
  new URL(jest.mocked(Linking.openURL).mock.lastCall[0]).searchParams.values().next().value;

test.each([
  [{ approximate: false }, '42.5,-76.9'],
  [{ approximate: true }, '1 Mill Rd #2, Hector, 14841'],
  [{ approximate: true, address: '' }, 'Owl & Ladder, Hector, 14841'],
])('directions for %j go to %s', (pin, expected) => {
  openDirections({ ...winery, ...pin });
  expect(destination()).toBe(expected);
});
