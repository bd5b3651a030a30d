import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FocusEvent } from 'react-native';

import { spacing } from '../../theme';

interface SheetBodyProps {
  onHeightChange: (contentHeight: number) => void;
  children: ReactNode;
}

/** A sheet's scrolling content. It keeps the focused input visible when the keyboard shortens it. */
export function SheetBody({ onHeightChange, children }: SheetBodyProps) {
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedInput = useRef<FocusEvent['target']>(null);

  function scrollToFocusedInput(viewportHeight: number) {
    if (!contentRef.current) return;
    focusedInput.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetY = top + height + spacing.sectionGap - viewportHeight;
      if (offsetY > 0) scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => scrollToFocusedInput(nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        onFocus={({ target }) => void (focusedInput.current = target)}
        onBlur={() => void (focusedInput.current = null)}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: spacing.screenMargin, paddingVertical: 4 },
});
