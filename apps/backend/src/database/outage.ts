import type { Database } from './tables';

// Node's network errors; PostgreSQL's classes for connections, resources and shutdown; SQLite's like.
const OUTAGE_CODE = /^(ECONN|EPIPE|ETIMEDOUT|08|53|57P|DATABASE_FILE_GONE|SQLITE_(BUSY|FULL|IOERR|CANTOPEN))/;
// The pg package gives these no code.
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout/;

export async function currentRevision(db: Database): Promise<number> {
  return (await db.selectFrom('guide').select('revision').executeTakeFirstOrThrow()).revision;
}

function readsAsOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return OUTAGE_CODE.test(code) || OUTAGE_MESSAGE.test(message) || readsAsOutage(cause);
}

/** Whether a write named a row that another request deleted after this one had looked at it. */
export function lostItsSubject(error: Error): boolean {
  return /^(23503|SQLITE_CONSTRAINT_FOREIGNKEY)$/.test((error as NodeJS.ErrnoException).code ?? '');
}

/** Whether an error came from losing the database, as opposed to a fault of ours. */
export async function isOutage(db: Database, error: unknown): Promise<boolean> {
  return (
    readsAsOutage(error) ||
    currentRevision(db).then(
      () => false,
      () => true,
    )
  );
}
