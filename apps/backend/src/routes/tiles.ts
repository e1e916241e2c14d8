import { tileIndexSchema, tileQuerySchema } from '@winery-guide/schemas';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { acceptsGzip, reply } from '../middleware/reply';
import { notFound } from '../refusal';
import { MAX_ZOOM, MIN_ZOOM, type TileId } from '../tiles/frame';
import type { Routes } from './route';

const VECTOR_TILE = 'application/vnd.mapbox-vector-tile';
const FOR_GOOD = { 'cache-control': 'public, max-age=31536000, immutable' };

function tileNamed(params: Record<keyof TileId, string>): TileId {
  const whole = (text: string, least: number, most: number): number => {
    if (!/^\d+$/.test(text) || Number(text) < least || Number(text) > most) throw notFound('Tile');
    return Number(text);
  };
  const z = whole(params.z, MIN_ZOOM, MAX_ZOOM);
  return { z, x: whole(params.x, 0, 2 ** z - 1), y: whole(params.y, 0, 2 ** z - 1) };
}

export const tileRoutes: Routes = (route, { tiles }) => {
  route(
    'GET /tiles',
    { summary: 'Where the map has streets, and at which zooms', access: 'open', returns: tileIndexSchema },
    () => tiles.index(),
  );

  route(
    'GET /tiles/{z}/{x}/{y}',
    {
      summary:
        'A vector tile of streets and water, © OpenStreetMap contributors, or 204 where there are none',
      access: 'open',
      query: tileQuerySchema,
      returns: VECTOR_TILE,
    },
    async ({ params, query, context }) => {
      const tile = tileNamed(params);
      const index = await tiles.index();
      const gzipped = Buffer.from(await tiles.tile(tile, index));
      const caching = query.version === index.version ? FOR_GOOD : undefined;
      if (gzipped.length === 0) return reply(null, 204, caching);
      const headers = { 'content-type': VECTOR_TILE, vary: 'accept-encoding', ...caching };
      return acceptsGzip(context)
        ? reply(gzipped, 200, { ...headers, 'content-encoding': 'gzip' })
        : reply(await promisify(gunzip)(gzipped), 200, headers);
    },
  );
};
