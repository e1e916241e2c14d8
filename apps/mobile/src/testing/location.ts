import { Platform } from 'react-native';
import { device } from './device';

function permission() {
  const answer = device.position === 'denied' ? 'denied' : 'granted';
  return { status: device.prompts.includes('permission') ? answer : 'undetermined' };
}

function requirePermission() {
  if (permission().status !== 'granted') throw new Error('Not authorized to use location services');
}

/** Behaves as expo-location's LocationModule.kt and LocationModule.swift do. */
export const locationModule = {
  Accuracy: { Balanced: 3, Highest: 5 },
  getForegroundPermissionsAsync: async () => permission(),

  async requestForegroundPermissionsAsync() {
    const { status } = permission();
    // Android asks again after a refusal, and iOS never does.
    if (status === 'undetermined' || (status === 'denied' && Platform.OS === 'android'))
      device.prompts.push('permission');
    return permission();
  },

  async getLastKnownPositionAsync() {
    requirePermission();
    return null;
  },

  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true } = {}) {
    requirePermission();
    const { position, accuracyMetres } = device;
    if (position === 'silent') return new Promise(() => {});
    if (position === 'off') {
      if (mayShowUserSettingsDialog && Platform.OS === 'android') device.prompts.push('turn on location');
      throw new Error('Current location is unavailable');
    }
    return { coords: { latitude: position.lat, longitude: position.lng, accuracy: accuracyMetres } };
  },
};
