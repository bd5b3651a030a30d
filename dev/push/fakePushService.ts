import AsyncStorage from '@react-native-async-storage/async-storage';
import Bell from 'lucide-react-native/icons/bell';

import { createId } from '../../src/api/ids';
import type { PushService, ScheduledNotification } from '../../src/services/pushService';
import { showSnackbar } from '../../src/ui';
import { FAKE_PERMISSION_KEY } from './storageKeys';

const POLL_INTERVAL_MS = 1000;

type Listener = (data: unknown) => void;
type FakePush = Omit<ScheduledNotification, 'date'>;

function addListener(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/**
 * Emits the pushes that the dev server's fake gateway holds for this device, and shows each as a
 * snackbar in place of the system's banner. The prompt and Settings both grant the permission.
 */
export function createFakePushService(apiUrl: string): PushService {
  const receiveListeners = new Set<Listener>();
  const openListeners = new Set<Listener>();
  let token: string | null = null;
  let schedule: ScheduledNotification[] = [];

  function showPush({ title, body, data }: FakePush): void {
    receiveListeners.forEach((listener) => listener(data));
    const openPush = () => openListeners.forEach((listener) => listener(data));
    showSnackbar({
      message: title,
      detail: body,
      icon: Bell,
      action: { label: 'Open', onPress: openPush },
    });
  }

  async function fetchPushes(): Promise<FakePush[]> {
    if (!token) return [];
    const response = await fetch(`${apiUrl}/dev/pushes/${token}`, { method: 'DELETE' });
    return response.json();
  }

  async function pollPushes(): Promise<void> {
    const now = new Date();
    schedule.filter(({ date }) => date <= now).forEach(showPush);
    schedule = schedule.filter(({ date }) => date > now);
    (await fetchPushes().catch(() => [])).forEach(showPush);
    setTimeout(pollPushes, POLL_INTERVAL_MS);
  }
  void pollPushes();

  async function grantPermission(): Promise<'granted'> {
    await AsyncStorage.setItem(FAKE_PERMISSION_KEY, 'granted');
    return 'granted';
  }

  return {
    async getPermission() {
      const permission = await AsyncStorage.getItem(FAKE_PERMISSION_KEY);
      return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
    },
    requestPermission: grantPermission,
    openSettings: async () => void (await grantPermission()),
    async getToken() {
      token ??= createId();
      return { platform: 'ios', token };
    },
    onTokenChange: () => () => undefined,
    onReceive: (listener) => addListener(receiveListeners, listener),
    onOpen: (listener) => addListener(openListeners, listener),
    replaceSchedule: async (notifications) => void (schedule = notifications),
    async unregister() {
      token = null;
      schedule = [];
    },
  };
}
