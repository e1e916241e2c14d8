import { readFileSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { BUNDLED_DATA_DIR } from '../../paths';
import { overlap } from './box';
import type { Tile, TileData, TileLabel, TileSource } from './tile';

const INDEX_FILE = join(BUNDLED_DATA_DIR, 'roads/index.json.gz');
const TILES_FILE = join(BUNDLED_DATA_DIR, 'roads/tiles.bin');

type IndexEntry = TileLabel & { offset: number; bytes: number };

export function writeBundle(tiles: Tile[]): void {
  let end = 0;
  const index = tiles.map(({ data, ...label }): IndexEntry => {
    end += data.length;
    return { ...label, offset: end - data.length, bytes: data.length };
  });
  writeFileSync(INDEX_FILE, gzipSync(JSON.stringify(index), { level: 9 }));
  writeFileSync(TILES_FILE, Buffer.concat(tiles.map(({ data }) => data)));
}

/** Natural Earth's roads and shores, which ship with the server. */
export function openBundle(): TileSource {
  const entries: IndexEntry[] = JSON.parse(gunzipSync(readFileSync(INDEX_FILE)).toString());
  const index = entries.map((entry, position) => Object.assign(entry, { id: String(position) }));
  return {
    tilesIn: async (layer, box) => index.filter((entry) => entry.layer === layer && overlap(entry, box)),
    async read(ids) {
      const file = await open(TILES_FILE);
      const readOne = async (id: string): Promise<TileData> => {
        const { offset, bytes } = index[Number(id)]!;
        return { id, data: (await file.read(new Uint8Array(bytes), 0, bytes, offset)).buffer };
      };
      return Promise.all(ids.map(readOne)).finally(() => file.close());
    },
  };
}
