import { isOfAge, suspensionNotice } from '@winery-guide/rules';
import {
  LIMITS,
  type AccountInput,
  type Registration,
  type Session,
  type UserProfile,
} from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import { engineOf } from '../database/open';
import { emptyJournal } from '../database/sqlite';
import { stamp, write } from '../database/write';
import { passwords } from '../auth/passwords';
import { conflict, found, invalid, signInNeeded } from '../refusal';
import type { Database, UserRow } from '../database/tables';
import type { Services } from '../services';
import { loadGuide } from './guide';
import { hasMessages } from './threads';

async function profileWhere(
  db: Database,
  wanted: { id: string; suspendedAt?: null },
): Promise<UserProfile | undefined> {
  const rows = await db
    .selectFrom('user')
    .leftJoin('staff', 'staff.userId', 'user.id')
    .select(['id', 'email', 'name', 'birthDate', 'role', 'createdAt', 'wineryId'])
    .where((row) => row.and(wanted))
    .orderBy('wineryId')
    .execute();
  const [user] = rows;
  if (!user) return undefined;
  const { id, email, name, birthDate, role, createdAt } = user;
  const wineryIds = rows.flatMap(({ wineryId }) => wineryId ?? []);
  return {
    id,
    email,
    displayName: name || null,
    birthDate,
    role,
    wineryIds,
    createdAt: new Date(createdAt).toISOString(),
  };
}

/** Someone who may use their account. */
export function findUser(db: Database, id: string): Promise<UserProfile | undefined> {
  return profileWhere(db, { id, suspendedAt: null });
}

/** Anyone with an account, suspended or not. */
export async function loadUser(db: Database, id: string): Promise<UserProfile> {
  return found(await profileWhere(db, { id }), 'Account');
}

export function userWithEmail(db: Database, email: string): Promise<UserRow | undefined> {
  return db.selectFrom('user').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The signed token comes in a header; the one in the body is what the database holds, and opens nothing. */
export async function sessionFrom(
  db: Database,
  { headers, response }: { headers: Headers; response: { user: { id: string } } },
): Promise<Session> {
  const user = await findUser(db, response.user.id);
  if (user) return { token: headers.get('set-auth-token')!, user };
  const suspended = await loadUser(db, response.user.id);
  await db.deleteFrom('session').where('userId', '=', suspended.id).execute();
  // Not 403, for which the app shows only "Not allowed".
  throw signInNeeded(suspensionNotice((await loadGuide(db)).contactEmail));
}

/** Makes an account and signs it in. Only an administrator made on the command line has no birth date. */
export async function createAccount(
  { db, auth }: Services,
  { email, password, birthDate, displayName }: Omit<Registration, 'birthDate'> & { birthDate?: string },
): Promise<Session> {
  const body = { email, password, birthDate, name: displayName ?? '' };
  const signedUp = await auth.api.signUpEmail({ body, returnHeaders: true }).catch(async (error: unknown) => {
    // Better Auth answers 422 also when it loses a race for the address, or loses the database.
    const taken = (error as { statusCode?: number }).statusCode === 422 && (await userWithEmail(db, email));
    throw taken ? invalid('email', 'This address already has an account') : error;
  });
  return sessionFrom(db, signedUp);
}

export async function register(services: Services, registration: Registration): Promise<Session> {
  if (!isOfAge(registration.birthDate, stamp().slice(0, 10))) {
    throw invalid('birthDate', `You must be ${LIMITS.minimumAge} or older`);
  }
  return createAccount(services, registration);
}

export function updateAccount(
  services: Services,
  id: string,
  { displayName }: AccountInput,
): Promise<UserProfile> {
  return write(services, async ({ db }) => {
    await db
      .updateTable('user')
      .set('name', displayName ?? '')
      .where('id', '=', id)
      .execute();
    return loadUser(db, id);
  });
}

/** Changes whenever the password of the account at this address is replaced. */
export async function passwordVersion(db: Database, email: string): Promise<string | undefined> {
  const credential = await db
    .selectFrom('account')
    .innerJoin('user', 'user.id', 'account.userId')
    .select('account.id')
    .where('email', '=', email)
    .executeTakeFirst();
  return credential?.id;
}

/** Sets a password, and ends every session and reset link that the old one had. */
export async function replacePassword(
  services: Services,
  password: string,
  whose: (db: Database) => Promise<string>,
): Promise<void> {
  const hash = await passwords.hash(password);
  await write(services, async ({ db }) => {
    const userId = await whose(db);
    for (const table of ['account', 'session', 'passwordResets'] as const) {
      await db.deleteFrom(table).where('userId', '=', userId).execute();
    }
    const credential = {
      id: randomUUID(),
      userId,
      accountId: userId,
      providerId: 'credential',
      password: hash,
    };
    await db
      .insertInto('account')
      .values({ ...credential, createdAt: stamp(), updatedAt: stamp() })
      .execute();
  });
}

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await write(services, async ({ db }) => {
    const user = await db
      .deleteFrom('user')
      .where('id', '=', userId)
      .returning(['email', 'role'])
      .executeTakeFirst();
    const { email, role } = found(user, 'Account');
    if (
      role === 'admin' &&
      !(await db.selectFrom('user').select('id').where('role', '=', 'admin').executeTakeFirst())
    ) {
      throw conflict('You are the only administrator. Name another before you delete your account.');
    }
    // Sessions, favourites and staff links went with the row; photos, threads and messages lost their link to it.
    await db.deleteFrom('invites').where('email', '=', email).execute();
    await db.deleteFrom('photos').where('ownerId', 'is', null).where('wineryId', 'is', null).execute();
    await db.updateTable('messages').set({ clientId: null }).where('senderId', 'is', null).execute();
    await db
      .deleteFrom('threads')
      .where('userId', 'is', null)
      .where((thread) => thread.not(hasMessages(thread)))
      .execute();
  });
  if (engineOf(services.settings) === 'sqlite') await emptyJournal(services.db);
}
