/** The path at which the server's OAuth hand-off returns to the app. */
export const REDIRECT_PATH = 'oauth';

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

export interface Authorizer {
  /**
   * Opens `authorizationUrl`, a route of the API, in the system's authentication browser. Resolves
   * to the grant for the API to redeem, or to null if the user cancels. Rejects on a failure.
   */
  authorize(authorizationUrl: string): Promise<AuthorizationGrant | null>;
}
