import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';
import inPolygon from 'point-in-polygon-hao';
import { expect, test } from 'vitest';
import { addRegion } from '../commands/region';
import { addWineries } from '../database/winery-rows';
import { at, extractFile, road } from '../roads/testing/sketch';
import { guideForTest } from '../testing/fixture';
import { sampleWinery } from '../testing/samples';

const ZOOMS = [7, 8, 10, 12];

function square(west, south, side) {
  const first = at(west, south);
  return [first, at(west + side, south), at(west + side, south + side), at(west, south + side), first];
}
const RING_ROAD = road(square(0, 0, 12));
const coast = (nodes) => ({ nodes, tags: { natural: 'coastline' } });
const POND = { nodes: square(1, 1, 0.5), tags: { natural: 'water' } };

async function guideWith(drawing) {
  const guide = await guideForTest();
  const { lat, lng } = at(1, 0);
  await addWineries(guide.services, [sampleWinery({ lat, lng })]);
  if (drawing) await addRegion(guide.services, extractFile(drawing));
  return guide;
}

function tileOver({ lat, lng }, z) {
  const south = 0.5 - Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  return [z, Math.floor((lng / 360 + 0.5) * 2 ** z), Math.floor(south * 2 ** z)];
}

async function featuresAt(guide, point, zoom) {
  const [z, x, y] = tileOver(point, zoom);
  const reply = await guide.call(`GET /tiles/${z}/${x}/${y}`);
  const { layers } = new VectorTile(new Pbf(await reply.arrayBuffer()));
  return Object.values(layers).flatMap((layer) =>
    Array.from(layer, (_, index) => ({ layer: layer.name, ...layer.feature(index).toGeoJSON(x, y, z) })),
  );
}

/** What the map shows at a place: the region's water or land, or else the basemap. */
async function groundAt(guide, point, zoom) {
  const holds = ({ type, coordinates }) =>
    (type === 'Polygon' ? [coordinates] : coordinates).some((rings) =>
      inPolygon([point.lng, point.lat], rings),
    );
  const features = await featuresAt(guide, point, zoom);
  const has = (name) => features.some(({ layer, geometry }) => layer === name && holds(geometry));
  return has('water') ? 'water' : has('cover') ? 'land' : 'basemap';
}
const groundsAt = (guide, zoom, ...points) =>
  Promise.all(points.map((point) => groundAt(guide, point, zoom)));

test('a running server draws a region once it is stored, and again once it is replaced', async () => {
  const guide = await guideWith();
  const index = async () => (await guide.call('GET /tiles')).json();
  const tile = (version) => guide.call(`GET /tiles/${tileOver(at(1, 0), 12).join('/')}?version=${version}`);
  const streets = async (zoom) =>
    (await featuresAt(guide, at(1, 0), zoom))
      .filter(({ layer }) => layer === 'streets')
      .map(({ properties }) => properties);
  const before = await index();
  expect(before.regions).toEqual([]);
  expect((await tile(before.version)).status).toBe(204);

  const junction = at(1, 0);
  const village = (name) => ({
    ways: [
      road([at(0.5, 0), junction, at(1.5, 0)], { highway: 'primary', name, ref: 'D 1;D 2' }),
      road([junction, at(1, 0.2)], { highway: 'residential', name: 'Rue du Château' }),
    ],
  });
  await addRegion(guide.services, extractFile(village('Old Road')));
  expect(await streets(12)).toEqual([
    { rank: 1, name: 'Old Road', number: 'D 1 · D 2' },
    { rank: 5, name: 'Rue du Château' },
  ]);
  expect(await streets(8)).toEqual([{ rank: 1 }]);

  await addRegion(guide.services, extractFile(village('New Road')));
  expect((await streets(12))[0].name).toBe('New Road');
  const after = await index();
  expect(after.regions).toMatchObject([{ hasWater: false }]);
  expect((await tile(after.version)).headers.get('cache-control')).toContain('immutable');
  expect((await tile(before.version)).headers.get('cache-control')).toContain('no-store');
});

test('the basemap gives way within the streets, to a lake with its island, and stays beyond them', async () => {
  const lake = {
    tags: { natural: 'water' },
    outer: [{ nodes: square(3, 3, 5) }],
    inner: [{ nodes: square(5, 5, 2) }],
  };
  const guide = await guideWith({ ways: [RING_ROAD], relations: [lake] });
  for (const zoom of ZOOMS)
    expect(await groundsAt(guide, zoom, at(4, 4), at(6, 6), at(11.2, 6), at(12.1, 6))).toEqual([
      'water',
      'land',
      'land',
      'basemap',
    ]);
});

test('a lake of thousands of points keeps its shape', async () => {
  const nodes = Array.from({ length: 4500 }, (_, step) => (step / 4500) * 2 * Math.PI).map((angle) =>
    at(6 + 5 * Math.cos(angle), 6 + 5 * Math.sin(angle)),
  );
  const guide = await guideWith({
    ways: [RING_ROAD, { nodes: [...nodes, nodes[0]], tags: { natural: 'water' } }],
  });
  const grounds = await groundsAt(guide, 12, at(6, 6), at(6, 1.01), at(6, 0.99), at(1.01, 6), at(0.99, 6));
  expect(grounds).toEqual(['water', 'water', 'land', 'water', 'land']);
});

test('the sea lies to the right of a coastline that closes no outline', async () => {
  const mainland = coast([at(13, -5), at(13, 5), at(15, 5.5), at(13, 6), at(13, 17)]);
  const guide = await guideWith({ ways: [RING_ROAD, mainland, coast(square(14, 9, 1.5))] });
  for (const zoom of ZOOMS)
    expect(
      await groundsAt(guide, zoom, at(12.5, 2), at(14, 2), at(15.6, 5.6), at(14.7, 9.7), at(25, 2)),
    ).toEqual(['land', 'water', 'water', 'land', 'basemap']);
  expect(await groundsAt(guide, 12, at(12.99, 2), at(13.01, 2), at(14.8, 5.5))).toEqual([
    'land',
    'water',
    'land',
  ]);
});

test('no sea is drawn past the end of a coastline', async () => {
  const guide = await guideWith({ ways: [RING_ROAD, coast([at(13, -5), at(13, 5)])] });
  expect(await groundsAt(guide, 10, at(14, 3), at(14, 8))).toEqual(['water', 'basemap']);
});

test('a lake that the extract cuts is left to the basemap', async () => {
  const cut = { tags: { natural: 'water' }, outer: [{ nodes: [at(5, 14), at(5, 4), at(6, 4), at(6, 14)] }] };
  const guide = await guideWith({ ways: [RING_ROAD, POND], relations: [cut] });
  expect(await groundsAt(guide, 11, at(5.5, 8), at(10, 8))).toEqual(['basemap', 'land']);
});

test('an address that names no tile is refused', async () => {
  const guide = await guideForTest();
  for (const place of ['0/0/0', '13/1/1', '8/256/0', '8/-1/0', '8/1.5/0', '8/1e1/0', 'z/x/y'])
    expect((await guide.call(`GET /tiles/${place}`)).status, place).toBe(404);
});
