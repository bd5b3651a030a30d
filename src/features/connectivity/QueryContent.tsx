import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { hasErrorCode, isUnavailableError } from '../../api/apiError';
import { useIsOnline } from '../../api/connectivity';
import { probeServer } from '../../api/connectivityMonitor';
import { getErrorMessage } from '../../api/errorMessages';
import { PlaceholderView } from '../../ui';
import { UnavailableView } from './UnavailableView';

interface QueryContentProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined } & Pick<UseQueryResult, 'error'> & { refetch(): unknown };
  /** Completes "Couldn’t load …", as in "your projects". */
  subject: string;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a query's data, cached or fresh, or else the state that explains why there is none. */
export function QueryContent<Data>({
  query,
  subject,
  skeleton,
  children,
}: QueryContentProps<Data>) {
  const isOnline = useIsOnline();
  const { data, error } = query;

  function retryQuery() {
    if (!isOnline) void probeServer();
    query.refetch();
  }

  if (isUnavailableError(error)) return <UnavailableView />;
  if (data !== undefined) return children(data);
  if (!isOnline && !hasErrorCode(error, 'timeout')) {
    return (
      <PlaceholderView
        icon={WifiOff}
        title="You’re offline"
        message="This will load when you reconnect."
      />
    );
  }
  if (!error) return skeleton;
  return (
    <PlaceholderView
      icon={CloudOff}
      title={`Couldn’t load ${subject}`}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', icon: RotateCw, onPress: retryQuery }}
    />
  );
}
