import { expect, it } from 'vitest';
import { AMERICAN, BRITISH } from '../testing/content';
import {
  formatDate,
  formatDateNear,
  formatDuration,
  formatMonthDay,
  formatTime,
  formatWeekday,
  formatZonedTime,
} from './format';

it.each([
  ['17:00', AMERICAN, '5 PM'],
  ['13:30', AMERICAN, '1:30 PM'],
  ['00:00', AMERICAN, '12 AM'],
  ['09:00', BRITISH, '09:00'],
  ['00:30', { ...AMERICAN, uses24HourClock: true }, '00:30'],
  ['12:00', { ...BRITISH, uses24HourClock: false }, '12 pm'],
])('writes %s for %j', (time, reader, written) => expect(formatTime(time, reader)).toBe(written));

it.each([
  ['America/New_York', '2027-07-01T21:00:00Z', '5 PM'],
  ['America/Toronto', '2027-07-01T21:00:00Z', '5 PM'],
  ['America/Los_Angeles', '2027-07-01T21:00:00Z', '2 PM PDT'],
  ['America/Los_Angeles', '2027-01-01T21:00:00Z', '1 PM PST'],
])('names %s only when its clock differs from the reader’s', (timezone, instant, written) => {
  expect(formatZonedTime(timezone, Date.parse(instant), AMERICAN)).toBe(written);
});

it('writes a date as that date, wherever the reader is', () => {
  expect(formatDate('2027-01-01', 'full', AMERICAN)).toBe('January 1, 2027');
  expect(formatDate('2027-01-01', 'monthDay', BRITISH)).toBe('1 Jan');
  expect(formatMonthDay('02-29', AMERICAN)).toBe('Feb 29');
  expect([0, 6].map((day) => formatWeekday(day, 'longWeekday', AMERICAN))).toEqual(['Sunday', 'Saturday']);
});

it('writes a duration', () => {
  expect([0, 45, 60, 135].map(formatDuration)).toEqual(['0 min', '45 min', '1 h', '2 h 15 min']);
});

it('names a date’s year only when it is far from today', () => {
  const near = (date) => formatDateNear(date, '2027-12-01', 'monthDay', { locale: 'en-US', timezone: 'UTC' });
  expect(['2028-01-15', '2028-12-05', '2026-12-05'].map(near)).toEqual([
    'Jan 15',
    'December 5, 2028',
    'December 5, 2026',
  ]);
});
