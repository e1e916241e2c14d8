import { HOUR_MS } from '@winery-guide/rules';
import type { Credentials, Session, UserProfile } from '@winery-guide/schemas';
import { signInNeeded } from '../refusal';
import type { Services } from '../services';
import { findUser, sessionFrom } from './accounts';

const MOST_REMEMBERED = 5000;
const SESSION_ENDED = 'Your session has ended. Sign in again.';

// Better Auth's check of a token's signature and age costs several nearby searches, so it is made once
// an hour. Whether the session still exists is read on every request.
const checkedTokens = new Map<string, { sessionId: string; until: number }>();

function isRefusal(error: unknown): boolean {
  return (error as { statusCode?: number }).statusCode === 401;
}

export async function signIn({ db, auth }: Services, body: Credentials): Promise<Session> {
  const signedIn = await auth.api.signInEmail({ body, returnHeaders: true }).catch((error: unknown) => {
    throw isRefusal(error) ? signInNeeded('Wrong e-mail or password.') : error;
  });
  return sessionFrom(db, signedIn);
}

async function sessionIdOf({ auth }: Services, authorization: string): Promise<string> {
  const checked = checkedTokens.get(authorization);
  if (checked && checked.until > Date.now()) return checked.sessionId;

  const current = await auth.api
    .getSession({ headers: new Headers({ authorization }) })
    .catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
    });
  if (!current) throw signInNeeded(SESSION_ENDED);
  if (checkedTokens.size >= MOST_REMEMBERED) checkedTokens.clear();
  // That check also renews the session for far longer than an hour.
  checkedTokens.set(authorization, { sessionId: current.session.id, until: Date.now() + HOUR_MS });
  return current.session.id;
}

/** Takes the whole Authorization header. Signing out or a change of role holds at once, on every server. */
export async function identify(services: Services, authorization: string): Promise<UserProfile> {
  const { db } = services;
  const sessionId = await sessionIdOf(services, authorization);
  const user = await findUser(db, db.selectFrom('session').select('userId').where('id', '=', sessionId));
  if (!user) throw signInNeeded(SESSION_ENDED);
  return user;
}

/** Not Better Auth's `signOut`, which reports success even when it could not delete the session. */
export async function signOut(services: Services, authorization: string): Promise<void> {
  const id = await sessionIdOf(services, authorization);
  await services.db.deleteFrom('session').where('id', '=', id).execute();
}
