import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type CalendarDate, DAYS_PER_WEEK, formatDatePattern } from '../../../lib/calendarDate';
import { applyOpacity, corners } from '../../../theme';
import { createStyles } from '../../../ui';
import { convertToDate, convertToDay, getWeekdayIndex } from '../geometry/days';
import { AXIS_HEIGHT, DAY_WIDTHS } from '../geometry/dimensions';
import { getDayX, hasMonthLabel } from '../geometry/timeScale';
import type { Viewport } from '../gestures/useViewport';
import { ChartText } from './ChartText';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const DAY_LABEL_WIDTH = 30;

interface WeekColumnProps {
  startDay: number;
  hasDayLabels: boolean;
  viewport: Viewport;
  today: CalendarDate;
  /** ISO weekday numbers. */
  workingWeekdays: readonly number[];
}

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(-2));
}

function listDays({ startDay, workingWeekdays }: WeekColumnProps) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const day = startDay + index;
    const weekdayIndex = getWeekdayIndex(day);
    const isWorkingDay = workingWeekdays.includes(weekdayIndex || DAYS_PER_WEEK);
    return { day, initial: WEEKDAY_INITIALS[weekdayIndex], isWorkingDay };
  });
}

function DayLabels(props: WeekColumnProps) {
  const styles = useStyles();
  return listDays(props).map(({ day, initial, isWorkingDay }, index) => {
    const date = convertToDate(day);
    const isToday = date === props.today;
    const isFirstOfMonth = getDayOfMonth(date) === 1;
    const color = isWorkingDay ? 'foregroundHigh' : 'foregroundLow';
    return (
      <View
        key={date}
        testID={`day-${date}`}
        style={[styles.day, { left: `${((index + 0.5) * 100) / DAYS_PER_WEEK}%` }]}
      >
        <ChartText
          weight={isFirstOfMonth ? '600' : '400'}
          color={isFirstOfMonth ? 'foregroundHigh' : 'foregroundLow'}
        >
          {isFirstOfMonth ? formatDatePattern(date, 'MMM') : initial}
        </ChartText>
        <View style={[styles.number, isToday && styles.today]}>
          <ChartText variant="labelMedium" color={isToday ? 'actionForeground' : color}>
            {getDayOfMonth(date)}
          </ChartText>
        </View>
      </View>
    );
  });
}

export const WeekColumn = memo(function WeekColumn(props: WeekColumnProps) {
  const { startDay, hasDayLabels, viewport, today } = props;
  const { scale, dayDetail, width } = viewport;
  const styles = useStyles();
  const startDate = convertToDate(startDay);

  const frame = useAnimatedStyle(() => {
    const left = getDayX(scale.get(), startDay);
    const weekWidth = scale.get().dayWidth * DAYS_PER_WEEK;
    // A constant style costs no layout while the week is out of view.
    return left > width || left + weekWidth < 0
      ? { width: 0, opacity: 0, transform: [{ translateX: width }] }
      : { width: weekWidth, opacity: 1, transform: [{ translateX: left }] };
  });
  const dayOpacity = useAnimatedStyle(() => ({ opacity: dayDetail.get() }));
  const weekOpacity = useAnimatedStyle(() => ({ opacity: 1 - dayDetail.get() }));

  return (
    <Animated.View testID={`week-${startDate}`} style={[styles.week, frame]}>
      <View style={styles.days}>
        {listDays(props).map(({ day, isWorkingDay }) => (
          <View key={day} style={[styles.column, !isWorkingDay && styles.dayOff]} />
        ))}
        <View style={styles.gridLine} />
      </View>
      <Animated.View style={[styles.weekLabel, weekOpacity]}>
        {hasMonthLabel(startDay, convertToDay(today)) && (
          <ChartText>{formatDatePattern(startDate, 'MMM')}</ChartText>
        )}
        <ChartText variant="labelMedium" weight="400" color="foregroundMedium">
          {getDayOfMonth(startDate)}
        </ChartText>
      </Animated.View>
      {hasDayLabels && (
        <Animated.View style={[styles.dayLabels, dayOpacity]}>
          <DayLabels {...props} />
        </Animated.View>
      )}
    </Animated.View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  week: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  days: { ...StyleSheet.absoluteFill, top: AXIS_HEIGHT, flexDirection: 'row' },
  column: { flex: 1 },
  dayOff: { backgroundColor: applyOpacity(colors.foregroundHigh, 0.04) },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.strokeDivider,
  },
  weekLabel: {
    position: 'absolute',
    left: 3,
    justifyContent: 'flex-end',
    gap: 4,
    width: DAY_LABEL_WIDTH,
    height: AXIS_HEIGHT - 7,
  },
  dayLabels: { height: AXIS_HEIGHT },
  day: {
    position: 'absolute',
    top: 4,
    alignItems: 'center',
    gap: 1,
    width: DAY_LABEL_WIDTH,
    marginLeft: -DAY_LABEL_WIDTH / 2,
  },
  number: {
    ...corners.full,
    alignItems: 'center',
    justifyContent: 'center',
    width: DAY_WIDTHS.day,
    height: DAY_WIDTHS.day,
  },
  today: { backgroundColor: colors.actionFill },
}));
