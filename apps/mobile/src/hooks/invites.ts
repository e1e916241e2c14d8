import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Contact,
  InviteInput,
  InviteStanding,
  IssuedLink,
  PendingInvite,
  Uninvited,
} from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { useSession } from '@/stores/session';
import { CONSOLE, useConsoleList } from './console';

export function usePendingInvites(): UseQueryResult<PendingInvite[]> {
  return useConsoleList(['invites'], () => api().people.invites());
}

export function useUninvited(): UseQueryResult<Uninvited[]> {
  return useConsoleList(['uninvited'], () => api().people.uninvited());
}

export function useContact(wineryId: string): UseQueryResult<Contact> {
  return useQuery({
    queryKey: [...CONSOLE, 'contact', wineryId],
    queryFn: () => api().people.contact(wineryId),
  });
}

export const setContact = (wineryId: string, contact: Contact): Promise<Contact> =>
  api().people.setContact(wineryId, contact);

// The server keeps no link, so those that this device issued are held until the app closes, for copying.
const issuedLinks = new Map<string, string>();

export async function invite(input: InviteInput): Promise<IssuedLink> {
  const issued = await api().people.invite(input);
  issuedLinks.set(input.email + issued.expiresAt, issued.link);
  return issued;
}

export const linkOf = ({ email, expiresAt }: PendingInvite): string | undefined =>
  issuedLinks.get(email + expiresAt);

export const withdrawInvite = (id: string): Promise<void> => api().people.withdrawInvite(id);

/** Asked once each time the link is opened, so that accepting it does not flash "already used". */
export function useInviteStanding(token: string): UseQueryResult<InviteStanding> {
  return useQuery({
    queryKey: ['invite', token],
    queryFn: () => api().people.inspectInvite(token),
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function acceptInvite(token: string): Promise<void> {
  const user = await api().people.acceptInvite(token);
  useSession.setState((session) => (session.user?.id === user.id ? { user } : {}));
}
