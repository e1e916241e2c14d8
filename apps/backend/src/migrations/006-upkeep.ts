import type { MigrationStep } from './columns';

export const upkeep: MigrationStep = async (db) => {
  await db.schema.alterTable('wineries').addColumn('hoursConfirmedAt', 'text').execute();
};
