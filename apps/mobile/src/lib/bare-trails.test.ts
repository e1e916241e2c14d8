import { newestTrail, relisted, withWineries } from './bare-trails';

const trail = (ids, more = {}) => ({
  id: 't',
  stops: [...ids].map((wineryId, index) => ({ wineryId, order: index + 1 })),
  ...more,
});
const reply = (turn, ...trails) => ({ turn, trails });
const OPENED = reply(2, trail('ab', { drives: 'table' }));

test('a trail keeps its drives under a newer list, and is gone once a newer list lacks it', () => {
  const listed = trail('ba', { course: 'line' });
  expect(newestTrail('t', OPENED, reply(3, listed))).toEqual({ ...listed, drives: 'table' });
  expect(newestTrail('t', OPENED, reply(3))).toBeNull();
  expect(newestTrail('t', OPENED, reply(1))).toEqual(OPENED.trails[0]);
});

test('an older list follows a trail’s own request, and keeps its course only for the same stops', () => {
  const list = (ids) => reply(1, trail(ids, { course: 'line' }));
  expect(relisted(list('ab'), 't', OPENED)).toEqual(list('ab'));
  expect(relisted(list('abc'), 't', OPENED)).toEqual(reply(1, trail('ab')));
  expect(relisted(list('ab'), 't', reply(2))).toEqual(reply(1));
  expect(relisted(list('ab'), 't', reply(0))).toEqual(list('ab'));
});

test('a stop that is gone takes the course with it, and leaves no gap in the numbers', () => {
  const shown = withWineries(trail('abc', { course: 'line' }), new Map(Object.entries({ a: 'A', c: 'C' })));
  expect(shown.stops.map(({ order, winery }) => order + winery)).toEqual(['1A', '2C']);
  expect(shown.course).toBeUndefined();
});
