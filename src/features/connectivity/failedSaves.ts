import { hasErrorCode, isRetryableError } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { queryClient } from '../../api/queryClient';
import { showSnackbar, triggerHaptic } from '../../ui';
import { showOfflineSnackbar } from './requireOnline';

function showFailedSave(error: unknown, retrySave: () => void): void {
  if (hasErrorCode(error, 'canceled', 'unauthenticated')) return;
  if (hasErrorCode(error, 'offline')) return showOfflineSnackbar();

  triggerHaptic('operationFailed');
  if (isRetryableError(error)) {
    const action = { label: 'Retry', onPress: retrySave };
    showSnackbar({ message: 'Couldn’t save your change', tone: 'error', action });
  } else {
    showSnackbar({ message: getErrorMessage(error), tone: 'error' });
  }
}

/** Shows a snackbar for each failed mutation that does not set `meta.handlesErrors`. */
export function startFailedSaveReports(): () => void {
  return queryClient.getMutationCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    const { mutation } = event;
    if (mutation.meta?.handlesErrors) return;
    showFailedSave(event.action.error, () => {
      // Another failure comes back through this subscription.
      mutation.execute(mutation.state.variables).catch(() => undefined);
    });
  });
}
