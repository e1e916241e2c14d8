import { ADMINS, SIGNED_IN, someoneNew } from './who';

export const people = (guide) => ({
  'POST /invites': {
    may: ADMINS,
    body: ({ wineryId }) => ({ email: 'new@example.org', wineryIds: [wineryId] }),
  },
  'POST /invites/accept': {
    may: SIGNED_IN,
    changesPeople: true,
    body: ({ wineryId }) => guide.admin.people.invite({ email: 'new@example.org', wineryIds: [wineryId] }),
  },
  'GET /wineries/{wineryId}/staff': { may: ADMINS },
  'DELETE /wineries/{wineryId}/staff/{userId}': { may: ADMINS, changesPeople: true },
  'GET /admins': { may: ADMINS },
  'POST /admins': { may: ADMINS, body: () => someoneNew(guide) },
  'POST /password-resets': { may: ADMINS, body: () => someoneNew(guide) },
});
