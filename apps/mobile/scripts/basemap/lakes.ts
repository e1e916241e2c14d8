import { pointFeature, type Feature, type Position } from './shapes';
import { keep, select } from './workbench';

/** In degrees: about 200 m. */
const VERGE = 0.002;

/**
 * Natural Earth draws narrow lakes too wide, which puts shore roads and their wineries in the water. Its
 * roads are truer, so each lake is cut along them, the slivers are dropped, and the cuts at bridges closed.
 */
export function trimmedToRoads(lakes: Feature[], roads: Feature[]): Feature[] {
  keep('lakes', lakes);
  keep('roads', roads);
  keep(
    'pieces',
    select(`
      SELECT fid + 0 AS lake, name, ST_Area(geom) AS whole, ST_Difference(
        ST_Buffer(geom, -MIN(${VERGE}, ST_Area(geom) / ST_Perimeter(geom) / 2), 4),
        COALESCE((
          SELECT ST_Union(ST_Buffer(roads.geom, ${VERGE}, 4))
          FROM rtree_roads_geom box JOIN roads ON roads.fid = box.id
          WHERE box.maxx > ST_MinX(lakes.geom) AND box.minx < ST_MaxX(lakes.geom)
            AND box.maxy > ST_MinY(lakes.geom) AND box.miny < ST_MaxY(lakes.geom)
        ), MakePoint(0, 0, 4326))
      ) AS geom FROM lakes`),
  );
  return select(`
    SELECT *, X(ST_PointOnSurface(geom)) AS lng, Y(ST_PointOnSurface(geom)) AS lat FROM (
      SELECT name, whole, ST_Buffer(ST_Buffer(ST_Union(geom), ${1.5 * VERGE}, 4), ${-1.5 * VERGE}, 4) AS geom
      FROM pieces WHERE ST_Area(geom) > whole / 12 OR ST_Area(ST_Buffer(geom, ${-4 * VERGE}, 2)) > 0
      GROUP BY lake
    )`);
}

/** Degrees clockwise that lay a name along a narrow lake near a point; 0 for a round lake. */
function labelAngle(lake: Feature, [lng, lat]: Position): number {
  const shore = (lake.geometry.coordinates as unknown[]).flat(Infinity) as number[];
  let [xx, yy, xy] = [0, 0, 0];
  for (let index = 0; index < shore.length; index += 2) {
    const x = (shore[index]! - lng) * Math.cos((lat * Math.PI) / 180);
    const y = lat - shore[index + 1]!;
    const weight = 1 / (x * x + y * y + 0.006) ** 2;
    xx += x * x * weight;
    yy += y * y * weight;
    xy += x * y * weight;
  }
  const narrow = Math.hypot(xx - yy, 2 * xy) / (xx + yy) > 0.55;
  return narrow ? Math.round((Math.atan2(2 * xy, xx - yy) * 90) / Math.PI) : 0;
}

export function lakeNames(lakes: Feature[]): Feature[] {
  return lakes.flatMap((lake) => {
    const { name, whole, lng, lat } = lake.properties;
    const at: Position = [Number(lng), Number(lat)];
    return name
      ? pointFeature(at, { name, rank: Number(whole) > 1 ? 5 : 8, angle: labelAngle(lake, at) })
      : [];
  });
}
