import { Migrator, type Migration } from 'kysely';
import type { Database } from '../schema/tables';
import { accounts } from './001-accounts';
import { guide } from './002-guide';
import { visitors } from './003-visitors';
import type { Engine } from './columns';

/** A released step is never changed; a change of schema is a new step. */
const STEPS = { '001-accounts': accounts, '002-guide': guide, '003-visitors': visitors };

export async function migrate(db: Database, engine: Engine): Promise<void> {
  const migrations = Object.entries(STEPS).map(([name, step]): [string, Migration] => [
    name,
    { up: (transaction) => step(transaction, engine) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error('A newer release of Winery Guide has used this database. Upgrade to open it.');
  }
  if (error) throw error;
}
