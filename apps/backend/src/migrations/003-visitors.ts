import { addIndex, key, mayName, partOf, required, type MigrationStep } from './columns';

export const visitors: MigrationStep = async (db, engine) => {
  await db.schema
    .createTable('favorites')
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addColumn('createdAt', 'text', required)
    .addPrimaryKeyConstraint('favorites_key', ['userId', 'wineryId'])
    .execute();

  await db.schema
    .createTable('threads')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', mayName('user', 'set null'))
    .addColumn('wineryId', 'text', partOf('wineries'))
    .addColumn('lastMessageAt', 'text', required)
    .addColumn('unreadForStaff', 'integer', required)
    .addColumn('unreadForUser', 'integer', required)
    .addUniqueConstraint('threads_one_each', ['userId', 'wineryId'])
    .execute();

  await db.schema
    .createTable('photos')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', mayName('user', 'set null'))
    .addColumn('wineryId', 'text', mayName('wineries', 'cascade'))
    .addColumn('threadId', 'text', mayName('threads', 'cascade'))
    .addColumn('position', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('width', 'integer', required)
    .addColumn('height', 'integer', required)
    .addColumn('createdAt', 'text', required)
    // Last, so that SQLite reads the other columns without walking through it.
    .addColumn('jpeg', engine === 'postgres' ? 'bytea' : 'blob', required)
    .execute();

  await db.schema
    .createTable('messages')
    .addColumn('id', 'text', key)
    .addColumn('threadId', 'text', partOf('threads'))
    .addColumn('senderId', 'text', mayName('user', 'set null'))
    .addColumn('side', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('photoId', 'text', mayName('photos', 'set null'))
    .addColumn('clientId', 'text')
    .addColumn('hidden', 'integer', required)
    .addColumn('sentAt', 'text', required)
    .execute();

  for (const table of ['favorites', 'threads', 'photos']) await addIndex(db, table, 'wineryId');
  for (const column of ['ownerId', 'threadId']) await addIndex(db, 'photos', column);
  for (const column of ['threadId', 'senderId']) await addIndex(db, 'messages', column, 'sentAt');
  await addIndex(db, 'messages', 'photoId');
};
