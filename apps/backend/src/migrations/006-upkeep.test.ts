import Sqlite from 'better-sqlite3';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { hashOf } from '../auth/links';
import { databaseFile } from '../database/sqlite';
import { databaseForTest } from '../testing/command';
import { guideForTest } from '../testing/fixture';

const ALL_IMPORTED = `update wineries
  set importKey = json_object('name', name, 'address', address, 'town', town, 'lat', lat, 'lng', lng)`;

/** Opens the database of release 0.1.0, its wineries imported, as these statements left it. */
async function upgradedAfter(statements) {
  const env = await databaseForTest('');
  mkdirSync(env.DATA_DIR);
  const file = databaseFile(env.DATA_DIR);
  writeFileSync(file, gunzipSync(readFileSync(new URL('testing/releases/0.1.0.db.gz', import.meta.url))));
  new Sqlite(file).exec(ALL_IMPORTED).exec(statements).close();
  return guideForTest(env);
}

it('publishes no older imported draft that its staff may have taken down', async () => {
  const { admin, guest } = await upgradedAfter(`
    update wineries set status = 'draft', hidden = 0;
    delete from stops; delete from favorites; delete from threads`);
  await admin.wineries.publishMany({ importedDrafts: true });
  // Fixture Cellars has staff.
  expect((await guest.wineries.list()).items).toMatchObject([{ name: 'Hidden Fixture' }]);
});

it('lists and honours an invitation from before the upgrade', async () => {
  const guide = await upgradedAfter(`
    insert into invites select '${hashOf('old')}', id, 'new@example.org', '2999-01-01T00:00:00.000Z' from wineries`);
  expect((await guide.admin.people.invites()).items).toMatchObject([{ email: 'new@example.org' }]);
  expect((await (await guide.newVisitor()).api.people.acceptInvite('old')).wineryIds).toHaveLength(2);
});
