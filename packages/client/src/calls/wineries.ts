import { coarsePoint } from '@winery-guide/rules';
import type {
  BulkPublish,
  ManagedCounts,
  ManagedQuery,
  ManagedWinery,
  Page,
  PhotoPlacing,
  PinSet,
  Winery,
  WineryDetail,
  WineryInput,
  WineryListing,
  WineryQuery,
} from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export type StatusChange = 'publish' | 'unpublish' | 'hide' | 'unhide';

export interface WineryCalls {
  list(query?: WineryQuery): Promise<Page<WineryListing>>;
  get(id: string, at?: string): Promise<WineryDetail>;
  pins(): Promise<PinSet>;
  /** The caller's own wineries, drafts included; for an administrator, all. */
  managed(query?: ManagedQuery): Promise<Page<ManagedWinery>>;
  managedCounts(): Promise<ManagedCounts>;
  create(input: WineryInput): Promise<Winery>;
  update(id: string, input: WineryInput): Promise<Winery>;
  remove(id: string): Promise<void>;
  changeStatus(id: string, change: StatusChange): Promise<Winery>;
  confirmHours(id: string): Promise<Winery>;
  /** Adds an upload, or shows one of its photos first. */
  placePhoto(id: string, photoId: string, placing?: PhotoPlacing): Promise<Winery>;
  removePhoto(id: string, photoId: string): Promise<void>;
  publishMany(selection: BulkPublish): Promise<{ published: number }>;
}

function withCoarsePoint(query: WineryQuery = {}): WineryQuery {
  const { lat, lng } = query;
  return lat === undefined || lng === undefined ? query : { ...query, ...coarsePoint({ lat, lng }) };
}

export const wineryCalls = (send: Send): WineryCalls => ({
  list: (query) => send('GET', '/wineries', { params: withCoarsePoint(query) }),
  get: (id, at) => send('GET', path`/wineries/${id}`, { params: { at } }),
  pins: () => send('GET', '/pins'),
  managed: (params) => send('GET', '/managed-wineries', { params }),
  managedCounts: () => send('GET', '/managed-wineries/counts'),
  create: (data) => send('POST', '/wineries', { data }),
  update: (id, data) => send('PUT', path`/wineries/${id}`, { data }),
  remove: (id) => send('DELETE', path`/wineries/${id}`),
  changeStatus: (id, change) => send('POST', path`/wineries/${id}/${change}`),
  confirmHours: (id) => send('POST', path`/wineries/${id}/confirm-hours`),
  placePhoto: (id, photoId, data = {}) => send('PUT', path`/wineries/${id}/photos/${photoId}`, { data }),
  removePhoto: (id, photoId) => send('DELETE', path`/wineries/${id}/photos/${photoId}`),
  publishMany: (data) => send('POST', '/managed-wineries/publish', { data }),
});
