import { TextInput, type TextInputProps } from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { corners, typography } from '../../../theme';
import { createStyles } from '../../../ui';
import { formatSpan } from '../geometry/days';
import { AXIS_HEIGHT, NAME_COLUMN_WIDTH } from '../geometry/dimensions';
import { clipX, getSpanExtent } from '../geometry/timeScale';
import type { BarDraft } from '../gestures/useBarDrag';
import type { Viewport } from '../gestures/useViewport';

const LABEL_WIDTH = 208;
const LABEL_HEIGHT = 30;
const FINGER_CLEARANCE = 10;
const EDGE_MARGIN = 6;

// A worklet can set the text of an input, but not of a `Text`.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface DraftLabelProps {
  viewport: Viewport;
  draft: SharedValue<BarDraft | null>;
}

/** The dates of the held bar, above the finger. */
export function DraftLabel({ viewport: { scale, scrollY, width }, draft }: DraftLabelProps) {
  const styles = useStyles();
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const current = draft.get();
    const text = current ? formatSpan(current) : '';
    // Reanimated passes settled props to React, where TextInput replaces `text` with `defaultValue`.
    return { text, defaultValue: text };
  });
  const position = useAnimatedStyle(() => {
    const current = draft.get();
    if (!current?.isHeld) return { opacity: 0, transform: [{ translateX: 0 }, { translateY: 0 }] };
    const { left, right } = getSpanExtent(scale.get(), current);
    const centerX = NAME_COLUMN_WIDTH + (clipX(left, width) + clipX(right, width)) / 2;
    const maxX = NAME_COLUMN_WIDTH + width - LABEL_WIDTH - EDGE_MARGIN;
    const rowY = AXIS_HEIGHT + current.top - scrollY.get();
    return {
      opacity: 1,
      transform: [
        { translateX: clamp(centerX - LABEL_WIDTH / 2, EDGE_MARGIN, maxX) },
        { translateY: Math.max(rowY - LABEL_HEIGHT - FINGER_CLEARANCE, 0) },
      ],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.label, position]}>
      <AnimatedTextInput
        testID="draft-dates"
        editable={false}
        allowFontScaling={false}
        animatedProps={textProps}
        style={styles.text}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow }) => ({
  label: {
    ...corners.full,
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    backgroundColor: colors.actionFill,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  text: {
    height: LABEL_HEIGHT,
    padding: 0,
    fontSize: typography.labelLarge.fontSize,
    fontWeight: '600',
    textAlign: 'center',
    color: colors.actionForeground,
  },
}));
