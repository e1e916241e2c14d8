import { coarsePoint } from '@winery-guide/rules';
import type { WineryQuery } from '@winery-guide/schemas';
import type { ApiClient } from './api-client';
import { apiRoot, bearerHeaders, openTransport, type Connection } from './transport';

/** A path whose inserted values cannot leave their segment. */
function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

const hiding = (hidden: boolean): string => (hidden ? 'hide' : 'unhide');

function withCoarsePoint(query: WineryQuery = {}): WineryQuery {
  const { lat, lng } = query;
  return lat === undefined || lng === undefined ? query : { ...query, ...coarsePoint({ lat, lng }) };
}

export function httpClient(connection: Connection): ApiClient {
  const send = openTransport(connection);
  return {
    auth: {
      register: (data) => send('POST', '/auth/register', { data }),
      login: (data) => send('POST', '/auth/login', { data }),
      logout: () => send('POST', '/auth/logout'),
      requestReset: (email) => send('POST', '/auth/forgot', { data: { email } }),
      reset: (data) => send('POST', '/auth/reset', { data }),
    },
    account: {
      get: () => send('GET', '/account'),
      remove: () => send('DELETE', '/account'),
    },
    wineries: {
      list: (query) => send('GET', '/wineries', { params: withCoarsePoint(query) }),
      get: (id, at) => send('GET', path`/wineries/${id}`, { params: { at } }),
      pins: () => send('GET', '/pins'),
      managed: (params) => send('GET', '/managed-wineries', { params }),
      create: (data) => send('POST', '/wineries', { data }),
      update: (id, data) => send('PUT', path`/wineries/${id}`, { data }),
      remove: (id) => send('DELETE', path`/wineries/${id}`),
      changeStatus: (id, change) => send('POST', path`/wineries/${id}/${change}`),
      publishMany: (data) => send('POST', '/managed-wineries/publish', { data }),
    },
    sections: {
      create: (wineryId, section, data) => send('POST', path`/wineries/${wineryId}/${section}`, { data }),
      update: (wineryId, section, id, data) =>
        send('PUT', path`/wineries/${wineryId}/${section}/${id}`, { data }),
      remove: (wineryId, section, id) => send('DELETE', path`/wineries/${wineryId}/${section}/${id}`),
      setHidden: (wineryId, section, id, hidden) =>
        send('POST', path`/wineries/${wineryId}/${section}/${id}/${hiding(hidden)}`),
    },
    trails: {
      list: (params) => send('GET', '/trails', { params }),
      get: (id) => send('GET', path`/trails/${id}`),
      create: (data) => send('POST', '/trails', { data }),
      update: (id, data) => send('PUT', path`/trails/${id}`, { data }),
      remove: (id) => send('DELETE', path`/trails/${id}`),
      setStopNote: (id, wineryId, offeringNote) =>
        send('PUT', path`/trails/${id}/stops/${wineryId}`, { data: { offeringNote } }),
    },
    places: {
      geocode: (q) => send('POST', '/geocode', { params: { q } }),
      nearestTown: (from) => send('GET', '/nearest-town', { params: coarsePoint(from) }),
    },
    favorites: {
      list: () => send('GET', '/favorites'),
      add: (wineryId) => send('PUT', path`/favorites/${wineryId}`),
      remove: (wineryId) => send('DELETE', path`/favorites/${wineryId}`),
    },
    threads: {
      list: (params) => send('GET', '/threads', { params }),
      start: (wineryId) => send('POST', '/threads', { data: { wineryId } }),
      messages: (id) => send('GET', path`/threads/${id}/messages`),
      send: (id, data) => send('POST', path`/threads/${id}/messages`, { data }),
      setMessageHidden: (id, messageId, hidden) =>
        send('POST', path`/threads/${id}/messages/${messageId}/${hiding(hidden)}`),
    },
    photos: {
      upload: (data) => send('POST', '/photos', { data: { data } }),
      source: (id) => ({
        uri: apiRoot(connection.serverUrl) + path`/photos/${id}`,
        headers: bearerHeaders(connection.token()),
      }),
      setHidden: (id, hidden) => send('POST', path`/photos/${id}/${hiding(hidden)}`),
    },
    people: {
      invite: (data) => send('POST', '/invites', { data }),
      acceptInvite: (token) => send('POST', '/invites/accept', { data: { token } }),
      staff: (wineryId) => send('GET', path`/wineries/${wineryId}/staff`),
      removeStaff: (wineryId, userId) => send('DELETE', path`/wineries/${wineryId}/staff/${userId}`),
      admins: () => send('GET', '/admins'),
      addAdmin: (email) => send('POST', '/admins', { data: { email } }),
      issueReset: (email) => send('POST', '/password-resets', { data: { email } }),
    },
  };
}
