import { sql } from 'kysely';
import { mkdirSync, readdirSync, readFileSync, statSync, watch } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { addWineries } from '../database/winery-rows';
import { databaseFile } from '../database/sqlite';
import { readSettings } from '../settings';
import { databaseForTest, runCommand, startCommand } from '../testing/command';
import { guideForTest } from '../testing/fixture';
import { startGuide } from '../testing/guide';
import { EVERY_SECTION, sampleWinery } from '../testing/samples';
import { backUp } from './backup';

const embedded = () => databaseForTest('');
const modeOf = (path) => (statSync(path).mode & 0o777).toString(8);

it('takes a private copy during writes that restores whole, sign-ins included', async () => {
  const [source, target] = [await embedded(), await embedded()];
  const guide = await guideForTest(source);
  const add = () => addWineries(guide.services, [sampleWinery({ ...EVERY_SECTION, status: 'draft' })]);
  const [before] = await add();

  let outcome;
  void runCommand(['backup', databaseFile(target.DATA_DIR)], source).then((ended) => (outcome = ended));
  while (!outcome) await Promise.all([add(), guide.guest.wineries.list()]);
  expect(outcome.code).toBe(0);
  const files = [
    databaseFile(target.DATA_DIR),
    databaseFile(source.DATA_DIR),
    `${databaseFile(source.DATA_DIR)}-wal`,
  ];
  expect([source.DATA_DIR, ...files].map(modeOf)).toEqual(['700', '600', '600', '600']);

  const token = await guide.adminToken();
  const restored = await startGuide(target);
  onTestFinished(restored.stop);
  const { rows } =
    await sql`select (select count(*) from wineries) as wineries, (select count(*) from records) as records,
    (select * from pragma_integrity_check) as integrity`.execute(restored.services.db);
  expect(rows).toEqual([{ wineries: expect.any(Number), records: rows[0].wineries * 7, integrity: 'ok' }]);
  expect((await restored.client(token).wineries.get(before)).wines).toHaveLength(1);
});

it('refuses to overwrite a file, to copy nothing, or to copy PostgreSQL', async () => {
  const env = await embedded();
  const file = join(env.DATA_DIR, 'copy.db');
  expect(() => backUp(readSettings(env), file)).toThrow(/There is no guide/);
  expect(() => backUp(readSettings({ DATABASE_URL: 'postgres:///guide' }), file)).toThrow(/pg_dump/);

  await guideForTest(env);
  backUp(readSettings(env), file);
  const first = readFileSync(file);
  expect(() => backUp(readSettings(env), file)).toThrow(/already exists/);
  expect(readFileSync(file).equals(first)).toBe(true);
});

it.for(['SIGINT', 'SIGKILL'])('leaves no partial copy for good after %s', async (signal) => {
  const env = await embedded();
  const { services } = await guideForTest(env);
  await sql`create table ballast as select zeroblob(60000000) as bytes`.execute(services.db);
  const folder = join(env.DATA_DIR, 'backups');
  mkdirSync(folder);
  const { child, ended } = startCommand(['backup', join(folder, 'monday.db')], env);
  const watcher = watch(folder, () => child.kill(signal));
  await ended;
  watcher.close();
  if (signal === 'SIGKILL') backUp(readSettings(env), join(folder, 'tuesday.db'));
  expect(readdirSync(folder).filter((name) => !name.endsWith('day.db'))).toEqual([]);
});
