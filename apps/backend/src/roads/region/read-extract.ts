import { encodeLine } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import { boxOf } from '../tiles/box';
import { addShore } from '../tiles/shore-runs';
import type { Tile } from '../tiles/tile';
import { TileMaker } from '../tiles/tile-maker';
import type { Elements, Extract } from './extract';
import { Footprint } from './footprint';
import { NodeList, type MapNode, type NodeTable } from './node-table';
import { addPlace, isPlace } from './place-tags';
import { stopsCars, type StreetWay } from './street-tags';
import { betweenJunctions } from './streets';
import { Survey } from './survey';
import { addWater } from './water';

const CELL_DEGREES = 0.25;

export interface Region {
  tiles: Tile[];
  footprint: Footprint;
}

interface Chosen {
  /** Not yet placed. */
  nodes: NodeTable;
  lakes: Elements['relation'][];
  /** The nodes of each way of those lakes. */
  shores: Map<number, number[]>;
}

/** Two opposite corners place a building well enough. */
const cornersOf = (refs: number[]): number[] => [refs[0]!, refs[(refs.length - 1) >> 1]!];

function centreOf(points: Point[]): Point {
  const { south, west, north, east } = boxOf(points);
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

async function chooseWays(extract: Extract, survey: Survey): Promise<Chosen> {
  const list = new NodeList();
  const lakeWays = new Set(survey.lakes.flatMap(({ members }) => members.map(({ ref }) => ref)));
  const nearWays = new Set<number>();
  const refsByWay = new Map<number, number[]>();
  await extract.visit('Choosing roads and shores', {
    way: (way) => {
      const { street, place, pond, coast } = survey.usesOf(way);
      if (street || pond || coast) list.add(way.refs, Boolean(street));
      else if (place) list.add(cornersOf(way.refs), false);
      if (!lakeWays.has(way.id)) return;
      refsByWay.set(way.id, way.refs);
      if (survey.mayBeNear(way)) nearWays.add(way.id);
    },
  });

  const lakes = survey.lakes.filter(({ members }) => members.some(({ ref }) => nearWays.has(ref)));
  const shores = new Map(
    lakes.flatMap(({ members }) => members.map(({ ref }) => [ref, refsByWay.get(ref) ?? []])),
  );
  for (const refs of shores.values()) list.add(refs, false);
  return { nodes: list.toTable(), lakes, shores };
}

function addLakes(tiles: TileMaker, { nodes, lakes, shores }: Chosen): void {
  for (const refs of shores.values()) for (const run of nodes.runsOf(refs)) addShore(tiles, 'lake', run);
  for (const { tags, members } of lakes) {
    const linesOf = (inner: boolean): Point[][] =>
      members
        .filter(({ role }) => (role === 'inner') === inner)
        .flatMap(({ ref }) => nodes.runsOf(shores.get(ref)!));
    addWater(tiles, tags?.name, linesOf(false), linesOf(true));
  }
}

/** The streets, houses, wineries and water of an extract that lie around some wineries. */
export async function readExtract(extract: Extract, wineries: readonly Point[]): Promise<Region> {
  const survey = new Survey(wineries);
  await survey.read(extract);
  const chosen = await chooseWays(extract, survey);
  const { nodes } = chosen;
  const tiles = new TileMaker(CELL_DEGREES);
  const footprint = new Footprint();

  function addStreet({ layer, street }: StreetWay, runs: MapNode[][]): void {
    for (const piece of runs.flatMap(betweenJunctions)) {
      if (survey.keeps(layer, piece)) tiles.add(layer, { ...street, line: encodeLine(piece) }, piece);
      for (const point of piece) if (survey.close.has(point)) footprint.add(point);
    }
  }

  await extract.visit('Reading positions', {
    node: ({ id, tags, lat, lon }) => {
      const point = { lat, lng: lon };
      nodes.place(id, point, tags !== undefined && stopsCars(tags));
      if (tags && isPlace(tags) && survey.close.has(point)) addPlace(tiles, tags, point);
    },
  });
  await extract.visit('Drawing streets', {
    way: (way) => {
      const { street, place, pond, coast } = survey.usesOf(way);
      const runs = street || pond || coast ? nodes.runsOf(way.refs) : [];
      if (street) addStreet(street, runs);
      if (pond) addWater(tiles, way.tags?.name, runs, []);
      if (pond || coast) for (const run of runs) addShore(tiles, coast ? 'coast' : 'lake', run);
      if (!place) return;
      const centre = centreOf(nodes.runsOf(cornersOf(way.refs)).flat());
      if (survey.close.has(centre)) addPlace(tiles, place, centre);
    },
  });
  addLakes(tiles, chosen);
  return { tiles: tiles.tiles((done, total) => extract.progress('Packing squares', done, total)), footprint };
}
