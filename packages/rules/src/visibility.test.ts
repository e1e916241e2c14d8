import { expect, it } from 'vitest';
import { NEW_YORK } from './testing/content';
import { asVisitorsSeeIt, isCurrentOffer, summarize } from './visibility';

// Still 6 January in New York.
const NOW = Date.parse('2027-01-07T03:00:00Z');
const LISTS = ['rooms', 'wines', 'clubs', 'events', 'food', 'activities', 'offers'];
const CURRENT = {
  startsAt: '2027-01-09T18:00:00Z',
  endsAt: '2027-01-09T20:00:00Z',
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};

const winery = (content) => ({
  timezone: NEW_YORK,
  photoIds: [],
  ...Object.fromEntries(LISTS.map((list) => [list, []])),
  ...content,
});

it.each(LISTS)('leaves hidden %s out', (list) => {
  const shown = { ...CURRENT, id: 'shown' };
  expect(asVisitorsSeeIt(winery({ [list]: [{ ...CURRENT, hidden: true }, shown] }), NOW)[list]).toEqual([
    shown,
  ]);
});

it('leaves no trace of a hidden photo', () => {
  expect(asVisitorsSeeIt(winery({ photoIds: ['a', 'b'], hiddenPhotoIds: ['a'] }), NOW)).toEqual(
    winery({ photoIds: ['b'] }),
  );
});

it('shows events until they end, soonest first, and leaves the given list alone', () => {
  const underWay = { startsAt: '2027-01-06T21:00:00-05:00', endsAt: '2027-01-06T22:01:00-05:00' };
  const justEnded = { ...underWay, endsAt: '2027-01-06T22:00:00-05:00' };
  const events = Object.freeze([CURRENT, justEnded, underWay]);
  expect(asVisitorsSeeIt(winery({ events }), NOW).events).toEqual([underWay, CURRENT]);
});

it.each([
  ['2027-01-06', '2027-01-06', true],
  ['2027-01-01', '2027-01-05', false],
  ['2027-01-07', '2027-01-09', false],
])('judges an offer from %s to %s by the winery’s date', (validFrom, validTo, current) => {
  expect(isCurrentOffer({ validFrom, validTo }, NEW_YORK, NOW)).toBe(current);
});

it('summarizes only what visitors see', () => {
  const content = winery({
    wines: [{ name: 'Riesling' }, { name: 'Riesling' }, { name: 'Secret', hidden: true }],
    food: [{ name: 'Soup', hidden: true }],
    events: [CURRENT, { startsAt: '2026-01-01T00:00:00Z', endsAt: '2026-01-02T00:00:00Z' }],
  });
  expect(summarize(content, NOW)).toMatchObject({
    wineNames: ['Riesling'],
    hasFood: false,
    eventTimes: [{ startsAt: CURRENT.startsAt, endsAt: CURRENT.endsAt }],
  });
});
