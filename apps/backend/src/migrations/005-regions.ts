import { addIndex, key, partOf, required, type MigrationStep } from './columns';

export const regions: MigrationStep = async (db, engine) => {
  await db.schema
    .createTable('regions')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('samples', 'text', required)
    .execute();

  await db.schema
    .createTable('regionTiles')
    .addColumn('id', 'text', key)
    .addColumn('regionId', 'text', partOf('regions'))
    .addColumn('layer', 'text', required)
    .addColumn('south', 'double precision', required)
    .addColumn('west', 'double precision', required)
    .addColumn('north', 'double precision', required)
    .addColumn('east', 'double precision', required)
    .addColumn('count', 'integer', required)
    .addColumn('data', engine === 'postgres' ? 'bytea' : 'blob', required)
    .execute();

  await addIndex(db, 'regionTiles', 'regionId');
  await addIndex(db, 'regionTiles', 'layer', 'south', 'north', 'west', 'east');
};
