import { expect, it } from 'vitest';
import { describeOpenCounts, groupByOpening } from './open-counts';
import { NEW_YORK, roomOpen } from './testing/content';

const AFTERNOON = Date.parse('2027-06-05T14:00:00-04:00');
const NIGHT = Date.parse('2027-06-05T20:00:00-04:00');
const winery = (...rooms) => ({ timezone: NEW_YORK, rooms });

const DAYTIME = winery(roomOpen('10:00', '17:00'));
const EVENING = winery(roomOpen('18:00', '23:00'));
const BOOKED = winery({
  closedDates: [],
  hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, byAppointment: true })),
});
const SILENT = winery();

it.each([
  [
    [DAYTIME, EVENING, BOOKED, SILENT, DAYTIME],
    '2 open now · 1 closed · 1 by appointment · 1 with no hours listed',
  ],
  [[EVENING, ...Array(31).fill(SILENT)], '1 closed now · 31 with no hours listed'],
  [
    [
      SILENT,
      {
        ...SILENT,
        rooms: [{ hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, inDoubt: true })), closedDates: [] }],
      },
    ],
    '2 to call ahead',
  ],
  [[SILENT, SILENT], '2 with no hours listed'],
  [[BOOKED], '1 by appointment'],
])('counts each state apart, and only the closed as closed (%#)', (wineries, words) => {
  expect(describeOpenCounts(groupByOpening(wineries, AFTERNOON))).toBe(words);
});

it('reads each winery at its own instant, and then does not say "now"', () => {
  const groups = groupByOpening([EVENING, DAYTIME], (one) => (one === EVENING ? NIGHT : AFTERNOON));
  expect(groups.open).toEqual([EVENING, DAYTIME]);
  expect(describeOpenCounts(groups, 'then')).toBe('2 open then');
});
