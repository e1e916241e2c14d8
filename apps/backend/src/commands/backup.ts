import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { databaseFile } from '../database/sqlite';
import { readSettings, type Settings } from '../settings';

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** What a backup leaves when it is killed outright, or the power fails. */
function removeAbandonedCopies(folder: string): void {
  for (const name of readdirSync(folder)) {
    const pid = /^\.winery-guide\.(\d+)\.partial(-journal)?$/.exec(name)?.[1];
    if (pid && (Number(pid) === process.pid || !isRunning(Number(pid))))
      rmSync(join(folder, name), { force: true });
  }
}

/** The copy is of one moment, whatever is being written, and takes its name only when it is whole. */
export function backUp({ DATABASE_URL, DATA_DIR }: Settings, file: string): void {
  if (DATABASE_URL) throw new Error('This copies the embedded database only. For PostgreSQL, use pg_dump.');
  const source = databaseFile(DATA_DIR);
  if (!existsSync(source)) throw new Error(`There is no guide at ${source}. Check DATA_DIR.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);

  const folder = dirname(resolve(file));
  const partial = join(folder, `.winery-guide.${process.pid}.partial`);
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  removeAbandonedCopies(folder);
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
  // A signal that has a listener waits until the copy is whole, or has been removed.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => {});
  backUp(readSettings(), file);
  console.log(`Backed up to ${file}`);
}
