import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isOpenAt } from '../opening/opening';
import { timeOfMinutes } from '../time/calendar';
import { betterStart } from './better-start';
import { isOver, nextStop, startFromNow, suggestedChoices, withDelay } from './on-the-road';
import { planDay } from './plan';

const MINUTE = 60_000;
const saturday = (time) => Date.parse(`2027-06-05T${time}-04:00`);
const daily = (hours) => Array.from({ length: 7 }, (_, day) => ({ day, ...hours }));
const room = (hours, feeCents = 1000, currency = 'USD') => ({
  hours: daily(hours),
  closedDates: [],
  feeCents,
  currency,
});
// Each is 10.0 km north of the last: a 17-minute drive.
const trail = (...rooms) =>
  rooms.map((one, index) => ({
    id: `w${index}`,
    lat: 42 + index * 0.09,
    lng: -77,
    timezone: 'America/New_York',
    rooms: [one].flat(),
  }));
const choose = (wineries, more = {}) => ({
  date: '2027-06-05',
  start: '10:00',
  reversed: false,
  chosen: wineries.map(({ id }) => id),
  stayMinutes: 43,
  stays: {},
  ...more,
});
const allDay = room({ open: '10:00', close: '17:00' });

describe('a day on a trail', () => {
  test('gives each stop its arrival and verdict, and the totals', () => {
    const wineries = trail(
      allDay,
      room({ open: '09:00', close: '11:30' }, 1500),
      room({ open: '13:00', close: '17:00' }, null),
      room({ byAppointment: true }, 2000, 'CAD'),
      room({ open: '09:00', close: '12:00' }, 0),
      [],
    );
    const day = planDay(wineries, choose(wineries));
    expect(day.visits.map(({ arrivesAt }) => arrivesAt)).toEqual(
      ['10:00', '11:00', '12:00', '13:00', '14:00', '15:00'].map(saturday),
    );
    expect(day.visits.map(({ verdict }) => verdict)).toEqual([
      'open',
      'closesDuring',
      'opensLater',
      'appointment',
      'closed',
      'unknown',
    ]);
    expect(day).toMatchObject({
      minutes: 343,
      fitting: 1,
      unlistedFees: 2,
      fees: [
        { cents: 2500, currency: 'USD' },
        { cents: 2000, currency: 'CAD' },
      ],
    });
    expect(day.km).toBeCloseTo(50, 0);
  });

  test('counts the fee of a room that is open on arrival', () => {
    const wineries = trail([room({ open: '18:00', close: '22:00' }, 500), allDay]);
    expect(planDay(wineries, choose(wineries)).fees).toEqual([{ cents: 1000, currency: 'USD' }]);
  });

  test('offers the other direction when only that fits, and never a start in the past', () => {
    const wineries = trail(room({ open: '12:00', close: '17:00' }), room({ open: '09:00', close: '12:00' }));
    expect(betterStart(wineries, choose(wineries), saturday('08:00'))).toEqual({
      start: '11:00',
      reversed: true,
      fitting: 2,
    });
    expect(betterStart(wineries, choose(wineries, { start: '13:00' }), saturday('12:00'))).toBeUndefined();
  });

  test('moves the stops ahead when a tick comes late', () => {
    const wineries = trail(allDay, allDay, room({ open: '10:00', close: '13:00' }));
    const day = planDay(wineries, choose(wineries));
    expect(withDelay(day, { w0: saturday('10:05') })).toEqual({ ...day, lateMinutes: 0 });
    const late = withDelay(day, { w0: saturday('12:43'), w1: saturday('12:43') });
    expect(late).toMatchObject({ lateMinutes: 60, fitting: 2 });
    expect(late.visits[2]).toMatchObject({ arrivesAt: saturday('13:00'), verdict: 'closed' });
  });

  test('offers to start from now once its start has passed', () => {
    const wineries = trail(allDay);
    const day = planDay(wineries, choose(wineries));
    expect(startFromNow(day, saturday('10:15'))).toBeUndefined();
    expect(startFromNow(day, saturday('13:02'))).toEqual({ date: '2027-06-05', start: '13:15' });
  });

  test('leads on from the furthest tick, and back to a skipped stop only at the end', () => {
    const wineries = trail(allDay, allDay, allDay);
    const next = (ticks) => nextStop(wineries, ticks)?.id;
    expect([{}, { w1: 1 }, { w1: 1, w2: 1 }, { w0: 1, w1: 1, w2: 1 }].map(next)).toEqual([
      'w0',
      'w2',
      'w0',
      undefined,
    ]);
  });

  test('is suggested for today until mid-afternoon, with no more stops than a day holds', () => {
    const wineries = trail(...Array(35).fill(allDay));
    expect(suggestedChoices(wineries, saturday('11:10'))).toMatchObject({
      date: '2027-06-05',
      start: '11:45',
    });
    const evening = suggestedChoices(wineries, saturday('21:00'));
    expect(evening).toMatchObject({ date: '2027-06-06', start: '10:00' });
    expect(evening.chosen).toHaveLength(8);
  });

  test("is over when the winery's day ends", () => {
    const wineries = trail(allDay);
    const day = planDay(wineries, choose(wineries));
    expect([isOver(day, saturday('23:59')), isOver(day, saturday('23:59') + MINUTE)]).toEqual([false, true]);
  });
});

