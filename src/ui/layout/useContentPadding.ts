import { spacing } from '../../theme';
import { useBottomPadding } from './useBottomPadding';

const FLOATING_BUTTON_CLEARANCE = 56;

/** Returns the `contentContainerStyle` of a list that fills a screen. */
export function useContentPadding({ hasFloatingButton = false } = {}) {
  const bottomPadding = useBottomPadding();
  return {
    paddingTop: 12,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: bottomPadding + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0) + 8,
  };
}
