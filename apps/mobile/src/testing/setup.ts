import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetCalendar } from './calendar';
import { resetDevice } from './device';
import { resetPhotoLibrary } from './photo-library';
import { guide } from './stand-in';

process.env.EXPO_PUBLIC_API_URL = 'https://guide.example.com';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-maps', () => require('./google-map'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@winery-guide/client', () => ({
  ...jest.requireActual('@winery-guide/client'),
  httpClient: (connection) => require('./stand-in').guide.connect({ ...connection, timeoutMs: 10_000 }),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    const { device } = require('./device');
    device.networkListeners.add(listener);
    listener({ isConnected: device.connected });
    return () => device.networkListeners.delete(listener);
  },
}));

jest.mock('expo-secure-store', () => {
  const { device } = require('./device');
  return {
    getItemAsync: async (key) => device.keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void device.keychain.set(key, value),
    deleteItemAsync: async (key) => void device.keychain.delete(key),
  };
});

jest.mock('expo-localization', () => {
  const { device } = require('./device');
  return {
    getLocales: () => [{ languageTag: device.locale, regionCode: device.locale.split('-')[1] }],
    getCalendars: () => [{ timeZone: device.timeZone, uses24hourClock: null }],
  };
});

jest.mock('expo-location', () => require('./location').locationModule);
jest.mock('expo-calendar', () => require('./calendar').calendarModule);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => require('./photo-library').fileSystemModule);
jest.mock('expo-image-manipulator', () => require('./photo-library').manipulatorModule);
jest.mock('expo-image-picker', () => require('./photo-library').pickerModule);

// Jest lays nothing out, so the list is told that it has a phone's screen to fill.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 100 }),
  };
});

beforeEach(async () => {
  // A Saturday afternoon in the Finger Lakes.
  jest.useFakeTimers({ now: new Date('2027-06-05T14:00:00-04:00') });
  jest.clearAllMocks();
  guide.reset();
  resetDevice();
  resetCalendar();
  resetPhotoLibrary();
  await AsyncStorage.clear();
});
