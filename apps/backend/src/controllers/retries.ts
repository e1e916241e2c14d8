import { hash, randomUUID } from 'node:crypto';
import type { Database } from '../database/tables';

/**
 * The id for a new record. The same `clientId` in the same scope gives the same id, so a create that is
 * sent again, as after a lost reply, finds the record that it made.
 */
export function idToCreate(clientId: string | null | undefined, ...scope: string[]): string {
  if (!clientId) return randomUUID();
  const digest = hash('sha256', JSON.stringify([clientId, ...scope]), 'hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}

export async function exists(
  db: Database,
  table: 'wineries' | 'records' | 'trails',
  id: string,
): Promise<boolean> {
  return Boolean(await db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst());
}
