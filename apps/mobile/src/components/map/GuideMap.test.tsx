import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { createRef } from 'react';
import { PaperProvider } from 'react-native-paper';
import { themes } from '@/lib/theme';
import { googleMap, showMap } from '@/testing/google-map';
import { GuideMap } from './GuideMap';

jest.mock('expo-constants', () => require('@/testing/google-map').withMapsKeys());

const stop = (number, lat, lng, more = {}) => ({
  id: `s${number}`,
  kind: 'stop',
  text: String(number),
  label: `Stop ${number}`,
  lat,
  lng,
  ...more,
});
const STOPS = [stop(1, 42.4, -76.9), stop(2, 42.5, -76.8), stop(3, 42.6, -76.9)];
const HIDDEN = { includeHiddenElements: true };

const map = ({ theme = themes.light, ...props } = {}) => (
  <PaperProvider theme={theme}>
    <GuideMap label="Trail map" markers={STOPS} lines={[STOPS]} fit={STOPS} {...props} />
  </PaperProvider>
);
async function draw(props) {
  render(map(props));
  await showMap();
}
const pin = (number) => screen.getByLabelText(`Stop ${number}`);
const written = (number) =>
  within(pin(number))
    .getAllByText(/./u, HIDDEN)
    .map(({ children }) => children.join(''))
    .join();

test('draws numbered pins on Google, joined in order', async () => {
  await draw();
  expect(screen.getByLabelText('Trail map').props.provider).toBe('google');
  const places = STOPS.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }));
  expect([1, 2, 3].map((number) => pin(number).props.coordinate)).toEqual(places);
  expect([1, 2, 3].map(written)).toEqual(['1', '2', '3']);
  for (const line of screen.getAllByTestId('google-line')) expect(line.props.coordinates).toEqual(places);
});

test('long road lines are drawn whole and replaced, also once the screen has been left and shown again', async () => {
  const road = (lng) => Array.from({ length: 3000 }, (_, step) => ({ lat: 42.4 + step / 15_000, lng }));
  await draw({ lines: [road(-76.1), road(-76.2), road(-76.3)] });
  screen.rerender(map({ lines: [road(-76.1), road(-76.4)], theme: themes.dark }));
  await showMap();
  const { surface, primary } = themes.dark.colors;
  const drawn = screen
    .getAllByTestId('google-line')
    .map(({ props }) => [props.coordinates.length, props.coordinates[0].longitude, props.strokeColor]);
  expect(drawn).toEqual(
    [-76.1, -76.4].flatMap((lng) => [surface, primary].map((color) => [3000, lng, color])),
  );
});

test('nothing is put on a map that is not ready', () => {
  render(map());
  expect(screen.getByTestId('google-map')).toBeEmptyElement();
});

test('one stop has no line, and is shown with its surroundings', async () => {
  const one = STOPS.slice(0, 1);
  await draw({ markers: one, lines: [one], fit: one });
  expect(screen.queryByTestId('google-line')).toBeNull();
  expect(googleMap.camera).toMatchObject({ center: { latitude: expect.closeTo(42.4) }, zoom: 12 });
});

test.each(['winery', 'stop'])('each opening tone of a %s has a sign of its own', async (kind) => {
  const tones = ['open', 'closing', 'appointment', 'closed'];
  const text = kind === 'stop' ? '1' : undefined;
  const markers = tones.map((tone, index) => stop(index, 42.4 + index / 20, -76.9, { kind, tone, text }));
  await draw({ markers, fit: markers });
  expect(new Set(tones.map((_, index) => written(index))).size).toBe(tones.length);
});

test('a pin is chosen by a press and drawn on top, and a press on the map lets go', async () => {
  const onSelect = jest.fn();
  await draw({ onSelect, selectedId: 's1' });
  screen.rerender(map({ onSelect, selectedId: 's3' }));
  expect(pin(3).props.zIndex).toBeGreaterThan(Math.max(pin(1).props.zIndex, pin(2).props.zIndex));
  fireEvent.press(pin(2));
  // Android tells the map of a marker's press too.
  fireEvent.press(screen.getByTestId('google-map'), { nativeEvent: { action: 'marker-press' } });
  fireEvent.press(screen.getByTestId('google-map'), { nativeEvent: {} });
  expect(onSelect.mock.calls).toEqual([['s2'], [null]]);
});

test('only a pin whose look changed is pictured again', async () => {
  await draw();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.rerender(map({ selectedId: 's2' }));
  expect([1, 2, 3].map((number) => pin(number).props.tracksViewChanges)).toEqual([false, true, false]);
});

test('a dragged pin reports where it was dropped', async () => {
  const onMarkerDrag = jest.fn();
  await draw({ onMarkerDrag, markers: [stop(1, 42.4, -76.9, { draggable: true })] });
  expect(pin(1).props.draggable).toBe(true);
  fireEvent(pin(1), 'dragEnd', { nativeEvent: { coordinate: { latitude: 42.41, longitude: -76.91 } } });
  expect(onMarkerDrag).toHaveBeenCalledWith('s1', { lat: 42.41, lng: -76.91 });
});

test('it fits again when the points move, but not when they are merely made anew or reordered', async () => {
  const ref = createRef();
  await draw({ ref });
  expect(googleMap).toMatchObject({
    animated: false,
    camera: { center: { longitude: expect.closeTo(-76.85) } },
  });

  act(() => ref.current.moveTo({ lat: 40, lng: -70 }, 9));
  screen.rerender(map({ ref, fit: STOPS.map((point) => ({ ...point })).reverse() }));
  expect(googleMap).toMatchObject({
    animated: true,
    camera: { center: { latitude: 40, longitude: -70 }, zoom: 10 },
  });

  screen.rerender(map({ ref, fit: STOPS.slice(1, 2) }));
  expect(googleMap.camera.center.longitude).toBeCloseTo(-76.8);
});

test('a new size fits again, unless the visitor has moved the map', async () => {
  await draw();
  const { zoom } = googleMap.camera;
  await showMap({ width: 390, height: 300 });
  const refitted = googleMap.camera;
  expect(refitted.zoom).toBeLessThan(zoom);

  const region = { latitude: 40, longitude: -70, latitudeDelta: 1, longitudeDelta: 1 };
  fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', region, { isGesture: true });
  await showMap();
  expect(googleMap.camera).toBe(refitted);
});

test('a view across the antimeridian is reported with its true width', async () => {
  const onViewChange = jest.fn();
  await draw({ onViewChange });
  const region = { latitude: -17, longitude: 180, latitudeDelta: 2, longitudeDelta: -358 };
  fireEvent(screen.getByTestId('google-map'), 'regionChangeComplete', region, {});
  expect(onViewChange.mock.lastCall[0].bounds).toEqual({ west: 179, south: -18, east: 181, north: -16 });
});

test('the dark theme darkens the ground', async () => {
  const ground = () => screen.getByTestId('google-map').props.customMapStyle[0].stylers[0].color;
  await draw();
  expect(ground()).toMatch(/^#[EF]/);
  screen.rerender(map({ theme: themes.dark }));
  expect(ground()).toMatch(/^#[12]/);
});
