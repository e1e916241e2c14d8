import { hasStatus, httpClient, isUnreachable, type ApiClient, type Connection } from '@winery-guide/client';
import { useConnectivity } from './connectivity';
import { loseSession, useSession } from './session';
import { serverUrl } from '@/lib/device/server-url';
import { notify } from '@/lib/notices';

const connection: Omit<Connection, 'serverUrl'> = {
  token: () => useSession.getState().token,
  onSettled(error, token) {
    useConnectivity.setState({ reachable: !isUnreachable(error) });
    // A late refusal of an earlier token must not end a newer session.
    if (hasStatus(error, 401) && token !== null && token === useSession.getState().token) {
      void loseSession();
      notify('You have been signed out.');
    }
  },
};

let client: ApiClient | undefined;

/** Throws when the server's address is missing or not https, which the first screen then explains. */
export function api(): ApiClient {
  return (client ??= httpClient({ ...connection, serverUrl: serverUrl() }));
}
