import type { AccountInput, UserProfile } from '@winery-guide/schemas';
import type { Send } from '../transport';

export interface AccountCalls {
  get(): Promise<UserProfile>;
  update(input: AccountInput): Promise<UserProfile>;
  remove(): Promise<void>;
}

export const accountCalls = (send: Send): AccountCalls => ({
  get: () => send('GET', '/account'),
  update: (data) => send('PUT', '/account', { data }),
  remove: () => send('DELETE', '/account'),
});
