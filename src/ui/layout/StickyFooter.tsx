import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme';
import { createStyles } from '../foundation/ThemeProvider';
import { BottomBar } from './BottomBar';
import { useBottomPadding } from './useBottomPadding';

const KEYBOARD_GAP = 8;

interface StickyFooterProps {
  hasDivider?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The last child of a `Screen`: its actions, above the home indicator or the keyboard. */
export function StickyFooter({ hasDivider = true, style, children }: StickyFooterProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - KEYBOARD_GAP }}>
      <BottomBar style={[styles.footer, hasDivider && styles.divider, { paddingBottom }, style]}>
        {children}
      </BottomBar>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: 8,
    paddingTop: 12,
    paddingHorizontal: spacing.screenMargin,
    backgroundColor: colors.layer0,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.strokeDivider },
}));
