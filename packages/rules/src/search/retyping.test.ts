import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEARCH_RANK, WinerySearch } from './search';

const oneOf = (words) => fc.constantFrom(...words.split(','));
const joined = (gap, ...parts) => fc.tuple(...parts).map((words) => words.join(gap));

const surname = joined(
  '',
  oneOf('Br,Cal,Dus,Fen,Gib,Hal,K,Lor,Mag,Nev,Piet,Quil,Rom,Sel,Th,Vand,W,Zw'),
  oneOf('eitz,agner,ow,ardi,ières,ock,anson,uso,ley,inski,ault,ero'),
);
const thing = oneOf('Owl,Elk,Ladder,Heron,Oak,Slate,Anvil,Thistle,Lark,Plough,Fern,Otter,Ash,Kettle,Badger');
const initial = oneOf('B,C,J,M,R,T');
const stem = fc.oneof(
  surname,
  joined(' ', fc.oneof(thing, surname), oneOf('Run,Ridge,Creek,Hill,Hollow,Bend,Point,Springs,Gate')),
  joined(' & ', thing, thing),
  joined(' and ', surname, oneOf('Sons,Daughters')),
  joined(' ', oneOf('St.,Saint,Château'), surname),
  joined('&', initial, initial),
);
const ending = oneOf(',Winery,Vineyards,Cellars,Estate Winery,Wine Co.,Family Vineyard,Vineyard & Winery');
const town = joined(' ', oneOf('St.,Saint,Port,East'), surname);

const wineries = fc
  .sample(fc.record({ stem, ending, town }), { seed: 14, numRuns: 600, unbiased: true })
  .map((parts, index) => ({
    ...parts,
    id: String(index),
    name: `${parts.stem} ${parts.ending}`.trim(),
    postalCode: String(14_000 + index),
    tags: [],
    wineNames: [],
    wineTypes: [['red', 'white', 'rosé', 'sparkling', 'dessert'][index % 5]],
  }));
const search = new WinerySearch(wineries);

const slipped = (change) => (winery) =>
  winery.name.replace(/\p{L}{3,}/u, (word) => change(word, Number(winery.id) % (word.length - 1)));
const inLongWord = (letters) =>
  slipped((word, at) =>
    word.length < 6 ? word : word.slice(0, at) + letters(word[at]) + word.slice(at + 1),
  );
const otherSaint = (text) => text.replace(/St\.|Saint/, (saint) => (saint === 'Saint' ? 'St' : 'Saint'));

const WAYS = {
  'two letters swapped': slipped(
    (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ),
  'a letter missing': inLongWord(() => ''),
  'a letter wrong': inLongWord(() => 'x'),
  'a letter twice': inLongWord((letter) => letter + letter),
  '"and" for "&", or the reverse': ({ name }) =>
    name.replace(/&|\band\b/, (and) => (and === '&' ? ' and ' : '&')),
  'another ending': ({ stem, ending }) => `${stem} ${ending === 'Cellars' ? 'Winery' : 'Cellars'}`,
  'no ending': ({ stem }) => stem,
  '"St" for "Saint", or the reverse': ({ name }) => otherSaint(name),
  'the town': ({ town }) => otherSaint(town),
  'the town and its state': ({ town }) => `${town}, NY`,
  'the postal code': ({ postalCode }) => postalCode,
  'a type of wine': ({ wineTypes }) => `${wineTypes[0]} wine`,
};

test.each(Object.entries(WAYS))('finds 19 wineries in 20 by %s', (_, retype) => {
  const retyped = wineries.filter((winery) => retype(winery) !== winery.name);
  const found = retyped.filter((winery) => search.find(retype(winery)).has(winery.id));
  expect(retyped.length).toBeGreaterThan(40);
  expect(found.length / retyped.length).toBeGreaterThanOrEqual(0.95);
});

test('an exact name comes first, with few strangers behind it', () => {
  const strangers = wineries.map(({ id, name, stem }) => {
    const ranks = search.find(name);
    expect(ranks.get(id)).toBe(SEARCH_RANK.exactName);
    const [word] = stem.match(/\p{L}+$/u);
    return [...ranks.keys()].filter(
      (other) => !`${wineries[other].name} ${wineries[other].town}`.includes(word),
    );
  });
  expect(strangers.flat().length / wineries.length).toBeLessThan(1);
});

test('a winery stays found at every keystroke of its name', () => {
  for (const { id, name } of wineries.slice(0, 150)) {
    const typed = Array.from(name, (_, end) => name.slice(0, end + 1));
    expect(typed.filter((text) => !search.find(text).has(id))).toEqual([]);
  }
});

test('a device with a few of the wineries ranks them as the server does', () => {
  const few = wineries.slice(0, 30);
  const onDevice = new WinerySearch(few);
  for (const text of wineries
    .slice(0, 60)
    .flatMap((winery) => Object.values(WAYS).map((way) => way(winery)))) {
    expect(onDevice.find(text)).toEqual(new Map([...search.find(text)].filter(([id]) => id < few.length)));
  }
});
