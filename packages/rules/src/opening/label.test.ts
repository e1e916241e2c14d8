import { describe, expect, it } from 'vitest';
import { AMERICAN, NEW_YORK, roomOpen } from '../testing/content';
import { CHRISTMAS, LABOR_DAY, MEMORIAL_DAY, THANKSGIVING } from '../testing/holidays';
import { instantAt } from '../time/zone-clock';
import { nameMonthlyDay, nameSeason, shiftedDay } from './day-names';
import { labelText, openingLabel } from './label';
import { unspokenHolidays } from './public-holidays';

const PUBLIC = [THANKSGIVING, CHRISTMAS];
const reader = { ...AMERICAN, publicHolidays: { [NEW_YORK]: PUBLIC } };
const label = (rooms, wall) =>
  labelText(
    openingLabel(
      { timezone: NEW_YORK, rooms: [rooms].flat() },
      instantAt(NEW_YORK, ...wall.split(' ')),
      reader,
    ),
  );
const daily = (more) => roomOpen('11:00', '17:00', more);
const shut = (more) => roomOpen(null, null, more);
const OPEN = 'Open now · Closes at 5 PM';

it('keeps a season between two holidays right, year after year', () => {
  const room = shut({ movingSeasons: [{ from: MEMORIAL_DAY, to: LABOR_DAY, hours: daily().hours }] });
  expect(label(room, '2027-09-06 12:00')).toBe(OPEN);
  expect(label(room, '2027-09-07 12:00')).toBe('Opens at 11 AM on May 29');
  expect(label(room, '2045-01-01 12:00')).toBe('Opens at 11 AM on May 29');
  expect(label(room, '2046-01-01 12:00')).toBe('Opens at 11 AM on May 28');
});

it('leaves a season from Easter to 15 April empty when Easter comes after that', () => {
  const season = { from: { kind: 'easter' }, to: { kind: 'date', date: '04-15' }, hours: daily().hours };
  expect(label(shut({ movingSeasons: [season] }), '2027-04-10 12:00')).toBe(OPEN);
  expect(label(shut({ movingSeasons: [season] }), '2030-07-10 12:00')).toBe('Opens at 11 AM on Apr 13');
});

it('lets a closed season beat a day of every month, but not one that names the month', () => {
  const seasons = [{ from: '01-01', to: '02-29', hours: shut().hours }];
  const second = { nth: 2, weekday: 6, open: '11:00', close: '17:00' };
  expect(label(shut({ seasons, monthlyDays: [second] }), '2027-01-09 12:00')).toBe(
    'Opens at 11 AM on Mar 13',
  );
  expect(label(shut({ seasons, monthlyDays: [{ ...second, months: [1] }] }), '2027-01-09 12:00')).toBe(OPEN);
});

it('does not call a room closed whose only hours are for one date', () => {
  const room = shut({ dateHours: [{ date: '2027-07-10', open: '11:00', close: '17:00' }] });
  expect(label(room, '2027-07-09 12:00')).toBe('Call ahead');
  expect(label([room, daily()], '2027-07-09 18:00')).toBe('Opens at 11 AM tomorrow');
  expect(label(room, '2027-07-10 12:00')).toBe(OPEN);
  expect(label(room, '2027-07-11 12:00')).toBe('Call ahead');
});

describe('a day in doubt', () => {
  const hours = shut().hours.map(({ day }) => ({ day, inDoubt: true }));
  const summer = shut({
    hours,
    seasons: [{ from: '06-01', to: '08-31', hours: daily().hours }],
    hoursNote: 'Summer 11-5',
  });

  it('says to call ahead, with the note', () =>
    expect(label(summer, '2027-04-12 12:00')).toBe('Call ahead · Summer 11-5'));

  it('gives way to a room that is open, and not to one that is closed', () => {
    expect(label([summer, daily()], '2027-04-12 09:00')).toMatch(/^Call ahead · Opens by 11 AM/);
    expect(label([summer, daily()], '2027-04-12 12:00')).toBe(OPEN);
    expect(label([summer, daily()], '2027-04-12 18:00')).toMatch(/^Call ahead/);
  });

  it('is not passed over as if it were closed', () => {
    expect(label(summer, '2027-08-31 18:00')).toBe('Closed · Call ahead tomorrow');
    const holidays = [{ on: THANKSGIVING, inDoubt: true }];
    expect(label(daily({ holidays }), '2027-11-24 18:00')).toBe(
      'Opens at 11 AM on Fri · Call ahead tomorrow',
    );
  });
});

describe('a public holiday', () => {
  it('adds that hours may differ, on the day and when the label points to it', () => {
    expect(label(daily(), '2031-11-27 12:00')).toBe(`${OPEN} · Thanksgiving: hours may differ`);
    expect(label(daily(), '2031-11-26 18:00')).toBe(
      'Opens at 11 AM tomorrow · Thanksgiving: hours may differ',
    );
    expect(label(daily(), '2031-11-26 12:00')).toBe(OPEN);
    expect(label(shut(), '2031-11-27 12:00')).toBe('Hours not listed');
  });

  it.each([
    [{ holidays: [{ on: { kind: 'date', date: '12-25' }, open: '11:00', close: '17:00' }] }, OPEN],
    [{ dateHours: [{ date: '2027-12-25', open: '11:00', close: '17:00' }] }, OPEN],
    [{ seasons: [{ from: '12-24', to: '12-26', hours: daily().hours }] }, OPEN],
    [{ seasons: [{ from: '12-01', to: '12-26', hours: shut().hours }] }, 'Opens at 11 AM on Mon'],
    [{ closedDates: ['2027-12-25'] }, 'Opens at 11 AM tomorrow'],
  ])('adds nothing for a room with %j', (said, expected) =>
    expect(label(daily(said), '2027-12-25 12:00')).toBe(expected),
  );

  it('is listed for a reminder while any room says nothing of it', () => {
    const rooms = [daily({ holidays: PUBLIC.map((on) => ({ on })) }), daily({ closedDates: ['2027-11-25'] })];
    expect(unspokenHolidays(rooms, PUBLIC, '2027-11-01', 60)).toEqual([
      { date: '2027-12-25', holiday: CHRISTMAS },
    ]);
    expect(unspokenHolidays(rooms, PUBLIC, '2027-11-01', 54)).toEqual([]);
  });
});

it('names days that move', () => {
  const from = { kind: 'easter', offset: -2 };
  expect(nameSeason({ from, to: shiftedDay(LABOR_DAY, 1) }, AMERICAN)).toBe(
    '2 days before Easter – Day after Labor Day',
  );
  expect(
    [null, [12, 1, 2, 6]].map((months) => nameMonthlyDay({ nth: -1, weekday: 5, months }, AMERICAN)),
  ).toEqual(['Last Friday of each month', 'Last Friday of Jun, Dec – Feb']);
});
