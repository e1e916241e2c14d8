import { describe, expect, it } from 'vitest';
import { groundOf } from './ground';
import { toggleTick } from './progress';
import { restOfDay, setOff } from './rest-of-day';
import {
  EVE,
  HOME,
  alongARoad,
  at,
  clock,
  dayOf,
  groundWith,
  linesOf,
  tableOf,
  winery,
} from './testing/days';
import { totalsOf } from './totals';

const road = (...hours) => groundWith(hours.map((each, index) => winery('ABCDEFGH'[index], each)));
const OPEN = '10:00-17:00';
const eight = road(...Array(8).fill(OPEN));
const lines = (day, ground, now = EVE) => linesOf(restOfDay(day, ground, now));

describe('a plan', () => {
  it('waits for a door to open, and ends a visit when it closes', () => {
    const rest = restOfDay(dayOf('A B C'), road(OPEN, '11:20-17:00', '10:00-12:30'), EVE);
    expect(linesOf(rest)).toEqual(['A 10:00 open', 'B 11:20 open', 'C 12:20 closesDuring']);
    expect(clock(rest.ahead[2].times.endsAt)).toBe('12:30');
  });

  it('tells closed from unlisted, in doubt and by appointment', () => {
    expect(lines(dayOf('A B C D'), road('unlisted', 'inDoubt', 'appointment', 'closed'))).toEqual([
      'A 10:00 unlisted',
      'B 11:00 inDoubt',
      'C 12:00 appointment',
      'D closed',
    ]);
  });

  it('holds a booking on an appointment day, and says when to leave for it, through a break', () => {
    const rest = restOfDay(dayOf('A 60 B@14:00 C'), road(OPEN, 'appointment', OPEN), EVE);
    expect(linesOf(rest)).toEqual(['A 10:00 open', 'break 10:45', 'B 14:00 booked', 'C 15:00 open']);
    expect(rest.ahead.map(({ leaveBy }) => clock(leaveBy))).toEqual(['12:45', '13:45', undefined, undefined]);
  });

  it('doubts a booking at a time when the winery says that it is closed', () => {
    expect(lines(dayOf('A@14:00'), road('closed'))).toEqual(['A 14:00 bookedClosed']);
  });

  it('passes a closed stop by, with no fee, time or drive', () => {
    const ground = road(OPEN, OPEN, 'closed');
    const totals = totalsOf(restOfDay(dayOf('A C B'), ground, EVE));
    expect(totals).toMatchObject({
      fees: [{ cents: 2000, currency: 'USD' }],
      driveMinutes: 12,
      endsAt: at('11:45'),
    });
  });

  it('takes the fee of the cheapest room that is open then', () => {
    const [day, evening] = [OPEN, '18:00-21:00'].map((hours) => winery('A', hours).rooms[0]);
    const ground = groundWith([winery('A', OPEN, { rooms: [day, { ...evening, feeCents: 500 }] })]);
    expect(totalsOf(restOfDay(dayOf('A'), ground, EVE)).fees[0].cents).toBe(1000);
  });

  it('starts with the drive from the visitor’s place', () => {
    expect(lines(dayOf('A', { from: HOME }), road(OPEN, OPEN))).toEqual(['A 10:27 open']);
  });
});

describe('a drive that is not known', () => {
  const wineries = [...'ABC'].map((id) => winery(id));
  const lake = groundWith(wineries, (from, to) => (from === 0 ? null : alongARoad(from, to)));

  it('ends the promises, until a tick beyond it', () => {
    expect(lines(dayOf('A B C'), lake)).toEqual(['A 10:00 open', 'B untimed', 'C untimed']);
    const ticks = { A: at('10:45'), B: at('12:30') };
    expect(lines(dayOf('A B C', { ticks }), lake, at('12:30'))).toEqual(['C 12:45 open']);
  });

  it('sends nobody to a winery that has closed already', () => {
    expect(restOfDay(dayOf('A B', { ticks: { A: at('11:00') } }), lake, at('17:00')).next).toBeUndefined();
  });

  it.each([
    ['is in no table', winery('D')],
    ['has moved since the table was made', { ...wineries[1], lat: 42.6 }],
  ])('is any drive to a winery that %s', (_, other) => {
    const ground = groundOf([wineries[0], other], [tableOf(wineries)]);
    expect(lines(dayOf(`A ${other.id}`), ground)[1]).toBe(`${other.id} untimed`);
  });

  it('is not taken for none between wineries that share a town’s pin', () => {
    const ground = groundWith([winery('A'), winery('B', OPEN, { approximate: true })], () => 0);
    expect(ground.drive('A', 'B')).toMatchObject({ kind: 'estimate', minutes: 8 });
  });
});

