import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { addIndex, key, partOf, required, type MigrationStep } from './columns';

export const guide: MigrationStep = async (db) => {
  await db.schema
    .createTable('guide')
    .addColumn('id', 'integer', key)
    .addColumn('revision', 'integer', required)
    .addColumn('authSecret', 'text', required)
    .execute();
  await sql`insert into guide values (1, 0, ${randomBytes(32).toString('base64url')})`.execute(db);

  await db.schema
    .createTable('wineryChanges')
    .addColumn('wineryId', 'text', key)
    .addColumn('revision', 'integer', required)
    .execute();
  await addIndex(db, 'wineryChanges', 'revision');

  await db.schema
    .createTable('wineries')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('address', 'text', required)
    .addColumn('town', 'text', required)
    .addColumn('postalCode', 'text', required)
    .addColumn('phone', 'text')
    .addColumn('website', 'text')
    .addColumn('tags', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('approximate', 'integer', required)
    .addColumn('timezone', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('sortName', 'text', required)
    .addColumn('searchText', 'text', required)
    .addColumn('importKey', 'text')
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'wineries', 'sortName', 'id');
  await addIndex(db, 'wineries', 'importKey');

  await db.schema
    .createTable('records')
    .addColumn('id', 'text', key)
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addColumn('section', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('fields', 'text', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await addIndex(db, 'records', 'wineryId', 'position');

  await db.schema
    .createTable('trails')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();

  await db.schema
    .createTable('stops')
    .addColumn('trailId', 'text', partOf('trails'))
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addColumn('position', 'integer', required)
    .addColumn('offeringNote', 'text', required)
    .addPrimaryKeyConstraint('stops_key', ['trailId', 'wineryId'])
    .execute();

  await db.schema
    .createTable('staff')
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addPrimaryKeyConstraint('staff_key', ['userId', 'wineryId'])
    .execute();

  await db.schema
    .createTable('invites')
    .addColumn('tokenHash', 'text', required)
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .addPrimaryKeyConstraint('invites_key', ['tokenHash', 'wineryId'])
    .execute();

  for (const table of ['stops', 'staff']) await addIndex(db, table, 'wineryId');
};
