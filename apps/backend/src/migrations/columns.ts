import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

export type Engine = 'sqlite' | 'postgres';
export type MigrationStep = (db: Kysely<unknown>, engine: Engine) => Promise<void>;
type Constraint = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const key: Constraint = (column) => column.primaryKey().notNull();
export const required: Constraint = (column) => column.notNull();

/** The row goes when the row that it names goes. */
export function partOf(table: string): Constraint {
  return (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
}

export function mayName(table: string, onDelete: 'cascade' | 'set null'): Constraint {
  return (column) => column.references(`${table}.id`).onDelete(onDelete);
}

export async function addIndex(db: Kysely<unknown>, table: string, ...columns: string[]): Promise<void> {
  await db.schema
    .createIndex([table, ...columns].join('_'))
    .on(table)
    .columns(columns)
    .execute();
}
