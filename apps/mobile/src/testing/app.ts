import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { queryClient } from '@/lib/query-client';
import { inTurn } from '@/lib/stored-pages';
import { useChoices } from '@/stores/choices';
import { useConnectivity } from '@/stores/connectivity';
import { useDays } from '@/stores/days';
import { useDrafts } from '@/stores/drafts';
import { useFavouriteStore } from '@/stores/favourites';
import { useHolidays } from '@/stores/holidays';
import { useKnowledge, useTurns } from '@/stores/known-wineries';
import { usePlace } from '@/stores/place';
import { useQuestion } from '@/stores/question';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { device } from './device';
import { guide } from './stand-in';

const STORES = [
  useChoices,
  useConnectivity,
  useDays,
  useDrafts,
  useFavouriteStore,
  useHolidays,
  useKnowledge,
  usePlace,
  useQuestion,
  useSession,
  useSettings,
  useTurns,
];

/** Lets time pass, and whatever was waiting on it finish. */
export const pass = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Ends the running app as the phone would: memory goes, and what was stored stays. */
async function quit() {
  await cleanupAsync();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of STORES) store.setState(store.getInitialState(), true);
  queryClient.clear();
  // Emptying the stores sets off writes, which a phone that ends the app would not.
  await inTurn(() => AsyncStorage.clear());
  await AsyncStorage.multiSet(stored);
}

/** Starts, or restarts, the whole app at a path: past the age gate unless `fresh`, and signed in `as` someone. */
export async function launch(path = '/', { fresh = false, as = undefined } = {}) {
  await quit();
  const preset = (name, state) => AsyncStorage.mergeItem(name, JSON.stringify({ state, version: 1 }));
  if (!fresh) await preset('settings', { age: 'adult' });
  if (as) {
    device.keychain.set('session-token', as.token);
    await preset('session', { user: as.user });
  }
  const app = renderRouter('src/app', { initialUrl: path });
  await pass();
  await pass();
  await pass();
  return app;
}

/** Brings the app back to the front. */
export async function returnToApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
  await pass();
  await pass();
}

export async function setNetwork(connected: boolean) {
  device.connected = connected;
  guide.switches.networkError = !connected;
  await act(async () => device.networkListeners.forEach((listener) => listener({ isConnected: connected })));
  await pass();
}

/** Presses the control with this name, and lets what follows happen. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await pass();
  await pass();
}

export function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}
