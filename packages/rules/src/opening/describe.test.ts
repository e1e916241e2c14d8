import { describe, expect, it } from 'vitest';
import { AMERICAN, NEW_YORK, roomOpen } from '../testing/content';
import { describeDay, describeHours } from './describe';

it.each([
  [{}, 'Closed'],
  [{ open: '10:00', close: '17:30' }, '10 AM – 5:30 PM'],
  [{ open: '18:00', close: '02:00' }, '6 PM – 2 AM'],
  [{ open: '18:00', close: '00:00' }, '6 PM – midnight'],
  [{ open: '00:00', close: '00:00' }, 'Open 24 hours'],
  [{ open: '10:00', close: '17:00', breakStart: '12:00', breakEnd: '13:00' }, '10 AM – 12 PM, 1 PM – 5 PM'],
  [{ byAppointment: true }, 'By appointment'],
  [{ open: '10:00', close: '17:00', byAppointment: true }, 'By appointment, 10 AM – 5 PM'],
])('describes %j as %j', (hours, described) =>
  expect(describeHours({ day: 1, ...hours }, AMERICAN)).toBe(described),
);

describe('a winery’s day', () => {
  // Still 6 January in New York.
  const day = (rooms, reader = AMERICAN) =>
    describeDay({ timezone: NEW_YORK, rooms }, Date.parse('2027-01-07T03:00:00Z'), reader);
  const daytime = roomOpen('10:00', '17:00');
  const shutToday = { ...daytime, closedDates: ['2027-01-06'] };

  it('names each different set of hours once, and no closed room', () => {
    expect(day([daytime, shutToday, daytime, roomOpen('18:00', '22:00')])).toBe('10 AM – 5 PM; 6 PM – 10 PM');
  });

  it('follows closed dates and seasons by the winery’s date', () => {
    expect(day([shutToday])).toBe('Closed');
    expect(
      day([
        { ...daytime, seasons: [{ from: '12-01', to: '01-06', hours: roomOpen('12:00', '16:00').hours }] },
      ]),
    ).toBe('12 PM – 4 PM');
  });

  it('leads with last night’s hours while they still run', () => {
    const wednesdays = roomOpen(null, null);
    wednesdays.hours[3] = { day: 3, open: '18:00', close: '02:00' };
    const at = (time, rooms) =>
      describeDay({ timezone: NEW_YORK, rooms }, Date.parse(`2027-01-07T${time}-05:00`), AMERICAN);
    expect([at('01:00', [wednesdays]), at('02:00', [wednesdays])]).toEqual(['Until 2 AM', 'Closed']);
    expect(at('01:00', [daytime, wednesdays])).toBe('Until 2 AM; 10 AM – 5 PM');
  });

  it('tells no hours from closed', () => {
    expect([day([]), day([roomOpen(null, null)])]).toEqual(['Hours not listed', 'Hours not listed']);
  });

  it('names the zone beside times, for a reader elsewhere', () => {
    const reader = { ...AMERICAN, timezone: 'America/Los_Angeles' };
    expect([day([daytime], reader), day([shutToday], reader)]).toEqual(['10 AM – 5 PM EST', 'Closed']);
  });
});
