import type { Credentials, Session, UserProfile } from '@winery-guide/schemas';
import { signInNeeded } from '../refusal';
import type { Services } from '../services';
import { loadUser, sessionFrom } from './accounts';

export async function signIn({ db, auth }: Services, body: Credentials): Promise<Session> {
  const signedIn = await auth.api.signInEmail({ body, returnHeaders: true }).catch((error: unknown) => {
    const wrong = (error as { statusCode?: number }).statusCode === 401;
    throw wrong ? signInNeeded('Wrong e-mail or password.') : error;
  });
  return sessionFrom(db, signedIn);
}

async function sessionOf({ auth }: Services, authorization: string): Promise<{ id: string; userId: string }> {
  const current = await auth.api
    .getSession({ headers: new Headers({ authorization }) })
    .catch((error: unknown) => {
      if ((error as { statusCode?: number }).statusCode !== 401) throw error;
    });
  if (!current) throw signInNeeded('Your session has ended. Sign in again.');
  return current.session;
}

/** Takes the whole Authorization header. Role and wineries are read afresh, so a change holds at once. */
export async function identify(services: Services, authorization: string): Promise<UserProfile> {
  return loadUser(services.db, (await sessionOf(services, authorization)).userId);
}

/** Not Better Auth's `signOut`, which reports success even when it could not delete the session. */
export async function signOut(services: Services, authorization: string): Promise<void> {
  const { id } = await sessionOf(services, authorization);
  await services.db.deleteFrom('session').where('id', '=', id).execute();
}
