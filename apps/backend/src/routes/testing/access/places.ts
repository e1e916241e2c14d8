import { EVERYONE } from './who';

export const places = () => ({
  'GET /nearest-town': { may: EVERYONE, query: '?lat=40&lng=-70' },
  'GET /places': { may: EVERYONE, query: '?q=wat' },
  'POST /geocode': { may: EVERYONE, query: '?q=14891' },
});
