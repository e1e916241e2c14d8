import type { Send } from '../transport';

export type DriveCalls = Record<never, never>;

export const driveCalls: (send: Send) => DriveCalls = () => ({});
