import type { Point } from '@winery-guide/schemas';
import type { StreetLayer } from '../tiles/features';
import type { Elements, Extract, Tags } from './extract';
import { isPlace } from './place-tags';
import { streetOf, type StreetWay } from './street-tags';
import { Surroundings } from './surroundings';
import { isWater } from './water';

/** Streets and houses are kept this far from a winery, since its pin may be no more than its town's. */
export const CLOSE_KM = 20;
/** Through roads and large waters are kept far enough to drive round a long lake. */
const WIDE_KM = 75;
const [WIDE, CLOSE] = [1, 2];
const NEARNESS: Record<StreetLayer, number> = { highways: WIDE, roads: WIDE, streets: CLOSE, lanes: CLOSE };

// Nodes with neighbouring ids mostly lie together, so one byte speaks for a run of them.
const IDS_A_RUN = 256;
const RUNS = 2 ** 26;
const runOf = (nodeId: number): number => Math.floor(Math.abs(nodeId) / IDS_A_RUN) % RUNS;

/** What a way is kept as. One way may be several things. */
export interface Uses {
  street: StreetWay | undefined;
  place: Tags | undefined;
  pond: boolean;
  coast: boolean;
}

/** What a first pass learns of an extract: enough to tell which ways may lie near the wineries. */
export class Survey {
  readonly close: Surroundings;
  /** Waters that are drawn as several ways. */
  readonly lakes: Elements['relation'][] = [];
  private readonly wide: Surroundings;
  private readonly runs = new Uint8Array(RUNS);
  /** The tags of buildings that are drawn as several ways, by the id of their outline. */
  private readonly outlines = new Map<number, Tags>();

  constructor(wineries: readonly Point[]) {
    this.close = new Surroundings(wineries, CLOSE_KM);
    this.wide = new Surroundings(wineries, WIDE_KM);
  }

  read(extract: Extract): Promise<void> {
    return extract.visit('Looking around the wineries', {
      node: ({ id, lat, lon }) => {
        this.runs[runOf(id)] = Math.max(this.runs[runOf(id)]!, this.nearnessOf({ lat, lng: lon }));
      },
      relation: (relation) => {
        const { tags } = relation;
        if (tags?.type !== 'multipolygon') return;
        const members = relation.members.filter(({ type }) => type === 'way');
        const outline = members.find(({ role }) => role !== 'inner');
        if (isWater(tags)) this.lakes.push({ ...relation, members });
        else if (outline && isPlace(tags)) this.outlines.set(outline.ref, tags);
      },
    });
  }

  mayBeNear({ refs }: Elements['way'], nearness = WIDE): boolean {
    return refs.some((id) => this.runs[runOf(id)]! >= nearness);
  }

  keeps(layer: StreetLayer, line: readonly Point[]): boolean {
    return line.some((point) => this.nearnessOf(point) >= NEARNESS[layer]);
  }

  usesOf(way: Elements['way']): Uses {
    const { id, tags = {} } = way;
    const near = this.mayBeNear(way);
    const close = this.mayBeNear(way, CLOSE);
    const street = near ? streetOf(tags) : undefined;
    const place = isPlace(tags) ? tags : this.outlines.get(id);
    return {
      street: street && this.mayBeNear(way, NEARNESS[street.layer]) ? street : undefined,
      place: close ? place : undefined,
      pond: isWater(tags) && (tags.name ? near : close),
      coast: near && tags.natural === 'coastline',
    };
  }

  private nearnessOf(point: Point): number {
    if (!this.wide.has(point)) return 0;
    return this.close.has(point) ? CLOSE : WIDE;
  }
}
