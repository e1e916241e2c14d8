import type { Send } from '../transport';

export type ReportCalls = Record<never, never>;

export const reportCalls: (send: Send) => ReportCalls = () => ({});
