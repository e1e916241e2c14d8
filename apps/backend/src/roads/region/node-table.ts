import type { Point } from '@winery-guide/schemas';

/** An encoded polyline's precision: about a metre. */
const UNITS_A_DEGREE = 1e5;
const [FOUND, JUNCTION, BARRIER] = [1, 2, 4];

export interface MapNode extends Point {
  junction: boolean;
  barrier: boolean;
}

export function toTheMetre({ lat, lng }: Point): Point {
  return {
    lat: Math.round(lat * UNITS_A_DEGREE) / UNITS_A_DEGREE,
    lng: Math.round(lng * UNITS_A_DEGREE) / UNITS_A_DEGREE,
  };
}

/** Gathers the nodes that the kept ways name. A state has tens of millions, which only typed arrays hold. */
export class NodeList {
  /** Twice the id, plus one where a street names it. */
  private mentions = new Float64Array(1024);
  private length = 0;

  add(ids: readonly number[], onStreet: boolean): void {
    if (this.length + ids.length > this.mentions.length) {
      const larger = new Float64Array(Math.ceil((this.length + ids.length) * 1.5));
      larger.set(this.mentions);
      this.mentions = larger;
    }
    for (const id of ids) this.mentions[this.length++] = id * 2 + Number(onStreet);
  }

  /** Uses up the list, whose memory the table takes over. */
  toTable(): NodeTable {
    const mentions = this.mentions.subarray(0, this.length).sort();
    const flags = new Uint8Array(this.length);
    let count = 0;
    let previous = NaN;
    for (const mention of mentions) {
      const id = Math.floor(mention / 2);
      if (id !== Math.floor(previous / 2)) mentions[count++] = id;
      else if (mention === previous && mention !== id * 2) flags[count - 1] = JUNCTION;
      previous = mention;
    }
    return new NodeTable(mentions.subarray(0, count), flags);
  }
}

export class NodeTable {
  private readonly ids: Float64Array;
  private readonly flags: Uint8Array;
  private readonly positions: Int32Array;

  constructor(sortedIds: Float64Array, flags: Uint8Array) {
    this.ids = sortedIds;
    this.flags = flags;
    this.positions = new Int32Array(sortedIds.length * 2);
  }

  /** Ignores a node that no kept way names. */
  place(id: number, { lat, lng }: Point, barrier: boolean): void {
    const index = this.indexOf(id);
    if (index < 0) return;
    this.positions[index * 2] = Math.round(lat * UNITS_A_DEGREE);
    this.positions[index * 2 + 1] = Math.round(lng * UNITS_A_DEGREE);
    this.flags[index]! |= barrier ? FOUND | BARRIER : FOUND;
  }

  /** A way's nodes, in several runs where the extract's edge has cut some out. */
  runsOf(ids: readonly number[]): MapNode[][] {
    const runs: MapNode[][] = [[]];
    for (const id of ids) {
      const node = this.get(id);
      if (node) runs.at(-1)!.push(node);
      else runs.push([]);
    }
    return runs.filter((run) => run.length > 0);
  }

  private get(id: number): MapNode | undefined {
    const index = this.indexOf(id);
    const flags = this.flags[index] ?? 0;
    if (!(flags & FOUND)) return undefined;
    return {
      lat: this.positions[index * 2]! / UNITS_A_DEGREE,
      lng: this.positions[index * 2 + 1]! / UNITS_A_DEGREE,
      junction: Boolean(flags & JUNCTION),
      barrier: Boolean(flags & BARRIER),
    };
  }

  private indexOf(id: number): number {
    let low = 0;
    for (let high = this.ids.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (this.ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return this.ids[low] === id ? low : -1;
  }
}
