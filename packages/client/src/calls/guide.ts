import type { Send } from '../transport';

export type GuideCalls = Record<never, never>;

export const guideCalls: (send: Send) => GuideCalls = () => ({});
