import type { Point } from '@winery-guide/schemas';
import * as Location from 'expo-location';

export const POSITION_TIME_LIMIT_MS = 8000;
const FRESH_MS = 60_000;

export type PositionFault = 'denied' | 'unavailable';

export const POSITION_FAULTS: Record<PositionFault, string> = {
  denied: 'Location is turned off for this app. You can allow it in your settings.',
  unavailable: 'Your location could not be found.',
};

/** May never settle: a prompt can go unanswered, and a phone can fail to get a fix. */
export async function readPosition(): Promise<Point | PositionFault> {
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== 'granted') return 'denied';
    // Without `maximumAge` the browser build accepts a position of any age.
    const options = { accuracy: Location.Accuracy.Balanced, maximumAge: FRESH_MS };
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: FRESH_MS })) ??
      (await Location.getCurrentPositionAsync(options));
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
}
