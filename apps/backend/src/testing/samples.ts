import { everyDay, WATKINS_GLEN } from '@winery-guide/client/testing';
import type { NewWinery } from '../database/winery-rows';

const timezone = 'America/New_York';

/** One record for each section, current for as long as anyone will run these tests. */
export const RECORDS = {
  rooms: {
    name: 'Barn',
    hours: everyDay('10:00', '17:00'),
    closedDates: [],
    feeCents: 1500,
    currency: 'USD',
  },
  wines: { name: 'Dry Rosé', type: 'rosé' as const, characteristics: ['dry'], abv: 12.5, description: '' },
  clubs: { name: 'Case Club', benefits: ['Free tastings'], priceNote: '' },
  events: {
    title: 'Harvest',
    startsAt: '2090-10-01T16:00:00Z',
    endsAt: '2090-10-01T20:00:00Z',
    timezone,
    description: '',
  },
  food: { name: 'Cheese board', priceCents: 1800, category: 'Boards' },
  activities: { name: 'Cellar tour', description: '' },
  offers: { title: 'Two for one', terms: '', validFrom: '2020-01-01', validTo: '2090-01-01' },
};

export const EVERY_SECTION = Object.fromEntries(
  Object.entries(RECORDS).map(([section, record]) => [section, [record]]),
) as { [S in keyof typeof RECORDS]: (typeof RECORDS)[S][] };

export function sampleWinery(given: Partial<NewWinery> = {}): NewWinery {
  const profile = {
    name: 'Test Cellars',
    description: '',
    address: '',
    town: 'Watkins Glen',
    postalCode: '',
    tags: [],
  };
  return { ...profile, ...WATKINS_GLEN, approximate: false, timezone, status: 'published', ...given };
}
