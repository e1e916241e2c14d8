export type Position = [lng: number, lat: number];

export interface Feature {
  type: 'Feature';
  properties: Record<string, string | number | null>;
  geometry: { type: string; coordinates: unknown };
}

export function pointFeature(coordinates: Position, properties: Feature['properties']): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

/** About 400 m. A corner is cut no deeper, so that long straight edges stay where they are. */
const DEEPEST_CUT = 0.004;

/** One round of Chaikin's corner cutting. An open line keeps its ends, so roads still meet. */
function cutCorners(path: Position[]): Position[] {
  const [first, last] = [path[0]!, path.at(-1)!];
  const cut = path.slice(1).flatMap(([x, y], index): Position[] => {
    const [fromX, fromY] = path[index]!;
    const share = Math.min(0.25, DEEPEST_CUT / Math.hypot(x - fromX, y - fromY));
    return [share, 1 - share].map((part) => [fromX + (x - fromX) * part, fromY + (y - fromY) * part]);
  });
  const closed = first[0] === last[0] && first[1] === last[1];
  return closed ? [...cut, cut[0]!] : [first, ...cut.slice(1, -1), last];
}

function roundPaths(coordinates: unknown[], rounds: number): unknown[] {
  if (typeof (coordinates[0] as unknown[])[0] !== 'number') {
    return coordinates.map((part) => roundPaths(part as unknown[], rounds));
  }
  return rounds === 0 ? coordinates : roundPaths(cutCorners(coordinates as Position[]), rounds - 1);
}

/** Natural Earth is drawn for a far smaller scale than a day's drive, where its corners would show. */
export function rounded(features: Feature[], rounds: number): Feature[] {
  return features.map((feature) => ({
    ...feature,
    geometry: {
      ...feature.geometry,
      coordinates: roundPaths(feature.geometry.coordinates as unknown[], rounds),
    },
  }));
}
