import { expect, it } from 'vitest';
import { passesFilters } from './filters';
import { NEW_YORK, roomOpen } from './testing/content';

const inNewYork = (time) => `${time}:00-05:00`;
// Already February in UTC.
const EVENING = Date.parse(inNewYork('2027-01-31T20:00'));
const NEXT_NOON = Date.parse(inNewYork('2027-02-01T12:00'));
const winery = { timezone: NEW_YORK, rooms: [roomOpen('10:00', '17:00')], hasFood: false, eventTimes: [] };
const withEvent = (start, end) => ({
  ...winery,
  eventTimes: [{ startsAt: inNewYork(start), endsAt: inNewYork(end) }],
});

it('asks for nothing by default, and for every filter that is on', () => {
  expect(passesFilters(winery, { hasFood: false }, EVENING)).toBe(true);
  expect(passesFilters(winery, { openNow: true }, EVENING)).toBe(false);
  expect(passesFilters(winery, { openNow: true, hasFood: true }, NEXT_NOON)).toBe(false);
  expect(passesFilters({ ...winery, hasFood: true }, { openNow: true, hasFood: true }, NEXT_NOON)).toBe(true);
});

it.each([
  ['tonight', '2027-01-31T21:00', '2027-01-31T23:00', true],
  ['running since last month', '2026-12-20T10:00', '2027-02-10T17:00', true],
  ['over', '2027-01-31T10:00', '2027-01-31T12:00', false],
  ['next month', '2027-02-01T00:00', '2027-02-01T02:00', false],
  ['next January', '2028-01-05T10:00', '2028-01-05T12:00', false],
])('an event that is %s, by the winery’s clock', (_, start, end, thisMonth) => {
  expect(passesFilters(withEvent(start, end), { eventsThisMonth: true }, EVENING)).toBe(thisMonth);
});

it('moves only the open filter to a chosen time', () => {
  const tonight = withEvent('2027-01-31T21:00', '2027-01-31T23:00');
  expect(passesFilters(tonight, { openNow: true, eventsThisMonth: true }, EVENING, NEXT_NOON)).toBe(true);
});

it.each([
  ['0000-01-01T00:00:00Z', true],
  ['9999-12-31T00:00:00Z', false],
])('bears a stored event that starts at %s', (startsAt, passes) => {
  const winery = {
    timezone: 'America/New_York',
    rooms: [],
    eventTimes: [{ startsAt, endsAt: '9999-12-31T23:00:00Z' }],
  };
  expect(passesFilters(winery, { eventsThisMonth: true }, Date.parse('2027-06-05'))).toBe(passes);
});
