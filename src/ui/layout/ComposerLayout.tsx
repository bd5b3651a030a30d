import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { BottomBar } from './BottomBar';
import { useBottomPadding } from './useBottomPadding';

const KEYBOARD_GAP = 8;

interface ComposerLayoutProps {
  composer: ReactNode;
  children: ReactNode;
}

/** The last child of a `Screen`: a list over a `MessageInput`. The keyboard shortens the list. */
export function ComposerLayout({ composer, children }: ComposerLayoutProps) {
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the padding that clears it goes behind the keys.
      keyboardVerticalOffset={KEYBOARD_GAP - paddingBottom}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
      <BottomBar style={[styles.composer, { paddingBottom }]}>{composer}</BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  composer: { flexShrink: 1, gap: 6, paddingTop: 6, paddingHorizontal: 12 },
});
