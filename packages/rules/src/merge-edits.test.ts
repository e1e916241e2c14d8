import { expect, it } from 'vitest';
import { mergeEdits } from './merge-edits';

/** "a b:note" is two stops, the second with a note. */
const trail = (stops) => ({
  stops: stops.split(' ').map((stop) => ({ wineryId: stop[0], offeringNote: stop.slice(2) })),
});

it.each([
  ['c b a', 'a b:new c', 'c b:new a', false],
  ['a:mine b c', 'c a b:new', 'c a:mine b:new', false],
  ['a d b c', 'a b c e', 'a d b c e', false],
  ['a c', 'a b c:new', 'a c:new', false],
  ['c b a', 'a c', 'c a', false],
  ['a:mine b c', 'a:theirs b:new c', 'a:mine b:new c', true],
  ['b a c', 'a c:new b', 'b a c:new', true],
  ['a c', 'a b:new c', 'a c', true],
])('merges my stops %s with their %s into %s', (mine, theirs, merged, collided) => {
  expect(mergeEdits({ base: trail('a b c'), mine: trail(mine), theirs: trail(theirs) })).toEqual({
    merged: trail(merged),
    collided,
  });
});

it('keeps a colleague’s closure and fee when I save other changes over theirs', () => {
  const base = { name: 'Room', closedDates: ['2027-01-01'], feeCents: null };
  const mine = { ...base, name: 'Barn', closedDates: ['2027-12-25'] };
  const theirs = { name: 'Loft', closedDates: ['2027-01-01', '2027-06-05'], feeCents: 500 };
  const { merged, collided } = mergeEdits({ base, mine, theirs });
  expect([merged.name, merged.closedDates.sort(), merged.feeCents, collided]).toEqual([
    'Barn',
    ['2027-06-05', '2027-12-25'],
    500,
    true,
  ]);
});
