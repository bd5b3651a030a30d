import { useMutation } from '@tanstack/react-query';

import { api } from '../../api/client';

/** Asks the server to mail a password reset code. */
export function useResetCodeMutation() {
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/password-reset-code', { body: { email } }),
    meta: { handlesErrors: true, runsOffline: true },
  });
}
