import { ADMINS } from './who';

export const memberLists = () => ({
  'POST /member-list': { may: ADMINS, body: { data: btoa('name,lat,lng\nHeron Rise,42.5,-76.87') } },
  'GET /member-list': { may: ADMINS },
});
