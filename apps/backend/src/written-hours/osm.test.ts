import { DAY_MS, isOpenAt, MINUTE_MS } from '@winery-guide/rules';
import fc from 'fast-check';
import OpeningHours from 'opening_hours';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readHours } from './read-hours';

afterEach(() => vi.unstubAllEnvs());

function expectAgreement(osm, { schedule }, stepMinutes) {
  vi.stubEnv('TZ', 'UTC');
  const library = new OpeningHours(osm, {
    lat: '42.5',
    lon: '-76.9',
    address: { country_code: 'us', state: '' },
  });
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
    'Mo-Su 10:00-17:00; Tu[1,-1] off; Nov Th[4] off; easter off; Dec 24 10:00-14:00',
    'Apr-Sep Sa[2] 13:00-17:00',
    'Apr-Oct Sa unknown; Sa[2] 19:00-22:00',
    'Jan-Apr: 10:00-11:00; May-Dec: 09:00-17:30',
    'Jun-Aug Fr-Su 12:00-18:00 || "by appointment"',
  ])('holds for %j', (osm) => {
    const reading = readHours(osm);
    expect(reading.unread).toBeUndefined();
    expectAgreement(osm, reading, 97);
  });

  it('holds for whatever is read of random clauses', () => {
    const clause = fc.tuple(
      fc.constantFrom('; ', '; ', ', '),
      fc.constantFrom(
        '',
        '',
        '',
        '',
        '',
        'Apr-Oct ',
        'Nov-Mar ',
        'Jul 04 ',
        'Dec 20-Jan 05 ',
        'easter ',
        'Nov Th[4] ',
      ),
      fc.constantFrom('Mo-Su ', 'Mo-Fr ', 'Sa,Su ', 'Fr-Mo ', 'Sa ', 'Tu ', 'Sa[2] ', 'Sa[-1] ', '', ''),
      fc.constantFrom(
        '10:00-17:00',
        '09:00-12:00,14:00-18:00',
        '19:00-22:00',
        '18:00-02:00',
        '00:00-24:00',
        'off',
        'unknown',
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
    fc.assert(agrees, { seed: 7, numRuns: 350 });
    expect(read).toBeGreaterThan(60);
  });
});
