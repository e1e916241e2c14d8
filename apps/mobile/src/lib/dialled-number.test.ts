import { dialledNumber } from './dialled-number';

test.each([
  ['607/555-0101', '+16075550101'],
  ['(607) 555–0101', '+16075550101'],
  ['Tel: 607.555.0101 (tasting room)', '+16075550101'],
  ['607-555-0101 ext. 12', '+16075550101'],
  ['607-555-0101 EXT 12', '+16075550101'],
  ['607-555-0101 or 607-555-0102', '+16075550101'],
  ['607-555-0101 / 607-555-0102', '+16075550101'],
  ['607-555-0101, 607-555-0102', '+16075550101'],
  ['+1 607 555 0101;+1 607 555 0102', '+16075550101'],
  ['1-800-555-WINE', '+18005559463'],
  ['(800) 555-Wine', '+18005559463'],
  ['1 800 555 WINE', '+18005559463'],
  ['1-800-555-WINE (9463)', '+18005559463'],
  ['+44 (0)20 7946 0958', '+442079460958'],
  ['(555) 555-0101', '+15555550101'],
  ['555-0101', '5550101'],
  ['ask at the door', undefined],
])('a New York winery’s %j dials %j', (written, dialled) => {
  expect(dialledNumber(written, 'America/New_York')).toBe(dialled);
});

test.each([
  ['020 7946 0958', 'Europe/London', '+442079460958'],
  ['030 / 23125 00-1', 'Europe/Berlin', '+493023125001'],
  ['(08) 5550 1234', 'Australia/Adelaide', '+61855501234'],
])('%j is read as a number of the country of %s', (written, timezone, dialled) => {
  expect(dialledNumber(written, timezone)).toBe(dialled);
});
