import { Kysely } from 'kysely';
import { migrate } from '../migrations';
import type { Engine } from '../migrations/columns';
import type { Database, Tables } from './tables';
import type { Settings } from '../settings';
import { postgresDialect } from './postgres';
import { databaseFile, sqliteDialect } from './sqlite';

export function engineOf({ DATABASE_URL }: Settings): Engine {
  return DATABASE_URL ? 'postgres' : 'sqlite';
}

export async function openDatabase(settings: Settings): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = settings;
  const dialect = DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(databaseFile(DATA_DIR));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, engineOf(settings));
    return db;
  } catch (cause) {
    await db.destroy().catch(() => {});
    const { message, code } = cause as NodeJS.ErrnoException;
    const where = DATABASE_URL ? 'the database at DATABASE_URL' : databaseFile(DATA_DIR);
    throw new Error(`Cannot open ${where}: ${message || code}`, { cause });
  }
}
