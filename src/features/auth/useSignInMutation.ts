import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { startSession } from './session';

/** Sends any request that answers with a session, and signs in with it. Null means canceled. */
export function useSignInMutation<Values>(
  sendRequest: (values: Values) => Promise<Schemas['SignInResponse'] | null>,
) {
  const services = useServices();
  return useMutation({
    async mutationFn(values: Values) {
      const session = await sendRequest(values);
      if (session) await startSession(services, session);
    },
    // Retry must reach the server even while the app considers it unreachable.
    meta: { handlesErrors: true, runsOffline: true },
  });
}
