import type { CreateTableBuilder } from 'kysely';
import { addIndex, key, partOf, required, type MigrationStep } from './columns';

export const accounts: MigrationStep = async (db, engine) => {
  const instant = engine === 'postgres' ? 'timestamptz' : 'date';
  const authTable = (name: string): CreateTableBuilder<string, string> =>
    db.schema
      .createTable(name)
      .addColumn('id', 'text', key)
      .addColumn('createdAt', instant, required)
      .addColumn('updatedAt', instant, required);

  await authTable('user')
    .addColumn('name', 'text', required)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('emailVerified', engine === 'postgres' ? 'boolean' : 'integer', required)
    .addColumn('image', 'text')
    .addColumn('birthDate', 'text')
    .addColumn('role', 'text', (column) => column.notNull().defaultTo('visitor'))
    .execute();

  await authTable('session')
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', instant, required)
    .addColumn('ipAddress', 'text')
    .addColumn('userAgent', 'text')
    .execute();

  await authTable('account')
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('accountId', 'text', required)
    .addColumn('providerId', 'text', required)
    .addColumn('password', 'text')
    .addColumn('accessToken', 'text')
    .addColumn('refreshToken', 'text')
    .addColumn('idToken', 'text')
    .addColumn('accessTokenExpiresAt', instant)
    .addColumn('refreshTokenExpiresAt', instant)
    .addColumn('scope', 'text')
    .execute();

  await authTable('verification')
    .addColumn('identifier', 'text', required)
    .addColumn('value', 'text', required)
    .addColumn('expiresAt', instant, required)
    .execute();

  await db.schema
    .createTable('passwordResets')
    .addColumn('tokenHash', 'text', key)
    .addColumn('userId', 'text', partOf('user'))
    .addColumn('expiresAt', 'text', required)
    .execute();

  for (const table of ['session', 'account', 'passwordResets']) await addIndex(db, table, 'userId');
};
