import { useMutation } from '@tanstack/react-query';

import { isConnectionError } from '../../api/apiError';
import { api } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { getUserKey } from '../../api/queryKeys';
import { type Services, useServices } from '../../services/services';
import { showSnackbar } from '../../ui';
import { clearSession } from '../auth/session';
import { useSessionStore } from '../auth/sessionStore';

export interface Transfer {
  projectId: string;
  userId: string;
}

/**
 * A deletion whose response was lost shows only as an expired session, which would keep the
 * user's data on the device.
 */
function clearSessionOnExpiry(services: Services): void {
  if (useSessionStore.getState().status === 'expired') return void clearSession(services);
  const unsubscribe = useSessionStore.subscribe(({ status }) => {
    if (status === 'signedIn') return;
    unsubscribe();
    if (status === 'expired') void clearSession(services);
  });
}

/** Transfers projects, then deletes the account. If a transfer fails, nothing is deleted. */
export function useDeleteAccount() {
  const services = useServices();
  return useMutation({
    async mutationFn(transfers: Transfer[]) {
      for (const { projectId, userId } of transfers) {
        await api.put('/projects/{project_id}/owner', {
          path: { project_id: projectId },
          body: { userId },
        });
      }
      await api.delete('/account').catch((error: unknown) => {
        if (isConnectionError(error)) clearSessionOnExpiry(services);
        throw error;
      });
    },
    meta: { handlesErrors: true },
    async onSuccess() {
      await clearSession(services);
      showSnackbar({ message: 'Your account was deleted' });
    },
    // Projects that were transferred leave the list, so that a retry skips them.
    onError: () => refreshQueries(getUserKey('projects')),
  });
}
