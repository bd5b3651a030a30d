import type {
  PushPermission,
  PushService,
  PushToken,
  ScheduledNotification,
} from '../../src/services/pushService';

/** The system's notifications in a component test. */
export class InMemoryPushService implements PushService {
  permission: PushPermission = 'undetermined';
  /** What the user answers to the system's prompt. */
  promptAnswer: PushPermission = 'granted';
  /** The data of the notification that launched the app. */
  launchData: unknown = null;
  schedule: ScheduledNotification[] = [];
  hasOpenedSettings = false;
  isRegistered = false;
  emitTokenChange: (token: PushToken) => void = () => undefined;
  emitPush: (data: unknown) => void = () => undefined;
  emitTap: (data: unknown) => void = () => undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async openSettings() {
    this.hasOpenedSettings = true;
  }

  async getToken(): Promise<PushToken> {
    this.isRegistered = true;
    return { platform: 'ios', token: 'device-token' };
  }

  onTokenChange(listener: (token: PushToken) => void) {
    this.emitTokenChange = listener;
    return () => void (this.emitTokenChange = () => undefined);
  }

  onReceive(listener: (data: unknown) => void) {
    this.emitPush = listener;
    return () => void (this.emitPush = () => undefined);
  }

  onOpen(listener: (data: unknown) => void) {
    this.emitTap = listener;
    if (this.launchData) listener(this.launchData);
    this.launchData = null;
    return () => void (this.emitTap = () => undefined);
  }

  async replaceSchedule(notifications: ScheduledNotification[]) {
    this.schedule = notifications;
  }

  async unregister() {
    this.isRegistered = false;
    this.schedule = [];
  }

  reset(): void {
    Object.assign(this, new InMemoryPushService());
  }
}