describe('on the road', () => {
  const day = (ticks) => dayOf('A B C D E F G H', { start: '10:30', ticks });

  it('goes on from the latest tick, not the furthest', () => {
    const rest = restOfDay(day({ E: at('14:00'), D: at('16:40') }), eight, at('16:40'));
    expect(linesOf(rest)).toEqual([
      'F closed',
      'G closed',
      'H closed',
      'A closed',
      'B closed',
      'C 16:55 closesDuring',
    ]);
    expect(rest.next.step.id).toBe('C');
  });

  it('takes ticks made together for catching up', () => {
    expect(lines(day({ B: at('12:15'), A: at('12:16') }), eight, at('12:16'))[0]).toBe('C 12:31 open');
  });

  it('brings the day forward after an early tick', () => {
    expect(lines(day({ A: at('10:50') }), eight, at('10:50'))[0]).toBe('B 11:05 open');
  });

  it('raises no alarm during a visit that is on time, and follows the clock once it runs over', () => {
    expect(lines(day({}), eight, at('11:00')).slice(0, 2)).toEqual(['A 11:00 open now', 'B 11:30 open']);
    expect(lines(day({}), eight, at('11:25')).slice(0, 2)).toEqual(['A 11:25 open now', 'B 11:40 open']);
  });

  it('starts the visit afresh for someone who is not there yet', () => {
    expect(lines(setOff(day({}), at('11:00')), eight, at('11:00'))[1]).toBe('B 12:00 open');
  });

  it('sets off from now when nothing has been ticked for hours', () => {
    const late = lines(day({ A: at('11:15'), B: at('13:07') }), eight, at('16:30'));
    expect(late.slice(0, 2)).toEqual(['C 16:45 closesDuring', 'D closed']);
  });

  it('lets the visitor stay until it is time to leave for a booking', () => {
    expect(lines(dayOf('A B@14:00'), eight, at('13:40'))).toEqual(['A 13:40 open now', 'B 14:00 booked']);
    expect(lines(dayOf('A B@14:00'), eight, at('13:50'))[1]).toBe('B 14:05 lateForBooking');
  });

  it('still says when to leave for a booking once the stop before it is ticked', () => {
    const rest = restOfDay(dayOf('A B@14:00', { ticks: { A: at('11:00') } }), eight, at('12:30'));
    expect([...linesOf(rest), clock(rest.leaveBy)]).toEqual(['B 14:00 booked', '13:45']);
  });

  it('returns first for a booking that was passed by', () => {
    const detour = dayOf('A B@14:00 C D', { ticks: { A: at('10:45'), C: at('13:00') } });
    expect(lines(detour, eight, at('13:00'))).toEqual(['B 14:00 booked', 'D 15:12 open']);
  });

  it('ends a break by the clock, or once the stop after it is done', () => {
    const lunch = dayOf('A 60 B C', { ticks: { A: at('12:00') } });
    expect(lines(lunch, eight, at('12:30')).slice(0, 2)).toEqual(['break 12:30 now', 'B 13:15 open']);
    expect(lines(lunch, eight, at('13:05'))[0]).toBe('B 13:15 open');
    expect(lines(toggleTick(lunch, 'B', at('12:50')), eight, at('12:50'))).toEqual(['C 13:05 open']);
  });

  it('cuts short a break that began late, so that the booking after it holds', () => {
    const rest = restOfDay(dayOf('A 60 B@14:00', { ticks: { A: at('13:10') } }), eight, at('13:10'));
    expect(linesOf(rest)).toEqual(['break 13:10 now', 'B 14:00 booked']);
    expect(clock(rest.ahead[0].times.endsAt)).toBe('13:45');
  });

  it('takes no notice of another week’s ticks', () => {
    expect(lines(day({ A: at('11:00', '2027-05-29') }), eight)[0]).toBe('A 10:30 open');
  });

  it('has nothing ahead once its date is over', () => {
    const rest = restOfDay(dayOf('A B', { ticks: { A: at('11:00') } }), eight, at('09:00', '2027-06-06'));
    expect(rest).toMatchObject({ phase: 'over', ahead: [], next: undefined, leftOut: [{ id: 'B' }] });
  });

  it('keeps a tick’s time through a mistaken untick, but not that of a mistaken tick', () => {
    const toggled = (...times) =>
      times.reduce((all, time) => toggleTick(all, 'A', at(time)), day({})).ticks.A;
    expect(toggled('11:15', '13:00', '13:02')).toBe(at('11:15'));
    expect(toggled('10:50', '10:51', '11:15')).toBe(at('11:15'));
  });
});
