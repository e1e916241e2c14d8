import { expect, test } from 'vitest';
import { readCents, readDecimal, readTime } from './typed-input';

test.each([
  ['5pm', '17:00'],
  ['5:30 P.M.', '17:30'],
  ['17:00', '17:00'],
  ['17.30', '17:30'],
  ['930', '09:30'],
  ['9h', '09:00'],
  ['12am', '00:00'],
  ['12 pm', '12:00'],
  ['Noon', '12:00'],
  ['24:00', '00:00'],
  ['13pm', undefined],
  ['25', undefined],
  ['9:75', undefined],
  ['', undefined],
  ['constructor', undefined],
])('the time %j reads as %s', (typed, time) => expect(readTime(typed)).toBe(time));

test.each([
  ['13,5', 13.5],
  ['13.5 %', 13.5],
  ['-76.87', -76.87],
  ['1.2.3', undefined],
  ['', undefined],
])('the decimal %j reads as %s', (typed, value) => expect(readDecimal(typed)).toBe(value));

test.each([
  ['$15', 1500],
  ['12,5 €', 1250],
  ['USD 1,200.00', 120000],
  ['19.99', 1999],
  ['Free', 0],
  ['$10-15', undefined],
  ['0.125', undefined],
  ['-5', undefined],
  ['', undefined],
])('the amount %j reads as %s cents', (typed, cents) => expect(readCents(typed)).toBe(cents));
