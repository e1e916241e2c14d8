import { Migrator, type Migration } from 'kysely';
import type { Database } from '../database/tables';
import { accounts } from './001-accounts';
import { guide } from './002-guide';
import { visitors } from './003-visitors';
import { imports } from './004-imports';
import { regions } from './005-regions';
import { upkeep } from './006-upkeep';
import { moderation } from './007-moderation';
import type { Engine } from './columns';

/** A released step is never changed; a change of schema is a new step. */
const STEPS = {
  '001-accounts': accounts,
  '002-guide': guide,
  '003-visitors': visitors,
  '004-imports': imports,
  '005-regions': regions,
  '006-upkeep': upkeep,
  '007-moderation': moderation,
};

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
