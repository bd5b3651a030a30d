import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import type { Schemas } from '../../../api/types';
import type { CalendarDate } from '../../../lib/calendarDate';
import { applyOpacity, corners } from '../../../theme';
import {
  type AvatarUser,
  createStyles,
  STATUS_COLORS,
  StatusSymbol,
  UserAvatar,
  useTheme,
} from '../../../ui';
import { convertToDay } from '../geometry/days';
import { BAR_HEIGHTS, CLIP_MARGIN } from '../geometry/dimensions';
import type { Bar } from '../geometry/rows';
import { clipX, type Extent, getDayX, getSpanExtent } from '../geometry/timeScale';
import type { BarDraft } from '../gestures/useBarDrag';
import type { Viewport } from '../gestures/useViewport';
import { ChartText } from './ChartText';

const AVATAR_SIZE = 18;
const LOCK_SIZE = 12;
const CONTENT_INSET = 3;

type TaskCard = Schemas['TaskCard'];

interface TaskBarProps {
  task: TaskCard;
  bar: Bar;
  assignee: AvatarUser | null;
  isLocked: boolean;
  isCritical: boolean;
  /** "2 days late", for an overdue task. */
  delay: string | null;
  today: CalendarDate;
  viewport: Viewport;
  draft: SharedValue<BarDraft | null>;
}

/** Returns the share of the bar that is solid. Without steps, a started task is solid. */
function getSolidFraction({ status, stepCount, doneStepCount }: TaskCard): number {
  if (status === 'done') return 1;
  if (stepCount === 0) return status === 'todo' ? 0 : 1;
  return doneStepCount / stepCount;
}

export function TaskBar(props: TaskBarProps) {
  const { task, bar, assignee, isLocked, isCritical, delay, viewport, draft } = props;
  const { scale, dayDetail, width } = viewport;
  const styles = useStyles();
  const { colors, graphicColors } = useTheme();
  const isNeutral = task.status === 'todo' && !delay;
  const color = graphicColors[STATUS_COLORS[delay ? 'overdue' : task.status]];
  const progress = getSolidFraction(task);
  const minAvatarWidth = AVATAR_SIZE + CONTENT_INSET + (isLocked ? LOCK_SIZE + CONTENT_INSET : 0);

  const extent = useDerivedValue(() => {
    const current = draft.get();
    return getSpanExtent(scale.get(), current?.taskId === bar.taskId ? current : bar);
  });
  const frame = useAnimatedStyle(() => {
    const left = clipX(extent.get().left, width);
    return {
      width: clipX(extent.get().right, width) - left,
      height: interpolate(dayDetail.get(), [0, 1], [BAR_HEIGHTS.week, BAR_HEIGHTS.day]),
      transform: [{ translateX: left }],
    };
  });
  const fill = useAnimatedStyle(() => {
    const { left, right } = extent.get();
    return { width: clipX(left + (right - left) * progress, width) - clipX(left, width) };
  });
  // The lock and the avatar stay in view while an end of the bar is not.
  const lockPosition = useAnimatedStyle(() => {
    const { left, right } = extent.get();
    return {
      opacity: right - Math.max(left, 0) < LOCK_SIZE + 2 * CONTENT_INSET ? 0 : 1,
      transform: [{ translateX: Math.max(-clipX(left, width), 0) }],
    };
  });
  const avatarPosition = useAnimatedStyle(() => {
    const { left, right } = extent.get();
    const visibleWidth = Math.min(right, width) - Math.max(left, 0);
    return {
      opacity: visibleWidth < minAvatarWidth ? 0 : dayDetail.get(),
      transform: [{ translateX: Math.min(width - CONTENT_INSET - clipX(right, width), 0) }],
    };
  });
  const liftedColor = colors.foregroundHigh;
  const restingColor = isCritical ? graphicColors.statusCritical : colors.strokeControl;
  const restingWidth = isCritical ? 2 : Number(isNeutral);
  const outline = useAnimatedStyle(() => {
    const current = draft.get();
    const handle = current?.taskId === bar.taskId && current.isHeld ? current.handle : null;
    const borderWidth = handle ? 2 : restingWidth;
    return {
      borderColor: handle ? liftedColor : restingColor,
      borderTopWidth: borderWidth,
      borderBottomWidth: borderWidth,
      borderLeftWidth: handle === 'start' ? 6 : borderWidth,
      borderRightWidth: handle === 'end' ? 6 : borderWidth,
    };
  });

  return (
    <>
      {delay && <OverdueExtension {...props} extent={extent} />}
      <Animated.View testID={`bar-${task.id}`} style={[styles.bar, frame]}>
        <View
          style={[styles.layer, { backgroundColor: applyOpacity(color, isNeutral ? 0.22 : 0.4) }]}
        />
        <Animated.View
          style={[styles.fill, { backgroundColor: isNeutral ? colors.strokeControl : color }, fill]}
        />
        {isLocked && (
          <Animated.View style={[styles.lock, lockPosition]}>
            <StatusSymbol status="locked" size={LOCK_SIZE} />
          </Animated.View>
        )}
        {assignee && (
          <Animated.View style={[styles.avatar, avatarPosition]}>
            <UserAvatar user={assignee} size={AVATAR_SIZE} />
          </Animated.View>
        )}
        <Animated.View style={[styles.layer, corners.extraSmall, outline]} />
      </Animated.View>
    </>
  );
}

/** The dashed part from an overdue bar to the today line. */
function OverdueExtension({
  bar,
  delay,
  today,
  viewport: { scale, dayDetail, width },
  draft,
  extent,
}: TaskBarProps & { extent: DerivedValue<Extent> }) {
  const styles = useStyles();
  const todayDay = convertToDay(today);
  const frame = useAnimatedStyle(() => {
    const todayX = getDayX(scale.get(), todayDay + 0.5);
    const barRight = extent.get().right;
    // It starts beneath the bar, to fill the rounded corners.
    const left = clipX(barRight - Math.min(CLIP_MARGIN / 2, scale.get().dayWidth), width);
    return {
      width: Math.max(clipX(todayX, width) - left, 0),
      height: interpolate(dayDetail.get(), [0, 1], [BAR_HEIGHTS.week, BAR_HEIGHTS.day]),
      opacity: todayX < 0 || draft.get()?.taskId === bar.taskId ? 0 : 1,
      transform: [{ translateX: left }],
    };
  });

  return (
    <Animated.View style={[styles.extension, frame]}>
      <View style={styles.dashes} />
      <ChartText color="statusOverdue" style={styles.delay}>
        {delay}
      </ChartText>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, graphicColors }) => ({
  bar: {
    ...corners.extraSmall,
    position: 'absolute',
    left: 0,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.layer0,
  },
  layer: StyleSheet.absoluteFill,
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  lock: { position: 'absolute', left: CONTENT_INSET + 1 },
  avatar: { position: 'absolute', right: CONTENT_INSET - 1 },
  extension: { position: 'absolute', left: 0, justifyContent: 'center' },
  dashes: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: graphicColors.statusOverdue,
  },
  delay: { position: 'absolute', left: '100%', width: 110, maxWidth: 110, marginLeft: 8 },
}));
