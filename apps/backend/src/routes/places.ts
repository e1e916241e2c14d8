import {
  geocodeQuerySchema,
  geocodeResultSchema,
  nearestTownSchema,
  pageOf,
  placeSuggestionSchema,
  pointSchema,
  suggestionQuerySchema,
} from '@winery-guide/schemas';
import { found } from '../refusal';
import type { Routes } from './route';

export const placeRoutes: Routes = (route, { catalog, geocoder }) => {
  route(
    'POST /geocode',
    {
      summary: 'Find a town, postal code, wine region, county, state, lake or address',
      access: 'anyone',
      limited: true,
      query: geocodeQuerySchema,
      returns: geocodeResultSchema,
    },
    async ({ query }) => found(await geocoder.findPlace(query.q), 'Place'),
  );

  route(
    'GET /places',
    {
      summary: 'Suggest places for what is typed so far, or the guide’s main towns',
      access: 'anyone',
      query: suggestionQuerySchema,
      returns: pageOf(placeSuggestionSchema),
    },
    async ({ query }) => ({ items: await geocoder.suggest(query.q) }),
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
