import type { MigrationStep } from './columns';

export const moderation: MigrationStep = async (db) => {
  await db.schema.alterTable('user').addColumn('suspendedAt', 'text').execute();
  for (const name of ['blockedByVisitor', 'blockedByWinery']) {
    await db.schema
      .alterTable('threads')
      .addColumn(name, 'integer', (column) => column.notNull().defaultTo(0))
      .execute();
  }
};
