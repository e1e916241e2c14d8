import { sql, type Kysely } from 'kysely';
import { inBatches } from '../database/batches';
import type { RecordRow } from '../database/tables';
import { baselinesOfFirstRelease, type OldWinery } from '../import/update/first-release';
import { key, partOf, required, type MigrationStep } from './columns';

/** Now is the last moment at which it shows what of an imported winery nobody has edited. */
async function rememberEarlierImports(db: Kysely<unknown>): Promise<void> {
  const wineries = await sql<OldWinery>`
    select wineries.*, revision from wineries join "wineryChanges" on "wineryId" = id
    where "importKey" is not null`.execute(db);
  const rooms = await sql<RecordRow>`select * from records where section = 'rooms' and position = 0`.execute(
    db,
  );
  for (const batch of inBatches([...baselinesOfFirstRelease(wineries.rows, rooms.rows)])) {
    const rows = batch.map(([id, baselines]) => sql`(${id}, ${JSON.stringify(baselines)}, 0)`);
    await sql`insert into imports values ${sql.join(rows)}`.execute(db);
  }
}

export const imports: MigrationStep = async (db) => {
  await db.schema
    .createTable('contacts')
    .addColumn('wineryId', 'text', (column) => partOf('wineries')(column).primaryKey())
    .addColumn('email', 'text', required)
    .execute();

  await db.schema
    .createTable('imports')
    .addColumn('wineryId', 'text', (column) => partOf('wineries')(column).primaryKey())
    .addColumn('baselines', 'text', required)
    .addColumn('staysDraft', 'integer', required)
    .execute();
  await rememberEarlierImports(db);

  await db.schema
    .createTable('deletedWineries')
    .addColumn('id', 'text', key)
    .addColumn('identities', 'text', required)
    .execute();
};
