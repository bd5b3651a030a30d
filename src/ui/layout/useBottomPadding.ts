import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 12;

/** Returns the padding that keeps a control at the bottom edge clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
}
