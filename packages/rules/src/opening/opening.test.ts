import { scheduleSchema } from '@winery-guide/schemas';
import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { timeOfMinutes } from '../time/calendar';
import cases from './cases.json';
import { labelText, openingLabel } from './label';
import { isOpenAt, openingAt } from './opening';

afterAll(() => vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Europe/London', 'Pacific/Kiritimati', 'Australia/Lord_Howe'])(
  'in a process set to %s',
  (processZone) => {
    test.each(cases)('$name', async (example) => {
      vi.stubEnv('TZ', processZone);
      // Fresh modules, so that no offset found under another process zone is reused.
      vi.resetModules();
      const rules = await import('../index');
      const at = Date.parse(example.at);
      expect(rules.openingAt(example, at)).toEqual({
        state: example.state,
        changesAt: example.changesAt && Date.parse(example.changesAt),
      });
      const reader = { locale: 'en-US', timezone: example.timezone };
      expect(labelText(rules.openingLabel(example, at, reader))).toBe(example.label);
    });
  },
);

describe('against a clock stepped minute by minute', () => {
  const MINUTE = 60_000;
  const HORIZON = 4 * 1440;
  const anchors = [
    ['America/New_York', '2027-03-12'],
    ['America/New_York', '2027-11-05'],
    ['America/Santiago', '2027-09-03'],
    ['America/Santiago', '2027-04-02'],
    ['Australia/Lord_Howe', '2027-04-01'],
    ['Asia/Kathmandu', '2027-12-29'],
    ['Europe/Paris', '2028-02-26'],
  ].map(([timezone, date]) => {
    const start = Date.parse(date);
    const format = new Intl.DateTimeFormat('sv-SE', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const walls = Array.from({ length: 2 * HORIZON }, (_, step) =>
      format.format(start + step * MINUTE).split(' '),
    );
    return { timezone, start, walls };
  });

  const shift = (date, days) => new Date(Date.parse(date) + days * 864e5).toISOString().slice(0, 10);
  const inSeason = ({ from, to }, monthDay) =>
    from <= to ? from <= monthDay && monthDay <= to : monthDay >= from || monthDay <= to;
  const leapYear = Array.from({ length: 366 }, (_, day) => shift('2028-01-01', day).slice(5));
  const daysIn = (season) => leapYear.filter((monthDay) => inSeason(season, monthDay)).length;

  function naiveRoom(room) {
    const known = {};
    const hoursOn = (date) => {
      if (room.closedDates.includes(date)) return {};
      const [season] = room.seasons
        .filter((s) => inSeason(s, date.slice(5)))
        .sort((a, b) => daysIn(a) - daysIn(b));
      return (season ?? room).hours[new Date(date).getUTCDay()];
    };
    const twoDays = (date) => (known[date] ??= [hoursOn(shift(date, -1)), hoursOn(date)]);
    const within = (time, from, to) => (from < to ? from <= time && time < to : time >= from || time < to);
    const pouring = (day, time) =>
      day.open &&
      !day.byAppointment &&
      within(time, day.open, day.close) &&
      !(day.breakStart && within(time, day.breakStart, day.breakEnd));
    return {
      byAppointment: (date) => twoDays(date)[1].byAppointment,
      isOpen([date, time]) {
        const [yesterday, today] = twoDays(date);
        if (room.closedDates.includes(date)) return false;
        return (
          (time >= today.open && pouring(today, time)) || (time < yesterday.open && pouring(yesterday, time))
        );
      },
    };
  }

  const time = fc
    .oneof(fc.integer({ min: 0, max: 47 }), fc.integer({ min: 0, max: 7 }))
    .map((half) => timeOfMinutes(half * 30));
  const week = fc
    .array(
      fc
        .oneof(
          fc.constantFrom({}, { byAppointment: true }, { open: '00:00', close: '00:00' }),
          fc.record({ open: time, close: time, byAppointment: fc.constantFrom(false, false, false, true) }),
          fc.record({ open: time, close: time, breakStart: time, breakEnd: time }),
        )
        .filter((day) => scheduleSchema.shape.hours.element.safeParse({ day: 0, ...day }).success),
      { minLength: 7, maxLength: 7 },
    )
    .map((days) => days.map((hours, day) => ({ day, ...hours })));

  test.each(anchors)('$timezone from $walls.0.0', ({ timezone, start, walls }) => {
    const date = fc.integer({ min: -1, max: 6 }).map((days) => shift(walls[0][0], days));
    const monthDay = date.map((value) => value.slice(5));
    const room = fc.record({
      hours: week,
      closedDates: fc.array(date, { maxLength: 2 }),
      seasons: fc.array(fc.record({ from: monthDay, to: monthDay, hours: week }), { maxLength: 2 }),
    });
    const property = fc.property(
      fc.array(room, { minLength: 1, maxLength: 3 }),
      fc.nat(HORIZON / 15 - 1),
      (rooms, quarter) => {
        const step = quarter * 15;
        const naive = rooms.map(naiveRoom);
        const isOpen = (index) => naive.some((one) => one.isOpen(walls[index]));
        const open = isOpen(step);
        let flip = step;
        while (flip < walls.length && isOpen(flip) === open) flip++;
        const today = walls[step][0];
        const appointment = walls[flip]?.[0] !== today && naive.some((one) => one.byAppointment(today));

        const at = start + step * MINUTE + 20_000;
        const { state, changesAt } = openingAt({ timezone, rooms }, at);
        expect(isOpenAt({ timezone, rooms }, at)).toBe(state === 'open');
        expect(state).toBe(open ? 'open' : appointment ? 'appointment' : 'closed');
        expect(Math.min(((changesAt ?? Infinity) - start) / MINUTE, walls.length)).toBe(flip);
      },
    );
    fc.assert(property, { seed: 2027, numRuns: 400 });
  });
});

describe('labels', () => {
  const daily = (open, close) => Array.from({ length: 7 }, (_, day) => ({ day, open, close }));
  const napa = {
    timezone: 'America/Los_Angeles',
    rooms: [{ hours: daily('10:00', '17:00'), closedDates: [] }],
  };
  const home = { locale: 'en-US', timezone: 'America/Los_Angeles' };
  const label = (winery, at, reader = home, tense) =>
    labelText(openingLabel(winery, Date.parse(at), reader, tense));

  test('name the zone only when the device shows another time', () => {
    const noon = '2027-06-05T12:00-07:00';
    expect(label(napa, noon, { ...home, timezone: 'America/New_York' })).toBe(
      'Open now · Closes at 5 PM PDT',
    );
    expect(label(napa, noon, { ...home, timezone: 'America/Vancouver' })).toBe('Open now · Closes at 5 PM');
  });

  test("follow the locale's clock, or the device's own setting", () => {
    const early = '2027-06-05T08:00-07:00';
    expect(label(napa, early, { ...home, locale: 'de-DE' })).toBe('Opens at 10:00');
    expect(label(napa, early, { ...home, uses24HourClock: true })).toBe('Opens at 10:00');
  });

  test('about a chosen time never speak of now or tomorrow', () => {
    expect(label(napa, '2027-06-05T16:35-07:00', home, 'then')).toBe('Open then · Closes at 5 PM');
    expect(label(napa, '2027-06-05T18:00-07:00', home, 'then')).toBe('Opens at 10 AM on Sun');
  });

  test('give the day of a closing that is more than a day away', () => {
    const rooms = [{ hours: daily('00:00', '00:00'), closedDates: ['2027-06-09'] }];
    expect(label({ ...napa, rooms }, '2027-06-05T12:00-07:00')).toBe('Open now · Closes at midnight on Tue');
  });

  test('find an opening most of a year ahead, past two clock changes', () => {
    const seasons = [{ from: '12-24', to: '12-24', hours: daily('10:00', '14:00') }];
    const rooms = [{ hours: daily(), closedDates: [], seasons }];
    expect(openingAt({ ...napa, rooms }, Date.parse('2027-01-02')).changesAt).toBe(
      Date.parse('2027-12-24T10:00-08:00'),
    );
  });

  test('say "Closed" when nothing opens within a year', () => {
    const seasons = [{ from: '01-01', to: '12-31', hours: daily() }];
    expect(label({ ...napa, rooms: [{ ...napa.rooms[0], seasons }] }, '2027-06-05T12:00-07:00')).toBe(
      'Closed',
    );
  });
});
