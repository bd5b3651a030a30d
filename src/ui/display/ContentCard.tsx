import { corners, spacing } from '../../theme';
import { createStyles } from '../foundation/ThemeProvider';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

/** An outlined card, pressable when it has `onPress`. `checked` outlines it as the selection. */
export function ContentCard({ style, ...surfaceProps }: PressableSurfaceProps) {
  const styles = useStyles();
  return (
    <PressableSurface
      {...surfaceProps}
      style={[styles.card, surfaceProps.checked && styles.checked, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    ...corners.large,
    padding: spacing.cardPadding,
    borderWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
  },
  checked: { borderColor: colors.selection },
}));
