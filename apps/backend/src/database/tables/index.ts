import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { GuideTables } from './guide';
import type { ImportTables } from './imports';
import type { MessageTables } from './messages';
import type { RegionTables } from './regions';
import type { UpkeepTables } from './upkeep';

export type * from './accounts';
export type * from './guide';
export type * from './imports';
export type * from './messages';
export type * from './regions';
export type * from './upkeep';
export * from './values';

export interface Tables
  extends AccountTables, GuideTables, ImportTables, MessageTables, RegionTables, UpkeepTables {}

export type Database = Kysely<Tables>;
