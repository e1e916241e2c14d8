import { hoursSchema } from '@winery-guide/schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { timeOfMinutes } from '../time/calendar';
import { isOpenAt, openingAt } from './opening';
import { wineryDay } from './winery-day';

// The slow way, sharing no code with the rules: days are counted off a calendar, and the clock is stepped.

const MINUTE = 60_000;
const HORIZON = 4 * 1440;
const EASTERS = ['1999-04-04', '2000-04-23', '2001-04-15', '2026-04-05', '2027-03-28', '2028-04-16'];

const CALENDAR = Array.from({ length: 11_500 }, (_, day) =>
  new Date(Date.UTC(1998, 0, 4 + day)).toISOString().slice(0, 10),
);
const PLACES = new Map(CALENDAR.map((date, place) => [date, place]));
const LEAP_YEAR = CALENDAR.filter((date) => date.startsWith('2000'));

const shift = (date, days) => CALENDAR[PLACES.get(date) + days];
// The calendar starts on a Sunday.
const weekdayOf = (date) => PLACES.get(date) % 7;
const monthOf = (date) => Number(date.slice(5, 7));
const inItsMonth = (date, days) => monthOf(shift(date, days)) === monthOf(date);
const nthOf = (date) => [0, -7, -14, -21, -28].filter((days) => inItsMonth(date, days)).length;
const isNth = ({ nth, weekday }, date) =>
  weekdayOf(date) === weekday && (nth === -1 ? !inItsMonth(date, 7) : nthOf(date) === nth);

function isDay(rule, shifted) {
  const date = shift(shifted, -(rule.offset ?? 0));
  if (rule.kind === 'date') return date.endsWith(rule.date);
  if (rule.kind === 'weekday') return monthOf(date) === rule.month && isNth(rule, date);
  if (rule.kind !== 'weekdayFrom') return (rule.dates ?? EASTERS).includes(date);
  return (
    weekdayOf(date) === rule.weekday &&
    [0, 1, 2, 3, 4, 5, 6].some((ago) => shift(date, -ago).endsWith(rule.date))
  );
}

function inSeason({ from, to }, date) {
  if (!from.kind)
    return from <= to
      ? from <= date.slice(5) && date.slice(5) <= to
      : date.slice(5) >= from || date.slice(5) <= to;
  while (!isDay(from, date)) if (isDay(to, (date = shift(date, -1)))) return false;
  return true;
}

function lengthOf({ from, to }) {
  const [first, last] = [from, to].map((end) => {
    if (!end.kind) return LEAP_YEAR.findIndex((date) => date.endsWith(end));
    // From its own date, since a weekday from late December may fall in the next year.
    let index = end.date ? LEAP_YEAR.findIndex((date) => date.endsWith(end.date)) : 0;
    while (!isDay({ ...end, offset: 0 }, shift(LEAP_YEAR[0], index))) index++;
    return index + (end.offset ?? 0);
  });
  return last - first + (last < first ? 367 : 1);
}

const isShut = (day) => !day.open && !day.byAppointment && !day.inDoubt;
const mostCautious = (days) => days.find(isShut) ?? days.find((day) => !day.inDoubt) ?? days[0];

function hoursOn(room, date) {
  if (room.closedDates.includes(date)) return {};
  const [season] = [...room.seasons, ...room.movingSeasons]
    .filter((each) => inSeason(each, date))
    .sort((a, b) => lengthOf(a) - lengthOf(b));
  const seasonBeats = ({ months }) =>
    season &&
    (lengthOf(season) === 1 ||
      (season.hours.every(isShut) && lengthOf(season) < 28 * (months?.length ?? 12)));
  const monthly = room.monthlyDays.filter((day) => {
    const counted = day.ofWeekend
      ? [-3, -2, -1, 0, 1, 2, 3].map((days) => shift(date, days)).find((near) => weekdayOf(near) === 6)
      : date;
    const falls = weekdayOf(date) === day.weekday && isNth({ ...day, weekday: weekdayOf(counted) }, counted);
    return falls && (day.months?.includes(monthOf(counted)) ?? true) && !seasonBeats(day);
  });
  return (
    room.dateHours.find((day) => day.date === date) ??
    mostCautious(room.holidays.filter(({ on }) => isDay(on, date))) ??
    mostCautious(monthly) ??
    (season ?? room).hours[weekdayOf(date)]
  );
}

