import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { configureApi } from '../../api/client';
import { startConnectivityMonitor } from '../../api/connectivityMonitor';
import { type Services, useServices } from '../../services/services';
import { restoreAppearance } from '../appearance/appearanceStore';
import { restoreSession } from '../auth/session';
import { useSessionStore } from '../auth/sessionStore';
import { startFailedSaveReports } from '../connectivity/failedSaves';
import { startErrorReports } from '../crashReports/errorReports';
import { startMoveSync } from '../moves/moveSync';

async function restoreState(services: Services): Promise<void> {
  await restoreAppearance();
  if (useSessionStore.getState().status === 'restoring') await restoreSession(services);
}

/** Starts the app-wide subscriptions and loads stored state. Returns whether that has finished. */
export function useStartup(): boolean {
  const services = useServices();

  useEffect(() => {
    configureApi(services);
    const stopConnectivityMonitor = startConnectivityMonitor(services.networkMonitor);
    const stopFailedSaveReports = startFailedSaveReports();
    const stopErrorReports = startErrorReports(services.crashReporter);
    const stopMoveSync = startMoveSync();
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      // `inactive` is a brief overlay, such as Control Center, during which events still arrive.
      if (state !== 'inactive') focusManager.setFocused(state === 'active');
    });
    void restoreState(services);
    return () => {
      stopConnectivityMonitor();
      stopFailedSaveReports();
      stopErrorReports();
      stopMoveSync();
      appStateSubscription.remove();
    };
  }, [services]);

  return useSessionStore((session) => session.status !== 'restoring');
}
