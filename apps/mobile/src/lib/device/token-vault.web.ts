const KEY = 'session-token';

// A browser has no secure store; the server's content policy keeps other scripts away from this one.
export const tokenVault = {
  read: async (): Promise<string | null> => localStorage.getItem(KEY),
  write: async (token: string): Promise<void> => localStorage.setItem(KEY, token),
  clear: async (): Promise<void> => localStorage.removeItem(KEY),
};
