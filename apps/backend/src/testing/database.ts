import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export interface TestDatabase {
  /** The settings that lead to it. */
  env: { DATA_DIR: string; DATABASE_URL?: string };
  drop(): Promise<void>;
}

export async function onPostgres(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on the PostgreSQL server at TEST_DATABASE_URL if that is set, otherwise SQLite. */
export async function freshDatabase(postgresUrl = POSTGRES_URL): Promise<TestDatabase> {
  const folder = mkdtempSync(join(tmpdir(), 'winery-guide-'));
  const DATA_DIR = join(folder, 'data');
  const removeFolder = async () => rmSync(folder, { recursive: true, force: true });
  if (!postgresUrl) return { env: { DATA_DIR }, drop: removeFolder };

  const name = `guide_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: Object.assign(new URL(postgresUrl), { pathname: name }).href },
    drop: () => onPostgres(`drop database ${name} with (force)`).then(removeFolder),
  };
}
