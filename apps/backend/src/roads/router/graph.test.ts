import { lineAt, pathKm } from '@winery-guide/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at } from '../testing/sketch';
import { RoadGraph } from './graph';
import { driveOn } from './job';
import { doorKeys, Network } from './network';
import { doorways } from './overland';
import { roadAlong } from './road';

const PLACES = Array.from({ length: 25 }, (_, index) =>
  at(index % 5, Math.floor(index / 5) + (index % 5) ** 2 / 7),
);
const place = fc.nat(PLACES.length - 1);
const kmh = fc.constantFrom(0, 30, 60, 60);

function quickestByExhaustion(edges) {
  const minutes = PLACES.map((from) => PLACES.map((to) => (from === to ? 0 : Infinity)));
  for (const [a, b, forward, backward] of edges.filter(([from, to]) => from !== to)) {
    const km = pathKm([PLACES[a], PLACES[b]]);
    minutes[a][b] = Math.min(minutes[a][b], (km / forward) * 60);
    minutes[b][a] = Math.min(minutes[b][a], (km / backward) * 60);
  }
  for (const via of PLACES.keys())
    for (const row of minutes)
      for (const to of PLACES.keys()) row[to] = Math.min(row[to], row[via] + minutes[via][to]);
  return minutes;
}

test('every drive is the quickest there is, and its line is as long as it says', () => {
  const someEdges = fc.array(fc.tuple(place, place, kmh, kmh), { maxLength: 90, size: 'max' });
  const someStops = fc.uniqueArray(place, { minLength: 2, maxLength: 6 });
  const holds = (edges, stopPlaces) => {
    const stops = stopPlaces.map((index) => PLACES[index]);
    const roads = edges.map(([a, b, forwardKmh, backwardKmh]) =>
      roadAlong([PLACES[a], PLACES[b]], { forwardKmh, backwardKmh, use: 'through' }),
    );
    const doors = stops.flatMap((point, stop) => doorways(stop, [point, point]));
    const legs = stops.flatMap((_, from) => stops.map((_, to) => ({ from, to })));
    const lines = { stretches: [], trees: stops.map(() => []) };
    driveOn({ stops, lines }, new RoadGraph(new Network(doorKeys(stops.length)).add(roads).add(doors)), legs);

    const quickest = quickestByExhaustion(edges);
    for (const { from, to, drive } of legs) {
      expect(drive?.minutes ?? Infinity).toBeCloseTo(quickest[stopPlaces[from]][stopPlaces[to]]);
      if (!drive) continue;
      const line = lineAt(lines, stops, from, to);
      expect([line[0], line.at(-1)]).toEqual([stops[from], stops[to]]);
      expect(pathKm(line)).toBeCloseTo(drive.km, 1);
    }
  };
  fc.assert(fc.property(someEdges, someStops, holds), { seed: 12, numRuns: 300 });
});
