import { pinSetSchema } from '@winery-guide/schemas';
import { expect, it } from 'vitest';
import { packPins, unpackPins } from './pins';
import { NEW_YORK, roomOpen } from './testing/content';

const summary = (id, rooms) => ({
  id,
  name: `Winery ${id}`,
  address: '1 Lake Road',
  town: 'Hector',
  postalCode: '14841',
  lat: 42.5,
  lng: -76.87,
  approximate: false,
  timezone: NEW_YORK,
  phone: '607-555-0101',
  tags: ['dog friendly'],
  status: 'published',
  wineNames: ['Dry Riesling'],
  wineTypes: ['white'],
  hasFood: true,
  eventTimes: [],
  rooms: rooms.map((room, index) => ({
    ...room,
    id: `${id}${index}`,
    wineryId: id,
    name: `Room ${id}${index}`,
    feeCents: 500 * index,
    currency: 'USD',
    updatedAt: '2027-01-01T00:00:00.000Z',
  })),
});

const DAYTIME = roomOpen('10:00', '17:00');
const EVENING = roomOpen('18:00', '02:00', { closedDates: ['2027-06-05'] });
const WINERIES = [
  summary('a', [DAYTIME]),
  summary('b', [EVENING, DAYTIME]),
  summary('c', [DAYTIME]),
  summary('d', []),
];

it('gives back the summaries that were packed', () => {
  expect(unpackPins(pinSetSchema.parse(packPins(WINERIES)))).toEqual(WINERIES);
});

it('writes equal hours once, where a pin’s number alone finds them', () => {
  const { items, schedules } = packPins(WINERIES);
  expect(items.map(({ schedule }) => schedule)).toEqual([0, 1, 0, 2]);
  expect(schedules).toEqual([[DAYTIME], [EVENING, DAYTIME], []]);
});
