import { decodeLine, distanceKm } from '@winery-guide/rules';
import { expect, test } from 'vitest';
import { at, extractFile, road } from '../testing/sketch';
import { featuresOf } from '../tiles/tile';
import { Extract } from './extract';
import { readExtract } from './read-extract';

async function layersOf(drawing) {
  const { tiles } = await readExtract(new Extract(extractFile(drawing), () => {}), [at(0, 0)]);
  return (layer) => tiles.filter((tile) => tile.layer === layer).flatMap(({ data }) => featuresOf(data));
}

function square(east, north, side, tags) {
  const corner = at(east, north);
  return {
    nodes: [corner, at(east + side, north), at(east + side, north + side), at(east, north + side), corner],
    tags,
  };
}

test('keeps streets close to a winery, and through roads farther out', async () => {
  const ways = [5, 50, 200].flatMap((km) =>
    ['residential', 'primary'].map((highway) => road([at(km, 0), at(km, 1)], { highway, name: `${km} km` })),
  );
  const layer = await layersOf({ ways });
  expect(layer('streets').map(({ name }) => name)).toEqual(['5 km']);
  expect(layer('highways').map(({ name }) => name)).toEqual(['5 km', '50 km']);
});

test('keeps houses and wineries, whether drawn as a point, a building or a courtyard', async () => {
  const address = (number) => ({ 'addr:housenumber': number, 'addr:street': 'Rue du Pressoir' });
  const layer = await layersOf({
    nodes: [at(0, 0, address('1')), at(60, 0, address('99'))],
    ways: [square(1, 1, 0.04, { ...address('2'), craft: 'winery', name: 'Château Fern' })],
    relations: [{ tags: address('3'), outer: [square(2, 2, 0.04)], inner: [square(2.01, 2.01, 0.02)] }],
  });
  expect(layer('houses').map(({ number, street }) => `${number} ${street}`)).toEqual(
    [1, 2, 3].map((number) => `${number} Rue du Pressoir`),
  );
  expect(layer('wineries')).toMatchObject([{ name: 'Château Fern' }]);
  expect(distanceKm(layer('wineries')[0], at(1.02, 1.02))).toBeLessThan(0.003);
});

test('joins the ways of a lake, whichever way each runs, and gives it its own island', async () => {
  const [a, b, c, d] = square(0, 0, 3).nodes;
  const outer = [{ nodes: [a, b, c] }, square(5, 0, 1), { nodes: [a, d, c] }];
  const layer = await layersOf({
    relations: [{ tags: { natural: 'water', name: 'Lac' }, outer, inner: [square(1, 1, 1)] }],
  });
  expect(layer('water').map(({ rings }) => rings.map(decodeLine))).toEqual([
    [[a, b, c, d, a], square(1, 1, 1).nodes],
    [square(5, 0, 1).nodes],
  ]);
});

test('keeps only the shore of the sea, and of a lake that the extract cuts', async () => {
  const layer = await layersOf({
    ways: [{ nodes: [at(0, 0), at(0, 5)], tags: { natural: 'coastline' } }],
    relations: [{ tags: { natural: 'water' }, outer: [{ nodes: [at(1, 0), at(2, 2), at(3, 0)] }] }],
  });
  expect(layer('water')).toEqual([]);
  expect(layer('shores').map(({ kind }) => kind)).toEqual(['coast', 'lake']);
});
