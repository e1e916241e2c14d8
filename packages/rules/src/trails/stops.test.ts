import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keepUnseenStops, visibleTrails } from './stops';

const trail = (status, ...statuses) => ({
  status,
  stops: statuses.map((wineryStatus, index) => ({
    wineryId: 'abcd'[index],
    order: index + 1,
    winery: { status: wineryStatus },
  })),
});

describe('visitors', () => {
  it('see published stops, numbered without gaps', () => {
    const [shown] = visibleTrails([trail('published', 'hidden', 'published', 'draft', 'published')]);
    expect(shown.stops).toMatchObject([
      { wineryId: 'b', order: 1 },
      { wineryId: 'd', order: 2 },
    ]);
  });

  it('see no draft, and no trail without a visible stop', () => {
    expect(
      visibleTrails([trail('draft', 'published'), trail('published', 'hidden'), trail('published')]),
    ).toEqual([]);
  });
});

describe('an edit', () => {
  // A letter is a stop; a capital is one that visitors cannot see.
  const stops = (letters) => [...letters].map((wineryId) => ({ wineryId }));
  const merge = (stored, edited) =>
    keepUnseenStops(stops(stored), stops(edited), ({ wineryId }) => wineryId < 'a')
      .map(({ wineryId }) => wineryId)
      .join('');

  it.each([
    ['aXb', 'ab', 'aXb'],
    ['XYab', 'ab', 'XYab'],
    ['aXb', 'ba', 'baX'],
    ['abXc', 'ac', 'aXc'],
    ['aXb', 'Xab', 'Xab'],
    ['aXb', '', 'X'],
  ])('of %s to %j stores %s', (stored, edited, merged) => expect(merge(stored, edited)).toBe(merged));

  it('keeps its own order, and every unseen stop once', () => {
    const property = fc.property(
      fc.shuffledSubarray([...'abcdeXYZ']),
      fc.shuffledSubarray([...'abcdef']),
      (stored, edited) => {
        const merged = [...merge(stored, edited)];
        expect(merged.filter((id) => id >= 'a')).toEqual(edited);
        expect(merged.filter((id) => id < 'a').sort()).toEqual(stored.filter((id) => id < 'a').sort());
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
