export type RegionTables = Record<never, never>;
