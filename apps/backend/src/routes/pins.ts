import { pinSetSchema } from '@winery-guide/schemas';
import { Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { readyPins } from '../catalog/pins';
import { acceptsGzip, JSON_HEADERS, reply } from '../middleware/reply';
import type { Routes } from './route';

export const pinRoutes: Routes = (route, { catalog }) => {
  route(
    'GET /pins',
    { summary: 'Every published winery, for the map', access: 'anyone', returns: pinSetSchema },
    async ({ context }) => {
      const { gzipped, etag } = await readyPins(catalog.current());
      const headers = { ...JSON_HEADERS, etag, 'cache-control': 'no-cache' };
      if (context.req.header('if-none-match')?.includes(etag)) return reply(null, 304, headers);
      return acceptsGzip(context)
        ? reply(gzipped, 200, { ...headers, 'content-encoding': 'gzip' })
        : reply(Readable.toWeb(createGunzip().end(gzipped)) as ReadableStream, 200, headers);
    },
  );
};
