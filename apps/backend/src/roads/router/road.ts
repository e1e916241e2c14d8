import { pathKm } from '@winery-guide/rules/distance';
import { decodeLine } from '@winery-guide/rules/drives/line';
import type { Point } from '@winery-guide/schemas';
import { boxOf } from '../tiles/box';
import { BoxIndex } from '../tiles/box-index';
import type { Street } from '../tiles/features';
import { pointKey } from '../tiles/geometry';

interface Going {
  forwardKmh: number;
  backwardKmh: number;
  /** The last two stand in for roads that the map lacks. */
  use: 'through' | 'local' | 'overland' | 'lastResort';
  sealed: boolean;
}

export interface Road extends Going {
  /** Keys of its ends. */
  from: number;
  to: number;
  km: number;
  /** Left encoded until it is needed, which for most roads is never. */
  line: string | Point[];
}

export function roadAlong(points: Point[], going: Going, line: Road['line'] = points): Road {
  const { forwardKmh, backwardKmh, use, sealed } = going;
  const [from, to] = [pointKey(points[0]!), pointKey(points.at(-1)!)];
  return { from, to, km: pathKm(points), line, forwardKmh, backwardKmh, use, sealed };
}

export function kmhAlong(road: Road, backwards: boolean): number {
  return backwards ? road.backwardKmh : road.forwardKmh;
}

export function lineOf({ line }: Road): Point[] {
  return typeof line === 'string' ? decodeLine(line) : line;
}

export function indexRoads(streets: Street[]): BoxIndex<Road> {
  const lines = streets.map(({ line }) => decodeLine(line));
  const roads = streets.map(
    ({ kmh: [forwardKmh, backwardKmh], noThroughTraffic, sealed = false, line }, index) =>
      roadAlong(
        lines[index]!,
        { forwardKmh, backwardKmh, sealed, use: noThroughTraffic ? 'local' : 'through' },
        line,
      ),
  );
  return new BoxIndex(roads, (_, index) => boxOf(lines[index]!));
}
