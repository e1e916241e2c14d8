import { favoriteSchema, pageOf } from '@winery-guide/schemas';
import { addFavorite, listFavorites, removeFavorite } from '../controllers/favorites';
import type { Routes } from './route';

export const favoriteRoutes: Routes = (route, services) => {
  route(
    'GET /favorites',
    { summary: "The caller's favourites, newest first", access: 'signedIn', returns: pageOf(favoriteSchema) },
    ({ caller }) => listFavorites(services, caller.id),
  );

  route(
    'PUT /favorites/{wineryId}',
    { summary: 'Add a favourite', access: 'signedIn', returns: favoriteSchema },
    ({ caller, params }) => addFavorite(services, caller.id, params.wineryId),
  );

  route(
    'DELETE /favorites/{wineryId}',
    { summary: 'Remove a favourite', access: 'signedIn' },
    ({ caller, params }) => removeFavorite(services, caller.id, params.wineryId),
  );
};
