import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const MIN_INTERVAL_MS = 100;

const EFFECTS = {
  selectionChange: () => selectionAsync(),
  dragActivation: () => impactAsync(ImpactFeedbackStyle.Soft),
  dropTargetEnter: () => impactAsync(ImpactFeedbackStyle.Rigid),
  submitAction: () => impactAsync(ImpactFeedbackStyle.Medium),
  destructiveAction: () => impactAsync(ImpactFeedbackStyle.Heavy),
  operationSucceeded: () => notificationAsync(NotificationFeedbackType.Success),
  operationRejected: () => notificationAsync(NotificationFeedbackType.Warning),
  operationFailed: () => notificationAsync(NotificationFeedbackType.Error),
};

type HapticEvent = keyof typeof EFFECTS;

const lastTriggerTimes = new Map<HapticEvent, number>();

/** Plays the effect for `event`, at most once per `MIN_INTERVAL_MS`. */
export function triggerHaptic(event: HapticEvent): void {
  const now = performance.now();
  if (now - (lastTriggerTimes.get(event) ?? -Infinity) < MIN_INTERVAL_MS) return;
  lastTriggerTimes.set(event, now);
  // A device without a haptic engine rejects the call, which must not fail the user's action.
  EFFECTS[event]().catch(() => undefined);
}
