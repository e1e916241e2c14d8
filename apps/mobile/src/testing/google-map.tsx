import { act, fireEvent, screen } from '@testing-library/react-native';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

// Stands in for react-native-maps, after its types. Its camera moves at once and reports the new region.

const SIZE = { width: 390, height: 600 };

/** Where the last map was sent, in Google's zoom. */
export const googleMap = { camera: undefined, animated: false };

function regionOf({ center, zoom }) {
  const longitudeDelta = (360 * SIZE.width) / (256 * 2 ** zoom);
  const latitudeDelta =
    longitudeDelta * (SIZE.height / SIZE.width) * Math.cos((center.latitude * Math.PI) / 180);
  return { ...center, latitudeDelta, longitudeDelta };
}

export const PROVIDER_GOOGLE = 'google';
export const Marker = (props) => <View testID="google-marker" accessible {...props} />;
export const Polyline = (props) => <View testID="google-line" {...props} />;

export default function MapView({ ref, ...props }) {
  const camera = useRef(props.initialCamera);
  const move = (animated) => (to) => {
    camera.current = { ...camera.current, ...to };
    Object.assign(googleMap, { camera: camera.current, animated });
    props.onRegionChangeComplete?.(regionOf(camera.current), { isGesture: false });
  };
  useImperativeHandle(ref, () => ({ setCamera: move(false), animateCamera: move(true) }));
  return <View testID="google-map" {...props} />;
}

/** Gives the map on screen its size and tells it that Google is ready. */
export async function showMap(size = SIZE) {
  const map = await screen.findByTestId('google-map');
  await act(async () => {
    fireEvent(map, 'layout', { nativeEvent: { layout: size } });
    fireEvent(map, 'mapReady');
  });
}

/**
 * expo-constants as a build with both keys has it. A test file turns the map on with:
 * `jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys())`
 */
export function withMapsKeys(googleMaps = { ios: true, android: true }) {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...actual.default.expoConfig, scheme: 'wineryguide', extra: { googleMaps } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
}
