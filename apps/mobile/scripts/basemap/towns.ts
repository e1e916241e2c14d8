import { readFileSync } from 'node:fs';
import { pointFeature, type Feature, type Position } from './shapes';

/** The least population of each rank. A town first shows at the zoom that is its rank. */
const RANKS = [
  [3, 1_000_000],
  [4, 300_000],
  [5, 100_000],
  [6, 25_000],
  [7, 2_500],
  [8, 0],
] as const;
const LARGE_ABROAD = 500_000;
/** GeoNames' codes for a quarter of a city and for places that are no more. */
const NOT_TOWNS = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];

function rowsOf(file: string): string[][] {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => line.split('\t'));
}

function town(name: string, at: Position, population: number): Feature {
  const [rank] = RANKS.find(([, least]) => population >= least)!;
  return pointFeature(at, { name, rank, order: -Math.round(Math.log2(population + 1) * 2) });
}

/** US towns and the world's large cities, largest first, and then hamlets known only by their postal code. */
export function towns(citiesFile: string, postalFile: string): Feature[] {
  const cities = rowsOf(citiesFile)
    .filter((row) => (row[8] === 'US' || Number(row[14]) >= LARGE_ABROAD) && !NOT_TOWNS.includes(row[7]!))
    .sort((a, b) => Number(b[14]) - Number(a[14]));
  const key = (name = '', state = ''): string =>
    `${name
      .toLowerCase()
      .replace(/^saint /, 'st')
      .replace(/ city$|[^a-z]/g, '')} ${state}`;
  const known = new Set(cities.map((row) => key(row[1], row[10])));
  const hamlets = rowsOf(postalFile).filter(([, , name, , state]) => {
    const isNew = Boolean(state) && !known.has(key(name, state));
    known.add(key(name, state));
    return isNew;
  });
  return [
    ...cities.map((row) => town(row[1]!, [Number(row[5]), Number(row[4])], Number(row[14]))),
    ...hamlets.map((row) => town(row[2]!, [Number(row[10]), Number(row[9])], 0)),
  ];
}
