import { router } from 'expo-router';

import { requireOnline } from '../connectivity/requireOnline';
import { useQuotaGuard } from './useQuotaGuard';

export const OFFLINE_CREATION_MESSAGE = 'Reconnect to create a project.';

/** Returns the handler of "New project", which opens the paywall at the project quota. */
export function useStartProject(): () => void {
  const { runWithinQuota } = useQuotaGuard();
  return requireOnline(
    () => runWithinQuota('blank', () => router.navigate('/new')),
    OFFLINE_CREATION_MESSAGE,
  );
}
