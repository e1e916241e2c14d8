import { geocodeResultSchema, nearestTownSchema, pointSchema, requiredText } from '@winery-guide/schemas';
import * as z from 'zod';
import { found } from '../refusal';
import type { Routes } from './route';

export const placeRoutes: Routes = (route, { catalog, geocoder }) => {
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
      return { town: place.winery.town, lat: place.lat, lng: place.lng, distanceKm: km };
    },
  );
};
