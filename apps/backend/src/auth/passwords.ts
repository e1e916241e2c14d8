import * as scrypt from 'better-auth/crypto';

let last: Promise<unknown> = Promise.resolve();

/** A hash takes 32 MB and a pool thread. In turn, a rush of sign-ins starves neither memory nor replies. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = last.then(work);
  last = result.catch(() => {});
  return result;
}

export const passwords = {
  hash: (password: string): Promise<string> => inTurn(() => scrypt.hashPassword(password)),
  verify: (attempt: { hash: string; password: string }): Promise<boolean> =>
    inTurn(() => scrypt.verifyPassword(attempt)),
};
