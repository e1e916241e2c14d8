import { expect, it } from 'vitest';
import { dayLink } from './link';
import { readDayLink } from './link-reading';

const read = (link) => readDayLink(Object.fromEntries(new URL(link, 'https://guide.example').searchParams));

it.each([
  '/day?date=2027-06-05&start=10:00&stay=45&stops=A,B@14:00,C',
  '/day?date=2027-06-05&start=09:15&stay=30&stops=A,B,C&stays=2:90&breaks=0:15,2:60,3:30&trail=T',
])('writes %s as it was read', (link) => {
  expect(read(link).faults).toEqual([]);
  expect(dayLink(read(link).day)).toBe(link);
});

it('reads a link written by hand', () => {
  expect(read('/day?start=10am&stops=A, B ,,A@2pm')).toEqual({
    day: { start: '10:00', stayMinutes: 45, steps: [{ id: 'A', bookedAt: '14:00' }, { id: 'B' }] },
    faults: [],
  });
});

it('names each value that it cannot read, and keeps the rest', () => {
  const { day, faults } = read('/day?date=2027-02-30&start=soon&stay=-5&stops=A@25:00,<b>,C&breaks=9:60');
  expect(day).toEqual({ stayMinutes: 45, steps: [{ id: 'A' }, { id: 'C' }] });
  expect(faults.map((fault) => /“(.*)”/.exec(fault)[1])).toEqual([
    '2027-02-30',
    'soon',
    '-5',
    '9:60',
    '25:00',
    '<b>',
  ]);
});

it('takes no date from the far end of the calendar', () => {
  expect(read('/day?date=9999-12-31&stops=A').day.date).toBeUndefined();
});

it('refuses a link with no stops, or too many', () => {
  expect(read('/day?date=2027-06-05').refusal).toMatch(/names no winery/);
  expect(read(`/day?stops=${[...Array(101).keys()]}`).refusal).toBe('A day has at most 100 stops.');
});
