// Builds the browser's basemap from Natural Earth and GeoNames. See docs/maps.md.
import { basename, join } from 'node:path';
import { WORLD_ZOOM } from '../../src/components/map/browser/basemap';
import { lakeNames, trimmedToRoads } from './lakes';
import { rounded, type Feature } from './shapes';
import { towns } from './towns';
import { addLayer, addRankedLayer, keep, select, writeTiles } from './workbench';

const [naturalEarth, citiesFile, postalFile, output] = process.argv.slice(2);
if (!naturalEarth || !citiesFile || !postalFile || !output) {
  console.error('Usage: build.ts NATURAL_EARTH_DIR cities500.txt US.txt OUTPUT.pmtiles');
  process.exit(2);
}

const IN_US = 'MbrIntersects(geometry, BuildMbr(-125, 24, -66, 50))';

function read(shapefile: string, condition = '1', columns = 'geometry'): Feature[] {
  const sql = `SELECT ${columns} FROM ${basename(shapefile)} WHERE ${condition}`;
  return select(sql, join(naturalEarth!, `${shapefile}.shp`));
}

addLayer('ocean', read('physical/ne_110m_ocean'), 0, 1);
addLayer('ocean', read('physical/ne_10m_ocean'), 2, WORLD_ZOOM);
addLayer('countries', read('cultural/ne_10m_admin_0_boundary_lines_land'), 1, WORLD_ZOOM);

const states = (columns: string): Feature[] =>
  read('cultural/ne_10m_admin_1_states_provinces_lakes', "iso_a2 = 'US'", columns);
keep('states', states('name, geometry'));
const borders = select(`
  SELECT ST_LineMerge(CollectionExtract(ST_Intersection(ST_Boundary(a.geom), ST_Boundary(b.geom)), 2))
  FROM states a JOIN states b ON a.name < b.name AND MbrIntersects(a.geom, b.geom)`);
addLayer('states', borders, 2, WORLD_ZOOM);
addLayer('state_names', states('name, MakePoint(longitude, latitude, 4326)'), 3, WORLD_ZOOM);

const roads = rounded(
  read(
    'cultural/ne_10m_roads_north_america',
    "country = 'United States' AND type NOT IN ('Ferry', 'Trail')",
    `ST_SimplifyPreserveTopology(geometry, 0.0004) AS geometry,
     CASE WHEN class = 'Interstate' THEN 4 WHEN type IN ('Freeway', 'Tollway', 'Primary') THEN 6
       WHEN type = 'Secondary' THEN 7 ELSE 8 END AS rank,
     CASE WHEN class IN ('Interstate', 'Federal', 'State') THEN number END AS number`,
  ),
  2,
);
addRankedLayer('roads', roads);

const lakes = trimmedToRoads(rounded(read('physical/ne_10m_lakes', IN_US, 'name, geometry'), 3), roads);
const shapes = lakes.map((lake) => ({ ...lake, properties: {} }));
addLayer('lakes', read('physical/ne_50m_lakes'), 1, 4);
addLayer('lakes', [...shapes, ...read('physical/ne_10m_lakes', `NOT ${IN_US}`)], 5);
addRankedLayer('lake_names', lakeNames(lakes));

addLayer(
  'rivers',
  rounded(read('physical/ne_10m_rivers_lake_centerlines', `${IN_US} AND featurecla = 'River'`), 2),
  5,
);
addLayer('urban', rounded(read('cultural/ne_10m_urban_areas', IN_US), 2), 6);
addRankedLayer('towns', towns(citiesFile, postalFile));
writeTiles(output);
