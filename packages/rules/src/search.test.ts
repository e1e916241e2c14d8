import { expect, test } from 'vitest';
import { WinerySearch } from './search';

const wineries = [
  { id: 'heron', name: 'Héron Bleu', town: 'Hector', tags: ['local favourite'], wineNames: ['Dry Riesling'] },
  { id: 'ross', name: "Ross's Cellars", town: 'Penn Yan', tags: ['hidden gem'], wineNames: ['Favorite Red'] },
  { id: 'barn', name: 'Riesling Barn', town: 'Hector', tags: [], wineNames: ['Rosé of Pinot'] },
];
const ranked = (query, search = new WinerySearch(wineries)) =>
  [...search.find(query)].sort((a, b) => a[1] - b[1]).map(([id]) => id);

test.each([
  ['reisling', ['barn', 'heron']],
  ['ciesling', ['barn', 'heron']],
  ['rose', ['barn']],
  ['local favorite', ['heron']],
  ['HERON', ['heron']],
  ['rosss', ['ross']],
  ['penn y', ['ross']],
  ['hector dry', ['heron']],
  ['zinfandel', []],
  ['%', []],
])('%s finds %j', (query, ids) => expect(ranked(query)).toEqual(ids));

test('a removed winery is no longer found', () => {
  const search = new WinerySearch(wineries);
  search.remove(wineries[2]);
  expect(ranked('riesling', search)).toEqual(['heron']);
});
