import type { InviteInput, IssuedLink, Member, Page, UserProfile } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface PeopleCalls {
  invite(invite: InviteInput): Promise<IssuedLink>;
  acceptInvite(token: string): Promise<UserProfile>;
  staff(wineryId: string): Promise<Page<Member>>;
  removeStaff(wineryId: string, userId: string): Promise<void>;
  admins(): Promise<Page<Member>>;
  addAdmin(email: string): Promise<Member>;
  issueReset(email: string): Promise<IssuedLink>;
}

export const peopleCalls = (send: Send): PeopleCalls => ({
  invite: (data) => send('POST', '/invites', { data }),
  acceptInvite: (token) => send('POST', '/invites/accept', { data: { token } }),
  staff: (wineryId) => send('GET', path`/wineries/${wineryId}/staff`),
  removeStaff: (wineryId, userId) => send('DELETE', path`/wineries/${wineryId}/staff/${userId}`),
  admins: () => send('GET', '/admins'),
  addAdmin: (email) => send('POST', '/admins', { data: { email } }),
  issueReset: (email) => send('POST', '/password-resets', { data: { email } }),
});
