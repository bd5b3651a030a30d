import type { TokenStore } from '../../src/services/tokenStore';

const TOKEN_KEY = 'planloom.sessionToken';

export const localStorageTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
