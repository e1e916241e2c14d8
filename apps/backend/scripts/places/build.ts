// Builds data/places/districts.tsv from public-domain maps. See docs/places.md.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import inPolygon from 'point-in-polygon-hao';
import { DISTRICTS_FILE } from '../../src/geocoding/district';
import { outlinesIn, rowOf, type Outline } from './outlines';

const [avas, census, naturalEarth, moreLakes] = process.argv.slice(2);
if (!avas || !census || !naturalEarth || !moreLakes) {
  console.error(
    'Usage: build.ts AVAS_DIR counties-10m.json NATURAL_EARTH_DIR ne_10m_lakes_north_america.json',
  );
  process.exit(2);
}

/** In degrees: a winery within about 7 km of the water is by the lake. */
const LAKESIDE = 0.075;
/** Farther north lakes are countless, and vines are not. */
const LAST_VINES_LAT = 56;
const HALF_A_LAKE_NAME = /^Lake (.+)$|^(.+) Lake$/;

const provinces = (from: string, tolerance: number): Outline[] =>
  outlinesIn(join(naturalEarth, 'cultural/ne_10m_admin_1_states_provinces_lakes.shp'), {
    columns: 'name, name_en, iso_a2, gn_a1_code, fips',
    from: from.replace('provinces', 'ne_10m_admin_1_states_provinces_lakes'),
    tolerance,
  });
const usStates = provinces("provinces WHERE iso_a2 = 'US'", 0.003);
const states = [
  ...usStates,
  ...provinces("provinces WHERE name NOT NULL AND iso_a2 NOT IN ('US', 'AQ', '-1')", 0.02),
  // Natural Earth divides these countries more finely than a visitor to Tuscany would.
  ...provinces(
    `(SELECT region AS name, iso_a2, NULL AS gn_a1_code, NULL AS fips, ST_Union(geometry) AS geometry,
        CASE region WHEN 'Toscana' THEN 'Tuscany' WHEN 'Piemonte' THEN 'Piedmont' WHEN 'Lombardia' THEN 'Lombardy'
          WHEN 'Sardegna' THEN 'Sardinia' WHEN 'Sicily' THEN 'Sicilia' WHEN 'Apulia' THEN 'Puglia'
          WHEN 'Cataluña' THEN 'Catalonia' WHEN 'Bourgogne-Franche-Comté' THEN 'Burgundy' END AS name_en
      FROM provinces WHERE iso_a2 IN ('ES', 'FR', 'IT') GROUP BY iso_a2, region HAVING COUNT(*) > 1)`,
    0.02,
  ),
];

/** GeoNames' code, such as US.NY, where Natural Earth has it. */
function areaOf({ facts: { iso_a2, gn_a1_code } }: Outline): string {
  return gn_a1_code?.startsWith(`${iso_a2}.`) ? gn_a1_code : `${iso_a2}.`;
}

function wineRegionRows(file: string): string[] {
  const { name: layer = file.replace('.geojson', '') } = JSON.parse(readFileSync(join(avas!, file), 'utf8'));
  const selection = { columns: 'name, aka, state', from: `"${layer}" WHERE valid_end IS NULL` };
  return outlinesIn(join(avas!, file), { ...selection, tolerance: 0.002 }).map((outline) => {
    const { name, aka, state } = outline.facts;
    const areas = state!.split('|').map((written) => {
      const named = usStates.find(({ facts }) => facts.name === written.trim());
      return named ? areaOf(named) : `US.${written.trim()}`;
    });
    // Some other names are remarks.
    return rowOf('wineRegion', [name, /^[\w -]+$/.test(aka ?? '') && aka], areas, outline);
  });
}

/** Not Alaska's boroughs, nor the cities that the Census Bureau counts as counties. */
function countyRows(): string[] {
  const from = "counties WHERE id < '57' AND SUBSTR(id, 1, 2) NOT IN ('02', '11') AND SUBSTR(id, 3) < '510'";
  return outlinesIn(census!, { columns: 'id, name', from, tolerance: 0.002 }).map((outline) => {
    const { id, name } = outline.facts;
    const area = areaOf(usStates.find(({ facts }) => facts.fips === `US${id!.slice(0, 2)}`)!);
    return rowOf('county', [`${name} ${area === 'US.LA' ? 'Parish' : 'County'}`], [area], outline);
  });
}

function lakeRows(file: string, from: string): string[] {
  return outlinesIn(file, { columns: 'name', from, tolerance: 0.015, margin: LAKESIDE }).flatMap(
    (outline) => {
      if (outline.lat > LAST_VINES_LAT) return [];
      const shore = outline.rings.flat();
      const around = states.filter(({ lat, lng }) => Math.hypot(lat - outline.lat, lng - outline.lng) < 30);
      const areas = around.filter(({ rings }) => shore.some((point) => inPolygon(point, rings))).map(areaOf);
      // People say both "Lake Okanagan" and "Okanagan Lake".
      const name = outline.facts.name!;
      const turned = name.replace(HALF_A_LAKE_NAME, (_, after, before) =>
        after ? `${after} Lake` : `Lake ${before}`,
      );
      return rowOf(
        'lake',
        [name, turned, name.replace(/^La(go di|c de) /, 'Lake ')],
        [...new Set(areas)],
        outline,
      );
    },
  );
}

const rows = [
  ...readdirSync(avas)
    .filter((file) => file.endsWith('.geojson'))
    .flatMap(wineRegionRows),
  ...countyRows(),
  ...states.map((state) => rowOf('state', [state.facts.name, state.facts.name_en], [areaOf(state)], state)),
  ...lakeRows(join(naturalEarth, 'physical/ne_10m_lakes.shp'), 'ne_10m_lakes WHERE name NOT NULL'),
  // Its French and Spanish names have lost their accented letters.
  ...lakeRows(moreLakes, "ne_10m_lakes_north_america WHERE name LIKE '%Lake%'"),
];
writeFileSync(DISTRICTS_FILE, `${rows.sort().join('\n')}\n`);
