import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openGeocoder } from '.';

const ADDRESS = { address: '12 Lake Road', town: 'Hector', postalCode: '14841' };
// In the shape of the jsonv2 replies that Nominatim's manual documents.
const HOUSE = {
  place_id: 1,
  osm_type: 'way',
  osm_id: 2,
  lat: '42.5123',
  lon: '-76.8765',
  category: 'place',
  type: 'house',
  place_rank: 30,
  display_name: '12, Lake Road, Hector, Schuyler County, New York, 14841, United States',
  address: { house_number: '12', road: 'Lake Road', hamlet: 'Hector', country_code: 'us' },
  boundingbox: ['42.5122', '42.5124', '-76.8766', '-76.8764'],
};
const FROM_GAZETTEER = { label: 'Hector, NY', precision: 'town' };

const json = (body) => (response) =>
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(body));

async function withNominatim(reply, options = {}) {
  const asked = [];
  const server = createServer((request, response) => {
    asked.push(new URL(request.url, 'http://localhost'));
    reply(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.close().closeAllConnections();
  });
  const nominatimUrl = `http://127.0.0.1:${server.address().port}/nominatim/`;
  return { asked, geocoder: openGeocoder({ nominatimUrl, ...options }) };
}

it('puts the pin on the house', async () => {
  const { asked, geocoder } = await withNominatim(json([HOUSE]));
  const door = { lat: 42.5123, lng: -76.8765, precision: 'address' };
  expect(await geocoder.findAddress(ADDRESS)).toMatchObject({ ...door, town: 'Hector' });
  expect(await geocoder.findPlace('12 Lake Road, Hector, NY')).toMatchObject(door);
  expect(asked[0].pathname).toBe('/nominatim/search');
  expect(Object.fromEntries(asked[0].searchParams)).toMatchObject({
    q: '12 Lake Road, Hector, 14841',
    format: 'jsonv2',
  });
});

it('keeps a pin on the street approximate', async () => {
  const { geocoder } = await withNominatim(json([{ ...HOUSE, place_rank: 26 }]));
  expect(await geocoder.findAddress(ADDRESS)).toMatchObject({ lat: 42.5123, precision: 'street' });
});

it('is asked about a town only when the gazetteer lacks it', async () => {
  const { asked, geocoder } = await withNominatim(json([{ ...HOUSE, place_rank: 20 }]));
  await geocoder.findPlace('Hector, NY 14841');
  expect(asked).toEqual([]);
  expect(await geocoder.findPlace('Xyzzy Corners')).toMatchObject({ lat: 42.5123 });
});

it.each([
  ['no match', json([])],
  ['only a state', json([{ ...HOUSE, place_rank: 8 }])],
  ['a house in another state', json([{ ...HOUSE, lat: '38.5', lon: '-122.4' }])],
  ['an error', (response) => response.writeHead(503).end()],
  ['a web page', (response) => response.end('<html>')],
  ['a point off the globe', json([{ ...HOUSE, lat: '142' }])],
])('falls back to the gazetteer on %s', async (_, reply) => {
  const { geocoder } = await withNominatim(reply);
  expect(await geocoder.findAddress(ADDRESS)).toMatchObject(FROM_GAZETTEER);
});

it.each([
  ['never answers', () => {}],
  ['stalls halfway', (response) => response.write('[')],
])('gives up on one that %s, and does not wait for it again', async (_, reply) => {
  const onNominatimFailure = vi.fn();
  const { geocoder } = await withNominatim(reply, { nominatimTimeoutMs: 100, onNominatimFailure });
  expect(await geocoder.findAddress(ADDRESS)).toMatchObject(FROM_GAZETTEER);
  expect(await geocoder.findAddress(ADDRESS)).toMatchObject(FROM_GAZETTEER);
  expect(onNominatimFailure).toHaveBeenCalledOnce();
});
