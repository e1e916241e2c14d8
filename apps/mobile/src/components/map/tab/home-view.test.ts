import { cameraFitting } from '../projection';
import { homeView } from './home-view';

const HECTOR = { lat: 42.5, lng: -76.87 };
const LODI = { lat: 42.58, lng: -76.85 };
const NAPA = { lat: 38.3, lng: -122.29 };

test('with no place it shows every winery', () => {
  expect(homeView([LODI, NAPA], null)).toEqual([LODI, NAPA]);
});

test('it centres on the place, with the near wineries and not the far', () => {
  const points = homeView([NAPA, LODI], HECTOR);
  expect(points).toContain(LODI);
  expect(cameraFitting(points, { width: 390, height: 700 }).center).toEqual({
    lat: expect.closeTo(42.5),
    lng: expect.closeTo(-76.87),
  });
});

test('far from any winery it reaches out to the nearest', () => {
  const london = { lat: 51.5, lng: 0 };
  expect(homeView([NAPA, LODI], london)).toEqual([london, LODI]);
});