function slowRoom(room) {
  const known = {};
  const twoDays = (date) => (known[date] ??= [hoursOn(room, shift(date, -1)), hoursOn(room, date)]);
  const within = (time, from, to) => (from < to ? from <= time && time < to : time >= from || time < to);
  const pouring = (day, time) =>
    day.open &&
    !day.byAppointment &&
    within(time, day.open, day.close) &&
    !(day.breakStart && within(time, day.breakStart, day.breakEnd));
  return {
    on: (date) => twoDays(date)[1],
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
const hours = fc
  .oneof(
    fc.constantFrom({}, {}, { byAppointment: true }, { inDoubt: true }, { open: '00:00', close: '00:00' }),
    fc.record({ open: time, close: time, byAppointment: fc.constantFrom(false, false, false, true) }),
    fc.record({ open: time, close: time, breakStart: time, breakEnd: time }),
  )
  .filter((day) => hoursSchema.safeParse(day).success);
const weekOf = (day) =>
  fc
    .array(day, { minLength: 7, maxLength: 7 })
    .map((days) => days.map((each, index) => ({ day: index, ...each })));
const seasonWeek = fc.oneof(weekOf(hours), weekOf(hours), weekOf(fc.constant({})));
const withHours = (when) => fc.tuple(when, hours).map(([days, times]) => ({ ...days, ...times }));
const few = (item) => fc.array(item, { maxLength: 2 });

/** Every kind of rule that gives a date, or gives it in another year. */
function rulesFor(shifted) {
  const ofOffset = (offset, date = shift(shifted, -offset)) =>
    [
      { kind: 'date', date: date.slice(5).replace('02-29', '02-28') },
      {
        kind: 'weekday',
        month: monthOf(date),
        weekday: weekdayOf(date),
        nth: inItsMonth(date, 7) ? nthOf(date) : -1,
      },
      {
        kind: 'weekdayFrom',
        date: shift(date, -5).slice(5).replace('02-29', '03-01'),
        weekday: weekdayOf(date),
      },
    ].map((rule) => ({ ...rule, offset }));
  const fromEaster = EASTERS.map((easter) => (Date.parse(shifted) - Date.parse(easter)) / 864e5).filter(
    (offset) => Math.abs(offset) < 10,
  );
  return fc.constantFrom(
    ...[0, 1, -2].flatMap((offset) => ofOffset(offset)),
    ...fromEaster.map((offset) => ({ kind: 'easter', offset })),
  );
}

function roomAround(first) {
  const date = fc.integer({ min: -1, max: 6 }).map((days) => shift(first, days));
  const monthDay = date.map((value) => value.slice(5));
  const [near, far] = [
    date.chain(rulesFor),
    fc.constantFrom(-90, 90).chain((days) => rulesFor(shift(first, days))),
  ];
  const monthly = date.chain((day) =>
    fc.record({
      nth: fc.constantFrom(nthOf(day), -1),
      ofWeekend: fc.boolean(),
      weekday: fc.constant(weekdayOf(day)),
      months: fc.constantFrom(undefined, [monthOf(day)], [6, 7]),
    }),
  );
  return fc.record({
    hours: weekOf(hours).filter((week) => !week.every(isShut)),
    closedDates: few(date),
    seasons: few(fc.record({ from: monthDay, to: monthDay, hours: seasonWeek })),
    movingSeasons: few(
      fc.oneof(
        fc.record({ from: near, to: far, hours: seasonWeek }),
        fc.record({ from: far, to: near, hours: seasonWeek }),
      ),
    ),
    monthlyDays: few(withHours(monthly)),
    holidays: few(
      withHours(
        fc.record({
          on: fc.oneof(
            near,
            near,
            few(date).map((dates) => ({ kind: 'listed', dates })),
          ),
        }),
      ),
    ),
    dateHours: fc.uniqueArray(withHours(fc.record({ date })), { maxLength: 2, selector: (day) => day.date }),
  });
}

test.each([
  ['America/New_York', '2027-03-12'],
  ['America/New_York', '2027-11-05'],
  ['America/New_York', '2027-05-28'],
  ['America/Santiago', '2027-09-03'],
  ['America/Santiago', '2027-04-02'],
  ['Australia/Lord_Howe', '2027-04-01'],
  ['Asia/Kathmandu', '2027-12-29'],
  ['Europe/Paris', '2027-03-25'],
  ['Europe/Paris', '2028-02-26'],
])('agrees with a clock stepped minute by minute in %s from %s', (timezone, first) => {
  const start = Date.parse(first);
  const format = new Intl.DateTimeFormat('sv-SE', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const walls = Array.from({ length: 2 * HORIZON }, (_, step) =>
    format.format(start + step * MINUTE).split(' '),
  );

  const rooms = fc.array(roomAround(walls[0][0]), { minLength: 1, maxLength: 3 });
  const property = fc.property(rooms, fc.nat(HORIZON / 15 - 1), (schedules, quarter) => {
    const step = quarter * 15;
    const slow = schedules.map(slowRoom);
    const isOpen = (index) => slow.some((room) => room.isOpen(walls[index]));
    let flip = step;
    while (flip < walls.length && isOpen(flip) === isOpen(step)) flip++;
    const [today] = walls[step];
    const [expected] = [
      ['open', isOpen(step)],
      ['appointment', walls[flip]?.[0] !== today && slow.some((room) => room.on(today).byAppointment)],
      ['unknown', slow.some((room) => room.on(today).inDoubt)],
      ['closed', true],
    ].find(([, holds]) => holds);

    const [winery, at] = [{ timezone, rooms: schedules }, start + step * MINUTE + 20_000];
    const { state, changesAt } = openingAt(winery, at);
    expect(state).toBe(expected);
    expect(Math.min(((changesAt ?? Infinity) - start) / MINUTE, walls.length)).toBe(flip);
    expect(isOpenAt(winery, at)).toBe(isOpen(step));
    expect(
      wineryDay(winery, today).spans.some(({ opensAt, closesAt }) => opensAt <= at && at < closesAt),
    ).toBe(isOpen(step));
  });
  fc.assert(property, { seed: 2027, numRuns: 200 });
});
