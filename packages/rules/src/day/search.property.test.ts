import fc from 'fast-check';
import { expect, it } from 'vitest';
import { driveBetween } from '../drives';
import { MINUTE_MS } from '../time/calendar';
import { bestOrder } from './best-order';
import { fits } from './door';
import { isBreak } from './plan';
import { proposeStops } from './proposal';
import { restOfDay, visitsOf } from './rest-of-day';
import { shortestOrder } from './shortest-order';
import { days, grounds, sequences, timeBetween } from './testing/arbitrary';
import { EVE, dayOf, groundWith, tableOf, winery } from './testing/days';

const sum = (figures) => figures.reduce((total, figure) => total + figure, 0);
const compare = (a, b) => a.map((figure, index) => figure - b[index]).find(Boolean) ?? 0;
const bestOf = (scores) => scores.sort(compare)[0];

/** Judged from what the screens would show, and never by the search's own arithmetic. */
function scoreOf(day, ground) {
  const visits = visitsOf(restOfDay(day, ground, EVE));
  const longWaits = visits.map(({ times, bookedAt }) =>
    times && !bookedAt ? Math.max(0, (times.startsAt - times.arrivesAt) / MINUTE_MS - 60) : 0,
  );
  const driving = sum(visits.map(({ leg }) => (leg ? (leg.drive.minutes ?? 1000) : 0)));
  const lost = visits.filter(({ verdict, closesAt }) => verdict === 'closed' && closesAt).length;
  return [
    visits.filter(({ verdict }) => !fits(verdict)).length,
    lost,
    Math.round(10 * driving + 5 * sum(longWaits)),
  ];
}

const keepsBookings = (day, ground) =>
  visitsOf(restOfDay(day, ground, EVE)).every(({ bookedAt, verdict }) => !bookedAt || verdict === 'booked');

/** A break, or a stop closed all day, follows as many stops as it did, unless a later booking comes sooner. */
function* everyOrder(day, ground) {
  const staysPut = (step) =>
    isBreak(step) || (!step.bookedAt && ground.wineries.get(step.id).rooms[0].closedDates.length > 0);
  const moving = (steps) => steps.filter((step) => !staysPut(step));
  for (const stops of sequences(moving(day.steps))) {
    const placeOf = (step, index) => {
      if (!staysPut(step)) return stops.indexOf(step);
      const bookings = day.steps.slice(index).filter(({ bookedAt }) => bookedAt);
      return (
        Math.min(moving(day.steps.slice(0, index)).length, ...bookings.map((stop) => stops.indexOf(stop))) -
        0.5
      );
    };
    const places = new Map(day.steps.map((step, index) => [step, placeOf(step, index)]));
    yield { ...day, steps: day.steps.toSorted((a, b) => places.get(a) - places.get(b)) };
  }
}

it('finds the order that exhaustive search does', () => {
  fc.assert(
    fc.property(days(6), ({ day, ground }) => {
      const orders = [...everyOrder(day, ground)].filter((order) => keepsBookings(order, ground));
      fc.pre(orders.length > 0);

      const best = bestOrder(day, ground, EVE);
      expect(new Set(best.steps)).toEqual(new Set(day.steps));
      expect(keepsBookings(best, ground)).toBe(true);
      expect(scoreOf(best, ground)).toEqual(bestOf(orders.map((order) => scoreOf(order, ground))));
    }),
    { seed: 13, numRuns: 150 },
  );
}, 60_000);

it('proposes the stops that exhaustive search does', () => {
  fc.assert(
    fc.property(grounds(7), timeBetween(9, 16), (ground, start) => {
      const day = dayOf('', { start });
      const stops = [...ground.wineries.keys()].map((id) => ({ id }));
      const rank = (steps) => {
        const [misses, , driving] = scoreOf({ ...day, steps }, ground);
        return [misses, 4 - steps.length, driving];
      };
      const every = [0, 1, 2, 3, 4].flatMap((length) => [...sequences(stops, length)]);
      expect(rank(proposeStops(day, ground, EVE))).toEqual(bestOf(every.map(rank)));
    }),
    { seed: 14, numRuns: 150 },
  );
}, 60_000);

it('finds the shortest order that exhaustive search does', () => {
  const tables = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 49, maxLength: 49 });
  const ids = [...'ABCDEF'];
  fc.assert(
    fc.property(tables, (minutes) => {
      const table = tableOf(
        ids.map((id) => winery(id)),
        (from, to) => minutes[from * 7 + to],
      );
      const length = (order) =>
        sum(order.slice(1).map((id, index) => driveBetween(table, order[index], id).minutes));
      expect(length(shortestOrder(ids, table))).toBe(Math.min(...[...sequences(ids)].map(length)));
    }),
    { seed: 15, numRuns: 30 },
  );
});

it('puts 100 shuffled stops along a road back in line', () => {
  const wineries = Array.from({ length: 100 }, (_, index) => winery(`w${index}`));
  const ids = wineries.map(({ id }) => id);
  const [shuffled] = fc.sample(fc.shuffledSubarray(ids, { minLength: 100 }), { seed: 16, numRuns: 1 });
  expect([ids, ids.toReversed()]).toContainEqual(shortestOrder(shuffled, tableOf(wineries)));
});

it('fits every stop of a large day whose hours allow one order only', () => {
  const hour = (number) => `${String(number).padStart(2, '0')}:00`;
  const slots = [7, 2, 11, 0, 5, 9, 3, 12, 1, 8, 4, 10, 6];
  const wineries = slots.map((slot) => winery(`w${slot}`, `${hour(8 + slot)}-${hour(9 + slot)}`));
  const ground = groundWith(wineries, (from, to) => 1 + Math.abs(from - to) / 2);
  const day = dayOf(wineries.map(({ id }) => id).join(' '), { start: '08:00' });
  expect(scoreOf(bestOrder(day, ground, EVE), ground)[0]).toBe(0);
});
