import { expect, it } from 'vitest';
import { readDate, readMonthDay } from './typed-date';

const TODAY = '2027-06-05';

it.each([
  ['2027-01-02', '2027-01-02'],
  ['2027/1/2', '2027-01-02'],
  ['January 2, 2027', '2027-01-02'],
  [' 2 JAN. 2027 ', '2027-01-02'],
  ['Saturday, 2nd of Jan 2027', '2027-01-02'],
  ['August 1st', '2027-08-01'],
  ['sept 30', '2027-09-30'],
  ['13/02/2027', '2027-02-13'],
  ['02/13/2027', '2027-02-13'],
  ['7.7.2027', '2027-07-07'],
  ['Jun 5', '2027-06-05'],
  ['Jun 4', '2027-06-04'],
  ['May 5', '2028-05-05'],
  ['Feb 29', '2028-02-29'],
])('reads %j as %s', (typed, date) => expect(readDate(typed, TODAY).date).toBe(date));

it.each([
  ['01/02/2027', /either way round/],
  ['1/2', /either way round/],
  ['12/25/27', /four digits/],
  ['Feb 29, 2027', /real date/],
  ['13/13/2027', /real date/],
  ['2027-13-02', /real date/],
  ['May 2027', /such as/],
  ['May June', /such as/],
  ['soon', /such as/],
  ['', /such as/],
])('names what is wrong with %j', (typed, problem) =>
  expect(readDate(typed, TODAY).problem).toMatch(problem),
);

it('reads a yearly day, and refuses a year that would be ignored', () => {
  expect(readMonthDay('29 Feb')).toEqual({ date: '02-29' });
  expect(readMonthDay('12-25')).toEqual({ date: '12-25' });
  expect(readMonthDay('Apr 31').problem).toBe('Enter a real date');
  expect(readMonthDay('Nov 1, 2027').problem).toMatch(/leave the year out/);
});
