import type { UserProfile } from '@winery-guide/schemas';
import type { Send } from '../transport';

export interface AccountCalls {
  get(): Promise<UserProfile>;
  remove(): Promise<void>;
}

export const accountCalls = (send: Send): AccountCalls => ({
  get: () => send('GET', '/account'),
  remove: () => send('DELETE', '/account'),
});
