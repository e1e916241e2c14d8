import { EVERYONE, SIGNED_IN } from './who';

export const reads = () => ({
  'GET /health': { may: EVERYONE },
  'GET /wineries': { may: EVERYONE },
  'GET /pins': { may: EVERYONE },
  'GET /wineries/{wineryId}': { may: EVERYONE },
  'GET /favorites': { may: SIGNED_IN },
  'PUT /favorites/{wineryId}': { may: SIGNED_IN },
  'DELETE /favorites/{wineryId}': { may: SIGNED_IN },
});
