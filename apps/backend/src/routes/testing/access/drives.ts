export const drives = () => ({});
