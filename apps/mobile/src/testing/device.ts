import { WATKINS_GLEN } from '@winery-guide/client/testing';

const initial = () => ({
  /** A point, 'denied', 'off' for location switched off, or 'silent' for a phone that never gets a fix. */
  position: WATKINS_GLEN as typeof WATKINS_GLEN | 'denied' | 'off' | 'silent',
  accuracyMetres: 10,
  /** The system's dialogs about location that the person has been shown. */
  prompts: [] as ('permission' | 'turn on location')[],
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
