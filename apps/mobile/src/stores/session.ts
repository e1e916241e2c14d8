import type { Session, UserProfile } from '@winery-guide/schemas';
import { tokenVault } from '@/lib/device/token-vault';
import { PERSONAL } from '@/lib/query-client';
import { forget } from '@/lib/stored-query';
import { claimDrafts, discardDrafts, useDrafts } from './drafts';
import { useFavouriteStore } from './favourites';
import { persistedStore } from './persisted';

interface SessionState {
  token: string | null;
  user: UserProfile | null;
}

export const useSession = persistedStore<SessionState>(
  'session',
  { token: null, user: null },
  ({ user }) => ({ user }),
);

function forgetPerson(): Promise<void> {
  useFavouriteStore.setState(useFavouriteStore.getInitialState(), true);
  return forget([PERSONAL]);
}

export async function resumeSession(): Promise<void> {
  const [token] = await Promise.all([
    tokenVault.read().catch(() => null),
    ...[useSession, useFavouriteStore, useDrafts].map((store) => store.persist.rehydrate()),
  ]);
  const { user } = useSession.getState();
  // The iOS keychain outlives an uninstall, so a token alone is no session.
  if (!user) return;
  claimDrafts(user.id);
  if (token) useSession.setState({ token });
  else await loseSession();
}

export async function beginSession({ token, user }: Session): Promise<void> {
  await Promise.all([tokenVault.write(token), forgetPerson()]);
  claimDrafts(user.id);
  useSession.setState({ token, user });
}

/** For a sign-out that the person did not choose. Their drafts wait for them to sign in again. */
export async function loseSession(): Promise<void> {
  useSession.setState({ token: null, user: null });
  await Promise.all([tokenVault.clear(), forgetPerson()]);
}

export function endSession(): Promise<void> {
  discardDrafts();
  return loseSession();
}

export function useUser(): UserProfile | null {
  return useSession((session) => session.user);
}