describe('for any trail and choices', () => {
  const time = (least, most) =>
    fc.integer({ min: least * 4, max: most * 4 }).map((quarter) => timeOfMinutes(quarter * 15));
  const hours = fc.oneof(
    { weight: 4, arbitrary: fc.record({ open: time(8, 13), close: time(14, 20) }) },
    fc.constantFrom(
      {},
      { byAppointment: true },
      { open: '18:00', close: '02:00' },
      { open: '09:00', close: '18:00', breakStart: '12:30', breakEnd: '13:00' },
    ),
  );
  const scenario = fc
    .record({
      stops: fc.array(
        fc.record({
          hours,
          fee: fc.nat(5000),
          east: fc.nat(20),
          chosen: fc.boolean(),
          stay: fc.option(fc.integer({ min: 15, max: 120 })),
        }),
        { maxLength: 8 },
      ),
      date: fc.constantFrom('2027-03-13', '2027-03-14', '2027-06-05', '2027-11-06'),
      start: time(6, 22),
      reversed: fc.boolean(),
    })
    .map(({ stops, ...when }) => {
      const wineries = trail(...stops.map((stop) => room(stop.hours, stop.fee))).map((winery, index) => ({
        ...winery,
        lng: -77 + stops[index].east / 100,
      }));
      const stays = Object.fromEntries(
        stops.flatMap(({ stay }, index) => (stay ? [[`w${index}`, stay]] : [])),
      );
      return {
        wineries,
        choices: choose(
          wineries.filter((_, index) => stops[index].chosen),
          { ...when, stays },
        ),
      };
    });
  const holds = (check, numRuns = 200) => fc.assert(fc.property(scenario, check), { seed: 35, numRuns });

  test('a visit is "open" exactly when the winery is open for every minute of it', () =>
    holds(({ wineries, choices }) => {
      for (const { winery, arrivesAt, leavesAt, verdict } of planDay(wineries, choices).visits) {
        const minutes = Array.from(
          { length: (leavesAt - arrivesAt) / MINUTE },
          (_, minute) => arrivesAt + minute * MINUTE,
        );
        expect(verdict === 'open').toBe(minutes.every((at) => isOpenAt(winery, at)));
      }
    }));

  test('the chosen stops are visited in order, and the totals add up', () =>
    holds(({ wineries, choices }) => {
      const { visits, minutes, fees, km } = planDay(wineries, choices);
      const sum = (value) => visits.reduce((total, visit) => total + value(visit), 0);
      expect(visits.map(({ winery }) => winery.id)).toEqual(
        choices.reversed ? choices.chosen.toReversed() : choices.chosen,
      );
      expect(minutes).toBe(
        sum((visit) => visit.driveMinutes + (choices.stays[visit.winery.id] ?? choices.stayMinutes)),
      );
      expect(fees[0]?.cents ?? 0).toBe(sum((visit) => visit.winery.rooms[0].feeCents));
      expect(planDay(wineries, { ...choices, reversed: !choices.reversed }).km).toBeCloseTo(km);
    }));

  test('the offered start fits as many stops as it says, and no other fits more', () =>
    holds(({ wineries, choices }) => {
      const fitting = (change) => planDay(wineries, { ...choices, ...change }).fitting;
      const starts = Array.from({ length: 65 }, (_, quarter) => timeOfMinutes(360 + quarter * 15));
      const most = Math.max(
        ...starts.flatMap((start) => [true, false].map((reversed) => fitting({ start, reversed }))),
      );
      const offer = betterStart(wineries, choices, 0);
      expect(offer && [offer.fitting, fitting(offer)]).toEqual(most > fitting({}) ? [most, most] : undefined);
    }, 80));
});
