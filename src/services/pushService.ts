/** `undetermined` means that the system's prompt can still be shown. */
export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** An APNs or FCM token. */
export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface ScheduledNotification {
  date: Date;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** The system's notifications. Each `on…` method returns the function that unsubscribes. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  getToken(): Promise<PushToken>;
  onTokenChange(listener: (token: PushToken) => void): () => void;
  /** Reports the data of each notification that arrives while the app is in the foreground. */
  onReceive(listener: (data: unknown) => void): () => void;
  /** Reports the data of each tapped notification once, including the one that launched the app. */
  onOpen(listener: (data: unknown) => void): () => void;
  /** Replaces every scheduled notification. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Invalidates the token, and removes the scheduled and the displayed notifications. */
  unregister(): Promise<void>;
}
