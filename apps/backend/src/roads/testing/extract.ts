import type { Point } from '@winery-guide/schemas';
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { Tags } from '../region/extract';

/** Ways that name the same object share that node. */
export type DrawnNode = Point & { tags?: Tags };

export interface DrawnWay {
  nodes: DrawnNode[];
  tags?: Tags;
}

export interface Drawing {
  /** Those that are on no way. */
  nodes?: DrawnNode[];
  ways?: DrawnWay[];
  /** Multipolygons. Their ways need not be among `ways`. */
  relations?: { tags: Tags; outer: DrawnWay[]; inner?: DrawnWay[] }[];
}

// Field numbers are those of https://wiki.openstreetmap.org/wiki/PBF_Format.
const ELEMENTS_A_BLOCK = 8000;

function message(write: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  write(pbf);
  return pbf.finish();
}

function fileBlock(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.of(0, 0, 0, header.length), header, blob]);
}

type TextIndex = (text: string | undefined) => number;

function dataBlocks<T>(elements: T[], write: (group: Pbf, batch: T[], indexOf: TextIndex) => void): Buffer[] {
  return Array.from({ length: Math.ceil(elements.length / ELEMENTS_A_BLOCK) }, (_, block) => {
    const batch = elements.slice(block * ELEMENTS_A_BLOCK, (block + 1) * ELEMENTS_A_BLOCK);
    const texts = new Map([['', 0]]);
    const indexOf: TextIndex = (text = '') => texts.get(text) ?? texts.set(text, texts.size).size - 1;
    const group = message((pbf) => write(pbf, batch, indexOf));
    const table = message((pbf) => texts.forEach((_, text) => pbf.writeStringField(1, text)));
    return fileBlock(
      'OSMData',
      message((pbf) => {
        pbf.writeBytesField(1, table);
        pbf.writeBytesField(2, group);
      }),
    );
  });
}

const deltas = (values: number[]): number[] => values.map((value, index) => value - (values[index - 1] ?? 0));

function writeHead(pbf: Pbf, id: number, tags: Tags = {}, indexOf: TextIndex): void {
  pbf.writeVarintField(1, id);
  pbf.writePackedVarint(2, Object.keys(tags).map(indexOf));
  pbf.writePackedVarint(3, Object.values(tags).map(indexOf));
}

/** The bytes of an `.osm.pbf` file. A large one is given as many drawings, which share no nodes. */
export function extractOf(drawings: Iterable<Drawing>): Buffer {
  const blocks = { nodes: [] as Buffer[], ways: [] as Buffer[], relations: [] as Buffer[] };
  let lastId = 0;
  for (const { nodes: lone = [], ways: given = [], relations = [] } of drawings) {
    const ways = [
      ...new Set([...given, ...relations.flatMap(({ outer, inner = [] }) => [...outer, ...inner])]),
    ];
    const nodes = [...new Set([...lone, ...ways.flatMap((way) => way.nodes)])];
    const ids = new Map<object, number>(
      [...nodes, ...ways, ...relations].map((element) => [element, ++lastId]),
    );
    const idsOf = (elements: object[]): number[] => deltas(elements.map((element) => ids.get(element)!));

    blocks.nodes.push(
      ...dataBlocks(nodes, (group, batch, indexOf) => {
        const dense = message((pbf) => {
          pbf.writePackedSVarint(1, idsOf(batch));
          pbf.writePackedSVarint(8, deltas(batch.map(({ lat }) => Math.round(lat * 1e7))));
          pbf.writePackedSVarint(9, deltas(batch.map(({ lng }) => Math.round(lng * 1e7))));
          pbf.writePackedVarint(
            10,
            batch.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(indexOf), 0]),
          );
        });
        group.writeBytesField(2, dense);
      }),
    );
    blocks.ways.push(
      ...dataBlocks(ways, (group, batch, indexOf) => {
        const writeWay = (way: DrawnWay, pbf: Pbf): void => {
          writeHead(pbf, ids.get(way)!, way.tags, indexOf);
          pbf.writePackedSVarint(8, idsOf(way.nodes));
        };
        for (const way of batch) group.writeMessage(3, writeWay, way);
      }),
    );
    blocks.relations.push(
      ...dataBlocks(relations, (group, batch, indexOf) => {
        const writeRelation = (relation: (typeof batch)[number], pbf: Pbf): void => {
          const { tags, outer, inner = [] } = relation;
          const members = [...outer, ...inner];
          writeHead(pbf, ids.get(relation)!, { type: 'multipolygon', ...tags }, indexOf);
          pbf.writePackedVarint(
            8,
            members.map((way) => indexOf(outer.includes(way) ? 'outer' : 'inner')),
          );
          pbf.writePackedSVarint(9, idsOf(members));
          pbf.writePackedVarint(10, Array(members.length).fill(1));
        };
        for (const relation of batch) group.writeMessage(4, writeRelation, relation);
      }),
    );
  }
  const header = message((pbf) =>
    ['OsmSchema-V0.6', 'DenseNodes'].forEach((needed) => pbf.writeStringField(4, needed)),
  );
  return Buffer.concat([fileBlock('OSMHeader', header), ...Object.values(blocks).flat()]);
}
