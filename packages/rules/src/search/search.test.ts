import { expect, test } from 'vitest';
import { SEARCH_RANK, WinerySearch } from './search';

const wineries = Object.entries({
  heron: { name: 'Héron Bleu', town: 'Hector', tags: ['local favourite'], wineNames: ['Dry Riesling'] },
  ross: { name: "Ross's Cellars", town: 'Penn Yan', tags: ['hidden gem'], wineNames: ['Favorite Red'] },
  barn: { name: 'Riesling Barn', town: 'Hector', wineNames: ['Rosé of Pinot Noir'] },
  owl: { name: 'Owl & Ladder', town: 'Watkins Glen', postalCode: '14891', wineTypes: ['sparkling', 'other'] },
  elk: { name: 'Elk Run Vineyards', town: 'St. Helena', wineTypes: ['red'] },
  keitz: { name: 'Keitz', town: 'Saint Helena', postalCode: '94574-1234' },
  initials: { name: 'M&M Vineyards', town: 'Lodi' },
  mill: { name: 'Marl Mill Vineyards', town: 'Lodi' },
  lodi: { name: 'Lodi Cellars', town: 'Großau' },
  three: { name: 'Three Redstarts Winery', town: 'Mt. Airy' },
}).map(([id, winery]) => ({ id, postalCode: '', tags: [], wineNames: [], wineTypes: [], ...winery }));
const ranked = (query, search = new WinerySearch(wineries)) =>
  [...search.find(query)].sort((a, b) => a[1] - b[1]).map(([id]) => id);

test.each([
  ['reisling', ['barn', 'heron']],
  ['ciesling', ['barn', 'heron']],
  ['Kietz', ['keitz']],
  ['Ketz', ['keitz']],
  ['pinot nior', ['barn']],
  ['pinot noor', ['barn']],
  ['rose', ['barn']],
  ['local favorite', ['heron']],
  ['HERON', ['heron']],
  ['rosss', ['ross']],
  ['penn y', ['ross']],
  ['hector dry', ['heron']],
  ['Owl and Ladder', ['owl']],
  ['Elk Run Winery', ['elk']],
  ['elkrun', ['elk']],
  ['Keitz Cellars', ['keitz']],
  ['Keitz Cel', ['keitz']],
  ['Keitz Vinyards', ['keitz']],
  ['Lodi Cellars', ['lodi']],
  ['wineries in Hector', ['heron', 'barn']],
  ['cellars', ['ross', 'lodi']],
  ['St Helena', ['elk', 'keitz']],
  ['Saint Helena', ['elk', 'keitz']],
  ['gross', ['lodi']],
  ['mount airy', ['three']],
  ['3 redstarts', ['three']],
  ['Watkins Glen, NY', ['owl']],
  ['watkins glen new york 14891', ['owl']],
  ['94574', ['keitz']],
  ['94575', []],
  ['M&M Vineyards', ['initials']],
  ['m and m', ['initials']],
  ['sparkling', ['owl']],
  ['red wine', ['elk', 'three', 'ross']],
  ['other', []],
  ['zinfandel', []],
  ['%', []],
  ['e'.repeat(97), []],
])('%s finds %j', (query, ids) => expect(ranked(query)).toEqual(ids));

test('an exact name ranks above the same name with another ending, and that above a longer name', () => {
  const names = ['Elk Run Hill Winery', 'Elk Run Cellars', 'The Elk Run Winery'];
  const search = new WinerySearch(names.map((name) => ({ ...wineries[0], id: name, name })));
  expect(ranked('elk run winery', search)).toEqual(names.toReversed());
  expect(search.find('elk run winery').get(names[2])).toBe(SEARCH_RANK.exactName);
});

test('a removed winery is no longer found, and one added later is', () => {
  const search = new WinerySearch(wineries);
  search.remove(wineries[2]);
  expect(ranked('riesling barn', search)).toEqual([]);
  search.add({ ...wineries[2], name: 'Rushlight' });
  expect(ranked('rushlite', search)).toEqual(['barn']);
});
