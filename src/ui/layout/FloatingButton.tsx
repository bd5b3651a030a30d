import { corners, spacing } from '../../theme';
import { PressableButton, type PressableButtonProps } from '../controls/PressableButton';
import { createStyles } from '../foundation/ThemeProvider';
import { BottomBar } from './BottomBar';
import { useBottomPadding } from './useBottomPadding';

/** The screen's filled action as a pill over the bottom right corner of its content. */
export function FloatingButton(props: Omit<PressableButtonProps, 'variant' | 'compact' | 'style'>) {
  const styles = useStyles();
  const bottomPadding = useBottomPadding();
  return (
    <BottomBar style={[styles.container, { paddingBottom: bottomPadding + 4 }]}>
      <PressableButton {...props} style={styles.button} />
    </BottomBar>
  );
}

const useStyles = createStyles(({ floatingShadow }) => ({
  container: {
    position: 'absolute',
    right: spacing.screenMargin,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  button: { ...corners.full, paddingRight: 20, boxShadow: floatingShadow },
}));
