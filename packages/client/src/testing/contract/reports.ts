import type { It } from './harness';

export const reports = (it: It) => it.todo('answers as the server does');
