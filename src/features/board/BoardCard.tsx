import { memo, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { corners, motion } from '../../theme';
import { createStyles } from '../../ui';
import { useIsWaitingToSync } from '../moves/moveQueue';
import { openTask } from '../tasks/openTask';
import { CARD_GAP } from './boardLayout';
import { type CardDetails, describeCard } from './cardDetails';
import { CardFace } from './CardFace';
import { type CardActionHandler, listCardActions } from './useCardActions';

const SHAKE_DIRECTIONS = [-1, 1, -1, 1, 0];

interface BoardCardProps extends CardDetails {
  projectId: string;
  /** Leaves only an outline where the lifted card was. */
  isDragged: boolean;
  isRejected: boolean;
  onAction: CardActionHandler;
}

function useRejectionShake(isRejected: boolean) {
  const offset = useSharedValue(0);
  useEffect(() => {
    if (!isRejected) return;
    const { distance, duration } = motion.rejectShake;
    const steps = SHAKE_DIRECTIONS.map((direction) =>
      withTiming(direction * distance, { duration: duration / SHAKE_DIRECTIONS.length }),
    );
    offset.set(withSequence(...steps));
  }, [isRejected, offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
}

export const BoardCard = memo(function BoardCard({
  projectId,
  isDragged,
  isRejected,
  onAction,
  ...details
}: BoardCardProps) {
  const { task } = details;
  const styles = useStyles();
  const isWaitingToSync = useIsWaitingToSync(task.id);
  const shakeStyle = useRejectionShake(isRejected);

  return (
    <Animated.View style={[styles.cell, shakeStyle]}>
      <Pressable
        role="button"
        aria-label={describeCard(details, isWaitingToSync)}
        accessibilityActions={listCardActions(task)}
        onAccessibilityAction={({ nativeEvent }) => onAction(task, nativeEvent.actionName)}
        disabled={isDragged}
        onPress={() => openTask(projectId, task.id)}
        style={({ pressed }) => [
          styles.card,
          pressed && styles.pressed,
          isRejected && styles.rejected,
          isDragged && styles.outline,
        ]}
      >
        <View style={isDragged && styles.hidden}>
          <CardFace {...details} isWaitingToSync={isWaitingToSync} />
        </View>
      </Pressable>
    </Animated.View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cell: { paddingBottom: CARD_GAP },
  card: {
    ...corners.small,
    borderWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
  },
  pressed: { backgroundColor: colors.layer2 },
  rejected: { borderColor: colors.statusWarning },
  outline: {
    borderStyle: 'dashed',
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer0,
  },
  hidden: { opacity: 0 },
}));
