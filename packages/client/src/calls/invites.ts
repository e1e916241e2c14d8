import type {
  Contact,
  InviteInput,
  InviteStanding,
  IssuedLink,
  Page,
  PendingInvite,
  Uninvited,
  UserProfile,
} from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface InviteCalls {
  invite(invite: InviteInput): Promise<IssuedLink>;
  invites(): Promise<Page<PendingInvite>>;
  withdrawInvite(id: string): Promise<void>;
  inspectInvite(token: string): Promise<InviteStanding>;
  acceptInvite(token: string): Promise<UserProfile>;
  /** Wineries with no staff and no invitation on its way. */
  uninvited(): Promise<Page<Uninvited>>;
  contact(wineryId: string): Promise<Contact>;
  setContact(wineryId: string, contact: Contact): Promise<Contact>;
}

export const inviteCalls = (send: Send): InviteCalls => ({
  invite: (data) => send('POST', '/invites', { data }),
  invites: () => send('GET', '/invites'),
  withdrawInvite: (id) => send('DELETE', path`/invites/${id}`),
  inspectInvite: (token) => send('POST', '/invites/inspect', { data: { token } }),
  acceptInvite: (token) => send('POST', '/invites/accept', { data: { token } }),
  uninvited: () => send('GET', '/uninvited-wineries'),
  contact: (wineryId) => send('GET', path`/wineries/${wineryId}/contact`),
  setContact: (wineryId, data) => send('PUT', path`/wineries/${wineryId}/contact`, { data }),
});
