import { EVERYONE } from './who';

export const tiles = () => ({
  'GET /tiles': { may: EVERYONE },
  'GET /tiles/{z}/{x}/{y}': { may: EVERYONE, params: { z: 8, x: 73, y: 94 } },
});
