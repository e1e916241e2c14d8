import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import type { Progress } from '../../import/progress';

export type Tags = Partial<Record<string, string>>;

export interface Elements {
  node: { type: 'node'; id: number; tags?: Tags; lat: number; lon: number };
  way: { type: 'way'; id: number; tags?: Tags; refs: number[] };
  relation: {
    type: 'relation';
    id: number;
    tags?: Tags;
    members: { type: string; ref: number; role: string }[];
  };
}
type Element = Elements[keyof Elements];
type Visitors = { [Type in keyof Elements]?: (element: Elements[Type]) => void };

const MEGABYTE = 1024 * 1024;
const SIGNATURE = 'OSMHeader';
const SIGNATURE_WITHIN_BYTES = 64;

/** An `.osm.pbf` file, which is read several times over and never held whole. */
export class Extract {
  private readonly file: string;
  readonly progress: Progress;
  /** What each block proved to hold, so that a later pass can skip it. */
  private readonly contents: Set<keyof Elements>[] = [];

  constructor(file: string, progress: Progress) {
    this.file = file;
    this.progress = progress;
  }

  async visit(stage: string, visitors: Visitors): Promise<void> {
    const parser = new OSMTransform({ writeRaw: true });
    let index = 0;
    for await (const block of this.blocks(stage, parser)) {
      const types = (this.contents[index++] ??= new Set());
      if (types.size > 0 && ![...types].some((type) => visitors[type])) continue;
      for (const element of this.unlessDamaged(() => parse(inflateSync(block), parser) as Element[])) {
        types.add(element.type);
        visitors[element.type]?.(element as never);
      }
    }
  }

  // The parser throws where a stream should emit, so it is fed by hand and not piped.
  private async *blocks(stage: string, parser: OSMTransform): AsyncGenerator<Buffer> {
    const found = await stat(this.file).catch(() => undefined);
    if (!found?.isFile()) throw new Error(`There is no file at ${this.file}.`);
    if (found.size === 0) throw new Error(`${this.file} is empty.`);

    let megabytes = 0;
    for await (const chunk of createReadStream(this.file, { highWaterMark: MEGABYTE })) {
      if (megabytes === 0 && !chunk.subarray(0, SIGNATURE_WITHIN_BYTES).includes(SIGNATURE))
        throw new Error(`${this.file} is not an OpenStreetMap extract in the .osm.pbf format.`);
      this.unlessDamaged(() => parser.write(chunk));
      for (let block; (block = this.unlessDamaged(() => parser.read()));)
        if (Buffer.isBuffer(block)) yield block;
      this.progress(`${stage}, MB`, ++megabytes, Math.ceil(found.size / MEGABYTE));
    }
    await parser
      .end()
      .toArray()
      .catch((cause: unknown) => {
        throw new Error(`${this.file} is cut short. Download it again.`, { cause });
      });
  }

  private unlessDamaged<T>(read: () => T): T {
    try {
      return read();
    } catch (cause) {
      throw new Error(`${this.file} is damaged, or is not compressed with zlib. Download it again.`, {
        cause,
      });
    }
  }
}
