export const memberLists = () => ({});
