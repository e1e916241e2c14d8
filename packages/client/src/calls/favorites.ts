import type { Favorite, Page } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface FavoriteCalls {
  list(): Promise<Page<Favorite>>;
  add(wineryId: string): Promise<Favorite>;
  remove(wineryId: string): Promise<void>;
}

export const favoriteCalls = (send: Send): FavoriteCalls => ({
  list: () => send('GET', '/favorites'),
  add: (wineryId) => send('PUT', path`/favorites/${wineryId}`),
  remove: (wineryId) => send('DELETE', path`/favorites/${wineryId}`),
});
