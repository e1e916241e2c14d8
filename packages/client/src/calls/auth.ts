import type {
  Credentials,
  Member,
  Page,
  PasswordReset,
  Registration,
  ResetRequestResult,
  ResetStanding,
  Session,
} from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface AuthCalls {
  register(registration: Registration): Promise<Session>;
  login(credentials: Credentials): Promise<Session>;
  logout(): Promise<void>;
  requestReset(email: string): Promise<ResetRequestResult>;
  inspectReset(token: string): Promise<ResetStanding>;
  reset(reset: PasswordReset): Promise<void>;
  suspended(): Promise<Page<Member>>;
  suspend(email: string): Promise<Member>;
  reinstate(userId: string): Promise<void>;
}

export const authCalls = (send: Send): AuthCalls => ({
  register: (data) => send('POST', '/auth/register', { data }),
  login: (data) => send('POST', '/auth/login', { data }),
  logout: () => send('POST', '/auth/logout'),
  requestReset: (email) => send('POST', '/auth/forgot', { data: { email } }),
  inspectReset: (token) => send('POST', '/auth/reset/inspect', { data: { token } }),
  reset: (data) => send('POST', '/auth/reset', { data }),
  suspended: () => send('GET', '/suspensions'),
  suspend: (email) => send('POST', '/suspensions', { data: { email } }),
  reinstate: (userId) => send('DELETE', path`/suspensions/${userId}`),
});
