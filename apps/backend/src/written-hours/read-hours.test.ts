import { DAY_MS, isOpenAt, MINUTE_MS } from '@winery-guide/rules';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { weekInBrief } from '../import/testing/plans';
import { readHours } from './read-hours';

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

function inBrief(typed, read = readHours) {
  const { schedule, unread } = read(typed);
  if (unread) return `unread: ${unread}`;
  const seasons = (schedule.seasons ?? []).map(
    ({ from, to, hours }) => `${from}..${to} ${weekInBrief(hours) || 'closed'}`,
  );
  return [weekInBrief(schedule.hours), ...seasons].join(' | ');
}

const on = (days, times) =>
  days
    .split(' ')
    .map((day) => `${day} ${times}`)
    .join(', ');

describe('hours as people write them', () => {
  it.each([
    ['Mon–Fri 10am–5pm', on('Mo Tu We Th Fr', '10:00-17:00')],
    ['M-F: 10 a.m. to 5:30 p.m.', on('Mo Tu We Th Fr', '10:00-17:30')],
    ['Open Saturdays & Sundays from noon - 5 PM', on('Su Sa', '12:00-17:00')],
    ['11am-5pm Thurs, 12:30pm-4pm Fri', 'Th 11:00-17:00, Fr 12:30-16:00'],
    ['Tues 10a-5p\nWed 10.30-17.00', 'Tu 10:00-17:00, We 10:30-17:00'],
    ['Sat 1-5pm', 'Sa 13:00-17:00'],
    ['Sat 11-5pm', 'Sa 11:00-17:00'],
    ['Sat 12 noon-5', 'Sa 12:00-17:00'],
    ['Sat 9-17', 'Sa 09:00-17:00'],
    ['Sat 5pm-midnight', 'Sa 17:00-00:00'],
    ['Sat 10am-12pm, 1pm-5pm', 'Sa 10:00-12:00/13:00-17:00'],
    ['Fri 6pm-2am; Sat noon-5pm', 'Fr 18:00-02:00, Sa 12:00-17:00'],
    ['Fri-Sun 10am-5pm, Sun noon-4pm', `Su 12:00-16:00, ${on('Fr Sa', '10:00-17:00')}`],
    ['Closed Mon, Sat 10am-5pm', 'Sa 10:00-17:00'],
    ['Daily 10am-5pm except Mon-Fri', on('Su Sa', '10:00-17:00')],
    ['By appointment only', on('Su Mo Tu We Th Fr Sa', 'appointment')],
    ['Fri by appointment; Sat 10am-5pm', 'Fr appointment, Sa 10:00-17:00'],
    ['Sat 10am-5pm by appointment', 'Sa 10:00-17:00 appointment'],
    ['Closed Sun-Thu; Sat 10am-5pm or by appointment', 'Fr appointment, Sa 10:00-17:00'],
    ['Sat 10am-5pm (closed Christmas Day)', 'Sa 10:00-17:00 | 12-25..12-25 closed'],
    [
      'May 1st - October 15: Sat 10am-5pm, Sun noon-5pm',
      'Su 12:00-17:00, Sa 10:00-17:00 | 10-16..04-30 closed',
    ],
    ['Sa 10:00-17:00; Dec-Feb Sa 12:00-16:00', 'Sa 10:00-17:00 | 12-01..02-29 Sa 12:00-16:00'],
  ])('reads %j', (typed, expected) => {
    expect(inBrief(typed)).toBe(expected);
  });

  it.each([
    ['11-5', 'needs am and pm'],
    ['Sat 9:00-5:00', 'needs am and pm'],
    ['Sat 9-10pm', 'needs am and pm'],
    ['Sa 10:00-5:00', 'needs am and pm'],
    ['Fr 11:00-05:00', 'am/pm slip'],
    ['Sat 12am-5pm', 'am/pm slip'],
    ['Sa 10:00-10:00', 'Must differ'],
    ['Sa 10:00-17:00; PH off', 'no fixed date'],
    ['Sa 10:00-sunset', 'the sun'],
    ['Sa 15:00+', 'no closing time'],
    ['Sa[1] 10:00-17:00', 'some weeks'],
    ['Sa 09:00-10:00,11:00-12:00,13:00-14:00', 'more than one break'],
    ['Sa 10:00-17:00 "weather permitting"', 'not a day or a time'],
    ['Call ahead', 'not a day or a time'],
    ['Mon-Fri', 'no times'],
    ['closed', 'never open'],
    ['Feb 30 10:00-17:00', 'not a date'],
    ['Sun noon-4pm; daily 10am-5pm', 'given twice'],
    ['Closed Tuesdays; daily 10am-5pm', 'given twice'],
    ['Sat 10am-12pm; Sat 1pm-5pm', 'given twice'],
    ['Sat 10am-5pm, by appointment', 'which days'],
    ['Daily 10am-5pm; closed Mon, Dec 25', 'mixes'],
    ['May-Oct Sat 10am-5pm; Sun noon-5pm', 'belong to the season'],
    ['Daily 10am-5pm; Jan-Mar Sat 11am-4pm', 'other days'],
    ['Fr 18:00-02:00; Sa 12:00-17:00', 'past midnight'],
    ['Sa 10:00-17:00; '.repeat(100), 'longer than'],
  ])('does not guess at %j', (typed, cause) => {
    expect(readHours(typed)).toEqual({ unread: expect.stringContaining(cause) });
  });

  it('asks for a note only when an open day also takes appointments', () => {
    expect(readHours('Sa 10:00-17:00 || "by appointment"').needsNote).toBe(true);
    expect(readHours('Sa 10:00-17:00; Su "by appointment"').needsNote).toBe(false);
  });
});

