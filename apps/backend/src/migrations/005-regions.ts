import type { MigrationStep } from './columns';

export const regions: MigrationStep = async () => {};
