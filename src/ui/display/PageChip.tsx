import { Pressable, View } from 'react-native';

import { corners, getTint } from '../../theme';
import { AppText } from '../foundation/AppText';
import { createStyles } from '../foundation/ThemeProvider';

interface PageChipProps {
  page: number;
  accessibilityLabel?: string;
  /** Opens the quote. Without it the chip is static. */
  onPress?: () => void;
}

/** Cites a page of the brief. */
export function PageChip({
  page,
  accessibilityLabel = `Source, page ${page}`,
  onPress,
}: PageChipProps) {
  const styles = useStyles();
  const chip = (
    <View style={styles.chip}>
      <AppText variant="labelSmall" weight="600" color="selection">
        {`p. ${page}`}
      </AppText>
    </View>
  );
  if (!onPress) return chip;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      {chip}
    </Pressable>
  );
}

const useStyles = createStyles((theme) => ({
  target: { paddingVertical: 11, marginVertical: -11, paddingHorizontal: 6, marginHorizontal: -6 },
  pressed: { opacity: 0.6 },
  chip: {
    ...corners.extraSmall,
    minWidth: 32,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 7,
    backgroundColor: getTint(theme, 'selection'),
  },
}));
