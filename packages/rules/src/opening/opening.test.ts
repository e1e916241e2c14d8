import { afterAll, describe, expect, test, vi } from 'vitest';
import cases from './cases.json';
import { labelText, openingLabel } from './label';
import { openingAt } from './opening';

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
