import type { Contact } from '@winery-guide/schemas';
import type { Database } from '../database/tables';
import { wineryRow } from '../database/winery-content';
import { write } from '../database/write';
import type { Services } from '../services';

export async function getContact(db: Database, wineryId: string): Promise<Contact> {
  await wineryRow(db, wineryId);
  const contact = db.selectFrom('contacts').select('email').where('wineryId', '=', wineryId);
  return (await contact.executeTakeFirst()) ?? { email: null };
}

/** An invitation to the address that this corrects may be in a stranger's hands, so it is withdrawn. */
export function setContact(services: Services, wineryId: string, { email }: Contact): Promise<Contact> {
  return write(services, async ({ db }) => {
    const { email: before } = await getContact(db, wineryId);
    if (before && before !== email) {
      await db
        .deleteFrom('invites')
        .where((row) => row.and({ wineryId, email: before, acceptedBy: null }))
        .execute();
    }
    await db.deleteFrom('contacts').where('wineryId', '=', wineryId).execute();
    if (email) await db.insertInto('contacts').values({ wineryId, email }).execute();
    return { email };
  });
}
