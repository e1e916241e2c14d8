import {
  contactSchema,
  inviteAcceptanceSchema,
  inviteInputSchema,
  inviteStandingSchema,
  issuedLinkSchema,
  pageOf,
  pendingInviteSchema,
  profileSchema,
  uninvitedSchema,
} from '@winery-guide/schemas';
import { getContact, setContact } from '../controllers/contacts';
import { inviteStanding, listInvites, listUninvited } from '../controllers/invite-views';
import { acceptInvite, invite, withdrawInvite } from '../controllers/invites';
import type { Routes } from './route';

export const inviteRoutes: Routes = (route, services) => {
  route(
    'POST /invites',
    {
      summary: 'Invite staff, replacing any invitation to that address and winery',
      access: 'admin',
      body: inviteInputSchema,
      returns: issuedLinkSchema,
      creates: true,
    },
    ({ body }) => invite(services, body),
  );

  route(
    'GET /invites',
    { summary: 'Pending invitations', access: 'admin', returns: pageOf(pendingInviteSchema) },
    () => listInvites(services.db),
  );

  route('DELETE /invites/{inviteId}', { summary: 'Withdraw an invitation', access: 'admin' }, ({ params }) =>
    withdrawInvite(services, params.inviteId),
  );

  const byToken = { limited: true, body: inviteAcceptanceSchema } as const;

  route(
    'POST /invites/inspect',
    { ...byToken, summary: 'What an invitation is good for', access: 'open', returns: inviteStandingSchema },
    ({ body }) => inviteStanding(services.db, body.token),
  );

  route(
    'POST /invites/accept',
    { ...byToken, summary: 'Accept an invitation', access: 'signedIn', returns: profileSchema },
    ({ caller, body }) => acceptInvite(services, caller.id, body.token),
  );

  route(
    'GET /uninvited-wineries',
    {
      summary: 'Wineries with no staff and no invitation, with their contact addresses',
      access: 'admin',
      returns: pageOf(uninvitedSchema),
    },
    () => listUninvited(services),
  );

  route(
    'GET /wineries/{wineryId}/contact',
    { summary: "Where to invite a winery's staff", access: 'admin', returns: contactSchema },
    ({ params }) => getContact(services.db, params.wineryId),
  );

  route(
    'PUT /wineries/{wineryId}/contact',
    {
      summary: "Correct a winery's contact address",
      access: 'admin',
      body: contactSchema,
      returns: contactSchema,
    },
    ({ params, body }) => setContact(services, params.wineryId, body),
  );
};
