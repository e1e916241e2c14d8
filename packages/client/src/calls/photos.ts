import type { Photo } from '@winery-guide/schemas';
import { apiRoot, bearerHeaders, type Connection, type Send } from '../transport';
import { hiding, path } from './path';

export interface PhotoCalls {
  upload(base64Jpeg: string): Promise<Photo>;
  /** Where an image view loads a photo from, with the caller's sign-in. */
  source(id: string): { uri: string; headers?: Record<string, string> };
  setHidden(id: string, hidden: boolean): Promise<void>;
}

export const photoCalls = (send: Send, connection: Connection): PhotoCalls => ({
  upload: (data) => send('POST', '/photos', { data: { data } }),
  source: (id) => ({
    uri: apiRoot(connection.serverUrl) + path`/photos/${id}`,
    headers: bearerHeaders(connection.token()),
  }),
  setHidden: (id, hidden) => send('POST', path`/photos/${id}/${hiding(hidden)}`),
});
