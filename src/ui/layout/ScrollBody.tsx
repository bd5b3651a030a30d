import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomBarHeight } from './BottomBar';
import { useContentPadding } from './useContentPadding';
import { useRefreshControl } from './useRefreshControl';

/** Leaves room below the focused input for its error message. */
const FOCUSED_INPUT_CLEARANCE = 48;

type ScrollBodyProps = ComponentProps<typeof KeyboardAwareScrollView> & {
  /** Enables pull to refresh. The indicator stays until the promise settles. */
  onRefresh?: () => Promise<unknown>;
  hasFloatingButton?: boolean;
};

/** A screen's scrolling content, with screen margins. It keeps the focused input visible. */
export function ScrollBody({
  onRefresh,
  hasFloatingButton,
  style,
  contentContainerStyle,
  ...scrollViewProps
}: ScrollBodyProps) {
  const contentPadding = useContentPadding({ hasFloatingButton });
  const refreshControl = useRefreshControl(onRefresh);
  const bottomBarHeight = useBottomBarHeight();
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomBarHeight + FOCUSED_INPUT_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={refreshControl}
      style={[styles.scrollView, style]}
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1 },
});
