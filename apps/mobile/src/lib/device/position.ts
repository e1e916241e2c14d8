import type { Point } from '@winery-guide/schemas';
import * as Location from 'expo-location';

export const POSITION_TIME_LIMIT_MS = 8000;
const FRESH_MS = 60_000;

export type PositionFault = 'denied' | 'unavailable';

export const POSITION_FAULTS: Record<PositionFault, string> = {
  denied: 'Location is turned off for this app. You can allow it in your settings.',
  unavailable: 'Your location could not be found.',
};

/**
 * What a read may put on the screen: nothing, a permission question that has no answer yet, or also a repeated
 * one and Android's offer to turn location on.
 */
export type Prompts = 'none' | 'unanswered' | 'any';

async function isAllowed(prompts: Prompts): Promise<boolean> {
  const { status } = await Location.getForegroundPermissionsAsync();
  if (status === 'granted') return true;
  const asks = prompts === 'any' || (prompts === 'unanswered' && status === 'undetermined');
  return asks && (await Location.requestForegroundPermissionsAsync()).status === 'granted';
}

async function whenAllowed<T>(prompts: Prompts, read: () => Promise<T>): Promise<T | PositionFault> {
  try {
    return (await isAllowed(prompts)) ? await read() : 'denied';
  } catch {
    return 'unavailable';
  }
}

/** May never settle: a prompt can go unanswered, and a phone can fail to get a fix. */
export function readPosition(prompts: Prompts = 'any'): Promise<Point | PositionFault> {
  return whenAllowed(prompts, async () => {
    const options = {
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: prompts === 'any',
      // Without this the browser build accepts a position of any age.
      maximumAge: FRESH_MS,
    };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
      (await Location.getCurrentPositionAsync(options));
    return { lat: coords.latitude, lng: coords.longitude };
  });
}

/** A new fix, as good as the device can give, for someone who stands at a winery's door. */
export function readExactPosition(): Promise<(Point & { accuracyMetres: number | null }) | PositionFault> {
  return whenAllowed('any', async () => {
    const options = { accuracy: Location.Accuracy.Highest, maximumAge: 0 };
    const { coords } = await Location.getCurrentPositionAsync(options);
    return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy };
  });
}
