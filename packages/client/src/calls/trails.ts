import type { Page, Trail, TrailInput, TrailListing, TrailQuery } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface TrailCalls {
  /** An administrator also gets drafts, and stops that visitors cannot see. */
  list(query?: TrailQuery): Promise<Page<TrailListing>>;
  get(id: string): Promise<Trail>;
  create(input: TrailInput): Promise<Trail>;
  update(id: string, input: TrailInput): Promise<Trail>;
  remove(id: string): Promise<void>;
  setStopNote(id: string, wineryId: string, offeringNote: string): Promise<Trail>;
}

export const trailCalls = (send: Send): TrailCalls => ({
  list: (params) => send('GET', '/trails', { params }),
  get: (id) => send('GET', path`/trails/${id}`),
  create: (data) => send('POST', '/trails', { data }),
  update: (id, data) => send('PUT', path`/trails/${id}`, { data }),
  remove: (id) => send('DELETE', path`/trails/${id}`),
  setStopNote: (id, wineryId, offeringNote) =>
    send('PUT', path`/trails/${id}/stops/${wineryId}`, { data: { offeringNote } }),
});
