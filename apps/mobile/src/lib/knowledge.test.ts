import { knowledgeFrom, merged } from './knowledge';
import { worthKeeping } from './worth-keeping';

const GLEN = { lat: 42.38, lng: -76.87 };
const NAPA = { lat: 38.3, lng: -122.29 };
const NOTHING = { sightings: new Map(), surveys: [] };

const winery = (id, name = id, place = GLEN) => ({ id, name, ...place, rooms: [{ name: 'Barn' }] });
const answer = (turn, wineries, more = {}) => knowledgeFrom({ turn, at: 0 }, { wineries, ...more });
const around = (place) => ({ covers: { around: place, km: 100 } });
const names = ({ sightings }) =>
  Object.fromEntries([...sightings].map(([id, sighting]) => [id, sighting.winery?.name ?? 'gone']));

const everyOrder = (items) =>
  items.length === 0
    ? [[]]
    : items.flatMap((first) =>
        everyOrder(items.filter((item) => item !== first)).map((rest) => [first, ...rest]),
      );

test('in whatever order the answers arrive, the last asked for wins', () => {
  const answers = [
    answer(1, [
      winery('a', 'first'),
      winery('b'),
      winery('c'),
      winery('far', 'far', NAPA),
      winery('d', 'd', NAPA),
    ]),
    answer(2, [winery('a', 'second'), winery('b'), winery('c'), winery('far', 'far', NAPA)], {
      covers: 'guide',
    }),
    answer(3, [winery('a', 'third'), winery('e')], around(GLEN)),
    answer(4, [winery('c', 'back')]),
    answer(5, [], { asked: ['e'] }),
  ];
  for (const order of everyOrder(answers)) {
    expect(names(order.reduce(merged, NOTHING))).toEqual({
      a: 'third',
      b: 'gone',
      c: 'back',
      d: 'gone',
      e: 'gone',
      far: 'far',
    });
  }
});

test('a winery that has not changed stays the same object', () => {
  const known = answer(1, [winery('a')]);
  const { sightings } = merged(known, answer(2, [winery('a')]));
  expect(sightings.get('a').winery).toBe(known.sightings.get('a').winery);
  expect(sightings.get('a').turn).toBe(2);
});

describe('past the room', () => {
  const large = (id, place) => winery(id, 'x'.repeat(10_000), place);
  const [favourite, napa, glen, near, far] = [
    large('favourite', { lat: 0, lng: 0 }),
    large('napa', NAPA),
    large('glen', GLEN),
    large('near', { lat: 45, lng: -76 }),
    large('far', { lat: 60, lng: -76 }),
  ];
  const known = [
    answer(1, [favourite]),
    answer(2, [napa], around(NAPA)),
    answer(3, [glen], around(GLEN)),
    answer(4, [far, near, favourite, napa, glen], { covers: 'guide' }),
  ].reduce(merged);

  test.each([
    [5, ['favourite', 'glen', 'napa', 'near', 'far'], [4, 3, 2]],
    [4, ['favourite', 'glen', 'napa', 'near'], [3, 2]],
    [2, ['favourite', 'glen'], [3]],
  ])('%i are kept as %j, and only lists that lost none still count as whole', (count, ids, turns) => {
    const room = count * 10_500;
    const { sightings, surveys } = worthKeeping(known, { room, held: new Set(['favourite']), origin: GLEN });
    expect([...sightings.keys()]).toEqual(ids);
    expect(surveys.map(({ turn }) => turn)).toEqual(turns);
    expect(JSON.stringify([...sightings]).length).toBeLessThan(room);
  });
});
