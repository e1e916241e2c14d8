import { EVERYONE } from './who';

export const drives = () => ({
  'GET /drives': { may: EVERYONE, query: '?wineryIds=unknown' },
});
