import { WATKINS_GLEN } from '@winery-guide/client/testing';

const initial = () => ({
  /** A point, 'denied', or 'silent' for a phone that never gets a fix. */
  position: WATKINS_GLEN as typeof WATKINS_GLEN | 'denied' | 'silent',
  locale: 'en-US',
  timeZone: 'America/New_York',
  connected: true,
  keychain: new Map<string, string>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
});

/** The phone that the app under test runs on. */
export const device = initial();

export function resetDevice() {
  Object.assign(device, initial());
}
