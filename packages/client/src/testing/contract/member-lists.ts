import type { It } from './harness';

export const memberLists = (it: It) => it.todo('answers as the server does');
