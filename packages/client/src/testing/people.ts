import type { Credentials, Registration, Session } from '@winery-guide/schemas';
import type { ApiClient } from '../api-client';

export const TEST_PASSWORD = 'a long test password';

/** Makes a client that signs its calls with a token, or a guest's with null. */
export type Connect = (token: string | null) => ApiClient;

/** Someone signed in, with a client that calls as them. */
export type Person = Session & Credentials & { api: ApiClient };

function unusedAddress(kind: string): string {
  return `${kind}-${Math.random().toString(36).slice(2)}@example.com`;
}

export async function signIn(connect: Connect, credentials: Credentials): Promise<Person> {
  const session = await connect(null).auth.login(credentials);
  return { ...credentials, ...session, api: connect(session.token) };
}

export async function registerVisitor(connect: Connect, given: Partial<Registration> = {}): Promise<Person> {
  const { email = unusedAddress('visitor'), password = TEST_PASSWORD } = given;
  const session = await connect(null).auth.register({ birthDate: '1985-06-15', ...given, email, password });
  return { email, password, ...session, api: connect(session.token) };
}

/** Registers someone new, whom the administrator invites and who accepts. */
export async function inviteStaff(
  connect: Connect,
  admin: ApiClient,
  wineryIds: string[],
  given: Partial<Registration> = {},
): Promise<Person> {
  const person = await registerVisitor(connect, { email: unusedAddress('staff'), ...given });
  const { token } = await admin.people.invite({ email: person.email, wineryIds });
  return { ...person, user: await person.api.people.acceptInvite(token) };
}
