import { expect, it } from 'vitest';
import { ordinaryCapitals } from './capitals';
import { readSheet } from './sheet';

it.each([
  'McAlder & Sons LLC',
  "O'Fern's Valley of the Moon",
  'St. Clair-Brown II',
  'VJB Cellars',
  'Clos du Héron',
  'Ash & Elm at the Mill',
  'De Witt Sky Farm',
  '21481 8th St E',
  '5055 NY-414',
  '12B US Hwy 20',
  'Lodi, NY',
])('gives %s its capitals back', (text) => {
  expect(ordinaryCapitals(text.toUpperCase())).toBe(text);
});

it('leaves a name in capitals alone among ordinary ones', async () => {
  const { rows } = await readSheet(Buffer.from('name,town\nFERN,LODI\nHeron Rise,PENN YAN'));
  expect(rows.map(({ cells }) => cells)).toEqual([
    { name: 'FERN', town: 'Lodi' },
    { name: 'Heron Rise', town: 'Penn Yan' },
  ]);
});
