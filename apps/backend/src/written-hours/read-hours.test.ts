import { openingAt } from '@winery-guide/rules';
import { describe, expect, it } from 'vitest';
import { readHours } from './read-hours';
import { WEEKDAYS } from './weekdays';

function dayInBrief({ open, close, breakStart, breakEnd, byAppointment, inDoubt }) {
  const times = open && `${open}-${breakStart ? `${breakStart}/${breakEnd}-` : ''}${close}`;
  return [times, byAppointment && 'appointment', inDoubt && '?'].filter(Boolean).join(' ');
}

function weekInBrief(week) {
  const daysWith = (hours) => week.filter((day) => dayInBrief(day) === hours).map(({ day }) => WEEKDAYS[day]);
  const kinds = [...new Set(week.map(dayInBrief))].filter(Boolean);
  return (
    kinds
      .map((hours) => `${daysWith(hours).length === 7 ? 'daily' : daysWith(hours).join(' ')} ${hours}`)
      .join(', ') || 'closed'
  );
}

function inBrief(typed) {
  const { schedule, unread } = readHours(typed);
  if (unread) return `unread: ${unread}`;
  const { hours, seasons = [], movingSeasons = [], monthlyDays = [], holidays = [] } = schedule;
  const named = (day) => day.name ?? day.date ?? day;
  return [
    weekInBrief(hours),
    ...[...seasons, ...movingSeasons].map(
      (season) => `${named(season.from)}..${named(season.to)} ${weekInBrief(season.hours)}`,
    ),
    ...monthlyDays.map(
      (day) =>
        `${WEEKDAYS[day.weekday]}[${day.nth}${day.ofWeekend ? ' weekend' : ''}]${day.months ?? ''} ${dayInBrief(day) || 'closed'}`,
    ),
    ...holidays.map((day) => `${named(day.on)} ${dayInBrief(day) || 'closed'}`),
  ].join(' | ');
}

