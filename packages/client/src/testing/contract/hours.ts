import type { It } from './harness';

export const hours = (it: It) => it.todo('answers as the server does');
