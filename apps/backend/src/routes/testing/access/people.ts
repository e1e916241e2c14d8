import { ADMINS, ANY_STAFF, EVERYONE, KEEPERS, SIGNED_IN, someoneNew } from './who';

const invitation = ({ wineryId }) => ({ email: 'new@example.org', wineryIds: [wineryId] });
const report = ({ wineryId }) => ({ wineryId, reason: 'Closed at 3' });

export const people = (guide) => ({
  'POST /invites': { may: ADMINS, body: invitation },
  'GET /invites': { may: ADMINS },
  'DELETE /invites/{inviteId}': {
    may: ADMINS,
    async params(scene) {
      await guide.admin.people.invite(invitation(scene));
      return { inviteId: (await guide.admin.people.invites()).items[0].id };
    },
  },
  'POST /invites/inspect': { may: EVERYONE, body: { token: 'any' } },
  'POST /invites/accept': {
    may: SIGNED_IN,
    changesPeople: true,
    body: (scene) => guide.admin.people.invite(invitation(scene)),
  },
  'GET /uninvited-wineries': { may: ADMINS },
  'GET /wineries/{wineryId}/contact': { may: ADMINS },
  'PUT /wineries/{wineryId}/contact': { may: ADMINS, body: { email: 'owner@example.org' } },
  'GET /account/reminders': { may: ANY_STAFF },
  'PUT /account/reminders': { may: ANY_STAFF, body: { holidays: false } },
  'GET /guide': { may: EVERYONE },
  'PUT /guide': { may: ADMINS, body: { name: 'Heron Lake' } },
  'POST /reports': { may: EVERYONE, body: report },
  'GET /reports': { may: ADMINS },
  'GET /wineries/{wineryId}/reports': { may: KEEPERS },
  'DELETE /reports/{reportId}': {
    may: KEEPERS,
    othersGet: 404,
    params: async (scene) => ({ reportId: (await guide.guest.reports.create(report(scene))).id }),
  },
  'GET /wineries/{wineryId}/staff': { may: ADMINS },
  'DELETE /wineries/{wineryId}/staff/{userId}': { may: ADMINS, changesPeople: true },
  'GET /admins': { may: ADMINS },
  'POST /admins': { may: ADMINS, body: () => someoneNew(guide) },
  'DELETE /admins/{userId}': {
    may: ADMINS,
    async params() {
      const { email } = await someoneNew(guide);
      return { userId: (await guide.admin.people.addAdmin(email)).id };
    },
  },
  'POST /password-resets': { may: ADMINS, body: () => someoneNew(guide) },
});
