import { TEST_PASSWORD } from '@winery-guide/client/testing';
import { ADMIN } from '../../../testing/guide';
import { ADMINS, EVERYONE, SIGNED_IN, someoneNew } from './who';

export const accounts = (guide) => ({
  'POST /auth/register': {
    may: EVERYONE,
    body: () => ({
      email: `${crypto.randomUUID()}@example.org`,
      password: TEST_PASSWORD,
      birthDate: '1980-01-01',
    }),
  },
  'POST /auth/login': { may: EVERYONE, body: ADMIN },
  'POST /auth/logout': { may: SIGNED_IN, changesPeople: true },
  'POST /auth/forgot': { may: EVERYONE, body: { email: ADMIN.email } },
  'POST /auth/reset': {
    may: EVERYONE,
    body: async () => ({
      ...(await guide.admin.people.issueReset((await someoneNew(guide)).email)),
      password: TEST_PASSWORD,
    }),
  },
  'POST /auth/reset/inspect': { may: EVERYONE, body: { token: 'any' } },
  'GET /account': { may: SIGNED_IN },
  'PUT /account': { may: SIGNED_IN, body: { displayName: 'Robin' } },
  'DELETE /account': { may: SIGNED_IN, changesPeople: true },
  'GET /suspensions': { may: ADMINS },
  'POST /suspensions': { may: ADMINS, body: () => someoneNew(guide) },
  'DELETE /suspensions/{userId}': { may: ADMINS },
});
