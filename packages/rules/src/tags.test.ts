import { expect, it } from 'vitest';
import { commonestTags, hasTags } from './tags';

const WINERIES = [
  { tags: ['Dog-Friendly', 'picnic', '🍇'] },
  { tags: ['dog friendly', 'picnic', 'views'] },
  { tags: ['dog friendly', 'organic'] },
];

it('counts a tag’s spellings together, and shows the commonest', () => {
  expect(commonestTags(WINERIES)).toEqual(['dog friendly', 'picnic', 'organic', 'views']);
});

it('asks for every chosen tag, however it is spelt', () => {
  expect(WINERIES.map((winery) => hasTags(winery, ['dog friendly', 'picnic']))).toEqual([true, true, false]);
});
