import fc from 'fast-check';
import { expect, it } from 'vitest';
import { byDistance } from './ordering';
import { measure, PointIndex } from './point-index';

const degrees = (most) =>
  fc.oneof(
    fc.constantFrom(-most, 0, most),
    fc.integer({ min: -most * 100, max: most * 100 }).map((hundredths) => hundredths / 100),
    fc.integer({ min: -100, max: 100 }).map((thousandths) => thousandths / 1000),
  );
const point = fc.record({ lat: degrees(90), lng: degrees(180) });

it('finds what measuring every place finds, at the poles, the equator and the far side of the earth', () => {
  const agrees = (points, from, count, withinKm) => {
    const places = points.map((at, number) => ({ id: `p${number}`, ...at }));
    const index = new PointIndex(places);
    const inRange = places.map((place) => measure(from, place)).filter(({ km }) => km <= withinKm);
    expect(index.nearest(from, count, withinKm)).toEqual(inRange.sort(byDistance).slice(0, count));
  };
  const points = fc.array(point, { maxLength: 250, size: 'max' });
  const reach = fc.constantFrom(0, 5, 100, 9000, Infinity);
  fc.assert(fc.property(points, point, fc.integer({ min: 1, max: 260 }), reach, agrees), {
    seed: 1,
    numRuns: 300,
  });
});
