import { pathKm } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { chainsOf, edgeOf, isBackwards } from '../../src/roads/router/chains';
import { Network } from '../../src/roads/router/network';
import { roadAlong } from '../../src/roads/router/road';
import { simplified } from '../../src/roads/tiles/geometry';
import { withTidyJunctions } from './join';

const ONE_JUNCTION_KM = 1.5;
const TOLERANCE_KM = 0.4;
const SHORTEST_DEAD_END_KM = 30;

interface Highway {
  line: Point[];
  kmh: number;
}

function fromForkToFork(roads: Highway[]): (Highway & { deadEnd: boolean })[] {
  const keyed = roads.map(({ line, kmh }) =>
    roadAlong(line, { forwardKmh: kmh, backwardKmh: kmh, use: 'through', sealed: false }),
  );
  const keys = keyed.flatMap(({ from, to }) => [from, to]).sort((a, b) => a - b);
  const deadEnds = keys.filter((key, index) => key !== keys[index - 1] && key !== keys[index + 1]);
  const { ends, junctions } = new Network(deadEnds).add(keyed);
  return chainsOf(ends, junctions, deadEnds.length).map((steps) => {
    const parts = steps.map((step) => roads[edgeOf(step)]!);
    const whole = parts.flatMap(({ line }, index) => (isBackwards(steps[index]!) ? line.toReversed() : line));
    const line = simplified(whole, TOLERANCE_KM);
    const hours = parts.reduce((total, part) => total + pathKm(part.line) / part.kmh, 0);
    const deadEnd = Math.min(ends[steps[0]!]!, ends[steps.at(-1)! ^ 1]!) < deadEnds.length;
    return { line, kmh: Math.max(1, Math.round(pathKm(line) / hours)), deadEnd };
  });
}

/** The same roads in far fewer pieces: each interchange is one junction, and short dead ends are gone. */
export function overviewOf(roads: Highway[]): Highway[] {
  const chains = fromForkToFork(withTidyJunctions(fromForkToFork(roads), ONE_JUNCTION_KM));
  return fromForkToFork(
    chains.filter(({ line, deadEnd }) => !deadEnd || pathKm(line) >= SHORTEST_DEAD_END_KM),
  );
}
