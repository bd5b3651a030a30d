import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../tokenStore';

const TOKEN_KEY = 'planloom.sessionToken';

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      // A push can launch the app while the phone is locked, and a backup must not carry the token.
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
