import { ADMIN_NOT_SUSPENDED } from '@winery-guide/rules';
import type { Member, Page } from '@winery-guide/schemas';
import type { Database } from '../database/tables';
import { stamp, write } from '../database/write';
import { conflict, found, invalid } from '../refusal';
import type { Services } from '../services';
import { userWithEmail } from './accounts';
import { memberOf, NO_SUCH_ACCOUNT } from './people';

export async function listSuspended(db: Database): Promise<Page<Member>> {
  const users = await db
    .selectFrom('user')
    .selectAll()
    .where('suspendedAt', 'is not', null)
    .orderBy('email')
    .execute();
  return { items: users.map(memberOf) };
}

/** Signs the person out everywhere and keeps them out. All that they wrote or keep stays. */
export function suspend(services: Services, email: string): Promise<Member> {
  return write(services, async ({ db }) => {
    const user = await userWithEmail(db, email);
    if (!user) throw invalid('email', NO_SUCH_ACCOUNT);
    if (user.role === 'admin') throw conflict(ADMIN_NOT_SUSPENDED);
    await db.updateTable('user').set('suspendedAt', stamp()).where('id', '=', user.id).execute();
    await db.deleteFrom('session').where('userId', '=', user.id).execute();
    return memberOf(user);
  });
}

export function reinstate(services: Services, userId: string): Promise<void> {
  return write(services, async ({ db }) => {
    const change = db.updateTable('user').set('suspendedAt', null).where('id', '=', userId);
    found(await change.returning('id').executeTakeFirst(), 'Account');
  });
}
