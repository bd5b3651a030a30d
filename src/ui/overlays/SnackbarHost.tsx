import { useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeInDown,
  ReduceMotion,
  useReducedMotion,
} from 'react-native-reanimated';

import { corners, motion, spacing } from '../../theme';
import { TextLink } from '../controls/TextLink';
import { AppText } from '../foundation/AppText';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';
import { TONES } from '../foundation/tones';
import { useAnnouncement } from '../foundation/useAnnouncement';
import { useFrontmostBottomBarHeight } from '../layout/BottomBar';
import { useBottomPadding } from '../layout/useBottomPadding';
import { getSnackbarDuration } from './snackbarDuration';
import { hideSnackbar, useSnackbarStore, type SnackbarOptions } from './snackbarStore';

const BOTTOM_GAP = 12;

const SLIDE_IN = FadeInDown.duration(motion.snackbarEnter.duration);
const CROSSFADE = FadeIn.duration(motion.crossfade.duration).reduceMotion(ReduceMotion.Never);

export function SnackbarHost() {
  const styles = useStyles();
  const { id, options } = useSnackbarStore();
  const bottomPadding = useBottomPadding();
  const bottom = Math.max(useFrontmostBottomBarHeight(), bottomPadding) + BOTTOM_GAP;
  useEffect(() => hideSnackbar, []);

  return (
    <KeyboardStickyView offset={{ opened: bottomPadding }} style={[styles.host, { bottom }]}>
      {options && <Snackbar key={id} {...options} />}
    </KeyboardStickyView>
  );
}

function Snackbar({ message, detail, tone = 'neutral', icon, action }: SnackbarOptions) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(detail ? `${message}. ${detail}` : message);
  useEffect(() => {
    const timer = getSnackbarDuration().then((durationMs) => setTimeout(hideSnackbar, durationMs));
    return () => void timer.then(clearTimeout);
  }, []);

  return (
    <Animated.View
      entering={isMotionReduced ? CROSSFADE : SLIDE_IN}
      onAccessibilityEscape={hideSnackbar}
      style={styles.snackbar}
    >
      <Icon icon={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View accessible role="status" style={styles.text}>
        <AppText variant="labelLarge" weight="600">
          {message}
        </AppText>
        {!!detail && (
          <AppText variant="labelMedium" color="foregroundMedium">
            {detail}
          </AppText>
        )}
      </View>
      {action && (
        <TextLink
          {...action}
          variant="bodyMedium"
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  host: { position: 'absolute', left: spacing.screenMargin, right: spacing.screenMargin },
  snackbar: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    padding: spacing.cardPadding,
    borderWidth: 1,
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer2,
    boxShadow: floatingShadow,
  },
  text: { flex: 1 },
}));
