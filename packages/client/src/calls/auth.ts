import type {
  Credentials,
  PasswordReset,
  Registration,
  ResetRequestResult,
  Session,
} from '@winery-guide/schemas';
import type { Send } from '../transport';

export interface AuthCalls {
  register(registration: Registration): Promise<Session>;
  login(credentials: Credentials): Promise<Session>;
  logout(): Promise<void>;
  requestReset(email: string): Promise<ResetRequestResult>;
  reset(reset: PasswordReset): Promise<void>;
}

export const authCalls = (send: Send): AuthCalls => ({
  register: (data) => send('POST', '/auth/register', { data }),
  login: (data) => send('POST', '/auth/login', { data }),
  logout: () => send('POST', '/auth/logout'),
  requestReset: (email) => send('POST', '/auth/forgot', { data: { email } }),
  reset: (data) => send('POST', '/auth/reset', { data }),
});
