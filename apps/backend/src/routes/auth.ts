import { HOUR_MS, MINUTE_MS } from '@winery-guide/rules';
import {
  accountInputSchema,
  credentialsSchema,
  emailOnlySchema,
  passwordResetSchema,
  profileSchema,
  registrationSchema,
  resetLinkSchema,
  resetRequestResultSchema,
  resetStandingSchema,
  sessionSchema,
} from '@winery-guide/schemas';
import { deleteAccount, passwordVersion, register, updateAccount } from '../controllers/accounts';
import { inspectReset, issueReset, resetPassword } from '../controllers/password-resets';
import { signIn, signOut } from '../controllers/sessions';
import { clientAddress, RateLimit } from '../middleware/rate-limit';
import { Refusal } from '../refusal';
import type { Routes } from './route';

export const authRoutes: Routes = (route, services) => {
  const wrongPasswords = new RateLimit(
    10,
    15 * MINUTE_MS,
    'Too many wrong passwords. Try again in 15 minutes.',
  );
  const resetMails = new RateLimit(5, HOUR_MS, 'Too many links were asked for. Try again in an hour.');

  route(
    'POST /auth/register',
    {
      summary: 'Register',
      access: 'open',
      limited: true,
      body: registrationSchema,
      returns: sessionSchema,
      creates: true,
    },
    ({ body }) => register(services, body),
  );

  route(
    'POST /auth/login',
    { summary: 'Sign in', access: 'open', limited: true, body: credentialsSchema, returns: sessionSchema },
    async ({ body, context }) => {
      // By address too, so that a stranger cannot lock anyone out. Guesses at an earlier password do not count.
      const address = clientAddress(context, services.settings.TRUST_PROXY);
      const attempt = [address, body.email, await passwordVersion(services.db, body.email)].join(' ');
      wrongPasswords.check(attempt);
      const session = await signIn(services, body).catch((error: unknown) => {
        if (error instanceof Refusal) wrongPasswords.count(attempt);
        throw error;
      });
      // Again, so that of many guesses sent at once, those past the limit learn nothing.
      wrongPasswords.check(attempt);
      return session;
    },
  );

  route('POST /auth/logout', { summary: 'Sign out', access: 'signedIn' }, ({ context }) =>
    signOut(services, context.req.header('authorization')!),
  );

  route(
    'POST /auth/forgot',
    {
      summary: 'Ask for a reset link by mail',
      access: 'open',
      limited: true,
      body: emailOnlySchema,
      returns: resetRequestResultSchema,
    },
    ({ body }) => {
      const mailAvailable = services.mailer.available;
      if (mailAvailable) {
        resetMails.count(body.email);
        // Not awaited, so that the time taken does not tell whether the address has an account.
        services.inBackground(() => issueReset(services, body.email));
      }
      return { mailAvailable };
    },
  );

  route(
    'POST /auth/reset/inspect',
    {
      summary: 'Whether a reset link still works',
      access: 'open',
      limited: true,
      body: resetLinkSchema,
      returns: resetStandingSchema,
    },
    ({ body }) => inspectReset(services.db, body.token),
  );

  route(
    'POST /auth/reset',
    {
      summary: 'Choose a new password, ending every session',
      access: 'open',
      limited: true,
      body: passwordResetSchema,
    },
    ({ body }) => resetPassword(services, body),
  );

  route(
    'GET /account',
    { summary: "The caller's profile", access: 'signedIn', returns: profileSchema },
    ({ caller }) => caller,
  );

  route(
    'PUT /account',
    {
      summary: "Change the caller's name",
      access: 'signedIn',
      body: accountInputSchema,
      returns: profileSchema,
    },
    ({ caller, body }) => updateAccount(services, caller.id, body),
  );

  route('DELETE /account', { summary: 'Delete the account at once', access: 'signedIn' }, ({ caller }) =>
    deleteAccount(services, caller.id),
  );
};
