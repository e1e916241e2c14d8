import type { Credentials, Session, UserProfile } from '@winery-guide/schemas';
import { signInNeeded } from '../refusal';
import type { Services } from '../services';
import { findUser, sessionFrom } from './accounts';

const SESSION_ENDED = 'Your session has ended. Sign in again.';

function isRefusal(error: unknown): boolean {
  return (error as { statusCode?: number }).statusCode === 401;
}

export async function signIn({ db, auth }: Services, body: Credentials): Promise<Session> {
  const signedIn = await auth.api.signInEmail({ body, returnHeaders: true }).catch((error: unknown) => {
    throw isRefusal(error) ? signInNeeded('Wrong e-mail or password.') : error;
  });
  return sessionFrom(db, signedIn);
}

async function sessionOf({ auth }: Services, authorization: string): Promise<{ id: string; userId: string }> {
  const current = await auth.api
    .getSession({ headers: new Headers({ authorization }) })
    .catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  if (!current) throw signInNeeded(SESSION_ENDED);
  return current.session;
}

/** Takes the whole Authorization header. Signing out or a change of role holds at once, on every server. */
export async function identify(services: Services, authorization: string): Promise<UserProfile> {
  const { userId } = await sessionOf(services, authorization);
  const user = await findUser(services.db, userId);
  if (!user) throw signInNeeded(SESSION_ENDED);
  return user;
}

/** Not Better Auth's `signOut`, which reports success even when it could not delete the session. */
export async function signOut(services: Services, authorization: string): Promise<void> {
  const { id } = await sessionOf(services, authorization);
  await services.db.deleteFrom('session').where('id', '=', id).execute();
}
