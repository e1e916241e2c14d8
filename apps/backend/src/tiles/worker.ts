// The thread that draws map tiles, one at a time.
import { createBirpc } from 'birpc';
import { LRUCache } from 'lru-cache';
import { parentPort } from 'node:worker_threads';
import type { TileSource } from '../roads/tiles/tile';
import { drawTile } from './draw-tile';
import { atZoom, type TileId } from './frame';
import { survey, SURVEY_ZOOM, type Survey } from './survey';

const surveys = new LRUCache<string, Survey, TileId>({
  max: 16,
  fetchMethod: (_key, _stale, { context }) => survey(source, context),
});

async function draw(tile: TileId, version: string): Promise<Uint8Array> {
  const around: Survey[] = [];
  for (const square of atZoom(tile, SURVEY_ZOOM))
    around.push(await surveys.forceFetch(`${version}/${square.x}/${square.y}`, { context: square }));
  return drawTile(source, tile, around);
}

const tiler = { draw };
export type Tiler = typeof tiler;

const source: TileSource = createBirpc<TileSource, Tiler>(tiler, {
  post: (message) => parentPort!.postMessage(message),
  on: (listener) => parentPort!.on('message', listener),
});
