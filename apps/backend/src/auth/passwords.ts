import { Mutex } from 'async-mutex';
import * as scrypt from 'better-auth/crypto';

/** A hash takes 32 MB and a pool thread. In turn, a rush of sign-ins starves neither memory nor replies. */
const inTurn = new Mutex();

export const passwords = {
  hash: (password: string): Promise<string> => inTurn.runExclusive(() => scrypt.hashPassword(password)),
  verify: (attempt: { hash: string; password: string }): Promise<boolean> =>
    inTurn.runExclusive(() => scrypt.verifyPassword(attempt)),
};
