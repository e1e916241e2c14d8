export const hours = () => ({});
