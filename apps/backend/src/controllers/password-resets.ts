import { HOUR_MS, RESET_LINK_SPENT } from '@winery-guide/rules';
import type { IssuedLink, PasswordReset, ResetStanding } from '@winery-guide/schemas';
import type { Database } from '../database/tables';
import { stamp } from '../database/write';
import { invalid } from '../refusal';
import type { Services } from '../services';
import { replacePassword, userWithEmail } from './accounts';
import { mailFromGuide } from './guide-mail';
import { hashOf, newLink } from '../auth/links';

const MAILED_LINK_HOURS = 1;
/** An administrator passes the link on by hand, which takes longer. */
export const HANDED_LINK_HOURS = 24;

/** Undefined if the address has no account. */
export async function issueReset(
  services: Services,
  email: string,
  hours = MAILED_LINK_HOURS,
): Promise<IssuedLink | undefined> {
  const user = await userWithEmail(services.db, email);
  if (!user) return undefined;
  const issued = newLink(services, 'reset-password', hours * HOUR_MS);
  await services.db
    .insertInto('passwordResets')
    .values({ tokenHash: hashOf(issued.token), userId: user.id, expiresAt: issued.expiresAt })
    .execute();
  const mailed = await mailFromGuide(services, email, (guideName) => ({
    subject: `Choose a new ${guideName} password`,
    paragraphs: [
      `Open this link to choose a new password. It works once, within ${hours === 1 ? 'an hour' : `${hours} hours`}.`,
      issued.link,
      'If you did not ask for this, ignore this mail and your password stays as it is.',
    ],
  }));
  return { ...issued, mailed };
}

function usableReset(db: Database, token: string): Promise<{ userId: string } | undefined> {
  return db
    .selectFrom('passwordResets')
    .select('userId')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', stamp())
    .executeTakeFirst();
}

export async function inspectReset(db: Database, token: string): Promise<ResetStanding> {
  return { usable: Boolean(await usableReset(db, token)) };
}

export function resetPassword(services: Services, { token, password }: PasswordReset): Promise<void> {
  return replacePassword(services, password, async (db) => {
    const reset = await usableReset(db, token);
    if (!reset) throw invalid('token', RESET_LINK_SPENT);
    return reset.userId;
  });
}
