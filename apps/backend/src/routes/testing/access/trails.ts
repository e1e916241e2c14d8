import { ADMINS, EVERYONE, KEEPERS } from './who';

const trail = ({ wineryId }) => ({ name: 'Edited', stops: [{ wineryId }] });

export const trails = () => ({
  'GET /trails': { may: EVERYONE },
  'GET /trails/{trailId}': { may: EVERYONE },
  'POST /trails': { may: ADMINS, body: trail },
  'PUT /trails/{trailId}': { may: ADMINS, body: trail },
  'DELETE /trails/{trailId}': { may: ADMINS },
  'PUT /trails/{trailId}/stops/{wineryId}': { may: KEEPERS, body: { offeringNote: 'Edited' } },
});
