import { toPixel } from './projection';
import { FURTHEST_NUDGE, STOP_PITCH, spreadStops } from './spread';

const ZOOM = 10;
const stops = (count, step) =>
  Array.from({ length: count }, (_, index) => ({
    id: String(index),
    label: '',
    kind: 'stop',
    lat: 42.5 + index * step,
    lng: -77,
  }));
const apart = (a, b) =>
  Math.hypot(toPixel(a, ZOOM).x - toPixel(b, ZOOM).x, toPixel(a, ZOOM).y - toPixel(b, ZOOM).y);

test('stops with room stay exactly where they are', () => {
  const roomy = stops(5, 0.05);
  expect(spreadStops(roomy, [roomy], ZOOM)).toEqual({ markers: roomy, lines: [roomy], compact: false });
});

test('stops at one spot each show their number, and the line goes through them in order', () => {
  const {
    markers,
    lines: [line],
  } = spreadStops(stops(3, 0), [stops(3, 0)], ZOOM);
  for (const [a, b] of [
    [0, 1],
    [1, 2],
    [0, 2],
  ])
    expect(apart(markers[a], markers[b])).toBeGreaterThan(STOP_PITCH.compact - 1);
  expect(line).toEqual(markers.map(({ lat, lng }) => ({ lat, lng })));
});

test('a small crowd turns compact, and no stop strays far from its place', () => {
  const crowd = stops(6, 0.001);
  const { markers, compact } = spreadStops(crowd, [], ZOOM);
  expect(compact).toBe(true);
  markers.forEach((marker, index) => expect(apart(marker, crowd[index])).toBeLessThan(FURTHEST_NUDGE + 0.01));
});

test('a large crowd keeps its shape: the ends are numbered, and stops with no room are dots', () => {
  const crowd = stops(100, 0.001);
  const {
    markers,
    lines: [line],
  } = spreadStops(crowd, [crowd], ZOOM);
  expect(markers).toMatchObject(crowd);
  expect(line).toEqual(crowd);
  expect(markers.filter(({ dot }) => !dot).map(({ id }) => id)).toEqual(['0', '17', '34', '51', '68', '99']);
});

test('a winery and a pin that can be dragged are never moved', () => {
  const [first, second, third] = stops(3, 0);
  const pins = [first, { ...second, kind: 'winery' }, { ...third, draggable: true }];
  expect(spreadStops(pins, [], ZOOM).markers).toEqual(pins);
});
