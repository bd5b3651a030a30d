import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { type Authorizer, REDIRECT_PATH } from '../authorizer';

export const authSessionAuthorizer: Authorizer = {
  async authorize(authorizationUrl) {
    const request = new AuthRequest({
      clientId: 'planloom',
      redirectUri: makeRedirectUri({ native: `planloom://${REDIRECT_PATH}`, path: REDIRECT_PATH }),
    });
    const result = await request.promptAsync({ authorizationEndpoint: authorizationUrl });
    if (result.type !== 'success' && result.type !== 'error') return null;
    if (result.error?.code === 'access_denied') return null;

    const { code } = result.params;
    if (result.error || !code || !request.codeVerifier) {
      throw new Error(`The authorization failed: ${result.error?.code ?? 'no code'}`);
    }
    return { code, codeVerifier: request.codeVerifier };
  },
};
