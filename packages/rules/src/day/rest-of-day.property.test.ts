import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isOpenAt, openingAt } from '../opening';
import { MINUTE_MS } from '../time/calendar';
import { bestOrder } from './best-order';
import { withBreak, withStepMoved } from './edits';
import { isBreak, stopIdsOf } from './plan';
import { toggleTick } from './progress';
import { restOfDay, setOff, visitsOf } from './rest-of-day';
import { days } from './testing/arbitrary';
import { at } from './testing/days';
import { isLessTroubled, stopToSkip, withSkipped } from './threats';

const ACTS = {
  tick: (day, id, _, now) => toggleTick(day, id, now),
  skip: withSkipped,
  move: (day, id, ground, now) => withStepMoved(day, id, -1, ground, now),
  order: (day, _, ground, now) => bestOrder(day, ground, now),
  rest: (day, _, ground, now) => withBreak(day, ground, now),
  go: (day, _id, _ground, now) => setOff(day, now),
  look: (day) => day,
};

const acts = fc.array(
  fc.record({
    act: fc.constantFrom('tick', 'tick', 'tick', ...Object.keys(ACTS)),
    step: fc.nat(),
    afterMinutes: fc.integer({ min: 0, max: 150 }),
  }),
  { minLength: 4, maxLength: 12 },
);

function expectTruth(day, ground, now) {
  const rest = restOfDay(day, ground, now);
  let free = now;
  for (const { times, leaveBy = now } of rest.ahead.filter(({ times }) => times)) {
    const inOrder = [free, times.arrivesAt, times.startsAt, times.endsAt];
    expect(inOrder).toEqual(inOrder.toSorted((a, b) => a - b));
    expect(leaveBy).toBeGreaterThanOrEqual(now);
    free = times.endsAt;
  }

  let drivesKnown = true;
  for (const { winery, verdict, times, leg, bookedAt, current } of visitsOf(rest)) {
    drivesKnown &&= !leg || leg.drive.minutes !== null;
    if (!drivesKnown) expect(times).toBeUndefined();
    if (verdict === 'open' || verdict === 'closesDuring') {
      expect(isOpenAt(winery, times.startsAt)).toBe(true);
      expect(openingAt(winery, times.startsAt).changesAt).toBeGreaterThanOrEqual(times.endsAt);
    }
    if (verdict === 'booked' && !current) expect(times.startsAt).toBe(bookedAt);
    if (verdict === 'closed') expect(['open', 'closed']).toContain(openingAt(winery, now).state);
  }

  if (rest.next && !rest.next.bookedAt) {
    const { state, changesAt } = openingAt(rest.next.winery, now);
    if (state === 'closed') expect(changesAt).toBeLessThan(at('23:59'));
  }

  const shown = [...rest.visited, ...rest.ahead].map(({ step }) => step).concat(rest.leftOut);
  expect(stopIdsOf({ steps: shown }).sort()).toEqual([...ground.wineries.keys()]);
  expect(rest.ahead.filter(({ step }) => day.ticks[step.id] && !isBreak(step))).toEqual([]);

  const skip = stopToSkip(day, ground, now);
  if (skip)
    expect(isLessTroubled(restOfDay(withSkipped(day, skip.step.id, ground, now), ground, now), rest)).toBe(
      true,
    );
}

it('never promises a closed door or a time gone by, whatever is done and whenever', () => {
  fc.assert(
    fc.property(days(7), acts, ({ day: planned, ground }, done) => {
      let [day, now] = [planned, at('08:00')];
      for (const { act, step, afterMinutes } of done) {
        now += afterMinutes * MINUTE_MS;
        expectTruth(day, ground, now);
        day = ACTS[act](day, day.steps[step % day.steps.length].id, ground, now);
        expectTruth(day, ground, now);
      }
    }),
    { seed: 17, numRuns: 200 },
  );
}, 60_000);