describe('hours as people write them', () => {
  it.each([
    ['Mon–Fri 10am–5pm', 'Mo Tu We Th Fr 10:00-17:00'],
    ['M-F: 10 a.m. to 5:30 p.m.', 'Mo Tu We Th Fr 10:00-17:30'],
    ['Open Saturdays & Sundays from noon - 5 PM', 'Su Sa 12:00-17:00'],
    ['11am-5pm Thurs, 12:30pm-4pm Fri', 'Th 11:00-17:00, Fr 12:30-16:00'],
    ['Tues 10a-5p\nWed 10.30-17.00', 'Tu 10:00-17:00, We 10:30-17:00'],
    ['Sat 1-5pm', 'Sa 13:00-17:00'],
    ['Sat 11-5pm', 'Sa 11:00-17:00'],
    ['Sat 12 noon-5', 'Sa 12:00-17:00'],
    ['Sat 9-17', 'Sa 09:00-17:00'],
    ['Sat 5pm-midnight', 'Sa 17:00-00:00'],
    ['Sat 10am-12pm, 1pm-5pm', 'Sa 10:00-12:00/13:00-17:00'],
    ['Fri 6pm-2am; Sat noon-5pm', 'Fr 18:00-02:00, Sa 12:00-17:00'],
    ['Fri-Sun 10am-5pm, Sun noon-4pm', 'Su 12:00-16:00, Fr Sa 10:00-17:00'],
    ['Closed Mon, Sat 10am-5pm', 'Sa 10:00-17:00'],
    ['Daily 10am-5pm except Mon-Fri', 'Su Sa 10:00-17:00'],
    ['By appointment only', 'daily appointment'],
    ['Fri by appointment; Sat 10am-5pm', 'Fr appointment, Sa 10:00-17:00'],
    ['Sat 10am-5pm by appointment', 'Sa 10:00-17:00 appointment'],
    ['Closed Sun-Thu; Sat 10am-5pm or by appointment', 'Fr appointment, Sa 10:00-17:00'],
    ['Sat 10am-5pm (closed Christmas Day)', 'Sa 10:00-17:00 | Christmas Day closed'],
    [
      'May 1st - October 15: Sat 10am-5pm, Sun noon-5pm',
      'Su 12:00-17:00, Sa 10:00-17:00 | 10-16..04-30 closed',
    ],
    ['Sa 10:00-17:00; Dec-Feb Sa 12:00-16:00', 'Sa 10:00-17:00 | 12-01..02-29 Sa 12:00-16:00'],
    ['Sa 10:00-5:00', 'Sa 10:00-17:00'],
    ['Sun noon-4pm; daily 10am-5pm', 'Su 12:00-16:00, Mo Tu We Th Fr Sa 10:00-17:00'],
    ['Monday\nClosed\nTuesday\n3–9 PM', 'Tu 15:00-21:00'],
    ['Closed Monday and Tuesday Wed 4-9 Fri 3-10', 'We 16:00-21:00, Fr 15:00-22:00'],
    ['Closed Mon, Tue, Wed, open Thu 4-9', 'Th 16:00-21:00'],
    ['M-W-F 10-4', 'Mo We Fr 10:00-16:00'],
    ['Sat 10-6, weekdays except Tue 10-5', 'Mo We Th Fr 10:00-17:00, Sa 10:00-18:00'],
    ['Fri-Sun 10-5 except Sunday 12-5', 'Su 12:00-17:00, Fr Sa 10:00-17:00'],
    ['Fri-Sun 10-5 (Fri until 8)', 'Su Sa 10:00-17:00, Fr 10:00-20:00'],
    ['Fri-Sat 10-5, Fri 6-9pm', 'Fr 10:00-17:00/18:00-21:00, Sa 10:00-17:00'],
    ['Sat 12-5 and by appointment Mon-Tue', 'Mo Tu appointment, Sa 12:00-17:00'],
    ['Fri 10-4; Sat 10-5; by appointment only', 'Fr 10:00-16:00 appointment, Sa 10:00-17:00 appointment'],
    ['Fri 10-4 (by appt), Sat 10-5', 'Fr 10:00-16:00 appointment, Sa 10:00-17:00'],
    ['Apr-Oct 10-5, Nov-Mar 11-4', 'daily 10:00-17:00 | 11-01..03-31 daily 11:00-16:00'],
    ['Daily 10-5 May-Oct, Sat 12-4 Nov-Apr', 'daily 10:00-17:00 | 11-01..04-30 Sa 12:00-16:00'],
    ['Sat 11-5, summer 11-6', 'Sa 11:00-17:00 | 06-01..08-31 Sa 11:00-18:00'],
    ['Daily 10-5; Jan-Mar Saturdays only 12-4', 'daily 10:00-17:00 | 01-01..03-31 Sa 12:00-16:00'],
    [
      'Apr-Oct daily 10-5; Oct-Mar Sat 11-4',
      'daily 10:00-17:00 | 10-01..10-31 daily ? | 11-01..03-31 Sa 11:00-16:00',
    ],
    ['Daily 11-5, call for winter hours', 'daily 11:00-17:00 | 09-01..05-31 daily ?'],
    [
      'May-Oct: Mon-Tue 10-6; Nov-Apr: Tue-Wed 11-5. Closed Tuesdays.',
      'Mo 10:00-18:00 | 11-01..04-30 We 11:00-17:00',
    ],
    ['Mon-Tue 10-5, closed Mondays in January', 'Mo Tu 10:00-17:00 | 01-01..01-31 Tu 10:00-17:00'],
    ['Mon-Tue 10-5, closed Mondays and January', 'Tu 10:00-17:00 | 01-01..01-31 closed'],
    ['Sat 12-5, Easter through October', 'Sa 12:00-17:00 | 11-01..Day before Easter Sunday closed'],
    ['Sat 10-5, closed Dec 24 & 31, July 4th', 'Sa 10:00-17:00 | 12-24 closed | 12-31 closed | 07-04 closed'],
    ['1st & 3rd Sat 12-5, June-July', 'closed | Sa[1]6,7 12:00-17:00 | Sa[3]6,7 12:00-17:00'],
    ['Last Sunday of the month 1-4, closed Jan-Oct', 'closed | Su[-1]11,12 13:00-16:00'],
    ['Daily 11-5, first Fridays 6-9pm', 'daily 11:00-17:00 | Fr[1] 11:00-17:00/18:00-21:00'],
    [
      'May-Sept, 1-4, Sat-Sunday. Closed August 1-7',
      'Su Sa 13:00-16:00 | 08-01..08-07 closed | 10-01..04-30 closed',
    ],
    ['1-4 Sat-Sun by appointment', 'Su Sa 13:00-16:00 appointment'],
    ['Sat 1-4, Fri 2-5 at the Old Mill', 'Fr 14:00-17:00, Sa 13:00-16:00'],
    ['Seated flights by reservation Sat at 11am and 2pm. Ring the bell', 'Sa appointment'],
    ['Sat 1-4 by appointment. Bring stout shoes', 'Sa 13:00-16:00 appointment'],
    ['Sat 1-4. Open Labor Day and Thanksgiving', 'Sa 13:00-16:00 | Labor Day ? | Thanksgiving ?'],
    ['Sat 1-4. Open Labor Day 12-3', 'Sa 13:00-16:00 | Labor Day 12:00-15:00'],
    ['Sat 1-4, closed Easter weekend', 'Sa 13:00-16:00 | Easter Sunday weekend ? | Easter Sunday ?'],
    [
      'Mid-March to late October: Sat 1-4',
      'Sa 13:00-16:00 | 11-01..03-09 closed | 03-10..03-20 daily ? | 10-20..10-31 daily ?',
    ],
    ['Sat, 1-4; Bistro open Fri, 5-9', 'Sa 13:00-16:00'],
    [
      '2nd & 4th weekends of the month 1-4',
      'closed | Sa[2 weekend] 13:00-16:00 | Su[2 weekend] 13:00-16:00 | Sa[4 weekend] 13:00-16:00 | Su[4 weekend] 13:00-16:00',
    ],
    [
      'Second weekend every month: Fri 5-8, Sun 1-4',
      'closed | Fr[2 weekend] 17:00-20:00 | Su[2 weekend] 13:00-16:00',
    ],
    ['Sat 1-4; Sunday of the last weekend of each month 1-3', 'Sa 13:00-16:00 | Su[-1 weekend] 13:00-15:00'],
    [
      'Sat 11-5 except the first weekend of the month, Sun 12-4',
      'Su 12:00-16:00, Sa 11:00-17:00 | Sa[1 weekend] closed | Su[1 weekend] closed',
    ],
  ])('reads %j', (typed, expected) => {
    expect(inBrief(typed)).toBe(expected);
  });

  it.each([
    ['Sat 9-10pm', 'needs am and pm'],
    ['Fr 11:00-05:00', 'am/pm slip'],
    ['Sat 12am-5pm', 'am/pm slip'],
    ['Sa 10:00-10:00', 'Must differ'],
    ['Sa 10:00-sunset', 'sunset'],
    ['Sa 15:00+', '15:00+'],
    ['Sa 09:00-10:00,11:00-12:00,13:00-14:00', 'more than one break'],
    ['Sa 10:00-17:00 "weather permitting"', 'weather permitting'],
    ['Mon-Fri', 'no times'],
    ['closed', 'never open'],
    ['Feb 30 10:00-17:00', 'Feb 30'],
    ['Sat 10am-5pm, by appointment', 'which days'],
    ['Daily 10am-5pm; closed Mon, Dec 25', 'which days are listed'],
    ['May-Oct Sat 10am-5pm; Sun noon-5pm', 'belong to the season'],
    ['Daily 10am-5pm; Jan-Mar Sat 11am-4pm', 'other days'],
    ['Fr 18:00-02:00; Sa 12:00-17:00', 'past midnight'],
    ['Sa 10:00-17:00; '.repeat(100), 'longer than'],
    ['Sat 8-10', 'needs am and pm'],
    ['Fri 12-6, Sat 11-6 (May-Oct)', 'belong to the season'],
    ['Summer Thu-Sun 10-6, winter 11-4', 'which days'],
    ['Mon-Fri 10-5, Sat 10-6 by appointment only', 'need an appointment'],
    ['Closed Mon, Tue, Wed 4-9', 'which days'],
    ['Mon:\nTue: 11-5', 'which days'],
    ['Daily 11-5, call ahead', '"call ahead"'],
    ['Daily 11-5; hours may vary', '"may vary"'],
    ['Daily 10-5, closed 12-1', 'which days'],
    ['Daily 10-5, check example.org for current hours', 'check example.org'],
    ['Daily 10-5, lunch 12-1', 'lunch'],
    ['Mon-Fri 9-5 (groups of 10+); Sat 12-5', 'groups of 10+'],
    ['Daily 10-5, groups must book and walk-ins are not taken', 'groups must'],
    ['Daily 10-5 (members only)', '"members only"'],
    ['Daily 10-5, no tastings Monday', '"no tastings Monday"'],
    ['Daily 10-5, dogs welcome unless we are away', 'unless'],
    ['Daily 10-5, bis auf Weiteres', '"bis auf Weiteres"'],
    ['Daily 10-5 last pour 4:30 closed Tuesdays', 'last pour'],
    ['Daily 10-5, closed Christmas weekend', 'which days'],
    ['Apr-Oct 1-4 Sat-Sun by appointment all year', 'need an appointment'],
    ['Daily 10-5, seated flights by appointment', 'seated flights'],
    ['1-4, Sat-Sun. Closed August', 'which days'],
    ['Sat & Sun 1-4, second weekend of the month', 'no times'],
    ['Sat & Sun of the second weekend 1-4', 'that weekend'],
    ['Sat & Sun, second weekend of the month, 1-4', 'that weekend'],
    ['Third weekend: Sat 11-5. Fridays 4-8', 'that weekend'],
    ['By appointment for club members', 'club members'],
    ['By appointment, drop-ins on sunny days', 'drop-ins'],
    ['Sat 10-5 at the Bistro', 'Bistro'],
    ['Daily 11-5 through October', '"through October"'],
    ['From May, daily 11-5', '"From May"'],
    ['Every other Saturday 12-5', 'Every other'],
    ['Mon-Fri 8-5 (office), Sat 12-5', '"office"'],
    ['Fri 11-5. Tours Sat 1-2, Sun 1-2', 'may belong to "Tours Sat 1-2"'],
    ['Sat 11-5. Live music - Fri 6-9pm', 'may belong to'],
    ['Taproom Fri 4-9. Brewery Mon-Thu 9-5', 'both "taproom" and "brewery"'],
  ])('does not guess at %j', (typed, cause) => {
    expect(readHours(typed).unread).toContain(cause);
  });

  it.each([
    ['Sat 10-5', undefined],
    ['Sat 10-5. No dogs. 21+ only.', 'No dogs. 21+ only'],
    ['Sat 10-5 (last pour 30 minutes before closing)', 'last pour 30 minutes before closing'],
    ['Sat 10-5, reservations required for groups of 6+', 'reservations required for groups of 6+'],
    ['Sat 10-5. Reservations recommended, but not required', 'Reservations recommended, but not required'],
    [
      '12 Quarry Rd, Hector NY, (607) 555-0101, example.org/fern, Sat 10-5',
      '12 Quarry Rd, Hector NY, (607) 555-0101, example.org/fern',
    ],
    ['Sat 10-5; tours by appointment only', 'tours by appointment only'],
    ['Sat 10-5\nRestaurant:\nFri 5-9', 'Restaurant: Fri 5-9'],
  ])('keeps the hours of %j, and notes the rest', (typed, note) => {
    expect([inBrief(typed), readHours(typed).note]).toEqual(['Sa 10:00-17:00', note]);
  });

  it.each(['Sa 10:00-17:00 || "by appointment"', 'Daily 10-5, closed most holidays'])(
    'notes the whole of %j',
    (typed) => {
      expect(readHours(typed).note).toBe(typed);
    },
  );

  it('says whether any days were named', () => {
    const named = ['11-5', 'May-Oct 11-5', 'Daily 11-5', '24/7', 'Some Sundays'].map(
      (typed) => readHours(typed).namesDays,
    );
    expect(named).toEqual([false, false, true, true, true]);
  });

  it('takes a holiday to be that of the country', () => {
    const typed = 'Daily 10-5, closed Thanksgiving';
    expect(['US', 'CA'].map((country) => readHours(typed, country).schedule.holidays[0].on.month)).toEqual([
      11, 10,
    ]);
    expect(readHours(typed, 'AU').unread).toContain('Thanksgiving');
  });
});

it.each([
  ['2027-03-26', 'closed'],
  ['2027-03-27', 'open'],
  ['2027-11-28', 'open'],
  ['2027-11-29', 'closed'],
])('runs a season through the whole of a holiday’s weekend: %s is %s', (date, state) => {
  const { schedule } = readHours('Easter weekend through Thanksgiving weekend, daily 11-5');
  expect(openingAt({ timezone: 'UTC', rooms: [schedule] }, Date.parse(`${date}T12:00Z`)).state).toBe(state);
});
