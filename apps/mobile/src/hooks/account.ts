import { skipToken, useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type {
  Credentials,
  PasswordReset,
  Registration,
  ResetRequestResult,
  UserProfile,
} from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { notify } from '@/lib/notices';
import { PERSONAL } from '@/lib/query-client';
import { beginSession, endSession, useSession, useUser } from '@/stores/session';

export async function signIn(credentials: Credentials): Promise<void> {
  await beginSession(await api().auth.login(credentials));
}

export async function register(registration: Registration): Promise<void> {
  await beginSession(await api().auth.register(registration));
}

/** The device forgets the person at once, whether or not the server can be told. */
export function signOut(): Promise<void> {
  api()
    .auth.logout()
    .catch(() => undefined);
  return endSession();
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      await api().account.remove();
      await endSession();
      notify('Your account has been deleted.');
    },
  });
}

export async function rename(displayName: string | null = null): Promise<void> {
  const user = await api().account.update({ displayName });
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}

export const requestReset = (email: string): Promise<ResetRequestResult> => api().auth.requestReset(email);

export const resetPassword = (reset: PasswordReset): Promise<void> => api().auth.reset(reset);

/** False until the server says otherwise. */
export function useResetLinkSpent(token: string | undefined): boolean {
  const { data } = useQuery({
    queryKey: ['reset-link', token],
    queryFn: token ? () => api().auth.inspectReset(token) : skipToken,
    staleTime: 0,
  });
  return data?.usable === false;
}

async function loadProfile(): Promise<UserProfile> {
  const before = useSession.getState().user;
  const user = await api().account.get();
  // Signing out or accepting an invitation meanwhile is newer than this answer.
  if (useSession.getState().user === before) useSession.setState({ user });
  return user;
}

/** The signed-in person. The server is asked again on mounting, so that a changed role shows. */
export function useFreshUser(): UserProfile | null {
  const user = useUser();
  useQuery({ queryKey: [PERSONAL, 'profile'], queryFn: loadProfile, enabled: user !== null, staleTime: 0 });
  return user;
}
