import {
  geocodeResultSchema,
  nearestTownSchema,
  pinSetSchema,
  pointSchema,
  requiredText,
} from '@winery-guide/schemas';
import * as z from 'zod';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { readyPins } from '../catalog/pins';
import { acceptsGzip, JSON_HEADERS, reply } from '../middleware/reply';
import { found } from '../refusal';
import type { Routes } from './route';

export const placeRoutes: Routes = (route, { catalog, geocoder }) => {
  route(
    'GET /pins',
    { summary: 'Every published winery, for the map', access: 'anyone', returns: pinSetSchema },
    async ({ context }) => {
      const { gzipped, etag } = await readyPins(catalog.current());
      const headers = { ...JSON_HEADERS, etag, 'cache-control': 'no-cache' };
      if (context.req.header('if-none-match')?.includes(etag)) return reply(null, 304, headers);
      return acceptsGzip(context)
        ? reply(gzipped, 200, { ...headers, 'content-encoding': 'gzip' })
        : reply(await promisify(gunzip)(gzipped), 200, headers);
    },
  );

  route(
    'POST /geocode',
    {
      summary: 'Find a town, postal code or address',
      access: 'anyone',
      limited: true,
      query: z.object({ q: requiredText(350) }),
      returns: geocodeResultSchema,
    },
    async ({ query }) => found(await geocoder.findPlace(query.q, catalog.published.nearestWineryKm), 'Place'),
  );

  route(
    'GET /nearest-town',
    {
      summary: 'Where the closest published winery is, however far',
      access: 'anyone',
      query: pointSchema,
      returns: nearestTownSchema,
    },
    ({ query }) => {
      const { place, km } = found(catalog.current().closestTo(query), 'Winery');
      return { town: place.town, lat: place.lat, lng: place.lng, distanceKm: km };
    },
  );
};
