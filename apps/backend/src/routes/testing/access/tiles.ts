export const tiles = () => ({});
