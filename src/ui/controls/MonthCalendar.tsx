import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getFirstWeekdayIndex } from '../../lib/firstWeekday';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme';
import { AppText } from '../foundation/AppText';
import { triggerHaptic } from '../foundation/haptics';
import { CalendarDay, CalendarDayContext, type CalendarDayOptions } from './CalendarDay';
import { FilterToggle } from './FilterToggle';
import { IconButton } from './IconButton';

const DATE_FORMAT = 'yyyy-MM-dd';
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function WeekdayHeader({ firstDay }: { firstDay: number }) {
  return (
    <View aria-hidden style={styles.weekdays}>
      {[...WEEKDAY_NAMES.slice(firstDay), ...WEEKDAY_NAMES.slice(0, firstDay)].map((name) => (
        <AppText
          key={name}
          variant="labelSmall"
          weight="600"
          color="foregroundLow"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.fill}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

interface MonthCalendarProps extends Omit<CalendarDayOptions, 'today'> {
  /** Defaults to the device's date. */
  today?: string;
  /** Makes the Today button select today as well as show its month. */
  selectsToday?: boolean;
  /** Keeps the height constant from month to month. */
  showsSixWeeks?: boolean;
}

/** A month grid with its navigation. Every date is a `YYYY-MM-DD` string. */
export function MonthCalendar({
  today = format(new Date(), DATE_FORMAT),
  selectsToday = false,
  showsSixWeeks = false,
  onSelectDate,
  ...dayOptions
}: MonthCalendarProps) {
  const [visibleDate, setVisibleDate] = useState(
    dayOptions.selection?.start ?? dayOptions.minDate ?? today,
  );

  function shiftMonth(monthCount: number) {
    setVisibleDate(format(addMonths(parseISO(visibleDate), monthCount), DATE_FORMAT));
  }

  function selectDate(date: string) {
    triggerHaptic('selectionChange');
    setVisibleDate(date);
    onSelectDate(date);
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="titleLarge"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.fill}
        >
          {format(parseISO(visibleDate), 'MMMM yyyy')}
        </AppText>
        <FilterToggle
          label="Today"
          onPress={() => (selectsToday ? selectDate(today) : setVisibleDate(today))}
        />
        <IconButton
          icon={ChevronLeft}
          size={18}
          accessibilityLabel="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          size={18}
          accessibilityLabel="Next month"
          onPress={() => shiftMonth(1)}
        />
      </View>
      <CalendarDayContext value={{ ...dayOptions, today, onSelectDate: selectDate }}>
        <Calendar
          // The first of the month, because the library announces the month whenever this changes.
          initialDate={format(parseISO(visibleDate), 'yyyy-MM-01')}
          firstDay={getFirstWeekdayIndex()}
          showSixWeeks={showsSixWeeks}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          theme={GRID_THEME}
          style={styles.grid}
        />
      </CalendarDayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, marginRight: -10 },
  weekdays: { flexDirection: 'row', paddingVertical: 6 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
