import { useMutation } from '@tanstack/react-query';

import type { Schemas } from '../../api/types';
import { useServices } from '../../services/services';
import { startSession } from './session';

/** Sends any request that answers with a session, and signs in with it. */
export function useSignInMutation<Values>(
  sendRequest: (values: Values) => Promise<Schemas['SignInResponse']>,
) {
  const services = useServices();
  return useMutation({
    mutationFn: async (values: Values) => startSession(services, await sendRequest(values)),
    // Retry must reach the server even while the app considers it unreachable.
    meta: { handlesErrors: true, runsOffline: true },
  });
}
