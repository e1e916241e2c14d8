import { DAY_MS } from '@winery-guide/rules';
import type { InviteInput, IssuedLink, UserProfile } from '@winery-guide/schemas';
import { hashOf, newLink } from '../auth/links';
import { flag, type Database } from '../database/tables';
import { stamp, write } from '../database/write';
import { found, invalid } from '../refusal';
import type { Services } from '../services';
import { loadUser } from './accounts';
import { mailFromGuide, namesOf } from './guide-mail';

const INVITE_DAYS = 7;

/** Replaces any earlier invitation to the same address and winery. */
export async function invite(services: Services, { email, wineryIds }: InviteInput): Promise<IssuedLink> {
  const issued = newLink(services, 'invite', INVITE_DAYS * DAY_MS);
  const tokenHash = hashOf(issued.token);
  const wineries = await write(services, async ({ db }) => {
    const named = await db
      .selectFrom('wineries')
      .select(['id', 'name'])
      .where('id', 'in', wineryIds)
      .orderBy('sortName')
      .execute();
    if (named.length < new Set(wineryIds).size) throw invalid('wineryIds', 'Winery not found');
    await db
      .deleteFrom('invites')
      .where((row) => row.and({ email, acceptedBy: null }))
      .where('wineryId', 'in', wineryIds)
      .execute();
    const shared = { tokenHash, email, expiresAt: issued.expiresAt, mailed: flag(false) };
    await db
      .insertInto('invites')
      .values(named.map(({ id }) => ({ ...shared, wineryId: id })))
      .execute();
    return named;
  });
  const mailed = await mailFromGuide(services, email, (guideName) => ({
    subject: `Your invitation to ${guideName}`,
    paragraphs: [
      `You are invited to keep ${namesOf(wineries)} up to date in ${guideName}.`,
      `Open this link, then sign in or register. It works once, within ${INVITE_DAYS} days.`,
      issued.link,
    ],
  }));
  if (mailed) {
    await write(services, ({ db }) =>
      db.updateTable('invites').set('mailed', 1).where('tokenHash', '=', tokenHash).execute(),
    );
  }
  return { ...issued, mailed };
}

/** The token alone counts: addresses are not verified, and staff may register with another. */
export function acceptInvite(services: Services, userId: string, token: string): Promise<UserProfile> {
  const tokenHash = hashOf(token);
  return write(services, async ({ db }) => {
    const { role } = await loadUser(db, userId);
    const barred = db
      .selectFrom('barredInvites')
      .select('wineryId')
      .where((row) => row.and({ tokenHash, userId }));
    const invited = await db
      .updateTable('invites')
      .set('acceptedBy', userId)
      .where((row) => row.and({ tokenHash, acceptedBy: null }))
      .where('expiresAt', '>', stamp())
      .where(({ not, exists }) => not(exists(barred)))
      .returning('wineryId')
      .execute();
    if (invited.length === 0) {
      throw invalid('token', 'This invitation has expired or was already used. Ask for a new one.');
    }
    await db
      .insertInto('staff')
      .values(invited.map(({ wineryId }) => ({ userId, wineryId })))
      .onConflict((existing) => existing.doNothing())
      .execute();
    if (role === 'visitor')
      await db.updateTable('user').set('role', 'staff').where('id', '=', userId).execute();
    return loadUser(db, userId);
  });
}

export function withdrawInvite(services: Services, tokenHash: string): Promise<void> {
  return write(services, async ({ db }) => {
    const removal = db.deleteFrom('invites').where((row) => row.and({ tokenHash, acceptedBy: null }));
    found(await removal.returning('wineryId').executeTakeFirst(), 'Invitation');
  });
}

/**
 * Keeps someone who was removed from coming back by a spare link, to one winery or to any. Invitations to an
 * address of theirs are withdrawn, and the rest, which may be their successor's, stop working for them.
 */
export async function closeInvitesTo(db: Database, user: UserProfile, wineryId?: string): Promise<void> {
  const unused = { acceptedBy: null, ...(wineryId && { wineryId }) };
  const invitedAt = db.selectFrom('invites').select('email').where('acceptedBy', '=', user.id);
  await db
    .deleteFrom('invites')
    .where((row) => row.and(unused))
    .where((row) => row('email', '=', user.email).or('email', 'in', invitedAt))
    .execute();
  const others = db
    .selectFrom('invites')
    .select((row) => ['tokenHash', 'wineryId', row.val(user.id).as('userId')])
    .where((row) => row.and(unused));
  await db
    .insertInto('barredInvites')
    .columns(['tokenHash', 'wineryId', 'userId'])
    .expression(others)
    .onConflict((existing) => existing.doNothing())
    .execute();
}
