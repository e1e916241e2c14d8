import { sql } from 'kysely';
import { addIndex, key, mayName, partOf, required, type MigrationStep } from './columns';

export const upkeep: MigrationStep = async (db) => {
  for (const column of ['hoursConfirmedAt', 'photosUpdatedAt', 'takenDownAt']) {
    await db.schema.alterTable('wineries').addColumn(column, 'text').execute();
  }
  // Nothing says which older drafts were taken down, so any that has staff, or was once seen, counts.
  await sql`
    update wineries set "takenDownAt" = "updatedAt"
    where status = 'draft' and "importKey" is not null and id in (
      select "wineryId" from staff union select "wineryId" from stops
      union select "wineryId" from favorites union select "wineryId" from threads
    )`.execute(db);

  await db.schema
    .alterTable('invites')
    .addColumn('mailed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await db.schema.alterTable('invites').addColumn('acceptedBy', 'text', mayName('user', 'cascade')).execute();
  for (const column of ['wineryId', 'acceptedBy']) await addIndex(db, 'invites', column);

  await db.schema
    .createTable('barredInvites')
    .addColumn('tokenHash', 'text', required)
    .addColumn('wineryId', 'text', required)
    .addColumn('userId', 'text', partOf('user'))
    .addPrimaryKeyConstraint('barredInvites_key', ['tokenHash', 'wineryId', 'userId'])
    .addForeignKeyConstraint(
      'barredInvites_invite',
      ['tokenHash', 'wineryId'],
      'invites',
      ['tokenHash', 'wineryId'],
      (constraint) => constraint.onDelete('cascade'),
    )
    .execute();

  await db.schema
    .createTable('reports')
    .addColumn('id', 'text', key)
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addColumn('messageId', 'text', mayName('messages', 'cascade'))
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', 'text', required)
    .execute();
  for (const column of ['wineryId', 'messageId', 'createdAt']) await addIndex(db, 'reports', column);

  await db.schema
    .createTable('reminders')
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('topic', 'text', required)
    .addColumn('toldUpTo', 'text', required)
    .addColumn('heldUntil', 'text', required)
    .addColumn('failures', 'integer', required)
    .addPrimaryKeyConstraint('reminders_key', ['userId', 'topic'])
    .execute();

  await db.schema
    .createTable('mutedReminders')
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('kind', 'text', required)
    .addPrimaryKeyConstraint('mutedReminders_key', ['userId', 'kind'])
    .execute();

  await db.schema
    .createTable('guideProfile')
    .addColumn('id', 'integer', key)
    .addColumn('name', 'text', required)
    .addColumn('contactEmail', 'text')
    .execute();
};
