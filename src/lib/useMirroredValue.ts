import { useState } from 'react';
import { type DerivedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors `value` in React state. Derive a coarse value, because each change is a render. */
export function useMirroredValue<Value>(value: DerivedValue<Value>): Value {
  const [state, setState] = useState(() => value.get());
  useAnimatedReaction(
    () => value.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setState, current);
    },
  );
  return state;
}
