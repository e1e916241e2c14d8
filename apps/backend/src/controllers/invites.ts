import { DAY_MS } from '@winery-guide/rules';
import type { InviteInput, IssuedLink, UserProfile } from '@winery-guide/schemas';
import { stamp, write } from '../database/write';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { loadUser } from './accounts';
import { hashOf, newLink } from '../auth/links';

const INVITE_DAYS = 7;

export async function invite(services: Services, { email, wineryIds }: InviteInput): Promise<IssuedLink> {
  const issued = newLink(services, 'invite', INVITE_DAYS * DAY_MS);
  const names = await write(services, async ({ db }) => {
    const wineries = await db
      .selectFrom('wineries')
      .select(['id', 'name'])
      .where('id', 'in', wineryIds)
      .execute();
    if (wineries.length < new Set(wineryIds).size) throw invalid('wineryIds', 'Winery not found');
    const shared = { tokenHash: hashOf(issued.token), email, expiresAt: issued.expiresAt, mailed: 0 as const };
    await db
      .insertInto('invites')
      .values(wineries.map(({ id }) => ({ ...shared, wineryId: id })))
      .execute();
    return wineries.map(({ name }) => name);
  });
  const mailed = await services.mailer.send({
    to: email,
    subject: 'Your invitation to Winery Guide',
    text: [
      `You are invited to keep ${new Intl.ListFormat('en').format(names)} up to date in Winery Guide.`,
      `Open this link, then sign in or register. It works once, within ${INVITE_DAYS} days.`,
      issued.link,
    ].join('\n\n'),
  });
  return { ...issued, mailed };
}

/** The token alone counts: addresses are not verified, and staff may register with another. */
export function acceptInvite(services: Services, userId: string, token: string): Promise<UserProfile> {
  return write(services, async ({ db }) => {
    const invited = await db
      .deleteFrom('invites')
      .where('tokenHash', '=', hashOf(token))
      .where('expiresAt', '>', stamp())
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
    await db
      .updateTable('user')
      .set({ role: 'staff' })
      .where('id', '=', userId)
      .where('role', '=', 'visitor')
      .execute();
    return loadUser(db, userId);
  });
}
