import { getCalendars, useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { api } from '../../api/client';
import { useIsOnline } from '../../api/connectivity';
import { accountQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';

export function getDeviceTimeZone(): string | undefined {
  return getCalendars()[0].timeZone ?? undefined;
}

async function reportTimeZone(timeZone: string): Promise<void> {
  const account = await queryClient.ensureQueryData(accountQueryOptions);
  if (account.timeZone !== timeZone) await api.patch('/account', { body: { timeZone } });
}

/**
 * Reports the device's time zone at launch and when it changes. It does not follow the account's
 * value, or two devices in different zones would overwrite each other without end.
 */
export function useTimeZoneReport(): void {
  const [{ timeZone }] = useCalendars();
  const isOnline = useIsOnline();

  useEffect(() => {
    // A failed report is repeated at the next launch or reconnection.
    if (timeZone && isOnline) reportTimeZone(timeZone).catch(() => undefined);
  }, [timeZone, isOnline]);
}
