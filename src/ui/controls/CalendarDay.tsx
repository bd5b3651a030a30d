import { format } from 'date-fns/format';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { createContext, use, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { COMPACT_FONT_SCALE_LIMIT, corners, MIN_TARGET_SIZE, type ColorToken } from '../../theme';
import { AppText } from '../foundation/AppText';
import { createStyles } from '../foundation/ThemeProvider';
import type { DateSelection } from './dateRange';

const DISC_SIZE = 36;

export interface CalendarDayOptions {
  /** The `YYYY-MM-DD` date to ring. */
  today: string;
  selection: DateSelection | null;
  minDate?: string;
  maxDate?: string;
  onSelectDate: (date: string) => void;
  /** Draws marks under a day's number, and makes the cells 52 high. */
  renderMarks?: (date: string) => ReactNode;
  /** Returns text appended to a day's accessible name, such as "2 tasks due". */
  describeDate?: (date: string) => string | undefined;
}

/** The library passes only its own props to a day, so the options arrive through context. */
export const CalendarDayContext = createContext<CalendarDayOptions | null>(null);

export function CalendarDay({ date: dateData, state }: { date?: DateData; state?: string }) {
  const styles = useStyles();
  const options = use(CalendarDayContext);
  if (!options || !dateData) return null;

  const { today, selection, minDate, maxDate, onSelectDate, renderMarks, describeDate } = options;
  const date = dateData.dateString;
  const localDate = parseISO(date);
  const start = selection?.start;
  const end = selection?.end ?? start;
  const isEndpoint = date === start || date === end;
  const isInRange = !!start && !!end && start <= date && date <= end;
  const isDisabled = (!!minDate && date < minDate) || (!!maxDate && date > maxDate);

  function getLabelColor(): ColorToken {
    if (isEndpoint) return 'actionForeground';
    if (isDisabled) return 'strokeControl';
    if (date === today) return 'selection';
    // The library reports the days of adjacent months as disabled.
    return state === 'disabled' || isWeekend(localDate) ? 'foregroundLow' : 'foregroundHigh';
  }

  const labelParts = [
    format(localDate, 'EEEE, MMMM d, yyyy'),
    date === today && 'today',
    describeDate?.(date),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isInRange}
      disabled={isDisabled}
      onPress={() => onSelectDate(date)}
      style={styles.cell}
    >
      {({ pressed }) => (
        <>
          {isInRange && (
            <View
              style={[
                styles.band,
                date === start && styles.bandStart,
                date === end && styles.bandEnd,
              ]}
            />
          )}
          <View
            style={[
              styles.disc,
              date === today && styles.today,
              pressed && styles.pressed,
              isEndpoint && styles.endpoint,
            ]}
          >
            <AppText
              variant="bodyLarge"
              weight={isEndpoint || date === today ? '700' : '500'}
              color={getLabelColor()}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {dateData.day}
            </AppText>
          </View>
          {renderMarks && <View style={styles.marks}>{renderMarks(date)}</View>}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { alignSelf: 'stretch', alignItems: 'center', minHeight: MIN_TARGET_SIZE, paddingTop: 4 },
  band: {
    position: 'absolute',
    top: 4,
    left: 0,
    right: 0,
    height: DISC_SIZE,
    backgroundColor: colors.layerPressed,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  disc: {
    ...corners.full,
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { borderWidth: 1.5, borderColor: colors.selection },
  pressed: { backgroundColor: colors.layerPressed },
  endpoint: { borderWidth: 0, backgroundColor: colors.actionFill },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 12 },
}));
