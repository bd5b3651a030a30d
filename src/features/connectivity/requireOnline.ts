import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getIsOnline } from '../../api/connectivity';
import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { showSnackbar } from '../../ui';

export function showOfflineSnackbar(message = OFFLINE_MESSAGE): void {
  showSnackbar({ message, tone: 'warning', icon: WifiOff });
}

/** Wraps an event handler so that, while offline, it shows `offlineMessage` instead of running. */
export function requireOnline<Arguments extends unknown[]>(
  handler: (...handlerArguments: Arguments) => unknown,
  offlineMessage?: string,
): (...handlerArguments: Arguments) => void {
  return (...handlerArguments) => {
    if (getIsOnline()) handler(...handlerArguments);
    else showOfflineSnackbar(offlineMessage);
  };
}
