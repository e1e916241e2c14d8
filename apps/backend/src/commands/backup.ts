import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { databaseFile } from '../database/sqlite';
import { readSettings, type Settings } from '../settings';

/** The copy is of one moment, whatever is being written, and takes its name only when it is whole. */
export function backUp({ DATABASE_URL, DATA_DIR }: Settings, file: string): void {
  if (DATABASE_URL) throw new Error('This copies the embedded database only. For PostgreSQL, use pg_dump.');
  const source = databaseFile(DATA_DIR);
  if (!existsSync(source)) throw new Error(`There is no guide at ${source}. Check DATA_DIR.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);

  const partial = `${resolve(file)}.${process.pid}.partial`;
  mkdirSync(dirname(partial), { recursive: true, mode: 0o700 });
  writeFileSync(partial, '', { mode: 0o600, flag: 'wx' });
  const database = new Sqlite(source);
  try {
    database.prepare('vacuum into ?').run(partial);
    renameSync(partial, file);
  } finally {
    database.close();
    rmSync(partial, { force: true });
  }
}

export function backupCommand(file: string): void {
  backUp(readSettings(), file);
  console.log(`Backed up to ${file}`);
}
