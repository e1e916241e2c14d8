import { pathKm } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { boxAround, boxOf } from '../../src/roads/tiles/box';
import { BoxIndex } from '../../src/roads/tiles/box-index';
import { between, crossing, cutAt, nearestOn, pointKey, type Foot } from '../../src/roads/tiles/geometry';

const WIDEST_GAP_KM = 0.25;
const ONE_JUNCTION_KM = 0.06;

interface Drawn {
  line: Point[];
}

const endsOf = ({ line }: Drawn): [Point, Point] => [line[0]!, line.at(-1)!];

/** Gathers ends that lie within `km` into one junction, and drops the scraps between them. */
export function withTidyJunctions<T extends Drawn>(roads: T[], km: number): T[] {
  const ends = new BoxIndex(roads.flatMap(endsOf), (end) => boxOf([end]));
  const junctions = new Map<number, Point>();
  for (const end of ends.items) {
    if (junctions.has(pointKey(end))) continue;
    for (const key of ends.within(boxAround(end, km)).map(pointKey))
      if (!junctions.has(key)) junctions.set(key, end);
  }
  return roads.flatMap((road) => {
    const [first, last] = endsOf(road).map((end) => junctions.get(pointKey(end))!);
    const line = [first!, ...road.line.slice(1, -1), last!];
    return first === last && pathKm(line) < 8 * km ? [] : { ...road, line };
  });
}

/**
 * Natural Earth's roads are drawn to be looked at, and many stop just short of the road that they meet.
 * This carries each loose end on to that road, and cuts all roads where they meet or cross.
 */
export function joinRoads<T extends Drawn>(roads: T[]): T[] {
  const segments = roads.flatMap((road, order) =>
    road.line.slice(1).map((b, index) => ({ road, order, index, a: road.line[index]!, b })),
  );
  const nearby = new BoxIndex(segments, ({ a, b }) => boxOf([a, b]));
  const cuts = new Map<T, Foot[]>(roads.map((road) => [road, []]));

  for (const one of segments)
    for (const other of nearby.within(boxOf([one.a, one.b]))) {
      const share = other.order > one.order ? crossing(one.a, one.b, other.a, other.b) : undefined;
      if (share === undefined) continue;
      const point = between(one.a, one.b, share);
      for (const { road, index, a, b } of [one, other])
        cuts.get(road)!.push({ point, along: index + nearestOn([a, b], point).along });
    }

  const ends = roads.flatMap((road) => endsOf(road).map((end) => ({ road, end })));
  const meeting = new Map<number, number>();
  for (const { end } of ends) meeting.set(pointKey(end), (meeting.get(pointKey(end)) ?? 0) + 1);
  const gaps = ends
    .filter(({ end }) => meeting.get(pointKey(end)) === 1)
    .flatMap(({ road, end }) => {
      const [foot] = nearby
        .within(boxAround(end, WIDEST_GAP_KM))
        .filter((segment) => segment.road !== road)
        .map((segment) => ({ ...segment, ...nearestOn([segment.a, segment.b], end) }))
        .sort((a, b) => a.km - b.km);
      if (!foot || foot.km > WIDEST_GAP_KM) return [];
      cuts.get(foot.road)!.push({ point: foot.point, along: foot.index + foot.along });
      return { ...road, line: [end, foot.point] };
    });

  const pieces = roads.flatMap((road) =>
    cutAt(road.line, cuts.get(road)!).map((line) => ({ ...road, line })),
  );
  return withTidyJunctions([...pieces, ...gaps], ONE_JUNCTION_KM);
}
