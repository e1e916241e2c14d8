import { MutationCache, QueryClient } from '@tanstack/react-query';
import { hasStatus, isUnreachable } from '@winery-guide/client';
import { MINUTE_MS } from '@winery-guide/rules';
import { failureText, notify } from './notices';

/** Queries under this key belong to the signed-in person, and leave the device when they sign out. */
export const PERSONAL = 'personal';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // The connectivity store decides what offline means, and cached data must load without a network.
      networkMode: 'always',
      // A refused token has ended the session by now, and what is public can be read as a guest.
      retry: (failures, error) => failures === 0 && hasStatus(error, 401),
      retryDelay: 0,
      // A clock that was set back must not keep an answer fresh.
      staleTime: ({ state }) => (state.dataUpdatedAt > Date.now() ? -Infinity : MINUTE_MS / 2),
      // Hours can change while a screen is open, and a failed read should mend by itself.
      refetchInterval: ({ state }) =>
        state.error && !hasStatus(state.error, 403, 404) ? MINUTE_MS / 4 : 5 * MINUTE_MS,
    },
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({
    onError: (error, _variables, _result, { meta }) => {
      const explained = hasStatus(error, 401) || (meta?.explainsNoAnswer && isUnreachable(error));
      if (!explained) notify(failureText(error));
    },
  }),
});
