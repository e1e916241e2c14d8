import { everyDay } from '@winery-guide/client/testing';
import { distanceKm, openingAt, openingJson, passesFilters, summarize } from '@winery-guide/rules';
import { SECTIONS, wineryQuerySchema } from '@winery-guide/schemas';
import fc from 'fast-check';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { RECORDS, sampleWinery } from '../testing/samples';
import { listWineries } from './listing';
import { byName } from './ordering';
import { sortNameOf } from '../database/sort-name';
import { readyPins } from './pins';
import { PublishedWineries } from './published';

const NOW = Date.parse('2027-06-05T20:59:59.999Z');
const NO_RECORDS = Object.fromEntries(SECTIONS.map((section) => [section, []]));

const summary = (given) =>
  summarize({ ...sampleWinery(), ...NO_RECORDS, id: 'one', photoIds: [], ...given }, NOW);
const list = (wineries, query, now = NOW) =>
  JSON.parse(listWineries(wineries, wineryQuerySchema.parse(query), now).toString());

function holding(...summaries) {
  const wineries = new PublishedWineries();
  for (const winery of summaries) wineries.set(winery);
  return wineries;
}

function allPages(wineries, query) {
  const items = [];
  for (let cursor; ;) {
    const page = list(wineries, { ...query, cursor });
    items.push(...page.items);
    if (!(cursor = page.nextCursor)) return items;
    expect(page.items).toHaveLength(query.limit);
  }
}

function byBruteForce(summaries, query) {
  const near = query.lat !== undefined;
  const keyOf = ({ id, name }) => ({ id, sortName: near ? '' : sortNameOf(name) });
  return summaries
    .filter((winery) => passesFilters(winery, query, NOW) && (!query.q || winery.name.includes('Oak')))
    .map((winery) => ({
      ...winery,
      distanceKm: near ? distanceKm(query, winery) : null,
      opening: openingJson(openingAt(winery, NOW)),
    }))
    .filter((winery) => query.q || winery.distanceKm <= 100)
    .sort((a, b) => a.distanceKm - b.distanceKm || byName(keyOf(a), keyOf(b)))
    .map((winery) => ({ ...winery, distanceKm: near ? Math.round(winery.distanceKm * 1e6) / 1e6 : null }));
}

// A coarse grid across the date line, so that many wineries share a spot or a distance.
const point = fc.record({
  lat: fc.integer({ min: -3, max: 3 }).map((step) => -40 + step / 4),
  lng: fc.constantFrom(179, 179.5, 179.75, 180, -179.75, -179.5, -178.5),
});
const winery = fc
  .record({
    at: point,
    name: fc.constantFrom('Oak Hill', 'Élan', 'elan', '葡萄園'.repeat(26), 'Two Oaks', '***'),
    rooms: fc.constantFrom([], [RECORDS.rooms], [{ ...RECORDS.rooms, hours: everyDay('18:00', '02:00') }]),
    food: fc.constantFrom([], [RECORDS.food]),
  })
  .map(({ at, ...rest }) => ({ ...at, ...rest }));
const changes = fc.array(fc.tuple(fc.nat(200), fc.option(winery)), { maxLength: 200, size: 'max' });
const query = fc
  .tuple(
    fc.option(point),
    fc.record({
      limit: fc.integer({ min: 1, max: 30 }),
      openNow: fc.boolean(),
      hasFood: fc.boolean(),
      q: fc.constantFrom('', '', 'oak'),
    }),
  )
  .map(([from, rest]) => ({ ...from, ...rest }));

it('pages through exactly what a plain filter and sort give, whatever edits came before', () => {
  const agrees = (rounds) => {
    const [wineries, truth] = [new PublishedWineries(), new Map()];
    for (const [edits, asked] of rounds) {
      for (const [number, fields] of edits) {
        const id = `w${number}`;
        if (fields) wineries.set(truth.set(id, summary({ id, ...fields })).get(id));
        else if (truth.delete(id)) wineries.delete(id);
      }
      expect(allPages(wineries, asked)).toEqual(byBruteForce([...truth.values()], asked));
    }
  };
  fc.assert(fc.property(fc.array(fc.tuple(changes, query), { minLength: 4, maxLength: 4 }), agrees), {
    seed: 1,
    numRuns: 60,
  });
});

it('gives a search’s matches nearest first at any distance, also when they are many', () => {
  const all = Array.from({ length: 1200 }, (_, n) =>
    summary({ id: `w${n}`, name: n % 2 ? 'Oak Hill' : 'Elm Hill', lat: n % 80, lng: n % 170 }),
  );
  const asked = { lat: 10, lng: 10, q: 'oak', limit: 250 };
  expect(allPages(holding(...all), asked)).toEqual(byBruteForce(all, asked));
});

