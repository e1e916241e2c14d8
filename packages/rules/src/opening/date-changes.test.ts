import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AMERICAN, roomOpen } from '../testing/content';
import { addDays } from '../time/calendar';
import { editDate } from './date-changes';
import { describeHours } from './describe';
import { hoursOn } from './timetable';

const TODAY = '2027-06-05';
const roomWith = (hours) => roomOpen(null, null, { dateHours: [{ date: TODAY, ...hours }] });
const edit = (rooms, change) => editDate(rooms, TODAY, change, TODAY);
const LUNCH = { open: '10:00', close: '18:00', breakStart: '12:00', breakEnd: '14:00' };
const NONE = 'No room is open after that time.';

it.each([
  [{ open: '10:00', close: '17:00' }, '15:00', '10 AM – 3 PM'],
  [{ open: '10:00', close: '17:00' }, '17:00', NONE],
  [{ open: '10:00', close: '17:00' }, '01:00', NONE],
  [{ open: '18:00', close: '02:00' }, '01:00', '6 PM – 1 AM'],
  [{ open: '18:00', close: '02:00' }, '15:00', 'Closed'],
  [{ open: '18:00', close: '02:00' }, '18:00', 'Closed'],
  [{ open: '00:00', close: '00:00' }, '15:00', '12 AM – 3 PM'],
  [{ open: '00:00', close: '00:00' }, '00:00', NONE],
  [LUNCH, '11:00', '10 AM – 11 AM'],
  [LUNCH, '14:00', '10 AM – 12 PM'],
  [LUNCH, '16:00', '10 AM – 12 PM, 2 PM – 4 PM'],
  [{ open: '10:00', close: '17:00', byAppointment: true }, '15:00', 'By appointment, 10 AM – 3 PM'],
  [{}, '15:00', NONE],
])('closing %j at %s gives: %s', (hours, closesAt, expected) => {
  const { rooms, problem } = edit([roomWith(hours)], { closesAt });
  expect(problem ?? describeHours(hoursOn(rooms[0], TODAY), AMERICAN)).toBe(expected);
});

it('leaves every room as it was, whatever is done and in whatever order it is undone', () => {
  const before = [
    roomOpen('10:00', '17:00'),
    roomOpen('10:00', '17:00', { closedDates: [TODAY, '2027-07-04'] }),
    roomWith(LUNCH),
    roomWith({}),
  ];
  const undoings = [{ closed: undefined }, { closesAt: undefined }, { hours: undefined }];
  const doings = [
    { closed: true },
    { closesAt: '11:00' },
    { closesAt: '17:30' },
    { hours: LUNCH },
    { hours: {} },
  ];
  const property = fc.property(
    fc.array(fc.constantFrom(...doings, ...undoings)),
    fc.shuffledSubarray(undoings, { minLength: 3 }),
    (done, undone) => {
      const after = [...done, ...undone].reduce(
        (rooms, change) => JSON.parse(JSON.stringify(edit(rooms, change).rooms ?? rooms)),
        before,
      );
      expect(after).toEqual(before);
    },
  );
  fc.assert(property, { seed: 10, numRuns: 200 });
});

it('makes room by dropping history, and names the limit when there is none to drop', () => {
  const closedFrom = (first) => [
    roomOpen('10:00', '17:00', {
      closedDates: Array.from({ length: 400 }, (_, day) => addDays(TODAY, first + day)),
    }),
  ];
  expect(edit(closedFrom(-400), { closed: true }).rooms[0].closedDates).toEqual(['2027-06-04', TODAY]);
  expect(edit(closedFrom(1), { closed: true }).problem).toMatch(/At most 400 closed dates/);
});
