import { describe, expect, it } from 'vitest';
import { bestOrder } from './best-order';
import { changesOf, seeAll } from './changes';
import { withBreak, withStepMoved } from './edits';
import { earliestStart, proposeDate, unhurriedStart } from './draft';
import { restOfDay } from './rest-of-day';
import { DATE, EVE, at, dayOf, groundWith, linesOf, winery } from './testing/days';
import { stopToSkip, threatsOf, withSkipped } from './threats';

const four = (hours = {}) => groundWith([...'ABCD'].map((id) => winery(id, hours[id])));
const lines = (day, ground, now = EVE) => linesOf(restOfDay(day, ground, now));

describe('a proposal', () => {
  it('is for today until mid-afternoon, and passes over a day when all are closed', () => {
    expect(proposeDate(four(), at('14:20'))).toBe(DATE);
    expect(earliestStart(DATE, four().timezone, at('14:20'))).toBe('15:00');
    expect(proposeDate(four(), at('14:40'))).toBe('2027-06-06');
    expect(proposeDate(groundWith([winery('A', 'closed')]), EVE)).toBe('2027-06-06');
  });

  it('starts later rather than wait, unless that would lose a stop', () => {
    expect(unhurriedStart(dayOf('A B'), four({ B: '12:00-17:00' }), EVE)).toBe('11:00');
    expect(unhurriedStart(dayOf('A B'), four({ A: '10:00-11:15', B: '12:00-17:00' }), EVE)).toBe('10:30');
  });
});

describe('changing the order', () => {
  it('drives a little further rather than wait hours for a door', () => {
    const ground = four({ B: '15:00-20:00' });
    expect(bestOrder(dayOf('A B C'), ground, EVE).steps.at(-1).id).toBe('B');
  });

  it('does not lose a stop to spare itself a drive that is not known', () => {
    const ground = groundWith([winery('A'), winery('B', '10:00-14:00')], () => null);
    expect(lines(bestOrder(dayOf('B A', { start: '13:15' }), ground, EVE), ground)).toEqual([
      'B 13:15 open',
      'A untimed',
    ]);
  });

  it('still goes first to a booking that can no longer be kept', () => {
    const day = dayOf('A B C D@14:00', { ticks: { A: at('13:30') } });
    expect(lines(bestOrder(day, four(), at('13:30')), four(), at('13:30'))[0]).toBe('D 14:09 lateForBooking');
  });

  it('leaves the visited stops and the present one alone', () => {
    const [day, now] = [dayOf('A D B C', { ticks: { A: at('10:45') } }), at('11:40')];
    expect(lines(bestOrder(day, four(), now), four(), now)).toEqual([
      'D 11:40 open now',
      'C 12:24 open',
      'B 13:24 open',
    ]);
  });

  it('can bring back a stop that was passed by', () => {
    const [day, now] = [dayOf('A B C', { ticks: { B: at('11:00') } }), at('11:10')];
    expect(lines(withStepMoved(day, 'A', -1, four(), now), four(), now)).toEqual([
      'A 11:25 open',
      'C 12:37 open',
    ]);
  });

  it('puts a break at lunchtime, on the side of a booking that does not cost it', () => {
    expect(lines(withBreak(dayOf('A B C D'), four(), EVE), four())[3]).toBe('break 12:45');
    expect(lines(withBreak(dayOf('A B C D@13:00'), four(), EVE), four())[4]).toBe('break 13:45');
  });

  it('keeps lunch before an afternoon booking when it brings that forward', () => {
    const best = bestOrder(withBreak(dayOf('A B C D@13:45'), four(), EVE), four(), EVE);
    expect(lines(best, four())).toEqual([
      'A 10:00 open',
      'B 11:00 open',
      'break 11:45',
      'D 13:45 booked',
      'C 14:45 open',
    ]);
    expect(bestOrder(best, four(), EVE)).toBe(best);
  });
});

describe('lateness', () => {
  const [day, now] = [dayOf('A B C D@14:00', { ticks: { A: at('12:15') } }), at('12:15')];

  it('offers the one stop whose skipping saves the booking, and keeps the surest', () => {
    const ground = four({ C: 'unlisted' });
    expect(threatsOf(restOfDay(day, ground, now))).toMatchObject([{ verdict: 'lateForBooking' }]);
    expect(stopToSkip(day, ground, now).step.id).toBe('C');
    expect(lines(withSkipped(day, 'C', ground, now), ground, now)).toEqual([
      'B 12:30 open',
      'D 14:00 booked',
    ]);
  });

  it('offers none when skipping would not help', () => {
    expect(
      stopToSkip(dayOf('A D@14:00 B', { ticks: { A: at('13:50') } }), four(), at('13:50')),
    ).toBeUndefined();
  });

  it('is not blamed for a winery that is closed all day', () => {
    expect(threatsOf(restOfDay(dayOf('A B'), four({ B: 'closed' }), EVE))).toEqual([]);
  });
});

it('tells once of a stop that goes, returns or changes its hours on that date', () => {
  const knowing = (day, ground) => ({ ...day, seen: seeAll(day, ground) });
  const day = knowing({ ...dayOf('A B C'), seen: {} }, four());
  const changed = groundWith([winery('A', '12:00-17:00'), winery('C')]);
  expect(changesOf(day, four())).toEqual([]);
  expect(changesOf(day, changed)).toMatchObject([
    { kind: 'hours', id: 'A' },
    { kind: 'gone', name: 'Winery B' },
  ]);
  expect(changesOf(knowing(day, changed), changed)).toEqual([]);
  expect(changesOf(knowing(day, changed), four({ A: '12:00-17:00' }))).toMatchObject([
    { kind: 'back', id: 'B' },
  ]);
});
