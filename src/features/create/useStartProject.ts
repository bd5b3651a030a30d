import { router } from 'expo-router';

import { requireOnline } from '../connectivity/requireOnline';
import { useQuotaGuard } from './useQuotaGuard';

export const OFFLINE_CREATION_MESSAGE = 'Reconnect to create a project.';

function openNewProject(): void {
  router.navigate('/new');
}

/** Returns the handler of "New project", which opens the paywall first at the project quota. */
export function useStartProject(): () => void {
  const { runWithinQuota } = useQuotaGuard();
  return requireOnline(
    () => runWithinQuota('blank', openNewProject, openNewProject),
    OFFLINE_CREATION_MESSAGE,
  );
}