function expectAgreement(osm, { schedule }, stepMinutes) {
  vi.stubEnv('TZ', 'UTC');
  const library = new OpeningHours(osm);
  const winery = { timezone: 'UTC', rooms: [schedule] };
  const start = Date.UTC(2027, 0, 1);
  const differing = [];
  for (let at = start; at < start + 365 * DAY_MS; at += stepMinutes * MINUTE_MS) {
    if (isOpenAt(winery, at) !== library.getState(new Date(at))) differing.push(new Date(at).toISOString());
  }
  expect(differing.slice(0, 3)).toEqual([]);
}

describe('agreement with opening_hours over a year', { timeout: 60_000 }, () => {
  it.each([
    '24/7',
    '10:15-16:45; We off',
    'Mo-Fr 09:30-12:00,13:30-18:00; Sa 10:00-24:00',
    'Th-Sa 17:00-01:30',
    'Fr 18:00-26:00, Sa 11:00-15:00',
    'Mo-Su 10:00-16:00; May 15-Oct 15 Fr,Sa 10:00-20:00; Jan 01 off; Dec 24-26 off',
    'Nov-Feb Sa 12:00-16:00; Mar-Oct We-Su 10:00-18:00',
    'Jun-Aug Fr-Su 12:00-18:00 || "by appointment"',
  ])('holds for %j', (osm) => {
    const reading = readHours(osm);
    expect(reading.unread).toBeUndefined();
    expectAgreement(osm, reading, 97);
  });

  it('holds for whatever is read of random clauses', () => {
    const clause = fc.tuple(
      fc.constantFrom('; ', '; ', ', '),
      fc.constantFrom('', '', '', 'Apr-Oct ', 'Nov-Mar ', 'Jul 04 ', 'Dec 20-Jan 05 '),
      fc.constantFrom('Mo-Su ', 'Mo-Fr ', 'Sa,Su ', 'Fr-Mo ', 'Sa ', 'Tu ', ''),
      fc.constantFrom(
        '10:00-17:00',
        '09:00-12:00,14:00-18:00',
        '19:00-22:00',
        '18:00-02:00',
        '00:00-24:00',
        'off',
        '"by appointment"',
      ),
    );
    let read = 0;
    const agrees = fc.property(fc.array(clause, { minLength: 1, maxLength: 4 }), (clauses) => {
      const osm = clauses.flat().slice(1).join('');
      const reading = readHours(osm);
      if (reading.unread) return;
      read++;
      expectAgreement(osm, reading, 431);
    });
    fc.assert(agrees, { seed: 7, numRuns: 150 });
    expect(read).toBeGreaterThan(60);
  });
});

it.each(['America/Santiago', 'America/Havana', 'Pacific/Apia', 'Australia/Lord_Howe', 'Asia/Manila'])(
  'reads the same in %s on another date',
  async (zone) => {
    const typed = 'Sa 20:00-03:00, Mar 14-Sep 05 Su 11:00-15:00';
    const expected = 'Sa 20:00-03:00 | 03-14..09-05 Su 11:00-15:00, Sa 20:00-03:00';
    vi.stubEnv('TZ', zone);
    vi.useFakeTimers({ now: Date.UTC(2040, 1, 29), toFake: ['Date'] });
    vi.resetModules();
    expect(inBrief(typed, (await import('./read-hours')).readHours)).toBe(expected);
  },
);
