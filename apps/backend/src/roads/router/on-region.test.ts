import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Extract } from '../region/extract';
import { readExtract } from '../region/read-extract';
import { at, extractFile, road, YATES_EXTRACT } from '../testing/sketch';
import yates from '../testing/yates.pairs.json';
import { overlap } from '../tiles/box';
import { openBundle } from '../tiles/bundle';
import { Atlas } from './atlas';
import { findDrives } from './router';

const bundle = new Atlas(openBundle());

async function drivesOn(file, stops, pairs) {
  const { tiles } = await readExtract(new Extract(file, () => {}), stops);
  const stored = tiles.map((tile) => ({ ...tile, id: randomUUID(), regionId: file }));
  const region = new Atlas({
    tilesIn: async (layer, box) => stored.filter((tile) => tile.layer === layer && overlap(tile, box)),
    read: async (ids) => stored.filter(({ id }) => ids.includes(id)),
  });
  return (await findDrives({ stops, pairs, withLines: false }, bundle, region)).drives;
}

const [west, east] = [at(0, 0), at(2, 0)];
const detour = road([west, at(0, 2), at(2, 2), east]);
const thereAndBack = (ways, stops = [west, east]) =>
  drivesOn(extractFile({ ways }), stops, [
    [0, 1],
    [1, 0],
  ]);
const kmOn = async (ways, stops) => (await thereAndBack(ways, stops)).map(({ km }) => Math.round(km));

test.each([
  [{}, [2, 2]],
  [{ oneway: 'yes' }, [2, 6]],
  [{ oneway: '-1' }, [6, 2]],
  [{ junction: 'roundabout' }, [2, 6]],
  [{ highway: 'motorway' }, [2, 6]],
  [{ access: 'private' }, [6, 6]],
  [{ motor_vehicle: 'agricultural;forestry', name: 'Farm Lane' }, [6, 6]],
  [{ access: 'no', motorcar: 'yes' }, [2, 2]],
  [{ access: 'destination', maxspeed: '50' }, [6, 6]],
  [{ highway: 'track', name: 'Vineyard Track' }, [6, 6]],
  [{ highway: 'footway' }, [6, 6]],
  [{ highway: 'constructor' }, [6, 6]],
  [{ maxspeed: '15' }, [6, 6]],
  [{ maxspeed: '15 mph' }, [2, 2]],
  [{ maxspeed: 'FR:rural' }, [2, 2]],
  [{ 'maxspeed:backward': '10' }, [2, 6]],
])('takes or leaves a short road tagged %j', async (tags, km) => {
  expect(await kmOn([detour, road([west, east], tags)])).toEqual(km);
});

test.each([
  [{ barrier: 'bollard' }, [6, 6]],
  [{ barrier: 'gate', access: 'private' }, [6, 6]],
  [{ barrier: 'cattle_grid' }, [2, 2]],
])('heeds a node tagged %j', async (tags, km) => {
  expect(await kmOn([detour, road([west, at(1, 0, tags), east])])).toEqual(km);
});

test('goes round the block to a stop that lies back along a one-way street', async () => {
  expect(await kmOn([detour, road([west, east], { oneway: 'yes' })], [at(0.5, 0), at(1.5, 0)])).toEqual([
    1, 7,
  ]);
});

test('joins a stop to no tunnel, and to no road that leads nowhere', async () => {
  const nodes = [west, ...[0, 0.5, 1, 1.5, 2].map((km) => at(km, 2)), east];
  const streets = nodes.slice(1).map((node, index) => road([nodes[index], node]));
  const lures = [road([east, at(0, -0.21)], { tunnel: 'yes' }), road([at(0, -0.2), at(-0.1, -0.2)])];
  expect(await kmOn([...streets, ...lures], [at(0, -0.2), east])).toEqual([6, 6]);
});

test('joins a stop to a road on its own bank, though one over the water is nearer', async () => {
  const corner = at(0.05, -1);
  const lake = {
    nodes: [corner, at(0.1, -1), at(0.1, 1.9), at(0.05, 1.9), corner],
    tags: { natural: 'water' },
  };
  const shoreRoad = road([west, at(0, 2), at(0.6, 2), at(0.6, 0)]);
  expect(await kmOn([shoreRoad, lake], [west, at(0.15, 0)])).toEqual([5, 5]);
});

test('joins a stop to a road a kilometre off only where roads lie all round it', async () => {
  const ways = [detour, road([west, east])];
  expect((await thereAndBack(ways, [west, at(1, 1)]))[0].kind).toBe('road');
  expect((await thereAndBack(ways, [west, at(3, 1)]))[0].kind).toBe('estimate');
});

test("guesses at nothing where the region's streets do not join", async () => {
  const [drive] = await thereAndBack([road([west, at(0, 2)]), road([east, at(2, 2)])]);
  expect(drive).toEqual({ kind: 'noDrive', minutes: null, km: null });
});

test('goes round the lake to a stop on a shore that the extract lacks', async () => {
  const stops = [
    { lat: 42.59, lng: -76.95 },
    { lat: 42.59, lng: -76.875 },
  ];
  expect((await drivesOn(YATES_EXTRACT, stops, [[0, 1]]))[0].minutes).toBeGreaterThan(35);
});

test("Yates County's drives are within two minutes of Valhalla's", async () => {
  const drives = await drivesOn(
    YATES_EXTRACT,
    yates.points,
    yates.pairs.map(({ from, to }) => [from, to]),
  );
  const errors = drives.map(({ minutes }, index) =>
    Math.abs((minutes ?? Infinity) - yates.pairs[index].minutes),
  );
  expect(Math.max(...errors)).toBeLessThan(2);
});
