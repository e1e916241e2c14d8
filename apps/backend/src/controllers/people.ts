import { LAST_ADMIN, ordinaryRole } from '@winery-guide/rules';
import type { Member, Page, UserProfile } from '@winery-guide/schemas';
import { write } from '../database/write';
import { conflict, found, invalid, notFound } from '../refusal';
import type { Database, UserRow } from '../database/tables';
import type { Services } from '../services';
import { createAccount, loadUser, replacePassword, userWithEmail } from './accounts';
import { closeInvitesTo } from './invites';
import { wineryRow } from '../database/winery-content';

export const NO_SUCH_ACCOUNT = 'No account has this address';

export function memberOf({ id, email, name }: UserRow): Member {
  return { id, email, displayName: name || null };
}

async function giveOrdinaryRole(db: Database, { id, wineryIds }: UserProfile): Promise<void> {
  await db.updateTable('user').set('role', ordinaryRole(wineryIds)).where('id', '=', id).execute();
}

export async function listStaff(db: Database, wineryId: string): Promise<Page<Member>> {
  await wineryRow(db, wineryId);
  const users = await db
    .selectFrom('user')
    .innerJoin('staff', 'staff.userId', 'user.id')
    .selectAll('user')
    .where('wineryId', '=', wineryId)
    .orderBy('email')
    .execute();
  return { items: users.map(memberOf) };
}

/** Someone left with no winery is a visitor again, and an unused invitation does not let them back in. */
export function removeStaff(services: Services, wineryId: string, userId: string): Promise<void> {
  return write(services, async ({ db }) => {
    const removal = db.deleteFrom('staff').where((row) => row.and({ wineryId, userId }));
    found(await removal.returning('userId').executeTakeFirst(), 'Staff member');
    const user = await loadUser(db, userId);
    await closeInvitesTo(db, user, wineryId);
    if (user.role === 'staff') await giveOrdinaryRole(db, user);
  });
}

export async function listAdmins(db: Database): Promise<Page<Member>> {
  const users = await db
    .selectFrom('user')
    .selectAll()
    .where('role', '=', 'admin')
    .orderBy('email')
    .execute();
  return { items: users.map(memberOf) };
}

/** Also ends a suspension, so that every administrator can sign in. */
export function promoteToAdmin(services: Services, email: string): Promise<Member> {
  return write(services, async ({ db }) => {
    const user = await db
      .updateTable('user')
      .set({ role: 'admin', suspendedAt: null })
      .where('email', '=', email)
      .returningAll()
      .executeTakeFirst();
    if (!user) throw invalid('email', `${NO_SUCH_ACCOUNT}. Ask them to register first.`);
    return memberOf(user);
  });
}

/** They keep their account, and any winery whose staff they are on. */
export function removeAdmin(services: Services, userId: string): Promise<void> {
  return write(services, async ({ db }) => {
    const { items: admins } = await listAdmins(db);
    if (!admins.some(({ id }) => id === userId)) throw notFound('Administrator');
    if (admins.length === 1) throw conflict(LAST_ADMIN);
    const user = await loadUser(db, userId);
    await closeInvitesTo(db, user);
    await giveOrdinaryRole(db, user);
  });
}

/**
 * Makes an administrator, or promotes the account at that address. Anyone may register any address,
 * so an existing account also takes the given password and loses its sessions.
 */
export async function makeAdmin(services: Services, email: string, password: string): Promise<UserProfile> {
  const { id } =
    (await userWithEmail(services.db, email)) ?? (await createAccount(services, { email, password })).user;
  await replacePassword(services, password, async () => id);
  await promoteToAdmin(services, email);
  return loadUser(services.db, id);
}
