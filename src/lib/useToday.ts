import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, getToday } from './calendarDate';

function subscribeToDayChange(onDayChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleMidnightCheck() {
    timer = setTimeout(checkDay, startOfTomorrow().getTime() - Date.now());
  }

  function checkDay() {
    clearTimeout(timer);
    scheduleMidnightCheck();
    onDayChange();
  }

  scheduleMidnightCheck();
  // Timers do not run in the background, and the time zone may have changed there.
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the device's current day and re-renders at midnight. Call it once a screen. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToDayChange, getToday);
}
