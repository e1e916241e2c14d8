import { partOf, required, type MigrationStep } from './columns';

export const imports: MigrationStep = async (db) => {
  await db.schema
    .createTable('contacts')
    .addColumn('wineryId', 'text', (column) => partOf('wineries')(column).primaryKey())
    .addColumn('email', 'text', required)
    .execute();
};
