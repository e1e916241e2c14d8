import { sql } from 'kysely';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { databaseFile } from '../database/sqlite';
import { databaseForTest } from '../testing/command';
import { guideForTest } from '../testing/fixture';
import { startGuide } from '../testing/guide';
import { readEverything } from './testing/read-everything';

// For each release, a backup that it wrote and what its API read from that. Neither is ever changed.
const RELEASES = new URL('testing/releases/', import.meta.url);
const versions = readdirSync(RELEASES).flatMap((name) => /^(.*)\.json$/.exec(name)?.[1] ?? []);
const fileOf = (name) => readFileSync(new URL(name, RELEASES));

async function dataFolderHolding(bytes) {
  const env = await databaseForTest('');
  mkdirSync(env.DATA_DIR);
  writeFileSync(databaseFile(env.DATA_DIR), bytes);
  return env;
}

it.for(versions)('opens a database of release %s and reads it whole', async (version) => {
  const guide = await startGuide(await dataFolderHolding(gunzipSync(fileOf(`${version}.db.gz`))));
  onTestFinished(guide.stop);
  expect(await readEverything(guide)).toMatchObject(JSON.parse(fileOf(`${version}.json`).toString()));
});

it('refuses a database that a newer release has migrated', async () => {
  const guide = await guideForTest();
  await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
    guide.services.db,
  );
  await expect(startGuide(guide.env)).rejects.toThrow(/A newer release/);
});

it('names a file that is not a database, and leaves it as it is', async () => {
  const notes = 'Not a database. '.repeat(100);
  const env = await dataFolderHolding(notes);
  await expect(startGuide(env)).rejects.toThrow(/Cannot open .*guide\.db: file is not a database/);
  expect(readFileSync(databaseFile(env.DATA_DIR), 'utf8')).toBe(notes);
});
