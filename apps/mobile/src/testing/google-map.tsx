import { act, fireEvent, screen } from '@testing-library/react-native';
import { createContext, use, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';

// Stands in for react-native-maps, after the source of 1.28.2. Its camera moves at once and reports the new region.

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

/** How often Google has become ready. Android starts it again whenever the map's screen comes back. */
const Starts = createContext(0);

/** Android's MarkerManager reads `zIndex` from the first props alone. */
export function Marker({ zIndex, ...props }) {
  const [first] = useState(zIndex);
  return (
    <View testID="google-marker" accessible {...props} zIndex={Platform.OS === 'android' ? first : zIndex} />
  );
}

/** Android's MapPolyline keeps its first options, and a map that starts again draws those until the next change. */
export function Polyline(props) {
  const starts = use(Starts);
  const [first] = useState(props);
  const look = JSON.stringify(props);
  const [changed, setChanged] = useState({ look, starts });
  if (changed.look !== look) setChanged({ look, starts });
  const restored = Platform.OS === 'android' && starts > Math.max(1, changed.starts);
  return <View testID="google-line" {...(restored ? first : props)} />;
}

export default function MapView({ ref, onMapReady, ...props }) {
  const [starts, setStarts] = useState(0);
  const camera = useRef(props.initialCamera);
  const move = (animated) => (to) => {
    camera.current = { ...camera.current, ...to };
    Object.assign(googleMap, { camera: camera.current, animated });
    props.onRegionChangeComplete?.(regionOf(camera.current), { isGesture: false });
  };
  useImperativeHandle(ref, () => ({ setCamera: move(false), animateCamera: move(true) }));
  const start = () => {
    setStarts(starts + 1);
    onMapReady?.();
  };
  return (
    <Starts value={starts}>
      <View testID="google-map" {...props} onMapReady={start} />
    </Starts>
  );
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
