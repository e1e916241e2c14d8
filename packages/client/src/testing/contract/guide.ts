import type { It } from './harness';

export const guide = (it: It) => it.todo('answers as the server does');
