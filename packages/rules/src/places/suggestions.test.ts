import { expect, it } from 'vitest';
import { placesOf, suggesterOf } from './suggestions';

const suggest = suggesterOf(
  placesOf(
    [
      ['St. Helena', '94574', 38.5, -122.47],
      ['Saint Helena, CA', '94574-1234', 38.52, -122.47],
      ['Stanley', '', 42.82, -77.1],
      ['Walla Walla', '', 46.06, -118.34],
      ['Geneva', '', 42.87, -76.98],
      ['Geneva', '', 41.8, -80.95],
      ['Rüdesheim am Rhein', 'D-65385', 49.98, 7.92],
      ['', '', 40, -100],
    ].map(([town, postalCode, lat, lng]) => ({ town, postalCode, lat, lng })),
  ),
);

it('offers the towns with the most wineries first, at their middle', () => {
  expect(suggest('')[0]).toEqual({
    label: 'St. Helena',
    kind: 'town',
    wineries: 2,
    lat: 38.51,
    lng: -122.47,
  });
});

it.each([
  ['sta', ['Stanley']],
  ['geneva', ['Geneva', 'Geneva']],
  ['Stanley, New York', ['Stanley']],
  ['stanley ny', ['Stanley']],
  ['Stnaley', ['Stanley']],
  ['wala wala', ['Walla Walla']],
  ['945', ['St. Helena 94574']],
  ['65385', ['Rüdesheim am Rhein 65385']],
  ['Ruedesh', ['Rüdesheim am Rhein']],
  ['helena', ['St. Helena']],
  ['94575', []],
  ['?', []],
  ['Paris', []],
])('for %j suggests %j', (typed, labels) => {
  expect(suggest(typed).map(({ label }) => label)).toEqual(labels);
});
