import { describe, expect, it } from 'vitest';
import { sectionSchemas } from './sections';
import { faults, week } from './testing/faults';

const { rooms, wines, events, offers, food } = sectionSchemas;

describe('a wine’s ABV', () => {
  const abvFault = (abv) => faults(wines, { name: 'Riesling', type: 'white', abv }).abv;

  it('may be any tenth from 0.5 to 25', () => {
    const tenths = Array.from({ length: 246 }, (_, index) => (index + 5) / 10);
    expect(tenths.filter(abvFault)).toEqual([]);
  });

  it.each([
    [0.4, 'ABV must be between 0.5 and 25'],
    [40, 'ABV must be between 0.5 and 25'],
    [13.55, 'Use one decimal, such as 13.5'],
    [NaN, 'Enter the alcohol content'],
  ])('may not be %d', (abv, message) => expect(abvFault(abv)).toBe(message));
});

describe('an event', () => {
  const event = { title: 'Supper', timezone: 'America/New_York', startsAt: '2027-01-09T18:00:00-05:00' };

  it('ends after it starts, whatever offsets the two are written in', () => {
    expect(faults(events, { ...event, endsAt: '2027-01-09T17:00:00-08:00' })).toEqual({});
    expect(faults(events, { ...event, endsAt: '2027-01-09T23:00:00Z' })).toEqual({
      endsAt: 'The end must come after the start',
    });
  });

  it('needs a real zone, and times that say which instant they mean', () => {
    expect(
      Object.keys(faults(events, { ...event, timezone: 'Seneca', endsAt: '2027-01-19T20:00:00' })),
    ).toEqual(['endsAt', 'timezone']);
  });
});

it('an offer may last one day, but not less', () => {
  const offer = { title: 'Half price', validFrom: '2027-01-09' };
  expect(faults(offers, { ...offer, validTo: '2027-01-09' })).toEqual({});
  expect(Object.keys(faults(offers, { ...offer, validTo: '2027-01-08' }))).toEqual(['validTo']);
});

it('a room’s currency is a code, and dollars unless given', () => {
  const room = { name: 'Bar', hours: week() };
  expect(rooms.parse(room)).toEqual({ ...room, closedDates: [], currency: 'USD' });
  expect(rooms.parse({ ...room, currency: ' eur ' }).currency).toBe('EUR');
  expect(Object.keys(faults(rooms, { ...room, currency: '$' }))).toEqual(['currency']);
});

it.each([-1, 12.5])('a price may not be %d cents', (priceCents) => {
  expect(Object.keys(faults(food, { name: 'Soup', priceCents }))).toEqual(['priceCents']);
});

it('a record cannot set its own id, winery or hiding', () => {
  expect(food.parse({ name: 'Soup', id: 'x', wineryId: 'y', hidden: false })).toEqual({
    name: 'Soup',
    category: '',
  });
});
