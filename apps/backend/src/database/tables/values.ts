// Instants are ISO 8601 text in UTC, flags are 0 or 1, and lists are JSON text, so that SQLite and
// PostgreSQL give back the same values. Better Auth's own tables follow its types instead.
export type Flag = 0 | 1;

export function flag(value: boolean): Flag {
  return value ? 1 : 0;
}