it('neither skips nor repeats when the winery at the cursor goes', () => {
  for (const from of [{}, { lat: 42, lng: -77 }]) {
    const wineries = holding(...[...'abcd'].map((id) => summary({ id })));
    const { nextCursor } = list(wineries, { ...from, limit: 2 });
    wineries.delete('b');
    expect(list(wineries, { ...from, cursor: nextCursor }).items).toMatchObject([{ id: 'c' }, { id: 'd' }]);
  }
});

it('turns the opening over on the minute, and lets `at` move nothing else', () => {
  const wineries = holding(summary({ rooms: [RECORDS.rooms] }));
  const stateAt = (now, asked = {}) => list(wineries, asked, now).items[0].opening.state;
  expect([stateAt(NOW), stateAt(NOW + 1), stateAt(NOW)]).toEqual(['open', 'closed', 'open']);
  expect([stateAt(NOW, { at: '2027-06-05T09:00:00-04:00' }), stateAt(NOW)]).toEqual(['closed', 'open']);
});

it('never serves a kept opening that has stopped being true, over a week with a clock change', () => {
  const hours = everyDay('18:00', '02:00').map((day) =>
    day.day % 3 === 1 ? { day: day.day, byAppointment: true } : day,
  );
  const winery = summary({ rooms: [{ ...RECORDS.rooms, hours, closedDates: ['2027-11-05'] }] });
  const wineries = holding(winery);
  for (let quarter = 0; quarter < 7 * 96; quarter++) {
    const now = Date.parse('2027-11-03T00:00:00Z') + quarter * 15 * 60_000;
    expect(list(wineries, {}, now).items[0].opening).toEqual(openingJson(openingAt(winery, now)));
  }
});

it('drops an event from a listing as it ends', () => {
  const event = { ...RECORDS.events, startsAt: '2027-06-05T20:00:00Z', endsAt: '2027-06-05T21:00:00Z' };
  const wineries = holding(summary({ events: [event, RECORDS.events] }));
  expect(
    list(wineries, { eventsThisMonth: true, at: '2028-01-01T00:00:00Z' }).items[0].eventTimes,
  ).toHaveLength(2);
  expect(list(wineries, {}, NOW + 1).items[0].eventTimes).toHaveLength(1);
  expect(list(wineries, { eventsThisMonth: true }, NOW + 1).items).toEqual([]);
});

it.each([0, 1200])(
  'writes %i pins as they were when asked for, whatever is edited meanwhile',
  async (count) => {
    const roomsOf = (n) => [{ ...RECORDS.rooms, closedDates: [`${2030 + (n % 70)}-01-01`] }];
    const all = Array.from({ length: count }, (_, n) => summary({ id: `w${n}`, rooms: roomsOf(n) }));
    const wineries = holding(...all);
    const asked = readyPins(wineries);
    for (const { id } of all) wineries.delete(id);
    const { items, schedules } = JSON.parse(gunzipSync((await asked).gzipped).toString());
    expect(new Map(items.map(({ id, schedule }) => [id, schedules[schedule][0].closedDates]))).toEqual(
      new Map(all.map(({ id, rooms }) => [id, rooms[0].closedDates])),
    );
    expect(schedules.length).toBeLessThanOrEqual(count / 2);
  },
);

it('gives the pins a new tag only when they have changed', async () => {
  const wineries = holding(summary({ rooms: [RECORDS.rooms] }));
  const first = await readyPins(wineries);
  wineries.set(summary({ rooms: [RECORDS.rooms], description: 'Not on a pin' }));
  expect((await readyPins(wineries)).etag).toBe(first.etag);
  wineries.set(summary({ rooms: [{ ...RECORDS.rooms, closedDates: ['2027-06-06'] }] }));
  expect((await readyPins(wineries)).etag).not.toBe(first.etag);
});

it('ends a page early when its wineries are huge, and loses none', () => {
  const wines = Array.from({ length: 500 }, (_, n) => ({ ...RECORDS.wines, name: `${n}`.padEnd(120, '.') }));
  const wineries = holding(...Array.from({ length: 50 }, (_, n) => summary({ id: `w${n}`, wines })));
  const first = list(wineries, {});
  expect(first.items).toHaveLength(34);
  expect(list(wineries, { cursor: first.nextCursor }).items).toHaveLength(16);
});
