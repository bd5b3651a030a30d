import WifiOff from 'lucide-react-native/icons/wifi-off';

import { isConnectionError, isRetryableError } from '../../api/apiError';
import { useConnectivityStore } from '../../api/connectivity';
import { getErrorMessage } from '../../api/errorMessages';
import { InlineAlert } from '../../ui';

interface AuthAlertProps {
  /** A failure that belongs to no single field. */
  error: unknown;
  offlineMessage: string;
  onRetry(): void;
}

export function AuthAlert({ error, offlineMessage, onRetry }: AuthAlertProps) {
  const hasNetwork = useConnectivityStore((state) => state.hasNetwork);
  if (!hasNetwork) return <InlineAlert tone="warning" icon={WifiOff} message={offlineMessage} />;
  if (!error) return null;
  return (
    <InlineAlert
      tone="error"
      message={isConnectionError(error) ? 'Couldn’t reach Planloom.' : getErrorMessage(error)}
      action={isRetryableError(error) ? { label: 'Retry', onPress: onRetry } : undefined}
    />
  );
}
