import type { It } from './harness';

export const drives = (it: It) => it.todo('answers as the server does');
