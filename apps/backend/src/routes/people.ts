import { emailOnlySchema, issuedLinkSchema, memberSchema, pageOf } from '@winery-guide/schemas';
import { HANDED_LINK_HOURS, issueReset } from '../controllers/password-resets';
import {
  listAdmins,
  listStaff,
  NO_SUCH_ACCOUNT,
  promoteToAdmin,
  removeAdmin,
  removeStaff,
} from '../controllers/people';
import { invalid } from '../refusal';
import type { Routes } from './route';

export const peopleRoutes: Routes = (route, services) => {
  const members = pageOf(memberSchema);

  route(
    'GET /wineries/{wineryId}/staff',
    { summary: "A winery's staff", access: 'admin', returns: members },
    ({ params }) => listStaff(services.db, params.wineryId),
  );

  route(
    'DELETE /wineries/{wineryId}/staff/{userId}',
    { summary: "Remove one of a winery's staff", access: 'admin' },
    ({ params }) => removeStaff(services, params.wineryId, params.userId),
  );

  route('GET /admins', { summary: 'The administrators', access: 'admin', returns: members }, () =>
    listAdmins(services.db),
  );

  route(
    'POST /admins',
    {
      summary: 'Make an existing account an administrator',
      access: 'admin',
      body: emailOnlySchema,
      returns: memberSchema,
      creates: true,
    },
    ({ body }) => promoteToAdmin(services, body.email),
  );

  route(
    'DELETE /admins/{userId}',
    { summary: 'Remove an administrator, unless they are the last', access: 'admin' },
    ({ params }) => removeAdmin(services, params.userId),
  );

  route(
    'POST /password-resets',
    {
      summary: 'Issue a reset link to pass on by hand',
      access: 'admin',
      body: emailOnlySchema,
      returns: issuedLinkSchema,
      creates: true,
    },
    async ({ body }) => {
      const issued = await issueReset(services, body.email, HANDED_LINK_HOURS);
      if (!issued) throw invalid('email', NO_SUCH_ACCOUNT);
      return issued;
    },
  );
};
