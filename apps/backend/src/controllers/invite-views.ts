import type { InviteStanding, Page, PendingInvite, Uninvited } from '@winery-guide/schemas';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import { hashOf } from '../auth/links';
import type { Database, Tables } from '../database/tables';
import { stamp } from '../database/write';
import type { Services } from '../services';

function isPending(invite: ExpressionBuilder<Tables, 'invites'>): Expression<SqlBool> {
  return invite('acceptedBy', 'is', null).and('expiresAt', '>', stamp());
}

/** An invitation's id is the hash of its token, which opens nothing. */
export async function listInvites(db: Database, id?: string): Promise<Page<PendingInvite>> {
  const rows = await db
    .selectFrom('invites')
    .where(isPending)
    .$if(id !== undefined, (query) => query.where('tokenHash', '=', id!))
    .innerJoin('wineries', 'wineries.id', 'invites.wineryId')
    .select(['tokenHash', 'email', 'expiresAt', 'mailed', 'id', 'name'])
    .orderBy('sortName')
    .orderBy('email')
    .execute();
  const invites = new Map<string, PendingInvite>();
  for (const { tokenHash, email, expiresAt, mailed, ...winery } of rows) {
    const wineries = [...(invites.get(tokenHash)?.wineries ?? []), winery];
    invites.set(tokenHash, { id: tokenHash, email, expiresAt, mailed: mailed === 1, wineries });
  }
  return { items: [...invites.values()] };
}

export async function inviteStanding(db: Database, token: string): Promise<InviteStanding> {
  const [pending] = (await listInvites(db, hashOf(token))).items;
  if (pending) return { state: 'pending', wineries: pending.wineries };
  const used = await db
    .selectFrom('invites')
    .select('acceptedBy')
    .where('tokenHash', '=', hashOf(token))
    .executeTakeFirst();
  return { state: used?.acceptedBy ? 'used' : 'lapsed', wineries: [] };
}

/** Wineries with no staff and no invitation on its way. One that the mail server refused is not on its way. */
export async function listUninvited({ db, mailer }: Services): Promise<Page<Uninvited>> {
  const invited = db
    .selectFrom('invites')
    .select('wineryId')
    .where(isPending)
    .$if(mailer.available, (query) => query.where('mailed', '=', 1));
  const items = await db
    .selectFrom('wineries')
    .leftJoin('contacts', 'contacts.wineryId', 'wineries.id')
    .select(['id', 'name', 'email'])
    .where((winery) => winery.and({ hidden: 0, takenDownAt: null }))
    .where('id', 'not in', db.selectFrom('staff').select('wineryId'))
    .where('id', 'not in', invited)
    .orderBy('sortName')
    .execute();
  return { items };
}
