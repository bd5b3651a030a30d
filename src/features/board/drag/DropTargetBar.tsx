import { useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Schemas } from '../../../api/types';
import { COMPACT_FONT_SCALE_LIMIT, corners, getTint, motion } from '../../../theme';
import {
  AppText,
  createStyles,
  STATUS_COLORS,
  STATUS_LABELS,
  StatusSymbol,
  triggerHaptic,
  useTheme,
} from '../../../ui';
import type { MoveRefusal } from '../../moves/moveRules';
import { TASK_STATUSES } from '../../tasks/taskRules';
import type { DragValues } from './dragValues';

type TaskStatus = Schemas['TaskStatus'];

const REFUSAL_HINTS: Record<MoveRefusal['reason'], string> = {
  locked: 'This task is locked',
  forbidden: 'You can’t move this task',
  archived: 'This project is archived',
};

interface DropTargetBarProps {
  target: DragValues['target'];
  sourceStatus: TaskStatus;
  /** By column index. */
  refusals: (MoveRefusal | null)[];
  /** The bar fills the board from here down. */
  top: number;
}

/** Covers the column switcher during a drag. */
export function DropTargetBar({ target, sourceStatus, refusals, top }: DropTargetBarProps) {
  const styles = useStyles();
  const [hoveredIndex, setHoveredIndex] = useState(-1);

  function enterTarget(columnIndex: number) {
    if (columnIndex >= 0) triggerHaptic('dropTargetEnter');
    setHoveredIndex(columnIndex);
  }
  useAnimatedReaction(
    () => target.get()?.columnIndex ?? -1,
    (columnIndex, previousIndex) => {
      if (columnIndex !== (previousIndex ?? -1)) scheduleOnRN(enterTarget, columnIndex);
    },
  );

  const hoveredStatus = TASK_STATUSES[hoveredIndex];
  const refusal = refusals.find(Boolean);
  let hint = 'Drop on a status, or between cards';
  if (refusal) hint = REFUSAL_HINTS[refusal.reason];
  else if (hoveredStatus && hoveredStatus !== sourceStatus) {
    hint = `Release to move to ${STATUS_LABELS[hoveredStatus]}`;
  }

  return (
    <Animated.View
      entering={FadeIn.duration(motion.pressFeedback.duration)}
      style={[styles.bar, { top }]}
    >
      <View style={styles.targets}>
        {TASK_STATUSES.map((status, index) => (
          <DropTargetCell
            key={status}
            status={status}
            isSource={status === sourceStatus}
            isRefusing={status !== sourceStatus && !!refusals[index]}
            isHovered={index === hoveredIndex}
          />
        ))}
      </View>
      <AppText
        variant="labelLarge"
        color="foregroundMedium"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {hint}
      </AppText>
    </Animated.View>
  );
}

interface DropTargetCellProps {
  status: TaskStatus;
  isSource: boolean;
  isRefusing: boolean;
  isHovered: boolean;
}

function DropTargetCell({ status, isSource, isRefusing, isHovered }: DropTargetCellProps) {
  const styles = useStyles();
  const theme = useTheme();
  const token = isRefusing ? 'statusLocked' : STATUS_COLORS[status];
  const hoveredStyle = [
    styles.hovered,
    { borderColor: theme.graphicColors[token], backgroundColor: getTint(theme, token) },
  ];
  return (
    <View
      aria-label={`Drop in ${STATUS_LABELS[status]}`}
      aria-disabled={isRefusing}
      style={[styles.target, isSource ? styles.source : isHovered && hoveredStyle]}
    >
      <StatusSymbol status={isRefusing ? 'locked' : status} size={22} />
      <AppText
        variant="labelMedium"
        weight="600"
        color={isSource || isRefusing ? 'foregroundMedium' : 'foregroundHigh'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: 10,
    paddingTop: 18,
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
    pointerEvents: 'none',
  },
  targets: { flexDirection: 'row', gap: 6 },
  target: {
    ...corners.small,
    flex: 1,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.strokeControl,
  },
  source: { borderStyle: 'solid', borderColor: colors.layer2, backgroundColor: colors.layer2 },
  hovered: { borderWidth: 2, borderStyle: 'solid' },
}));
