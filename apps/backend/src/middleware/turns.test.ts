import { expect, it } from 'vitest';
import { Turns } from './turns';

it('runs one caller’s work in turn, past a failure, and holds up nobody else', async () => {
  const turns = new Turns();
  const done = [];
  let fail;
  const first = turns.take('one', () => new Promise((_, reject) => (fail = reject)));
  const second = turns.take('one', async () => done.push('one'));
  await turns.take('other', async () => done.push('other'));
  expect(done).toEqual(['other']);

  fail(new Error('Refused'));
  await expect(first).rejects.toThrow('Refused');
  await second;
  await turns.take('one', async () => done.push('later'));
  expect(done).toEqual(['other', 'one', 'later']);
});
