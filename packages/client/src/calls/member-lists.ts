import type { Send } from '../transport';

export type MemberListCalls = Record<never, never>;

export const memberListCalls: (send: Send) => MemberListCalls = () => ({});
