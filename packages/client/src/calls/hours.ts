import type { Send } from '../transport';

export type HoursCalls = Record<never, never>;

export const hoursCalls: (send: Send) => HoursCalls = () => ({});
