import type { MigrationStep } from './columns';

export const moderation: MigrationStep = async () => {};
