import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { PhoneMap } from './phone/PhoneMap';
import type { GuideMapProps } from './types';

/** False on a build with no Google Maps key, where mounting Google's view would crash the app. */
export const mapAvailable: boolean = Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;

export function GuideMap(props: GuideMapProps): ReactElement | null {
  return mapAvailable ? <PhoneMap {...props} /> : null;
}
