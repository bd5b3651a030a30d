import { REDIRECT_PATH } from '../src/services/authorizer';

const REDIRECT_PATTERN = new RegExp(`^[^?]*/${REDIRECT_PATH}\\?`);

/** Android also sends an authorization's redirect to the router, which has no screen for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!REDIRECT_PATTERN.test(path)) return path;
  return initial ? '/' : null;
}
