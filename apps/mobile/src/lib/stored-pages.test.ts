import { storedText } from '@/testing/storage';
import { readPage, removePages, writePages } from './stored-pages';

const write = (key, millions = 0) => writePages([[key, { savedAt: 1, data: 'x'.repeat(millions * 1e6) }]]);
const held = (...names) => Promise.all(names.map(async (name) => (await readPage([name])) !== undefined));

test('past 12 MB, the page that was written longest ago goes', async () => {
  for (const name of ['a', 'b', 'a', 'c']) await write([name], 5);
  expect(await held('a', 'b', 'c')).toEqual([true, false, true]);

  await write(['huge'], 13);
  expect(await held('a', 'c', 'huge')).toEqual([true, true, false]);
  await write(['a'], 1);
  expect((await storedText()).length).toBeLessThan(6_010_000);
});

test('pages that are removed leave no trace, even while they are still being written', async () => {
  void write(['personal', 'secret']);
  await removePages(['personal']);
  expect(await storedText()).not.toContain('secret');
});
