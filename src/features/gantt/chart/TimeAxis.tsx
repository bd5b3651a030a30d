import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { type CalendarDate, formatDatePattern } from '../../../lib/calendarDate';
import { getFirstWeekdayIndex } from '../../../lib/firstWeekday';
import { useMirroredValue } from '../../../lib/useMirroredValue';
import { corners } from '../../../theme';
import { createStyles } from '../../../ui';
import { convertToDate, convertToDay, getMonthStart } from '../geometry/days';
import { AXIS_HEIGHT, NAME_COLUMN_WIDTH } from '../geometry/dimensions';
import { getCenterWeekStart, getDayAt, getDayX, listMountedWeeks } from '../geometry/timeScale';
import type { Viewport } from '../gestures/useViewport';
import { ChartText } from './ChartText';
import { WeekColumn } from './WeekColumn';

const TODAY_LABEL_WIDTH = 48;
const TODAY_LINE_WIDTH = 1.5;

interface TimeAxisProps {
  viewport: Viewport;
  today: CalendarDate;
  workingWeekdays: readonly number[];
}

/** Names the month of the day in the middle of the view. */
function MonthTitle({ viewport: { scale, width } }: Pick<TimeAxisProps, 'viewport'>) {
  const monthStart = useMirroredValue(
    useDerivedValue(() => getMonthStart(getDayAt(scale.get(), width / 2))),
  );
  return (
    <ChartText variant="labelMedium">
      {formatDatePattern(convertToDate(monthStart), 'MMMM yyyy')}
    </ChartText>
  );
}

function TodayLine({ viewport: { scale, dayDetail, width }, today }: TimeAxisProps) {
  const styles = useStyles();
  const todayDay = convertToDay(today);
  const position = useAnimatedStyle(() => {
    const x = getDayX(scale.get(), todayDay + 0.5) - TODAY_LABEL_WIDTH / 2;
    return { transform: [{ translateX: clamp(x, -TODAY_LABEL_WIDTH, width) }] };
  });
  const labelOpacity = useAnimatedStyle(() => ({ opacity: 1 - dayDetail.get() }));
  return (
    <Animated.View style={[styles.today, position]}>
      <Animated.View style={[styles.todayLabel, labelOpacity]}>
        <ChartText color="actionForeground" align="center">
          Today
        </ChartText>
      </Animated.View>
      <View style={styles.todayLine} />
    </Animated.View>
  );
}

/** Everything behind the rows: the frozen axis and name column, days off and the today line. */
export const TimeAxis = memo(function TimeAxis(props: TimeAxisProps) {
  const styles = useStyles();
  const { scale, width } = props.viewport;
  const [firstWeekdayIndex] = useState(getFirstWeekdayIndex);
  const centerWeekStart = useMirroredValue(
    useDerivedValue(() => getCenterWeekStart(scale.get(), width, firstWeekdayIndex)),
  );
  return (
    <>
      <View style={styles.axis} />
      <View aria-hidden style={styles.timeline}>
        {listMountedWeeks(centerWeekStart, width).map((week) => (
          <WeekColumn key={week.startDay} {...week} {...props} />
        ))}
        <TodayLine {...props} />
      </View>
      <View style={styles.names}>
        <View style={styles.corner}>
          <MonthTitle viewport={props.viewport} />
        </View>
      </View>
    </>
  );
});

const useStyles = createStyles(({ colors }) => ({
  axis: {
    height: AXIS_HEIGHT,
    borderBottomWidth: 1,
    borderColor: colors.strokeDivider,
    backgroundColor: colors.layer1,
  },
  timeline: { ...StyleSheet.absoluteFill, left: NAME_COLUMN_WIDTH, overflow: 'hidden' },
  names: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: NAME_COLUMN_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer1,
  },
  corner: {
    justifyContent: 'center',
    height: AXIS_HEIGHT,
    paddingLeft: 12,
    borderBottomWidth: 1,
    borderColor: colors.strokeDivider,
  },
  today: { position: 'absolute', top: 0, bottom: 0, width: TODAY_LABEL_WIDTH },
  todayLabel: {
    ...corners.full,
    marginTop: 4,
    paddingVertical: 2,
    backgroundColor: colors.actionFill,
  },
  todayLine: {
    position: 'absolute',
    top: AXIS_HEIGHT,
    bottom: 0,
    left: (TODAY_LABEL_WIDTH - TODAY_LINE_WIDTH) / 2,
    width: TODAY_LINE_WIDTH,
    backgroundColor: colors.foregroundHigh,
  },
}));
