import { openingAt } from '@winery-guide/rules';
import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import cases from './cases.json';
import { readHours } from './read-hours';

const timezone = 'America/New_York';

afterEach(() => vi.unstubAllEnvs());

// Written for this project in the manner of real member lists, and model-labelled.
it.each(cases)('$text', ({ text, notOpen = [], ...timesByState }) => {
  vi.stubEnv('TZ', timezone);
  const { schedule } = readHours(text);
  const stateAt = (time) =>
    openingAt({ timezone, rooms: schedule ? [schedule] : [] }, new Date(time).getTime()).state;
  for (const [state, times] of Object.entries(timesByState)) {
    expect(times.map(stateAt)).toEqual(times.map(() => state));
  }
  expect(notOpen.map(stateAt)).not.toContain('open');
});

it('answers any jumble of their words with hours or a reason', () => {
  const words = cases.flatMap(({ text }) => text.split(' '));
  const answers = fc.property(
    fc.array(fc.constantFrom(...words, '\n', '-', 'except'), { maxLength: 8 }),
    (jumble) => {
      const { schedule, unread } = readHours(jumble.join(' '));
      expect(schedule ?? unread).toBeTruthy();
    },
  );
  fc.assert(answers, { seed: 10, numRuns: 3000 });
});
