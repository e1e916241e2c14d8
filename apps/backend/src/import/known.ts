import type { Database, WineryRow } from '../database/tables';
import { identityInKey, importKeyOf, type Identity } from './identity';

/** A winery that the guide has or once had, as it last stood and as its row described it. */
export interface KnownWinery {
  id: string;
  identities: Identity[];
  imported: boolean;
  deleted: boolean;
  /** Its website and phone, where it has them. */
  contacts: string[];
}

const IDENTITY_COLUMNS = ['id', 'name', 'address', 'town', 'lat', 'lng', 'approximate', 'importKey'] as const;
type IdentityRow = Pick<WineryRow, (typeof IDENTITY_COLUMNS)[number]>;

function identitiesOf(row: IdentityRow): Identity[] {
  const now = { ...row, approximate: row.approximate === 1 };
  const asListed = identityInKey(row.importKey);
  return asListed ? [now, asListed] : [now];
}

/** Keeps a winery's name and place after it is deleted, so that no list brings it back. */
export async function rememberDeleted(db: Database, row: IdentityRow): Promise<void> {
  const identities = `[${identitiesOf(row).map(importKeyOf).join()}]`;
  await db
    .insertInto('deletedWineries')
    .values({ id: row.id, identities })
    .onConflict((existing) => existing.column('id').doUpdateSet({ identities }))
    .execute();
}

export async function knownWineries(db: Database): Promise<KnownWinery[]> {
  const present = await db
    .selectFrom('wineries')
    .select([...IDENTITY_COLUMNS, 'website', 'phone'])
    .execute();
  const deleted = await db
    .selectFrom('deletedWineries')
    .selectAll()
    .where('id', 'not in', db.selectFrom('wineries').select('id'))
    .execute();
  return [
    ...present.map((row) => ({
      id: row.id,
      identities: identitiesOf(row),
      imported: row.importKey !== null,
      deleted: false,
      contacts: [row.website, row.phone].filter((contact) => contact !== null),
    })),
    ...deleted.map(({ id, identities }) => ({
      id,
      identities: JSON.parse(identities) as Identity[],
      imported: false,
      deleted: true,
      contacts: [],
    })),
  ];
}
