import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/services';

/** The system's permission. Like every query, it is read again on a return to the foreground. */
export function usePushPermission() {
  const { pushService } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['device', 'pushPermission'],
    queryFn: () => pushService.getPermission(),
    networkMode: 'always',
    gcTime: 0,
    meta: { persist: false },
  });

  /** Shows the system's prompt, or opens Settings once the prompt has been refused. */
  async function enablePush(): Promise<void> {
    await (permission === 'denied' ? pushService.openSettings() : pushService.requestPermission());
    await refetch();
  }

  return { permission, enablePush };
}
